import { groupItems } from '../../foundation/math/collections';
import {
  getIntervalLength,
  intersectIntervals,
  mergeIntervals,
  type Interval,
} from '../../foundation/math/interval';
import { TOLERANCE } from '../../foundation/math/scalar';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { getOppositeSide, getWallLength, WALL_SIDES, type WallSide } from '../walls/wallAxis';
import { getFloorWalls } from '../walls/wallGeometry';
import { getFloorWallGraph } from '../walls/wallGraph';
import { alignToJoins } from '../walls/wallQueries';
import type { WallSpan } from '../walls/wallSpans';

export interface WallPart extends Interval {
  wall: Wall;
}

/** A part of a wall between a room and one neighbor. */
export interface BoundaryPart extends WallPart {
  /** The side of `wall` that faces the room. */
  side: WallSide;
  oppositeSpan: WallSpan;
}

export function getRoomBoundary(project: Project, room: Room): BoundaryPart[] {
  const graph = getFloorWallGraph(project, room.floorId);
  return getFloorWalls(project, room.floorId).walls.flatMap((geometry, index) =>
    WALL_SIDES.flatMap((side) =>
      geometry[side]
        .filter((span) => span.roomId === room.id)
        .flatMap((span) =>
          geometry[getOppositeSide(side)].map((oppositeSpan) => {
            const interval = alignToJoins(graph, graph.bodies[index], intersectIntervals(span, oppositeSpan));
            return { ...interval, wall: geometry.wall, side, oppositeSpan };
          }),
        )
        .filter((part) => getIntervalLength(part) > TOLERANCE),
    ),
  );
}

/** Groups `parts` by wall and joins those that touch or overlap. */
export function mergeBoundaryParts(parts: WallPart[]): { wall: Wall; intervals: Interval[] }[] {
  return [...groupItems(parts, (part) => part.wall)].map(([wall, wallParts]) => {
    const wholeWall = { start: 0, end: getWallLength(wall) };
    return { wall, intervals: mergeIntervals(wallParts, wholeWall) };
  });
}
