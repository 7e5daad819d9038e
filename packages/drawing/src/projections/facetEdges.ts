import { getDistance3, getDotProduct3, type Point3, type Task } from '@atrio/engine';

import { getCoveredInterval, OUTLINE_TOLERANCE } from './convexPolygon';
import { getPlaneDistance } from './facet';
import { crossesPlane, isSameSurface } from './facetRelations';
import type { LinkedFacet } from './linkFacets';
import { interpolateViewPoint } from './viewPlane';

/** A side of `facet`, counter-clockwise, or the line along which it penetrates `twin`. */
export interface Edge {
  start: Point3;
  end: Point3;
  facet: LinkedFacet;
  /** The facet that meets `facet` along the whole edge. A silhouette has none. */
  twin: LinkedFacet | null;
  /** The facets that can hide the edge. */
  neighbors: LinkedFacet[];
}

/** Arbitrary factors of the coordinates in a hash. */
const HASH_FACTORS: Point3 = [73_856.093, 19_349.663, 83_492.791];
const FACETS_PER_STEP = 20;

function findPenetration(facet: LinkedFacet, twin: LinkedFacet): Edge | null {
  if (twin.maxDepth <= facet.minDepth || twin.minY >= facet.maxY || twin.maxY <= facet.minY) return null;
  if (!crossesPlane(facet, twin) || !crossesPlane(twin, facet) || isSameSurface(facet, twin)) return null;
  const { points } = facet;
  const distances = points.map((point) => getPlaneDistance(point, twin));
  const crossings: Point3[] = [];
  distances.forEach((distance, index) => {
    const nextIndex = (index + 1) % points.length;
    if (distance > 0 === distances[nextIndex] > 0) return;
    const ratio = distance / (distance - distances[nextIndex]);
    crossings.push(interpolateViewPoint(points[index], points[nextIndex], ratio));
  });
  const covered = getCoveredInterval(crossings[0], crossings[1], twin.halfPlanes);
  if (!covered) return null;
  return {
    start: interpolateViewPoint(crossings[0], crossings[1], covered.start),
    end: interpolateViewPoint(crossings[0], crossings[1], covered.end),
    facet,
    twin,
    neighbors: (facet.neighbors.length < twin.neighbors.length ? facet : twin).neighbors.filter(
      ({ face }) => face !== facet.face && face !== twin.face,
    ),
  };
}

/** Returns the sides of `facet` that `unpairedEdges` lacks, and becomes the twin of the others. */
function pairSides(facet: LinkedFacet, unpairedEdges: Map<number, Edge>): Edge[] {
  const { points, neighbors } = facet;
  const edges: Edge[] = [];
  for (let index = 0, start = points[points.length - 1]; index < points.length; start = points[index++]) {
    const end = points[index];
    const hash = Math.round(getDotProduct3(start, HASH_FACTORS) + getDotProduct3(end, HASH_FACTORS));
    const match = unpairedEdges.get(hash);
    if (match && getDistance3(match.start, end) + getDistance3(match.end, start) < OUTLINE_TOLERANCE) {
      match.twin = facet;
      unpairedEdges.delete(hash);
    } else {
      const edge: Edge = { start, end, facet, twin: null, neighbors };
      unpairedEdges.set(hash, edge);
      edges.push(edge);
    }
  }
  return edges;
}

/** Returns each side and each penetration of `facets` once. */
export function* collectEdges(facets: LinkedFacet[]): Task<Edge[]> {
  const unpairedEdges = new Map<number, Edge>();
  const edges: Edge[] = [];
  for (let index = 0; index < facets.length; index++) {
    const facet = facets[index];
    edges.push(...pairSides(facet, unpairedEdges));
    facet.neighbors.forEach((neighbor) => {
      const penetration =
        neighbor.index > facet.index && !neighbor.isCovered && findPenetration(facet, neighbor);
      if (penetration) edges.push(penetration);
    });
    if (index % FACETS_PER_STEP === 0) yield index / facets.length;
  }
  return edges;
}
