import { type Skeleton, SkeletonBuilder, type Vector2d } from 'straight-skeleton';

import type { Point, Region } from '../math/point';
import {
  getPolygonArea,
  getRegionArea,
  getRegionRings,
  isSelfIntersecting,
  orientCounterClockwise,
  removeCollinearPoints,
} from '../math/polygon';
import { sumBy, TOLERANCE } from '../math/scalar';
import type { Segment } from '../math/segment';
import { getDirection, getLeftNormal, getUnitVector, offsetPoint } from '../math/vector';

/** The plan area that drains to one edge of an outline. */
export interface SkeletonFace {
  edge: Segment;
  /** Unit normal of `edge` that points into the outline. */
  uphill: Point;
  polygon: Point[];
}

const MAX_ATTEMPT_COUNT = 10;
const JITTER_DISTANCE = 0.0001;
/** Multiples of the golden angle never repeat, so no two vertices move in the same direction. */
const GOLDEN_ANGLE = 137.50776405;

export function createSkeletonFace(edge: Segment, polygon: Point[]): SkeletonFace {
  return { edge, uphill: getLeftNormal(getDirection(edge[0], edge[1])), polygon };
}

/** Returns the plan distance from the line through `face.edge` to `point`, positive uphill. */
export function getEdgeDistance({ edge, uphill }: SkeletonFace, point: Point): number {
  return (point[0] - edge[0][0]) * uphill[0] + (point[1] - edge[0][1]) * uphill[1];
}

function toPoint(vector: Vector2d): Point {
  return [vector.X, vector.Y];
}

function jitterRegion(region: Region, seed: number): Region {
  let vertexNumber = 0;
  const [polygon, ...holes] = getRegionRings(region).map((ring) =>
    ring.map((point) => {
      vertexNumber += 1;
      return offsetPoint(point, getUnitVector(GOLDEN_ANGLE * seed * vertexNumber ** 2), JITTER_DISTANCE);
    }),
  );
  return { polygon, holes };
}

/** Returns null if the library throws, or if its faces are not planar and simple or do not cover `region`. */
function computeVerifiedFaces(region: Region): SkeletonFace[] | null {
  let skeleton: Skeleton;
  try {
    const rings = getRegionRings(region).map((ring) => ring.map(([x, y]): [number, number] => [x, y]));
    skeleton = SkeletonBuilder.BuildFromGeoJSON([rings]);
  } catch {
    return null;
  }
  const faces: SkeletonFace[] = [];
  for (const { Edge: edge, Polygon: vertices } of skeleton.Edges) {
    const polygon = orientCounterClockwise(Array.from(vertices, toPoint));
    const face = createSkeletonFace([toPoint(edge.Begin), toPoint(edge.End)], polygon);
    const isPlanar = vertices.every(
      (vertex) =>
        Math.abs(getEdgeDistance(face, toPoint(vertex)) - (skeleton.Distances.get(vertex) ?? 0)) < TOLERANCE,
    );
    if (!isPlanar || isSelfIntersecting(removeCollinearPoints(polygon))) return null;
    faces.push(face);
  }
  const areaError = sumBy(faces, (face) => getPolygonArea(face.polygon)) - getRegionArea(region);
  return Math.abs(areaError) < TOLERANCE ? faces : null;
}

/**
 * Returns the faces of the straight skeleton of `region`, or null if every attempt fails.
 * The library mishandles simultaneous events, which a retry separates by moving each vertex 0.1 mm.
 */
export function computeSkeletonFaces(region: Region): SkeletonFace[] | null {
  let faces = computeVerifiedFaces(region);
  for (let seed = 1; !faces && seed < MAX_ATTEMPT_COUNT; seed++) {
    faces = computeVerifiedFaces(jitterRegion(region, seed));
  }
  return faces;
}
