import { findMinimum } from '../../foundation/math/collections';
import type { Point } from '../../foundation/math/point';
import {
  getPolygonDistance,
  getPolygonEdges,
  orientCounterClockwise,
  removeCollinearPoints,
} from '../../foundation/math/polygon';
import { getOutwardNormal } from '../../foundation/math/regionEdges';
import { roundToStep, TOLERANCE } from '../../foundation/math/scalar';
import type { Segment } from '../../foundation/math/segment';
import {
  getDirection,
  getDistance,
  getDotProduct,
  getUnitVector,
  interpolatePoint,
} from '../../foundation/math/vector';
import type { TerrainFeature } from '../../model/schemas/terrainFeatureSchema';

export type DirectedOutline = Pick<TerrainFeature, 'kind' | 'polygon' | 'direction'>;

/**
 * Returns the downhill unit vector of a slope or access ramp. Without a `direction`, a slope faces south and a
 * ramp descends through its edge nearest to one of `destinations`, or else through its shortest edge.
 */
export function getDownhillVector(feature: DirectedOutline, destinations: Point[][] = []): Point {
  if (feature.direction !== undefined) return getUnitVector(feature.direction);
  const getEdgeRank = (edge: Segment): number => {
    if (feature.kind === 'slope') return getOutwardNormal(edge)[1];
    // Rounded, so that the choice between equal edges is the same at any rotation.
    if (destinations.length === 0) return roundToStep(getDistance(...edge), TOLERANCE);
    const midpoint = interpolatePoint(...edge, 0.5);
    return roundToStep(
      Math.min(...destinations.map((destination) => getPolygonDistance(midpoint, destination))),
      TOLERANCE,
    );
  };
  const corners = removeCollinearPoints(orientCounterClockwise(feature.polygon));
  const lowEdge = findMinimum(getPolygonEdges(corners), getEdgeRank);
  return lowEdge ? getOutwardNormal(lowEdge) : [0, -1];
}

/** Returns the direction of the first edge of `polygon`, which rotates with it. */
export function getOutlineAxis(polygon: Point[]): Point {
  return getDirection(polygon[0], polygon[1]);
}

/** The extent of a polygon along its downhill direction. */
interface FeatureAxis {
  length: number;
  /** Returns 0 at the uphill end and 1 at the downhill end. */
  getDescentRatio: (point: Point) => number;
}

export function createFeatureAxis(points: Point[], downhill: Point): FeatureAxis {
  const distances = points.map((point) => getDotProduct(point, downhill));
  const startDistance = Math.min(...distances);
  const length = Math.max(Math.max(...distances) - startDistance, TOLERANCE);
  return { length, getDescentRatio: (point) => (getDotProduct(point, downhill) - startDistance) / length };
}
