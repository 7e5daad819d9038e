import { memoizeByReference, internArray } from '../../foundation/caches/referenceCache';
import { findMinimum } from '../../foundation/math/collections';
import type { Interval } from '../../foundation/math/interval';
import type { Point } from '../../foundation/math/point';
import { clipToHalfPlane, removeSpikes } from '../../foundation/math/regionEdges';
import { TOLERANCE } from '../../foundation/math/scalar';
import { getCrossProduct } from '../../foundation/math/vector';
import { toPlanPoint } from '../../foundation/math/vector3';
import type { Project } from '../../model/schemas/projectSchema';
import { findGableStyle } from '../building-systems/buildWallPiece';
import type { Gable } from '../building-systems/gable';
import { hasDetail } from '../model-detail/modelDetail';
import { getFaceNormal } from '../solids/faces';
import { createPrism } from '../solids/primitives';
import type { Face, Solid } from '../solids/solid';
import { createWallPiece, getWallExtent } from '../wall-pieces/wallPieces';
import { getWallPoint, toWallCoordinates } from '../walls/wallAxis';
import { getFloorWalls, type WallGeometry } from '../walls/wallGeometry';
import { getSpanAt } from '../walls/wallSpans';
import { getGableWalls, type GableWall, includesGable } from './gableWalls';
import { getUndersideElevation } from './roofPlacement';
import { EDGE_TOLERANCE } from './segmentOverlap';

/** A face is a side of its wall if the sine between its normal and the wall exceeds this. */
const MIN_SIDE_SINE = 0.99;
/** A wall reaches this far into the roof, so that no light shows between them and the edge of a wedge has a height. */
export const ROOF_OVERLAP = 2 * TOLERANCE;
/** The facade of a wedge overlaps that of its wall by this much. A butt joint has T-junctions, which render as dots. */
const FACADE_OVERLAP = 0.01;
/** A lower gable, such as the wedge under an eave, has no timbers. */
const MIN_TIMBERED_HEIGHT = 0.25;
/** The detail budget counts walls, so a gable must not hold many times the timbers of its wall. */
const MAX_TIMBERED_HEIGHT = 20;

/** Returns the finish of the longest exterior part of the facades among `walls`. */
function findFacadeFinishId(walls: WallGeometry[]): string | undefined {
  const spans = walls.flatMap((geometry) =>
    (geometry.exteriorSide ? geometry[geometry.exteriorSide] : [])
      .filter((span) => span.isExterior)
      .map((span) => ({ ...span, finishId: span.finishId ?? geometry.wall.materialId })),
  );
  return findMinimum(spans, ({ start, end }) => start - end)?.finishId;
}

/** A side above a room is outdoors where it rises over a lower roof, so it takes `facadeFinishId`. */
function getFinishId({ wallGeometry, start, end }: GableWall, face: Face, facadeFinishId?: string): string {
  const sine = getCrossProduct(wallGeometry.direction, toPlanPoint(getFaceNormal(face)));
  const facingSide = sine > 0 ? 'left' : 'right';
  const side = Math.abs(sine) > MIN_SIDE_SINE ? facingSide : (wallGeometry.exteriorSide ?? facingSide);
  const span = getSpanAt(wallGeometry[side], (start + end) / 2);
  return (span.isExterior ? span.finishId : facadeFinishId) ?? wallGeometry.wall.materialId;
}

function getGableHeight({ placement, plane, bottomElevation }: GableWall, point: Point): number {
  return getUndersideElevation(placement, plane, point) - bottomElevation;
}

/** Returns the distances at which `gableWall` ends. Where it reaches an end of its wall, the join limits it instead. */
function getDistanceLimits({ wallGeometry, start, end }: GableWall): Interval {
  const wholeWall = getWallExtent(wallGeometry);
  return {
    start: start > EDGE_TOLERANCE ? start : wholeWall.start,
    end: end < wallGeometry.length - EDGE_TOLERANCE ? end : wholeWall.end,
  };
}

/** Returns how far a wedge reaches into its wall at `point`: not at all on the inner side, whose finish may differ. */
function getWallOverlap(wallGeometry: WallGeometry, point: Point): number {
  const { wall, exteriorSide } = wallGeometry;
  if (!exteriorSide || wallGeometry[exteriorSide].some((span) => !span.isExterior)) return 0;
  const [, leftOffset] = toWallCoordinates(wall, point);
  const outwardOffset = exteriorSide === 'left' ? leftOffset : -leftOffset;
  return FACADE_OVERLAP * (0.5 + outwardOffset / wall.thickness);
}

