import {
  addLathe,
  addLoft,
  addRod,
  asPrimary,
  FINISHES,
  spaceEvenly,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addVase } from '../parts/contents';
import { getCyclicFinish, INDOOR_FINISHES } from '../parts/indoorFinishes';
import { createLobedOutline, createScaledSections } from '../parts/outlines';
import { addRosette, createLeafFinish, getLeafHeading } from '../parts/plants';
import { addBlossom } from './smallPlants';

function buildBouquet(model: Model): void {
  const vaseHeight = 0.22;
  const petalFinishes = ['#E58AA0', '#F2D06B', '#D9594C'].map(createLeafFinish);
  addVase(model, { radius: 0.075, height: vaseHeight, material: asPrimary(INDOOR_FINISHES.denim) });
  addRosette(model, {
    shape: 'oval',
    count: 7,
    length: 0.17,
    width: 0.05,
    pitchRange: [40, 65],
    droop: 50,
    position: [0, 0, vaseHeight - 0.02],
    material: FINISHES.foliage,
  });
  spaceEvenly(10, 34, 4).forEach((tilt, index) =>
    withTransform(
      model,
      { position: [0, 0, vaseHeight - 0.05], rotation: [0, tilt, getLeafHeading(index)] },
      () => {
        const stemLength = model.random(0.22, 0.28);
        addRod(model, {
          start: [0, 0, 0],
          end: [0, 0, stemLength],
          radius: 0.003,
          segments: 3,
          material: FINISHES.foliage,
        });
        addBlossom(model, {
          radius: 0.05,
          position: [0, 0, stemLength],
          rotation: [0, tilt / 2, 0],
          material: getCyclicFinish(petalFinishes, index),
        });
      },
    ),
  );
}

function buildFloorVase(model: Model): void {
  const vaseHeight = 0.62;
  addVase(model, { radius: 0.15, height: vaseHeight, material: asPrimary(INDOOR_FINISHES.clay) });
  spaceEvenly(8, 20, 3).forEach((tilt, index) =>
    withTransform(
      model,
      { position: [0, 0, vaseHeight - 0.12], rotation: [0, tilt, getLeafHeading(index)] },
      () => {
        const stemLength = model.random(0.36, 0.5);
        addRod(model, {
          start: [0, 0, 0],
          end: [0, 0, stemLength],
          radius: 0.004,
          segments: 3,
          material: FINISHES.rattan,
        });
        addLathe(model, {
          profile: [
            [0, 0],
            [0.04, 0.1],
            [0.03, 0.24],
            [0, 0.38],
          ],
          segments: 6,
          creaseAngle: 90,
          position: [0, 0, stemLength - 0.01],
          rotation: [0, 8, 0],
          material: INDOOR_FINISHES.sand,
        });
      },
    ),
  );
}

function buildVaseTrio(model: Model): void {
  const flutes = createLobedOutline({ radius: 0.05, amplitude: 0.004, lobeCount: 12 });
  addVase(model, { radius: 0.07, height: 0.32, position: [0, 0.04, 0], material: asPrimary(FINISHES.sage) });
  addVase(model, { radius: 0.08, height: 0.15, position: [0.13, -0.04, 0], material: INDOOR_FINISHES.clay });
  addLoft(model, {
    sections: createScaledSections(flutes, [
      [0.8, 0],
      [1.1, 0.1],
      [0.8, 0.22],
      [0.65, 0.22],
      [0.6, 0.15],
    ]),
    position: [-0.12, -0.03, 0],
    material: FINISHES.cream,
  });
}

export const vases: ModelFamily = {
  kind: 'vase',
  category: 'decor',
  traits: TRAITS.solidObject,
  name: { en: 'Vase', es: 'Jarrón' },
  keywords: ['florero'],
  mounting: { type: 'surface' },
  variants: [
    {
      id: 'vase-flowers',
      name: { en: 'Vase of flowers', es: 'Jarrón con flores' },
      price: 45,
      keywords: ['bouquet', 'ramo'],
      build: buildBouquet,
    },
    {
      id: 'vase-floor',
      name: { en: 'Floor vase', es: 'Jarrón de suelo' },
      price: 90,
      mounting: { type: 'floor' },
      build: buildFloorVase,
    },
    {
      id: 'vase-trio',
      name: { en: 'Set of three vases', es: 'Trío de jarrones' },
      price: 55,
      build: buildVaseTrio,
    },
  ],
};
