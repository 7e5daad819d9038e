import RBush from 'rbush';

import { getBounds } from '../math/bounds';
import type { Bounds, Point } from '../math/point';
import { isPointInRegion } from '../math/polygon';
import type { Project } from '../project/projectSchema';
import { memoizeByReference } from '../project/referenceCache';
import { getPlacedRoof, getSurfaceElevation } from './placedRoof';
import type { RoofGeometry } from './roofGeometry';
import type { RoofPlane } from './roofPlanes';

const getPlaneIndex = memoizeByReference(({ planes }: RoofGeometry) =>
  new RBush<Bounds & { plane: RoofPlane }>().load(
    planes.map((plane) => ({ ...getBounds(plane.region.polygon), plane })),
  ),
);

/** Returns the planes whose bounds intersect `bounds`. */
export function searchRoofPlanes(geometry: RoofGeometry, bounds: Bounds): RoofPlane[] {
  return getPlaneIndex(geometry)
    .search(bounds)
    .map(({ plane }) => plane);
}

/** Returns the elevation of the highest roof surface at `point` below `maxElevation`, or null if there is none. */
export function getRoofElevation(
  project: Project,
  point: Point,
  maxElevation: number = Infinity,
): number | null {
  const elevations = project.roofs
    .map((roof) => getPlacedRoof(project, roof))
    .flatMap((placedRoof) =>
      searchRoofPlanes(placedRoof.geometry, getBounds([point]))
        .filter((plane) => isPointInRegion(point, plane.region))
        .map((plane) => getSurfaceElevation(placedRoof, plane, point)),
    )
    .filter((elevation) => elevation < maxElevation);
  return elevations.length > 0 ? Math.max(...elevations) : null;
}
