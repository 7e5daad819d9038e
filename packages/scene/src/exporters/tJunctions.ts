import {
  type Face,
  getDistance3,
  offsetPoint3,
  type Point3,
  splitIntoBatches,
  subtractVectors3,
  sumBy,
  TOLERANCE,
  triangulateFace,
} from '@atrio/engine';

/** Distance in meters within which a vertex lies on an edge. It allows for floating-point error only. */
const MAX_EDGE_DISTANCE = 1e-9;

function isInsideEdge(vertex: Point3, start: Point3, end: Point3): boolean {
  for (let axis = 2; axis >= 0; axis--) {
    const isBeyondBothEnds = (vertex[axis] - start[axis]) * (vertex[axis] - end[axis]) > TOLERANCE;
    if (isBeyondBothEnds) return false;
  }
  const ratio = getDistance3(start, vertex) / getDistance3(start, end);
  if (!(ratio > 0 && ratio < 1)) return false;
  return getDistance3(vertex, offsetPoint3(start, subtractVectors3(end, start), ratio)) < MAX_EDGE_DISTANCE;
}

/** Splits the triangle `corners` at each of `candidates` that lies inside an edge. Both index `vertices`. */
function splitTriangle(corners: number[], vertices: Point3[], candidates: number[]): number[] {
  for (let side = 0; side < 3; side++) {
    const [start, end, opposite] = [0, 1, 2].map((offset) => corners[(side + offset) % 3]);
    const inner = candidates.find((index) => isInsideEdge(vertices[index], vertices[start], vertices[end]));
    if (inner === undefined) continue;
    const remaining = candidates.filter((index) => index !== inner);
    return [
      ...splitTriangle([start, inner, opposite], vertices, remaining),
      ...splitTriangle([inner, end, opposite], vertices, remaining),
    ];
  }
  return corners;
}

/** Returns a test for an edge of `triangles` that is neither shared by two of them nor a side of one of `rings`. */
function createOpenEdgeTest(
  triangles: readonly number[],
  rings: Point3[][],
): (start: number, end: number) => boolean {
  const vertexCount = sumBy(rings, (ring) => ring.length);
  const getEdgeKey = (start: number, end: number): number => start * vertexCount + end;
  const closedKeys = new Set<number>();
  for (const corners of splitIntoBatches(triangles, 3)) {
    corners.forEach((corner, side) => closedKeys.add(getEdgeKey(corners[(side + 1) % 3], corner)));
  }
  let ringStart = 0;
  for (const ring of rings) {
    ring.forEach((_, index) =>
      closedKeys.add(getEdgeKey(ringStart + index, ringStart + ((index + 1) % ring.length))),
    );
    ringStart += ring.length;
  }
  return (start, end) => !closedKeys.has(getEdgeKey(start, end));
}

/**
 * Returns `face` with triangles that use all of its vertices. The triangulator omits collinear vertices, which
 * leaves edges that a slicer reports as open.
 */
export function removeTJunctions(face: Face): Face {
  if (face.vertices.length <= 4 && !face.holes) return face;
  const holes = face.holes ?? [];
  const vertices = face.vertices.concat(...holes);
  const triangles = triangulateFace(face);
  const expectedTriangleCount = vertices.length + 2 * holes.length - 2;
  if (triangles.length === expectedTriangleCount * 3) return { ...face, triangles };

  const candidates = vertices.map((_, index) => index);
  const isOpenEdge = createOpenEdgeTest(triangles, [face.vertices, ...holes]);
  const splitTriangles = splitIntoBatches(triangles, 3).flatMap((corners) => {
    const isOpen = corners.some((corner, side) => isOpenEdge(corner, corners[(side + 1) % 3]));
    return isOpen ? splitTriangle(corners, vertices, candidates) : corners;
  });
  return { ...face, triangles: splitTriangles };
}
