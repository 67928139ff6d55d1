import { getAlpha2Codes, getName, registerLocale } from 'i18n-iso-countries';
import englishNames from 'i18n-iso-countries/langs/en.json';
import italianNames from 'i18n-iso-countries/langs/it.json';

import type { Language } from './locale';

// Hermes has no Intl.DisplayNames.
registerLocale(englishNames);
registerLocale(italianNames);

export function listCountryCodes(): string[] {
  return Object.keys(getAlpha2Codes());
}

/** Empty for an empty or unknown code, so that a code is never shown. */
export function getCountryName(countryCode: string, language: Language): string {
  return getName(countryCode, language) ?? '';
}
