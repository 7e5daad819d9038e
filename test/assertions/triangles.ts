import { getDotProduct3, getFaceNormal, type Point3, type Solid, triangulateFace } from '@atrio/engine';

/** Returns the triangles that do not have the winding of their face. A correct triangulation has none. */
export function findReversedTriangles(solids: Solid[]): Point3[][] {
  return solids
    .flatMap((solid) => solid.faces)
    .flatMap((face) => {
      const faceVertices = face.vertices.concat(...(face.holes ?? []));
      const corners = triangulateFace(face).map((index) => faceVertices[index]);
      const triangles = Array.from({ length: corners.length / 3 }, (_, index) =>
        corners.slice(3 * index, 3 * index + 3),
      );
      return triangles.filter(
        (vertices) => getDotProduct3(getFaceNormal({ vertices }), getFaceNormal(face)) < 0,
      );
    });
}
