import { type Bounds, getUnitVector, offsetPoint } from '@atrio/engine';

import type { TextPrimitive } from './primitive';

/** Upper bounds of Inter SemiBold's glyph advances in ems, which also cover Helvetica and Roboto. */
const ADVANCE_CLASSES = [
  { characters: " .,·:;!'Iijlí", advance: 0.32 },
  { characters: 'frt()/²³', advance: 0.42 },
  { characters: '"-°', advance: 0.52 },
  { characters: 'acehksvxyzáé', advance: 0.6 },
  { characters: '0123456789bdgnopquEFJLñóúü', advance: 0.64 },
  { characters: 'ABCDGHKNOPQRSTUVXYZÁÉÑÓÚ', advance: 0.76 },
];
const DEFAULT_ADVANCE = 1;

const advanceByCharacter = new Map(
  ADVANCE_CLASSES.flatMap(({ characters, advance }) =>
    [...characters].map((character) => [character, advance] as const),
  ),
);

/** Fraction of a text's width that lies before its `position`. */
export const ALIGNMENT_RATIOS: Record<TextPrimitive['alignment'], number> = {
  left: 0,
  center: 0.5,
  right: 1,
};

/** Returns the estimated width of `text` at font `size`, in the unit of `size`. */
export function measureText(text: string, size: number): number {
  let width = 0;
  for (const character of text) width += advanceByCharacter.get(character) ?? DEFAULT_ADVANCE;
  return width * size;
}

export function getTextBounds({ text, position, size, rotation, alignment }: TextPrimitive): Bounds {
  const width = measureText(text, size);
  const direction = getUnitVector(rotation);
  const [x, y] = offsetPoint(position, direction, width * (0.5 - ALIGNMENT_RATIOS[alignment]));
  const cosine = Math.abs(direction[0]);
  const sine = Math.abs(direction[1]);
  const halfWidth = (width * cosine + size * sine) / 2;
  const halfHeight = (width * sine + size * cosine) / 2;
  return { minX: x - halfWidth, minY: y - halfHeight, maxX: x + halfWidth, maxY: y + halfHeight };
}
