import { mergeBounds, type Task, TOLERANCE } from '@atrio/engine';

import { arePointsInside, createHalfPlanes, type HalfPlane } from './convexPolygon';
import { type Facet, getPlaneDistance } from './facet';

export interface LinkedFacet extends Facet {
  /** The position in the sweep. It orders the two facets of a pair. */
  index: number;
  halfPlanes: HalfPlane[];
  /** The other facets that can touch or hide this one. */
  neighbors: LinkedFacet[];
  /** True if one other facet hides all of this one. Its `neighbors` are then incomplete. */
  isCovered: boolean;
}

const FACETS_PER_STEP = 20;

function coversFacet(front: LinkedFacet, back: Facet): boolean {
  return (
    front.maxY + TOLERANCE > back.maxY &&
    front.minY - TOLERANCE < back.minY &&
    front.maxX + TOLERANCE > back.maxX &&
    front.minX - TOLERANCE < back.minX &&
    back.points.every((point) => getPlaneDistance(point, front) < -TOLERANCE) &&
    arePointsInside(back.points, front.halfPlanes)
  );
}

/** Links `facet` with those after it in `sortedFacets` whose bounds touch its own. */
function linkFollowingFacets(facet: LinkedFacet, sortedFacets: LinkedFacet[], isUpward: boolean): void {
  const minX = facet.minX - TOLERANCE;
  const maxX = facet.maxX + TOLERANCE;
  const minY = facet.minY - TOLERANCE;
  const maxY = facet.maxY + TOLERANCE;
  for (let index = facet.index + 1, count = sortedFacets.length; index < count; index++) {
    const other = sortedFacets[index];
    if (isUpward ? other.minY > maxY : other.minX > maxX) return;
    if (other.isCovered || other.minY > maxY || other.maxY < minY || other.minX > maxX || other.maxX < minX)
      continue;
    const front = facet.minDepth <= other.minDepth ? facet : other;
    const back = front === facet ? other : facet;
    back.isCovered = coversFacet(front, back);
    if (facet.isCovered) return;
    if (other.isCovered) continue;
    back.neighbors.push(front);
    if (back.minDepth <= front.maxDepth + TOLERANCE) front.neighbors.push(back);
  }
}

/** Sweeps `facets` along their longer extent to find their neighbors. Returns those that no other facet covers. */
export function* linkFacets(facets: Facet[]): Task<LinkedFacet[]> {
  const { minX, minY, maxX, maxY } = mergeBounds(facets);
  const isUpward = maxY - minY > maxX - minX;
  const sortedFacets: LinkedFacet[] = [];
  for (const facet of [...facets].sort((a, b) => (isUpward ? a.minY - b.minY : a.minX - b.minX))) {
    const index = sortedFacets.length;
    sortedFacets.push({
      index,
      halfPlanes: createHalfPlanes(facet.points),
      neighbors: [],
      isCovered: false,
      ...facet,
    });
    if (index % FACETS_PER_STEP === 0) yield 0;
  }
  for (const facet of sortedFacets) {
    if (!facet.isCovered) linkFollowingFacets(facet, sortedFacets, isUpward);
    if (facet.index % FACETS_PER_STEP === 0) yield facet.index / facets.length;
  }
  return sortedFacets.filter((facet) => !facet.isCovered);
}
