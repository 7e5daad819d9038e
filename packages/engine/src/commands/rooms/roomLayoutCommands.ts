import { doBoundsIntersect, getBounds } from '../../foundation/math/bounds';
import { findMinimum, groupItems } from '../../foundation/math/collections';
import { getIntervalLength } from '../../foundation/math/interval';
import type { Point } from '../../foundation/math/point';
import { sumBy, TOLERANCE } from '../../foundation/math/scalar';
import { createTranslation, type PlanTransform } from '../../foundation/math/transform';
import { addVectors, getDistance } from '../../foundation/math/vector';
import { getRoomKitchenRuns } from '../../geometry/kitchen-runs/kitchenQueries';
import { getRoomObjects } from '../../geometry/objects/objectQueries';
import { getPartOpenings } from '../../geometry/openings/openingQueries';
import { getOpenEdges } from '../../geometry/rooms/openEdges';
import {
  getRoomBoundary,
  mergeBoundaryParts,
  type BoundaryPart,
  type WallPart,
} from '../../geometry/rooms/roomBoundary';
import { findCutRooms, getSeparations } from '../../geometry/rooms/roomOverlaps';
import { findRoomAt } from '../../geometry/rooms/roomQueries';
import { getWallAlignment } from '../../geometry/snapping/wallAlignment';
import { findEnclosure } from '../../geometry/walls/enclosures';
import { getWallLength, getWallPoint, getWallSegment, type WallAxis } from '../../geometry/walls/wallAxis';
import { getFloorWallGraph } from '../../geometry/walls/wallGraph';
import { getWallFaceDistance } from '../../geometry/walls/wallQueries';
import { findEntity, getFloorEntities } from '../../model/queries/entities';
import { mapEntityIds, type IdMap } from '../../model/relations/idMap';
import { removeEntities } from '../../model/relations/removeEntities';
import type { Opening } from '../../model/schemas/openingSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { acceptEdit, chainCommands, rejectCommand, type Edit, type EditResult } from '../entities/editResult';
import { transformEntity } from '../entities/entityTransforms';
import { insertEntities, updateEntities } from '../entities/entityWriters';
import { acceptCommand, defineCommand, type CommandResult } from '../synchronization/defineCommand';
import {
  cutWall,
  getWallFragment,
  mergeFragments,
  omitSharedWindows,
  sliceFragment,
  type WallFragment,
} from '../walls/wallFragments';
import { updateRoom, type RoomProperties } from './roomCommands';
import { getRoomDividers, removeOpenEdges } from './roomDividers';

/** A moved room joins the parallel walls within this distance. */
const ALIGNMENT_RADIUS = 0.3;
/** The number of positions that are tried for a moved room that would cut into another one. */
const MAX_SEPARATION_COUNT = 8;
const DETACHED_COPY_GAP = 1;

function removeWallParts(project: Project, parts: WallPart[]): EditResult {
  const commands = mergeBoundaryParts(parts).map(
    ({ wall, intervals }): Edit =>
      (next) =>
        cutWall(next, wall, intervals),
  );
  return chainCommands(acceptEdit(project), ...commands);
}

/** Rooms and whole walls that move as one rigid piece. */
interface Structure {
  rooms: Room[];
  walls: Wall[];
}

/** Returns true if a room that is not among `rooms` lies behind `part`. */
function isShared({ oppositeSpan }: BoundaryPart, rooms: Room[]): boolean {
  return oppositeSpan.roomId !== null && !rooms.some(({ id }) => id === oppositeSpan.roomId);
}

function getWholeParts(walls: Wall[]): WallPart[] {
  return walls.map((wall) => ({ wall, start: 0, end: getWallLength(wall) }));
}

/** Removes the walls of a structure, except those that its rooms share with other rooms. */
export function removeStructureWalls(project: Project, { rooms, walls }: Structure): EditResult {
  const ownParts = rooms
    .flatMap((room) => getRoomBoundary(project, room))
    .filter((part) => !isShared(part, rooms));
  return removeWallParts(project, [...ownParts, ...getWholeParts(walls)]);
}

