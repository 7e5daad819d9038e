import { interpolateValue } from '@atrio/engine';
import {
  addBox,
  addCylinder,
  addFrontProfile,
  addLoft,
  addSphere,
  asPrimary,
  FINISHES,
  repeatRadially,
  spaceEvenly,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { getCyclicFinish } from '../parts/indoorFinishes';
import { createLobedOutline, createScaledSections } from '../parts/outlines';
import { createLeafFinish } from '../parts/plants';

function buildChristmasTree(model: Model): void {
  const tierCount = 5;
  const tierHeight = 0.5;
  const starHeight = 1.95;
  const baubleFinishes = [FINISHES.red, FINISHES.mustard, FINISHES.white];
  // Basket
  addCylinder(model, { radius: 0.17, topRadius: 0.2, height: 0.32, material: asPrimary(FINISHES.rattan) });
  spaceEvenly(tierCount, 0, 1).forEach((ratio, tierIndex) => {
    const radius = interpolateValue(0.6, 0.22, ratio);
    const bottom = interpolateValue(0.3, 1.42, ratio);
    const boughs = createLobedOutline({ radius, amplitude: 0.1 * radius, lobeCount: 11 });
    withTransform(model, { position: [0, 0, bottom], rotation: [0, 0, 25 * tierIndex] }, () => {
      // Boughs
      addLoft(model, {
        sections: createScaledSections(boughs, [
          [1, 0],
          [interpolateValue(0.45, 0.04, ratio), tierHeight],
        ]),
        creaseAngle: 20,
        material: createLeafFinish('#2C6140'),
      });
      // Baubles
      repeatRadially(model, 7 - tierIndex, (index) =>
        addSphere(model, {
          radius: 0.042,
          segments: 6,
          position: [0.95 * radius, 0, 0.1],
          material: getCyclicFinish(baubleFinishes, index + tierIndex),
        }),
      );
    });
  });
  // Star
  addFrontProfile(model, {
    outline: createLobedOutline({ radius: 0.085, amplitude: 0.035, lobeCount: 5 }),
    depth: 0.03,
    position: [0, 0, starHeight],
    rotation: [0, -90, 0],
    material: FINISHES.mustard,
  });
  for (const { x, finish } of [
    { x: -0.25, finish: FINISHES.red },
    { x: 0.3, finish: FINISHES.navy },
  ]) {
    // Present and ribbon
    addBox(model, { size: [0.26, 0.22, 0.18], position: [x, -0.42, 0], bevel: 0.006, material: finish });
    addBox(model, { size: [0.04, 0.228, 0.185], position: [x, -0.42, 0], material: FINISHES.mustard });
  }
}

export const christmasTrees: ModelFamily = {
  kind: 'christmas-tree',
  category: 'decor',
  traits: TRAITS.solidObject,
  name: { en: 'Christmas decoration', es: 'Decoración navideña' },
  keywords: ['holiday', 'xmas', 'fiestas'],
  variants: [
    {
      id: 'christmas-tree',
      name: { en: 'Christmas tree', es: 'Árbol de Navidad' },
      price: 160,
      build: buildChristmasTree,
    },
  ],
};
