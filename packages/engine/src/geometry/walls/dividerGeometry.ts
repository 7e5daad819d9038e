import { doBoundsIntersect, expandBounds, getBounds, getBoundsCorners } from '../../foundation/math/bounds';
import { applyOffsets, subtractShapes } from '../../foundation/math/clipping';
import {
  getIntervalLength,
  getValueRange,
  intersectIntervals,
  subtractIntervals,
  type Interval,
} from '../../foundation/math/interval';
import type { Point, Region } from '../../foundation/math/point';
import { createRectangle, getRegionRings, isPointInPolygon } from '../../foundation/math/polygon';
import { TOLERANCE } from '../../foundation/math/scalar';
import { getSegmentDistance, type Segment } from '../../foundation/math/segment';
import { getVectorAngle, roundPoint } from '../../foundation/math/vector';
import { connectEdges, getLongEdges } from './ringCorners';
import {
  createWallAxis,
  getWallBounds,
  getWallDirection,
  getWallLength,
  getWallPoint,
  getWallSegment,
  toWallCoordinates,
  type WallAxis,
} from './wallAxis';

/** Clipping needs an area, so a divider cuts as a strip of this width, which also extends this far past each end. */
const STRIP_WIDTH = 1.2 * TOLERANCE;
/** The ends of two strips that meet leave edges up to this length. */
const MAX_STRIP_EDGE_LENGTH = 2.5 * STRIP_WIDTH;
/** Keeps every corner of 1° or more when a slit is closed. */
const SLIT_MITER_LIMIT = 120;

export function getDividerOutline(divider: WallAxis, width: number = STRIP_WIDTH): Point[] {
  const length = getWallLength(divider);
  const angle = getVectorAngle(getWallDirection(divider));
  return createRectangle(getWallPoint(divider, length / 2), length + 2 * STRIP_WIDTH, width, angle);
}

/** Returns the distances from the start of `axis` between which the projections of `points` lie. */
export function projectOnAxis(axis: WallAxis, points: readonly Point[]): Interval {
  return getValueRange(points.map((point) => toWallCoordinates(axis, point)[0]));
}

export function getAxisPart(axis: WallAxis, { start, end }: Interval): Segment {
  return [getWallPoint(axis, start), getWallPoint(axis, end)];
}

/** Returns the interval of `axis` that lies on `other`, if any. */
export function findAxisOverlap(axis: WallAxis, other: WallAxis): Interval | undefined {
  const otherSegment = getWallSegment(other);
  const overlap = intersectIntervals(projectOnAxis(axis, otherSegment), {
    start: 0,
    end: getWallLength(axis),
  });
  const isOnOther =
    getIntervalLength(overlap) > TOLERANCE &&
    getAxisPart(axis, overlap).every((point) => getSegmentDistance(point, ...otherSegment) < TOLERANCE);
  return isOnOther ? overlap : undefined;
}

/** Returns the parts of `segment` that lie on none of `others`. */
export function subtractSegments(segment: Segment, others: readonly Segment[]): Segment[] {
  const axis = createWallAxis(...segment);
  const overlaps = others.flatMap((other) => findAxisOverlap(axis, createWallAxis(...other)) ?? []);
  if (overlaps.length === 0) return [segment];
  return subtractIntervals({ start: 0, end: getWallLength(axis) }, overlaps).map((part) =>
    getAxisPart(axis, part),
  );
}

/** Moves an `edge` that lies along the strip of one of `dividers` onto that divider's line. */
function alignEdge(edge: Segment, dividers: readonly WallAxis[]): Segment {
  const divider = dividers.find((candidate) =>
    edge.every((point) => getSegmentDistance(point, ...getWallSegment(candidate)) < 1.5 * STRIP_WIDTH),
  );
  if (!divider) return edge;
  const [start, end] = edge.map((point) => getWallPoint(divider, toWallCoordinates(divider, point)[0]));
  return [start, end];
}

/** Returns the area of the strips to a `part` that they cut, also where a divider ends inside it and leaves a slit. */
function removeStrips(part: Region, dividers: readonly WallAxis[]): Region[] {
  return applyOffsets([part], [STRIP_WIDTH, -STRIP_WIDTH], SLIT_MITER_LIMIT).flatMap((region) => {
    const [polygon, ...holes] = getRegionRings(region).map((ring) =>
      connectEdges(getLongEdges(ring, MAX_STRIP_EDGE_LENGTH).map((edge) => alignEdge(edge, dividers))).map(
        roundPoint,
      ),
    );
    return polygon.length >= 3 ? { polygon, holes: holes.filter((hole) => hole.length >= 3) } : [];
  });
}

/** Returns the parts into which `dividers` split `region`, or null if they leave it whole. */
export function splitRegion(region: Region, dividers: readonly WallAxis[]): Region[] | null {
  const bounds = getBounds(region.polygon);
  const nearDividers = dividers.filter((divider) => doBoundsIntersect(getWallBounds(divider), bounds));
  if (nearDividers.length === 0) return null;
  const strips = nearDividers.map((divider) => getDividerOutline(divider));
  const parts = subtractShapes([region], strips);
  return parts.length > 1 ? parts.flatMap((part) => removeStrips(part, nearDividers)) : null;
}

/** Returns the regions outside `wallRegions` that `dividers` close, such as a porch. */
export function findOutsideRegions(wallRegions: Region[], dividers: readonly WallAxis[]): Region[] {
  const obstacles = [
    ...wallRegions.map(({ polygon }) => polygon),
    ...dividers.map((divider) => getDividerOutline(divider)),
  ];
  const bounds = getBounds(obstacles.flat());
  const [openGroundPoint] = getBoundsCorners(expandBounds(bounds, 1));
  return subtractShapes([getBoundsCorners(expandBounds(bounds, 2))], obstacles)
    .filter(({ polygon }) => !isPointInPolygon(openGroundPoint, polygon))
    .flatMap((part) => removeStrips(part, dividers));
}
