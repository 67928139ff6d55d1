import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Footnote } from '@/components/ui/Footnote';
import { Group } from '@/components/ui/Group';
import { useFormatter } from '@/hooks/useFormatter';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';
import { useStores } from '@/hooks/useStores';
import { listCurrencyOptions } from '@/services/locale/currencies';
import { LANGUAGES } from '@/services/locale/locale';
import type { Settings } from '@/services/settings/settings';
import { lengthUnitSchema } from '@/services/units/length';

import { ChoiceRow } from './ChoiceRow';

export function PreferencesGroup(): ReactElement {
  const { t, locale } = useFormatter();
  const settingsStore = useStores().settings;
  const settings = useStore(settingsStore);
  const handleSaveError = useSaveErrorHandler();
  const systemOption = { value: null, label: t('settings.system') };

  function saveSettings(changes: Partial<Settings>): void {
    settingsStore.update(() => changes).catch(handleSaveError);
  }

  return (
    <>
      <Group label={t('settings.preferences')}>
        <ChoiceRow<Settings['appearance']>
          icon="appearance"
          label={t('settings.appearance')}
          options={[
            systemOption,
            { value: 'light', label: t('settings.appearances.light') },
            { value: 'dark', label: t('settings.appearances.dark') },
          ]}
          value={settings.appearance}
          onSelect={(appearance) => saveSettings({ appearance })}
        />
        <ChoiceRow
          icon="language"
          label={t('settings.language')}
          options={[
            systemOption,
            ...LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) })),
          ]}
          value={settings.language}
          onSelect={(language) => saveSettings({ language })}
        />
        <ChoiceRow
          icon="ruler"
          label={t('settings.lengthUnit')}
          options={lengthUnitSchema.options.map((value) => ({
            value,
            label: t(`settings.lengthUnits.${value}`),
          }))}
          value={settings.lengthUnit}
          onSelect={(lengthUnit) => saveSettings({ lengthUnit })}
        />
        <ChoiceRow
          icon="euro"
          label={t('common.currency')}
          options={[systemOption, ...listCurrencyOptions([locale.currency], t)]}
          value={settings.currency}
          onSelect={(currency) => saveSettings({ currency })}
        />
      </Group>
      <Footnote>{t('settings.currencyFootnote')}</Footnote>
    </>
  );
}
