import {
  findExposedIntervals,
  findRoomAt,
  findWallCurve,
  type FloorGeometry,
  getBounds,
  getBoundsCenter,
  getDistance,
  getDotProduct,
  getFloorGeometry,
  getSegmentDistance,
  getUnitVector,
  getWallEnd,
  getWallPoint,
  getWallSegment,
  getWallStart,
  groupItems,
  intersectSegments,
  type Interval,
  offsetPoint,
  type Point,
  type Project,
  type Room,
  searchWalls,
  TOLERANCE,
  toWallCoordinates,
  type WallGeometry,
} from '@atrio/engine';

import { getDimensionText, getReadableAngle } from '../primitives/expandDimension';
import { getTextBounds, measureText } from '../primitives/measureText';
import type { DimensionPrimitive, TextPrimitive } from '../primitives/primitive';
import { fitDimension } from './fitDimension';
import type { LabelLayout } from './labelLayout';
import type { SymbolOptions } from './planOptions';

/** The dimension of a facade or a freestanding wall. */
interface FacadeDimension {
  dimension: DimensionPrimitive;
  text: TextPrimitive;
  /** The room that `text` lies in. */
  room: Room | undefined;
}

// Gaps between a wall face and its dimension line are multiples of `textSize`.
const OUTER_GAP = 1.3;
const INNER_GAP = 0.6;
/** Partitions and every facet of a curve are dimensioned only at a zoom where text is this small, in meters. */
const MAX_DETAIL_TEXT_SIZE = 0.22;
/** Walls of one length at more angles than those of an octagon are the facets of a curve. */
const MAX_POLYGON_ANGLE_COUNT = 4;
/** Distance from the middle of a text to the top of its digits, as a multiple of its size. */
const DIGIT_HALF_HEIGHT = 0.4;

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

function getBothSides(dimension: DimensionPrimitive): DimensionPrimitive[] {
  return [dimension, { ...dimension, offset: -dimension.offset }];
}

/** Returns `dimension` with its text in the middle of each half, if the text fits a half. */
function getOffCenterVariants(dimension: DimensionPrimitive): DimensionPrimitive[] {
  const { start, end, text, textSize } = dimension;
  if (measureText(text, textSize) > getDistance(start, end) / 2) return [];
  return [1 / 4, 3 / 4].map((textPositionRatio) => ({ ...dimension, textPositionRatio }));
}

/** Returns the first of `sides` that `isAccepted`, with its text centered if possible. */
function findTextPlacement(
  sides: DimensionPrimitive[],
  isAccepted: (text: TextPrimitive) => boolean,
): DimensionPrimitive | undefined {
  const hasAcceptedText = (dimension: DimensionPrimitive): boolean => isAccepted(getDimensionText(dimension));
  return sides.find(hasAcceptedText) ?? sides.flatMap(getOffCenterVariants).find(hasAcceptedText);
}

