import {
  addCylinder,
  addLathe,
  addLoft,
  addRod,
  addSphere,
  asPrimary,
  FINISHES,
  TRAITS,
  type Finish,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { addRadialLegs } from '../parts/legs';
import { createLobedOutline, createScaledSections } from '../parts/outlines';

/** [radius, z] from the hips to the neck. */
const TORSO_PROFILE: Vec2[] = [
  [0, 0.85],
  [0.18, 0.85],
  [0.185, 0.95],
  [0.13, 1.12],
  [0.17, 1.3],
  [0.195, 1.42],
  [0.06, 1.49],
  [0.045, 1.56],
  [0, 1.56],
];

function addDressForm(model: Model, material: Finish): void {
  addLathe(model, { profile: TORSO_PROFILE, scale: [1, 0.68, 1], creaseAngle: 75, material });
  addSphere(model, { radius: 0.035, segments: 8, position: [0, 0, 1.585], material: FINISHES.walnut });
  addRod(model, { start: [0, 0, 0.22], end: [0, 0, 0.86], radius: 0.018, material: FINISHES.walnut });
  addRadialLegs(model, {
    count: 3,
    height: 0.27,
    topRadius: 0.01,
    footRadius: 0.22,
    thickness: 0.035,
    material: FINISHES.walnut,
  });
}

function buildDressedMannequin(model: Model): void {
  const pleats = createLobedOutline({ radius: 0.32, amplitude: 0.025, lobeCount: 10, pointsPerLobe: 4 });
  addDressForm(model, asPrimary(FINISHES.red));
  addLoft(model, {
    sections: createScaledSections(pleats, [
      [1, 0.48],
      [0.66, 0.95],
      [0.42, 1.12],
    ]),
    scale: [1, 0.76, 1],
    creaseAngle: 70,
    material: asPrimary(FINISHES.red),
  });
  addCylinder(model, {
    radius: 0.145,
    height: 0.04,
    scale: [1, 0.76, 1],
    position: [0, 0, 1.1],
    material: FINISHES.black,
  });
}

export const mannequins: ModelFamily = {
  kind: 'mannequin',
  category: 'office',
  traits: TRAITS.solidObject,
  name: { en: 'Mannequin', es: 'Maniquí' },
  keywords: ['shop', 'clothes', 'fashion', 'tienda', 'ropa', 'moda'],
  variants: [
    {
      id: 'dress-form',
      name: { en: 'Dress form', es: 'Maniquí de costura' },
      price: 110,
      build: (model) => addDressForm(model, asPrimary(FINISHES.linen)),
    },
    {
      id: 'mannequin-dress',
      name: { en: 'Mannequin with dress', es: 'Maniquí con vestido' },
      price: 190,
      build: buildDressedMannequin,
    },
  ],
};
