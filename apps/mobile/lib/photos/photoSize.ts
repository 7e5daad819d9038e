import type { MaterialPhoto } from '@atrio/catalog';
import { clampValue } from '@atrio/engine';

import { LENGTH_RANGES } from '../lengthRanges';

/** Returns `photo` with `length` as its `dimension`. The other side follows in proportion, within its range. */
export function resizePhoto(
  photo: MaterialPhoto,
  dimension: 'width' | 'height',
  length: number,
  keepsProportions: boolean,
): MaterialPhoto {
  if (!keepsProportions) return { ...photo, [dimension]: length };
  const { min, max } = LENGTH_RANGES.photoSize;
  const scaleSide = (side: number): number => clampValue((side * length) / photo[dimension], min, max);
  return { ...photo, width: scaleSide(photo.width), height: scaleSide(photo.height) };
}
