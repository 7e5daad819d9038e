import { interpolateValue } from '@atrio/engine';
import {
  addBox,
  addRod,
  addTube,
  asPrimary,
  FINISHES,
  getPolarPoint,
  repeatRadially,
  spaceEvenly,
  TRAITS,
  type Model,
  type ModelFamily,
  type Vec3,
} from '../../../kit';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addRadialLegs } from '../parts/legs';
import { addLeaf, addPot, addRosette, createLeafFinish, getLeafHeading } from '../parts/plants';

const DARK_LEAF = createLeafFinish('#2F6B3C');
const BRIGHT_LEAF = createLeafFinish('#5B9442');

function buildMonstera(model: Model): void {
  const soilHeight = 0.3;
  addPot(model, { shape: 'round', radius: 0.18, height: soilHeight, material: asPrimary(FINISHES.rattan) });
  spaceEvenly(13, 0, 1).forEach((ratio, index) => {
    const heading = getLeafHeading(index);
    const reach = interpolateValue(0.26, 0.08, ratio);
    const tip: Vec3 = [...getPolarPoint(reach, heading), interpolateValue(0.58, 1.15, ratio)];
    addTube(model, {
      path: [[0, 0, soilHeight], [...getPolarPoint(0.4 * reach, heading), 0.8 * tip[2]], tip],
      radius: 0.007,
      segments: 4,
      material: BRIGHT_LEAF,
    });
    addLeaf(model, {
      shape: 'split',
      length: 0.36,
      width: 0.34,
      heading,
      pitch: 15 * ratio - 5,
      droop: 50,
      position: tip,
      material: DARK_LEAF,
    });
  });
}

function buildFiddleLeafFig(model: Model): void {
  const soilHeight = 0.34;
  const trunkTop = 1.5;
  addPot(model, { shape: 'straight', radius: 0.19, height: soilHeight, material: asPrimary(FINISHES.cream) });
  addRod(model, {
    start: [0, 0, soilHeight],
    end: [0, 0, trunkTop],
    radius: 0.02,
    endRadius: 0.01,
    material: FINISHES.walnut,
  });
  spaceEvenly(30, 0, 1).forEach((ratio, index) =>
    addLeaf(model, {
      shape: 'oval',
      length: model.random(0.32, 0.42),
      width: 0.22,
      heading: getLeafHeading(index),
      pitch: 20 + 50 * ratio,
      droop: 45,
      position: [0, 0, interpolateValue(0.75, trunkTop, ratio)],
      material: index % 3 === 0 ? BRIGHT_LEAF : DARK_LEAF,
    }),
  );
}

function buildParlorPalm(model: Model): void {
  const soilHeight = 0.34;
  addPot(model, {
    shape: 'tapered',
    radius: 0.21,
    height: soilHeight,
    material: asPrimary(FINISHES.terracotta),
  });
  spaceEvenly(16, 0, 1).forEach((ratio, index) => {
    const heading = getLeafHeading(index);
    const stemTop: Vec3 = [...getPolarPoint(0.08, heading), interpolateValue(0.55, 1, ratio)];
    addRod(model, {
      start: [...getPolarPoint(0.04, heading), soilHeight],
      end: stemTop,
      radius: 0.007,
      segments: 4,
      material: BRIGHT_LEAF,
    });
    addLeaf(model, {
      shape: 'feathered',
      length: 0.75,
      width: 0.26,
      heading,
      pitch: 62 + 24 * ratio,
      droop: 85,
      position: stemTop,
      material: BRIGHT_LEAF,
    });
  });
}

