import { roundCoordinate } from '../../math/scalar';
import { getDotProduct } from '../../math/vector';
import { findFreeOffset } from '../../openings/openingFit';
import type { Opening } from '../../openings/openingSchema';
import { getWallDirection, getWallPoint, toWallCoordinates } from '../../walls/wallAxis';
import type { Wall } from '../../walls/wallSchema';

const RECTANGLE_FIELDS = ['offset', 'width', 'sill', 'height'] as const;
/** Two openings of one kind whose rectangles differ by less than this are the same opening, drawn twice. */
const DUPLICATE_TOLERANCE = 0.05;

/** Returns `opening` on the parallel wall `target`, with the plan position, hinge and swing that it has on `source`. */
export function projectOpening(opening: Opening, source: Wall, target: Wall): Opening {
  const [center] = toWallCoordinates(target, getWallPoint(source, opening.offset + opening.width / 2));
  const projected = {
    ...opening,
    wallId: target.id,
    offset: Math.max(roundCoordinate(center - opening.width / 2), 0),
  };
  if (getDotProduct(getWallDirection(source), getWallDirection(target)) > 0) return projected;
  return {
    ...projected,
    hingeSide: opening.hingeSide === 'start' ? 'end' : 'start',
    swingSide: opening.swingSide === 'left' ? 'right' : 'left',
  };
}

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
