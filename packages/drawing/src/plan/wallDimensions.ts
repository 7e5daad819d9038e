import {
  findEntity,
  findExposedIntervals,
  findRoomAt,
  getBounds,
  getBoundsCenter,
  getDotProduct,
  getFloorGeometry,
  getSpanAt,
  getUnitVector,
  getWallEnd,
  getWallPoint,
  getWallSegment,
  getWallStart,
  type Interval,
  type Point,
  type Project,
  TOLERANCE,
  toWallCoordinates,
  type WallGeometry,
} from '@atrio/engine';

import { getDimensionText, getReadableAngle } from '../primitives/expandDimension';
import { getTextBounds } from '../primitives/measureText';
import type { DimensionPrimitive } from '../primitives/primitive';
import { fitDimension } from './fitDimension';
import type { LabelLayout } from './labelLayout';
import type { SymbolOptions } from './planOptions';
import { areBoundsInRoom } from './roomLabels';

// Gaps between a wall face and its dimension line are multiples of `textSize`.
const OUTER_GAP = 1.3;
const INNER_GAP = 0.6;
/** Partitions are dimensioned only at a zoom where text is this small, in meters. */
const MAX_PARTITION_TEXT_SIZE = 0.22;

/** Returns 1 for the left side and -1 for the right: the outside of a facade, or else the side away from `planCenter`. */
function getOuterSideSign({ wall, direction, exteriorSide }: WallGeometry, planCenter: Point): number {
  if (exteriorSide) return exteriorSide === 'left' ? 1 : -1;
  const [, centerOffset] = toWallCoordinates(wall, planCenter);
  if (Math.abs(centerOffset) > TOLERANCE) return -Math.sign(centerOffset);
  return direction[0] >= 0 ? 1 : -1;
}

function createWallDimension(
  { wall }: WallGeometry,
  offset: number,
  options: SymbolOptions,
): DimensionPrimitive[] {
  const dimension = fitDimension(
    { start: getWallStart(wall), end: getWallEnd(wall), offset, elementId: wall.id },
    options,
  );
  return dimension ? [dimension] : [];
}

/** Returns the distances from a facade's start at which two rooms meet behind it. */
export function getPartitionDistances({ exteriorSide, left, right }: WallGeometry): number[] {
  const innerSpans = exteriorSide === 'left' ? right : left;
  return exteriorSide ? innerSpans.slice(1).map((span) => span.start) : [];
}

/** Returns a dimension for each of the `intervals` of a wall. The `end` of each dimension is at a joined wall. */
function createIntervalDimensions(
  { wall, length }: WallGeometry,
  intervals: Interval[],
  offset: number,
  options: SymbolOptions,
): DimensionPrimitive[] {
  return intervals.flatMap((interval) => {
    const start = getWallPoint(wall, interval.start);
    const end = getWallPoint(wall, interval.end);
    const span =
      interval.end === length ? { start: end, end: start, offset: -offset } : { start, end, offset };
    return fitDimension({ ...span, elementId: wall.id }, options) ?? [];
  });
}

function divideLength(length: number, distances: number[]): Interval[] {
  return [...distances, length].map((end, index) => ({ start: distances[index - 1] ?? 0, end }));
}

/** Returns a key that is equal for parallel walls that cover the same interval, such as opposite sides of a rectangle. */
function getIntervalKey({ wall, direction }: WallGeometry): string {
  const angle = getReadableAngle(direction);
  const axis = getUnitVector(angle);
  const positions = getWallSegment(wall).map((point) => getDotProduct(point, axis));
  return [angle, Math.min(...positions), Math.max(...positions)]
    .map((value) => Math.round(value * 100))
    .join();
}

/**
 * Returns the center-line length of each freestanding wall and of the outside parts of each facade.
 * A facade that would repeat the length of the opposite one shows the spacing of its partitions instead.
 */
export function drawOuterWallDimensions(
  project: Project,
  floorId: string,
  layout: LabelLayout,
  options: SymbolOptions,
): DimensionPrimitive[] {
  const { walls } = getFloorGeometry(project, floorId);
  const outerWalls = walls
    .filter((geometry) => geometry.isExterior)
    .map((geometry) => ({ geometry, partitions: getPartitionDistances(geometry) }));
  const planCenter = getBoundsCenter(getBounds(outerWalls.flatMap(({ geometry }) => geometry.outline)));
  const dimensionedIntervals = new Set<string>();
  return outerWalls
    .sort((a, b) => a.partitions.length - b.partitions.length)
    .flatMap(({ geometry, partitions }) => {
      const offset =
        getOuterSideSign(geometry, planCenter) * (geometry.wall.thickness / 2 + OUTER_GAP * options.textSize);
      const exposedIntervals = findExposedIntervals(project, geometry);
      if (exposedIntervals) return createIntervalDimensions(geometry, exposedIntervals, offset, options);
      const intervalKey = getIntervalKey(geometry);
      const isRepeated = dimensionedIntervals.has(intervalKey);
      dimensionedIntervals.add(intervalKey);
      return isRepeated && partitions.length > 0
        ? createIntervalDimensions(geometry, divideLength(geometry.length, partitions), offset, options)
        : createWallDimension(geometry, offset, options);
    })
    .filter((dimension) => {
      const text = getDimensionText(dimension);
      const isOutside = findRoomAt(project, floorId, text.position)?.isOutdoor ?? true;
      return isOutside && layout.reserveText(text);
    });
}

/** Returns the length of each partition, on a side where its label covers nothing. */
export function drawPartitionDimensions(
  project: Project,
  floorId: string,
  layout: LabelLayout,
  options: SymbolOptions,
): DimensionPrimitive[] {
  if (options.textSize > MAX_PARTITION_TEXT_SIZE) return [];
  return getFloorGeometry(project, floorId).walls.flatMap((geometry) => {
    if (geometry.isExterior) return [];
    const [dimension] = createWallDimension(
      geometry,
      geometry.wall.thickness / 2 + INNER_GAP * options.textSize,
      options,
    );
    if (!dimension) return [];
    const sides = [
      { spans: geometry.left, candidate: dimension },
      { spans: geometry.right, candidate: { ...dimension, offset: -dimension.offset } },
    ];
    const freeSide = sides.find(({ spans, candidate }) => {
      const { roomId } = getSpanAt(spans, geometry.length / 2);
      const room = roomId ? findEntity(project, 'rooms', roomId) : undefined;
      const text = getDimensionText(candidate);
      const bounds = getTextBounds(text);
      return (
        room &&
        areBoundsInRoom(bounds, room) &&
        layout.searchSymbols(bounds).length === 0 &&
        layout.reserveText(text)
      );
    });
    return freeSide ? [freeSide.candidate] : [];
  });
}
