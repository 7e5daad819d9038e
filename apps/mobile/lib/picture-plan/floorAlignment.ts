import {
  type Bounds,
  findFloorAbove,
  findFloorBelow,
  findMinimum,
  getBounds,
  getBoundsCenter,
  getBoundsCorners,
  getDistance,
  getFloorEntities,
  getWallSegment,
  offsetPoint,
  type PlanScaling,
  type Point,
  type Project,
  sumBy,
} from '@atrio/engine';

/** In meters. A corner that is farther from every corner of the adjacent floor does not match. */
const MAX_CORNER_DISTANCE = 0.5;
/** Two floors have the same outline if their proportions differ by less than this fraction. */
const MAX_PROPORTION_ERROR = 0.04;
/** The scale that the doors give can be wrong by about this fraction. */
const MAX_ESTIMATE_ERROR = 0.3;

export function getWallCorners(project: Project, floorId: string): Point[] {
  return getFloorEntities(project.walls, floorId).flatMap(getWallSegment);
}

/** Returns the wall corners of the floor below or else of the one above, if either has walls. */
function findAdjacentCorners(project: Project, floorId: string): Point[] | undefined {
  return [findFloorBelow(project, floorId), findFloorAbove(project, floorId)]
    .map((floor) => (floor ? getWallCorners(project, floor.id) : []))
    .find((corners) => corners.length > 0);
}

function getAnchors(bounds: Bounds): Point[] {
  return [getBoundsCenter(bounds), ...getBoundsCorners(bounds)];
}

/** Returns the scaling by `factor` that stacks a floor best on the adjacent one, or else keeps its center. */
export function getAlignedScaling(project: Project, floorId: string, factor: number): PlanScaling {
  const corners = getWallCorners(project, floorId);
  const anchors = getAnchors(getBounds(corners));
  const centeredOffset = offsetPoint(anchors[0], anchors[0], -factor);
  const targets = findAdjacentCorners(project, floorId);
  if (!targets) return { factor, offset: centeredOffset };

  const offsets = getAnchors(getBounds(targets)).map((target, index) =>
    offsetPoint(target, anchors[index], -factor),
  );
  const getMismatch = (offset: Point): number =>
    sumBy(corners, (corner) => {
      const position = offsetPoint(offset, corner, factor);
      return targets.reduce(
        (distance, target) => Math.min(distance, getDistance(position, target)),
        MAX_CORNER_DISTANCE,
      );
    });
  return { factor, offset: findMinimum([centeredOffset, ...offsets], getMismatch) ?? centeredOffset };
}

/** Returns the factor that gives a floor the size of an adjacent one with the same outline, or else 1. */
export function getMatchingFactor(project: Project, floorId: string): number {
  const targets = findAdjacentCorners(project, floorId);
  if (!targets) return 1;
  const [own, target] = [getBounds(getWallCorners(project, floorId)), getBounds(targets)];
  const factorX = (target.maxX - target.minX) / (own.maxX - own.minX);
  const factorY = (target.maxY - target.minY) / (own.maxY - own.minY);
  const factor = Math.sqrt(factorX * factorY);
  const isSameOutline =
    Math.abs(factorX / factorY - 1) < MAX_PROPORTION_ERROR && Math.abs(factor - 1) < MAX_ESTIMATE_ERROR;
  return isSameOutline ? factor : 1;
}
