import { resolveOpeningStyle, type OpeningShape } from '@atrio/catalog';

import { getBoundsCenter, getBoundsCorners } from '../../foundation/math/bounds';
import type { Bounds, Point } from '../../foundation/math/point';
import { TOLERANCE } from '../../foundation/math/scalar';
import { getUnitVector } from '../../foundation/math/vector';
import type { Opening } from '../../model/schemas/openingSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { getWallLength } from '../walls/wallAxis';

const QUARTER_SEGMENT_COUNT = 6;
/** An arch takes at most this fraction of the opening's height. A wider opening gets a flatter arch. */
const MAX_ARCH_HEIGHT_RATIO = 0.5;
const POINTED_ARC_ANGLE = 60;
/** The rise of an arch for a half width of 1. The pointed arch is equilateral. */
const ARCH_RISES: Record<OpeningShape, number> = {
  rectangle: 0,
  ellipse: 0,
  roundArch: 1,
  pointedArch: Math.sqrt(3),
};

function sampleUnitArc(degrees: number, segmentCount: number): Point[] {
  return Array.from({ length: segmentCount }, (_, index) => getUnitVector((degrees * index) / segmentCount));
}

/** The right half of each arch, from (1, 0) up to but excluding its crown at (0, 1). */
const HALF_ARCHES = {
  roundArch: sampleUnitArc(90, QUARTER_SEGMENT_COUNT),
  pointedArch: sampleUnitArc(POINTED_ARC_ANGLE, QUARTER_SEGMENT_COUNT).map(([x, y]): Point => [
    2 * x - 1,
    (2 * y) / ARCH_RISES.pointedArch,
  ]),
};
const UNIT_CIRCLE = sampleUnitArc(360, 4 * QUARTER_SEGMENT_COUNT);

/** Returns the height at which the arch of `shape` starts, or the top of `bounds` if it has no arch. */
export function getSpringHeight(shape: OpeningShape, { minX, minY, maxX, maxY }: Bounds): number {
  return maxY - Math.min((ARCH_RISES[shape] * (maxX - minX)) / 2, (maxY - minY) * MAX_ARCH_HEIGHT_RATIO);
}

/** Returns the convex, counter-clockwise outline of `shape` in `bounds`. A flat-bottomed one starts with its bottom edge. */
export function createShapeOutline(shape: OpeningShape, bounds: Bounds): Point[] {
  if (shape === 'rectangle') return getBoundsCorners(bounds);
  const { minX, minY, maxX, maxY } = bounds;
  const [centerX, centerY] = getBoundsCenter(bounds);
  const halfWidth = maxX - centerX;
  if (shape === 'ellipse') {
    return UNIT_CIRCLE.map(([x, y]) => [centerX + x * halfWidth, centerY + y * (maxY - centerY)]);
  }
  const springHeight = getSpringHeight(shape, bounds);
  const getHeight = (y: number): number => springHeight + y * (maxY - springHeight);
  return [
    [minX, minY],
    [maxX, minY],
    ...HALF_ARCHES[shape].map(([x, y]): Point => [maxX - (1 - x) * halfWidth, getHeight(y)]),
    [centerX, maxY],
    ...HALF_ARCHES[shape].map(([x, y]): Point => [minX + (1 - x) * halfWidth, getHeight(y)]).reverse(),
  ];
}

/** Returns the rectangle of `opening` as [distance along the wall, height], or null if none of it is inside `wall`. */
export function getOpeningBounds({ offset, width, sill, height }: Opening, wall?: Wall): Bounds | null {
  const maxX = Math.min(offset + width, wall ? getWallLength(wall) : Infinity);
  const maxY = Math.min(sill + height, wall ? wall.height : Infinity);
  return maxX - offset > TOLERANCE && maxY - sill > TOLERANCE
    ? { minX: offset, minY: sill, maxX, maxY }
    : null;
}

/** Returns the hole of `opening` as [distance along the wall, height], fitted to the part inside `wall`. */
export function getOpeningProfile(opening: Opening, wall?: Wall): Point[] {
  const bounds = getOpeningBounds(opening, wall);
  return bounds ? createShapeOutline(resolveOpeningStyle(opening).shape, bounds) : [];
}
