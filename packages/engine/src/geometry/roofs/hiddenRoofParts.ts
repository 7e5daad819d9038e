import { internArray, memoizeByReference } from '../../foundation/caches/referenceCache';
import { doBoundsIntersect, expandBounds, getBounds } from '../../foundation/math/bounds';
import { intersectShapes, subtractShapes } from '../../foundation/math/clipping';
import type { Point, Region } from '../../foundation/math/point';
import { getRegionRings } from '../../foundation/math/polygon';
import { clipToHalfPlane, removeSlivers } from '../../foundation/math/regionEdges';
import { TOLERANCE } from '../../foundation/math/scalar';
import { getDistance, scaleVector } from '../../foundation/math/vector';
import { getOutlineRegion } from './roofCoverage';
import type { RoofPlacement } from './roofPlacement';
import { searchRoofPlanes } from './roofPlaneIndex';
import { getPlaneRise, type RoofPlane } from './roofPlanes';
import { EDGE_TOLERANCE } from './segmentOverlap';

/** A part of a roof plane that lies inside another roof, and so is not built. */
export interface HiddenRoofPart {
  region: Region;
  plane: RoofPlane;
  /** The plane of the other roof, with its rise measured from the eave of the roof of `plane`. */
  upperPlane: RoofPlane;
  /** The `depth` of the other roof. */
  upperDepth: number;
  /** True if the other roof comes first in the project. It then keeps the areas where the two coincide. */
  isUnderEarlierRoof: boolean;
}

/** Planes whose slopes differ by less are parallel. */
const MIN_RELATIVE_SLOPE = 1e-4;

/** Returns the height of `upperPlane` above `plane` at `point`. */
export function getPlaneGap(plane: RoofPlane, upperPlane: RoofPlane, point: Point): number {
  return getPlaneRise(upperPlane, point) - getPlaneRise(plane, point);
}

/** Returns the areas of `plane` that have `upperPlane` above them. */
function findRegionsBelow(plane: RoofPlane, upperPlane: RoofPlane, includesCoplanar: boolean): Region[] {
  const relativeSlope = getDistance(
    scaleVector(plane.uphill, plane.slope),
    scaleVector(upperPlane.uphill, upperPlane.slope),
  );
  const clipRing = (ring: Point[]): Point[] => {
    if (relativeSlope >= MIN_RELATIVE_SLOPE)
      return clipToHalfPlane(ring, (point) => getPlaneGap(plane, upperPlane, point) / relativeSlope);
    return getPlaneGap(plane, upperPlane, ring[0]) > (includesCoplanar ? -EDGE_TOLERANCE : EDGE_TOLERANCE)
      ? ring
      : [];
  };
  const [polygon, ...holes] = getRegionRings(plane.region).map(clipRing);
  const interiorBounds = expandBounds(getBounds(polygon), -TOLERANCE);
  if (!doBoundsIntersect(interiorBounds, getBounds(upperPlane.region.polygon))) return [];
  return removeSlivers(intersectShapes([{ polygon, holes }], [upperPlane.region]), EDGE_TOLERANCE);
}

/** Returns true if `part` reaches into the thickness of the roof above it. */
function touchesUpperRoof({ region, plane, upperPlane, upperDepth }: HiddenRoofPart): boolean {
  return region.polygon.some((point) => getPlaneGap(plane, upperPlane, point) < upperDepth - EDGE_TOLERANCE);
}

function isCoplanarWithUpperRoof({ region, plane, upperPlane }: HiddenRoofPart): boolean {
  return region.polygon.every((point) => getPlaneGap(plane, upperPlane, point) < EDGE_TOLERANCE);
}

function findPartsBelow(
  lower: RoofPlacement,
  upper: RoofPlacement,
  isUnderEarlierRoof: boolean,
): HiddenRoofPart[] {
  const eaveGap = upper.eaveElevation - lower.eaveElevation;
  return searchRoofPlanes(upper.surface.planes, lower.surface.bounds).flatMap((sourcePlane) => {
    const upperPlane = { ...sourcePlane, originRise: sourcePlane.originRise + eaveGap };
    return searchRoofPlanes(lower.surface.planes, getBounds(upperPlane.region.polygon)).flatMap((plane) =>
      findRegionsBelow(plane, upperPlane, isUnderEarlierRoof).map((region) => ({
        region,
        plane,
        upperPlane,
        upperDepth: upper.depth,
        isUnderEarlierRoof,
      })),
    );
  });
}

/**
 * Where two roofs meet, each one hides what lies beneath it within its outline. Its overhang hides only an overhang
 * that runs into it, or a surface in its own plane, so a lower roof still reaches the wall under a verge. Roofs that
 * do not touch hide nothing.
 */
function findPartsHiddenBy(
  lower: RoofPlacement,
  upper: RoofPlacement,
  isUnderEarlierRoof: boolean,
): HiddenRoofPart[] {
  const parts = findPartsBelow(lower, upper, isUnderEarlierRoof);
  if (!parts.some(touchesUpperRoof)) return [];
  const upperOutline = getOutlineRegion(upper.roof);
  const exposedOutline = subtractShapes([getOutlineRegion(lower.roof)], [upperOutline]);
  return parts.flatMap((part) => {
    if (isCoplanarWithUpperRoof(part)) return part;
    const regions = touchesUpperRoof(part)
      ? subtractShapes([part.region], exposedOutline)
      : intersectShapes([part.region], [upperOutline]);
    return removeSlivers(regions, EDGE_TOLERANCE).map((region) => ({ ...part, region }));
  });
}

const getPartsHiddenBy = memoizeByReference(findPartsHiddenBy);

/** Returns the parts of a roof that the other roofs among `floorPlacements` hide. The array is a valid cache key. */
export function getHiddenRoofParts(
  placement: RoofPlacement,
  floorPlacements: RoofPlacement[],
): HiddenRoofPart[] {
  const ownIndex = floorPlacements.findIndex(({ roof }) => roof.id === placement.roof.id);
  return internArray(
    floorPlacements.flatMap((other, index) =>
      index !== ownIndex && doBoundsIntersect(placement.surface.bounds, other.surface.bounds)
        ? getPartsHiddenBy(placement, other, index < ownIndex)
        : [],
    ),
  );
}

/** Returns `regions` without the area of `hiddenParts`. */
export function subtractHiddenParts(regions: Region[], hiddenParts: HiddenRoofPart[]): Region[] {
  if (hiddenParts.length === 0) return regions;
  const hiddenRegions = hiddenParts.map((part) => part.region);
  return removeSlivers(subtractShapes(regions, hiddenRegions), EDGE_TOLERANCE);
}
