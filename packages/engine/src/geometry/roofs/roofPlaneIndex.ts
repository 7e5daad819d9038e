import RBush from 'rbush';

import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { getBounds } from '../../foundation/math/bounds';
import type { Bounds } from '../../foundation/math/point';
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
