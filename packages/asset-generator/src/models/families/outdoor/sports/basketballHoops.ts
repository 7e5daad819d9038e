import { addBeam, addRod, addRoundedBox, addTube, asPrimary, FINISHES, mirrorX } from '../../../kit';
import { TRAITS, type Model, type ModelFamily } from '../../../kit';
import { addBackboard, addBasketballPost } from './parts/fieldEquipment';

function buildPortableHoop(model: Model): void {
  const steel = asPrimary(FINISHES.charcoal);
  addBackboard(model);
  addRoundedBox(model, {
    size: [0.8, 1.15, 0.26],
    position: [0, 1, 0],
    radius: 0.1,
    material: FINISHES.black,
  });
  addRod(model, { start: [0, 0.6, 0.2], end: [0, 0.45, 3.3], radius: 0.05, material: steel });
  for (const z of [2.9, 3.2])
    addBeam(model, {
      start: [0, 0.46, z],
      end: [0, 0.02, z + 0.25],
      width: 0.14,
      height: 0.04,
      material: steel,
    });
  mirrorX(model, () =>
    addRod(model, { start: [0.28, 1.3, 0.25], end: [0, 0.56, 1.3], radius: 0.018, material: steel }),
  );
}

function buildWallHoop(model: Model): void {
  const wallY = 0.4;
  addBackboard(model);
  mirrorX(model, () =>
    addTube(model, {
      path: [
        [0.35, wallY, 2.7],
        [0.35, 0.03, 3.3],
        [0.35, wallY, 3.7],
      ],
      radius: 0.025,
      closed: true,
      material: asPrimary(FINISHES.charcoal),
    }),
  );
}

export const basketballHoops: ModelFamily = {
  kind: 'basketball-hoop',
  category: 'sports',
  traits: TRAITS.solidObject,
  name: { en: 'Basketball hoops', es: 'Canastas' },
  keywords: ['basket', 'baloncesto', 'aro'],
  variants: [
    {
      id: 'hoop-in-ground',
      name: { en: 'In-ground hoop', es: 'Canasta fija' },
      price: 1300,
      build: (model) => addBasketballPost(model, 1.2, asPrimary(FINISHES.gray)),
    },
    {
      id: 'hoop-portable',
      name: { en: 'Portable hoop', es: 'Canasta portátil' },
      price: 380,
      build: buildPortableHoop,
    },
    {
      id: 'hoop-wall',
      name: { en: 'Wall hoop', es: 'Canasta de pared' },
      price: 240,
      mounting: { type: 'wall', elevation: 2.63 },
      build: buildWallHoop,
    },
  ],
};
