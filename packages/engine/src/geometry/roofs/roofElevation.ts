import { getBounds } from '../../foundation/math/bounds';
import type { Point } from '../../foundation/math/point';
import { isPointInRegion } from '../../foundation/math/polygon';
import type { Project } from '../../model/schemas/projectSchema';
import { getPlacedRoof } from './placedRoof';
import { getSurfaceElevation } from './roofPlacement';
import { searchRoofPlanes } from './roofPlaneIndex';

/** Returns the result of `getElevation` at `point` for each roof plane over it. */
export function getRoofElevations(
  project: Project,
  point: Point,
  getElevation: typeof getSurfaceElevation,
): number[] {
  return project.roofs
    .map((roof) => getPlacedRoof(project, roof))
    .flatMap((placedRoof) =>
      searchRoofPlanes(placedRoof.geometry.planes, getBounds([point]))
        .filter((plane) => isPointInRegion(point, plane.region))
        .map((plane) => getElevation(placedRoof, plane, point)),
    );
}

/** Returns the elevation of the highest roof surface at `point` below `maxElevation`, or null if there is none. */
export function getRoofElevation(
  project: Project,
  point: Point,
  maxElevation: number = Infinity,
): number | null {
  const elevations = getRoofElevations(project, point, getSurfaceElevation).filter(
    (elevation) => elevation < maxElevation,
  );
  return elevations.length > 0 ? Math.max(...elevations) : null;
}
