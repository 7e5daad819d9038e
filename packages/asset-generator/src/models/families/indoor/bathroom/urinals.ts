import {
  addTube,
  asPrimary,
  createCircle,
  FINISHES,
  TRAITS,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { createBentPath, createSidePath } from '../parts/outlines';
import { addFrame, addFrontDisc, createUprightRectangle } from '../parts/panels';
import { addBasin } from '../parts/plumbing';

function buildUrinal(model: Model): void {
  const height = 0.6;
  const bowlRadius = 0.17;
  const material = asPrimary(FINISHES.ceramic);
  addFrame(model, {
    outline: createUprightRectangle(0.34, height, 0.13),
    border: 0.035,
    depth: 0.14,
    position: [0, -0.07, 0],
    material,
    panelMaterial: material,
  });
  addBasin(model, {
    outline: createCircle({ radius: bowlRadius, segments: 20 }),
    height: 0.2,
    rimWidth: 0.025,
    baseScale: 0.5,
    position: [0, -bowlRadius, 0],
    material,
  });
  addTube(model, {
    path: createBentPath(
      createSidePath([
        [-0.07, height],
        [-0.07, height + 0.18],
        [0, height + 0.18],
      ]),
      0.03,
    ),
    radius: 0.013,
    material: FINISHES.steel,
  });
  addFrontDisc(model, {
    radius: 0.03,
    depth: 0.06,
    position: [0, -0.05, height + 0.11],
    material: FINISHES.steel,
  });
}

export const urinals: ModelFamily = {
  kind: 'urinal',
  category: 'bathroom',
  traits: TRAITS.solidObject,
  name: { en: 'Urinal', es: 'Urinario' },
  keywords: ['restroom', 'wc', 'mingitorio', 'aseo'],
  mounting: { type: 'wall', elevation: 0.45 },
  variants: [
    {
      id: 'urinal',
      name: { en: 'Urinal', es: 'Urinario' },
      price: 290,
      build: buildUrinal,
    },
  ],
};
