import { xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { BottomSheet } from '@/components/ui/overlay/BottomSheet';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { spacing } from '@/constants/theme';
import { FLAVOUR_FAMILIES, isFlavour, type Flavour } from '@/services/tastings/flavours';
import { getPhaseNote, type Phase } from '@/services/tastings/phases';
import { createPhaseEdit } from '@/services/tastings/sheetEdits';
import type { SheetStore } from '@/stores/sheetStore';

interface FlavourChipsProps {
  sheet: SheetStore;
  phase: Phase;
}

export function FlavourChips({ sheet, phase }: FlavourChipsProps): ReactElement {
  const { t } = useTranslation();
  const flavours = useStore(sheet, ({ tasting }) => getPhaseNote(tasting.phases, phase).flavours);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const phaseName = t(`phases.${phase}.name`);

  function renderFlavourChip(flavour: Flavour): ReactElement {
    return (
      <Chip
        key={flavour}
        label={t(`flavours.names.${flavour}`)}
        isSelected={flavours.includes(flavour)}
        onPress={() =>
          sheet.applyEdit(createPhaseEdit(phase, { flavours: xor(flavours, [flavour]) }))
        }
      />
    );
  }

  return (
    <View style={styles.flavours}>
      <ChipRow>
        {flavours.filter(isFlavour).map(renderFlavourChip)}
        <Chip
          icon="add"
          label={t('sheet.flavour')}
          accessibilityLabel={t('sheet.addFlavourLabel', { phaseName })}
          onPress={() => setIsPickerOpen(true)}
        />
      </ChipRow>
      <BottomSheet
        title={phaseName}
        isVisible={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      >
        <ScrollView>
          {FLAVOUR_FAMILIES.map((family) => (
            <View key={family.id}>
              <SectionLabel>{t(`flavours.families.${family.id}`)}</SectionLabel>
              <ChipRow>{family.flavours.map(renderFlavourChip)}</ChipRow>
            </View>
          ))}
        </ScrollView>
        <Button label={t('common.done')} onPress={() => setIsPickerOpen(false)} />
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  flavours: { marginTop: -spacing.xs, marginBottom: spacing.xs },
});
