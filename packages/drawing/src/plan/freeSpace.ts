import {
  type Bounds,
  doBoundsIntersect,
  getBounds,
  getBoundsCenter,
  getOutlineDistance,
  getRegionEdges,
  interpolatePoint,
  isPointInRegion,
  memoizeByReference,
  type RoomGeometry,
  type Segment,
} from '@atrio/engine';

/** In meters. A narrower rectangle holds no label at the scales of a plan. */
const MIN_SPACE_SIZE = 0.3;
/** An oblique edge becomes steps of this fraction of the room's inner radius. */
const EDGE_STEP_RATIO = 1 / 3;
const MAX_EDGE_STEP_COUNT = 24;

function doesContainBounds(outer: Bounds, inner: Bounds): boolean {
  return (
    outer.minX <= inner.minX &&
    outer.maxX >= inner.maxX &&
    outer.minY <= inner.minY &&
    outer.maxY >= inner.maxY
  );
}

/** Appends to `parts` the strips of `space` to the left and right of `obstacle`, below it and above it. */
function appendSideParts(parts: Bounds[], { minX, minY, maxX, maxY }: Bounds, obstacle: Bounds): void {
  if (obstacle.minX - minX >= MIN_SPACE_SIZE) parts.push({ minX, minY, maxX: obstacle.minX, maxY });
  if (maxX - obstacle.maxX >= MIN_SPACE_SIZE) parts.push({ minX: obstacle.maxX, minY, maxX, maxY });
  if (obstacle.minY - minY >= MIN_SPACE_SIZE) parts.push({ minX, minY, maxX, maxY: obstacle.minY });
  if (maxY - obstacle.maxY >= MIN_SPACE_SIZE) parts.push({ minX, minY: obstacle.maxY, maxX, maxY });
}

function subtractObstacle(spaces: Bounds[], obstacle: Bounds): Bounds[] {
  const { minX, minY, maxX, maxY } = obstacle;
  const parts: Bounds[] = [];
  const keptSpaces = spaces.filter((space) => {
    if (space.minX >= maxX || space.maxX <= minX || space.minY >= maxY || space.maxY <= minY) return true;
    appendSideParts(parts, space, obstacle);
    return false;
  });
  if (parts.length === 0) return keptSpaces;
  // Every part touches `obstacle`, so a space that contains one touches it too.
  const containers = keptSpaces.filter((space) => doBoundsIntersect(space, obstacle)).concat(parts);
  return keptSpaces.concat(
    parts.filter((part) => !containers.some((other) => other !== part && doesContainBounds(other, part))),
  );
}

/** Returns the maximal rectangles in `spaces` that overlap none of `obstacles`. They overlap each other. */
export function subtractObstacles(spaces: Bounds[], obstacles: Bounds[]): Bounds[] {
  return obstacles.reduce(subtractObstacle, spaces);
}

/** Returns a staircase of boxes that covers `edge`, or one box without area if it is horizontal or vertical. */
function coverEdge([start, end]: Segment, stepSize: number): Bounds[] {
  const minorExtent = Math.min(Math.abs(end[0] - start[0]), Math.abs(end[1] - start[1]));
  const stepCount = Math.min(Math.floor(minorExtent / stepSize) + 1, MAX_EDGE_STEP_COUNT);
  return Array.from({ length: stepCount }, (_, index) =>
    getBounds([index, index + 1].map((step) => interpolatePoint(start, end, step / stepCount))),
  );
}

/** Returns the maximal axis-aligned rectangles inside a room. */
export const getRoomSpaces = memoizeByReference(({ room, labelPosition }: RoomGeometry): Bounds[] => {
  const stepSize = EDGE_STEP_RATIO * getOutlineDistance(labelPosition, room.polygon);
  const edgeBounds = getRegionEdges(room).flatMap((edge) => coverEdge(edge, stepSize));
  return subtractObstacles([getBounds(room.polygon)], edgeBounds).filter((space) =>
    isPointInRegion(getBoundsCenter(space), room),
  );
});
