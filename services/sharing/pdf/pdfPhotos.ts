import { clamp } from 'es-toolkit';

import type { PhotoStorage } from '@/services/device/photoStorage';

// The base64 of all photos. With fonts and text, 500 tastings then stay under 15 MB of HTML.
const TOTAL_BUDGET_BYTES = 8_000_000;
// An estimate of base64 bytes for each pixel of the square that bounds a photo.
const BYTES_PER_PIXEL = 0.16;
const JPEG_QUALITY = 0.6;
// The longer side in pixels. The maximum prints at about 300 dpi.
const MIN_SIDE = 120;
const MAX_SIDE = 1200;
// A smaller JPEG takes more bytes for each pixel, so a retry aims below the budget.
const RETRY_MARGIN = 0.93;

/** Returns base64 JPEG data that fits an equal share of the budget, unless `MIN_SIDE` is reached. */
export async function readPhotoWithinBudget(
  photos: PhotoStorage,
  photoName: string,
  photoCount: number,
): Promise<string> {
  const budgetBytes = TOTAL_BUDGET_BYTES / photoCount;

  async function readAtSize(requestedSide: number): Promise<string> {
    const side = Math.round(clamp(requestedSide, MIN_SIDE, MAX_SIDE));
    const options = { maxWidth: side, maxHeight: side, quality: JPEG_QUALITY };
    const base64 = await photos.readDownscaledBase64(photoName, options);
    if (base64.length <= budgetBytes || side === MIN_SIDE) return base64;
    return readAtSize(side * Math.sqrt(budgetBytes / base64.length) * RETRY_MARGIN);
  }

  return readAtSize(Math.sqrt(budgetBytes / BYTES_PER_PIXEL));
}
