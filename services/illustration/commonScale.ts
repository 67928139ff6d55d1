import { getCigarGeometry, type DrawableCigar } from './cigarGeometry';

// Keeps a list of short cigars from being drawn larger than those of other lists.
const MIN_FRAME_LENGTH_MM = 150;

/** The `frameLengthMm` at which all of `cigars` fit at one scale. */
export function calculateFrameLengthMm(cigars: readonly DrawableCigar[]): number {
  return Math.max(MIN_FRAME_LENGTH_MM, ...cigars.map((cigar) => getCigarGeometry(cigar).length));
}
