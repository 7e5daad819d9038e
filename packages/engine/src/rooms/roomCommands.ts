import { syncBuilding } from '../building/syncBuilding';
import type { Point } from '../math/point';
import { getPolygonEdges, isPointInRegion } from '../math/polygon';
import { TOLERANCE } from '../math/scalar';
import { getDirection, getDistance, scaleVector } from '../math/vector';
import { type Command, type CommandResult, rejectCommand } from '../project/commandResult';
import { findEntity, getFloorEntities } from '../project/entities';
import { updateEntities } from '../project/entityCommands';
import type { Project } from '../project/projectSchema';
import { findEdgeWalls } from '../walls/wallFaces';
import { getFloorWallGraph, type WallBody } from '../walls/wallGraph';
import { isFreeEnd } from '../walls/wallMotion';
import { moveWall, setWallLength } from '../walls/wallMoveCommands';
import type { Room } from './roomSchema';

export type RoomProperties = Pick<
  Room,
  'name' | 'templateType' | 'floorMaterialId' | 'wallPaintId' | 'isOutdoor'
>;

/** The edge of a room's polygon from vertex `index` to the next vertex. The room is to its left. */
export interface RoomEdge {
  index: number;
  start: Point;
  end: Point;
  length: number;
  /** False for an edge whose length is a wall's thickness. */
  isEditable: boolean;
}

export function findRoomAt(project: Project, floorId: string, point: Point): Room | undefined {
  return getFloorEntities(project.rooms, floorId).find((room) => isPointInRegion(point, room));
}

function updateRooms(project: Project, roomIds: string[], changes: Partial<RoomProperties>): CommandResult {
  const trimmedChanges = changes.name === undefined ? changes : { ...changes, name: changes.name.trim() };
  return syncBuilding(
    project,
    updateEntities(project, 'rooms', new Map(roomIds.map((id) => [id, trimmedChanges]))),
  );
}

export function updateRoom(
  project: Project,
  roomId: string,
  changes: Partial<RoomProperties>,
): CommandResult {
  return updateRooms(project, [roomId], changes);
}

/** Sets the finishes of every indoor room of a floor. */
export function updateFloorRooms(
  project: Project,
  floorId: string,
  changes: Partial<Pick<Room, 'floorMaterialId' | 'wallPaintId'>>,
): CommandResult {
  const indoorRooms = getFloorEntities(project.rooms, floorId).filter((room) => !room.isOutdoor);
  return updateRooms(
    project,
    indoorRooms.map((room) => room.id),
    changes,
  );
}

function getEdgeWalls(project: Project, room: Room): (WallBody | undefined)[] {
  return findEdgeWalls(getFloorWallGraph(project, room.floorId), room.polygon);
}

export function getRoomEdges(project: Project, room: Room): RoomEdge[] {
  const walls = getEdgeWalls(project, room);
  return getPolygonEdges(room.polygon).map(([start, end], index) => ({
    index,
    start,
    end,
    length: getDistance(start, end),
    isEditable: Boolean(walls[index] && (walls.at(index - 1) ?? walls[(index + 1) % walls.length])),
  }));
}

/**
 * Sets the inside length of a room's edge by moving the wall at its north or east end, or the wall at its
 * other end if that would eliminate a room.
 */
export function setRoomEdgeLength(
  project: Project,
  roomId: string,
  edgeIndex: number,
  length: number,
): CommandResult {
  const room = findEntity(project, 'rooms', roomId);
  const walls = room ? getEdgeWalls(project, room) : [];
  const edgeWall = walls[edgeIndex];
  if (!room || !edgeWall) return rejectCommand('elementNotFound');
  if (length < TOLERANCE) return rejectCommand('outlineTooSmall');

  const [start, end] = getPolygonEdges(room.polygon)[edgeIndex];
  const direction = getDirection(start, end);
  const lengthChange = length - getDistance(start, end);
  const startWall = walls.at(edgeIndex - 1);
  const endWall = walls[(edgeIndex + 1) % walls.length];
  const commands: Command[] = [];
  if (endWall) commands.push((next) => moveWall(next, endWall.wall.id, scaleVector(direction, lengthChange)));
  if (startWall)
    commands.push((next) => moveWall(next, startWall.wall.id, scaleVector(direction, -lengthChange)));
  if (direction[0] + direction[1] < 0) commands.reverse();
  if (commands.length < 2 && edgeWall.endpoints.some(isFreeEnd)) {
    commands.unshift((next) => setWallLength(next, edgeWall.wall.id, edgeWall.length + lengthChange));
  }

  let rejection = rejectCommand('outlineTooSmall');
  for (const command of commands) {
    const result = command(project);
    if (!result.ok) rejection = result;
    else if (project.rooms.every(({ id }) => findEntity(result.project, 'rooms', id))) return result;
  }
  return rejection;
}
