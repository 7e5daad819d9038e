import {
  addRoundedBox,
  asPrimary,
  FINISHES,
  spaceEvenly,
  TRAITS,
  type Finish,
  type Model,
  type ModelFamily,
  type Vec3,
} from '../../../kit';
import { addBarHandle } from '../parts/cabinetFronts';
import { addOvenDoor } from '../parts/cooking';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addLegs } from '../parts/legs';
import { addDecal, addFrontDisc, addKnobRow } from '../parts/panels';

const FOOT_HEIGHT = 0.012;

function addOvenCase(model: Model, { size, material }: { size: Vec3; material: Finish }): void {
  addLegs(model, {
    shape: 'round',
    span: [size[0] - 0.08, size[1] - 0.08],
    height: FOOT_HEIGHT,
    thickness: 0.03,
    material: FINISHES.black,
  });
  addRoundedBox(model, { size, position: [0, 0, FOOT_HEIGHT], radius: 0.014, material });
}

function buildMicrowave(model: Model): void {
  const depth = 0.36;
  const frontY = -depth / 2;
  const panelX = 0.185;
  addOvenCase(model, { size: [0.5, depth, 0.28], material: asPrimary(FINISHES.chrome) });
  addDecal(model, {
    size: [0.33, 0.22],
    radius: 0.012,
    position: [-0.06, frontY, 0.15],
    material: FINISHES.darkGlass,
  });
  addBarHandle(model, {
    length: 0.19,
    isVertical: true,
    position: [0.09, frontY, 0.15],
    material: FINISHES.steel,
  });
  addDecal(model, {
    size: [0.08, 0.03],
    position: [panelX, frontY, 0.24],
    material: INDOOR_FINISHES.display,
  });
  for (const z of spaceEvenly(3, 0.14, 0.195))
    addKnobRow(model, {
      count: 3,
      width: 0.085,
      radius: 0.008,
      position: [panelX, frontY + 0.005, z],
      material: FINISHES.charcoal,
    });
  addFrontDisc(model, {
    radius: 0.028,
    depth: 0.018,
    segments: 12,
    position: [panelX, frontY, 0.075],
    material: FINISHES.charcoal,
  });
}

function buildMiniOven(model: Model): void {
  const depth = 0.32;
  addOvenCase(model, { size: [0.46, depth, 0.26], material: asPrimary(FINISHES.red) });
  addOvenDoor(model, { size: [0.33, 0.22], position: [-0.05, -depth / 2, 0.03], material: FINISHES.steel });
  for (const z of spaceEvenly(3, 0.07, 0.21))
    addFrontDisc(model, {
      radius: 0.021,
      depth: 0.02,
      segments: 12,
      position: [0.172, -depth / 2, z],
      material: FINISHES.chrome,
    });
}

export const microwaves: ModelFamily = {
  kind: 'microwave',
  category: 'appliances',
  traits: TRAITS.openPlanFixture,
  name: { en: 'Countertop oven', es: 'Horno de sobremesa' },
  keywords: ['kitchen', 'cocina'],
  mounting: { type: 'surface' },
  snapsToWall: true,
  variants: [
    {
      id: 'microwave',
      name: { en: 'Microwave', es: 'Microondas' },
      price: 130,
      build: buildMicrowave,
    },
    {
      id: 'mini-oven',
      name: { en: 'Mini oven', es: 'Minihorno' },
      price: 95,
      build: buildMiniOven,
    },
  ],
};
