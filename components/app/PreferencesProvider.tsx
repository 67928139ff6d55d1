import { useLocales } from 'expo-localization';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { FormatterContext } from '@/hooks/useFormatter';
import { useStores } from '@/hooks/useStores';
import { ColorSchemeContext } from '@/hooks/useTheme';
import { createI18n } from '@/i18n/createI18n';
import { createFormatter } from '@/services/locale/formatter';
import { resolveLocale } from '@/services/locale/locale';

/** Provides the theme, language and formats that follow from Settings and from the phone. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactElement {
  const { appearance, language, currency, lengthUnit } = useStore(useStores().settings);
  const deviceLocales = useLocales();
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  const locale = useMemo(
    () => resolveLocale(deviceLocales, { language, currency }),
    [deviceLocales, language, currency],
  );
  const i18n = useMemo(() => createI18n(locale.language), [locale.language]);
  const formatter = useMemo(
    () => createFormatter(i18n.t, locale, lengthUnit),
    [i18n, locale, lengthUnit],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <FormatterContext value={formatter}>
        <ColorSchemeContext value={appearance ?? deviceScheme}>{children}</ColorSchemeContext>
      </FormatterContext>
    </I18nextProvider>
  );
}
