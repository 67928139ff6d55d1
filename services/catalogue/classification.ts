import { compact, groupBy, maxBy, median, orderBy, uniq } from 'es-toolkit';

import type { CatalogueCigar, Shape } from '@/services/api/schema.gen';
import type { Formatter } from '@/services/locale/formatter';
import { convertFromMm } from '@/services/units/length';

import { SHAPES } from './vocabulary';

const MIN_COMMON_VITOLA_CIGARS = 10;

interface ValueRange {
  min: number;
  median: number;
  max: number;
}

interface SizeRanges {
  ringGauge: ValueRange;
  lengthMm: ValueRange;
}

interface CommonVitola {
  name: string;
  cigarCount: number;
  /** The most frequent shape. */
  format: Shape;
  sizes: SizeRanges;
}

function calculateRange(values: (number | null)[]): ValueRange | null {
  const knownValues = compact(values);
  if (knownValues.length === 0) return null;
  return {
    min: Math.min(...knownValues),
    median: Math.round(median(knownValues)),
    max: Math.max(...knownValues),
  };
}

/** Null unless `cigars` has at least one known ring gauge and one known length. */
export function calculateSizeRanges(cigars: readonly CatalogueCigar[]): SizeRanges | null {
  const ringGauge = calculateRange(cigars.map((cigar) => cigar.ringGauge));
  const lengthMm = calculateRange(cigars.map((cigar) => cigar.lengthMm));
  return ringGauge && lengthMm && { ringGauge, lengthMm };
}

/** "48–57 × 114–146 mm". A range of one value shows that value. */
export function formatSizeRanges(
  { ringGauge, lengthMm }: SizeRanges,
  { t, lengthUnit, formatNumber }: Formatter,
): string {
  const ringGauges = uniq([ringGauge.min, ringGauge.max]).join('–');
  const length = uniq([lengthMm.min, lengthMm.max])
    .map((value) => formatNumber(convertFromMm(value, lengthUnit)))
    .join('–');
  return `${ringGauges} × ${t(`cigar.lengths.${lengthUnit}`, { length })}`;
}

function findMainShape(cigars: readonly CatalogueCigar[]): Shape {
  return (
    maxBy(SHAPES, (shape) => cigars.filter((cigar) => cigar.format === shape).length) ?? 'parejo'
  );
}

/** The most frequent first. */
export function listCommonVitolas(cigars: readonly CatalogueCigar[]): CommonVitola[] {
  const cigarsByVitola = groupBy(cigars, (cigar) => cigar.vitola ?? '');
  const vitolas = Object.entries(cigarsByVitola)
    .filter(([name, group]) => name !== '' && group.length >= MIN_COMMON_VITOLA_CIGARS)
    .flatMap(([name, group]) => {
      const sizes = calculateSizeRanges(group);
      return sizes ? [{ name, cigarCount: group.length, format: findMainShape(group), sizes }] : [];
    });
  return orderBy(vitolas, ['cigarCount'], ['desc']);
}
