import { intersectShapes } from '../../../foundation/math/clipping';
import { getIntervalLength, intersectIntervals } from '../../../foundation/math/interval';
import { getOutlineDistance, getPolygonArea, getRegionArea } from '../../../foundation/math/polygon';
import { sumBy, TOLERANCE } from '../../../foundation/math/scalar';
import { areTransverse } from '../../../foundation/math/vector';
import {
  getFrontDirection,
  getHeightAboveFloor,
  getObjectSize,
} from '../../../geometry/objects/objectGeometry';
import type { Project } from '../../../model/schemas/projectSchema';
import { getFloorObstacles, getSilhouette, searchObstaclesInBounds, type Obstacle } from '../obstacles';
import { searchKitchenObstructions } from '../obstructions';
import { createIssue, type ReviewIssue } from '../reviewIssue';
import { clipToZone } from '../zones';

/** The fraction of the smaller plan area, and of the smaller height, that two objects may share. */
const MAX_OVERLAP_RATIO = 0.4;
/** An object of this size may be hollow, as a shower, a loft bed or a greenhouse is. */
const MIN_WALK_IN_SIZE = { side: 0.75, height: 1.7 };
const MIN_LAMP_HEIGHT_RATIO = 1.5;
const MAX_BACKREST_DEPTH = 0.25;

/** Returns true if `obstacle` is lower than the tabletop of `table`, or is a seat that can be pushed under it. */
function fitsUnder({ item, heights }: Obstacle, table: Obstacle): boolean {
  const { surfaceHeight } = table.item;
  if (!surfaceHeight) return false;
  const isSeat = !item.snapsToWall && !item.surfaceHeight;
  return isSeat || heights.end < getHeightAboveFloor(table.object, surfaceHeight) - TOLERANCE;
}

/** Returns true for a small object in a hollow `container`, or a low fixture that it covers, such as a bathtub. */
function fitsInside({ item, outline, heights }: Obstacle, container: Obstacle): boolean {
  const { width, depth, height } = getObjectSize(container.object);
  if (Math.min(width, depth) < MIN_WALK_IN_SIZE.side || height < MIN_WALK_IN_SIZE.height) return false;
  const isLowFixture = item.category === container.item.category && getIntervalLength(heights) < height / 2;
  return isLowFixture || getPolygonArea(outline) < (width * depth) / 2;
}

/** Returns true for a floor lamp at the edge of `furniture`: its pole stands behind it, and its shade is above it. */
function fitsBehind({ item, object, heights }: Obstacle, furniture: Obstacle): boolean {
  return (
    item.lightPosition !== undefined &&
    getIntervalLength(heights) > MIN_LAMP_HEIGHT_RATIO * getIntervalLength(furniture.heights) &&
    getOutlineDistance([object.x, object.y], furniture.outline) < MAX_BACKREST_DEPTH
  );
}

/** Returns true for two worktops that meet at an angle. */
function isCornerJoint(a: Obstacle, b: Obstacle): boolean {
  return (
    [a, b].every(({ item }) => item.snapsToWall && item.surfaceHeight) &&
    a.item.sectionId === b.item.sectionId &&
    areTransverse(getFrontDirection(a.object), getFrontDirection(b.object))
  );
}

/** Objects with different mountings nest by design, such as a cushion on a sofa or a tap in a shower. */
function canNest(a: Obstacle, b: Obstacle): boolean {
  return (
    a.item.mounting.type !== b.item.mounting.type ||
    isCornerJoint(a, b) ||
    [fitsUnder, fitsInside, fitsBehind].some((fits) => fits(a, b) || fits(b, a))
  );
}

function doObstaclesOverlap(a: Obstacle, b: Obstacle): boolean {
  const sharedHeight = getIntervalLength(intersectIntervals(a.heights, b.heights));
  const minHeight = Math.min(getIntervalLength(a.heights), getIntervalLength(b.heights));
  if (sharedHeight <= MAX_OVERLAP_RATIO * minHeight) return false;
  const sharedOutline = clipToZone(a.outline, b.outline);
  if (sharedOutline.length === 0 || canNest(a, b)) return false;
  const silhouettes = [a, b].map(getSilhouette);
  const maxArea =
    MAX_OVERLAP_RATIO * Math.min(...silhouettes.map((polygons) => sumBy(polygons, getPolygonArea)));
  return (
    getPolygonArea(sharedOutline) > maxArea &&
    sumBy(intersectShapes(silhouettes[0], silhouettes[1]), getRegionArea) > maxArea
  );
}

function createOverlapIssue(
  { object: { id: elementId, floorId, x, y } }: Obstacle,
  relatedElementId: string,
): ReviewIssue {
  return createIssue('overlappingObjects', { elementId, floorId, position: [x, y], relatedElementId });
}

/** Reports the smaller object of a pair, or `obstacle` itself if it is inside several of `candidates`. */
function checkObstacle(obstacle: Obstacle, candidates: Obstacle[]): ReviewIssue[] {
  const isColliding = (other: Obstacle): boolean => doObstaclesOverlap(obstacle, other);
  const other = candidates.find(isColliding);
  if (!other) return [];
  const isPair = candidates.findLast(isColliding) === other;
  const isOtherSmaller = getPolygonArea(other.outline) < getPolygonArea(obstacle.outline) - TOLERANCE;
  return [
    isPair && isOtherSmaller
      ? createOverlapIssue(other, obstacle.object.id)
      : createOverlapIssue(obstacle, other.object.id),
  ];
}

/** Reports an `obstacle` on the floor that is inside the base units of a kitchen run. */
function checkKitchenOverlap(project: Project, obstacle: Obstacle): ReviewIssue[] {
  const { item, object, outline, heights } = obstacle;
  if (item.mounting.type !== 'floor') return [];
  const lowerHeights = {
    start: heights.start,
    end: heights.start + MAX_OVERLAP_RATIO * getIntervalLength(heights),
  };
  const run = searchKitchenObstructions(project, {
    floorId: object.floorId,
    zone: outline,
    heights: lowerHeights,
  }).find(({ polygons }) => sumBy(polygons, getPolygonArea) > MAX_OVERLAP_RATIO * getPolygonArea(outline));
  return run ? [createOverlapIssue(obstacle, run.element.id)] : [];
}

/** Reports the solid objects that are inside each other or inside a kitchen run. */
export function checkObjectOverlaps(project: Project, floorId: string): ReviewIssue[] {
  const earlierObstacles = new Set<Obstacle>();
  return getFloorObstacles(project, floorId)
    .filter(({ item }) => item.traits.obstacle === 'body')
    .flatMap((obstacle) => {
      const candidates = searchObstaclesInBounds(project, floorId, obstacle).filter((other) =>
        earlierObstacles.has(other),
      );
      earlierObstacles.add(obstacle);
      const issues = checkObstacle(obstacle, candidates);
      return issues.length > 0 ? issues : checkKitchenOverlap(project, obstacle);
    });
}