/** Returns the walls and openings of a structure, moved by `transform`. */
export function getStructureFragments(
  project: Project,
  { rooms, walls }: Structure,
  transform: PlanTransform,
): WallFragment[] {
  return mergeBoundaryParts([
    ...rooms.flatMap((room) => getRoomBoundary(project, room)),
    ...getWholeParts(walls),
  ])
    .flatMap(({ wall, intervals }) =>
      intervals.map((interval) => sliceFragment(getWallFragment(project, wall), interval)),
    )
    .map(({ wall, openings }) => ({
      wall: transformEntity('walls', wall, transform),
      openings: openings.map((opening) => transformEntity('openings', opening, transform)),
    }));
}

const addFragments = defineCommand(mergeFragments);

/** Adds `fragments` and sets `properties` on the room that they enclose at `interiorPoint`, which is `createdId`. */
export function addRoomWalls(
  project: Project,
  floorId: string,
  fragments: WallFragment[],
  interiorPoint: Point,
  properties: Partial<RoomProperties>,
): CommandResult {
  const merged = addFragments(project, fragments);
  if (!merged.ok) return merged;
  const room = findRoomAt(merged.project, floorId, interiorPoint);
  if (!room) return rejectCommand('outlineTooSmall');
  return chainCommands(acceptCommand(merged.project, [room.id]), (next) =>
    updateRoom(next, room.id, properties),
  );
}

/**
 * Removes the objects of `room` and the walls and dividers that only it uses. A part of an open plan, or a room without
 * an outer edge, instead merges, with its objects, into the neighbor that it shares most with.
 */
export function removeRoom(project: Project, room: Room): EditResult {
  const openEdges = getOpenEdges(project, room);
  const outerEdges = findEnclosure(project, room) ? [] : openEdges.filter(({ neighbor }) => !neighbor);
  const sharedEdges = groupItems(
    openEdges.filter(({ neighbor }) => neighbor),
    ({ neighbor }) => neighbor,
  );
  const widestOpening = findMinimum(
    [...sharedEdges.values()],
    (edges) => -sumBy(edges, ({ segment }) => getDistance(...segment)),
  );
  if (widestOpening && outerEdges.length === 0)
    return removeOpenEdges(removeEntities(project, [room]), widestOpening);

  const boundary = getRoomBoundary(project, room);
  const ownParts = boundary.filter((part) => !isShared(part, [room]));
  const sharedParts = groupItems(
    boundary.filter((part) => isShared(part, [room])),
    (part) => part.oppositeSpan.roomId,
  );
  const hasOuterEdge =
    outerEdges.length > 0 ||
    ownParts.some(({ oppositeSpan }) => oppositeSpan.roomId === null && oppositeSpan.isExterior);
  const partition = hasOuterEdge
    ? []
    : findMinimum([...sharedParts.values()], (parts) => -sumBy(parts, getIntervalLength));
  const contents = hasOuterEdge
    ? [...getRoomObjects(project, room), ...getRoomKitchenRuns(project, room)]
    : [];
  const remainder = removeEntities(project, [room, ...contents]);
  return chainCommands(removeOpenEdges(remainder, outerEdges), (next) =>
    removeWallParts(next, [...ownParts, ...(partition ?? [])]),
  );
}

function transformRooms(rooms: Room[], transform: PlanTransform): Room[] {
  return rooms.map((room) => transformEntity('rooms', room, transform));
}

function addTranslation(transform: PlanTransform, translation: Point): PlanTransform {
  return { ...transform, translation: addVectors(transform.translation, translation) };
}

/**
 * Adjusts `transform` so that the rooms of `structure` join the parallel walls near their new position, beside any
 * room that they would cut into. Returns null if there is no such position.
 */
export function alignStructure(
  project: Project,
  structure: Structure,
  transform: PlanTransform,
): PlanTransform | null {
  const { rooms } = structure;
  if (rooms.length === 0) return transform;
  const removed = removeStructureWalls(project, structure);
  if (!removed.ok) return transform;
  const graph = getFloorWallGraph(removed.project, rooms[0].floorId);
  const getWalls = (candidate: PlanTransform): Wall[] =>
    getStructureFragments(project, structure, candidate).map(({ wall }) => wall);
  const alignWalls = (candidate: PlanTransform): PlanTransform =>
    addTranslation(candidate, getWallAlignment(graph, getWalls(candidate), ALIGNMENT_RADIUS));

  const aligned = alignWalls(transform);
  const movedRooms = transformRooms(rooms, aligned);
  const cutRooms = findCutRooms(project, movedRooms);
  if (cutRooms.length === 0) return aligned;
  const clearance = Math.max(0, ...getWalls(aligned).map(({ thickness }) => thickness));
  for (const separation of getSeparations(movedRooms, cutRooms, clearance).slice(0, MAX_SEPARATION_COUNT)) {
    const separated = alignWalls(addTranslation(aligned, separation));
    if (findCutRooms(project, transformRooms(rooms, separated)).length === 0) return separated;
  }
  return null;
}

