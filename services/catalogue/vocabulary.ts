import type { Colour, Manufacture, Shape } from '@/services/api/schema.gen';

/** From lightest to darkest. */
export const COLOURS: readonly Colour[] = [
  'claro',
  'colorado-claro',
  'colorado',
  'colorado-maduro',
  'maduro',
  'oscuro',
];

export const MANUFACTURES: readonly Manufacture[] = ['hand-made', 'machine-made', 'mixed'];

export const SHAPES: readonly Shape[] = [
  'parejo',
  'torpedo',
  'perfecto',
  'figurado',
  'culebra',
  'tuscan',
];

export function isShape(text: string): text is Shape {
  return SHAPES.some((shape) => shape === text);
}
