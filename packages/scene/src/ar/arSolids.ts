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

function moveFace(face: Face, movePoint: (point: Point3) => Point3): Face {
  return {
    ...face,
    vertices: face.vertices.map(movePoint),
    holes: face.holes?.map((hole) => hole.map(movePoint)),
  };
}

function applyLeafMotion(face: Face, motion: LeafMotion): Face {
  if (motion.type === 'translation') return moveFace(face, (point) => offsetPoint3(point, motion.offset, 1));
  const rotateInPlan = (point: Point3, center?: Point): Point3 =>
    toPoint3(rotatePoint(toPlanPoint(point), motion.degrees, center), point[2]);
  return {
    ...moveFace(face, (point) => rotateInPlan(point, motion.pivot)),
    normals: face.normals?.map((normal) => rotateInPlan(normal)),
    textureAxis: face.textureAxis && rotateInPlan(face.textureAxis),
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
