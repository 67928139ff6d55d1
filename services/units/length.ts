import { z } from 'zod';

export const MM_PER_INCH = 25.4;

export const lengthUnitSchema = z.enum(['mm', 'in']);

export type LengthUnit = z.infer<typeof lengthUnitSchema>;

/** A ring gauge is a diameter in 64ths of an inch. */
export function convertRingGaugeToMm(ringGauge: number): number {
  return (ringGauge / 64) * MM_PER_INCH;
}

export function convertFromMm(lengthMm: number, unit: LengthUnit): number {
  return unit === 'in' ? lengthMm / MM_PER_INCH : lengthMm;
}

/** Accepts a decimal comma or point. Returns whole millimetres, or null for invalid text. */
export function parseLengthMm(text: string, unit: LengthUnit): number | null {
  if (!/^\d+([.,]\d*)?$/.test(text)) return null;
  const length = Number(text.replace(',', '.'));
  return Math.round(unit === 'in' ? length * MM_PER_INCH : length);
}
