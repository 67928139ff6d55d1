import type { Page } from '@playwright/test';

// Every photo differs, because a PDF stores identical images only once.
let nextSeed = 1;

// Wood grain, which compresses as poorly as a detailed photograph.
function createNoiseSvg(width: number, height: number) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <filter id="wood">
      <feTurbulence type="fractalNoise" baseFrequency="0.012 0.09" numOctaves="5" seed="${nextSeed++}" />
      <feColorMatrix values=".9 0 0 0 -.22  .55 0 0 0 -.14  .3 0 0 0 -.08  0 0 0 0 1" />
    </filter>
    <rect width="100%" height="100%" filter="url(#wood)" />
  </svg>`;
}

/** Returns base64 JPEG data. `quality` is from 0 to 1. */
export function drawNoisePhoto(page: Page, width: number, height: number, quality: number) {
  return page.evaluate(
    async ({ svg, quality }) => {
      const image = new Image();
      image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
      await image.decode();
      const canvas = document.createElement('canvas');
      canvas.width = image.width;
      canvas.height = image.height;
      canvas.getContext('2d')?.drawImage(image, 0, 0);
      return canvas.toDataURL('image/jpeg', quality).replace('data:image/jpeg;base64,', '');
    },
    { svg: createNoiseSvg(width, height), quality },
  );
}
