import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { goBack } from '@/components/ui/navigation/goBack';
import { FormBody } from '@/components/ui/screen/FormBody';
import { Screen } from '@/components/ui/screen/Screen';
import { Touchable } from '@/components/ui/Touchable';
import { FIXED_SIZE_FONT_SCALE, sizes, spacing } from '@/constants/theme';
import { useDeferredSync } from '@/hooks/useAutoSync';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import { PHASES } from '@/services/tastings/phases';
import type { Tasting } from '@/services/tastings/tasting';
import { createSheetStore } from '@/stores/sheetStore';

import { ImpressionsSection } from './ImpressionsSection';
import { PhaseSection } from './PhaseSection';
import { SheetPhotoCard } from './SheetPhotoCard';
import { SheetSaveStatus } from './SheetSaveStatus';
import { SheetSummary } from './SheetSummary';
import { SheetTextArea } from './SheetTextArea';

export function TastingSheetScreen({ initialTasting }: { initialTasting: Tasting }): ReactElement {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const { tastings } = useStores();
  const [sheet] = useState(() => createSheetStore(initialTasting, tastings, crashReporter));

  useEffect(() => sheet.subscribeToRecord(), [sheet]);
  useDeferredSync();

  const doneButton = (
    <Touchable onPress={goBack} style={styles.doneButton}>
      <AppText
        variant="bodyStrong"
        color="headerText"
        maxFontSizeMultiplier={FIXED_SIZE_FONT_SCALE}
      >
        {t('common.done')}
      </AppText>
    </Touchable>
  );

  return (
    <Screen title={t('sheet.title')} trailing={doneButton}>
      <SheetSummary sheet={sheet} cigar={initialTasting} />
      <SheetSaveStatus sheet={sheet} />
      <FormBody>
        {PHASES.map((phase) => (
          <PhaseSection key={phase} sheet={sheet} phase={phase} />
        ))}
        <ImpressionsSection sheet={sheet} />
        <SheetPhotoCard sheet={sheet} cigar={initialTasting} />
        <Card>
          <AppText variant="cardTitle" role="heading">
            {t('sheet.description')}
          </AppText>
          <SheetTextArea
            sheet={sheet}
            field="description"
            label={t('sheet.description')}
            placeholder={t('sheet.descriptionPlaceholder')}
          />
        </Card>
        <AppText variant="caption" color="textSecondary" align="center">
          {t('sheet.savesAsYouGo')}
        </AppText>
      </FormBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  doneButton: {
    height: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});
