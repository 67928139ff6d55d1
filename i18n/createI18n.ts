import { createInstance, type i18n } from 'i18next';

import type { Language } from '@/services/locale/locale';

import { english } from './locales/english';
import { italian } from './locales/italian';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  // With inline resources, initialization completes synchronously.
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: english }, it: { translation: italian } },
    // React Native renders text as text, and the PDF template escapes its own values.
    interpolation: { escapeValue: false },
  });
  return instance;
}
