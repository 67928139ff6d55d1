import { clamp, range } from 'es-toolkit';

import { illustrationColors } from '@/constants/colors';

import type { CigarGeometry } from './cigarGeometry';
import { createOutlinePath } from './cigarOutline';

const BAND_POSITION = 0.7;
// Three thirds burn to just short of the band.
const THIRD_LENGTH = 0.22;
const SEAM_SPACING = 19;
const ASH_LINE_SPACING = 3.6;

function drawStripe({ radius }: CigarGeometry, x: number, width: number, fill: string): string {
  return `<rect x="${x}" y="${-radius}" width="${width}" height="${2 * radius}" fill="${fill}"/>`;
}

function drawSeams({ length, radius }: CigarGeometry): string {
  const path = range(6, length, SEAM_SPACING)
    .map((x) => `M${x},${-radius} q${radius * 0.5},${radius * 1.3} ${radius * 1.6},${radius * 2}`)
    .join(' ');
  return `<path d="${path}" fill="none" stroke="black" stroke-opacity="0.2" stroke-width="0.35"/>`;
}

function drawBand(geometry: CigarGeometry): string {
  const { gold } = illustrationColors;
  const width = clamp(geometry.length * 0.12, 10, 17);
  const x = geometry.length * BAND_POSITION;
  const centre = x + width / 2;
  const emblemRadius = Math.min(geometry.radius * 0.46, width * 0.33);
  return `
    ${drawStripe(geometry, x, width, gold)}
    ${drawStripe(geometry, x + width * 0.1, width * 0.8, geometry.bandColor)}
    <ellipse cx="${centre}" cy="0" rx="${emblemRadius * 0.78}" ry="${emblemRadius}"
      fill="none" stroke="${gold}" stroke-width="0.7"/>
    <circle cx="${centre}" cy="0" r="${emblemRadius * 0.26}" fill="${gold}"/>`;
}

function drawAsh(geometry: CigarGeometry, start: number, end: number): string {
  const { ash, ashLine, ember, char } = illustrationColors;
  const { radius } = geometry;
  const lines = range(Math.floor((end - start) / ASH_LINE_SPACING))
    .map(
      (index) =>
        `M${start + (index + 0.6) * ASH_LINE_SPACING},${-radius} q-1,${radius} 0,${2 * radius}`,
    )
    .join(' ');
  return `
    ${drawStripe(geometry, start, end - start, ash)}
    <path d="${lines}" fill="none" stroke="${ashLine}" stroke-opacity="0.6" stroke-width="0.4"/>
    ${drawStripe(geometry, end - 1.4, 1.5, ember)}
    ${drawStripe(geometry, end, 1.4, char)}`;
}

function drawShadow(outline: string): string {
  const layers = [1, 2.4, 3.8].map(
    (spread) =>
      `<path d="${outline}" stroke="black" stroke-width="${spread}" stroke-linejoin="round" opacity="0.06"/>`,
  );
  return `<g transform="translate(0 1.2)">${layers.join('')}</g>`;
}

function defineShading(id: string): string {
  return `
    <linearGradient id="${id}" x1="0" y1="0" x2="0" y2="1">
      <stop offset="0" stop-color="black" stop-opacity="0.25"/>
      <stop offset="0.14" stop-color="black" stop-opacity="0"/>
      <stop offset="0.26" stop-color="white" stop-opacity="0.17"/>
      <stop offset="0.5" stop-color="white" stop-opacity="0"/>
      <stop offset="0.55" stop-color="black" stop-opacity="0"/>
      <stop offset="1" stop-color="black" stop-opacity="0.5"/>
    </linearGradient>`;
}

function drawCulebra(geometry: CigarGeometry, idPrefix: string): string {
  const { length, radius, wrapperColor } = geometry;
  const strands = range(3).map((index) => {
    const outline = createOutlinePath(
      { ...geometry, radius: radius * 0.7 },
      (x) => radius * 0.8 * Math.sin(2 * Math.PI * ((1.5 * x) / length + index / 3)),
    );
    return `
      <path d="${outline}" fill="${wrapperColor}" stroke="black" stroke-opacity="0.35" stroke-width="0.5"/>
      <path d="${outline}" fill="url(#${idPrefix}shading)"/>`;
  });
  return `
    <defs>${defineShading(`${idPrefix}shading`)}</defs>
    ${strands.join('')}
    ${drawBand({ ...geometry, radius: radius * 1.5 })}`;
}

/** SVG elements in the coordinates of `CigarGeometry`. `idPrefix` must be unique in a document. */
export function drawCigar(geometry: CigarGeometry, smokedThirds: number, idPrefix: string): string {
  if (geometry.shape === 'culebra' && smokedThirds === 0) return drawCulebra(geometry, idPrefix);

  const { length, radius } = geometry;
  const outline = createOutlinePath(geometry, () => 0);
  const ashEnd = smokedThirds * THIRD_LENGTH * length;
  // Only the last third's ash holds; a dashed outline shows what has fallen.
  const start = Math.max(0, ashEnd - THIRD_LENGTH * length);
  const fallenOutline = `<path d="${outline}" fill="none" stroke="${illustrationColors.ashLine}"
    stroke-width="0.4" stroke-dasharray="1.5 1.5"/>`;

  return `
    <defs>
      ${defineShading(`${idPrefix}shading`)}
      <clipPath id="${idPrefix}outline"><path d="${outline}"/></clipPath>
      <clipPath id="${idPrefix}remainder">
        <rect x="${start}" y="${-radius}" width="${length}" height="${2 * radius}"/>
      </clipPath>
    </defs>
    ${start > 0 ? fallenOutline : drawShadow(outline)}
    <g clip-path="url(#${idPrefix}outline)">
      <g clip-path="url(#${idPrefix}remainder)">
        ${drawStripe(geometry, 0, length, geometry.wrapperColor)}
        ${drawSeams(geometry)}
        ${drawBand(geometry)}
        ${smokedThirds > 0 ? drawAsh(geometry, start, ashEnd) : ''}
        ${drawStripe(geometry, 0, length, `url(#${idPrefix}shading)`)}
      </g>
    </g>`;
}
