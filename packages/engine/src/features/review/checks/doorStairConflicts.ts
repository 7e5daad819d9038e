import { subtractShapes } from '../../../foundation/math/clipping';
import { isInInterval } from '../../../foundation/math/interval';
import type { Point } from '../../../foundation/math/point';
import { getDistance } from '../../../foundation/math/vector';
import { toPlanPoint } from '../../../foundation/math/vector3';
import { getOpeningCenter } from '../../../geometry/openings/openingQueries';
import { getStairGeometry, type StairGeometry } from '../../../geometry/stairs/stairGeometry';
import { findBlockedStairEnd } from '../../../geometry/walkable-surfaces/blockedStairEnd';
import { isWithinStep, MAX_STEP_HEIGHT } from '../../../geometry/walkable-surfaces/stepHeight';
import { getWallPoint } from '../../../geometry/walls/wallAxis';
import type { Opening } from '../../../model/schemas/openingSchema';
import type { Project } from '../../../model/schemas/projectSchema';
import type { Wall } from '../../../model/schemas/wallSchema';
import { getSillElevation } from '../buriedDoors';
import { getApproachZones, hasPassage, PASSAGE_HEIGHTS } from '../doorClearance';
import type { ReviewIssue } from '../reviewIssue';
import { clipToZone, intersectsZone } from '../zones';

/** From a door's center to the end of a walking line that passes through it. */
const MAX_STAIR_END_DISTANCE = 0.45;

/** Returns true if `door` is the way onto the stair, as the door at the top of a cellar stair is. */
function isAtStairEnd({ walkLine, lowerFloor }: StairGeometry, wall: Wall, door: Opening): boolean {
  const endPoint = toPlanPoint(walkLine[wall.floorId === lowerFloor.id ? 0 : walkLine.length - 1]);
  return getDistance(endPoint, getWallPoint(wall, getOpeningCenter(door))) < MAX_STAIR_END_DISTANCE;
}

/** Returns the treads that are too high to step onto from `door`, and too low to pass under. */
function getBlockingTreads({ treads }: StairGeometry, door: Opening, sillElevation: number): Point[][] {
  const heights = { start: MAX_STEP_HEIGHT, end: Math.min(door.height, PASSAGE_HEIGHTS.end) };
  return treads
    .filter(({ elevation }) => isInInterval(elevation - sillElevation, heights))
    .map(({ polygon }) => polygon);
}

/** Returns the parts of a stair's void in the slab of `floorId` that have no tread within a step of `sillElevation`. */
function getOpenVoids({ treads, voids }: StairGeometry, floorId: string, sillElevation: number): Point[][] {
  return subtractShapes(
    voids.filter(({ floor }) => floor.id === floorId).map(({ polygon }) => polygon),
    treads.filter(({ elevation }) => isWithinStep(elevation, sillElevation)).map(({ polygon }) => polygon),
  ).map(({ polygon }) => polygon);
}

/**
 * Returns the stair whose treads or void leave no passage in front of `door`. It skips a stair with a blocked end,
 * which `blockedStair` reports as the one cause.
 */
export function findStairConflict(
  project: Project,
  wall: Wall,
  door: Opening,
): Pick<ReviewIssue, 'messageKey' | 'relatedElementId'> | null {
  if (project.stairs.length === 0) return null;
  const zones = getApproachZones(wall, door);
  const sillElevation = getSillElevation(project, wall, door);
  const blocksPassage = (polygons: Point[][]): boolean =>
    zones.some((zone) => {
      const obstructions = polygons.map((polygon) => clipToZone(polygon, zone));
      return !hasPassage(wall, door, obstructions);
    });

  for (const stair of project.stairs) {
    const geometry = getStairGeometry(project, stair);
    if (!zones.some((zone) => intersectsZone(geometry.outline, zone))) continue;
    if (isAtStairEnd(geometry, wall, door) || findBlockedStairEnd(project, stair)) continue;
    if (blocksPassage(getBlockingTreads(geometry, door, sillElevation)))
      return { messageKey: 'doorBlockedByStair', relatedElementId: stair.id };
    if (blocksPassage(getOpenVoids(geometry, wall.floorId, sillElevation)))
      return { messageKey: 'doorAboveStairwell', relatedElementId: stair.id };
  }
  return null;
}
