import { format, type Locale } from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';
import { enUS } from 'date-fns/locale/en-US';
import { it } from 'date-fns/locale/it';
import { memoize } from 'es-toolkit';
import type { TFunction } from 'i18next';

import type { LocalizedText } from '@/services/api/schema.gen';
import { isShape } from '@/services/catalogue/vocabulary';
import { parseCalendarDate } from '@/services/units/calendarDate';
import { convertFromMm, type LengthUnit } from '@/services/units/length';

import { getCountryName } from './countries';
import type { AppLocale } from './locale';

/** Turns stored, language-independent values into text for the user. */
export interface Formatter {
  t: TFunction;
  locale: AppLocale;
  dateLocale: Locale;
  lengthUnit: LengthUnit;
  formatDate: (calendarDate: string) => string;
  formatLongDate: (calendarDate: string) => string;
  /** With at most two decimals. */
  formatNumber: (value: number) => string;
  formatPrice: (cents: number, currency: string) => string;
  /** Without symbol or grouping, for a text field. Empty for no price. */
  formatPriceInput: (cents: number | null) => string;
  formatLength: (lengthMm: number) => string;
  /** "50 × 124 mm", the one known dimension, or empty. */
  formatSize: (size: { ringGauge: number | null; lengthMm: number | null }) => string;
  formatCountry: (countryCode: string) => string;
  /** Translates a known shape and returns any other text as it is. */
  formatShape: (shape: string) => string;
  localizeText: (text: LocalizedText) => string;
}

function getDateLocale({ language, region }: AppLocale): Locale {
  if (language === 'it') return it;
  return region === 'US' ? enUS : enGB;
}

export function createFormatter(
  t: TFunction,
  locale: AppLocale,
  lengthUnit: LengthUnit,
): Formatter {
  const dateLocale = getDateLocale(locale);
  const longDatePattern = dateLocale === enUS ? 'MMMM d, y' : 'd MMMM y';
  // Constructing an Intl.NumberFormat is slow on Hermes, so each is made once.
  const numberFormat = new Intl.NumberFormat(locale.tag, { maximumFractionDigits: 2 });
  const priceInputFormat = new Intl.NumberFormat(locale.tag, {
    minimumFractionDigits: 2,
    useGrouping: false,
  });
  const getPriceFormat = memoize(
    (currency: string) =>
      new Intl.NumberFormat(locale.tag, { style: 'currency', currency, maximumFractionDigits: 2 }),
  );

  function formatCalendarDate(calendarDate: string, pattern: string): string {
    return format(parseCalendarDate(calendarDate), pattern, { locale: dateLocale });
  }

  function formatLength(lengthMm: number): string {
    const length = numberFormat.format(convertFromMm(lengthMm, lengthUnit));
    return t(`cigar.lengths.${lengthUnit}`, { length });
  }

  return {
    t,
    locale,
    dateLocale,
    lengthUnit,
    formatDate: (calendarDate) => formatCalendarDate(calendarDate, 'PP'),
    formatLongDate: (calendarDate) => formatCalendarDate(calendarDate, longDatePattern),
    formatNumber: (value) => numberFormat.format(value),
    formatPrice: (cents, currency) => getPriceFormat(currency).format(cents / 100),
    formatPriceInput: (cents) => (cents === null ? '' : priceInputFormat.format(cents / 100)),
    formatLength,
    formatSize({ ringGauge, lengthMm }) {
      const length = lengthMm === null ? '' : formatLength(lengthMm);
      if (ringGauge === null) return length;
      return length ? `${ringGauge} × ${length}` : t('cigar.ringGaugeValue', { ringGauge });
    },
    formatCountry: (countryCode) => getCountryName(countryCode, locale.language),
    formatShape: (shape) => (isShape(shape) ? t(`cigar.shapes.${shape}`) : shape),
    localizeText: (text) => text[locale.language] || text.en,
  };
}

/** Joins the known parts of a caption: "Robusto · 6 Jan 2027". */
export function joinCaption(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
