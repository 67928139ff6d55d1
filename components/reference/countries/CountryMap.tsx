import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';

import countryMaps from '@/assets/countryMaps.json';
import { Icon } from '@/components/ui/Icon';
import { wrapperColors } from '@/constants/colors';
import { typography } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

// Every outline is centred in a frame of this size, which leaves room for the labels.
const MAP_WIDTH = 320;
const MAP_HEIGHT = 160;
const MARKER_RADIUS = 4;
const LABEL_OFFSET = 8;

interface MapMarker {
  /** A growing area or factory town that the country's page names. */
  name: string;
  x: number;
  y: number;
}

interface MapData {
  outline: string;
  /** The outline's bounding box, as an SVG `viewBox`. */
  bounds: string;
  markers: MapMarker[];
}

// catalogue/SOURCES.md has the sources and format of countryMaps.json.
const MAPS_BY_COUNTRY_CODE: Record<string, MapData> = countryMaps;

function Marker({ name, x, y }: MapMarker): ReactElement {
  const { colors } = useTheme();

  return (
    <G>
      <Circle
        cx={x}
        cy={y}
        r={MARKER_RADIUS}
        fill={colors.primary}
        stroke={colors.onPrimary}
        strokeWidth={1.5}
      />
      <Text
        x={x + LABEL_OFFSET}
        y={y + MARKER_RADIUS}
        fontSize={typography.label.fontSize}
        fontWeight={typography.label.fontWeight}
        fill={colors.text}
      >
        {name}
      </Text>
    </G>
  );
}

interface CountryMapProps {
  countryCode: string;
  /** The silhouette alone, cropped to its bounds. */
  isThumbnail?: boolean;
}

/** Decorative, for a `CedarBackdrop`. A country that a later catalogue adds gets a leaf icon. */
export function CountryMap({ countryCode, isThumbnail }: CountryMapProps): ReactElement {
  const map = MAPS_BY_COUNTRY_CODE[countryCode];
  if (!map) return <Icon name="leaf" size={30} />;

  if (isThumbnail) {
    return (
      <View aria-hidden style={styles.thumbnail}>
        <Svg width="100%" height="100%" viewBox={map.bounds}>
          <Path d={map.outline} fill={wrapperColors.colorado} />
        </Svg>
      </View>
    );
  }

  return (
    <View aria-hidden style={styles.map}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${MAP_WIDTH} ${MAP_HEIGHT}`}>
        <Path d={map.outline} fill={wrapperColors.claro} fillOpacity={0.75} />
        {map.markers.map((marker) => (
          <Marker key={marker.name} {...marker} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: '76%', height: '76%', pointerEvents: 'none' },
  map: { width: '100%', aspectRatio: MAP_WIDTH / MAP_HEIGHT, pointerEvents: 'none' },
});
