import { findMinimum } from '../math/collections';
import type { Point } from '../math/point';
import { getPolygonEdges } from '../math/polygon';
import { TOLERANCE } from '../math/scalar';
import { areParallel, getDirection, getDistance, scaleVector } from '../math/vector';
import { type CommandResult, rejectCommand } from '../project/commandResult';
import { findEntity } from '../project/entities';
import type { Project } from '../project/projectSchema';
import { findEdgeWalls, findFaceContacts } from '../walls/wallFaces';
import { getFloorWallGraph, type WallBody } from '../walls/wallGraph';
import { isFreeEnd } from '../walls/wallMotion';
import { moveWall, setWallLength } from '../walls/wallMoveCommands';
import type { Room } from './roomSchema';

/** The edge of a room's polygon from vertex `index` to the next vertex. The room is to its left. */
export interface RoomEdge {
  index: number;
  start: Point;
  end: Point;
  length: number;
  /** False for an edge that no wall move can resize, such as the end of a wall. */
  isEditable: boolean;
}

/** An edit that lengthens a room's edge by approximately `lengthChange`. */
type EdgeResizer = (lengthChange: number) => CommandResult;

/** A wall move is exact for walls that keep their directions. At shallow corners it needs corrections. */
const MAX_RESIZE_ATTEMPTS = 5;

/** Returns the wall along each edge of `room` and the walls across its two ends, where there are any. */
function getEdgeWalls(
  project: Project,
  room: Room,
): { edgeWall?: WallBody; startWall?: WallBody; endWall?: WallBody }[] {
  return findEdgeWalls(getFloorWallGraph(project, room.floorId), room.polygon).map(
    (edgeWall, index, walls) => {
      if (!edgeWall) return {};
      const [startWall, endWall] = [walls.at(index - 1), walls[(index + 1) % walls.length]].map((wall) =>
        wall && !areParallel(wall.direction, edgeWall.direction) ? wall : undefined,
      );
      return { edgeWall, startWall, endWall };
    },
  );
}

export function getRoomEdges(project: Project, room: Room): RoomEdge[] {
  const walls = getEdgeWalls(project, room);
  return getPolygonEdges(room.polygon).map(([start, end], index) => ({
    index,
    start,
    end,
    length: getDistance(start, end),
    isEditable: Boolean(walls[index].startWall ?? walls[index].endWall),
  }));
}

/** Returns the ways to resize `edge`, by preference: at a free end, at its north or east end, at its other end. */
function getEdgeResizers(project: Project, room: Room, { index, start, end }: RoomEdge): EdgeResizer[] {
  const { edgeWall, startWall, endWall } = getEdgeWalls(project, room)[index];
  const direction = getDirection(start, end);
  const resizers: EdgeResizer[] = [];
  if (endWall) resizers.push((change) => moveWall(project, endWall.wall.id, scaleVector(direction, change)));
  if (startWall)
    resizers.push((change) => moveWall(project, startWall.wall.id, scaleVector(direction, -change)));
  if (direction[0] + direction[1] < 0) resizers.reverse();
  if (!edgeWall) return resizers;
  const resizeEdgeWall: EdgeResizer = (change) =>
    setWallLength(project, edgeWall.wall.id, edgeWall.length + change);
  const hasFreeEnd = resizers.length < 2 && edgeWall.endpoints.some(isFreeEnd);
  return hasFreeEnd ? [resizeEdgeWall, ...resizers] : [...resizers, resizeEdgeWall];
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

/** Sets the inside length of a room's edge by moving walls, without eliminating any room. */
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

  for (const resizeEdge of getEdgeResizers(project, room, edge)) {
    let lengthChange = length - edge.length;
    for (let attempt = 0; attempt < MAX_RESIZE_ATTEMPTS && Number.isFinite(lengthChange); attempt++) {
      const result = resizeEdge(lengthChange);
      const actualLength = result.ok ? measureResizedEdge(project, result.project, room, edge) : undefined;
      if (actualLength === undefined) break;
      if (Math.abs(actualLength - length) < TOLERANCE / 2) return result;
      lengthChange *= (length - edge.length) / (actualLength - edge.length);
    }
  }
  return rejectCommand('blockedByWalls');
}
