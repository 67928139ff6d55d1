import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { createThemedStyles } from '@/hooks/useTheme';

import type { PackageOffer } from './usePackages';

interface PackageChoiceProps {
  offer: PackageOffer;
  selectedId: string | undefined;
  onSelect: (packageId: string) => void;
}

export function PackageChoice({ offer, selectedId, onSelect }: PackageChoiceProps): ReactElement {
  const { t, formatPrice } = useFormatter();
  const styles = useStyles();

  if (offer.status === 'loading') return <LoadingState label={t('premium.loading')} />;
  if (offer.status === 'failed') {
    return (
      <Notice
        icon="offline"
        title={t('premium.problems.unreachable.title')}
        message={t('premium.problems.unreachable.message')}
        action={{ label: t('common.tryAgain'), onPress: offer.reloadPackages }}
      />
    );
  }
  if (offer.packages.length === 0) {
    return (
      <Notice
        icon="info"
        title={t('premium.unavailableTitle')}
        message={t('premium.unavailableMessage')}
      />
    );
  }

  return (
    <View role="radiogroup" style={styles.packages}>
      {offer.packages.map(({ id, period, priceCents, currency }) => (
        <Card
          key={id}
          role="radio"
          aria-checked={id === selectedId}
          onPress={() => onSelect(id)}
          style={[styles.package, id === selectedId && styles.selectedPackage]}
        >
          <AppText variant="label" color="accentText">
            {t(`premium.periods.${period}.name`)}
          </AppText>
          <AppText variant="score" color="primary">
            {formatPrice(priceCents, currency)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`premium.periods.${period}.terms`)}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  packages: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  package: {
    flexGrow: 1,
    minWidth: '48%',
    gap: 0,
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  selectedPackage: { borderColor: colors.primary },
}));
