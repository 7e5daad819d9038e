import {
  addBox,
  addCushion,
  addCylinder,
  addLathe,
  addPrism,
  addTorus,
  addTube,
  asPrimary,
  createRectangle,
  FINISHES,
  mirrorX,
  spaceEvenly,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
  type Vec2,
  type Vec3,
} from '../../../kit';
import { addOpenCylinder } from '../parts/contents';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { createBentPath, createFrontPath } from '../parts/outlines';
import { addFrontDisc, addRail } from '../parts/panels';
import { addHangingTowel } from './towelRails';

function buildPaperHolder(model: Model): void {
  const rollRadius = 0.055;
  const rollWidth = 0.1;
  const axisY = -0.07;
  // Wall plate and arm
  addFrontDisc(model, {
    radius: 0.025,
    depth: 0.01,
    position: [0.08, 0, 0],
    material: asPrimary(FINISHES.blackMetal),
  });
  addTube(model, {
    path: createBentPath(
      [
        [0.08, 0, 0],
        [0.08, axisY, 0],
        [-0.07, axisY, 0],
      ],
      0.015,
    ),
    radius: 0.007,
    material: asPrimary(FINISHES.blackMetal),
  });
  // Roll and its core
  addRail(model, {
    length: rollWidth,
    radius: rollRadius,
    segments: 16,
    position: [0, axisY, -0.01],
    material: INDOOR_FINISHES.paper,
  });
  addRail(model, {
    length: rollWidth + 0.003,
    radius: 0.02,
    position: [0, axisY, -0.01],
    material: INDOOR_FINISHES.cork,
  });
  // Loose sheet
  addBox(model, {
    size: [rollWidth, 0.002, 0.12],
    position: [0, axisY - rollRadius + 0.001, -0.13],
    material: INDOOR_FINISHES.paper,
  });
}

function buildGrabBar(model: Model): void {
  const [length, standoff] = [0.6, 0.07];
  const path: Vec3[] = [
    [0, 0, length],
    [0, -standoff, length],
    [0, -standoff, 0],
    [length, -standoff, 0],
    [length, 0, 0],
  ];
  addTube(model, {
    path: createBentPath(path, 0.033),
    radius: 0.017,
    segments: 8,
    material: asPrimary(FINISHES.steel),
  });
  for (const position of [path[0], path[4]])
    addFrontDisc(model, { radius: 0.042, depth: 0.012, position, material: asPrimary(FINISHES.steel) });
}

function buildSoapSet(model: Model): void {
  const trayHeight = 0.012;
  // Tray
  addPrism(model, {
    outline: createRectangle({ size: [0.24, 0.11], radius: 0.04 }),
    height: trayHeight,
    bevel: 0.003,
    material: FINISHES.teak,
  });
  // Soap dispenser
  addCylinder(model, {
    radius: 0.036,
    height: 0.12,
    bevel: 0.012,
    position: [-0.055, 0, trayHeight],
    material: asPrimary(FINISHES.sage),
  });
  addTube(model, {
    path: createBentPath(
      createFrontPath([
        [-0.055, 0.13],
        [-0.055, 0.18],
        [-0.1, 0.175],
      ]),
      0.01,
    ),
    radius: 0.007,
    material: FINISHES.brass,
  });
  addOpenCylinder(model, {
    radius: 0.033,
    height: 0.095,
    position: [0.055, 0, trayHeight],
    material: asPrimary(FINISHES.sage),
  });
  for (const { angle, finish } of [
    { angle: -10, finish: FINISHES.blue },
    { angle: 12, finish: FINISHES.blush },
  ]) {
    withTransform(model, { position: [0.055, 0, 0.02], rotation: [0, angle, 0] }, () => {
      // Toothbrush
      addBox(model, { size: [0.01, 0.006, 0.18], material: finish });
      addBox(model, { size: [0.01, 0.012, 0.028], position: [0, -0.009, 0.15], material: FINISHES.white });
    });
  }
}

function buildLaundryBasket(model: Model): void {
  const radius = 0.2;
  const height = 0.54;
  const coilCount = 12;
  const wall = spaceEvenly(2 * coilCount + 1, 0, height).map((z, index): Vec2 => [
    radius - 0.04 * (1 - z / height) + 0.007 * (index % 2),
    z,
  ]);
  addLathe(model, {
    profile: [...wall, [radius - 0.015, height], [0, height - 0.06]],
    segments: 14,
    creaseAngle: 30,
    material: asPrimary(FINISHES.rattan),
  });
  mirrorX(model, () =>
    addTorus(model, {
      radius: 0.055,
      tubeRadius: 0.009,
      segments: 10,
      position: [radius - 0.005, 0, height],
      rotation: [0, 90, 0],
      material: FINISHES.leather,
    }),
  );
  addCushion(model, {
    size: [0.26, 0.22, 0.12],
    position: [-0.01, 0.03, height - 0.05],
    rotation: [10, 8, 20],
    material: INDOOR_FINISHES.sky,
  });
  addHangingTowel(model, {
    size: [0.17, 0.24],
    position: [0, 0.005 - radius, height],
    material: FINISHES.blush,
  });
}

export const bathroomAccessories: ModelFamily = {
  kind: 'bathroom-accessory',
  category: 'bathroom',
  traits: TRAITS.solidObject,
  name: { en: 'Bathroom accessory', es: 'Accesorio de baño' },
  keywords: ['aseo'],
  variants: [
    {
      id: 'toilet-paper-holder',
      name: { en: 'Toilet paper holder', es: 'Portarrollos' },
      price: 20,
      mounting: { type: 'wall', elevation: 0.6 },
      build: buildPaperHolder,
    },
    {
      id: 'grab-bar',
      name: { en: 'Grab bar', es: 'Barra de apoyo' },
      price: 55,
      mounting: { type: 'wall', elevation: 0.8 },
      keywords: ['accessible', 'accesible', 'asidero'],
      build: buildGrabBar,
    },
    {
      id: 'soap-set',
      name: { en: 'Soap and toothbrush set', es: 'Dosificador y portacepillos' },
      price: 30,
      mounting: { type: 'surface' },
      build: buildSoapSet,
    },
    {
      id: 'laundry-basket',
      name: { en: 'Laundry basket', es: 'Cesto de la ropa' },
      price: 45,
      keywords: ['hamper'],
      build: buildLaundryBasket,
    },
  ],
};
