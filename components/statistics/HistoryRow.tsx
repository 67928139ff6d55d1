import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { ScoreText } from '@/components/tastings/ScoreText';
import { AppText } from '@/components/ui/AppText';
import { RowAccessory } from '@/components/ui/RowAccessory';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { createThemedStyles } from '@/hooks/useTheme';
import type { Tasting } from '@/services/tastings/tasting';

import { HistorySeries, type SeriesStyle } from './HistorySeries';

const LEGEND_WIDTH = 40;
const LEGEND_HEIGHT = 14;
const LEGEND_CENTRE = { x: LEGEND_WIDTH / 2, y: LEGEND_HEIGHT / 2 };
const LEGEND_POLYLINE = `0,${LEGEND_CENTRE.y} ${LEGEND_WIDTH},${LEGEND_CENTRE.y}`;

interface HistoryRowProps {
  tasting: Tasting;
  /** Undefined for a tasting that the chart omits. */
  seriesStyle: SeriesStyle | undefined;
  isCurrent: boolean;
}

/** A link to one tasting, and the chart's legend for it. */
export function HistoryRow({ tasting, seriesStyle, isCurrent }: HistoryRowProps): ReactElement {
  const { t, formatDate } = useFormatter();
  const styles = useStyles();
  const caption = isCurrent ? t('statistics.history.current') : tasting.overall.trim();

  const content = (
    <>
      <Svg width={LEGEND_WIDTH} height={LEGEND_HEIGHT}>
        {seriesStyle && (
          <HistorySeries
            seriesStyle={seriesStyle}
            polyline={LEGEND_POLYLINE}
            markers={[LEGEND_CENTRE]}
          />
        )}
      </Svg>
      <View style={styles.texts}>
        <AppText variant={isCurrent ? 'bodyStrong' : 'body'}>
          {formatDate(tasting.tastedOn)}
        </AppText>
        {caption !== '' && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {caption}
          </AppText>
        )}
      </View>
      <ScoreText finalScore={tasting.finalScore} container="row" />
      <View style={styles.accessory}>{!isCurrent && <RowAccessory kind="chevron" />}</View>
    </>
  );

  return isCurrent ? (
    <View accessible style={styles.row}>
      {content}
    </View>
  ) : (
    <Touchable onPress={() => router.navigate(`/tasting/${tasting.id}`)} style={styles.row}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
  texts: { flex: 1, marginHorizontal: spacing.sm },
  accessory: { width: spacing.lg },
}));
