import { doBoundsIntersect, getBounds } from '../../foundation/math/bounds';
import { findMinimum, groupItems } from '../../foundation/math/collections';
import { getIntervalLength } from '../../foundation/math/interval';
import type { Point } from '../../foundation/math/point';
import { getLabelPosition } from '../../foundation/math/polygon';
import { sumBy, TOLERANCE } from '../../foundation/math/scalar';
import {
  createTranslation,
  transformPoint,
  transformPose,
  type PlanTransform,
} from '../../foundation/math/transform';
import { addVectors, getVectorLength } from '../../foundation/math/vector';
import { getRoomObjects } from '../../geometry/objects/objectQueries';
import { getRoomBoundary, mergeBoundaryParts, type BoundaryPart } from '../../geometry/rooms/roomBoundary';
import { findRoomAt } from '../../geometry/rooms/roomQueries';
import { getWallAlignment } from '../../geometry/snapping/wallAlignment';
import { getWallSegment, mapWallAxis } from '../../geometry/walls/wallAxis';
import { getFloorWallGraph } from '../../geometry/walls/wallGraph';
import { getFloorEntities } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import {
  acceptCommand,
  chainCommands,
  rejectCommand,
  type Command,
  type CommandResult,
} from '../entities/commandResult';
import { addEntities, updateEntities, updateEntity } from '../entities/entityCommands';
import { removeRoomObjects } from '../objects/objectCommands';
import { syncBuilding } from '../synchronization/syncBuilding';
import {
  cutWall,
  getWallFragment,
  mergeFragments,
  sliceFragment,
  type WallFragment,
} from '../walls/wallFragments';
import { updateRoom, type RoomProperties } from './roomCommands';

/** A moved room joins the parallel walls within this distance. */
const ALIGNMENT_RADIUS = 0.3;
const DETACHED_COPY_GAP = 1;

function removeBoundaryParts(project: Project, parts: BoundaryPart[]): CommandResult {
  const commands = mergeBoundaryParts(parts).map(
    ({ wall, intervals }): Command =>
      (next) =>
        cutWall(next, wall, intervals),
  );
  return chainCommands(acceptCommand(project), ...commands);
}

function isShared({ oppositeSpan }: BoundaryPart, room: Room): boolean {
  return oppositeSpan.roomId !== null && oppositeSpan.roomId !== room.id;
}

/** Returns the walls and openings around `room`, moved by `transform`. */
export function copyRoomWalls(project: Project, room: Room, transform: PlanTransform): WallFragment[] {
  return mergeBoundaryParts(getRoomBoundary(project, room))
    .flatMap(({ wall, intervals }) =>
      intervals.map((interval) => sliceFragment(getWallFragment(project, wall), interval)),
    )
    .map(({ wall, openings }) => ({
      wall: mapWallAxis(wall, (point) => transformPoint(point, transform)),
      openings,
    }));
}

/** Adds `fragments` and sets `properties` on the room that they enclose at `interiorPoint`, which is `createdId`. */
export function addRoomWalls(
  project: Project,
  fragments: WallFragment[],
  interiorPoint: Point,
  properties: Partial<RoomProperties>,
): CommandResult {
  const merged = syncBuilding(project, mergeFragments(project, fragments));
  if (!merged.ok) return merged;
  const room = fragments.length > 0 && findRoomAt(merged.project, fragments[0].wall.floorId, interiorPoint);
  if (!room) return rejectCommand('outlineTooSmall');
  return chainCommands(acceptCommand(merged.project, room.id), (next) =>
    updateRoom(next, room.id, properties),
  );
}

/**
 * Removes the objects of `room` and the walls that only it uses. A room without an outer wall instead merges, with
 * its objects, into the neighbor that it shares most with.
 */
