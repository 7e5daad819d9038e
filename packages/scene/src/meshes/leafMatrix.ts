import { getLeftNormal, toPoint3, toRadians, type LeafMotion, type Point3 } from '@atrio/engine';
import { Matrix4 } from 'three';

import { toSceneVector } from '../coordinates';

const TILT_ANGLE = 90;

function createRotationMatrix(pivot: Point3, axis: Point3, degrees: number): Matrix4 {
  const center = toSceneVector(pivot);
  const rotation = new Matrix4().makeRotationAxis(toSceneVector(axis), toRadians(degrees));
  return rotation.setPosition(center.clone().sub(center.applyMatrix4(rotation)));
}

function createTranslationMatrix(offset: Point3, factor: number): Matrix4 {
  return new Matrix4().makeTranslation(toSceneVector(offset).multiplyScalar(factor));
}

/** Returns the scene transform of a door leaf, which is closed at a `ratio` of 0 and open at 1. */
export function getLeafMatrix(motion: LeafMotion, ratio: number): Matrix4 {
  switch (motion.type) {
    case 'translation':
      return createTranslationMatrix(motion.offset, ratio);
    case 'rotation':
      return createRotationMatrix(toPoint3(motion.pivot, 0), [0, 0, 1], motion.degrees * ratio);
    case 'tilt':
      return createTranslationMatrix(toPoint3(motion.direction, 0), motion.distance * ratio).multiply(
        createRotationMatrix(motion.pivot, toPoint3(getLeftNormal(motion.direction), 0), TILT_ANGLE * ratio),
      );
  }
}
