const CURRENCY_SYMBOL = /^[€$£¥]|[€$£¥]$/;

// Each captures the whole units and the decimals. "1.234" matches none, because it is ambiguous.
const PRICE_PATTERNS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/,
  /^(\d{1,3}(?:\.\d{3})+),(\d{1,2})$/,
  /^(\d{1,3}(?:,\d{3})+)\.(\d{1,2})$/,
  /^(\d{1,3}(?:[\s'’]\d{3})+)(?:[.,](\d{1,2}))?$/,
];

/** Accepts a decimal comma or point. Returns null for invalid text, empty text included. */
export function parsePriceCents(text: string): number | null {
  const amount = text.trim().replace(CURRENCY_SYMBOL, '').trim();
  const match = PRICE_PATTERNS.map((pattern) => pattern.exec(amount)).find(Boolean);
  if (!match || !/\d/.test(amount)) return null;

  const [, units = '', decimals = ''] = match;
  return Number(units.replace(/\D/g, '') + decimals.padEnd(2, '0'));
}

export function calculateUnitPriceCents(packPriceCents: number, packSize: number): number {
  return Math.round(packPriceCents / packSize);
}