export function deleteRoom(project: Project, room: Room): CommandResult {
  const boundary = getRoomBoundary(project, room);
  const ownParts = boundary.filter((part) => !isShared(part, room));
  const sharedParts = groupItems(
    boundary.filter((part) => isShared(part, room)),
    (part) => part.oppositeSpan.roomId,
  );
  const hasOuterWall = ownParts.some(
    ({ oppositeSpan }) => oppositeSpan.roomId === null && oppositeSpan.isExterior,
  );
  const partition = hasOuterWall
    ? []
    : findMinimum([...sharedParts.values()], (parts) => -sumBy(parts, getIntervalLength));
  const rooms = project.rooms.filter((other) => other !== room);
  return syncBuilding(
    project,
    removeBoundaryParts({ ...removeRoomObjects(project, hasOuterWall ? [room] : []), rooms }, [
      ...ownParts,
      ...(partition ?? []),
    ]),
  );
}

/** Moves `room` with its walls, openings and objects. Its neighbors keep the walls that they share with it. */
export function transformRoom(
  project: Project,
  room: Room,
  requestedTransform: PlanTransform,
): CommandResult {
  const removed = removeBoundaryParts(
    project,
    getRoomBoundary(project, room).filter((part) => !isShared(part, room)),
  );
  if (!removed.ok) return removed;
  const requestedWalls = copyRoomWalls(project, room, requestedTransform).map(({ wall }) => wall);
  const alignment = getWallAlignment(
    getFloorWallGraph(removed.project, room.floorId),
    requestedWalls,
    ALIGNMENT_RADIUS,
  );
  const transform = {
    ...requestedTransform,
    translation: addVectors(requestedTransform.translation, alignment),
  };
  if (transform.degrees === 0 && getVectorLength(transform.translation) < TOLERANCE)
    return acceptCommand(project);

  const objectChanges = getRoomObjects(project, room).map(
    (object) => [object.id, transformPose(object, transform)] as const,
  );
  const polygon = room.polygon.map((point) => transformPoint(point, transform));
  const result = chainCommands(
    mergeFragments(removed.project, copyRoomWalls(project, room, transform)),
    (next) => updateEntity(next, 'rooms', room.id, { polygon, holes: [] }),
    (next) => updateEntities(next, 'objects', new Map(objectChanges)),
  );
  return result.ok ? syncBuilding(project, acceptCommand(result.project)) : result;
}

function getEndpoints(walls: Wall[]): Point[] {
  return walls.flatMap((wall) => getWallSegment(wall));
}

/** Returns the offset to the first free side of `room`, or to the east of the whole floor. */
function findCopyOffset(project: Project, room: Room): Point {
  const roomWalls = copyRoomWalls(project, room, createTranslation([0, 0])).map(({ wall }) => wall);
  const { minX, minY, maxX, maxY } = getBounds(getEndpoints(roomWalls));
  const sideOffsets: Point[] = [
    [maxX - minX, 0],
    [minX - maxX, 0],
    [0, minY - maxY],
    [0, maxY - minY],
  ];
  const occupiedBounds = getFloorEntities(project.rooms, room.floorId).map(({ polygon }) =>
    getBounds(polygon),
  );
  const freeOffset = sideOffsets.find((offset) => {
    const copyBounds = getBounds(room.polygon.map((point) => addVectors(point, offset)));
    return !occupiedBounds.some((bounds) => doBoundsIntersect(bounds, copyBounds));
  });
  const floorBounds = getBounds(getEndpoints(getFloorEntities(project.walls, room.floorId)));
  return freeOffset ?? [floorBounds.maxX + DETACHED_COPY_GAP - minX, 0];
}

/** Adds a copy of `room` beside it, with its openings and objects. */
export function duplicateRoom(project: Project, room: Room): CommandResult {
  const { id, floorId, polygon, holes, ...properties } = room;
  const transform = createTranslation(findCopyOffset(project, room));
  const objects = getRoomObjects(project, room).map((object) => ({
    ...object,
    ...transformPose(object, transform),
  }));
  return chainCommands(
    addRoomWalls(
      project,
      copyRoomWalls(project, room, transform),
      transformPoint(getLabelPosition(room), transform),
      properties,
    ),
    (next) => addEntities(next, 'objects', objects),
  );
}
