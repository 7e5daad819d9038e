import { type Face, getSignedArea, type Point, type Point3, rotatePoint } from '@atrio/engine';

import type { ColoredPolygon } from './PolygonPicture';

const DEFAULT_FORESHORTENING = 0.55;

/** Projects `faces`, which are ordered from back to front, and omits those that face away from the viewer. */
export function createAxonometricView(
  faces: Face[],
  viewAngle: number,
  getColor: (face: Face) => string,
  foreshortening: number = DEFAULT_FORESHORTENING,
): ColoredPolygon[] {
  const projectVertex = ([x, y, z]: Point3): Point => {
    const [viewX, viewY] = rotatePoint([x, y], viewAngle);
    return [viewX, viewY * foreshortening + z];
  };
  return faces
    .map((face) => ({
      outline: face.vertices.map(projectVertex),
      holes: face.holes?.map((hole) => hole.map(projectVertex)),
      color: getColor(face),
    }))
    .filter(({ outline }) => getSignedArea(outline) > 0);
}
