import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { groupItems } from '../../foundation/math/collections';
import type { Interval } from '../../foundation/math/interval';
import { sumBy, TOLERANCE } from '../../foundation/math/scalar';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import { getOppositeSide, WALL_SIDES, type WallSide } from './wallAxis';
import { getWallRunIds } from './wallCurves';
import {
  findWallGeometry,
  type FloorWalls,
  getFloorWalls,
  type JoinType,
  type WallGeometry,
} from './wallGeometry';
import type { WallSpan } from './wallSpans';

/** What one room sees of one side of a wall or a curve. `roomId` is null for the outside. */
export interface WallFaceRef {
  wallId: string;
  side: WallSide;
  roomId: string | null;
}

export interface FaceSpan {
  geometry: WallGeometry;
  side: WallSide;
  span: WallSpan;
}

/** A visible part of a face. It has the join of each end of its wall that it reaches. */
export interface FaceInterval extends Interval {
  startJoinType?: JoinType;
  endJoinType?: JoinType;
}

const END_TOLERANCE = 2 * TOLERANCE;

export function getSideSpans(geometry: WallGeometry, side: WallSide): FaceSpan[] {
  return geometry[side].map((span) => ({ geometry, side, span }));
}

export function getWallSpans(geometry: WallGeometry): FaceSpan[] {
  return WALL_SIDES.flatMap((side) => getSideSpans(geometry, side));
}

/** A span inside another wall or in a shaft is hidden. */
function isVisible({ roomId, isExterior }: WallSpan): boolean {
  return roomId !== null || isExterior;
}

function getVisibleRunSpans(project: Project, wallId: string, side: WallSide): FaceSpan[] {
  return getWallRunIds(project, wallId)
    .flatMap((id) => findWallGeometry(project, id) ?? [])
    .flatMap((geometry) => getSideSpans(geometry, side))
    .filter(({ span }) => isVisible(span));
}

/** Returns no spans if the wall does not exist or does not border the room. */
export function getFaceSpans(project: Project, { wallId, side, roomId }: WallFaceRef): FaceSpan[] {
  return getVisibleRunSpans(project, wallId, side).filter(({ span }) => span.roomId === roomId);
}

/** Returns the faces on one side of a wall or its curve. */
export function getWallFaces(project: Project, wallId: string, side: WallSide): WallFaceRef[] {
  const roomIds = new Set(getVisibleRunSpans(project, wallId, side).map(({ span }) => span.roomId));
  return Array.from(roomIds, (roomId) => ({ wallId, side, roomId }));
}

const groupSpansByRoomId = memoizeByReference(({ walls }: FloorWalls) =>
  groupItems(walls.flatMap(getWallSpans), ({ span }) => span.roomId),
);

export function getRoomFaceSpans(project: Project, room: Room): FaceSpan[] {
  return groupSpansByRoomId(getFloorWalls(project, room.floorId)).get(room.id) ?? [];
}

/** Returns the visible parts of a span as a tape measures them: along the face, from corner to corner. */
export function getFaceIntervals({ geometry, side, span }: FaceSpan): FaceInterval[] {
  const { length, startCut, endCut } = geometry;
  const intervals = span.roomId === null && span.isExterior ? [span] : span.roomIntervals;
  return intervals.map(({ start, end }) => ({
    ...(start < END_TOLERANCE ? { start: startCut[side], startJoinType: startCut.joinType } : { start }),
    ...(end > length - END_TOLERANCE ? { end: endCut[side], endJoinType: endCut.joinType } : { end }),
  }));
}

/** Returns the width of a free end that goes with a face: half, or all if the other face is hidden, as a pier's is. */
export function getFreeEndWidth({ geometry, side }: FaceSpan): number {
  const isOppositeVisible = geometry[getOppositeSide(side)].some(isVisible);
  return isOppositeVisible ? geometry.wall.thickness / 2 : geometry.wall.thickness;
}

/** Returns false if the faces of `room` all have another finish than its paint, as adobe walls do. */
export function isWallPaintVisible(project: Project, room: Room): boolean {
  const faceSpans = getRoomFaceSpans(project, room);
  return faceSpans.length === 0 || faceSpans.some(({ span }) => span.finishId === room.wallPaintId);
}

/** Returns the distinct materials that the walls of `room` show, starting with the one on most of their length. */
export function getRoomWallMaterialIds(project: Project, room: Room): string[] {
  const faceSpans = getRoomFaceSpans(project, room);
  const getLength = (group: FaceSpan[]): number => sumBy(group, ({ span }) => span.end - span.start);
  const mainIds = [
    ...groupItems(faceSpans, ({ geometry, span }) => span.finishId ?? geometry.wall.materialId),
  ]
    .sort(([, a], [, b]) => getLength(b) - getLength(a))
    .map(([materialId]) => materialId);
  return [...new Set([...mainIds, ...faceSpans.flatMap(({ span }) => span.wainscot?.materialId ?? [])])];
}
