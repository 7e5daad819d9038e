import { groupItems } from '../math/collections';
import { getIntervalLength, intersectIntervals, type Interval, mergeIntervals } from '../math/interval';
import { TOLERANCE } from '../math/scalar';
import type { Project } from '../project/projectSchema';
import { getOppositeSide, getWallLength, WALL_SIDES, type WallSide } from '../walls/wallAxis';
import { alignToJoins } from '../walls/wallFragments';
import { getFloorWalls } from '../walls/wallGeometry';
import { getFloorWallGraph } from '../walls/wallGraph';
import type { Wall } from '../walls/wallSchema';
import type { WallSpan } from '../walls/wallSpans';
import type { Room } from './roomSchema';

/** A part of a wall between a room and one neighbor. */
export interface BoundaryPart extends Interval {
  wall: Wall;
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
export function mergeBoundaryParts(parts: BoundaryPart[]): { wall: Wall; intervals: Interval[] }[] {
  return [...groupItems(parts, (part) => part.wall)].map(([wall, wallParts]) => {
    const wholeWall = { start: 0, end: getWallLength(wall) };
    return { wall, intervals: mergeIntervals(wallParts, wholeWall) };
  });
}
