import { findMinimum } from '../../foundation/math/collections';
import type { Point } from '../../foundation/math/point';
import { getPolygonEdges } from '../../foundation/math/polygon';
import type { Segment } from '../../foundation/math/segment';
import {
  addVectors,
  getCrossProduct,
  getDirection,
  getDotProduct,
  getLeftNormal,
  getVectorLength,
  offsetPoint,
  scaleVector,
  subtractVectors,
} from '../../foundation/math/vector';

/** An edge of the outline. It moves along `normal` by one meter for each unit of time. */
interface Edge {
  segment: Segment;
  direction: Point;
  normal: Point;
  /** The vertices that start, or once started, a part of this edge. */
  startVertices: Vertex[];
  /** Maps each corner of the area that the edge sweeps to the next one, counter-clockwise. */
  nextCorners: Map<Point, Point>;
}

/** A corner of the shrinking outline. */
class Vertex {
  previous: Vertex = this;
  next: Vertex = this;
  readonly velocity: Point;
  /** Time at which the edge part from this vertex to `next` shrinks to a point. */
  collapseTime = Infinity;
  /** Times at which a reflex vertex crosses the lines of other edges, the earliest last. */
  crossings: { edge: Edge; time: number }[] = [];

  constructor(
    readonly origin: Point,
    readonly startTime: number,
    readonly incomingEdge: Edge,
    readonly outgoingEdge: Edge,
  ) {
    const bisector = addVectors(incomingEdge.normal, outgoingEdge.normal);
    this.velocity = scaleVector(bisector, 2 / getDotProduct(bisector, bisector));
  }

  getPosition(time: number): Point {
    return offsetPoint(this.origin, this.velocity, time - this.startTime);
  }

  getEventTime(): number {
    return Math.min(this.collapseTime, this.crossings.at(-1)?.time ?? Infinity);
  }
}

interface Wavefront {
  edges: Edge[];
  vertices: Set<Vertex>;
}

function addVertex({ edges, vertices }: Wavefront, vertex: Vertex): Vertex {
  const { origin, startTime, velocity, incomingEdge, outgoingEdge } = vertex;
  if (getCrossProduct(incomingEdge.direction, outgoingEdge.direction) < 0) {
    for (const edge of edges) {
      const distance = getDotProduct(edge.normal, subtractVectors(origin, edge.segment[0])) - startTime;
      const closingSpeed = 1 - getDotProduct(edge.normal, velocity);
      if (edge === incomingEdge || edge === outgoingEdge || distance < 0 || closingSpeed <= 0) continue;
      vertex.crossings.push({ edge, time: startTime + distance / closingSpeed });
    }
    vertex.crossings.sort((a, b) => b.time - a.time);
  }
  outgoingEdge.startVertices.push(vertex);
  vertices.add(vertex);
  return vertex;
}

/** Ends the path of `vertex` at `point`. The path separates the areas that its two edges sweep. */
function removeVertex({ vertices }: Wavefront, vertex: Vertex, point: Point): void {
  vertex.incomingEdge.nextCorners.set(vertex.origin, point);
  vertex.outgoingEdge.nextCorners.set(point, vertex.origin);
  vertices.delete(vertex);
}

function linkVertices(...chain: Vertex[]): void {
  chain.slice(1).forEach((end, index) => {
    const start = chain[index];
    const { direction } = start.outgoingEdge;
    const time = Math.max(start.startTime, end.startTime);
    const length = getDotProduct(direction, subtractVectors(end.getPosition(time), start.getPosition(time)));
    const shrinkSpeed = getDotProduct(direction, subtractVectors(start.velocity, end.velocity));
    start.collapseTime = shrinkSpeed > 0 ? time + length / shrinkSpeed : Infinity;
    start.next = end;
    end.previous = start;
  });
}

function collapseEdge(wavefront: Wavefront, start: Vertex): void {
  const { next: end, collapseTime: time } = start;
  // A vertex between opposite edges moves so fast that its position is imprecise.
  const slowerVertex = getVectorLength(start.velocity) < getVectorLength(end.velocity) ? start : end;
  const point = slowerVertex.getPosition(time);
  removeVertex(wavefront, start, point);
  removeVertex(wavefront, end, point);
  if (start.previous === end.next) {
    removeVertex(wavefront, end.next, point);
    return;
  }
  const mergedVertex = addVertex(wavefront, new Vertex(point, time, start.incomingEdge, end.outgoingEdge));
  linkVertices(start.previous, mergedVertex, end.next);
}

/** Splits the part of `edge` that the reflex `vertex` hits at `time`, unless it misses every part. */
function splitEdge(wavefront: Wavefront, vertex: Vertex, edge: Edge, time: number): void {
  const point = vertex.getPosition(time);
  const isBeforePoint = (other: Vertex): boolean =>
    getDotProduct(edge.direction, subtractVectors(point, other.getPosition(time))) > 0;
  const start = edge.startVertices.find((candidate) => {
    const isAdjacent = candidate === vertex.next || candidate.next === vertex.previous;
    return (
      wavefront.vertices.has(candidate) &&
      !isAdjacent &&
      isBeforePoint(candidate) &&
      !isBeforePoint(candidate.next)
    );
  });
  if (!start) return;
  const end = start.next;
  removeVertex(wavefront, vertex, point);
  linkVertices(
    vertex.previous,
    addVertex(wavefront, new Vertex(point, time, vertex.incomingEdge, edge)),
    end,
  );
  linkVertices(start, addVertex(wavefront, new Vertex(point, time, edge, vertex.outgoingEdge)), vertex.next);
}

function createEdge(segment: Segment): Edge {
  const direction = getDirection(...segment);
  return {
    segment,
    direction,
    normal: getLeftNormal(direction),
    startVertices: [],
    nextCorners: new Map([segment]),
  };
}

function getSweptPolygon({ segment, nextCorners }: Edge): Point[] {
  const corners = new Set<Point>();
  for (
    let corner: Point | undefined = segment[0];
    corner && !corners.has(corner);
    corner = nextCorners.get(corner)
  ) {
    corners.add(corner);
  }
  return [...corners];
}

/**
 * Moves all edges of `rings` to their left at equal speed until no area remains, and returns the polygon that
 * each one sweeps, in the order of the edges. The result is valid if no two events coincide.
 */
export function propagateWavefront(rings: Point[][]): Point[][] {
  const edgeRings = rings.map((ring) => getPolygonEdges(ring).map(createEdge));
  const wavefront: Wavefront = { edges: edgeRings.flat(), vertices: new Set() };
  for (const edges of edgeRings) {
    const vertices = edges.map((edge, index) =>
      addVertex(wavefront, new Vertex(edge.segment[1], 0, edge, edges[(index + 1) % edges.length])),
    );
    linkVertices(...vertices, vertices[0]);
  }

  const findNextVertex = (): Vertex | undefined =>
    findMinimum([...wavefront.vertices], (vertex) => vertex.getEventTime());
  for (let vertex = findNextVertex(); vertex; vertex = findNextVertex()) {
    const crossing = vertex.getEventTime() < vertex.collapseTime ? vertex.crossings.pop() : undefined;
    if (crossing) splitEdge(wavefront, vertex, crossing.edge, crossing.time);
    else collapseEdge(wavefront, vertex);
  }
  return wavefront.edges.map(getSweptPolygon);
}
