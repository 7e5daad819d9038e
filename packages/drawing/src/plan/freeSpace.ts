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

interface Size {
  width: number;
  height: number;
}

/** In meters. A smaller rectangle holds no label at the scales of a plan. */
const MIN_ROOM_SPACE_SIZE: Size = { width: 0.3, height: 0.3 };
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
function appendSideParts(parts: Bounds[], space: Bounds, obstacle: Bounds, minSize: Size): void {
  const { minX, minY, maxX, maxY } = space;
  if (obstacle.minX - minX >= minSize.width) parts.push({ minX, minY, maxX: obstacle.minX, maxY });
  if (maxX - obstacle.maxX >= minSize.width) parts.push({ minX: obstacle.maxX, minY, maxX, maxY });
  if (obstacle.minY - minY >= minSize.height) parts.push({ minX, minY, maxX, maxY: obstacle.minY });
  if (maxY - obstacle.maxY >= minSize.height) parts.push({ minX, minY: obstacle.maxY, maxX, maxY });
}

function subtractObstacle(spaces: Bounds[], obstacle: Bounds, minSize: Size): Bounds[] {
  const { minX, minY, maxX, maxY } = obstacle;
  const parts: Bounds[] = [];
  const keptSpaces = spaces.filter((space) => {
    if (space.minX >= maxX || space.maxX <= minX || space.minY >= maxY || space.maxY <= minY) return true;
    appendSideParts(parts, space, obstacle, minSize);
    return false;
  });
  if (parts.length === 0) return keptSpaces;
  // Every part touches `obstacle`, so a space that contains one touches it too.
  const containers = keptSpaces.filter((space) => doBoundsIntersect(space, obstacle)).concat(parts);
  return keptSpaces.concat(
    parts.filter((part) => !containers.some((other) => other !== part && doesContainBounds(other, part))),
  );
}

/**
 * Returns the maximal rectangles in `spaces` that overlap none of `obstacles`. They overlap each other.
 * Remainders below `minSize` are dropped, which keeps the search short.
 */
export function subtractObstacles(spaces: Bounds[], obstacles: Bounds[], minSize: Size): Bounds[] {
  return obstacles.reduce((remainders, obstacle) => subtractObstacle(remainders, obstacle, minSize), spaces);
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
  return subtractObstacles([getBounds(room.polygon)], edgeBounds, MIN_ROOM_SPACE_SIZE).filter((space) =>
    isPointInRegion(getBoundsCenter(space), room),
  );
});
