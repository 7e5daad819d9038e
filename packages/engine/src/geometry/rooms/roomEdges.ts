import type { Point } from '../../foundation/math/point';
import { getPolygonEdges } from '../../foundation/math/polygon';
import { areParallel, getDistance } from '../../foundation/math/vector';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import { getBoundaryGraph } from '../walls/boundaryGraph';
import { findEdgeWalls } from '../walls/wallFaces';
import type { WallBody } from '../walls/wallGraph';
import { getLinkedEdgeIndices } from './edgeLocks';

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