/** Returns the distances from a facade's start at which two rooms meet behind it. */
function getPartitionDistances({ exteriorSide, left, right }: WallGeometry): number[] {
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

export function isTextOnWall(project: Project, floorId: string, text: TextPrimitive): boolean {
  const halfLength = (measureText(text.text, text.size) - text.size) / 2;
  const [start, end] = [-halfLength, halfLength].map((distance) =>
    offsetPoint(text.position, getUnitVector(text.rotation), distance),
  );
  return searchWalls(project, floorId, getTextBounds(text)).some((wall) => {
    const axis = getWallSegment(wall);
    const distance = Math.min(
      ...[start, end].map((point) => getSegmentDistance(point, ...axis)),
      ...axis.map((point) => getSegmentDistance(point, start, end)),
    );
    return (
      distance < wall.thickness / 2 + DIGIT_HALF_HEIGHT * text.size || intersectSegments(start, end, ...axis)
    );
  });
}

/** Keeps one dimension of each curve. */
function omitRepeatedFacets(candidates: FacadeDimension[]): FacadeDimension[] {
  const repeatedFacets = new Set(
    [...groupItems(candidates, ({ text }) => text.text).values()]
      .filter(
        (group) => new Set(group.map(({ text }) => Math.round(text.rotation))).size > MAX_POLYGON_ANGLE_COUNT,
      )
      .flatMap((group) => group.sort((a, b) => b.text.position[1] - a.text.position[1]).slice(1)),
  );
  return candidates.filter((candidate) => !repeatedFacets.has(candidate));
}

/**
 * Returns the center-line length of each freestanding wall and of the outside parts of each facade.
 * A facade that would repeat the length of the opposite one shows the spacing of its partitions instead.
 */
function createFacadeDimensions(
  project: Project,
  floorId: string,
  options: SymbolOptions,
): FacadeDimension[] {
  const outerWalls = getFloorGeometry(project, floorId)
    .walls.filter(({ wall, isExterior }) => isExterior && !findWallCurve(project, wall.id))
    .map((geometry) => ({ geometry, partitions: getPartitionDistances(geometry) }))
    .sort((a, b) => a.partitions.length - b.partitions.length);
  const planCenter = getBoundsCenter(getBounds(outerWalls.flatMap(({ geometry }) => geometry.outline)));
  const dimensionedIntervals = new Set<string>();

  function createDimensions(geometry: WallGeometry, partitions: number[]): DimensionPrimitive[] {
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
  }

  const candidates = outerWalls.flatMap(({ geometry, partitions }) =>
    createDimensions(geometry, partitions).flatMap((preferred): FacadeDimension[] => {
      const sides = geometry.exteriorSide ? [preferred] : getBothSides(preferred);
      const dimension = findTextPlacement(sides, (text) => !isTextOnWall(project, floorId, text));
      if (!dimension) return [];
      const text = getDimensionText(dimension);
      return [{ dimension, text, room: findRoomAt(project, floorId, text.position) }];
    }),
  );
  return options.textSize > MAX_DETAIL_TEXT_SIZE ? omitRepeatedFacets(candidates) : candidates;
}

const latestFacadeDimensions = new WeakMap<
  FloorGeometry,
  { options: SymbolOptions; dimensions: FacadeDimension[] }
>();

/** Reuses the previous result while the walls and rooms of the floor and the identity of `options` stay the same. */
export function getFacadeDimensions(
  project: Project,
  floorId: string,
  options: SymbolOptions,
): FacadeDimension[] {
  const geometry = getFloorGeometry(project, floorId);
  const latest = latestFacadeDimensions.get(geometry);
  if (latest?.options === options) return latest.dimensions;
  const dimensions = createFacadeDimensions(project, floorId, options);
  latestFacadeDimensions.set(geometry, { options, dimensions });
  return dimensions;
}

/** Returns the `facadeDimensions` outside every room. They have priority over the other labels. */
export function drawOuterDimensions(
  facadeDimensions: FacadeDimension[],
  layout: LabelLayout,
): DimensionPrimitive[] {
  return facadeDimensions
    .filter(({ room, text }) => !room && layout.reserveText(text))
    .map(({ dimension }) => dimension);
}

/** Reserves the space of `text` and returns true if it covers no symbol and no label. */
function reserveFreeSpace(text: TextPrimitive, layout: LabelLayout): boolean {
  return layout.searchSymbols(getTextBounds(text)).length === 0 && layout.reserveText(text);
}

/** Returns the `facadeDimensions` in courtyards and terraces and the lengths of partitions, where they cover nothing. */
export function drawEnclosedDimensions(
  project: Project,
  floorId: string,
  facadeDimensions: FacadeDimension[],
  layout: LabelLayout,
  options: SymbolOptions,
): DimensionPrimitive[] {
  const courtyardDimensions = facadeDimensions
    .filter(({ room, text }) => room?.isOutdoor && reserveFreeSpace(text, layout))
    .map(({ dimension }) => dimension);
  if (options.textSize > MAX_DETAIL_TEXT_SIZE) return courtyardDimensions;
  const partitionDimensions = getFloorGeometry(project, floorId)
    .walls.filter(({ wall, isExterior }) => !isExterior && !findWallCurve(project, wall.id))
    .flatMap((geometry) =>
      createWallDimension(geometry, geometry.wall.thickness / 2 + INNER_GAP * options.textSize, options),
    )
    .flatMap(
      (dimension) =>
        findTextPlacement(
          getBothSides(dimension),
          (text) => !isTextOnWall(project, floorId, text) && reserveFreeSpace(text, layout),
        ) ?? [],
    );
  return courtyardDimensions.concat(partitionDimensions);
}
