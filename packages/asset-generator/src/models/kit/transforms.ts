import { Euler, MathUtils, Matrix4, Quaternion, Vector3 } from 'three';
import type { Model, Vec3 } from './model';

/** Applied in the order scale, rotation, position. */
export interface Transform {
  position?: Vec3;
  /** Counter-clockwise degrees about the fixed x, y and z axes, in that order. */
  rotation?: Vec3;
  scale?: Vec3;
}

/** Applies `transform` to everything that `addParts` adds. Calls can be nested. */
export function withTransform(model: Model, transform: Transform, addParts: () => void): void {
  const { position = [0, 0, 0], rotation = [0, 0, 0], scale = [1, 1, 1] } = transform;
  const [angleX, angleY, angleZ] = rotation.map(MathUtils.degToRad);
  const quaternion = new Quaternion().setFromEuler(new Euler(angleX, angleY, angleZ, 'ZYX'));
  const parentTransform = model.transform;
  model.transform = new Matrix4()
    .compose(new Vector3(...position), quaternion, new Vector3(...scale))
    .premultiply(parentTransform);
  addParts();
  model.transform = parentTransform;
}

/** Adds the parts as given and again with x negated. */
export function mirrorX(model: Model, addParts: () => void): void {
  addParts();
  withTransform(model, { scale: [-1, 1, 1] }, addParts);
}

/** Adds the parts as given and again with y negated. */
export function mirrorY(model: Model, addParts: () => void): void {
  addParts();
  withTransform(model, { scale: [1, -1, 1] }, addParts);
}

/** Adds the parts in all four quadrants. */
export function mirrorXY(model: Model, addParts: () => void): void {
  mirrorX(model, () => mirrorY(model, addParts));
}

/** Adds the parts `count` times, at equal angles about the z axis. */
export function repeatRadially(model: Model, count: number, addParts: (index: number) => void): void {
  for (let index = 0; index < count; index++) {
    withTransform(model, { rotation: [0, 0, (360 * index) / count] }, () => addParts(index));
  }
}

/** Returns `count` evenly spaced values from `start` to `end` inclusive, or their mean if `count` is 1. */
export function spaceEvenly(count: number, start: number, end: number): number[] {
  if (count === 1) return [(start + end) / 2];
  return Array.from({ length: count }, (_, index) => MathUtils.lerp(start, end, index / (count - 1)));
}

/** Returns the centers of `count` equal cells that divide a span of `length` centered on 0. */
export function getCellCenters(count: number, length: number): number[] {
  return Array.from({ length: count }, (_, index) => ((index + 0.5) / count - 0.5) * length);
}
