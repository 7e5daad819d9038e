import { type Face, getDistance3, type Point3, triangulateFace } from '@atrio/engine';

/** A vertex lies on an edge if the path through it is at most this much longer, in meters. */
const MAX_DETOUR = 1e-10;

/** Splits the triangle `corners` at each of `vertices` that lies inside one of its edges. */
function splitTriangle(corners: number[], vertices: Point3[], candidates: number[]): number[] {
  for (let side = 0; side < 3; side++) {
    const [start, end, opposite] = [0, 1, 2].map((offset) => corners[(side + offset) % 3]);
    const length = getDistance3(vertices[start], vertices[end]);
    const inner = candidates.find((index) => {
      const startDistance = getDistance3(vertices[start], vertices[index]);
      if (startDistance === 0 || startDistance >= length) return false;
      return startDistance + getDistance3(vertices[index], vertices[end]) - length < MAX_DETOUR;
    });
    if (inner === undefined || inner === opposite) continue;
    const remaining = candidates.filter((index) => index !== inner);
    return [
      ...splitTriangle([start, inner, opposite], vertices, remaining),
      ...splitTriangle([inner, end, opposite], vertices, remaining),
    ];
  }
  return corners;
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
  const splitTriangles: number[] = [];
  for (let offset = 0; offset < triangles.length; offset += 3) {
    splitTriangles.push(...splitTriangle(triangles.slice(offset, offset + 3), vertices, candidates));
  }
  return { ...face, triangles: splitTriangles };
}
