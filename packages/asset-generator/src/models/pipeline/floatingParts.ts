import type { CatalogItem } from '@atrio/catalog';
import type { Box3 } from 'three';
import type { BuiltItem } from './buildItem';
import { getPartBounds } from './partGeometry';

const CONTACT_TOLERANCE = 0.002;
/** The tilted end of a splayed leg reaches slightly below the other feet. */
const FLOOR_TOLERANCE = 0.008;

function touchesMountingPlane(bounds: Box3, { mounting, footprint }: CatalogItem): boolean {
  if (mounting.type === 'wall') return bounds.max.y >= footprint.d / 2;
  if (mounting.type === 'ceiling') return bounds.max.z >= footprint.h;
  return bounds.min.z <= FLOOR_TOLERANCE;
}

/** Returns the bounds of the parts that no chain of touching bounding boxes links to the mounting plane. */
export function findFloatingParts({ item, parts }: BuiltItem): Box3[] {
  const partBounds = parts.map((part) => getPartBounds(part).expandByScalar(CONTACT_TOLERANCE));
  const supportedBounds = new Set(partBounds.filter((bounds) => touchesMountingPlane(bounds, item)));
  // Iteration over a Set also visits the values that are added during the loop.
  for (const support of supportedBounds) {
    for (const bounds of partBounds) {
      if (bounds.intersectsBox(support)) supportedBounds.add(bounds);
    }
  }
  return partBounds.filter((bounds) => !supportedBounds.has(bounds));
}
