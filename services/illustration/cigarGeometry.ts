import { sum } from 'es-toolkit';

import { illustrationColors, wrapperColors } from '@/constants/colors';
import type { Colour, Shape } from '@/services/api/schema.gen';
import { isShape } from '@/services/catalogue/vocabulary';
import { foldText } from '@/services/text/characters';
import { convertRingGaugeToMm } from '@/services/units/length';

/** The fields that a drawing needs. A tasting and a catalogue cigar both have them. */
export interface DrawableCigar {
  brand: string;
  format: string;
  vitola?: string | null;
  colour: Colour | null;
  ringGauge: number | null;
  lengthMm: number | null;
}

/** In millimetres, with the foot at x = 0, the head at x = `length` and the axis at y = 0. */
export interface CigarGeometry {
  shape: Shape;
  length: number;
  radius: number;
  wrapperColor: string;
  bandColor: string;
}

export const EMBLEM_CIGAR: DrawableCigar = {
  brand: '',
  format: 'torpedo',
  colour: 'colorado-claro',
  ringGauge: 50,
  lengthMm: 150,
};

const TYPICAL_SIZE = { ringGauge: 50, lengthMm: 127 };
const TYPICAL_TUSCAN_SIZE = { ringGauge: 38, lengthMm: 155 };
const TYPICAL_AMMEZZATO_SIZE = { ringGauge: 38, lengthMm: 76 };

function getTypicalSize({ format, vitola }: DrawableCigar): typeof TYPICAL_SIZE {
  if (format !== 'tuscan') return TYPICAL_SIZE;
  return vitola === 'Ammezzato' ? TYPICAL_AMMEZZATO_SIZE : TYPICAL_TUSCAN_SIZE;
}

function getBandColor(brand: string): string {
  const { bands, gold } = illustrationColors;
  const hash = sum(Array.from(foldText(brand), (character) => character.charCodeAt(0)));
  return bands[hash % bands.length] ?? gold;
}

export function getCigarGeometry(cigar: DrawableCigar): CigarGeometry {
  const shape = isShape(cigar.format) ? cigar.format : 'parejo';
  const typicalSize = getTypicalSize(cigar);
  const typicalColour = shape === 'tuscan' ? 'maduro' : 'colorado';
  return {
    shape,
    length: cigar.lengthMm ?? typicalSize.lengthMm,
    radius: convertRingGaugeToMm(cigar.ringGauge ?? typicalSize.ringGauge) / 2,
    wrapperColor: wrapperColors[cigar.colour ?? typicalColour],
    bandColor: getBandColor(cigar.brand),
  };
}
