import { getBounds } from '../../foundation/math/bounds';
import type { Point } from '../../foundation/math/point';
import { isPointInRegion } from '../../foundation/math/polygon';
import type { Project } from '../../model/schemas/projectSchema';
import { getPlacedRoof, type PlacedRoof } from './placedRoof';
import { getSurfaceElevation } from './roofPlacement';
import { searchRoofPlanes } from './roofPlaneIndex';
import type { RoofPlane } from './roofPlanes';

/** Returns the planes of `placedRoof` that are over `point`. */
export function findRoofPlanesAt({ geometry }: PlacedRoof, point: Point): RoofPlane[] {
  return searchRoofPlanes(geometry.planes, getBounds([point])).filter((plane) =>
    isPointInRegion(point, plane.region),
  );
}

/** Returns the result of `getElevation` at `point` for each roof plane over it. */
export function getRoofElevations(
  project: Project,
  point: Point,
  getElevation: typeof getSurfaceElevation,
): number[] {
  return project.roofs
    .map((roof) => getPlacedRoof(project, roof))
    .flatMap((placedRoof) =>
      findRoofPlanesAt(placedRoof, point).map((plane) => getElevation(placedRoof, plane, point)),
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
