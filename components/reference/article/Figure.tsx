import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { CedarBackdrop } from '@/components/ui/CedarBackdrop';
import { spacing } from '@/constants/theme';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useFormatter } from '@/hooks/useFormatter';
import { getFigureAspectRatio } from '@/services/catalogue/articles';

interface FigureProps {
  fileName: string;
  caption: string;
}

export function Figure({ fileName, caption }: FigureProps): ReactElement | null {
  const { localizeText } = useFormatter();
  const figure = useCatalogue().figures[fileName];
  if (!figure) return null;

  const svg = localizeText(figure);
  return (
    <View accessible role="img" aria-label={caption} style={styles.figure}>
      <CedarBackdrop variant="hero" style={styles.backdrop}>
        <View style={[styles.drawing, { aspectRatio: getFigureAspectRatio(svg) }]}>
          <SvgXml xml={svg} width="100%" height="100%" />
        </View>
      </CedarBackdrop>
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: spacing.sm, marginVertical: spacing.sm },
  backdrop: { minHeight: 0, padding: 0 },
  drawing: { width: '100%', pointerEvents: 'none' },
});
