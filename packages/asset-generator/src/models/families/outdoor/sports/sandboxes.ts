import {
  addBox,
  addLathe,
  addPrism,
  addRod,
  addSphere,
  asPrimary,
  createFinish,
  FINISHES,
  repeatRadially,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily } from '../../../kit';

const SIZE = 1.6;
const SAND_LEVEL = 0.14;
const SAND = createFinish('#E6D09C');

function buildSandbox(model: Model): void {
  const timber = asPrimary(FINISHES.teak);
  const corner = SIZE / 2;
  addBox(model, { size: [SIZE - 0.06, SIZE - 0.06, SAND_LEVEL], material: SAND });
  repeatRadially(model, 4, () => {
    addBox(model, { size: [SIZE, 0.06, 0.24], position: [0.03, corner, 0], bevel: 0.01, material: timber });
    addPrism(model, {
      outline: [
        [corner + 0.04, corner + 0.04],
        [corner - 0.4, corner + 0.04],
        [corner + 0.04, corner - 0.4],
      ],
      height: 0.03,
      position: [0, 0, 0.24],
      material: timber,
    });
  });
  addLathe(model, {
    profile: [
      [0.42, 0],
      [0.2, 0.13],
      [0, 0.19],
    ],
    position: [-0.18, 0.15, SAND_LEVEL],
    segments: 10,
    material: SAND,
  });
  addLathe(model, {
    profile: [
      [0.08, 0],
      [0.11, 0.18],
      [0.1, 0.18],
      [0, 0.05],
    ],
    position: [0.35, -0.1, SAND_LEVEL],
    segments: 10,
    material: FINISHES.red,
  });
  addRod(model, { start: [-0.1, 0, 0.25], end: [0, -0.1, 0.55], radius: 0.014, material: FINISHES.blue });
  addSphere(model, {
    radius: 0.09,
    position: [-0.2, -0.42, SAND_LEVEL + 0.08],
    segments: 10,
    material: FINISHES.blue,
  });
}

export const sandboxes: ModelFamily = {
  kind: 'sandbox',
  category: 'sports',
  traits: TRAITS.solidObject,
  name: { en: 'Sandboxes', es: 'Areneros' },
  keywords: ['sandpit', 'playground', 'arena', 'niños'],
  variants: [{ id: 'sandbox', name: { en: 'Sandbox', es: 'Arenero' }, price: 140, build: buildSandbox }],
};
