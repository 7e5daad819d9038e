import {
  type Face,
  getFloor,
  getFloorSolids,
  type LeafMotion,
  offsetPoint3,
  type Point,
  type Point3,
  type Project,
  rotatePoint,
  type Solid,
  toPlanPoint,
  toPoint3,
} from '@atrio/engine';

import { createCeilingSolids } from '../meshes/ceilings';

function applyLeafMotion(face: Face, motion: LeafMotion): Face {
  const rotateAround = (point: Point3, pivot?: Point): Point3 =>
    motion.type === 'rotation'
      ? toPoint3(rotatePoint(toPlanPoint(point), motion.degrees, pivot), point[2])
      : point;
  const movePoint = (point: Point3): Point3 =>
    motion.type === 'rotation' ? rotateAround(point, motion.pivot) : offsetPoint3(point, motion.offset, 1);
  return {
    ...face,
    vertices: face.vertices.map(movePoint),
    holes: face.holes?.map((hole) => hole.map(movePoint)),
    normals: face.normals?.map((normal) => rotateAround(normal)),
    textureAxis: face.textureAxis && rotateAround(face.textureAxis),
  };
}

function openDoorLeaf(solid: Solid): Solid {
  const { motion, faces } = solid;
  return motion ? { ...solid, faces: faces.map((face) => applyLeafMotion(face, motion)) } : solid;
}

/** Returns the solids of a floor for a user who walks through it: with ceilings, and with every door open. */
export function getArSolids(project: Project, floorId: string): Solid[] {
  const ceilings = createCeilingSolids(project, getFloor(project, floorId));
  return getFloorSolids(project, floorId).map(openDoorLeaf).concat(ceilings);
}
