import { addLoft, withTransform } from '../../kit';
import type { Finish, Model, PartOptions, Vec3 } from '../../kit';
import { createStar } from './shapes';

export const THATCH: Finish = { color: '#BFA064', material: 'matte', vertexVariation: 0.22 };
const LAYER_COUNT = 5;

/** Adds a cone of ragged, overlapping layers of straw. */
export function addThatch(model: Model, options: PartOptions & { radius: number; rise: number }): void {
  const { radius, rise, material } = options;
  const createRing = (ringRadius: number, z: number): Vec3[] =>
    createStar({ radius: ringRadius, innerRadius: ringRadius * 0.95, pointCount: 20 }).map(([x, y]) => [
      x,
      y,
      z + model.random(0, rise * 0.025),
    ]);
  withTransform(model, options, () => {
    for (let layer = 0; layer < LAYER_COUNT; layer++) {
      const bottom = layer / LAYER_COUNT;
      const top = (layer + 1.2) / LAYER_COUNT;
      addLoft(model, {
        sections: [
          createRing(radius * (1 - bottom), rise * bottom),
          createRing(radius * Math.max(0.02, 0.94 - top), rise * top),
        ],
        material,
      });
    }
  });
}
