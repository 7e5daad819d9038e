import { doBoundsIntersect, getBounds, getBoundsCorners } from '../math/bounds';
import { subtractShapes } from '../math/clipping';
import type { Bounds, Point, Region } from '../math/point';
import { TOLERANCE } from '../math/scalar';
import type { WallPiece } from './wallPieces';

// A profile is a polygon in the plane of a wall: [distance from the wall's start, height above its base].

export function getPieceBounds({ start, end, height }: WallPiece): Bounds {
  return { minX: start, minY: 0, maxX: end, maxY: height };
}

function hasBaseEdge(opening: Point[]): boolean {
  return opening[0][1] === 0 && opening[1][1] === 0;
}

/** Returns `bounds` with a notch or a hole for each of the separate, sorted `openings`. */
function assembleProfile(bounds: Bounds, openings: Point[][]): Region {
  const polygon: Point[] = [[bounds.minX, bounds.minY]];
  const holes: Point[][] = [];
  openings.forEach((opening) => {
    if (hasBaseEdge(opening)) polygon.push(opening[0], ...opening.slice(1).reverse());
    else holes.push(opening.slice().reverse());
  });
  polygon.push([bounds.maxX, bounds.minY], [bounds.maxX, bounds.maxY], [bounds.minX, bounds.maxY]);
  return { polygon, holes };
}

/** Returns the profile of `piece` minus the `openings` of its wall, which are sorted by distance. */
export function getPieceProfile(piece: WallPiece, openings: Point[][]): Region[] {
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
