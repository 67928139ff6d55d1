import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { CigarIllustration } from '@/components/catalogue/CigarIllustration';
import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/hooks/useTheme';
import { EMBLEM_CIGAR, type DrawableCigar } from '@/services/illustration/cigarGeometry';

const PAREJO: DrawableCigar = { ...EMBLEM_CIGAR, format: 'parejo', ringGauge: 54 };
const CUT_LINE_HEIGHT = 88;

/** A cigar with a dashed line where its head is cut. */
export function CutIllustration(): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.frame}>
      <CigarIllustration cigar={PAREJO} />
      <View style={styles.cutMark}>
        <Icon name="scissors" />
        <Svg width={2} height={CUT_LINE_HEIGHT}>
          <Line
            x1={1}
            x2={1}
            y2={CUT_LINE_HEIGHT}
            stroke={colors.primary}
            strokeWidth={2}
            strokeDasharray="6 4"
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 340,
    height: 136,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  cutMark: { position: 'absolute', top: 0, right: 0, width: '11%', alignItems: 'center', gap: 2 },
});
