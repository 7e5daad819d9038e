import { subtractShapes } from '../../foundation/math/clipping';
import type { Point, Region } from '../../foundation/math/point';
import { getRegionArea, isPointInAnyRegion } from '../../foundation/math/polygon';
import { toPlanPoint } from '../../foundation/math/vector3';
import { SLAB_THICKNESS } from '../../model/schemas/floorSchema';
import { createPrism } from '../solids/primitives';
import type { Face } from '../solids/solid';
import { projectProfileRing } from '../wall-pieces/wallExtrusion';
import type { WallPiece } from '../wall-pieces/wallPieces';
import { getSideSign, getWallPoint } from '../walls/wallAxis';

const MIN_LEDGE_WIDTH = 0.003;

/** Builds the part of a facade that rises beside the edge of `slabAbove`, where `piece` is wider than the wall on it. */
export function buildLedges(piece: WallPiece, slabAbove: Region[]): Face[][] {
  const { geometry, start, end, elevation, height } = piece;
  const { wall, exteriorSide } = geometry;
  if (!exteriorSide || height === wall.height) return [];
  const outwardSign = getSideSign(exteriorSide);
  const outerPoint = getWallPoint(
    wall,
    (start + end) / 2,
    outwardSign * (wall.thickness / 2 - MIN_LEDGE_WIDTH),
  );
  if (isPointInAnyRegion(outerPoint, slabAbove)) return [];

  const baseLine: Point[] = [
    [start, 0],
    [end, 0],
  ];
  const outerHalf = [
    ...projectProfileRing(piece, baseLine, 0),
    ...projectProfileRing(piece, baseLine, (outwardSign * wall.thickness) / 2).reverse(),
  ];
  return subtractShapes([outerHalf.map(toPlanPoint)], slabAbove)
    .filter((outline) => getRegionArea(outline) > MIN_LEDGE_WIDTH ** 2)
    .map((outline) =>
      createPrism({
        outline,
        bottom: elevation + height,
        top: elevation + Math.min(wall.height, height + SLAB_THICKNESS),
        materialId: piece.edgeMaterialId,
      }),
    );
}
