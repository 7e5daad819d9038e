import { getArcDistance, type Arc } from '../../foundation/math/arc';
import type { Point, Point3 } from '../../foundation/math/point';
import { getCrossProduct, getDirection } from '../../foundation/math/vector';
import { getFaceNormal } from '../solids/faces';
import type { Face } from '../solids/solid';
import type { WallGeometry } from '../walls/wallGeometry';

const MIN_SIDE_COSINE = 0.999;

/** Gives the side faces of a chord the normals and texture positions of `arc`, so that they continue across joints. */
export function smoothChordFaces(faces: Face[], { wall, direction }: WallGeometry, arc: Arc): Face[] {
  return faces.map((face) => {
    const [normalX, normalY] = getFaceNormal(face);
    const leftCosine = getCrossProduct(direction, [normalX, normalY]);
    if (Math.abs(leftCosine) < MIN_SIDE_COSINE || face.normals || face.textureAxis) return face;
    const outwardSign = -Math.sign(leftCosine * arc.sweep);
    const faceRadius = arc.radius + (outwardSign * wall.thickness) / 2;
    const textureScale = (-Math.sign(leftCosine) * faceRadius) / arc.radius;
    const points = face.vertices.concat(...(face.holes ?? [])).map(([x, y]): Point => [x, y]);
    return {
      ...face,
      normals: points.map((point): Point3 => {
        const [x, y] = getDirection(arc.center, point);
        return [outwardSign * x, outwardSign * y, 0];
      }),
      textureDistances: points.map((point) => textureScale * getArcDistance(arc, point)),
    };
  });
}
