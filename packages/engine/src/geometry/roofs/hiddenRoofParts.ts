import { internArray, memoizeByReference } from '../../foundation/caches/referenceCache';
import { doBoundsIntersect, expandBounds, getBounds, getBoundsCenter } from '../../foundation/math/bounds';
import { intersectShapes, subtractShapes } from '../../foundation/math/clipping';
import { groupItems } from '../../foundation/math/collections';
import type { Point, Region } from '../../foundation/math/point';
import { getRegionRings } from '../../foundation/math/polygon';
import { clipToConvexPolygon, clipToHalfPlane } from '../../foundation/math/regionEdges';
import { TOLERANCE } from '../../foundation/math/scalar';
import { getDistance, scaleVector } from '../../foundation/math/vector';
import { isConvex, removeThinParts } from './regionCleanup';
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

type PlanePair = Omit<HiddenRoofPart, 'region'>;

/** Planes whose slopes differ by less are parallel. */
const MIN_RELATIVE_SLOPE = 1e-4;
/** Two undersides whose heights differ by fewer meters are flush. */
const MAX_UNDERSIDE_STEP = 0.025;

/** Returns the height of `upperPlane` above `plane` at `point`. */
export function getPlaneGap(plane: RoofPlane, upperPlane: RoofPlane, point: Point): number {
  return getPlaneRise(upperPlane, point) - getPlaneRise(plane, point);
}

/** A cheap test that spares most clipping. A result of false decides nothing. */
function isClearlyOutside(polygon: Point[], region: Region): boolean {
  return (
    !doBoundsIntersect(expandBounds(getBounds(polygon), -TOLERANCE), getBounds(region.polygon)) ||
    (isConvex(region) && clipToConvexPolygon(polygon, region.polygon, 2 * TOLERANCE).length < 3)
  );
}

/** Returns the areas of `region`, a part of `plane`, that have `upperPlane` above them. */
function findRegionsBelow(region: Region, { plane, upperPlane, isUnderEarlierRoof }: PlanePair): Region[] {
  if (region.polygon.every((point) => getPlaneGap(plane, upperPlane, point) < -EDGE_TOLERANCE)) return [];
  const relativeSlope = getDistance(
    scaleVector(plane.uphill, plane.slope),
    scaleVector(upperPlane.uphill, upperPlane.slope),
  );
  const clipRing = (ring: Point[]): Point[] => {
    if (relativeSlope >= MIN_RELATIVE_SLOPE)
      return clipToHalfPlane(ring, (point) => getPlaneGap(plane, upperPlane, point) / relativeSlope);
    return getPlaneGap(plane, upperPlane, ring[0]) > (isUnderEarlierRoof ? -EDGE_TOLERANCE : EDGE_TOLERANCE)
      ? ring
      : [];
  };
  const [polygon, ...holes] = getRegionRings(region).map(clipRing);
  if (isClearlyOutside(polygon, upperPlane.region)) return [];
  return removeThinParts(intersectShapes([{ polygon, holes }], [upperPlane.region]));
}

/** Returns true if `part` reaches into the thickness of the roof above it. */
function touchesUpperRoof({ region, plane, upperPlane, upperDepth }: HiddenRoofPart): boolean {
  return region.polygon.some((point) => getPlaneGap(plane, upperPlane, point) < upperDepth - EDGE_TOLERANCE);
}

/** Returns true if the roof above `part` holds all of its `depth`, as a coplanar one does. */
function isInsideUpperRoof(
  { region, plane, upperPlane, upperDepth }: HiddenRoofPart,
  depth: number,
): boolean {
  const maxGap = Math.max(0, upperDepth - depth) + MAX_UNDERSIDE_STEP;
  return region.polygon.every((point) => getPlaneGap(plane, upperPlane, point) < maxGap);
}

function findPlanePairs(
  lower: RoofPlacement,
  upper: RoofPlacement,
  isUnderEarlierRoof: boolean,
): PlanePair[] {
  const eaveGap = upper.eaveElevation - lower.eaveElevation;
  return searchRoofPlanes(upper.surface.planes, lower.surface.bounds).flatMap((sourcePlane) => {
    const upperPlane = { ...sourcePlane, originRise: sourcePlane.originRise + eaveGap };
    return searchRoofPlanes(lower.surface.planes, getBounds(upperPlane.region.polygon)).map((plane) => ({
      plane,
      upperPlane,
      upperDepth: upper.depth,
      isUnderEarlierRoof,
    }));
  });
}

