import type { ReactElement } from 'react';
import { Path, Polyline } from 'react-native-svg';

import type { ColorName } from '@/constants/colors';
import { useTheme } from '@/hooks/useTheme';

export interface SeriesStyle {
  color: ColorName;
  dashArray?: number[];
  /** SVG path data, centred on the origin. */
  markerPath: string;
}

const MARKER_PATHS = {
  circle: 'M-4.5,0 a4.5,4.5 0 1 0 9,0 a4.5,4.5 0 1 0 -9,0',
  square: 'M-4,-4 h8 v8 h-8 z',
  triangle: 'M0,-5.5 l5.5,9.5 h-11 z',
  diamond: 'M0,-6 l5,6 l-5,6 l-5,-6 z',
};

/** Each has its own marker and dashes, so that colour is never the only difference. */
export const SERIES_STYLES: readonly SeriesStyle[] = [
  { color: 'primary', markerPath: MARKER_PATHS.circle },
  { color: 'success', dashArray: [6, 4], markerPath: MARKER_PATHS.square },
  { color: 'textSecondary', dashArray: [2, 3], markerPath: MARKER_PATHS.triangle },
  { color: 'text', dashArray: [9, 3, 2, 3], markerPath: MARKER_PATHS.diamond },
];

interface HistorySeriesProps {
  seriesStyle: SeriesStyle;
  /** The `points` attribute of an SVG polyline. */
  polyline: string;
  markers: readonly { x: number; y: number }[];
}

/** One tasting's line, in the chart or in its legend. */
export function HistorySeries({
  seriesStyle: { color, dashArray, markerPath },
  polyline,
  markers,
}: HistorySeriesProps): ReactElement {
  const { colors } = useTheme();

  return (
    <>
      <Polyline
        points={polyline}
        fill="none"
        stroke={colors[color]}
        strokeWidth={2}
        strokeDasharray={dashArray}
      />
      {markers.map(({ x, y }) => (
        <Path
          key={x}
          d={markerPath}
          transform={`translate(${x} ${y})`}
          fill={colors[color]}
          stroke={colors.surface}
        />
      ))}
    </>
  );
}
