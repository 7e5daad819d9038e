import { internArray, memoizeByReference } from '../../foundation/caches/referenceCache';
import { expandBounds, getBounds, isPointInBounds } from '../../foundation/math/bounds';
import { applyOffsets, subtractShapes } from '../../foundation/math/clipping';
import { findMinimum } from '../../foundation/math/collections';
import type { Bounds, Point, Point3, Region } from '../../foundation/math/point';
import { getRegionDistance, getRegionRings } from '../../foundation/math/polygon';
import { clipToHalfPlane } from '../../foundation/math/regionEdges';
import { TOLERANCE } from '../../foundation/math/scalar';
import { getVectorLength } from '../../foundation/math/vector';
import { getFloorEntities } from '../../model/queries/entities';
import { getFloor } from '../../model/queries/floorQueries';
import type { Project } from '../../model/schemas/projectSchema';
import type { Roof } from '../../model/schemas/roofSchema';
import { type PlacedRoof, getPlacedRoof } from '../roofs/placedRoof';
import { getRoofPlacements, getUndersideElevation } from '../roofs/roofPlacement';

/** A plane that is not vertical, as heights above a floor. */
export interface HeightPlane {
  /** At the plan origin. */
  originHeight: number;
  gradient: Point;
}

/** One planar part of the underside of a roof, with heights above the roof's floor. */
export interface RoofUnderside {
  roof: Roof;
  plane: HeightPlane;
  region: Region;
  bounds: Bounds;
}

export function getPlaneHeight({ originHeight, gradient }: HeightPlane, point: Point | Point3): number {
  return originHeight + gradient[0] * point[0] + gradient[1] * point[1];
}

const createUndersides = memoizeByReference(
  (placedRoof: PlacedRoof, floorElevation: number): RoofUnderside[] =>
    placedRoof.geometry.planes.map((roofPlane) => {
      const getHeight = (point: Point): number =>
        getUndersideElevation(placedRoof, roofPlane, point) - floorElevation;
      const originHeight = getHeight([0, 0]);
      return {
        roof: placedRoof.roof,
        plane: {
          originHeight,
          gradient: [getHeight([1, 0]) - originHeight, getHeight([0, 1]) - originHeight],
        },
        region: roofPlane.region,
        bounds: expandBounds(getBounds(roofPlane.region.polygon), TOLERANCE),
      };
    }),
);

/** Returns the undersides of the roofs of a floor. The array is a valid cache key. */
export const getRoofUndersides = memoizeByReference((project: Project, floorId: string): RoofUnderside[] =>
  internArray(
    getFloorEntities(project.roofs, floorId).flatMap((roof) =>
      createUndersides(getPlacedRoof(project, roof), getFloor(project, floorId).elevation),
    ),
  ),
);

/** Returns the height above a floor below which none of its roofs reaches within its outline. */
export const getLowestRoofBase = memoizeByReference((project: Project, floorId: string): number =>
  getRoofPlacements(project, floorId).reduce(
    (height, { baseHeight }) => Math.min(height, baseHeight),
    Infinity,
  ),
);

/** Returns the highest of the `undersides` over `point`. */
export function findUndersideAt(undersides: RoofUnderside[], point: Point): RoofUnderside | undefined {
  return findMinimum(
    undersides.filter(
      ({ bounds, region }) => isPointInBounds(point, bounds) && getRegionDistance(point, region) < TOLERANCE,
    ),
    ({ plane }) => -getPlaneHeight(plane, point),
  );
}

/** Returns the height above a floor of the underside of its roof at `point`, or Infinity if it has none there. */
export function getRoofHeightAt(project: Project, floorId: string, point: Point): number {
  const underside = findUndersideAt(getRoofUndersides(project, floorId), point);
  return underside ? getPlaneHeight(underside.plane, point) : Infinity;
}

/** Returns the areas in which the highest of `undersides` is lower than `height`. */
export const getRegionsBelowHeight = memoizeByReference(
  (undersides: RoofUnderside[], height: number): Region[] => {
    const clipRegions = (sign: number): Region[] =>
      undersides.map(({ plane, region }) => {
        const isLevel = getVectorLength(plane.gradient) < TOLERANCE;
        const limit = isLevel ? height - 2 * TOLERANCE : height;
        const [polygon, ...holes] = getRegionRings(region).map((ring) =>
          clipToHalfPlane(ring, (point) => sign * (getPlaneHeight(plane, point) - limit)),
        );
        return { polygon, holes };
      });
    // The offsets close the gaps that rounding leaves between adjacent planes.
    return applyOffsets(subtractShapes(clipRegions(-1), clipRegions(1)), [TOLERANCE, -TOLERANCE]);
  },
);
