import { findMinimum } from '../../foundation/math/collections';
import type { Point } from '../../foundation/math/point';
import { getRegionDistance } from '../../foundation/math/polygon';
import { TOLERANCE } from '../../foundation/math/scalar';
import { getFloor } from '../../model/queries/floorQueries';
import type { Project } from '../../model/schemas/projectSchema';
import type { Roof } from '../../model/schemas/roofSchema';
import type { UncutRoof } from './openingSites';
import { getUncutRoof } from './placedRoof';
import { getSurfaceElevation } from './roofPlacement';
import type { RoofPlane } from './roofPlanes';

export interface RoofSlope {
  roof: UncutRoof;
  plane: RoofPlane;
}

/** Returns the roofs of a floor and of the floors above it. */
export function getRoofsAbove(project: Project, floorId: string): Roof[] {
  const { index } = getFloor(project, floorId);
  return project.roofs.filter((roof) => getFloor(project, roof.floorId).index >= index);
}

export function getRoofSlopes(project: Project, roofs: Roof[]): RoofSlope[] {
  return roofs
    .map((roof) => getUncutRoof(project, roof))
    .flatMap((roof) => roof.uncutPlanes.map((plane) => ({ roof, plane })));
}

/** Returns the highest plane of `roofs` over `point`, regardless of their dormers. */
export function findRoofSlopeAt(project: Project, roofs: Roof[], point: Point): RoofSlope | undefined {
  return findMinimum(
    getRoofSlopes(project, roofs).filter(({ plane }) => getRegionDistance(point, plane.region) < TOLERANCE),
    ({ roof, plane }) => -getSurfaceElevation(roof, plane, point),
  );
}
