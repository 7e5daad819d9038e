import { internArray, memoizeByReference } from '../../foundation/caches/referenceCache';
import { memoizeByValue } from '../../foundation/caches/valueCache';
import type { Point } from '../../foundation/math/point';
import { toRadians } from '../../foundation/math/scalar';
import { getFloorEntities } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import type { Roof } from '../../model/schemas/roofSchema';
import { getPlaneRise, MANSARD_LOWER_PITCH, type Slope } from './roofPlanes';
import { getRoofSupport, ROOF_THICKNESS, type RoofSupport } from './roofSupport';
import { computeRoofSurface, type RoofSurface } from './roofSurface';

/** A roof on its building, as if the building had no other roof. */
export interface RoofPlacement {
  roof: Roof;
  surface: RoofSurface;
  /** Height of the bearing above the roof's floor. */
  baseHeight: number;
  baseElevation: number;
  /** Bottom of the space under the roof that no room uses. It is above the base if the eaves reach below the ceilings. */
  atticElevation: number;
  /** Elevation of the upper surface at the lowest eave. */
  eaveElevation: number;
  /** Vertical distance from the upper surface to the underside. */
  depth: number;
  maxWallThickness: number;
}

/** Minimum vertical distance from the top of a thick wall to the roof's upper surface. */
const MIN_WALL_COVER = 0.04;

const placeRoof = memoizeByValue((roof: Roof, support: RoofSupport): RoofPlacement => {
  const { obstacles, floorElevation, baseHeight, atticHeight, maxWallThickness } = support;
  const baseElevation = floorElevation + baseHeight;
  const slope = Math.tan(toRadians(roof.pitch));
  const depth = ROOF_THICKNESS / Math.cos(toRadians(roof.pitch));
  const outlineRise = Math.max(depth, (slope * maxWallThickness) / 2 + MIN_WALL_COVER);
  // A mansard stands on a level soffit, because its steep overhang would otherwise hang over the windows.
  const eaveRise = roof.type === 'mansard' ? ROOF_THICKNESS : outlineRise - slope * roof.overhang;
  return {
    roof,
    surface: computeRoofSurface(roof, obstacles),
    baseHeight,
    baseElevation,
    atticElevation: floorElevation + atticHeight,
    eaveElevation: baseElevation + eaveRise,
    depth,
    maxWallThickness,
  };
});

/** Returns the same object for as long as `roof` and the parts of the building that it touches are unchanged. */
export function getRoofPlacement(project: Project, roof: Roof): RoofPlacement {
  return placeRoof(roof, getRoofSupport(project, roof));
}

export const getRoofPlacements = memoizeByReference((project: Project, floorId: string): RoofPlacement[] =>
  internArray(getFloorEntities(project.roofs, floorId).map((roof) => getRoofPlacement(project, roof))),
);

export function getSurfaceElevation(placement: RoofPlacement, plane: Slope, point: Point): number {
  return placement.eaveElevation + getPlaneRise(plane, point);
}

export function getUndersideElevation(placement: RoofPlacement, plane: Slope, point: Point): number {
  return plane.pitch === MANSARD_LOWER_PITCH
    ? placement.baseElevation
    : getSurfaceElevation(placement, plane, point) - (plane.depth ?? placement.depth);
}
