import type { Point, Point3, Region } from '../../foundation/math/point';
import { triangulateRings } from '../../foundation/math/triangulation';
import type { Face } from './solid';

const TRIANGLE_INDICES = [0, 1, 2];
const QUAD_INDICES = [0, 1, 2, 0, 2, 3];
const FLIPPED_QUAD_INDICES = [1, 2, 3, 1, 3, 0];

/** Returns the outward unit normal of `face`, from the cross products of the diagonals of a fan of quads. */
export function getFaceNormal({ vertices }: Pick<Face, 'vertices'>): Point3 {
  const origin = vertices[0];
  let x = 0;
  let y = 0;
  let z = 0;
  for (let index = 2; index < vertices.length; index += 2) {
    const previous = vertices[index - 1];
    const current = vertices[index];
    const next = vertices[(index + 1) % vertices.length];
    const ax = current[0] - origin[0];
    const ay = current[1] - origin[1];
    const az = current[2] - origin[2];
    const bx = next[0] - previous[0];
    const by = next[1] - previous[1];
    const bz = next[2] - previous[2];
    x += ay * bz - az * by;
    y += az * bx - ax * bz;
    z += ax * by - ay * bx;
  }
  const length = Math.sqrt(x * x + y * y + z * z);
  return length === 0 ? [0, 0, 1] : [x / length, y / length, z / length];
}

/** Returns true if vertices `b` and `d` of a planar quad lie on opposite sides of the diagonal `a`–`c`. */
function isInteriorDiagonal(a: Point3, b: Point3, c: Point3, d: Point3): boolean {
  const bx = b[0] - a[0];
  const by = b[1] - a[1];
  const bz = b[2] - a[2];
  const cx = c[0] - a[0];
  const cy = c[1] - a[1];
  const cz = c[2] - a[2];
  const dx = d[0] - a[0];
  const dy = d[1] - a[1];
  const dz = d[2] - a[2];
  // (b × c) · (c × d) ≥ 0, expanded by the Binet–Cauchy identity.
  return (
    (bx * cx + by * cy + bz * cz) * (cx * dx + cy * dy + cz * dz) >=
    (bx * dx + by * dy + bz * dz) * (cx * cx + cy * cy + cz * cz)
  );
}

/** Returns the two coordinate axes in which a face with `normal` appears counter-clockwise and largest. */
export function getProjectionAxes(normal: Point3): [number, number] {
  const magnitudes = normal.map(Math.abs);
  const normalAxis = magnitudes.indexOf(Math.max(...magnitudes));
  const firstAxis = (normalAxis + 1) % 3;
  const secondAxis = (normalAxis + 2) % 3;
  return normal[normalAxis] > 0 ? [firstAxis, secondAxis] : [secondAxis, firstAxis];
}

/** Returns triangles with the winding of `face`, as index triples into its `vertices` followed by its `holes`. */
export function triangulateFace(face: Face): readonly number[] {
  const { vertices, holes, triangles } = face;
  if (triangles) return triangles;
  if (!holes?.length) {
    if (vertices.length === 3) return TRIANGLE_INDICES;
    if (vertices.length === 4) {
      return isInteriorDiagonal(vertices[0], vertices[1], vertices[2], vertices[3])
        ? QUAD_INDICES
        : FLIPPED_QUAD_INDICES;
    }
  }
  const axes = getProjectionAxes(getFaceNormal(face));
  return triangulateRings(holes ? [vertices].concat(holes) : [vertices], axes[0], axes[1]);
}

export function getFaceRings(face: Face): Point3[][] {
  return [face.vertices, ...(face.holes ?? [])];
}

/** Returns `triangles` with the opposite winding, for a face in which each of `rings` is reversed. */
function reverseTriangles(triangles: readonly number[], rings: Point3[][]): number[] {
  const reversedIndices: number[] = [];
  for (const ring of rings) {
    const lastIndex = reversedIndices.length + ring.length - 1;
    ring.forEach((_, index) => reversedIndices.push(lastIndex - index));
  }
  return triangles.map((index) => reversedIndices[index]).reverse();
}

/** Returns `face` as seen from its other side. */
export function reverseFace(face: Face): Face {
  return {
    ...face,
    vertices: [...face.vertices].reverse(),
    holes: face.holes?.map((hole) => [...hole].reverse()),
    triangles: face.triangles && reverseTriangles(face.triangles, getFaceRings(face)),
  };
}

/** Returns the face whose vertices are the images of the points of `region` under `toVertex`. */
export function createRegionFace(
  region: Region,
  materialId: string,
  toVertex: (point: Point) => Point3,
): Face {
  const vertices = region.polygon.map(toVertex);
  if (region.holes.length === 0) return { materialId, vertices };
  return { materialId, vertices, holes: region.holes.map((hole) => hole.map(toVertex)) };
}
