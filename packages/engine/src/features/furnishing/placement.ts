import { getBounds } from '../../foundation/math/bounds';
import { subtractShapes } from '../../foundation/math/clipping';
import { findMinimum } from '../../foundation/math/collections';
import { divideInterval, getValueRange, isInInterval, type Interval } from '../../foundation/math/interval';
import type { Point } from '../../foundation/math/point';
import { findLargestRegion, getLabelPosition } from '../../foundation/math/polygon';
import { roundCoordinate } from '../../foundation/math/scalar';
import { getDistance, rotatePoint, subtractVectors } from '../../foundation/math/vector';
import type { ObjectPose } from '../../geometry/objects/objectGeometry';
import {
  applyPose,
  getPosition,
  getVolumeOutline,
  projectVolume,
  type Volume,
} from '../../geometry/objects/volume';
import { placeGroup } from './groupFit';
import type { FurnitureGroup } from './pieces';
import type { RoomLayout } from './roomLayout';
import type { RoomSide } from './roomShell';

/** A possible position of a group's origin on a wall face. */
interface WallPosition extends ObjectPose {
  side: RoomSide;
  /** Free wall length on each side of the group. */
  leftGap: number;
  rightGap: number;
}

/** Positions are tried by ascending cost, roughly in meters. Infinity excludes a position. */
export type PositionCost = (position: WallPosition) => number;

interface WallPlacementOptions {
  /** Defaults to `getCenterCost`. */
  getCost?: PositionCost;
  /** Places further furniture. If it returns false, the group and that furniture are rolled back and the next position is tried. */
  placeDependents?: () => boolean;
}

interface FreestandingPlacementOptions {
  /** Defaults to the middle of the room. */
  target?: Point;
  /** Allowed rotations by preference. The default is along the longest wall, then across it. */
  rotations?: number[];
  maxDistance?: number;
}

const WALL_STEP = 0.6;
const MAX_STEPS_PER_WALL = 16;
const GRID_STEP = 0.15;
const MAX_GRID_STEPS = 10;
/** Bounds the backtracking for one group. */
const MAX_ROLLBACK_COUNT = 6;
/** The random part of each wall's cost. */
const MAX_SIDE_COST = 0.35;
/** The cost of each further entry of `rotations`. */
const ROTATION_COST = 0.5;

export const getCenterCost: PositionCost = ({ leftGap, rightGap }) => Math.abs(leftGap - rightGap) / 2;
export const getCornerCost: PositionCost = ({ leftGap, rightGap }) => Math.min(leftGap, rightGap);

/** Returns the distance from `pose` to the nearest of `others`, or 0 if there are none. */
export function getNearestDistance(pose: ObjectPose, others: readonly ObjectPose[]): number {
  const distances = others.map((other) => getDistance(getPosition(pose), getPosition(other)));
  return distances.length > 0 ? Math.min(...distances) : 0;
}

/** Returns the range along `side` of each of `volumes` that is within `depth` of it. */
function getSideRanges(side: RoomSide, volumes: Volume[], depth: number): Interval[] {
  return volumes
    .map((volume) => projectVolume(volume, side))
    .filter(({ center, halfDepth }) => Math.abs(center[1]) - halfDepth < depth)
    .map(({ center, halfWidth }) => ({ start: center[0] - halfWidth, end: center[0] + halfWidth }));
}

/** Returns the positions in the corners, in the middle, under each window, beside each obstacle and at regular steps. */
function getWallPositions(
  layout: RoomLayout,
  { pieces, clearances = [] }: FurnitureGroup,
  side: RoomSide,
): WallPosition[] {
  const { minX, maxX, minY } = getBounds([...pieces, ...clearances].flatMap(getVolumeOutline));
  const range = { start: roundCoordinate(-minX), end: roundCoordinate(side.length - maxX) };
  if (range.end < range.start) return [];
  const { entrances, windows, contents } = layout;
  const obstacles = [
    ...entrances,
    ...windows,
    ...contents.clearances,
    ...contents.solids.filter(({ z }) => z === 0),
  ];
  const offsets = [
    range.start,
    range.end,
    (range.start + range.end) / 2,
    ...getSideRanges(side, windows, -minY).map(({ start, end }) => (start + end) / 2),
    ...getSideRanges(side, obstacles, -minY).flatMap(({ start, end }) => [start - maxX, end - minX]),
    ...divideInterval(range, Math.max(WALL_STEP, side.length / MAX_STEPS_PER_WALL)),
  ];
  return [...new Set(offsets.map(roundCoordinate))]
    .filter((offset) => isInInterval(offset, range))
    .map((offset) =>
      applyPose(
        { x: offset, y: 0, rotation: 0, side, leftGap: offset - range.start, rightGap: range.end - offset },
        side,
      ),
    );
}