/** Returns the openings between `rooms` and other rooms that are still in one of `movedWalls`, clear of its corners. */
function getStationaryOpenings(project: Project, rooms: Room[], movedWalls: Wall[]): Opening[] {
  const isCovered = (wall: Wall, { offset, width }: Opening): boolean =>
    movedWalls.some((movedWall) =>
      [offset - wall.thickness, offset + width + wall.thickness].every(
        (distance) => getWallFaceDistance(movedWall, getWallPoint(wall, distance)) <= TOLERANCE,
      ),
    );
  return rooms
    .flatMap((room) => getRoomBoundary(project, room))
    .filter((part) => isShared(part, rooms))
    .flatMap((part) => getPartOpenings(project, part).filter((opening) => isCovered(part.wall, opening)));
}

/**
 * Moves a structure with its openings. Other rooms keep the walls that they share with its rooms, and an opening in
 * such a wall stays in place if it still connects the rooms there.
 */
export function transformStructure(
  project: Project,
  structure: Structure,
  transform: PlanTransform,
): EditResult {
  const roomChanges = structure.rooms.map(
    (room) => [room.id, transformEntity('rooms', room, transform)] as const,
  );
  const removed = removeStructureWalls(project, structure);
  if (!removed.ok) return removed;
  const fragments = getStructureFragments(project, structure, transform);
  const stationaryIds = getStationaryOpenings(
    project,
    structure.rooms,
    fragments.map(({ wall }) => wall),
  )
    .map(({ id }) => id)
    .filter((id) => findEntity(removed.project, 'openings', id));
  const movedFragments = fragments.map(({ wall, openings }) => ({
    wall,
    openings: openings.filter(({ id }) => !stationaryIds.includes(id)),
  }));
  const movedOpenings = movedFragments.flatMap(({ openings }) => openings);
  return chainCommands(
    mergeFragments(removeEntities(removed.project, movedOpenings), movedFragments),
    (next) => updateEntities(next, 'rooms', new Map(roomChanges)),
  );
}

/** Adds a copy of a structure with its openings. A copy is new construction, also if the original is existing. */
export function copyStructure(
  project: Project,
  structure: Structure,
  transform: PlanTransform,
  idMap: IdMap,
): EditResult {
  const fragments = getStructureFragments(project, structure, transform).map(({ wall, openings }) =>
    omitSharedWindows(project, {
      wall: { ...mapEntityIds('walls', wall, idMap), isExisting: false },
      openings: openings.map((opening) => ({
        ...mapEntityIds('openings', opening, idMap),
        isExisting: false,
      })),
    }),
  );
  const rooms = transformRooms(structure.rooms, transform).map((room) => mapEntityIds('rooms', room, idMap));
  return chainCommands(mergeFragments(project, fragments), (next) => insertEntities(next, 'rooms', rooms));
}

function getEndpoints(axes: WallAxis[]): Point[] {
  return axes.flatMap((axis) => getWallSegment(axis));
}

/** Returns the offset to the first free side of `room`, or to the east of the whole floor. */
export function findRoomCopyOffset(project: Project, room: Room): Point {
  const roomWalls = getStructureFragments(
    project,
    { rooms: [room], walls: [] },
    createTranslation([0, 0]),
  ).map(({ wall }) => wall);
  const roomDividers = getRoomDividers(project, { rooms: [room], dividers: [] });
  const { minX, minY, maxX, maxY } = getBounds(getEndpoints([...roomWalls, ...roomDividers]));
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
  const floorAxes = [project.walls, project.dividers].flatMap((axes) => getFloorEntities(axes, room.floorId));
  const floorBounds = getBounds(getEndpoints(floorAxes));
  // A wall of an adjacent copy would stand on a divider and take area from its room.
  return freeOffset && roomDividers.length === 0
    ? freeOffset
    : [floorBounds.maxX + DETACHED_COPY_GAP - minX, 0];
}
