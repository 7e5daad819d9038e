import { type Face, getDotProduct3, getFaceNormal, type Point3, subtractVectors3 } from '@atrio/engine';
import type { BufferGeometry } from 'three';

/** A face is flat if the dot products of its vertex normals reach this value. */
const MIN_FLAT_COSINE = 0.9999;
/** Distance in meters by which a vertex may leave the plane of its face. Models store rounded positions. */
const MAX_PLANE_DISTANCE = 0.0002;

function toEnginePoints(values: ArrayLike<number>): Point3[] {
  const points: Point3[] = [];
  for (let index = 0; index < values.length; index += 3) {
    points.push([values[index], -values[index + 2], values[index + 1]]);
  }
  return points;
}

/** Returns true if the triangle `vertices` and `point` form a planar quad that does not cross itself. */
function formsPlanarQuad(vertices: Point3[], point: Point3): boolean {
  const normal = getFaceNormal({ vertices });
  return (
    Math.abs(getDotProduct3(normal, subtractVectors3(point, vertices[0]))) < MAX_PLANE_DISTANCE &&
    getDotProduct3(normal, getFaceNormal({ vertices: [vertices[0], vertices[2], point] })) > 0
  );
}

/** Returns the faces of `geometry`. Two consecutive triangles that form a planar quad become one face. */
export function createModelFaces(
  { attributes, index }: BufferGeometry,
  getMaterialId: (vertexIndex: number) => string,
): Face[] {
  const points = toEnginePoints(attributes.position.array);
  const vertexNormals = toEnginePoints(attributes.normal.array);
  const indices = index?.array ?? [];
  const faces: Face[] = [];
  for (let offset = 0; offset < indices.length; offset += 3) {
    const corners = [indices[offset], indices[offset + 1], indices[offset + 2]];
    const vertices = corners.map((corner) => points[corner]);
    const sharesDiagonal = indices[offset + 3] === corners[0] && indices[offset + 4] === corners[2];
    if (sharesDiagonal && formsPlanarQuad(vertices, points[indices[offset + 5]])) {
      corners.push(indices[offset + 5]);
      vertices.push(points[indices[offset + 5]]);
      offset += 3;
    }
    const normals = corners.map((corner) => vertexNormals[corner]);
    const isFlat = normals.every((normal) => getDotProduct3(normal, normals[0]) > MIN_FLAT_COSINE);
    faces.push({ materialId: getMaterialId(corners[0]), vertices, normals: isFlat ? undefined : normals });
  }
  return faces;
}
