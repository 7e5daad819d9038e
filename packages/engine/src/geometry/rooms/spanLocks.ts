import type { Point } from '../../foundation/math/point';
import { getPolygonEdges } from '../../foundation/math/polygon';
import type { Segment } from '../../foundation/math/segment';
import {
  getCrossProduct,
  getDirection,
  getDistance,
  getDotProduct,
  getLeftNormal,
  interpolatePoint,
  offsetPoint,
  scaleVector,
  subtractVectors,
} from '../../foundation/math/vector';
import type { Room } from '../../model/schemas/roomSchema';
import { getLockedSegments, haveEqualVectors, LOCK_TOLERANCE } from './edgeLocks';

/** The overall size of a room between two parallel sides, such as its width into a bay. */
export interface Span {
  /** Continues the indices of the polygon's edges, so that an `EdgeRef` can refer to a span. */
  index: number;
  segment: Segment;
  length: number;
  /** The edges along each of the two sides, the longest one first. */
  sideEdgeIndices: number[][];
}

interface IndexedEdge {
  index: number;
  segment: Segment;
}

type RoomLocks = Pick<Room, 'lockedEdgeIndices' | 'lockedSpanLengths'>;

/** A shorter edge is not the side of a span. */
const MIN_SIDE_LENGTH = 0.4;
/** Unequal thicknesses leave a notch in a shallow corner, which reaches up to this far behind a side. */
const MAX_NOTCH_DEPTH = 0.2;
/** Orients and orders spans, so that resizing a room changes neither. No snapped wall is parallel or square to it. */
const REFERENCE_DIRECTION: Point = [1, 0.1];

function getAlignment(segment: Segment): number {
  return getDotProduct(getDirection(...segment), REFERENCE_DIRECTION);
}

/** Returns the outermost of the `edges` that face along `normal`, unless `polygon` continues behind them. */
function getSideEdges(polygon: Point[], edges: IndexedEdge[], normal: Point): IndexedEdge[] {
  const getPosition = (point: Point): number => getDotProduct(point, normal);
  const facingEdges = edges.filter(
    ({ segment: [start, end] }) =>
      Math.abs(getPosition(start) - getPosition(end)) < LOCK_TOLERANCE &&
      getCrossProduct(getDirection(start, end), normal) > 0,
  );
  const sidePosition = Math.min(...facingEdges.map(({ segment }) => getPosition(segment[0])));
  if (polygon.some((point) => getPosition(point) < sidePosition - MAX_NOTCH_DEPTH)) return [];
  return facingEdges.filter(({ segment }) => getPosition(segment[0]) < sidePosition + LOCK_TOLERANCE);
}

export function getSpans(polygon: Point[]): Span[] {
  const edges = getPolygonEdges(polygon)
    .map((segment, index) => ({ segment, index, length: getDistance(...segment) }))
    .filter(({ length }) => length >= MIN_SIDE_LENGTH)
    .sort((a, b) => b.length - a.length);
  const spans: Omit<Span, 'index'>[] = [];
  for (const edge of edges) {
    if (spans.some(({ sideEdgeIndices }) => sideEdgeIndices.flat().includes(edge.index))) continue;
    const normal = getLeftNormal(getDirection(...edge.segment));
    const [nearSide, farSide] = [1, -1].map((sign) =>
      getSideEdges(polygon, edges, scaleVector(normal, sign)),
    );
    if (nearSide[0] !== edge || farSide.length === 0) continue;
    const end = interpolatePoint(...farSide[0].segment, 0.5);
    const length = getDotProduct(subtractVectors(end, edge.segment[0]), normal);
    const start = offsetPoint(end, normal, -length);
    spans.push({
      segment: getAlignment([start, end]) > 0 ? [start, end] : [end, start],
      length,
      sideEdgeIndices: [nearSide, farSide].map((side) => side.map(({ index }) => index)),
    });
  }
  return spans
    .sort((a, b) => getAlignment(b.segment) - getAlignment(a.segment))
    .map((span, position) => ({ ...span, index: polygon.length + position }));
}

export function hasLength(span: Span, length: number): boolean {
  return Math.abs(span.length - length) < LOCK_TOLERANCE;
}

export function isSpanLocked({ lockedSpanLengths }: Room, span: Span): boolean {
  return lockedSpanLengths.some((length) => hasLength(span, length));
}

function measuresSpan([start, end]: Segment, { segment }: Span): boolean {
  return haveEqualVectors([start, end], segment) || haveEqualVectors([end, start], segment);
}

/** Returns the edges of `polygon` that have the length and the axis of `span`. */
export function getEqualEdgeIndices(polygon: Point[], span: Span): number[] {
  return getPolygonEdges(polygon).flatMap((edge, index) => (measuresSpan(edge, span) ? index : []));
}

/**
 * Adds to `keptEdgeIndices` the locks for each overall size that `previousRoom` had locked and `polygon` still has.
 * Such a lock passes between an edge and a span when a pier, a bay or a curve interrupts the edge or is removed.
 */
export function keepSpanLocks(polygon: Point[], keptEdgeIndices: number[], previousRoom: Room): RoomLocks {
  const locks: RoomLocks = { lockedEdgeIndices: [...keptEdgeIndices], lockedSpanLengths: [] };
  if (
    previousRoom.lockedSpanLengths.length === 0 &&
    keptEdgeIndices.length >= previousRoom.lockedEdgeIndices.length
  )
    return locks;

  const lockedSpans = getSpans(previousRoom.polygon).filter((span) => isSpanLocked(previousRoom, span));
  const lockedSegments = [...getLockedSegments(previousRoom), ...lockedSpans.map(({ segment }) => segment)];
  for (const span of getSpans(polygon)) {
    if (!lockedSegments.some((segment) => measuresSpan(segment, span))) continue;
    const edgeIndices = getEqualEdgeIndices(polygon, span);
    if (edgeIndices.length === 0) locks.lockedSpanLengths.push(span.length);
    else if (!edgeIndices.some((index) => keptEdgeIndices.includes(index)))
      locks.lockedEdgeIndices.push(...edgeIndices);
  }
  return locks;
}
