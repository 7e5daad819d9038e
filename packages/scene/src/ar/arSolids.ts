import { type Face, getFloor, getFloorSolids, type Point3, type Project, type Solid } from '@atrio/engine';
import type { Matrix4 } from 'three';

import { toEnginePoint, toSceneVector } from '../coordinates';
import { createCeilingSolids } from '../meshes/ceilings';
import { getLeafMatrix } from '../meshes/leafMatrix';

function transformFace(face: Face, matrix: Matrix4): Face {
  const transformPoint = (point: Point3): Point3 => toEnginePoint(toSceneVector(point).applyMatrix4(matrix));
  const transformDirection = (vector: Point3): Point3 =>
    toEnginePoint(toSceneVector(vector).transformDirection(matrix));
  return {
    ...face,
    vertices: face.vertices.map(transformPoint),
    holes: face.holes?.map((hole) => hole.map(transformPoint)),
    normals: face.normals?.map(transformDirection),
    textureAxis: face.textureAxis && transformDirection(face.textureAxis),
  };
}

function openDoorLeaf(solid: Solid): Solid {
  if (!solid.motion) return solid;
  const matrix = getLeafMatrix(solid.motion, 1);
  return { ...solid, faces: solid.faces.map((face) => transformFace(face, matrix)) };
}

/** Returns the solids of a floor for a user who walks through it: with ceilings, and with every door open. */
export function getArSolids(project: Project, floorId: string): Solid[] {
  const ceilings = createCeilingSolids(project, getFloor(project, floorId));
  return getFloorSolids(project, floorId).map(openDoorLeaf).concat(ceilings);
}
