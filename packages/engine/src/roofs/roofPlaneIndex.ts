import RBush from 'rbush';

import { getBounds } from '../math/bounds';
import type { Bounds } from '../math/point';
import { memoizeByReference } from '../project/referenceCache';
import type { RoofPlane } from './roofPlanes';

const getPlaneIndex = memoizeByReference((planes: RoofPlane[]) =>
  new RBush<Bounds & { plane: RoofPlane }>().load(
    planes.map((plane) => ({ ...getBounds(plane.region.polygon), plane })),
  ),
);

/** Returns the `planes` whose bounds intersect `bounds`. */
export function searchRoofPlanes(planes: RoofPlane[], bounds: Bounds): RoofPlane[] {
  return getPlaneIndex(planes)
    .search(bounds)
    .map(({ plane }) => plane);
}
