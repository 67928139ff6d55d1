import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Footnote } from '@/components/ui/Footnote';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { joinCaption } from '@/services/locale/formatter';
import { SCORE_FACETS, type CountFacet, type ScoreFacet } from '@/services/statistics/facets';
import { formatFacetValue, formatTastingCount } from '@/services/statistics/statisticsText';
import { canChartFacet, type TasteProfile } from '@/services/statistics/tasteProfile';
import { MAX_PHASE_SCORE } from '@/services/tastings/phases';

import { ExpandableRows } from './ExpandableRows';
import { FacetRowLink } from './FacetRowLink';
import { openMatchingTastings } from './openMatchingTastings';

const MAX_FINAL_SCORE = 100;

interface ChartProps<ChartedFacet> {
  facet: ChartedFacet;
  profile: TasteProfile;
}

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <Card style={styles.card}>{children}</Card>
    </>
  );
}

export function AverageChart({
  facet,
  profile,
}: ChartProps<ScoreFacet | 'third'>): ReactElement | null {
  const formatter = useFormatter();
  if (!canChartFacet(profile, facet)) return null;

  return (
    <Section title={formatter.t(`statistics.facets.${facet}.title`)}>
      <ExpandableRows>
        {profile.rows[facet].map((row) => (
          <FacetRowLink
            key={row.value}
            facet={facet}
            row={row}
            caption={formatTastingCount(row.tastingCount, formatter)}
            maxFigure={facet === 'third' ? MAX_PHASE_SCORE : MAX_FINAL_SCORE}
          />
        ))}
      </ExpandableRows>
    </Section>
  );
}

/** Shows chips until a value repeats, since bars of equal length would say nothing. */
export function CountChart({ facet, profile }: ChartProps<CountFacet>): ReactElement | null {
  const formatter = useFormatter();
  const { t, formatNumber } = formatter;
  if (!canChartFacet(profile, facet)) return null;
  const rows = profile.rows[facet];
  const maxFigure = rows[0]?.figure;
  const { count, minScore } = profile.bestScored;

  return (
    <>
      <Section title={t(`statistics.facets.${facet}.title`)}>
        {maxFigure === 1 ? (
          <ChipRow>
            {rows.map(({ value }) => (
              <Chip
                key={value}
                label={formatFacetValue(facet, value, formatter)}
                onPress={() => openMatchingTastings(facet, value)}
              />
            ))}
          </ChipRow>
        ) : (
          <ExpandableRows>
            {rows.map((row) => (
              <FacetRowLink key={row.value} facet={facet} row={row} maxFigure={maxFigure} />
            ))}
          </ExpandableRows>
        )}
      </Section>
      <Footnote>
        {t('statistics.bestScoredNote', { count, formattedCount: formatNumber(count), minScore })}
      </Footnote>
    </>
  );
}

/** Collects the facets with a single value, whose charts would have one bar each. */
export function SingleValueFacets({ profile }: { profile: TasteProfile }): ReactElement | null {
  const formatter = useFormatter();
  const { t } = formatter;
  const entries = SCORE_FACETS.filter((facet) => !canChartFacet(profile, facet)).flatMap((facet) =>
    profile.rows[facet].map((row) => ({ facet, row })),
  );
  if (entries.length === 0) return null;

  return (
    <Section title={t('statistics.soFar')}>
      {entries.map(({ facet, row }) => (
        <FacetRowLink
          key={facet}
          facet={facet}
          row={row}
          caption={joinCaption(
            t(`statistics.facets.${facet}.name`),
            formatTastingCount(row.tastingCount, formatter),
          )}
        />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.sm },
});
