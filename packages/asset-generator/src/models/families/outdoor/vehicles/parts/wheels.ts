import {
  addBox,
  addCylinder,
  addLathe,
  addRod,
  addTorus,
  FINISHES,
  repeatRadially,
  withTransform,
} from '../../../../kit';
import type { Finish, Model, Vec3 } from '../../../../kit';

interface WheelOptions {
  radius: number;
  width: number;
  /** Position of the point that touches the ground. */
  position: Vec3;
  /** Rim radius divided by tire radius. */
  rimRatio?: number;
  rim?: Finish;
}

/** Runs `addParts` in a frame whose origin is the hub and whose z axis is the axle, pointing to +x. */
function withAxle(model: Model, radius: number, [x, y, z]: Vec3, addParts: () => void): void {
  withTransform(model, { position: [x, y, z + radius], rotation: [0, 90, 0] }, addParts);
}

/** Adds a wheel with five spokes on the side that faces +x. */
export function addWheel(model: Model, options: WheelOptions): void {
  const { radius, width, rimRatio = 0.68, rim = FINISHES.chrome } = options;
  const rimRadius = radius * rimRatio;
  const face = width / 2;
  withAxle(model, radius, options.position, () => {
    addCylinder(model, {
      radius,
      height: width,
      position: [0, 0, -face],
      bevel: width * 0.15,
      material: FINISHES.black,
    });
    addLathe(model, {
      profile: [
        [rimRadius, face],
        [rimRadius * 0.94, face + 0.015],
        [rimRadius * 0.82, face],
      ],
      material: rim,
    });
    repeatRadially(model, 5, () =>
      addBox(model, {
        size: [rimRadius * 0.9, rimRadius * 0.3, 0.014],
        position: [rimRadius * 0.45, 0, face],
        material: rim,
      }),
    );
  });
}

export function addWireWheel(model: Model, options: { radius: number; tireRadius: number; y: number }): void {
  const { radius, tireRadius, y } = options;
  const rimRadius = radius - 2 * tireRadius;
  withAxle(model, radius, [0, y, 0], () => {
    addTorus(model, {
      radius: radius - tireRadius,
      tubeRadius: tireRadius,
      segments: 20,
      tubeSegments: 5,
      material: FINISHES.black,
    });
    addTorus(model, {
      radius: rimRadius,
      tubeRadius: tireRadius * 0.55,
      segments: 20,
      tubeSegments: 3,
      material: FINISHES.chrome,
    });
    repeatRadially(model, 7, () =>
      addRod(model, {
        start: [-rimRadius, 0, 0],
        end: [rimRadius, 0, 0],
        radius: 0.004,
        segments: 3,
        capped: false,
        material: FINISHES.steel,
      }),
    );
    addCylinder(model, {
      radius: tireRadius * 1.3,
      height: 0.12,
      position: [0, 0, -0.06],
      segments: 8,
      material: FINISHES.steel,
    });
  });
}
