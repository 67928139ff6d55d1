import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { PreviewBody } from '@/components/sharing/PreviewBody';
import { Button } from '@/components/ui/Button';
import { goBack } from '@/components/ui/navigation/goBack';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ScreenFooter } from '@/components/ui/screen/ScreenFooter';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';

import { PdfSummary } from './PdfSummary';

interface PdfProgressProps {
  completedCount: number;
  totalCount: number;
}

export function PdfProgress({ completedCount, totalCount }: PdfProgressProps): ReactElement {
  const { t, formatNumber } = useFormatter();
  const { colors } = useTheme();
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
        <View style={styles.indicator}>
          {isPrinting ? (
            <ActivityIndicator color={colors.primary} />
          ) : (
            <ProgressBar
              label={t('sharing.pdf.preparing')}
              fraction={completedCount / totalCount}
            />
          )}
        </View>
      </PreviewBody>
      <ScreenFooter>
        <Button variant="tonal" label={t('common.cancel')} onPress={goBack} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  indicator: { height: spacing.xxl, justifyContent: 'center', paddingHorizontal: spacing.xxl },
});
