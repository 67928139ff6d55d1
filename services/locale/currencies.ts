import { uniq } from 'es-toolkit';
import type { TFunction } from 'i18next';

const NAMED_CURRENCIES = [
  'EUR',
  'USD',
  'GBP',
  'CHF',
  'AED',
  'AUD',
  'BRL',
  'CAD',
  'CNY',
  'CZK',
  'DKK',
  'DOP',
  'HKD',
  'JPY',
  'MXN',
  'NOK',
  'NZD',
  'PLN',
  'SEK',
  'SGD',
] as const;

/** `preferredCurrencies` come first, and may be any ISO 4217 codes. */
export function listCurrencyOptions(
  preferredCurrencies: string[],
  t: TFunction,
): { value: string; label: string }[] {
  return uniq([...preferredCurrencies, ...NAMED_CURRENCIES]).map((code) => {
    const namedCode = NAMED_CURRENCIES.find((currency) => currency === code);
    return { value: code, label: namedCode ? `${code} · ${t(`currencies.${namedCode}`)}` : code };
  });
}
