import {
  areParallel,
  getDirection,
  getDistance,
  getPolygonEdges,
  getSegmentDistance,
  orientCounterClockwise,
  TOLERANCE,
  type Point,
} from '@atrio/engine';

import type { WallStyle } from './wallStyle';

interface OutlinedRoom {
  outline: Point[];
  isOutdoor: boolean;
  /** The style of the edges that face the open air. */
  boundaryStyle: WallStyle;
}

interface Edge {
  start: Point;
  end: Point;
}

export interface StyledEdge extends Edge {
  style: WallStyle;
}

function isSamePoint(a: Point, b: Point): boolean {
  return getDistance(a, b) < TOLERANCE;
}

/** Returns the counter-clockwise edges of `outline`, split at each of `corners` that lies on one. */
function splitOutline(outline: Point[], corners: Point[]): Edge[] {
  return getPolygonEdges(orientCounterClockwise(outline)).flatMap(([start, end]) => {
    const points = corners
      .filter((corner) => getSegmentDistance(corner, start, end) < TOLERANCE)
      .sort((a, b) => getDistance(start, a) - getDistance(start, b));
    return points
      .slice(1)
      .map((point, index) => ({ start: points[index], end: point }))
      .filter((edge) => !isSamePoint(edge.start, edge.end));
  });
}

function isContinuation(edge: StyledEdge, next: StyledEdge): boolean {
  return (
    edge.style === next.style &&
    isSamePoint(edge.end, next.start) &&
    areParallel(getDirection(edge.start, edge.end), getDirection(next.start, next.end))
  );
}

function mergeCollinearEdges(edges: StyledEdge[]): StyledEdge[] {
  const findRunEnd = (edge: StyledEdge): Point => {
    const next = edges.find((other) => isContinuation(edge, other));
    return next ? findRunEnd(next) : edge.end;
  };
  return edges
    .filter((edge) => !edges.some((other) => isContinuation(other, edge)))
    .map((edge) => ({ ...edge, end: findRunEnd(edge) }));
}

/** Returns true for exactly one of an edge and its reverse. */
function isAscending({ start, end }: Edge): boolean {
  return Math.abs(end[0] - start[0]) < TOLERANCE ? end[1] > start[1] : end[0] > start[0];
}

/** Returns the fewest walls that enclose `rooms`. An edge that two indoor rooms share gets `partitionStyle`. */
export function getRoomWalls(rooms: OutlinedRoom[], partitionStyle: WallStyle): StyledEdge[] {
  const corners = rooms.flatMap((room) => room.outline);
  const edges = rooms.flatMap((room) =>
    splitOutline(room.outline, corners).map((edge) => ({ ...edge, room })),
  );
  const styledEdges = edges.flatMap(({ room, ...edge }) => {
    const neighbor = edges.find(
      ({ start, end }) => isSamePoint(start, edge.end) && isSamePoint(end, edge.start),
    )?.room;
    if (!neighbor) return { ...edge, style: room.boundaryStyle };
    if (room.isOutdoor !== neighbor.isOutdoor)
      return room.isOutdoor ? [] : { ...edge, style: room.boundaryStyle };
    return isAscending(edge) ? { ...edge, style: room.isOutdoor ? room.boundaryStyle : partitionStyle } : [];
  });
  return mergeCollinearEdges(styledEdges);
}