function placeGroupAgainstWall(
  layout: RoomLayout,
  group: FurnitureGroup,
  { getCost = getCenterCost, placeDependents }: WallPlacementOptions,
): boolean {
  const candidates = layout.sides
    .flatMap((side) => {
      const sideCost = layout.random(0, MAX_SIDE_COST);
      return getWallPositions(layout, group, side).map((position) => ({
        position,
        cost: getCost(position) + sideCost,
      }));
    })
    .filter(({ cost }) => cost < Infinity)
    .sort((a, b) => a.cost - b.cost);
  const { contents } = layout;
  let rollbackCount = 0;
  for (const { position } of candidates) {
    if (!placeGroup(layout, group, position)) continue;
    if (placeDependents?.() ?? true) return true;
    layout.contents = contents;
    if (++rollbackCount === MAX_ROLLBACK_COUNT) break;
  }
  return false;
}

/** Places the first of `alternatives` that fits with its back to a wall. Returns false if none does. */
export function placeAgainstWall(
  layout: RoomLayout,
  alternatives: FurnitureGroup[],
  options: WallPlacementOptions = {},
): boolean {
  return alternatives.some((group) => placeGroupAgainstWall(layout, group, options));
}

/** Returns the point of the furnished space that is farthest from its edges and its furniture. */
export function getFreeAreaCenter({ furnishedSpace, contents, center }: RoomLayout): Point {
  const regions = subtractShapes(
    furnishedSpace.regions,
    [...contents.solids, ...contents.rugs].map(getVolumeOutline),
  );
  const largestRegion = findLargestRegion(regions);
  return largestRegion ? getLabelPosition(largestRegion) : center;
}

export function getLongestSideRotation({ sides }: RoomLayout): number {
  return findMinimum(sides, ({ length }) => -length)?.rotation ?? 0;
}

function getGridOffsets({ start, end }: Interval, maxDistance: number): number[] {
  const reach = Math.min(maxDistance, Math.max(-start, end));
  const step = Math.max(GRID_STEP, reach / MAX_GRID_STEPS);
  return Array.from({ length: 2 * MAX_GRID_STEPS + 1 }, (_, index) => (index - MAX_GRID_STEPS) * step).filter(
    (offset) => Math.abs(offset) <= reach && isInInterval(offset, { start, end }),
  );
}

/** Places the first of `alternatives` that fits, freestanding and as near to a target as possible. */
export function placeFreestanding(
  layout: RoomLayout,
  alternatives: FurnitureGroup[],
  options: FreestandingPlacementOptions = {},
): boolean {
  const mainRotation = getLongestSideRotation(layout);
  const {
    target = layout.center,
    rotations = [mainRotation, mainRotation + 90],
    maxDistance = Infinity,
  } = options;
  const corners = layout.furnishedSpace.regions.flatMap(({ polygon }) => polygon);
  const candidates = rotations
    .flatMap((rotation, rotationIndex) => {
      const localCorners = corners.map((corner) => rotatePoint(subtractVectors(corner, target), -rotation));
      const [xOffsets, yOffsets] = [0, 1].map((axis) =>
        getGridOffsets(getValueRange(localCorners.map((corner) => corner[axis])), maxDistance),
      );
      const frame = { x: target[0], y: target[1], rotation };
      return xOffsets.flatMap((x) =>
        yOffsets.map((y) => ({ x, y, frame, cost: Math.hypot(x, y) + rotationIndex * ROTATION_COST })),
      );
    })
    .sort((a, b) => a.cost - b.cost);
  return alternatives.some((group) =>
    candidates.some(({ x, y, frame }) => placeGroup(layout, group, applyPose({ x, y, rotation: 0 }, frame))),
  );
}
