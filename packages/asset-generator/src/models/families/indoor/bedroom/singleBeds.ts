import {
  addBox,
  addFrontProfile,
  asPrimary,
  FINISHES,
  TRAITS,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addBedBase, addBedding, addSpindlePanel, HEADBOARD_Y, MATTRESS_LENGTH } from '../parts/beds';
import { addCabinet } from '../parts/cabinet';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { createArchedOutline } from '../parts/panels';

const WIDTH = 0.9;

function buildSpindleBed(model: Model): void {
  const material = asPrimary(FINISHES.pine);
  addBedBase(model, {
    width: WIDTH,
    material,

    duvetMaterial: INDOOR_FINISHES.denim,
  });
  addSpindlePanel(model, { width: WIDTH + 0.06, height: 0.95, position: [0, HEADBOARD_Y, 0], material });
  addSpindlePanel(model, { width: WIDTH + 0.06, height: 0.66, position: [0, -HEADBOARD_Y, 0], material });
}

function buildStorageBed(model: Model): void {
  const baseHeight = 0.36;
  const material = asPrimary(FINISHES.white);
  addCabinet(model, {
    size: [MATTRESS_LENGTH + 0.04, WIDTH + 0.06, baseHeight],
    columns: [['drawer'], ['drawer'], ['drawer']],
    rotation: [0, 0, 90],
    material,
    front: { material: FINISHES.oak },
    plinthHeight: 0.04,
  });
  addBedding(model, { width: WIDTH, position: [0, 0, baseHeight], duvetMaterial: FINISHES.mustard });
  addBox(model, {
    size: [WIDTH + 0.06, 0.04, 0.9],
    position: [0, HEADBOARD_Y, 0],
    bevel: 0.008,
    material: FINISHES.oak,
  });
}

function buildArchedBed(model: Model): void {
  const material = asPrimary(INDOOR_FINISHES.clay);
  addBedBase(model, {
    width: WIDTH,
    material,
    legs: { shape: 'tapered', material: FINISHES.oak },
    duvetMaterial: FINISHES.cream,
    throwMaterial: FINISHES.sage,
  });
  addFrontProfile(model, {
    outline: createArchedOutline({ width: WIDTH + 0.14, height: 1 }),
    depth: 0.09,
    bevel: 0.025,
    creaseAngle: 60,
    position: [0, HEADBOARD_Y + 0.01, 0.16],
    material,
  });
}

export const singleBeds: ModelFamily = {
  kind: 'single-bed',
  category: 'bedroom',
  traits: TRAITS.openPlanFixture,
  name: { en: 'Single bed', es: 'Cama individual' },
  keywords: ['twin', 'guest', 'sencilla'],
  snapsToWall: true,
  variants: [
    {
      id: 'bed-single',
      name: { en: 'Single bed', es: 'Cama individual' },
      price: 380,
      build: buildSpindleBed,
    },
    {
      id: 'bed-single-storage',
      name: { en: 'Single storage bed', es: 'Cama individual con cajones' },
      price: 520,
      build: buildStorageBed,
    },
    {
      id: 'bed-single-upholstered',
      name: { en: 'Upholstered single bed', es: 'Cama individual tapizada' },
      price: 560,
      build: buildArchedBed,
    },
  ],
};
