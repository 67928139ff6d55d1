import { rangeRight } from 'es-toolkit';
import type { ReactElement } from 'react';
import { G, Line, Text } from 'react-native-svg';

import { PhaseChartFrame } from '@/components/tastings/PhaseChartFrame';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import {
  CHART_HEIGHT,
  CHART_WIDTH,
  describeChartPoints,
  formatPolyline,
  getAxisMinimum,
  listChartPoints,
  POINT_RADIUS,
} from '@/services/tastings/phaseChart';
import { MAX_PHASE_SCORE } from '@/services/tastings/phases';
import type { Tasting } from '@/services/tastings/tasting';

import { HistorySeries, SERIES_STYLES } from './HistorySeries';

// In the chart's coordinates.
const AXIS_FONT_SIZE = 10;
const AXIS_LABEL_WIDTH = 13;
/** Shifts each series sideways, so that equal scores do not hide one another. */
const SERIES_OFFSET = 5;

function ScoreGrid({ axisMinimum }: { axisMinimum: number }): ReactElement[] {
  const { colors } = useTheme();
  const scores = rangeRight(axisMinimum, MAX_PHASE_SCORE + 1);
  const lineGap = (CHART_HEIGHT - 2 * POINT_RADIUS) / (scores.length - 1);

  return scores.map((score, index) => {
    const y = POINT_RADIUS + index * lineGap;
    return (
      <G key={score}>
        <Line x1={AXIS_LABEL_WIDTH + 3} x2={CHART_WIDTH} y1={y} y2={y} stroke={colors.separator} />
        {score % 2 === 0 && (
          <Text
            x={AXIS_LABEL_WIDTH}
            y={y + AXIS_FONT_SIZE * 0.35}
            fontSize={AXIS_FONT_SIZE}
            textAnchor="end"
            fill={colors.textSecondary}
          >
            {score}
          </Text>
        )}
      </G>
    );
  });
}

/** Draws each of `tastings` in the style at the same index of `SERIES_STYLES`. */
export function HistoryChart({ tastings }: { tastings: readonly Tasting[] }): ReactElement {
  const { t, formatDate } = useFormatter();
  const axisMinimum = getAxisMinimum(tastings.flatMap((tasting) => tasting.phases));
  const series = tastings.map((tasting, index) => ({
    tasting,
    points: listChartPoints(tasting.phases, axisMinimum),
    seriesStyle: SERIES_STYLES[index],
    offset: (index - (tastings.length - 1) / 2) * SERIES_OFFSET,
  }));
  const description = series
    .map(
      ({ tasting, points }) => `${formatDate(tasting.tastedOn)}: ${describeChartPoints(points, t)}`,
    )
    .join('. ');

  return (
    <PhaseChartFrame description={description}>
      <ScoreGrid axisMinimum={axisMinimum} />
      {/* Reversed, so that the first series is painted on top. */}
      {[...series].reverse().map(
        ({ tasting, points, seriesStyle, offset }) =>
          seriesStyle && (
            <G key={tasting.id} transform={`translate(${offset} 0)`}>
              <HistorySeries
                seriesStyle={seriesStyle}
                polyline={formatPolyline(points)}
                markers={points}
              />
            </G>
          ),
      )}
    </PhaseChartFrame>
  );
}
