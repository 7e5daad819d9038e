import type { Point, Region } from '../../foundation/math/point';
import {
  getPolygonArea,
  getRegionArea,
  getRegionRings,
  isSelfIntersecting,
} from '../../foundation/math/polygon';
import { getRegionEdges, removeSpikes } from '../../foundation/math/regionEdges';
import { sumBy, TOLERANCE } from '../../foundation/math/scalar';
import type { Segment } from '../../foundation/math/segment';
import { getDirection, getLeftNormal, getUnitVector, offsetPoint } from '../../foundation/math/vector';
import { propagateWavefront } from './wavefront';

/** The plan area that drains to one edge of an outline. */
export interface SkeletonFace {
  edge: Segment;
  /** Unit normal of `edge` that points into the outline. */
  uphill: Point;
  polygon: Point[];
}

const MAX_ATTEMPT_COUNT = 10;
const JITTER_DISTANCE = 1e-6;
/** Multiples of the golden angle never repeat, so no two vertices move in the same direction. */
const GOLDEN_ANGLE = 137.50776405;

export function createSkeletonFace(edge: Segment, polygon: Point[]): SkeletonFace {
  return { edge, uphill: getLeftNormal(getDirection(edge[0], edge[1])), polygon };
}

/** Returns the plan distance from the line through `face.edge` to `point`, positive uphill. */
export function getEdgeDistance({ edge, uphill }: SkeletonFace, point: Point): number {
  return (point[0] - edge[0][0]) * uphill[0] + (point[1] - edge[0][1]) * uphill[1];
}

function jitterRegion(region: Region, seed: number): Region {
  let vertexNumber = 0;
  const [polygon, ...holes] = getRegionRings(region).map((ring) =>
    ring.map((point) => {
      vertexNumber += 1;
      return offsetPoint(
        point,
        getUnitVector(GOLDEN_ANGLE * seed * vertexNumber ** 2),
        JITTER_DISTANCE * seed,
      );
    }),
  );
  return { polygon, holes };
}

function isPartition(polygons: Point[][], region: Region): boolean {
  const areaError = sumBy(polygons, getPolygonArea) - getRegionArea(region);
  return Math.abs(areaError) < TOLERANCE && !polygons.some(isSelfIntersecting);
}

/**
 * Returns the faces of the straight skeleton of `region`, or null if no attempt partitions it.
 * Each attempt moves the vertices by micrometers, which separates the simultaneous events of a regular outline.
 */
export function computeSkeletonFaces(region: Region): SkeletonFace[] | null {
  for (let seed = 1; seed <= MAX_ATTEMPT_COUNT; seed++) {
    const jitteredRegion = jitterRegion(region, seed);
    const polygons = propagateWavefront(getRegionRings(jitteredRegion));
    if (isPartition(polygons, jitteredRegion)) {
      return getRegionEdges(region).map((edge, index) =>
        createSkeletonFace(edge, removeSpikes(polygons[index])),
      );
    }
  }
  return null;
}
