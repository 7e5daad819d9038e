import { type Bounds, doBoundsIntersect, expandBounds, mergeBounds } from '@atrio/engine';

import type { Stage } from '../math/stage';
import { findComponents, getExtent } from '../raster/components';
import { thresholdRaster } from '../raster/raster';
import type { Drawing } from './isolateDrawing';

/** Above the density of a room's fill, which would connect its letters to the walls. */
const MIN_LETTER_DENSITY = 100;
/** In pixels. */
const MIN_LETTER_EXTENT = 3;
const MAX_LETTER_GAP = 8;
/** Relative to the extent of the drawing. Blurred letters merge into words of about this size. */
const MAX_LETTER_EXTENT_RATIO = 0.08;
const MIN_LETTER_COUNT = 3;
/** A picture with more small shapes shows a texture. */
const MAX_LETTER_COUNT = 3000;

/** Returns the bounds of each group of letters, such as a room's name with its printed size. */
export function* findTexts({ ink, extent }: Drawing): Stage<Bounds[]> {
  const shapes = yield* findComponents(yield* thresholdRaster(ink, MIN_LETTER_DENSITY));
  const letters = shapes.filter(
    (shape) => getExtent(shape) >= MIN_LETTER_EXTENT && getExtent(shape) <= MAX_LETTER_EXTENT_RATIO * extent,
  );
  if (letters.length > MAX_LETTER_COUNT) return [];
  const remainingLetters = new Set(letters);
  const texts: Bounds[] = [];
  for (const firstLetter of remainingLetters) {
    remainingLetters.delete(firstLetter);
    const group = [firstLetter];
    for (const letter of group) {
      const searchBounds = expandBounds(letter, MAX_LETTER_GAP);
      for (const other of remainingLetters) {
        if (!doBoundsIntersect(searchBounds, other)) continue;
        remainingLetters.delete(other);
        group.push(other);
      }
      yield;
    }
    if (group.length >= MIN_LETTER_COUNT) texts.push(mergeBounds(group));
  }
  return texts;
}
