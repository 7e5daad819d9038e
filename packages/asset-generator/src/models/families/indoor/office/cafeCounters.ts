import {
  addBox,
  addCylinder,
  addSideProfile,
  addSphere,
  addTube,
  asPrimary,
  createArc,
  createRectangle,
  FINISHES,
  getCellCenters,
  mirrorX,
  spaceEvenly,
  TRAITS,
  withTransform,
  type Finish,
  type Model,
  type ModelFamily,
  type PartOptions,
  type Vec2,
} from '../../../kit';
import { addEspressoMachine } from '../appliances/coffeeMakers';
import { addWoodenBarStool } from '../dining/barStools';
import { addBottleRow } from '../parts/contents';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { createSidePath } from '../parts/outlines';
import { addDecal, addFrame, addVentSlots, createUprightRectangle } from '../parts/panels';
import { addLeverFaucet } from '../parts/plumbing';
import { addTableTop } from '../parts/tables';
import { addCashRegister } from './shopCounters';

const DEPTH = 0.65;

function addServiceCounter(
  model: Model,
  {
    width,
    height,
    material,
    topMaterial,
  }: { width: number; height: number; material: Finish; topMaterial: Finish },
): void {
  const topThickness = 0.05;
  addBox(model, { size: [width, DEPTH, height - topThickness], bevel: 0.006, material });
  for (const x of getCellCenters(4, width - 0.06))
    addFrame(model, {
      outline: createUprightRectangle(width / 4 - 0.09, height - 0.3),
      border: 0.03,
      depth: 0.03,
      position: [x, -DEPTH / 2, 0.16],
      material,
    });
  addDecal(model, { size: [width, 0.09], position: [0, -DEPTH / 2, 0.045], material: FINISHES.brass });
  addTableTop(model, {
    outline: createRectangle({ size: [width + 0.06, DEPTH + 0.14], center: [0, -0.07] }),
    height,
    thickness: topThickness,
    material: topMaterial,
  });
}

function addCake(model: Model, options: PartOptions): void {
  withTransform(model, options, () => {
    addCylinder(model, { radius: 0.11, height: 0.07, segments: 12, material: options.material });
    addCylinder(model, {
      radius: 0.114,
      height: 0.02,
      segments: 12,
      position: [0, 0, 0.07],
      material: INDOOR_FINISHES.paper,
    });
    addSphere(model, { radius: 0.022, segments: 5, position: [0, 0, 0.105], material: FINISHES.red });
  });
}

function buildCoffeeCounter(model: Model): void {
  const height = 0.95;
  addServiceCounter(model, {
    width: 2.2,
    height,
    material: asPrimary(FINISHES.teal),
    topMaterial: FINISHES.oak,
  });
  addEspressoMachine(model, {
    groupCount: 2,
    position: [-0.6, 0.05, height],
    scale: [1.3, 1.3, 1.3],
    material: FINISHES.red,
  });
  addCashRegister(model, {
    position: [0.75, 0.05, height],
    rotation: [0, 0, 180],
    material: FINISHES.charcoal,
  });
  addCake(model, { position: [0.15, -0.15, height], material: FINISHES.leather });
}

function buildBarCounter(model: Model): void {
  const width = 2.6;
  const height = 1.1;
  addServiceCounter(model, {
    width,
    height,
    material: asPrimary(INDOOR_FINISHES.forest),
    topMaterial: FINISHES.walnut,
  });
  for (const x of getCellCenters(3, width - 0.3))
    addWoodenBarStool(model, { height: 0.78, position: [x, -0.72, 0], material: FINISHES.leather });
  for (const x of spaceEvenly(3, 0.5, 0.8))
    addLeverFaucet(model, {
      height: 0.3,
      position: [x, 0.05, height],
      rotation: [0, 0, 180],
      material: FINISHES.brass,
    });
  addBottleRow(model, { size: [0.6, 0.2, 0.33], position: [-0.8, 0.18, height] });
}

function buildPastryCase(model: Model): void {
  const width = 1.2;
  const baseHeight = 0.66;
  const caseHeight = 0.58;
  const shelfHeight = 0.94;
  const glassProfile: Vec2[] = [
    [DEPTH / 2, 0],
    [DEPTH / 2, caseHeight],
    ...createArc({
      radius: 0.4,
      center: [0.4 - DEPTH / 2, caseHeight - 0.4],
      startAngle: 90,
      endAngle: 180,
      segments: 5,
    }),
    [-DEPTH / 2, 0],
  ];
  // Base
  addBox(model, { size: [width, DEPTH, baseHeight], bevel: 0.01, material: asPrimary(FINISHES.oak) });
  addVentSlots(model, {
    size: [width - 0.2, 0.1],
    count: 3,
    position: [0, -DEPTH / 2, 0.12],
    material: FINISHES.charcoal,
  });
  // Glass and its frame
  addSideProfile(model, {
    outline: glassProfile,
    width: width - 0.02,
    position: [0, 0, baseHeight + 0.002],
    material: FINISHES.glass,
  });
  mirrorX(model, () =>
    addTube(model, {
      path: createSidePath(glassProfile, width / 2 - 0.01),
      radius: 0.012,
      segments: 4,
      position: [0, 0, baseHeight],
      material: FINISHES.charcoal,
    }),
  );
  // Shelf
  addBox(model, {
    size: [width - 0.03, 0.36, 0.012],
    position: [0, 0.12, shelfHeight - 0.012],
    material: FINISHES.white,
  });
  const icings = [FINISHES.blush, FINISHES.leather, FINISHES.mustard, INDOOR_FINISHES.mint];
  getCellCenters(3, width - 0.15).forEach((x, index) => {
    addCake(model, { position: [x, -0.16, baseHeight], material: icings[index] });
    addCake(model, { position: [x, 0.08, shelfHeight], material: icings[index + 1] });
  });
}

export const cafeCounters: ModelFamily = {
  kind: 'cafe-counter',
  category: 'office',
  traits: TRAITS.solidObject,
  name: { en: 'Café counter', es: 'Barra de cafetería' },
  keywords: ['restaurant', 'restaurante', 'mostrador'],
  variants: [
    {
      id: 'coffee-counter',
      name: { en: 'Coffee counter', es: 'Barra de cafetería' },
      price: 5200,
      build: buildCoffeeCounter,
    },
    {
      id: 'bar-counter',
      name: { en: 'Bar with stools', es: 'Barra de bar con taburetes' },
      price: 3400,
      keywords: ['pub'],
      build: buildBarCounter,
    },
    {
      id: 'pastry-case',
      name: { en: 'Pastry display case', es: 'Vitrina de pastelería' },
      price: 2100,
      keywords: ['bakery', 'cake', 'tartas'],
      build: buildPastryCase,
    },
  ],
};
