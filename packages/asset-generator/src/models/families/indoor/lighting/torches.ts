import {
  addCylinder,
  addFrontProfile,
  addTorus,
  asPrimary,
  createEllipse,
  FINISHES,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addBowl } from '../parts/contents';
import { addFlames } from '../parts/fire';
import { addFrontDisc } from '../parts/panels';

function buildWallTorch(model: Model): void {
  const length = 0.42;
  // Wall bracket
  addFrontProfile(model, {
    outline: createEllipse({ size: [0.13, 0.32], segments: 4 }),
    depth: 0.015,
    position: [0, 0, 0.14],
    material: asPrimary(FINISHES.blackMetal),
  });
  addFrontDisc(model, {
    radius: 0.012,
    depth: 0.1,
    position: [0, 0, 0.2],
    material: asPrimary(FINISHES.blackMetal),
  });
  withTransform(model, { position: [0, -0.025, 0], rotation: [20, 0, 0] }, () => {
    // Handle
    addCylinder(model, {
      radius: 0.012,
      topRadius: 0.028,
      height: length,
      segments: 8,
      material: FINISHES.walnut,
    });
    // Collar
    addTorus(model, {
      radius: 0.026,
      tubeRadius: 0.008,
      segments: 8,
      position: [0, 0, length / 2],
      material: asPrimary(FINISHES.blackMetal),
    });
    addBowl(model, {
      radius: 0.07,
      height: 0.08,
      position: [0, 0, length - 0.01],
      material: asPrimary(FINISHES.blackMetal),
    });
    addFlames(model, {
      width: 0.09,
      height: 0.24,
      position: [0, 0, length + 0.02],
      rotation: [-20, 0, 0],
      scale: [1, 2, 1],
    });
  });
}

export const torches: ModelFamily = {
  kind: 'wall-torch',
  category: 'lighting',
  traits: TRAITS.solidObject,
  name: { en: 'Torch', es: 'Antorcha' },
  keywords: ['light', 'castle', 'medieval', 'luz', 'castillo'],
  mounting: { type: 'wall', elevation: 1.55 },
  variants: [
    {
      id: 'wall-torch',
      name: { en: 'Wall torch', es: 'Antorcha de pared' },
      price: 90,
      build: buildWallTorch,
    },
  ],
};
