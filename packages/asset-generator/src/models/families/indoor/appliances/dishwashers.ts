import {
  addBox,
  asPrimary,
  FINISHES,
  mirrorX,
  setSurfaceHeight,
  spaceEvenly,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
  type Vec3,
} from '../../../kit';
import { addCabinet } from '../parts/cabinet';
import { addBarHandle } from '../parts/cabinetFronts';
import { addBowl } from '../parts/contents';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addDecal, addFrame, addKnobRow, addVentSlots, createUprightRectangle } from '../parts/panels';

function addControlPanel(model: Model, { width, position }: { width: number; position: Vec3 }): void {
  withTransform(model, { position }, () => {
    addDecal(model, { size: [width, 0.08], material: FINISHES.darkGlass });
    addDecal(model, { size: [0.09, 0.035], position: [0, -0.003, 0], material: INDOOR_FINISHES.display });
    mirrorX(model, () =>
      addKnobRow(model, {
        count: 3,
        width: 0.14,
        radius: 0.009,
        position: [0.3 * width, 0, 0],
        material: FINISHES.chrome,
      }),
    );
  });
}

function buildDishwasher(model: Model): void {
  const width = 0.6;
  const depth = 0.56;
  const height = 0.85;
  const doorFront = -depth / 2 - 0.03;
  addCabinet(model, {
    size: [width, depth, height],
    columns: [['open']],
    material: asPrimary(FINISHES.chrome),
    plinthHeight: 0.09,
    top: { material: FINISHES.gray, thickness: 0.03, overhang: 0 },
  });
  addBox(model, {
    size: [width - 0.006, 0.03, 0.72],
    position: [0, doorFront + 0.015, 0.095],
    bevel: 0.007,
    material: asPrimary(FINISHES.chrome),
  });
  addControlPanel(model, { width: width - 0.02, position: [0, doorFront, 0.765] });
  addBarHandle(model, {
    length: 0.48,
    radius: 0.01,
    position: [0, doorFront, 0.67],
    material: FINISHES.charcoal,
  });
  addVentSlots(model, {
    size: [0.5, 0.05],
    count: 2,
    position: [0, 0.04 - depth / 2, 0.045],
    material: FINISHES.charcoal,
  });
  setSurfaceHeight(model, height);
}

function buildCountertopDishwasher(model: Model): void {
  const width = 0.55;
  const depth = 0.46;
  const height = 0.45;
  const doorHeight = 0.35;
  addCabinet(model, {
    size: [width, depth, height],
    columns: [['open']],
    material: asPrimary(FINISHES.white),
  });
  for (const x of spaceEvenly(6, -0.19, 0.16))
    addBowl(model, {
      radius: 0.125,
      height: 0.02,
      segments: 14,
      position: [x, -0.09, 0.135],
      rotation: [0, 80, 0],
      material: INDOOR_FINISHES.denim,
    });
  addBox(model, {
    size: [width, 0.03, height - doorHeight],
    position: [0, -depth / 2 - 0.014, doorHeight],
    bevel: 0.006,
    material: asPrimary(FINISHES.white),
  });
  addFrame(model, {
    outline: createUprightRectangle(width, doorHeight),
    border: 0.04,
    depth: 0.03,
    position: [0, -depth / 2 - 0.014, 0],
    material: asPrimary(FINISHES.white),
    panelMaterial: FINISHES.glass,
  });
  addControlPanel(model, { width: width - 0.04, position: [0, -depth / 2 - 0.029, 0.4] });
}

export const dishwashers: ModelFamily = {
  kind: 'dishwasher',
  category: 'appliances',
  traits: TRAITS.openPlanFixture,
  planMarks: 'diagonals',
  name: { en: 'Dishwasher', es: 'Lavavajillas' },
  keywords: ['dishes', 'lavaplatos'],
  snapsToWall: true,
  variants: [
    {
      id: 'dishwasher',
      name: { en: 'Dishwasher', es: 'Lavavajillas' },
      price: 560,
      build: buildDishwasher,
    },
    {
      id: 'dishwasher-countertop',
      name: { en: 'Countertop dishwasher', es: 'Lavavajillas de sobremesa' },
      price: 320,
      mounting: { type: 'surface' },
      build: buildCountertopDishwasher,
    },
  ],
};
