import {
  addBox,
  addRod,
  addTube,
  asPrimary,
  FINISHES,
  repeatRadially,
  TRAITS,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addHookRail } from '../parts/hookRail';
import { addCoat } from '../parts/outerwear';
import { createSidePath } from '../parts/outlines';

function buildCoatHooks(model: Model): void {
  const width = 0.85;
  const shelfDepth = 0.115;
  const material = asPrimary(FINISHES.oak);
  addHookRail(model, { width: width - 0.02, material });
  addBox(model, {
    size: [width, shelfDepth, 0.016],
    position: [0, 0.01 - shelfDepth / 2, 0.105],
    bevel: 0.004,
    material,
  });
}

function buildCoatStand(model: Model): void {
  const height = 1.75;
  const material = asPrimary(FINISHES.walnut);
  addRod(model, { start: [0, 0, 0.3], end: [0, 0, height], radius: 0.022, segments: 8, material });
  repeatRadially(model, 4, () => {
    addTube(model, {
      path: createSidePath([
        [0.28, 0.01],
        [0.2, 0.16],
        [0.06, 0.3],
        [0.02, 0.55],
      ]),
      radius: 0.015,
      subdivisions: 2,
      material,
    });
    addTube(model, {
      path: createSidePath([
        [0.01, height - 0.3],
        [0.13, height - 0.22],
        [0.22, height - 0.08],
        [0.19, height + 0.02],
      ]),
      radius: 0.012,
      subdivisions: 2,
      material,
    });
  });
  addCoat(model, { position: [0, -0.13, height - 0.22], material: FINISHES.mustard });
}

export const coatRacks: ModelFamily = {
  kind: 'coat-rack',
  category: 'living',
  traits: TRAITS.solidObject,
  name: { en: 'Coat rack', es: 'Perchero' },
  keywords: ['hooks', 'hanger', 'entryway', 'colgador', 'recibidor'],
  variants: [
    {
      id: 'coat-stand',
      name: { en: 'Coat stand', es: 'Perchero de pie' },
      price: 70,
      build: buildCoatStand,
    },
    {
      id: 'coat-hooks',
      name: { en: 'Coat hooks', es: 'Perchero de pared' },
      price: 35,
      mounting: { type: 'wall', elevation: 0.85 },
      footprint: { w: 0.85, d: 0.115, h: 0.89 },
      build: buildCoatHooks,
    },
  ],
};
