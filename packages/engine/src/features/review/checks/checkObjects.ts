import { createCenteredInterval, subtractIntervals, type Interval } from '../../../foundation/math/interval';
import { findCarryingRoof } from '../../../geometry/object-placement/roofMounting';
import { getWallOpenings } from '../../../geometry/openings/openingQueries';
import { getBuiltWallHeight } from '../../../geometry/wall-tops/wallTop';
import { getWallLength } from '../../../geometry/walls/wallAxis';
import type { Project } from '../../../model/schemas/projectSchema';
import type { Wall } from '../../../model/schemas/wallSchema';
import { clipObstacle, getFloorObstacles, searchReachingWalls, type Obstacle } from '../obstacles';
import { createIssue, type ReviewIssue } from '../reviewIssue';
import { createWallZone } from '../zones';

/** An object may enter a wall's face, end or top by this distance, or up to the center line of a thinner wall. */
const MAX_PENETRATION = 0.06;
const MIN_CORE_THICKNESS = 0.01;

/** Returns the parts along `wall` without an opening that contains `heights`, such as a window for a vase on its sill. */
function getSolidIntervals(project: Project, wall: Wall, heights: Interval): Interval[] {
  const openIntervals = getWallOpenings(project, wall.id)
    .filter(
      ({ sill, height }) =>
        heights.start > sill - MAX_PENETRATION && heights.end < sill + height + MAX_PENETRATION,
    )
    .map(({ offset, width }) => ({ start: offset - MAX_PENETRATION, end: offset + width + MAX_PENETRATION }));
  return subtractIntervals(
    { start: MAX_PENETRATION, end: getWallLength(wall) - MAX_PENETRATION },
    openIntervals,
  );
}

/** `depth` is the distance from the floor of `obstacle` down to that of `wall`. */
function isThroughWall(project: Project, obstacle: Obstacle, wall: Wall, depth: number): boolean {
  const { item } = obstacle;
  const heights = { start: obstacle.heights.start + depth, end: obstacle.heights.end + depth };
  if (heights.start > getBuiltWallHeight(project, wall) - MAX_PENETRATION || heights.end < MAX_PENETRATION)
    return false;

  const solidIntervals = getSolidIntervals(project, wall, heights);
  const reachesOffsets = (leftOffsets: Interval): boolean =>
    solidIntervals.some(
      (distances) => clipObstacle(obstacle, createWallZone(wall, distances, leftOffsets)).length > 0,
    );
  const coreThickness = Math.max(wall.thickness - 2 * MAX_PENETRATION, MIN_CORE_THICKNESS);
  if (!reachesOffsets(createCenteredInterval(0, coreThickness))) return false;

  const isBuiltIn = item.mounting.type === 'wall' || item.traits.isBuiltIn;
  const faceOffset = wall.thickness / 2 + MIN_CORE_THICKNESS;
  return (
    !isBuiltIn ||
    [faceOffset, -faceOffset].every((offset) =>
      reachesOffsets(createCenteredInterval(offset, MIN_CORE_THICKNESS)),
    )
  );
}

/** Reports the objects that pass through a wall. Architecture pieces are meant to join walls. */
export function checkObjects(project: Project, floorId: string): ReviewIssue[] {
  return getFloorObstacles(project, floorId)
    .filter(({ item, object }) => item.category !== 'architecture' && !findCarryingRoof(project, object))
    .flatMap((obstacle) => {
      const body = searchReachingWalls(project, floorId, obstacle, obstacle.heights).find(
        ({ body: { wall }, depth }) => isThroughWall(project, obstacle, wall, depth),
      )?.body;
      if (!body) return [];
      const { id: elementId, x, y } = obstacle.object;
      return createIssue('objectThroughWall', {
        elementId,
        floorId,
        position: [x, y],
        relatedElementId: body.wall.id,
      });
    });
}
