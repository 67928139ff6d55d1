import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Polyline, Text } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import {
  describeChartPoints,
  formatPolyline,
  getAxisMinimum,
  listChartPoints,
  POINT_RADIUS,
} from '@/services/tastings/phaseChart';
import type { PhaseNote } from '@/services/tastings/phases';

import { PhaseChartFrame } from './PhaseChartFrame';

const SCORE_FONT_SIZE = 12;

export function PhaseChart({ phases }: { phases: readonly PhaseNote[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const points = listChartPoints(phases, getAxisMinimum(phases));

  return (
    <PhaseChartFrame description={describeChartPoints(points, t)}>
      <Polyline
        points={formatPolyline(points)}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2.5}
      />
      {points.map(({ phase, score, x, y }) => (
        <G key={phase}>
          <Circle cx={x} cy={y} r={POINT_RADIUS} fill={colors.primary} />
          <Text
            x={x}
            y={y + SCORE_FONT_SIZE * 0.35}
            fontSize={SCORE_FONT_SIZE}
            fontWeight="600"
            textAnchor="middle"
            fill={colors.onPrimary}
          >
            {score}
          </Text>
        </G>
      ))}
    </PhaseChartFrame>
  );
}
