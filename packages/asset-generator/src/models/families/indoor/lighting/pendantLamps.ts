import {
  addBox,
  addCylinder,
  addTorus,
  addTube,
  asPrimary,
  FINISHES,
  repeatRadially,
  setLightPosition,
  spaceEvenly,
  TRAITS,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addBulb, addCord, addFabricShade, addMetalShade, addSuspension } from '../parts/lamps';
import { createFrontPath } from '../parts/outlines';

const CORD_LENGTH = 0.4;

function buildDomePendant(model: Model): void {
  addSuspension(model, { length: CORD_LENGTH, material: FINISHES.black });
  addCylinder(model, {
    radius: 0.035,
    topRadius: 0.022,
    height: 0.06,
    segments: 10,
    position: [0, 0, -CORD_LENGTH - 0.01],
    material: FINISHES.oak,
  });
  addMetalShade(model, {
    shape: 'dome',
    radius: 0.21,
    height: 0.19,
    position: [0, 0, -CORD_LENGTH],
    material: asPrimary(INDOOR_FINISHES.forest),
  });
}

function buildGlobePendant(model: Model): void {
  const radius = 0.15;
  addSuspension(model, { length: CORD_LENGTH - 0.1, material: asPrimary(FINISHES.brass) });
  addCylinder(model, {
    radius: 0.05,
    topRadius: 0.03,
    height: 0.05,
    segments: 12,
    position: [0, 0, 0.08 - CORD_LENGTH],
    material: asPrimary(FINISHES.brass),
  });
  addBulb(model, { radius, position: [0, 0, 0.1 - CORD_LENGTH - radius] });
}

function buildDrumPendant(model: Model): void {
  const radius = 0.25;
  const height = 0.22;
  const bottom = -0.52;
  addSuspension(model, { length: CORD_LENGTH, material: asPrimary(FINISHES.blackMetal) });
  addFabricShade(model, { radius, height, position: [0, 0, bottom] });
  for (const z of [bottom, bottom + height])
    addTorus(model, {
      radius,
      tubeRadius: 0.006,
      segments: 20,
      tubeSegments: 4,
      position: [0, 0, z],
      material: asPrimary(FINISHES.blackMetal),
    });
}

function buildRattanPendant(model: Model): void {
  const top = -0.25;
  const ribProfile: Vec2[] = [
    [0.02, top],
    [0.14, top - 0.05],
    [0.23, top - 0.17],
    [0.24, top - 0.28],
    [0.19, top - 0.38],
  ];
  addSuspension(model, { length: CORD_LENGTH, material: FINISHES.black });
  addCylinder(model, {
    radius: 0.035,
    height: 0.03,
    segments: 10,
    position: [0, 0, top - 0.015],
    material: FINISHES.black,
  });
  repeatRadially(model, 22, () =>
    addTube(model, {
      path: createFrontPath(ribProfile),
      radius: 0.007,
      segments: 3,
      capped: false,
      material: asPrimary(FINISHES.rattan),
    }),
  );
  for (const [radius, z] of ribProfile.slice(2))
    addTorus(model, {
      radius,
      tubeRadius: 0.007,
      segments: 22,
      tubeSegments: 3,
      position: [0, 0, z],
      material: asPrimary(FINISHES.rattan),
    });
  addBulb(model, { radius: 0.065, position: [0, 0, -CORD_LENGTH - 0.06] });
}

function buildTriplePendant(model: Model): void {
  const width = 0.95;
  addBox(model, {
    size: [width, 0.07, 0.03],
    position: [0, 0, -0.03],
    bevel: 0.006,
    material: FINISHES.blackMetal,
  });
  for (const x of spaceEvenly(3, -0.4, 0.4)) {
    addCord(model, { length: CORD_LENGTH + 0.05, position: [x, 0, 0], material: FINISHES.blackMetal });
    addMetalShade(model, {
      shape: 'cone',
      radius: 0.12,
      height: 0.2,
      position: [x, 0, -CORD_LENGTH - 0.05],
      material: asPrimary(FINISHES.copper),
    });
  }
  setLightPosition(model, [0, 0, -CORD_LENGTH - 0.24]);
}

function buildClusterPendant(model: Model): void {
  const globeRadius = 0.06;
  const globeCount = 5;
  addCylinder(model, {
    radius: 0.19,
    height: 0.025,
    position: [0, 0, -0.025],
    material: asPrimary(FINISHES.blackMetal),
  });
  repeatRadially(model, globeCount, (index) => {
    const length = 0.25 + 0.09 * ((2 * index) % globeCount);
    addCord(model, { length, position: [0.14, 0, 0], material: asPrimary(FINISHES.blackMetal) });
    addCylinder(model, {
      radius: 0.02,
      height: 0.055,
      segments: 8,
      position: [0.14, 0, -length - 0.01],
      material: FINISHES.brass,
    });
    addBulb(model, { radius: globeRadius, position: [0.14, 0, -length - globeRadius] });
  });
}

export const pendantLamps: ModelFamily = {
  kind: 'pendant-lamp',
  category: 'lighting',
  traits: TRAITS.solidObject,
  planMarks: 'lamp',
  name: { en: 'Pendant lamp', es: 'Lámpara colgante' },
  keywords: ['light', 'ceiling', 'hanging', 'luz', 'techo'],
  mounting: { type: 'ceiling' },
  variants: [
    {
      id: 'pendant-dome',
      name: { en: 'Dome pendant lamp', es: 'Lámpara colgante de campana' },
      price: 95,
      build: buildDomePendant,
    },
    {
      id: 'pendant-globe',
      name: { en: 'Globe pendant lamp', es: 'Lámpara colgante de globo' },
      price: 120,
      build: buildGlobePendant,
    },
    {
      id: 'pendant-drum',
      name: { en: 'Drum pendant lamp', es: 'Lámpara colgante de tambor' },
      price: 85,
      build: buildDrumPendant,
    },
    {
      id: 'pendant-rattan',
      name: { en: 'Rattan pendant lamp', es: 'Lámpara colgante de ratán' },
      price: 110,
      build: buildRattanPendant,
    },
    {
      id: 'pendant-triple',
      name: { en: 'Triple pendant lamp', es: 'Lámpara colgante triple' },
      price: 190,
      build: buildTriplePendant,
    },
    {
      id: 'pendant-cluster',
      name: { en: 'Cluster pendant lamp', es: 'Lámpara colgante en racimo' },
      price: 240,
      build: buildClusterPendant,
    },
  ],
};
