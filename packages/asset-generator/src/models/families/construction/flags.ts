import { addCylinder, addSphere, addSurface, FINISHES, withTransform } from '../../kit';
import type { Model, PartOptions } from '../../kit';

/** Adds a pole at the origin with a rippled flag of `width` that flies towards +x. */
export function addFlag(model: Model, options: PartOptions & { poleHeight: number; width: number }): void {
  const { poleHeight, width, material } = options;
  const poleRadius = width * 0.035;
  withTransform(model, options, () => {
    addCylinder(model, {
      radius: poleRadius,
      topRadius: poleRadius * 0.6,
      height: poleHeight,
      segments: 8,
      material: FINISHES.gray,
    });
    addSphere(model, {
      radius: poleRadius * 1.6,
      position: [0, 0, poleHeight],
      segments: 6,
      material: FINISHES.mustard,
    });
    addSurface(model, {
      segments: [8, 2],
      getPoint: (u, v) => [
        u * width,
        0.12 * width * u * Math.sin(9 * u + v),
        poleHeight - width * (0.06 + 0.62 * v + 0.1 * u * u),
      ],
      material,
    });
  });
}
