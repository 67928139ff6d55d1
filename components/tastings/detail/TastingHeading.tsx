import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScoreRing } from '@/components/tastings/ScoreRing';
import { AppText } from '@/components/ui/AppText';
import { TitleText } from '@/components/ui/TitleText';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { joinCaption } from '@/services/locale/formatter';
import type { Tasting } from '@/services/tastings/tasting';

export function TastingHeading({ tasting }: { tasting: Tasting }): ReactElement {
  const { t, formatCountry, formatLongDate } = useFormatter();
  const isTextLarge = useIsTextLarge();
  const pairing = tasting.pairing.trim();

  return (
    <View style={[styles.heading, !isTextLarge && styles.row]}>
      <View style={!isTextLarge && styles.texts}>
        <AppText variant="label" color="accentText">
          {joinCaption(tasting.brand, formatCountry(tasting.country))}
        </AppText>
        <TitleText variant="pageTitle" role="heading">
          {tasting.name}
        </TitleText>
        <AppText variant="caption" color="textSecondary">
          {joinCaption(
            formatLongDate(tasting.tastedOn),
            pairing && t('detail.pairedWith', { pairing }),
          )}
        </AppText>
      </View>
      <ScoreRing finalScore={tasting.finalScore} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    gap: spacing.md,
    padding: spacing.xs,
    paddingTop: spacing.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
