import { useId, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { DrawableCigar } from '@/services/illustration/cigarGeometry';
import { createCigarSvg, type CigarSvgOptions } from '@/services/illustration/cigarSvg';

interface CigarIllustrationProps extends CigarSvgOptions {
  cigar: DrawableCigar;
}

/** Fills its parent's width. Decorative: the text beside it states the size and colour. */
export function CigarIllustration({
  cigar,
  frameLengthMm,
  smokedThirds,
  rulerUnit,
  isThumbnail,
}: CigarIllustrationProps): ReactElement {
  const idPrefix = useId();
  const { markup, aspectRatio } = useMemo(
    () => createCigarSvg(cigar, idPrefix, { frameLengthMm, smokedThirds, rulerUnit, isThumbnail }),
    [cigar, idPrefix, frameLengthMm, smokedThirds, rulerUnit, isThumbnail],
  );

  return (
    <View aria-hidden style={[styles.frame, { aspectRatio }]}>
      <SvgXml xml={markup} width="100%" height="100%" />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', pointerEvents: 'none' },
});
