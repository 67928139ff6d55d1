export const LANGUAGES = ['en', 'it'] as const;

export type Language = (typeof LANGUAGES)[number];

interface DeviceLocale {
  languageCode: string | null;
  regionCode: string | null;
  currencyCode: string | null;
}

export interface AppLocale {
  language: Language;
  /** The phone's ISO 3166 region, whatever the app's language. */
  region: string | null;
  /** BCP 47 tag for dates and numbers. */
  tag: string;
  currency: string;
}

const DEFAULT_REGIONS: Record<Language, string> = { en: 'GB', it: 'IT' };

function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** `deviceLocales` is in the user's order of preference. A null choice follows the phone. */
export function resolveLocale(
  deviceLocales: readonly DeviceLocale[],
  choices: { language: Language | null; currency: string | null },
): AppLocale {
  const deviceLanguage = deviceLocales.map((locale) => locale.languageCode).find(isLanguage);
  const language = choices.language ?? deviceLanguage ?? 'en';
  const region = deviceLocales[0]?.regionCode ?? null;
  return {
    language,
    region,
    tag: `${language}-${region || DEFAULT_REGIONS[language]}`,
    currency: choices.currency ?? deviceLocales[0]?.currencyCode ?? 'EUR',
  };
}
