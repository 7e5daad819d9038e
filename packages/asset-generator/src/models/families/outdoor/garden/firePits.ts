import { addCylinder, addLathe, addRod, asPrimary, FINISHES, repeatRadially } from '../../../kit';
import { TRAITS, type Model, type ModelFamily } from '../../../kit';
import { addRock } from '../../construction/masonry';
import { addFlameRing } from './parts/firewood';

function addLogFire(model: Model, level: number): void {
  repeatRadially(model, 5, () =>
    addRod(model, {
      start: [0.3, 0, level + 0.04],
      end: [0.02, 0.04, level + 0.16],
      radius: 0.04,
      material: FINISHES.walnut,
    }),
  );
  addFlameRing(model, [0, 0, level + 0.08]);
}

function buildFireBowl(model: Model): void {
  const steel = asPrimary(FINISHES.charcoal);
  addLathe(model, {
    profile: [
      [0, 0.16],
      [0.28, 0.22],
      [0.44, 0.4],
      [0.41, 0.4],
      [0.3, 0.3],
      [0, 0.3],
    ],
    segments: 20,
    material: steel,
  });
  repeatRadially(model, 3, () =>
    addRod(model, { start: [0.34, 0, 0], end: [0.25, 0, 0.24], radius: 0.018, material: steel }),
  );
  addLogFire(model, 0.3);
}

function buildStoneFirePit(model: Model): void {
  const radius = 0.52;
  addCylinder(model, { radius, height: 0.05, material: FINISHES.charcoal });
  repeatRadially(model, 12, () =>
    addRock(model, {
      size: [0.3, 0.26, model.random(0.16, 0.22)],
      position: [radius, 0, 0],
      material: asPrimary(FINISHES.granite),
    }),
  );
  addLogFire(model, 0.05);
}

export const firePits: ModelFamily = {
  kind: 'fire-pit',
  category: 'garden',
  traits: TRAITS.solidObject,
  name: { en: 'Fire pits', es: 'Braseros' },
  keywords: ['fire', 'campfire', 'fuego', 'hoguera', 'fogata'],
  variants: [
    { id: 'fire-bowl', name: { en: 'Fire bowl', es: 'Brasero de acero' }, price: 180, build: buildFireBowl },
    {
      id: 'fire-pit-stone',
      name: { en: 'Stone fire pit', es: 'Fogón de piedra' },
      price: 240,
      build: buildStoneFirePit,
    },
  ],
};
