import { findMinimum } from '../../foundation/math/collections';
import { roundCoordinate } from '../../foundation/math/scalar';
import { getDistance } from '../../foundation/math/vector';
import type { Opening } from '../../model/schemas/openingSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { getWallEnd, getWallLength, getWallStart } from '../walls/wallAxis';

export const RECTANGLE_FIELDS = ['offset', 'width', 'sill', 'height'] as const;
export type OpeningRectangle = Pick<Opening, (typeof RECTANGLE_FIELDS)[number]>;

/** Absorbs floating-point error only: an opening that is 1 mm too wide does not fit. */
const FIT_TOLERANCE = 1e-6;

function doHeightsOverlap(a: OpeningRectangle, b: OpeningRectangle): boolean {
  return Math.min(a.sill + a.height, b.sill + b.height) - Math.max(a.sill, b.sill) > FIT_TOLERANCE;
}

function doOpeningsOverlap(a: OpeningRectangle, b: OpeningRectangle): boolean {
  const sharedWidth = Math.min(a.offset + a.width, b.offset + b.width) - Math.max(a.offset, b.offset);
  return sharedWidth > FIT_TOLERANCE && doHeightsOverlap(a, b);
}

/** Returns true if `opening` is inside `wall` and overlaps none of the `obstacles`. */
export function doesOpeningFit(
  opening: OpeningRectangle,
  wall: Wall,
  obstacles: readonly OpeningRectangle[],
): boolean {
  return (
    opening.offset >= 0 &&
    opening.offset + opening.width <= getWallLength(wall) + FIT_TOLERANCE &&
    opening.sill + opening.height <= wall.height + FIT_TOLERANCE &&
    !obstacles.some((obstacle) => doOpeningsOverlap(opening, obstacle))
  );
}

/** Returns the offset nearest to `opening.offset` at which `opening` fits, or undefined if there is none. */
export function findFreeOffset(
  opening: OpeningRectangle,
  wall: Wall,
  obstacles: readonly OpeningRectangle[],
): number | undefined {
  const adjacentOffsets = obstacles.flatMap(({ offset, width }) => [offset - opening.width, offset + width]);
  const freeOffsets = [opening.offset, 0, getWallLength(wall) - opening.width, ...adjacentOffsets]
    .map(roundCoordinate)
    .filter((offset) => doesOpeningFit({ ...opening, offset }, wall, obstacles));
  return findMinimum(freeOffsets, (offset) => Math.abs(offset - opening.offset));
}

/**
 * Returns the `openings` of `wall`, which are sorted by offset, as positioned on `nextWall`. They keep their
 * distance from the end that does not move, and slide without overlapping to stay on a shorter wall.
 */
export function slideOpenings(openings: readonly Opening[], wall: Wall, nextWall: Wall): Opening[] {
  const length = getWallLength(nextWall);
  const lengthChange = length - getWallLength(wall);
  if (Math.abs(lengthChange) < FIT_TOLERANCE) return [...openings];
  const startDisplacement = getDistance(getWallStart(wall), getWallStart(nextWall));
  const endDisplacement = getDistance(getWallEnd(wall), getWallEnd(nextWall));
  const shift = (lengthChange * startDisplacement) / (startDisplacement + endDisplacement);

  const moved = openings.map((opening) => ({ ...opening, offset: opening.offset + shift }));
  for (let index = moved.length - 1; index >= 0; index--) {
    const opening = moved[index];
    const successors = moved.slice(index + 1).filter((other) => doHeightsOverlap(opening, other));
    opening.offset = Math.min(
      opening.offset,
      Math.min(length, ...successors.map(({ offset }) => offset)) - opening.width,
    );
  }
  moved.forEach((opening, index) => {
    const predecessors = moved.slice(0, index).filter((other) => doHeightsOverlap(opening, other));
    opening.offset = roundCoordinate(
      Math.max(opening.offset, 0, ...predecessors.map(({ offset, width }) => offset + width)),
    );
  });
  return moved;
}
