import {
  addSphere,
  asPrimary,
  createSymmetricOutline,
  FINISHES,
  mirrorX,
  TRAITS,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addFrame, addRail } from '../parts/panels';
import { addShield } from './armor';

function buildBanner(model: Model): void {
  const width = 0.8;
  const height = 1.7;
  const notchDepth = 0.28;
  const outline = createSymmetricOutline([
    [0, notchDepth],
    [width / 2, 0],
    [width / 2, height],
  ]);
  addFrame(model, {
    outline,
    border: 0.035,
    depth: 0.012,
    material: FINISHES.mustard,
    panelMaterial: asPrimary(FINISHES.red),
  });
  addShield(model, { position: [0, -0.006, 1.05], scale: [1, 0.4, 1], material: FINISHES.navy });
  addRail(model, { length: width + 0.16, radius: 0.02, position: [0, 0, height], material: FINISHES.walnut });
  mirrorX(model, () =>
    addSphere(model, {
      radius: 0.035,
      segments: 8,
      position: [width / 2 + 0.09, 0, height],
      material: FINISHES.brass,
    }),
  );
}

export const banners: ModelFamily = {
  kind: 'wall-banner',
  category: 'decor',
  traits: TRAITS.solidObject,
  name: { en: 'Banner', es: 'Estandarte' },
  keywords: ['tapestry', 'flag', 'castle', 'medieval', 'tapiz', 'castillo'],
  mounting: { type: 'wall', elevation: 0.7 },
  variants: [
    {
      id: 'wall-banner',
      name: { en: 'Heraldic banner', es: 'Estandarte heráldico' },
      price: 180,
      build: buildBanner,
    },
  ],
};
