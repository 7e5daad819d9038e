import type { Point } from '../../foundation/math/point';
import { getPolygonEdges } from '../../foundation/math/polygon';
import { areParallel, getDistance } from '../../foundation/math/vector';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import { findEdgeWalls } from '../walls/wallFaces';
import { getFloorWallGraph, type WallBody } from '../walls/wallGraph';

/** The edge of a room's polygon from vertex `index` to the next vertex. The room is to its left. */
export interface RoomEdge {
  index: number;
  start: Point;
  end: Point;
  length: number;
  /** False for an edge that no wall move can resize, such as the end of a wall. */
  isEditable: boolean;
}

/** Returns the wall along each edge of `room` and the walls across its two ends, where there are any. */
export function getEdgeWalls(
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