function buildSnakePlant(model: Model): void {
  const standHeight = 0.18;
  const potHeight = 0.22;
  const radius = 0.14;
  addRadialLegs(model, {
    count: 4,
    height: standHeight + 0.14,
    topRadius: radius + 0.01,
    footRadius: radius + 0.01,
    thickness: 0.028,
    material: FINISHES.teak,
  });
  repeatRadially(model, 4, () =>
    addBox(model, {
      size: [radius, 0.02, 0.025],
      position: [radius / 2, 0, standHeight - 0.025],
      material: FINISHES.teak,
    }),
  );
  addPot(model, {
    shape: 'straight',
    radius,
    height: potHeight,
    position: [0, 0, standHeight],
    material: asPrimary(FINISHES.charcoal),
  });
  spaceEvenly(16, 0, 1).forEach((ratio, index) => {
    const heading = getLeafHeading(index);
    addLeaf(model, {
      shape: 'blade',
      length: 0.4 + 0.35 * ratio,
      width: 0.075,
      heading,
      pitch: 80 + 9 * ratio,
      droop: 8,
      position: [...getPolarPoint(0.09 - 0.07 * ratio, heading), standHeight + potHeight],
      material: index % 3 === 0 ? createLeafFinish('#9DAE4E') : DARK_LEAF,
    });
  });
}

function buildDragonTree(model: Model): void {
  const soilHeight = 0.36;
  addPot(model, {
    shape: 'tapered',
    radius: 0.18,
    height: soilHeight,
    material: asPrimary(INDOOR_FINISHES.denim),
  });
  [0.78, 1.08, 1.38].forEach((height, index) => {
    const crown: Vec3 = [...getPolarPoint(0.13, getLeafHeading(index)), height];
    addRod(model, {
      start: [0.3 * crown[0], 0.3 * crown[1], soilHeight],
      end: crown,
      radius: 0.018,
      material: FINISHES.weatheredWood,
    });
    addRosette(model, {
      shape: 'blade',
      count: 24,
      length: 0.4,
      width: 0.04,
      pitchRange: [5, 88],
      droop: 45,
      position: crown,
      material: DARK_LEAF,
    });
  });
}

function buildBirdOfParadise(model: Model): void {
  const soilHeight = 0.38;
  addPot(model, { shape: 'round', radius: 0.2, height: soilHeight, material: asPrimary(FINISHES.concrete) });
  spaceEvenly(9, 0, 1).forEach((ratio, index) => {
    const heading = getLeafHeading(index);
    const stemTop: Vec3 = [...getPolarPoint(0.2 - 0.1 * ratio, heading), 0.8 + 0.5 * ratio];
    addRod(model, {
      start: [0, 0, soilHeight],
      end: stemTop,
      radius: 0.014,
      endRadius: 0.008,
      segments: 5,
      material: BRIGHT_LEAF,
    });
    addLeaf(model, {
      shape: 'oval',
      length: 0.62,
      width: 0.26,
      heading,
      pitch: 65 + 18 * ratio,
      droop: 50,
      position: stemTop,
      material: DARK_LEAF,
    });
  });
}

export const floorPlants: ModelFamily = {
  kind: 'floor-plant',
  category: 'decor',
  traits: TRAITS.houseplant,
  name: { en: 'House plant', es: 'Planta de interior' },
  keywords: ['potted', 'indoor', 'maceta'],
  variants: [
    {
      id: 'plant-monstera',
      name: { en: 'Monstera', es: 'Monstera' },
      price: 65,
      keywords: ['costilla de Adán'],
      build: buildMonstera,
    },
    {
      id: 'plant-fiddle-leaf',
      name: { en: 'Fiddle-leaf fig', es: 'Ficus lira' },
      price: 110,
      build: buildFiddleLeafFig,
    },
    {
      id: 'plant-parlor-palm',
      name: { en: 'Parlor palm', es: 'Palmera de salón' },
      price: 80,
      build: buildParlorPalm,
    },
    {
      id: 'plant-snake',
      name: { en: 'Snake plant', es: 'Sansevieria' },
      price: 55,
      build: buildSnakePlant,
    },
    {
      id: 'plant-dragon-tree',
      name: { en: 'Dragon tree', es: 'Drácena' },
      price: 70,
      build: buildDragonTree,
    },
    {
      id: 'plant-bird-of-paradise',
      name: { en: 'Bird of paradise', es: 'Ave del paraíso' },
      price: 120,
      build: buildBirdOfParadise,
    },
  ],
};
