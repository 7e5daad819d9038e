import { addBox, addTube, FINISHES, withTransform, type Model, type PartOptions } from '../../../kit';
import { addCoat, addHat, addScarf, addShoulderBag } from './outerwear';
import { createSidePath } from './outlines';

/** Adds a board with four hooks that hold a coat, a scarf, a hat and a bag. */
export function addHookRail(model: Model, options: PartOptions & { width: number }): void {
  const { width, material } = options;
  const hookPositions = [-0.24, 0.1, 0.24, 0.38].map((ratio) => ratio * width);
  const [coatX, scarfX, hatX, bagX] = hookPositions;
  withTransform(model, options, () => {
    addBox(model, { size: [width, 0.02, 0.11], bevel: 0.005, material });
    for (const x of hookPositions)
      addTube(model, {
        path: createSidePath(
          [
            [0, 0.05],
            [-0.05, 0.03],
            [-0.08, 0.08],
          ],
          x,
        ),
        radius: 0.008,
        material: FINISHES.brass,
      });
    addCoat(model, { position: [coatX, -0.055, 0.04], material: FINISHES.rust });
    addScarf(model, { position: [scarfX, -0.018, 0.04] });
    addHat(model, { position: [hatX, -0.035, -0.09] });
    addShoulderBag(model, { position: [bagX, -0.05, 0.04] });
  });
}
