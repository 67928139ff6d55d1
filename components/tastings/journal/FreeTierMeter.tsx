import { noop, range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/theme';
import { useIsPremium, useRequirePremium } from '@/hooks/usePremium';
import { createThemedStyles } from '@/hooks/useTheme';
import { FREE_TASTING_LIMIT } from '@/services/billing/premiumRules';

export function FreeTierMeter({ tastingCount }: { tastingCount: number }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPremium = useIsPremium();
  const requirePremium = useRequirePremium();
  const usedCount = Math.min(tastingCount, FREE_TASTING_LIMIT);
  if (isPremium) return null;

  return (
    <Touchable onPress={() => requirePremium('general', noop)} style={styles.meter}>
      <View style={styles.slots}>
        {range(FREE_TASTING_LIMIT).map((index) => (
          <View key={index} style={[styles.slot, index < usedCount && styles.usedSlot]} />
        ))}
      </View>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('journal.freeUsage', { usedCount, limit: FREE_TASTING_LIMIT })}
      </AppText>
      <AppText variant="captionStrong" color="primary">
        {t('premium.seePackages')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  meter: { alignItems: 'center', gap: spacing.xs, padding: spacing.lg },
  slots: { flexDirection: 'row', gap: spacing.xs, marginBottom: spacing.xs },
  slot: { width: 28, height: 5, borderRadius: radius.pill, backgroundColor: colors.separator },
  usedSlot: { backgroundColor: colors.accent },
}));
