import { clamp, range } from 'es-toolkit';

import type { CigarGeometry } from './cigarGeometry';

const SAMPLE_COUNT = 40;
// A Tuscan cigar shorter than this is an ammezzato: one half of a cigar cut at its belly.
const MIN_WHOLE_TUSCAN_LENGTH = 110;

/** A quarter circle: 0 at the tip, 1 from `capLength` on. */
function calculateRoundEnd(distanceFromTip: number, capLength: number): number {
  return Math.sqrt(1 - clamp(1 - distanceFromTip / capLength, 0, 1) ** 2);
}

/** A parabola: `tipWidth` at the tip, 1 from `taperLength` on. */
function calculateTaper(distanceFromTip: number, taperLength: number, tipWidth: number): number {
  return 1 - (1 - tipWidth) * clamp(1 - distanceFromTip / taperLength, 0, 1) ** 2;
}

/** The cigar's thickness at `x`, as a fraction of its full diameter. */
function calculateThickness({ shape, length, radius }: CigarGeometry, x: number): number {
  const distanceFromHead = length - x;
  switch (shape) {
    case 'parejo':
    case 'culebra':
      return calculateRoundEnd(distanceFromHead, radius);
    case 'torpedo':
      return calculateTaper(distanceFromHead, length * 0.22, 0.1);
    case 'perfecto':
      return (
        calculateTaper(x, length * 0.3, 0.35) * calculateTaper(distanceFromHead, length * 0.3, 0.14)
      );
    case 'figurado':
      return (
        calculateTaper(distanceFromHead, length, 0.55) * calculateRoundEnd(distanceFromHead, radius)
      );
    case 'tuscan':
      return length < MIN_WHOLE_TUSCAN_LENGTH
        ? calculateTaper(distanceFromHead, length * 1.2, 0.55)
        : calculateTaper(Math.min(x, distanceFromHead), length * 0.6, 0.55);
  }
}

/** SVG path data. `getAxisOffset` bends the axis, for the strands of a culebra. */
export function createOutlinePath(
  geometry: CigarGeometry,
  getAxisOffset: (x: number) => number,
): string {
  // Cosine spacing puts more samples at the two ends, where the outline curves most.
  const positions = range(SAMPLE_COUNT + 1).map(
    (index) => (geometry.length * (1 - Math.cos((Math.PI * index) / SAMPLE_COUNT))) / 2,
  );

  function listEdgePoints(side: 1 | -1): string[] {
    return positions.map((x) => {
      const y = getAxisOffset(x) + side * geometry.radius * calculateThickness(geometry, x);
      return `${x.toFixed(2)},${y.toFixed(2)}`;
    });
  }

  return `M${[...listEdgePoints(-1), ...listEdgePoints(1).reverse()].join(' ')}Z`;
}
