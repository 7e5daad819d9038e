import RBush from 'rbush';

import { expandBounds, getBounds } from '../math/bounds';
import type { Bounds } from '../math/point';
import type { Segment } from '../math/segment';
import { getDirection, getDotProduct } from '../math/vector';
import { getOutwardNormal, getRegionEdges } from '../math/regionEdges';
import type { RoofCoverage } from './roofCoverage';
import type { RoofPlane } from './roofPlanes';
import type { RoofType } from './roofSchema';
import { EDGE_TOLERANCE, getSegmentOverlap, subtractOverlaps } from './segmentOverlap';

/** Water runs off an `eave`. A `verge` is any other free edge, and an `abutment` lies against an obstacle. */
export type RoofLineKind = 'ridge' | 'hip' | 'valley' | 'eave' | 'verge' | 'abutment';

export interface RoofLine {
  kind: RoofLineKind;
  segment: Segment;
  /** The plane to the left of `segment`. */
  plane: RoofPlane;
  /** The plane to the right of a ridge, hip or valley. */
  adjacentPlane?: RoofPlane;
}

/** An edge of a plane, or of the roof's boundary if it has no `planeIndex`. */
interface IndexedEdge extends Bounds {
  segment: Segment;
  planeIndex?: number;
}

/** Water runs off an edge that faces within 75° of the downhill direction. */
const MIN_EAVE_COSINE = 0.25;
/** Slopes that differ by less are equal. */
const SLOPE_TOLERANCE = 0.01;

/** Returns the rise of `plane` for each meter to the right of `segment`. */
export function getCrossSlope(plane: RoofPlane, segment: Segment): number {
  return plane.slope * getDotProduct(plane.uphill, getOutwardNormal(segment));
}

function createCreaseLines(segment: Segment, plane: RoofPlane, adjacentPlane: RoofPlane): RoofLine[] {
  const slopeChange = getCrossSlope(adjacentPlane, segment) - getCrossSlope(plane, segment);
  if (Math.abs(slopeChange) < SLOPE_TOLERANCE) return [];
  const isLevel = Math.abs(getDotProduct(plane.uphill, getDirection(...segment))) < SLOPE_TOLERANCE;
  const convexKind = isLevel ? 'ridge' : 'hip';
  return [{ kind: slopeChange > 0 ? 'valley' : convexKind, segment, plane, adjacentPlane }];
}

function createBoundaryLines(
  edge: Segment,
  plane: RoofPlane,
  type: RoofType,
  abutments: Segment[],
): RoofLine[] {
  const overlaps = abutments
    .map((other) => getSegmentOverlap(edge, other))
    .filter((overlap) => overlap !== null);
  const freeSegments = subtractOverlaps(edge, overlaps);
  const isEave = type === 'flat' || -getDotProduct(plane.uphill, getOutwardNormal(edge)) > MIN_EAVE_COSINE;
  return [
    ...freeSegments.map((segment): RoofLine => ({ kind: isEave ? 'eave' : 'verge', segment, plane })),
    ...subtractOverlaps(edge, freeSegments).map((segment): RoofLine => ({
      kind: 'abutment',
      segment,
      plane,
    })),
  ];
}

/** Classifies the edges of `planes`. An edge that two planes share is returned once. */
export function computeRoofLines(type: RoofType, planes: RoofPlane[], coverage: RoofCoverage): RoofLine[] {
  const toIndexedEdge = (segment: Segment, planeIndex?: number): IndexedEdge => ({
    ...expandBounds(getBounds(segment), EDGE_TOLERANCE),
    segment,
    planeIndex,
  });
  const planeEdges = planes.map((plane, planeIndex) =>
    getRegionEdges(plane.region).map((segment) => toIndexedEdge(segment, planeIndex)),
  );
  const boundaryEdges = coverage.regions.flatMap(getRegionEdges).map((segment) => toIndexedEdge(segment));
  const edgeIndex = new RBush<IndexedEdge>().load([...planeEdges.flat(), ...boundaryEdges]);

  return planes.flatMap((plane, planeIndex) =>
    planeEdges[planeIndex].flatMap((edge) =>
      edgeIndex.search(edge).flatMap((other) => {
        if (other.planeIndex !== undefined && other.planeIndex <= planeIndex) return [];
        const overlap = getSegmentOverlap(edge.segment, other.segment);
        if (!overlap) return [];
        return other.planeIndex === undefined
          ? createBoundaryLines(overlap, plane, type, coverage.abutments)
          : createCreaseLines(overlap, plane, planes[other.planeIndex]);
      }),
    ),
  );
}