const getPartsBelow = memoizeByReference((pair: PlanePair): HiddenRoofPart[] =>
  findRegionsBelow(pair.plane.region, pair).map((region) => ({ ...pair, region })),
);

/**
 * Where two roofs meet, each one hides what lies beneath it within its outline. Its overhang hides only an overhang
 * that runs into it, or a slab that lies inside it, so a lower roof still reaches the wall under a verge.
 */
function selectHiddenParts(
  partsBelow: HiddenRoofPart[],
  lower: RoofPlacement,
  upper: RoofPlacement,
): HiddenRoofPart[] {
  const upperOutline = getOutlineRegion(upper.roof);
  const exposedOutline = subtractShapes([getOutlineRegion(lower.roof)], [upperOutline]);
  return partsBelow.flatMap((part) => {
    if (isInsideUpperRoof(part, lower.depth)) return part;
    const regions = touchesUpperRoof(part)
      ? subtractShapes([part.region], exposedOutline)
      : intersectShapes([part.region], [upperOutline]);
    return removeThinParts(regions).map((region) => ({ ...part, region }));
  });
}

/**
 * Skips each plane above that would hide nothing new. The nearest roofs hide the most and come first, so the time
 * grows with the number of visible parts instead of the number of pairs.
 */
const findHiddenParts = memoizeByReference(
  ([lower, ...neighbors]: RoofPlacement[], earlierCount: number): HiddenRoofPart[] => {
    const getCenterDistance = ({ surface }: RoofPlacement): number =>
      getDistance(getBoundsCenter(surface.bounds), getBoundsCenter(lower.surface.bounds));
    const sortedNeighbors = [...neighbors].sort((a, b) => getCenterDistance(a) - getCenterDistance(b));
    const visibleRegions = new Map(lower.surface.planes.map((plane) => [plane, [plane.region]]));
    const hidesVisibleRegion = (pair: PlanePair): boolean =>
      visibleRegions.get(pair.plane)?.some((region) => findRegionsBelow(region, pair).length > 0) ?? false;

    const hiddenParts: HiddenRoofPart[] = [];
    for (const upper of sortedNeighbors) {
      const pairs = findPlanePairs(lower, upper, neighbors.indexOf(upper) < earlierCount);
      const hidingPairs = pairs.filter(hidesVisibleRegion);
      // Roofs that do not touch hide nothing.
      if (hidingPairs.length === 0 || !pairs.some((pair) => getPartsBelow(pair).some(touchesUpperRoof)))
        continue;
      const parts = selectHiddenParts(
        hidingPairs.flatMap((pair) => getPartsBelow(pair)),
        lower,
        upper,
      );
      groupItems(parts, (part) => part.plane).forEach((planeParts, plane) =>
        visibleRegions.set(plane, subtractHiddenParts(visibleRegions.get(plane) ?? [], planeParts)),
      );
      hiddenParts.push(...parts);
      if ([...visibleRegions.values()].every((regions) => regions.length === 0)) break;
    }
    return internArray(hiddenParts);
  },
);

/** Returns the parts of a roof that the other roofs among `floorPlacements` hide. The array is a valid cache key. */
export function getHiddenRoofParts(
  placement: RoofPlacement,
  floorPlacements: RoofPlacement[],
): HiddenRoofPart[] {
  const ownIndex = floorPlacements.findIndex(({ roof }) => roof.id === placement.roof.id);
  const isNeighbor = ({ surface }: RoofPlacement, index: number): boolean =>
    index !== ownIndex && doBoundsIntersect(placement.surface.bounds, surface.bounds);
  return findHiddenParts(
    internArray([placement, ...floorPlacements.filter(isNeighbor)]),
    floorPlacements.slice(0, ownIndex).filter(isNeighbor).length,
  );
}

/** Returns `regions` without the area of `hiddenParts`. */
export function subtractHiddenParts(regions: Region[], hiddenParts: HiddenRoofPart[]): Region[] {
  if (hiddenParts.length === 0) return regions;
  const hiddenRegions = hiddenParts.map((part) => part.region);
  return removeThinParts(subtractShapes(regions, hiddenRegions));
}
