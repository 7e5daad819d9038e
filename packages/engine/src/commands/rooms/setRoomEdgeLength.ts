import { findMinimum } from '../../foundation/math/collections';
import { getRegionArea } from '../../foundation/math/polygon';
import { sumBy, TOLERANCE } from '../../foundation/math/scalar';
import { getDirection, scaleVector } from '../../foundation/math/vector';
import { getFloorFootprint } from '../../geometry/floors/floorGeometry';
import { getEdgeWalls, getRoomEdges, type RoomEdge } from '../../geometry/rooms/roomEdges';
import { findFaceContacts } from '../../geometry/walls/wallFaces';
import { getFloorWallGraph, type WallBody } from '../../geometry/walls/wallGraph';
import { isFreeEnd } from '../../geometry/walls/wallMotion';
import { findEntity } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import { rejectCommand } from '../entities/editResult';
import { acceptCommand, type CommandResult } from '../synchronization/defineCommand';
import { moveSingleWall, moveWall, setWallLength } from '../walls/wallMoveCommands';

interface EdgeResizer {
  /** Lengthens a room's edge by approximately `lengthChange`. */
  resizeEdge: (lengthChange: number) => CommandResult;
  /** True if both ends of the moved wall are T-junctions. */
  movesPartition: boolean;
}

/** A wall move is exact for walls that keep their directions. At shallow corners it needs corrections. */
const MAX_RESIZE_ATTEMPTS = 5;
/** In m². */
const AREA_TOLERANCE = 0.005;

function isPartition({ endpoints }: WallBody): boolean {
  return endpoints.every(({ hosts }) => hosts.length > 0);
}

/**
 * Returns the ways to resize `edge`, by preference: at a free end, at its north or east end, at its other end, and
 * then at either end with a step in a line of walls.
 */
function getEdgeResizers(project: Project, room: Room, { index, start, end }: RoomEdge): EdgeResizer[] {
  const { edgeWall, startWall, endWall } = getEdgeWalls(project, room)[index];
  const direction = getDirection(start, end);
  const crossWalls = [
    ...(endWall ? [{ body: endWall, outward: direction }] : []),
    ...(startWall ? [{ body: startWall, outward: scaleVector(direction, -1) }] : []),
  ];
  if (direction[0] + direction[1] < 0) crossWalls.reverse();
  const resizers = [moveWall, moveSingleWall].flatMap((moveCrossWall) =>
    crossWalls.map(({ body, outward }): EdgeResizer => ({
      resizeEdge: (change) => moveCrossWall(project, body.wall.id, scaleVector(outward, change)),
      movesPartition: isPartition(body),
    })),
  );
  if (!edgeWall) return resizers;
  const edgeWallResizer: EdgeResizer = {
    resizeEdge: (change) => setWallLength(project, edgeWall.wall.id, edgeWall.length + change),
    movesPartition: false,
  };
  const hasFreeEnd = crossWalls.length < 2 && edgeWall.endpoints.some(isFreeEnd);
  return hasFreeEnd ? [edgeWallResizer, ...resizers] : [...resizers, edgeWallResizer];
}

/** Returns the length of the edge of `room` in `nextProject` that corresponds to `edge`, or undefined if any room is lost. */
function measureResizedEdge(
  project: Project,
  nextProject: Project,
  room: Room,
  edge: RoomEdge,
): number | undefined {
  const nextRoom = findEntity(nextProject, 'rooms', room.id);
  if (!nextRoom || !project.rooms.every(({ id }) => findEntity(nextProject, 'rooms', id))) return undefined;
  const wallIds = findFaceContacts(getFloorWallGraph(project, room.floorId), room.polygon)
    .filter(({ edgeIndex }) => edgeIndex === edge.index)
    .map(({ body }) => body.wall.id);
  const nextEdges = getRoomEdges(nextProject, nextRoom);
  const candidates = findFaceContacts(getFloorWallGraph(nextProject, room.floorId), nextRoom.polygon)
    .filter(({ body }) => wallIds.includes(body.wall.id))
    .map(({ edgeIndex }) => nextEdges[edgeIndex]);
  return findMinimum(candidates, ({ index }) => Math.abs(index - edge.index))?.length;
}

/** Returns the project in which `resizeEdge` gives `edge` exactly `length`, if it can. */
function findResizedProject(
  project: Project,
  room: Room,
  edge: RoomEdge,
  length: number,
  { resizeEdge }: EdgeResizer,
): Project | undefined {
  let lengthChange = length - edge.length;
  for (let attempt = 0; attempt < MAX_RESIZE_ATTEMPTS && Number.isFinite(lengthChange); attempt++) {
    const result = resizeEdge(lengthChange);
    if (!result.ok) break;
    const actualLength = measureResizedEdge(project, result.project, room, edge);
    if (actualLength === undefined) break;
    if (Math.abs(actualLength - length) < TOLERANCE / 2) return result.project;
    lengthChange *= (length - edge.length) / (actualLength - edge.length);
  }
  return undefined;
}

function keepsOtherRooms(project: Project, nextProject: Project, room: Room): boolean {
  return nextProject.rooms.every((nextRoom) => {
    const previousRoom = findEntity(project, 'rooms', nextRoom.id);
    if (previousRoom === room || previousRoom === nextRoom) return true;
    return previousRoom && Math.abs(getRegionArea(nextRoom) - getRegionArea(previousRoom)) < AREA_TOLERANCE;
  });
}

function keepsFootprint(project: Project, nextProject: Project, { floorId }: Room): boolean {
  const [area, nextArea] = [project, nextProject].map((revision) =>
    sumBy(getFloorFootprint(revision, floorId), getRegionArea),
  );
  return Math.abs(nextArea - area) < AREA_TOLERANCE;
}

/**
 * Sets the inside length of a room's edge by moving walls, without eliminating any room. A partition moves at the
 * expense of the neighbor. Otherwise the other rooms keep their sizes where that is possible.
 */
export function setRoomEdgeLength(
  project: Project,
  roomId: string,
  edgeIndex: number,
  length: number,
): CommandResult {
  const room = findEntity(project, 'rooms', roomId);
  const edge = room && getRoomEdges(project, room)[edgeIndex];
  if (!edge) return rejectCommand('elementNotFound');
  if (length < TOLERANCE) return rejectCommand('outlineTooSmall');

  let fallbackProject: Project | undefined;
  for (const resizer of getEdgeResizers(project, room, edge)) {
    const nextProject = findResizedProject(project, room, edge, length, resizer);
    if (!nextProject) continue;
    const dividesSameSpace = resizer.movesPartition && keepsFootprint(project, nextProject, room);
    if (dividesSameSpace || keepsOtherRooms(project, nextProject, room)) return acceptCommand(nextProject);
    fallbackProject ??= nextProject;
  }
  return fallbackProject ? acceptCommand(fallbackProject) : rejectCommand('blockedByWalls');
}
