import { addBox, addCylinder, asPrimary, FINISHES, type Finish, type Model, type Vec2 } from '../../../kit';

export const MODULE_PITCH = 0.071;
export const FACEPLATE_THUMBNAIL = { azimuth: 20, altitude: 10 };
const BORDER_WIDTH = 0.015;

/** Adds a plate for `moduleCount` modules. Its back is at y = 0 and its center at z = 0. */
export function addFaceplate(model: Model, moduleCount: number = 1): void {
  const size: Vec2 = [moduleCount * MODULE_PITCH + BORDER_WIDTH, MODULE_PITCH + BORDER_WIDTH];
  addPad(model, { size, depth: 0.009, material: asPrimary(FINISHES.white) });
}

interface ReliefOptions {
  /** x and z. */
  center?: Vec2;
  /** From the wall to the front. */
  depth: number;
  material: Finish;
}

export function addPad(
  model: Model,
  { size: [width, height], center: [x, z] = [0, 0], depth, material }: ReliefOptions & { size: Vec2 },
): void {
  addBox(model, {
    size: [width, depth, height],
    position: [x, -depth / 2, z - height / 2],
    bevel: 0.001,
    material,
  });
}

export function addDisc(
  model: Model,
  { radius, center: [x, z] = [0, 0], depth, material }: ReliefOptions & { radius: number },
): void {
  addCylinder(model, {
    radius,
    height: depth,
    segments: 16,
    position: [x, 0, z],
    rotation: [90, 0, 0],
    material,
  });
}
