import { resolveRoofOpeningStyle, type RoofOpeningStyle } from '@atrio/catalog';

import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { intersectShapes, offsetShapes } from '../../foundation/math/clipping';
import { findMinimum } from '../../foundation/math/collections';
import type { Bounds, Point, Region } from '../../foundation/math/point';
import { getBoundsCorners } from '../../foundation/math/bounds';
import { getRegionDistance } from '../../foundation/math/polygon';
import { toRadians } from '../../foundation/math/scalar';
import { getDistance, getLeftNormal, offsetPoint } from '../../foundation/math/vector';
import type { RoofOpeningShape } from '../../model/schemas/roofOpeningSchema';
import { createDormerShape, getDormerCells } from './dormerShape';
import { mergeRegions } from './regionCleanup';
import { getOutlineRegion } from './roofCoverage';
import { getUndersideElevation, type RoofPlacement } from './roofPlacement';
import { getPlaneRise, MANSARD_LOWER_PITCH, type RoofPlane, type Slope } from './roofPlanes';
import { EDGE_TOLERANCE } from './segmentOverlap';

/** A roof with the planes that other roofs leave visible, before any opening cuts them. */
export interface UncutRoof extends RoofPlacement {
  uncutPlanes: RoofPlane[];
}

/** A slope of a roof that takes openings. */
export interface OpeningSite {
  roof: UncutRoof;
  /** The plane of the lower edge. On the steep part of a mansard, the plane above follows it. */
  hosts: RoofPlane[];
  /** The area that holes may take: inside the walls, and clear of ridges, hips, valleys and verges. */
  regions: Region[];
}

const MIN_DORMER_PITCH = 15;
/** Bounds the area in which a dormer is computed. It exceeds the depth of any dormer that fits a roof. */
const MAX_DORMER_DEPTH = 200;
const EDGE_MARGIN = 0.2;
const MAX_DIRECTION_DIFFERENCE = 0.01;

export function haveSameDirection(a: Slope, b: Slope): boolean {
  return getDistance(a.uphill, b.uphill) < MAX_DIRECTION_DIFFERENCE;
}

function areCoplanar(a: RoofPlane, b: RoofPlane): boolean {
  return b.region.polygon.every(
    (point) => Math.abs(getPlaneRise(a, point) - getPlaneRise(b, point)) < EDGE_TOLERANCE,
  );
}

/** The steep part of a mansard is solid down to its soffit, so a window in it would be blind. */
export function canHoldOpening({ pitch }: RoofPlane, { kind }: RoofOpeningStyle): boolean {
  return kind === 'dormer' ? pitch >= MIN_DORMER_PITCH : pitch !== MANSARD_LOWER_PITCH;
}

export const getOpeningSite = memoizeByReference((roof: UncutRoof, plane: RoofPlane): OpeningSite => {
  const { uncutPlanes } = roof;
  const isOverSoffit = plane.pitch === MANSARD_LOWER_PITCH;
  const upperPlane = findMinimum(
    uncutPlanes.filter(
      (other) => isOverSoffit && other.pitch !== plane.pitch && haveSameDirection(plane, other),
    ),
    ({ region }) => Math.min(...plane.region.polygon.map((point) => getRegionDistance(point, region))),
    EDGE_TOLERANCE,
  );
  const hosts = upperPlane ? [plane, upperPlane] : [plane];
  const hostRegions = uncutPlanes
    .filter((other) => hosts.some((host) => areCoplanar(host, other)))
    .map(({ region }) => region);
  const regions = offsetShapes(mergeRegions(hostRegions), -EDGE_MARGIN);
  const interior = offsetShapes([getOutlineRegion(roof.roof)], -roof.maxWallThickness / 2);
  return { roof, hosts, regions: isOverSoffit ? regions : intersectShapes(regions, interior) };
});

/** Returns the plan point that is `x` to the right of an opening's position, seen from below, and `y` uphill of it. */
export function getOpeningPoint({ position }: RoofOpeningShape, { uphill }: Slope, [x, y]: Point): Point {
  return offsetPoint(offsetPoint(position, getLeftNormal(uphill), -x), uphill, y);
}

/** Returns the plan polygon of `bounds`, which are in the coordinates of `getOpeningPoint`. */
export function getOpeningRectangle(
  opening: RoofOpeningShape,
  host: Slope,
  bounds: Partial<Bounds> = {},
): Point[] {
  const strip = { minX: -opening.width / 2, maxX: opening.width / 2, minY: 0, maxY: MAX_DORMER_DEPTH };
  return getBoundsCorners({ ...strip, ...bounds }).map((corner) => getOpeningPoint(opening, host, corner));
}

/** Returns the hole that `opening` needs in the underside of the roof, as convex polygons. */
export function getHolePolygons({ roof, hosts }: OpeningSite, opening: RoofOpeningShape): Point[][] {
  const style = resolveRoofOpeningStyle(opening.styleId);
  if (style.kind === 'roofWindow')
    return [
      getOpeningRectangle(opening, hosts[0], { maxY: opening.height * Math.cos(toRadians(hosts[0].pitch)) }),
    ];
  return getDormerCells(
    createDormerShape(opening, style, hosts),
    getOpeningRectangle(opening, hosts[0]),
    (slope, point) => getUndersideElevation(roof, slope, point),
  ).map(({ polygon }) => polygon);
}
