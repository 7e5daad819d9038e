import { doBoundsIntersect, expandBounds, getBounds } from '../../foundation/math/bounds';
import type { Bounds, Region } from '../../foundation/math/point';
import { getOutwardNormal, getRegionEdges } from '../../foundation/math/regionEdges';
import type { Segment } from '../../foundation/math/segment';
import { getDirection, getDotProduct } from '../../foundation/math/vector';
import type { RoofType } from '../../model/schemas/roofSchema';
import { getPlaneGap, type HiddenRoofPart } from './hiddenRoofParts';
import type { RoofCoverage } from './roofCoverage';
import type { RoofPlane } from './roofPlanes';
import { EDGE_TOLERANCE, getSegmentOverlap, subtractOverlaps } from './segmentOverlap';

/** Water runs off an `eave`. A `verge` is any other free edge, and an `abutment` lies against an obstacle or a higher roof. */
export type RoofLineKind = 'ridge' | 'hip' | 'valley' | 'eave' | 'verge' | 'abutment';

export interface RoofLine {
  kind: RoofLineKind;
  segment: Segment;
  /** The plane to the left of `segment`. */
  plane: RoofPlane;
  /** The plane to the right of a ridge, hip or valley. */
  adjacentPlane?: RoofPlane;
  /** The part to the right of an abutment against a higher roof. */
  hiddenPart?: HiddenRoofPart;
}

/** An edge of a plane, of a hidden part, or else of the roof's boundary. */
interface RoofEdge {
  segment: Segment;
  bounds: Bounds;
  /** Infinity for an edge of no plane. */
  planeIndex: number;
  hiddenPart?: HiddenRoofPart;
  /** The edges with a higher `planeIndex` whose bounds intersect `bounds`. */
  neighbors: RoofEdge[];
}

/** Water runs off an edge that faces within 75° of the downhill direction. */
const MIN_EAVE_COSINE = 0.25;
/** Slopes that differ by less are equal. */
const SLOPE_TOLERANCE = 0.01;
/** Two roofs whose heights differ by more meters along their seam form a step. */
const MAX_VALLEY_GAP = 0.02;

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

/** Returns the line at which `plane` enters another roof. Their valley belongs to the later of the two roofs. */
function createJunctionLines(segment: Segment, plane: RoofPlane, hiddenPart: HiddenRoofPart): RoofLine[] {
  const { upperPlane, isUnderEarlierRoof } = hiddenPart;
  if (segment.some((point) => getPlaneGap(plane, upperPlane, point) > MAX_VALLEY_GAP))
    return [{ kind: 'abutment', segment, plane, hiddenPart }];
  return isUnderEarlierRoof ? createCreaseLines(segment, plane, upperPlane) : [];
}

function createEdges(region: Region, planeIndex: number, hiddenPart?: HiddenRoofPart): RoofEdge[] {
  return getRegionEdges(region).map((segment) => ({
    segment,
    bounds: expandBounds(getBounds(segment), EDGE_TOLERANCE),
    planeIndex,
    hiddenPart,
    neighbors: [],
  }));
}

/** Fills the `neighbors` of `edges` in one sweep along the x axis. */
function linkNeighbors(edges: RoofEdge[]): void {
  edges.sort((a, b) => a.bounds.minX - b.bounds.minX);
  edges.forEach((edge, edgeIndex) => {
    for (
      let index = edgeIndex + 1;
      index < edges.length && edges[index].bounds.minX <= edge.bounds.maxX;
      index++
    ) {
      const other = edges[index];
      if (edge.planeIndex === other.planeIndex || !doBoundsIntersect(edge.bounds, other.bounds)) continue;
      if (edge.planeIndex < other.planeIndex) edge.neighbors.push(other);
      else other.neighbors.push(edge);
    }
  });
}

/** Classifies the edges of `planes`. An edge that two planes share is returned once. */
export function computeRoofLines(
  type: RoofType,
  planes: RoofPlane[],
  coverage: Pick<RoofCoverage, 'regions' | 'abutments'>,
  hiddenParts: HiddenRoofPart[],
): RoofLine[] {
  const planeEdges = planes.flatMap(({ region }, planeIndex) => createEdges(region, planeIndex));
  linkNeighbors(
    planeEdges.concat(
      coverage.regions.flatMap((region) => createEdges(region, Infinity)),
      hiddenParts.flatMap((part) => createEdges(part.region, Infinity, part)),
    ),
  );

  const lines: RoofLine[] = [];
  for (const { segment, planeIndex, neighbors } of planeEdges) {
    const plane = planes[planeIndex];
    neighbors.forEach((other) => {
      const overlap = getSegmentOverlap(segment, other.segment);
      if (!overlap) return;
      if (other.hiddenPart) lines.push(...createJunctionLines(overlap, plane, other.hiddenPart));
      else if (other.planeIndex < Infinity)
        lines.push(...createCreaseLines(overlap, plane, planes[other.planeIndex]));
      else lines.push(...createBoundaryLines(overlap, plane, type, coverage.abutments));
    });
  }
  return lines;
}

/** Returns only the ridges, hips and valleys between `planes`. */
export function getCreaseLines(planes: RoofPlane[]): RoofLine[] {
  return computeRoofLines('hip', planes, { regions: [], abutments: [] }, []);
}
