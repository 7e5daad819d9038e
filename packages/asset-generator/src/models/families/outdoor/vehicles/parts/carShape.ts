import { MathUtils } from 'three';
import { createSymmetricOutline, type Finish, type Vec2, type Vec3 } from '../../../../kit';

export const WHEEL_ARCH_GAP = 0.05;

/** Longitudinal positions are meters behind the front bumper. */
export interface CarBody {
  length: number;
  width: number;
  /** [y, z] points along the hood, the base of the windows and the trunk. */
  beltline: Vec2[];
  wheelRadius: number;
  axles: number[];
  paint: Finish;
}

export function getBeltHeight({ beltline }: CarBody, y: number): number {
  const endIndex = Math.max(
    1,
    beltline.findIndex(([pointY]) => pointY >= y),
  );
  const [startY, startZ] = beltline[endIndex - 1];
  const [endY, endZ] = beltline[endIndex];
  return MathUtils.mapLinear(y, startY, endY, startZ, endZ);
}

export function getGroundClearance(body: CarBody): number {
  return body.wheelRadius * 0.6;
}

export function getHalfWidth({ length, width }: CarBody, y: number): number {
  const cornerRatio = Math.max(0, 1 - Math.min(y, length - y) / 0.45);
  return width / 2 - 0.22 * cornerRatio ** 3;
}

/** Returns the cross-section at `y`. It narrows at both bumpers and its bottom rises over the wheels. */
export function createBodySection(body: CarBody, y: number): Vec3[] {
  const { wheelRadius, axles } = body;
  const archRadius = wheelRadius + WHEEL_ARCH_GAP;
  const axleDistance = Math.min(...axles.map((axle) => Math.abs(axle - y)));
  const isOverWheel = axleDistance < archRadius - 0.001;
  const bottom = isOverWheel
    ? wheelRadius + Math.sqrt(archRadius ** 2 - axleDistance ** 2)
    : getGroundClearance(body);
  const top = Math.max(getBeltHeight(body, y), bottom + 0.09);
  const halfWidth = getHalfWidth(body, y);
  const waist = Math.max(bottom + 0.015, top * 0.6);
  const rightHalf: Vec2[] = [
    [halfWidth - 0.03, bottom],
    [halfWidth, waist],
    [halfWidth - 0.025, top - 0.06],
    [halfWidth - 0.11, top],
    [halfWidth * 0.4, top + 0.035],
  ];
  return createSymmetricOutline(rightHalf).map(([x, z]) => [x, y, z]);
}
