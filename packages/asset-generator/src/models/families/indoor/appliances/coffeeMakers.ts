import {
  addBox,
  addCylinder,
  addLathe,
  addRod,
  addRoundedBox,
  addTube,
  asPrimary,
  createFinish,
  FINISHES,
  getCellCenters,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
  type PartOptions,
  type Vec2,
} from '../../../kit';
import { addCup } from '../parts/contents';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { createBentPath, createFrontPath } from '../parts/outlines';
import { addKnobRow } from '../parts/panels';

export function addEspressoMachine(model: Model, options: PartOptions & { groupCount: number }): void {
  const { groupCount, material } = options;
  const width = 0.1 + 0.2 * groupCount;
  const trayHeight = 0.05;
  const headBottom = 0.22;
  withTransform(model, options, () => {
    // Drip tray
    addBox(model, { size: [width, 0.34, trayHeight], bevel: 0.008, material: FINISHES.steel });
    // Housing
    addBox(model, { size: [width, 0.18, headBottom], position: [0, 0.08, 0.01], bevel: 0.01, material });
    addRoundedBox(model, {
      size: [width + 0.004, 0.3, 0.13],
      position: [0, 0.022, headBottom],
      radius: 0.02,
      material,
    });
    for (const x of getCellCenters(groupCount, width - 0.1)) {
      // Group head and its handle
      addCylinder(model, {
        radius: 0.028,
        topRadius: 0.038,
        height: 0.055,
        segments: 10,
        position: [x, -0.075, headBottom - 0.055],
        material: FINISHES.chrome,
      });
      addRod(model, {
        start: [x, -0.1, 0.185],
        end: [x - 0.03, -0.22, 0.175],
        radius: 0.011,
        material: FINISHES.black,
      });
      addKnobRow(model, {
        count: 3,
        width: 0.18,
        radius: 0.018,
        position: [x, -0.12, 0.285],
        material: FINISHES.chrome,
      });
      addCup(model, { position: [x, -0.085, trayHeight], material: FINISHES.white });
    }
    // Steam wand
    addTube(model, {
      path: [
        [width / 2 - 0.03, -0.08, headBottom],
        [width / 2 + 0.01, -0.1, 0.18],
        [width / 2 + 0.02, -0.12, 0.09],
      ],
      radius: 0.005,
      material: FINISHES.steel,
    });
  });
}

function buildFilterMachine(model: Model): void {
  const baseHeight = 0.035;
  const headBottom = 0.21;
  const jugProfile: Vec2[] = [
    [0.06, 0],
    [0.078, 0.04],
    [0.072, 0.09],
    [0.052, 0.135],
  ];
  // Hot plate
  addRoundedBox(model, {
    size: [0.19, 0.26, baseHeight],
    radius: 0.015,
    material: asPrimary(FINISHES.charcoal),
  });
  // Water tank
  addRoundedBox(model, {
    size: [0.19, 0.09, headBottom + 0.02],
    position: [0, 0.085, 0.01],
    radius: 0.02,
    material: asPrimary(FINISHES.charcoal),
  });
  // Filter head
  addRoundedBox(model, {
    size: [0.195, 0.25, 0.11],
    position: [0, 0.007, headBottom],
    radius: 0.03,
    material: FINISHES.steel,
  });
  withTransform(model, { position: [0, -0.042, baseHeight] }, () => {
    // Coffee and the glass above it
    addLathe(model, { profile: jugProfile.slice(0, 3), material: createFinish('#4A2A17', 'gloss') });
    addLathe(model, { profile: jugProfile.slice(2), material: INDOOR_FINISHES.mirror });
    // Lid
    addCylinder(model, {
      radius: 0.055,
      height: 0.02,
      position: [0, 0, 0.135],
      material: asPrimary(FINISHES.charcoal),
    });
    // Handle
    addTube(model, {
      path: createBentPath(
        createFrontPath([
          [0.05, 0.14],
          [0.125, 0.14],
          [0.115, 0.04],
        ]),
        0.025,
      ),
      radius: 0.01,
      rotation: [0, 0, -20],
      material: asPrimary(FINISHES.charcoal),
    });
  });
}

export const coffeeMakers: ModelFamily = {
  kind: 'coffee-maker',
  category: 'appliances',
  traits: TRAITS.openPlanFixture,
  name: { en: 'Coffee maker', es: 'Cafetera' },
  keywords: ['café'],
  mounting: { type: 'surface' },
  variants: [
    {
      id: 'espresso-machine',
      name: { en: 'Espresso machine', es: 'Cafetera exprés' },
      price: 450,
      build: (model) => addEspressoMachine(model, { groupCount: 1, material: asPrimary(FINISHES.red) }),
    },
    {
      id: 'coffee-maker',
      name: { en: 'Filter coffee maker', es: 'Cafetera de goteo' },
      price: 60,
      build: buildFilterMachine,
    },
  ],
};
