import { doBoundsIntersect, getBounds, getBoundsCorners } from '../../foundation/math/bounds';
import { subtractShapes } from '../../foundation/math/clipping';
import type { Bounds, Point, Region } from '../../foundation/math/point';
import { TOLERANCE } from '../../foundation/math/scalar';
import type { WallPiece } from './wallPieces';

/** A region in the plane of a wall, as [distance from the wall's start, height above its base]. */
export interface Profile extends Region {
  triangles?: readonly number[];
}

// Around one rectangular opening, vertex `index` of the wall is connected to vertex `7 - index` of the opening.
// That also holds for the reversed rings of the other side.
const SINGLE_NOTCH_TRIANGLES = [0, 1, 6, 0, 6, 7, 1, 2, 5, 1, 5, 6, 2, 3, 4, 2, 4, 5];
const SINGLE_HOLE_TRIANGLES = [...SINGLE_NOTCH_TRIANGLES, 3, 0, 7, 3, 7, 4];

function getPieceBounds({ start, end, height }: WallPiece): Bounds {
  return { minX: start, minY: 0, maxX: end, maxY: height };
}

export function isRectangularOpening(opening: Point[]): boolean {
  return opening.length === 4;
}

function hasBaseEdge(opening: Point[]): boolean {
  return opening[0][1] === 0 && opening[1][1] === 0;
}

/** Returns `bounds` with a notch or a hole for each of the separate, sorted `openings`. */
function assembleProfile({ minX, minY, maxX, maxY }: Bounds, openings: Point[][]): Profile {
  const polygon: Point[] = [
    [maxX, minY],
    [maxX, maxY],
    [minX, maxY],
    [minX, minY],
  ];
  const holes: Point[][] = [];
  openings.forEach((opening) => {
    const clockwiseRing = [opening[0]].concat(opening.slice(1).reverse());
    if (hasBaseEdge(opening)) polygon.push(...clockwiseRing);
    else holes.push(clockwiseRing);
  });
  if (openings.length !== 1 || !isRectangularOpening(openings[0])) return { polygon, holes };
  return { polygon, holes, triangles: holes.length === 0 ? SINGLE_NOTCH_TRIANGLES : SINGLE_HOLE_TRIANGLES };
}

/** Returns the profile of `piece` minus the `openings` of its wall, which are sorted by distance. */
export function getPieceProfile(piece: WallPiece, openings: Point[][]): Profile[] {
  const bounds = getPieceBounds(piece);
  const pieceOpenings: Point[][] = [];
  let freeStart = bounds.minX;
  for (let index = 0; index < openings.length; index++) {
    const openingBounds = getBounds(openings[index]);
    if (!doBoundsIntersect(bounds, openingBounds)) continue;
    const isSeparate =
      openingBounds.minX > freeStart + TOLERANCE &&
      openingBounds.maxX < bounds.maxX - TOLERANCE &&
      openingBounds.maxY < bounds.maxY - TOLERANCE &&
      (openingBounds.minY > TOLERANCE || hasBaseEdge(openings[index]));
    // Clipping costs more than the rest of the wall, so it is reserved for openings that touch something.
    if (!isSeparate) return subtractShapes([getBoundsCorners(bounds)], openings);
    pieceOpenings.push(openings[index]);
    freeStart = openingBounds.maxX;
  }
  return [assembleProfile(bounds, pieceOpenings)];
}
