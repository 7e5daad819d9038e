import {
  addBox,
  addCylinder,
  addLathe,
  addPrism,
  addRod,
  addRoundedBox,
  addSphere,
  addTube,
  asPrimary,
  createFinish,
  createRectangle,
  FINISHES,
  mirrorY,
  TRAITS,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { addBowl } from '../parts/contents';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { createBentPath, createFrontPath } from '../parts/outlines';
import { addFrame, addFrontDisc, createUprightRectangle } from '../parts/panels';

function buildKettle(model: Model): void {
  const bodyProfile: Vec2[] = [
    [0.085, 0.02],
    [0.086, 0.07],
    [0.075, 0.15],
    [0.055, 0.195],
    [0, 0.21],
  ];
  // Base
  addCylinder(model, { radius: 0.09, height: 0.022, bevel: 0.005, segments: 20, material: FINISHES.steel });
  // Body
  addLathe(model, {
    profile: bodyProfile,
    segments: 20,
    creaseAngle: 70,
    material: asPrimary(INDOOR_FINISHES.sky),
  });
  // Lid knob
  addSphere(model, { radius: 0.014, segments: 8, position: [0, 0, 0.218], material: FINISHES.steel });
  // Spout
  addRod(model, {
    start: [-0.06, 0, 0.12],
    end: [-0.118, 0, 0.19],
    radius: 0.026,
    endRadius: 0.013,
    segments: 8,
    material: FINISHES.steel,
  });
  // Handle
  addTube(model, {
    path: createFrontPath([
      [0.055, 0.185],
      [0.125, 0.185],
      [0.14, 0.11],
      [0.08, 0.05],
    ]),
    radius: 0.011,
    subdivisions: 3,
    material: FINISHES.charcoal,
  });
}

function buildToaster(model: Model): void {
  const length = 0.29;
  const height = 0.18;
  // Base
  addBox(model, { size: [length - 0.01, 0.165, 0.02], bevel: 0.006, material: FINISHES.steel });
  // Body
  addRoundedBox(model, {
    size: [length, 0.175, height - 0.01],
    position: [0, 0, 0.01],
    radius: 0.04,
    segments: 3,
    material: asPrimary(INDOOR_FINISHES.mint),
  });
  mirrorY(model, () => {
    // Slot
    addBox(model, {
      size: [0.17, 0.03, 0.004],
      position: [0, 0.028, height - 0.002],
      material: FINISHES.black,
    });
    // Toast
    addFrame(model, {
      outline: createUprightRectangle(0.12, 0.1, 0.025),
      border: 0.008,
      depth: 0.014,
      position: [0, 0.028, height - 0.04],
      material: FINISHES.teak,
      panelMaterial: INDOOR_FINISHES.cane,
    });
  });
  // Lever and its guide
  addBox(model, { size: [0.004, 0.01, 0.09], position: [length / 2, 0, 0.05], material: FINISHES.black });
  addBox(model, {
    size: [0.03, 0.04, 0.014],
    position: [length / 2 + 0.012, 0, 0.12],
    bevel: 0.005,
    material: FINISHES.steel,
  });
  // Browning dial
  addFrontDisc(model, {
    radius: 0.018,
    depth: 0.012,
    position: [0, -0.087, 0.065],
    material: FINISHES.steel,
  });
}

function buildBlender(model: Model): void {
  const baseHeight = 0.13;
  const jugHeight = 0.23;
  // Motor base and dial
  addCylinder(model, {
    radius: 0.09,
    topRadius: 0.065,
    height: baseHeight,
    bevel: 0.01,
    material: asPrimary(FINISHES.steel),
  });
  addFrontDisc(model, { radius: 0.022, depth: 0.025, position: [0, -0.07, 0.06], material: FINISHES.black });
  // Contents
  addCylinder(model, {
    radius: 0.046,
    topRadius: 0.06,
    height: 0.13,
    position: [0, 0, baseHeight],
    material: createFinish('#D9526B'),
  });
  // Jug
  addCylinder(model, {
    radius: 0.05,
    topRadius: 0.075,
    height: jugHeight,
    position: [0, 0, baseHeight],
    material: INDOOR_FINISHES.tintedGlass,
  });
  // Lid
  addCylinder(model, {
    radius: 0.078,
    height: 0.022,
    bevel: 0.005,
    position: [0, 0, baseHeight + jugHeight],
    material: FINISHES.black,
  });
  // Handle
  addTube(model, {
    path: createBentPath(
      createFrontPath([
        [0.07, 0.34],
        [0.125, 0.34],
        [0.11, 0.2],
        [0.055, 0.19],
      ]),
      0.02,
    ),
    radius: 0.009,
    material: FINISHES.black,
  });
}

function buildStandMixer(model: Model): void {
  const material = asPrimary(FINISHES.red);
  // Base
  addPrism(model, {
    outline: createRectangle({ size: [0.33, 0.21], radius: 0.09 }),
    height: 0.03,
    bevel: 0.01,
    material,
  });
  // Column
  addRoundedBox(model, { size: [0.09, 0.11, 0.24], position: [0.11, 0, 0.015], radius: 0.035, material });
  // Motor head
  addRoundedBox(model, {
    size: [0.34, 0.135, 0.125],
    position: [0, 0, 0.235],
    radius: 0.06,
    segments: 4,
    material,
  });
  addBowl(model, {
    radius: 0.11,
    height: 0.14,
    segments: 16,
    position: [-0.06, 0, 0.03],
    material: FINISHES.steel,
  });
  // Beater
  addCylinder(model, {
    radius: 0.008,
    topRadius: 0.028,
    height: 0.08,
    segments: 10,
    position: [-0.06, 0, 0.16],
    material: FINISHES.chrome,
  });
  addSphere(model, { radius: 0.04, segments: 8, position: [-0.06, 0, 0.13], material: FINISHES.chrome });
  // Speed knob
  addFrontDisc(model, {
    radius: 0.016,
    depth: 0.018,
    position: [0.08, -0.064, 0.29],
    material: FINISHES.chrome,
  });
}

export const smallAppliances: ModelFamily = {
  kind: 'small-appliance',
  category: 'appliances',
  traits: TRAITS.openPlanFixture,
  name: { en: 'Small appliance', es: 'Pequeño electrodoméstico' },
  keywords: ['kitchen', 'cocina'],
  mounting: { type: 'surface' },
  variants: [
    {
      id: 'kettle',
      name: { en: 'Electric kettle', es: 'Hervidor eléctrico' },
      price: 50,
      build: buildKettle,
    },
    {
      id: 'toaster',
      name: { en: 'Toaster', es: 'Tostadora' },
      price: 55,
      build: buildToaster,
    },
    {
      id: 'blender',
      name: { en: 'Blender', es: 'Batidora de vaso' },
      price: 80,
      keywords: ['licuadora'],
      build: buildBlender,
    },
    {
      id: 'stand-mixer',
      name: { en: 'Stand mixer', es: 'Amasadora' },
      price: 380,
      keywords: ['batidora'],
      build: buildStandMixer,
    },
  ],
};
