import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/ui/Group';
import { MenuRow } from '@/components/ui/MenuRow';
import { joinCaption } from '@/services/locale/formatter';
import { SCORE_FACETS } from '@/services/statistics/facets';
import { MIN_LIKED_SCORE } from '@/services/statistics/suggestions';
import { canChartFacet, type TasteProfile } from '@/services/statistics/tasteProfile';

const SHEET_FACETS = [
  { facet: 'third', icon: 'flame' },
  { facet: 'flavour', icon: 'leaf' },
  { facet: 'pairing', icon: 'drink' },
] as const;

interface MissingStatisticsProps {
  profile: TasteProfile;
  hasSuggestions: boolean;
}

/** Names each section that the journal cannot fill yet, and what it needs. */
export function MissingStatistics({
  profile,
  hasSuggestions,
}: MissingStatisticsProps): ReactElement | null {
  const { t } = useTranslation();
  const scoreFacets = SCORE_FACETS.filter((facet) => !canChartFacet(profile, facet));
  const sheetFacets = SHEET_FACETS.filter(({ facet }) => !canChartFacet(profile, facet));
  if (scoreFacets.length === 0 && sheetFacets.length === 0 && hasSuggestions) return null;

  return (
    <Group label={t('statistics.missing.title')}>
      {scoreFacets.length > 0 && (
        <MenuRow
          icon="chart"
          label={joinCaption(...scoreFacets.map((facet) => t(`statistics.facets.${facet}.name`)))}
          caption={t('statistics.missing.comparison')}
        />
      )}
      {sheetFacets.map(({ facet, icon }) => (
        <MenuRow
          key={facet}
          icon={icon}
          label={t(`statistics.facets.${facet}.name`)}
          caption={t(`statistics.missing.${facet}`)}
        />
      ))}
      {!hasSuggestions && (
        <MenuRow
          icon="bookmark"
          label={t('statistics.suggestions.title')}
          caption={t('statistics.missing.suggestions', { minScore: MIN_LIKED_SCORE })}
        />
      )}
    </Group>
  );
}