/** Builds the wedge of `gableWall` with the joins and finishes of its wall, unless a join cuts all of it. */
function buildWedge(gableWall: GableWall, thickness: number, facadeFinishId?: string): Face[][] {
  const { wallGeometry, bottomElevation: bottom } = gableWall;
  const { wall } = wallGeometry;
  const { start, end } = getDistanceLimits(gableWall);
  const halfPlanes: ((wallPoint: Point) => number)[] = [
    ([distance]) => distance - start,
    ([distance]) => end - distance,
    ([, leftOffset]) => thickness / 2 - leftOffset,
    ([, leftOffset]) => thickness / 2 + leftOffset,
  ];
  const outline = removeSpikes(
    halfPlanes.reduce(
      (polygon, getValue) => clipToHalfPlane(polygon, (point) => getValue(toWallCoordinates(wall, point))),
      clipToHalfPlane(wallGeometry.outline, (point) => getGableHeight(gableWall, point)),
    ),
  );
  if (outline.length === 0) return [];
  const getTopElevation = (point: Point): number => bottom + getGableHeight(gableWall, point) + ROOF_OVERLAP;
  const getBottomElevation = (point: Point): number => bottom - getWallOverlap(wallGeometry, point);
  const faces = createPrism({
    outline,
    bottom: getBottomElevation,
    top: getTopElevation,
    materialId: wall.materialId,
  });
  return [faces.map((face) => ({ ...face, materialId: getFinishId(gableWall, face, facadeFinishId) }))];
}

function createGable(gableWall: GableWall): Gable {
  const { wallGeometry, start, end, bottomElevation } = gableWall;
  const { wall } = wallGeometry;
  const limits = getDistanceLimits(gableWall);
  const getHeight = (distance: number): number => getGableHeight(gableWall, getWallPoint(wall, distance));
  // The rake continues into a corner only if the roof is still above the wall there.
  const [rakeStart, rakeEnd] = [
    getHeight(limits.start) > 0 ? limits.start : start,
    getHeight(limits.end) > 0 ? limits.end : end,
  ].map((distance): Point => [distance, wall.height + getHeight(distance)]);
  const piece = createWallPiece(
    wallGeometry,
    (start + end) / 2,
    bottomElevation - wall.height,
    Math.max(rakeStart[1], rakeEnd[1]),
  );
  return { piece: { ...piece, ...limits }, rake: [rakeStart, rakeEnd] };
}

function buildGableWall(gableWall: GableWall, isDetailed: boolean, facadeFinishId?: string): Solid[] {
  const { wall } = gableWall.wallGeometry;
  const gable = createGable(gableWall);
  const height = gable.piece.height - wall.height;
  const isTimbered = height >= MIN_TIMBERED_HEIGHT && height <= MAX_TIMBERED_HEIGHT;
  const style = isTimbered ? findGableStyle(gableWall.wallGeometry, isDetailed) : undefined;
  return [
    ...buildWedge(gableWall, wall.thickness * (style?.coreThicknessRatio ?? 1), facadeFinishId),
    ...(style?.buildTimbers(gable) ?? []),
  ].map((faces) => ({ elementId: wall.id, layer: 'roofs', faces, isFacade: true }));
}

const createGableWallSolids = memoizeByReference(
  (gableWalls: GableWall[], walls: WallGeometry[], isDetailed: boolean) => {
    const mainFinishId = findFacadeFinishId(walls);
    return gableWalls.flatMap((gableWall) =>
      buildGableWall(gableWall, isDetailed, findFacadeFinishId([gableWall.wallGeometry]) ?? mainFinishId),
    );
  },
);

export function getGableWallSolids(project: Project, floorId: string): Solid[] {
  const gableWalls = internArray(
    getGableWalls(project, floorId).filter(({ wallGeometry }) => !includesGable(project, wallGeometry.wall)),
  );
  return gableWalls.length > 0
    ? createGableWallSolids(
        gableWalls,
        getFloorWalls(project, floorId).walls,
        hasDetail(project, 'buildingSystems'),
      )
    : [];
}
