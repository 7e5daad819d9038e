import {
  addCylinder,
  addLathe,
  addTorus,
  addTube,
  asPrimary,
  FINISHES,
  setLightPosition,
  spaceEvenly,
  TRAITS,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addFabricShade, addLampStand, addMetalShade } from '../parts/lamps';
import { addRadialLegs } from '../parts/legs';
import { createFrontPath } from '../parts/outlines';

function buildShadeLamp(model: Model): void {
  addLampStand(model, { radius: 0.15, height: 1.4, material: asPrimary(FINISHES.brass) });
  addFabricShade(model, { radius: 0.22, topRadius: 0.15, height: 0.3, position: [0, 0, 1.32] });
}

function buildTripodLamp(model: Model): void {
  addRadialLegs(model, {
    count: 3,
    height: 1.26,
    topRadius: 0.02,
    footRadius: 0.33,
    thickness: 0.036,
    material: asPrimary(FINISHES.teak),
  });
  addFabricShade(model, { radius: 0.24, height: 0.28, position: [0, 0, 1.2] });
}

function buildArcLamp(model: Model): void {
  const arc: Vec2[] = [
    [0, 0.05],
    [0.02, 1.1],
    [0.3, 1.85],
    [0.85, 2.1],
    [1.3, 1.92],
  ];
  addCylinder(model, { radius: 0.19, height: 0.07, bevel: 0.012, material: FINISHES.charcoal });
  addTube(model, {
    path: createFrontPath(arc),
    radius: 0.014,
    subdivisions: 4,
    material: asPrimary(FINISHES.brass),
  });
  addMetalShade(model, {
    shape: 'dome',
    radius: 0.2,
    height: 0.19,
    position: [1.3, 0, 1.93],
    material: asPrimary(FINISHES.brass),
  });
}

function buildReadingLamp(model: Model): void {
  const poleHeight = 1.55;
  addLampStand(model, { radius: 0.14, height: poleHeight, material: asPrimary(FINISHES.blackMetal) });
  spaceEvenly(3, 1.05, poleHeight - 0.02).forEach((z, index) =>
    addMetalShade(model, {
      shape: 'cone',
      radius: 0.085,
      height: 0.2,
      position: [0, 0, z],
      rotation: [-58, 0, index % 2 === 0 ? 70 : -40],
      material: asPrimary(FINISHES.blackMetal),
    }),
  );
}

function buildUplighter(model: Model): void {
  const poleHeight = 1.68;
  addLampStand(model, { radius: 0.14, height: poleHeight, material: asPrimary(FINISHES.charcoal) });
  addMetalShade(model, {
    shape: 'dome',
    radius: 0.18,
    height: 0.1,
    position: [0, 0, poleHeight - 0.005],
    rotation: [180, 0, 0],
    material: asPrimary(FINISHES.charcoal),
  });
}

function buildPaperLamp(model: Model): void {
  const legHeight = 0.2;
  const shadeHeight = 1;
  const profile = spaceEvenly(9, 0, 1).map((ratio): Vec2 => [
    0.1 + 0.11 * Math.sin(Math.PI * ratio),
    legHeight + ratio * shadeHeight,
  ]);
  addRadialLegs(model, {
    count: 3,
    height: legHeight + 0.01,
    topRadius: 0.09,
    footRadius: 0.17,
    thickness: 0.016,
    material: asPrimary(FINISHES.blackMetal),
  });
  addLathe(model, {
    profile: [[0, legHeight], ...profile, [0, legHeight + shadeHeight]],
    material: INDOOR_FINISHES.lampshade,
  });
  for (const [radius, z] of profile)
    addTorus(model, {
      radius,
      tubeRadius: 0.004,
      tubeSegments: 3,
      position: [0, 0, z],
      material: FINISHES.rattan,
    });
  setLightPosition(model, [0, 0, legHeight + shadeHeight / 2]);
}

export const floorLamps: ModelFamily = {
  kind: 'floor-lamp',
  category: 'lighting',
  traits: TRAITS.solidObject,
  name: { en: 'Floor lamp', es: 'Lámpara de pie' },
  keywords: ['light', 'standing lamp', 'luz'],
  variants: [
    {
      id: 'floor-lamp',
      name: { en: 'Floor lamp', es: 'Lámpara de pie' },
      price: 110,
      build: buildShadeLamp,
    },
    {
      id: 'floor-lamp-tripod',
      name: { en: 'Tripod floor lamp', es: 'Lámpara de pie con trípode' },
      price: 140,
      build: buildTripodLamp,
    },
    {
      id: 'floor-lamp-arc',
      name: { en: 'Arc floor lamp', es: 'Lámpara de arco' },
      price: 260,
      build: buildArcLamp,
    },
    {
      id: 'floor-lamp-reading',
      name: { en: '3-light floor lamp', es: 'Lámpara de pie de tres focos' },
      price: 95,
      build: buildReadingLamp,
    },
    {
      id: 'floor-lamp-uplighter',
      name: { en: 'Uplighter', es: 'Lámpara de luz indirecta' },
      price: 70,
      build: buildUplighter,
    },
    {
      id: 'floor-lamp-paper',
      name: { en: 'Paper floor lamp', es: 'Lámpara de pie de papel' },
      price: 60,
      build: buildPaperLamp,
    },
  ],
};
