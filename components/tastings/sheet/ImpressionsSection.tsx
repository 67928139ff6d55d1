import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import type { SelectionProps } from '@/components/ui/overlay/OptionSheet';
import { BURNS, DRAWS, STRENGTHS } from '@/services/tastings/tasting';
import type { SheetStore } from '@/stores/sheetStore';

import { SheetTextArea } from './SheetTextArea';

interface ChoiceChipsProps<Value> extends SelectionProps<Value | null> {
  label: string;
}

/** Pressing the selected chip clears the choice. */
function ChoiceChips<Value>({
  label,
  options,
  value,
  onSelect,
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <View>
      <AppText variant="label" color="accentText">
        {label}
      </AppText>
      <ChipRow>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            accessibilityLabel={`${label}, ${option.label}`}
            isSelected={option.value === value}
            onPress={() => onSelect(option.value === value ? null : option.value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

export function ImpressionsSection({ sheet }: { sheet: SheetStore }): ReactElement {
  const { t } = useTranslation();
  const strength = useStore(sheet, ({ tasting }) => tasting.strength);
  const draw = useStore(sheet, ({ tasting }) => tasting.draw);
  const burn = useStore(sheet, ({ tasting }) => tasting.burn);

  return (
    <Card>
      <AppText variant="cardTitle" role="heading">
        {t('sheet.impressions')}
      </AppText>
      <ChoiceChips
        label={t('sheet.strength')}
        options={STRENGTHS.map((value) => ({ value, label: t(`sheet.strengths.${value}`) }))}
        value={strength}
        onSelect={(value) => sheet.applyEdit(() => ({ strength: value }))}
      />
      <ChoiceChips
        label={t('sheet.draw')}
        options={DRAWS.map((value) => ({ value, label: t(`sheet.draws.${value}`) }))}
        value={draw}
        onSelect={(value) => sheet.applyEdit(() => ({ draw: value }))}
      />
      <ChoiceChips
        label={t('sheet.burn')}
        options={BURNS.map((value) => ({ value, label: t(`sheet.burns.${value}`) }))}
        value={burn}
        onSelect={(value) => sheet.applyEdit(() => ({ burn: value }))}
      />
      <AppText variant="label" color="accentText">
        {t('sheet.pairing')}
      </AppText>
      <SheetTextArea
        sheet={sheet}
        field="pairing"
        label={t('sheet.pairing')}
        placeholder={t('sheet.pairingPlaceholder')}
      />
    </Card>
  );
}
