import {
  addBox,
  asPrimary,
  FINISHES,
  getCellCenters,
  TRAITS,
  type Finish,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addGasBurners, addInductionHob, addOvenDoor } from '../parts/cooking';
import { addLegs } from '../parts/legs';
import { addDecal, addKnobRow } from '../parts/panels';

const DEPTH = 0.58;
const HEIGHT = 0.89;
const FRONT_Y = -DEPTH / 2 - 0.012;
const OVEN_BOTTOM = 0.24;
const OVEN_HEIGHT = 0.52;

function addRangeBody(
  model: Model,
  {
    width,
    ovenCount,
    material,
    trimMaterial,
  }: { width: number; ovenCount: number; material: Finish; trimMaterial: Finish },
): void {
  const footHeight = 0.05;
  const doorWidth = width / ovenCount - 0.02;
  addLegs(model, {
    shape: 'round',
    span: [width - 0.1, DEPTH - 0.1],
    height: footHeight,
    material: FINISHES.black,
  });
  addBox(model, {
    size: [width, DEPTH, HEIGHT - footHeight],
    position: [0, 0, footHeight],
    bevel: 0.008,
    material,
  });
  for (const x of getCellCenters(ovenCount, width)) {
    addOvenDoor(model, {
      size: [doorWidth, OVEN_HEIGHT],
      position: [x, FRONT_Y, OVEN_BOTTOM],
      material,
      handleMaterial: trimMaterial,
    });
    addBox(model, {
      size: [doorWidth, 0.03, 0.16],
      position: [x, FRONT_Y, footHeight + 0.015],
      bevel: 0.006,
      material,
    });
  }
  addKnobRow(model, {
    count: 3 + 2 * ovenCount,
    width: width - 0.08,
    radius: 0.021,
    position: [0, -DEPTH / 2, 0.825],
    material: trimMaterial,
  });
}

function buildGasRange(model: Model): void {
  addRangeBody(model, {
    width: 0.6,
    ovenCount: 1,
    material: asPrimary(FINISHES.chrome),
    trimMaterial: FINISHES.charcoal,
  });
  addGasBurners(model, { width: 0.54, columnCount: 2, position: [0, 0, HEIGHT] });
}

function buildElectricRange(model: Model): void {
  const width = 0.76;
  const panelHeight = 0.16;
  addRangeBody(model, {
    width,
    ovenCount: 1,
    material: asPrimary(FINISHES.white),
    trimMaterial: FINISHES.steel,
  });
  addInductionHob(model, { position: [0, -0.03, HEIGHT], scale: [1.3, 1, 1] });
  addBox(model, {
    size: [width, 0.06, panelHeight],
    position: [0, DEPTH / 2 - 0.03, HEIGHT],
    bevel: 0.012,
    material: asPrimary(FINISHES.white),
  });
  addDecal(model, {
    size: [0.26, 0.06],
    position: [0, DEPTH / 2 - 0.06, HEIGHT + panelHeight / 2],
    material: FINISHES.darkGlass,
  });
}

function buildRangeCooker(model: Model): void {
  const width = 1;
  addRangeBody(model, {
    width,
    ovenCount: 2,
    material: asPrimary(FINISHES.navy),
    trimMaterial: FINISHES.brass,
  });
  addBox(model, {
    size: [width, DEPTH, 0.012],
    position: [0, 0, HEIGHT],
    bevel: 0.004,
    material: FINISHES.steel,
  });
  addGasBurners(model, { width: width - 0.1, columnCount: 3, position: [0, 0, HEIGHT + 0.012] });
}

export const ranges: ModelFamily = {
  kind: 'range',
  category: 'appliances',
  traits: TRAITS.openPlanFixture,
  name: { en: 'Range', es: 'Cocina con horno' },
  keywords: ['stove', 'cooker', 'oven', 'estufa', 'fogón'],
  snapsToWall: true,
  variants: [
    {
      id: 'range-gas',
      name: { en: 'Gas range', es: 'Cocina de gas' },
      price: 650,
      build: buildGasRange,
    },
    {
      id: 'range-electric',
      name: { en: 'Electric range', es: 'Cocina eléctrica' },
      price: 780,
      build: buildElectricRange,
    },
    {
      id: 'range-double',
      name: { en: 'Double-oven range', es: 'Cocina de doble horno' },
      price: 2900,
      build: buildRangeCooker,
    },
  ],
};
