import {
  addBox,
  addRoundedBox,
  addSideProfile,
  asPrimary,
  FINISHES,
  mirrorX,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addDecal, addFrontDisc, addVentSlots } from '../parts/panels';
import { addFanRotor } from './fans';

function buildIndoorUnit(model: Model): void {
  const width = 0.85;
  const profile: Vec2[] = [
    [0, 0],
    [0, 0.29],
    [-0.17, 0.29],
    [-0.205, 0.26],
    [-0.21, 0.1],
    [-0.14, 0],
  ];
  // Case
  addSideProfile(model, { outline: profile, width, bevel: 0.012, material: asPrimary(FINISHES.white) });
  withTransform(model, { position: [0, -0.175, 0.05], rotation: [35, 0, 0] }, () => {
    // Air outlet
    addDecal(model, { size: [width - 0.08, 0.08], material: FINISHES.charcoal });
    addVentSlots(model, {
      size: [width - 0.09, 0.06],
      count: 2,
      position: [0, -0.005, 0],
      material: asPrimary(FINISHES.white),
    });
  });
  // Display
  addDecal(model, { size: [0.06, 0.028], position: [0.32, -0.208, 0.16], material: INDOOR_FINISHES.display });
}

function buildOutdoorUnit(model: Model): void {
  const depth = 0.32;
  const height = 0.6;
  const footHeight = 0.05;
  const fanRadius = 0.23;
  const fanX = -0.12;
  const centerHeight = footHeight + height / 2;
  // Feet
  mirrorX(model, () =>
    addBox(model, {
      size: [0.07, depth + 0.06, footHeight],
      position: [0.3, 0, 0],
      bevel: 0.008,
      material: FINISHES.charcoal,
    }),
  );
  // Case
  addRoundedBox(model, {
    size: [0.84, depth, height],
    position: [0, 0, footHeight],
    radius: 0.018,
    material: asPrimary(FINISHES.white),
  });
  // Fan
  addFrontDisc(model, {
    radius: fanRadius,
    depth: 0.004,
    position: [fanX, -depth / 2, centerHeight],
    material: FINISHES.black,
  });
  addFanRotor(model, {
    radius: fanRadius,
    position: [fanX, -depth / 2 - 0.014, centerHeight],
    material: FINISHES.gray,
    guardMaterial: FINISHES.chrome,
  });
  // Side vents
  addVentSlots(model, {
    size: [0.18, 0.4],
    count: 9,
    position: [0.28, -depth / 2, centerHeight],
    material: FINISHES.gray,
  });
}

export const airConditioners: ModelFamily = {
  kind: 'air-conditioner',
  category: 'appliances',
  traits: TRAITS.openPlanFixture,
  name: { en: 'Air conditioner', es: 'Aire acondicionado' },
  keywords: ['ac', 'hvac', 'cooling', 'climatización'],
  snapsToWall: true,
  variants: [
    {
      id: 'air-conditioner',
      name: { en: 'Split air conditioner', es: 'Aire acondicionado split' },
      price: 720,
      mounting: { type: 'wall', elevation: 2.05 },
      build: buildIndoorUnit,
    },
    {
      id: 'heat-pump',
      name: { en: 'Heat pump', es: 'Bomba de calor' },
      price: 2400,
      keywords: ['outdoor unit', 'aerotermia', 'unidad exterior'],
      build: buildOutdoorUnit,
    },
  ],
};
