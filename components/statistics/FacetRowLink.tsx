import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RowAccessory } from '@/components/ui/RowAccessory';
import { Touchable } from '@/components/ui/Touchable';
import { radius, sizes, spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { createThemedStyles } from '@/hooks/useTheme';
import { isCountFacet, type Facet } from '@/services/statistics/facets';
import { formatFacetValue, formatTastingCount } from '@/services/statistics/statisticsText';
import type { FacetRow } from '@/services/statistics/tasteProfile';

import { openMatchingTastings } from './openMatchingTastings';

/** Of the window's width. At large text sizes the bar is under the label instead. */
const TRACK_WIDTH_RATIO = 0.3;
const FIGURE_WIDTH = 30;

interface FacetRowLinkProps {
  facet: Facet;
  row: FacetRow;
  caption?: string;
  /** The figure that fills the bar. Without it, the row has no bar. */
  maxFigure?: number;
}

/** One row of My taste, which opens the tastings that it counts. */
export function FacetRowLink({ facet, row, caption, maxFigure }: FacetRowLinkProps): ReactElement {
  const formatter = useFormatter();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  const label = formatFacetValue(facet, row.value, formatter);
  const figure = formatter.formatNumber(row.figure);

  const spokenParts = [label, formatTastingCount(row.tastingCount, formatter)];
  if (!isCountFacet(facet)) {
    spokenParts.push(formatter.t('statistics.averageScore', { score: figure }));
  }

  const bar = maxFigure !== undefined && (
    <View
      style={[
        styles.track,
        isTextLarge ? styles.stackedTrack : { width: TRACK_WIDTH_RATIO * width },
      ]}
    >
      <View style={[styles.bar, { width: `${(100 * row.figure) / maxFigure}%` }]} />
    </View>
  );

  return (
    <Touchable
      aria-label={spokenParts.join(', ')}
      onPress={() => openMatchingTastings(facet, row.value)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <AppText numberOfLines={3}>{label}</AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
        {isTextLarge && bar}
      </View>
      {!isTextLarge && bar}
      <AppText
        variant="cardTitle"
        color="primary"
        align="right"
        style={{ minWidth: FIGURE_WIDTH * fontScale }}
      >
        {figure}
      </AppText>
      <RowAccessory kind="chevron" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginRight: -spacing.xs,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1 },
  track: { borderRadius: radius.pill, backgroundColor: colors.separator },
  stackedTrack: { marginVertical: spacing.xs },
  bar: { height: spacing.sm, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
