import { findFreeOffset, RECTANGLE_FIELDS } from '../../../geometry/openings/openingFit';
import type { Opening } from '../../../model/schemas/openingSchema';
import type { Wall } from '../../../model/schemas/wallSchema';

/** Two openings of one kind whose rectangles differ by less than this are the same opening, drawn twice. */
const DUPLICATE_TOLERANCE = 0.05;

function areDuplicates(a: Opening, b: Opening): boolean {
  return (
    a.kind === b.kind &&
    RECTANGLE_FIELDS.every((field) => Math.abs(a[field] - b[field]) < DUPLICATE_TOLERANCE)
  );
}

/** Returns `openings` and `additions`, each addition at its nearest free offset, or null if one has none. */
export function combineOpenings(wall: Wall, openings: Opening[], additions: Opening[]): Opening[] | null {
  const combined = [...openings];
  for (const addition of additions) {
    if (combined.some((opening) => areDuplicates(opening, addition))) continue;
    const offset = findFreeOffset(addition, wall, combined);
    if (offset === undefined) return null;
    combined.push({ ...addition, offset });
  }
  return combined;
}
