import {
  addRod,
  addSphere,
  addTube,
  asPrimary,
  FINISHES,
  repeatRadially,
  smoothPath,
  spaceEvenly,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
  type PartOptions,
} from '../../../kit';
import { addSuspension } from '../parts/lamps';
import { createFrontPath } from '../parts/outlines';
import { addLeaf, addPot, addRosette, createLeafFinish } from '../parts/plants';

const LEAF = createLeafFinish('#4E8C42');

function buildFern(model: Model): void {
  const soilHeight = 0.14;
  addPot(model, {
    shape: 'tapered',
    radius: 0.095,
    height: soilHeight,
    material: asPrimary(FINISHES.terracotta),
  });
  addRosette(model, {
    shape: 'feathered',
    count: 20,
    length: 0.34,
    width: 0.085,
    pitchRange: [30, 88],
    droop: 85,
    position: [0, 0, soilHeight],
    material: LEAF,
  });
}

function buildSucculent(model: Model): void {
  const soilHeight = 0.07;
  addPot(model, { shape: 'round', radius: 0.075, height: soilHeight, material: asPrimary(FINISHES.blush) });
  addRosette(model, {
    shape: 'blade',
    count: 22,
    length: 0.15,
    width: 0.036,
    pitchRange: [22, 85],
    droop: -20,
    position: [0, 0, soilHeight],
    material: createLeafFinish('#6FA58A'),
  });
}

function buildOrchid(model: Model): void {
  const soilHeight = 0.11;
  const stem = smoothPath(
    createFrontPath([
      [0, soilHeight],
      [-0.015, 0.35],
      [0.04, 0.5],
      [0.17, 0.48],
    ]),
    3,
  );
  addPot(model, {
    shape: 'straight',
    radius: 0.065,
    height: soilHeight,
    material: asPrimary(FINISHES.slate),
  });
  addRosette(model, {
    shape: 'oval',
    count: 5,
    length: 0.2,
    width: 0.07,
    pitchRange: [35, 60],
    droop: 70,
    position: [0, 0, soilHeight],
    material: LEAF,
  });
  addTube(model, { path: stem, radius: 0.004, segments: 4, material: LEAF });
  for (const position of stem.slice(3))
    addBlossom(model, {
      radius: 0.04,
      position,
      rotation: [75, 0, model.random(-10, 50)],
      material: createLeafFinish('#DE7DB4'),
    });
}

export function addBlossom(model: Model, options: PartOptions & { radius: number }): void {
  const { radius, material } = options;
  withTransform(model, options, () => {
    for (const heading of spaceEvenly(5, 0, 288))
      addLeaf(model, {
        shape: 'oval',
        length: radius,
        width: 0.75 * radius,
        heading,
        pitch: 30,
        droop: 30,
        position: [0, 0, 0],
        material,
      });
    addSphere(model, {
      radius: 0.2 * radius,
      segments: 4,
      position: [0, 0, 0.15 * radius],
      material: FINISHES.mustard,
    });
  });
}

function buildHangingPothos(model: Model): void {
  const potBottom = -0.62;
  const potHeight = 0.13;
  const radius = 0.11;
  const soilHeight = potBottom + potHeight;
  addSuspension(model, { length: 0.08, material: FINISHES.rattan });
  repeatRadially(model, 3, () =>
    addRod(model, {
      start: [0, 0, -0.07],
      end: [radius, 0, soilHeight],
      radius: 0.004,
      segments: 4,
      material: FINISHES.rattan,
    }),
  );
  addPot(model, {
    shape: 'round',
    radius,
    height: potHeight,
    position: [0, 0, potBottom],
    material: asPrimary(FINISHES.cream),
  });
  addRosette(model, {
    shape: 'oval',
    count: 12,
    length: 0.18,
    width: 0.08,
    pitchRange: [30, 80],
    droop: 60,
    position: [0, 0, soilHeight],
    material: LEAF,
  });
  repeatRadially(model, 6, () => {
    const vine = smoothPath(
      createFrontPath([
        [0.06, soilHeight],
        [radius + 0.03, soilHeight],
        [radius + 0.04, soilHeight - 0.16],
        [radius + 0.03, soilHeight - model.random(0.25, 0.5)],
      ]),
      3,
    );
    addTube(model, { path: vine, radius: 0.003, segments: 3, material: LEAF });
    vine.slice(3).forEach((position, index) =>
      addLeaf(model, {
        shape: 'oval',
        length: 0.085,
        width: 0.06,
        heading: index % 2 === 0 ? 55 : -55,
        pitch: -20,
        droop: 50,
        position,
        material: LEAF,
      }),
    );
  });
}

export const smallPlants: ModelFamily = {
  kind: 'small-plant',
  category: 'decor',
  traits: TRAITS.houseplant,
  name: { en: 'Small house plant', es: 'Planta pequeña' },
  keywords: ['potted', 'indoor', 'maceta', 'interior'],
  mounting: { type: 'surface' },
  variants: [
    {
      id: 'plant-fern',
      name: { en: 'Potted fern', es: 'Helecho en maceta' },
      price: 25,
      build: buildFern,
    },
    {
      id: 'plant-succulent',
      name: { en: 'Succulent', es: 'Suculenta' },
      price: 15,
      keywords: ['aloe'],
      build: buildSucculent,
    },
    {
      id: 'plant-orchid',
      name: { en: 'Orchid', es: 'Orquídea' },
      price: 30,
      keywords: ['flower', 'flor'],
      build: buildOrchid,
    },
    {
      id: 'plant-hanging',
      name: { en: 'Hanging pothos', es: 'Poto colgante' },
      price: 35,
      mounting: { type: 'ceiling' },
      build: buildHangingPothos,
    },
  ],
};
