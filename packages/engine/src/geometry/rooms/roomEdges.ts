import type { Point } from '../../foundation/math/point';
import { getPolygonEdges } from '../../foundation/math/polygon';
import { areParallel, getDistance } from '../../foundation/math/vector';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import { getBoundaryGraph } from '../walls/boundaryGraph';
import { findEdgeWalls } from '../walls/wallFaces';
import type { WallBody } from '../walls/wallGraph';
import { getLinkedEdgeIndices } from './edgeLocks';
import { getEqualEdgeIndices, getSpans, isSpanLocked } from './spanLocks';

/** The edge of a room's polygon from vertex `index` to the next vertex. The room is to its left. */
export interface RoomEdge {
  index: number;
  start: Point;
  end: Point;
  length: number;
  /** False for an edge that no wall move can resize, such as the end of a wall or a chord of a curve. */
  isEditable: boolean;
  /** True if typed lengths and thickness changes keep `length`. */
  isLocked: boolean;
}

function isCorner(wall?: WallBody, nextWall?: WallBody): boolean {
  return wall !== undefined && nextWall !== undefined && !areParallel(wall.direction, nextWall.direction);
}

export function getRoomEdges(project: Project, room: Room): RoomEdge[] {
  const walls = findEdgeWalls(getBoundaryGraph(project, room.floorId), room.polygon);
  return getPolygonEdges(room.polygon).map(([start, end], index) => ({
    index,
    start,
    end,
    length: getDistance(start, end),
    isEditable:
      walls[index]?.wall.arcId === undefined &&
      (isCorner(walls.at(index - 1), walls[index]) ||
        isCorner(walls[index], walls[(index + 1) % walls.length])),
    isLocked: getLinkedEdgeIndices(room, index).some((linked) => room.lockedEdgeIndices.includes(linked)),
  }));
}

/** Returns the overall sizes of `room` that no single edge has, in the form of edges that cross the room. */
export function getRoomSpans(project: Project, room: Room): RoomEdge[] {
  const walls = findEdgeWalls(getBoundaryGraph(project, room.floorId), room.polygon);
  return getSpans(room.polygon)
    .filter((span) => getEqualEdgeIndices(room.polygon, span).length === 0)
    .map((span) => {
      const {
        index,
        segment: [start, end],
        length,
        sideEdgeIndices,
      } = span;
      const isLocked = isSpanLocked(room, span);
      const endsOnCurve = sideEdgeIndices.some(([edgeIndex]) => walls[edgeIndex]?.wall.arcId !== undefined);
      return { index, start, end, length, isEditable: isLocked || !endsOnCurve, isLocked };
    });
}

/** Returns the edge or the span of `room` with `index`. */
export function findRoomLength(project: Project, room: Room, index: number): RoomEdge | undefined {
  const lengths = index < room.polygon.length ? getRoomEdges(project, room) : getRoomSpans(project, room);
  return lengths.find((length) => length.index === index);
}
