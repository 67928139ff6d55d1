import { getAlpha2Codes, getName, registerLocale } from 'i18n-iso-countries';
import englishNames from 'i18n-iso-countries/langs/en.json';
import italianNames from 'i18n-iso-countries/langs/it.json';

import type { Language } from './locale';

// Hermes has no Intl.DisplayNames.
registerLocale(englishNames);
registerLocale(italianNames);

// The library's alias is the everyday name ("China"), except for these ("UK").
const CODES_WITHOUT_COMMON_ALIAS = ['AE', 'CD', 'GB', 'KR'];

export function listCountryCodes(): string[] {
  return Object.keys(getAlpha2Codes());
}

/** Empty for an empty or unknown code, so that a code is never shown. */
export function getCountryName(countryCode: string, language: Language): string {
  const select = CODES_WITHOUT_COMMON_ALIAS.includes(countryCode) ? 'official' : 'alias';
  return getName(countryCode, language, { select }) ?? '';
}
