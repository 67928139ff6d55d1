import { range } from 'es-toolkit';

import { cedarColors } from '@/constants/colors';
import { MM_PER_INCH, type LengthUnit } from '@/services/units/length';

import { getCigarGeometry, type CigarGeometry, type DrawableCigar } from './cigarGeometry';
import { drawCigar } from './cigarParts';

// In millimetres, like every coordinate of the drawing.
const MARGIN = 4;
const MIN_FRAME_LENGTH = 135;
const THUMBNAIL_SIZE = 76;

const RULER_SCALES = {
  mm: { tickLength: 5, ticksPerLabel: 4, labelStep: 20 },
  in: { tickLength: MM_PER_INCH / 4, ticksPerLabel: 4, labelStep: 1 },
};

export interface CigarSvgOptions {
  /** Left-aligns the cigar in a frame this long, so that several drawings share one scale. */
  frameLengthMm?: number;
  /** From 0 to 3. */
  smokedThirds?: number;
  /** Adds a ruler, unless the cigar's length is unknown. */
  rulerUnit?: LengthUnit;
  /** A square crop of the head, drawn diagonally. */
  isThumbnail?: boolean;
}

/** Markup rather than components, so that the app and its PDFs share one drawing. */
interface CigarSvg {
  markup: string;
  aspectRatio: number;
}

function createSvg(viewBox: [number, number, number, number], content: string): CigarSvg {
  const [, , width, height] = viewBox;
  return {
    markup: `<svg viewBox="${viewBox.join(' ')}">${content}</svg>`,
    aspectRatio: width / height,
  };
}

function drawRuler(length: number, unit: LengthUnit, top: number, fontSize: number): string {
  const { tickLength, ticksPerLabel, labelStep } = RULER_SCALES[unit];
  const tickIndexes = range(Math.floor((length + 1) / tickLength) + 1);
  const ticks = tickIndexes.map(
    (index) => `M${index * tickLength},${top} v${fontSize * (index % 2 === 0 ? 0.8 : 0.45)}`,
  );
  const labels = tickIndexes
    .filter((index) => index % ticksPerLabel === 0)
    .map(
      (
        index,
      ) => `<text x="${index * tickLength}" y="${top + fontSize * 2.1}" font-size="${fontSize}"
        text-anchor="middle" fill="${cedarColors.text}">${(index / ticksPerLabel) * labelStep}</text>`,
    );
  return `<path d="${ticks.join(' ')}" stroke="${cedarColors.text}" stroke-width="0.4"/>${labels.join('')}`;
}

function createThumbnailSvg({ length }: CigarGeometry, drawing: string): CigarSvg {
  const half = THUMBNAIL_SIZE / 2;
  const headPosition = Math.min(length / 2, half);
  return createSvg(
    [-half, -half, THUMBNAIL_SIZE, THUMBNAIL_SIZE],
    `<g transform="rotate(-45) translate(${headPosition - length} 0)">${drawing}</g>`,
  );
}

/** `idPrefix` must be unique among the drawings of one document. */
export function createCigarSvg(
  cigar: DrawableCigar,
  idPrefix: string,
  options: CigarSvgOptions,
): CigarSvg {
  const geometry = getCigarGeometry(cigar);
  const drawing = drawCigar(geometry, options.smokedThirds ?? 0, idPrefix);
  if (options.isThumbnail) return createThumbnailSvg(geometry, drawing);

  const frameLength = options.frameLengthMm ?? Math.max(geometry.length, MIN_FRAME_LENGTH);
  const left = options.frameLengthMm ? 0 : (geometry.length - frameLength) / 2;
  const halfHeight = geometry.radius + MARGIN;
  const fontSize = frameLength * 0.036;
  const ruler =
    options.rulerUnit && cigar.lengthMm
      ? drawRuler(cigar.lengthMm, options.rulerUnit, halfHeight + fontSize, fontSize)
      : '';
  const rulerHeight = ruler ? fontSize * 3.4 : 0;

  return createSvg(
    [left - MARGIN, -halfHeight, frameLength + 2 * MARGIN, 2 * halfHeight + rulerHeight],
    drawing + ruler,
  );
}
