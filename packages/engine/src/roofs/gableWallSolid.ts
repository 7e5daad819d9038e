import type { Point } from '../math/point';
import { clipToHalfPlane, removeSpikes } from '../math/regionEdges';
import { TOLERANCE } from '../math/scalar';
import { getCrossProduct } from '../math/vector';
import { toPlanPoint } from '../math/vector3';
import { getFaceNormal } from '../solids/faces';
import { createPrism } from '../solids/primitives';
import type { Face, Solid } from '../solids/solid';
import { toWallCoordinates } from '../walls/wallAxis';
import { getSpanAt } from '../walls/wallSpans';
import type { GableWall } from './gableWalls';
import { getUndersideElevation } from './placedRoof';
import { EDGE_TOLERANCE } from './segmentOverlap';

/** A face is a side of its wall if the sine between its normal and the wall exceeds this. */
const MIN_SIDE_SINE = 0.99;
/** A wedge reaches this far into the roof, so that even its thin edge has a height. */
const ROOF_OVERLAP = 2 * TOLERANCE;

function getFinishId({ wallGeometry, start, end }: GableWall, face: Face): string {
  const sine = getCrossProduct(wallGeometry.direction, toPlanPoint(getFaceNormal(face)));
  const facingSide = sine > 0 ? 'left' : 'right';
  const side = Math.abs(sine) > MIN_SIDE_SINE ? facingSide : (wallGeometry.exteriorSide ?? facingSide);
  return getSpanAt(wallGeometry[side], (start + end) / 2).finishId ?? wallGeometry.wall.materialId;
}

/** Returns the wedge of `gableWall` with the joins and finishes of its wall, or null if a join cuts all of it. */
export function createGableWallSolid(gableWall: GableWall): Solid | null {
  const { wallGeometry, placedRoof, plane, start, end, bottomElevation: bottom } = gableWall;
  const { wall, length } = wallGeometry;
  const getHeight = (point: Point): number => getUndersideElevation(placedRoof, plane, point) - bottom;
  const getPosition = (point: Point): number => toWallCoordinates(wall, point)[0];

  let outline = clipToHalfPlane(wallGeometry.outline, getHeight);
  if (start > EDGE_TOLERANCE) outline = clipToHalfPlane(outline, (point) => getPosition(point) - start);
  if (end < length - EDGE_TOLERANCE) outline = clipToHalfPlane(outline, (point) => end - getPosition(point));
  outline = removeSpikes(outline);
  if (outline.length === 0) return null;
  const faces = createPrism({
    outline,
    bottom,
    top: (point) => bottom + getHeight(point) + ROOF_OVERLAP,
    materialId: wall.materialId,
  }).map((face) => ({ ...face, materialId: getFinishId(gableWall, face) }));
  return { elementId: wall.id, layer: 'roofs', faces, isFacade: true };
}
