import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { PreviewBody } from '@/components/sharing/PreviewBody';
import { Button } from '@/components/ui/Button';
import { goBack } from '@/components/ui/navigation/goBack';
import { ScreenFooter } from '@/components/ui/screen/ScreenFooter';
import { radius, spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

import { PdfSummary } from './PdfSummary';

interface PdfProgressProps {
  completedCount: number;
  totalCount: number;
}

export function PdfProgress({ completedCount, totalCount }: PdfProgressProps): ReactElement {
  const { t, formatNumber } = useFormatter();
  const { colors } = useTheme();
  const styles = useStyles();
  // The platform's renderer reports no progress of its own.
  const isPrinting = completedCount === totalCount;
  const caption = isPrinting
    ? t('sharing.pdf.printing')
    : t('sharing.pdf.progress', {
        position: formatNumber(completedCount + 1),
        total: formatNumber(totalCount),
      });

  return (
    <>
      <PreviewBody>
        <PdfSummary title={t('sharing.pdf.preparing')} caption={caption} />
        <View
          accessible
          role="progressbar"
          aria-label={t('sharing.pdf.preparing')}
          aria-valuemin={0}
          aria-valuemax={totalCount}
          aria-valuenow={completedCount}
          style={styles.indicator}
        >
          {isPrinting ? (
            <ActivityIndicator color={colors.primary} />
          ) : (
            <View style={styles.track}>
              <View style={[styles.fill, { flex: completedCount / totalCount }]} />
            </View>
          )}
        </View>
      </PreviewBody>
      <ScreenFooter>
        <Button variant="tonal" label={t('common.cancel')} onPress={goBack} />
      </ScreenFooter>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  indicator: { height: spacing.xxl, justifyContent: 'center', paddingHorizontal: spacing.xxl },
  track: {
    height: 6,
    flexDirection: 'row',
    borderRadius: radius.pill,
    backgroundColor: colors.separator,
  },
  fill: { borderRadius: radius.pill, backgroundColor: colors.primary },
}));
