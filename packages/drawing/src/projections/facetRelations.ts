import { getDotProduct3, sumBy, TOLERANCE } from '@atrio/engine';

import { type Facet, getPlaneDistance, isJoinery } from './facet';

const MIN_COPLANAR_COSINE = 0.9998;
/** Facets of a curved surface that meet at more than about 50° form a crease. */
const MIN_SMOOTH_COSINE = 0.64;

/** Returns true if no line separates the two facets where they meet. */
export function isSameSurface(a: Facet, b: Facet): boolean {
  if (a.face === b.face) return true;
  if (a.face.materialId !== b.face.materialId || (isJoinery(a.solid) && a.solid !== b.solid)) return false;
  const isCurved = a.face.normals ?? b.face.normals;
  return getDotProduct3(a.normal, b.normal) > (isCurved ? MIN_SMOOTH_COSINE : MIN_COPLANAR_COSINE);
}

/** Returns true if the facet has points on both sides of the plane of `other`. */
export function crossesPlane({ points }: Facet, other: Facet): boolean {
  let isBehind = false;
  let isInFront = false;
  for (let index = 0; index < points.length; index++) {
    const distance = getPlaneDistance(points[index], other);
    isBehind ||= distance < -TOLERANCE;
    isInFront ||= distance > TOLERANCE;
  }
  return isBehind && isInFront;
}

/** Returns true if the facet, which touches the plane of `other`, lies behind that plane. */
export function recedesFromPlane({ points }: Facet, other: Facet): boolean {
  return sumBy(points, (point) => getPlaneDistance(point, other)) < -2 * TOLERANCE;
}
