import { getArcDistance, getArcLength, type Arc } from '../../foundation/math/arc';
import type { Point, Point3 } from '../../foundation/math/point';
import { sumBy, TOLERANCE } from '../../foundation/math/scalar';
import {
  getCrossProduct,
  getDirection,
  getDistance,
  getDotProduct,
  offsetPoint,
  subtractVectors,
} from '../../foundation/math/vector';
import { getFaceNormal } from '../solids/faces';
import type { Face } from '../solids/solid';
import { getWallSegment } from '../walls/wallAxis';
import type { WallGeometry } from '../walls/wallGeometry';

const MIN_SIDE_COSINE = 0.999;
/** The share of a joint face's own normal in its shading normals. It keeps their interpolation from reaching zero. */
const JOINT_NORMAL_WEIGHT = 0.05;

function getPlanPoints({ vertices, holes = [] }: Face): Point[] {
  return vertices.concat(...holes).map(([x, y]) => [x, y]);
}

/** Returns true if `face` lies between the chord `wall` and an adjacent chord of `arc`. */
function isJointFace(face: Face, { wall }: WallGeometry, arc: Arc): boolean {
  const [normalX, normalY, normalZ] = getFaceNormal(face);
  if (Math.abs(normalZ) > TOLERANCE) return false;
  const [corner] = getPlanPoints(face);
  return getWallSegment(wall).some((point) => {
    const planeDistance = getDotProduct([normalX, normalY], subtractVectors(point, corner));
    const arcDistance = getArcDistance(arc, point);
    return (
      Math.abs(planeDistance) < TOLERANCE &&
      arcDistance > TOLERANCE &&
      arcDistance < getArcLength(arc) - TOLERANCE
    );
  });
}

/** The edges of a hidden joint face pass the depth test, and show as seams unless they are shaded like the sides. */
function smoothJointFace(face: Face, arc: Arc): Face {
  const [normalX, normalY] = getFaceNormal(face);
  const points = getPlanPoints(face);
  const getRadialOffset = (point: Point): number => getDistance(arc.center, point) - arc.radius;
  // A vertex on the center line takes the side of its face, which is half of a divided joint.
  const meanOffset = sumBy(points, getRadialOffset) / points.length;
  const normals = points.map((point): Point3 => {
    const outwardSign = Math.sign(getRadialOffset(point) + meanOffset);
    const sideTarget = offsetPoint(point, getDirection(arc.center, point), outwardSign);
    const [x, y] = getDirection(point, offsetPoint(sideTarget, [normalX, normalY], JOINT_NORMAL_WEIGHT));
    return [x, y, 0];
  });
  return { ...face, normals };
}

/** Gives the side faces of a chord the normals and texture positions of `arc`, so that they continue across joints. */
export function smoothChordFaces(faces: Face[], geometry: WallGeometry, arc: Arc): Face[] {
  const { wall, direction } = geometry;
  return faces.map((face) => {
    if (isJointFace(face, geometry, arc)) return smoothJointFace(face, arc);
    const [normalX, normalY] = getFaceNormal(face);
    const leftCosine = getCrossProduct(direction, [normalX, normalY]);
    if (Math.abs(leftCosine) < MIN_SIDE_COSINE || face.normals || face.textureAxis) return face;
    const outwardSign = -Math.sign(leftCosine * arc.sweep);
    const faceRadius = arc.radius + (outwardSign * wall.thickness) / 2;
    const textureScale = (-Math.sign(leftCosine) * faceRadius) / arc.radius;
    const points = getPlanPoints(face);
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
