import { findMinimum } from '../math/collections';
import type { Point } from '../math/point';
import { clipToHalfPlane, removeSpikes } from '../math/regionEdges';
import { TOLERANCE } from '../math/scalar';
import { getCrossProduct } from '../math/vector';
import { toPlanPoint } from '../math/vector3';
import type { Project } from '../project/projectSchema';
import { memoizeByReference } from '../project/referenceCache';
import { getFaceNormal } from '../solids/faces';
import { createPrism } from '../solids/primitives';
import type { Face, Solid } from '../solids/solid';
import { toWallCoordinates } from '../walls/wallAxis';
import { getFloorWalls, type WallGeometry } from '../walls/wallGeometry';
import { getSpanAt } from '../walls/wallSpans';
import { type GableWall, getGableWalls } from './gableWalls';
import { getUndersideElevation } from './placedRoof';
import { EDGE_TOLERANCE } from './segmentOverlap';

/** A face is a side of its wall if the sine between its normal and the wall exceeds this. */
const MIN_SIDE_SINE = 0.99;
/** A wedge reaches this far into the roof, so that even its thin edge has a height. */
const ROOF_OVERLAP = 2 * TOLERANCE;

/** Returns the finish of the longest exterior part of the facades among `walls`. */
function findFacadeFinishId(walls: WallGeometry[]): string | undefined {
  const spans = walls.flatMap((geometry) =>
    (geometry.exteriorSide ? geometry[geometry.exteriorSide] : [])
      .filter((span) => span.isExterior)
      .map((span) => ({ ...span, finishId: span.finishId ?? geometry.wall.materialId })),
  );
  return findMinimum(spans, ({ start, end }) => start - end)?.finishId;
}

/** A side above a room shows only where it rises over a lower roof, so it takes `facadeFinishId`. */
function getFinishId({ wallGeometry, start, end }: GableWall, face: Face, facadeFinishId?: string): string {
  const sine = getCrossProduct(wallGeometry.direction, toPlanPoint(getFaceNormal(face)));
  const facingSide = sine > 0 ? 'left' : 'right';
  const side = Math.abs(sine) > MIN_SIDE_SINE ? facingSide : (wallGeometry.exteriorSide ?? facingSide);
  const span = getSpanAt(wallGeometry[side], (start + end) / 2);
  return (span.isExterior ? span.finishId : facadeFinishId) ?? wallGeometry.wall.materialId;
}

/** Returns the wedge of `gableWall` with the joins and finishes of its wall, or null if a join cuts all of it. */
function createGableWallSolid(gableWall: GableWall, facadeFinishId?: string): Solid | null {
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
  }).map((face) => ({ ...face, materialId: getFinishId(gableWall, face, facadeFinishId) }));
  return { elementId: wall.id, layer: 'roofs', faces, isFacade: true };
}

const createGableWallSolids = memoizeByReference((gableWalls: GableWall[], walls: WallGeometry[]) => {
  const facadeFinishId = findFacadeFinishId(walls);
  return gableWalls.flatMap((gableWall) => createGableWallSolid(gableWall, facadeFinishId) ?? []);
});

export function getGableWallSolids(project: Project, floorId: string): Solid[] {
  const gableWalls = getGableWalls(project, floorId);
  return gableWalls.length > 0
    ? createGableWallSolids(gableWalls, getFloorWalls(project, floorId).walls)
    : [];
}
