import {
  addLathe,
  addPrism,
  addRod,
  addSphere,
  addTorus,
  addTube,
  asPrimary,
  createCircle,
  FINISHES,
  getPolarPoint,
  repeatRadially,
  setLightPosition,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addBulb, addCandle, addFabricShade, addSuspension } from '../parts/lamps';
import { createFrontPath } from '../parts/outlines';

function buildClassicChandelier(model: Model): void {
  const hubHeight = -0.55;
  const armReach = 0.33;
  const columnProfile: Vec2[] = [
    [0, -0.1],
    [0.025, -0.06],
    [0.06, 0],
    [0.02, 0.06],
    [0.04, 0.16],
    [0.012, 0.26],
    [0, 0.3],
  ];
  const arm: Vec2[] = [
    [0.03, 0],
    [0.13, -0.07],
    [0.27, -0.06],
    [armReach, 0.06],
    [armReach, 0.14],
  ];
  addSuspension(model, { length: -hubHeight, material: asPrimary(FINISHES.brass) });
  withTransform(model, { position: [0, 0, hubHeight] }, () => {
    addLathe(model, {
      profile: columnProfile,
      segments: 10,
      creaseAngle: 80,
      material: asPrimary(FINISHES.brass),
    });
    repeatRadially(model, 6, () => {
      addTube(model, {
        path: createFrontPath(arm),
        radius: 0.009,
        segments: 5,
        subdivisions: 2,
        material: asPrimary(FINISHES.brass),
      });
      addFabricShade(model, { radius: 0.07, topRadius: 0.04, height: 0.11, position: [armReach, 0, 0.11] });
    });
    setLightPosition(model, [0, 0, 0.1]);
  });
}

function buildCrystalChandelier(model: Model): void {
  const tiers = [
    { radius: 0.32, z: -0.3, count: 24 },
    { radius: 0.22, z: -0.43, count: 16 },
    { radius: 0.11, z: -0.56, count: 9 },
  ];
  const crystalProfile: Vec2[] = [
    [0, -0.16],
    [0.024, -0.11],
    [0, 0],
  ];
  addSuspension(model, { length: 0.56, material: asPrimary(FINISHES.brass) });
  for (const { radius, z, count } of tiers) {
    addTorus(model, {
      radius,
      tubeRadius: 0.012,
      tubeSegments: 4,
      position: [0, 0, z],
      material: asPrimary(FINISHES.brass),
    });
    repeatRadially(model, 3, () =>
      addRod(model, {
        start: [radius, 0, z],
        end: [0, 0, z + 0.2],
        radius: 0.004,
        segments: 4,
        material: asPrimary(FINISHES.brass),
      }),
    );
    repeatRadially(model, count, () =>
      addLathe(model, {
        profile: crystalProfile,
        segments: 4,
        creaseAngle: 0,
        position: [radius, 0, z],
        material: INDOOR_FINISHES.mirror,
      }),
    );
  }
  addBulb(model, { radius: 0.07, position: [0, 0, -0.4] });
}

function buildStarburstChandelier(model: Model): void {
  const hubHeight = -0.45;
  const armLength = 0.33;
  addSuspension(model, { length: -hubHeight, material: asPrimary(FINISHES.blackMetal) });
  addSphere(model, { radius: 0.05, segments: 8, position: [0, 0, hubHeight], material: FINISHES.brass });
  repeatRadially(model, 12, (index) => {
    const [reach, rise] = getPolarPoint(armLength, 38 * ((index % 3) - 1));
    addRod(model, {
      start: [0, 0, hubHeight],
      end: [reach, 0, hubHeight + rise],
      radius: 0.007,
      segments: 5,
      material: asPrimary(FINISHES.blackMetal),
    });
    addBulb(model, { radius: 0.04, position: [reach, 0, hubHeight + rise] });
  });
  setLightPosition(model, [0, 0, hubHeight]);
}

function buildRingChandelier(model: Model): void {
  const radius = 0.45;
  const ringHeight = -0.7;
  addSuspension(model, { length: 0.18, material: asPrimary(FINISHES.blackMetal) });
  addPrism(model, {
    outline: createCircle({ radius: radius + 0.025 }),
    holes: [createCircle({ radius: radius - 0.025 })],
    height: 0.04,
    position: [0, 0, ringHeight],
    material: asPrimary(FINISHES.blackMetal),
  });
  repeatRadially(model, 4, () =>
    addRod(model, {
      start: [radius, 0, ringHeight + 0.03],
      end: [0, 0, -0.17],
      radius: 0.006,
      segments: 4,
      material: asPrimary(FINISHES.blackMetal),
    }),
  );
  repeatRadially(model, 8, () =>
    addCandle(model, {
      radius: 0.02,
      height: 0.13,
      position: [...getPolarPoint(radius, 22.5), ringHeight + 0.04],
    }),
  );
  setLightPosition(model, [0, 0, ringHeight + 0.2]);
}

export const chandeliers: ModelFamily = {
  kind: 'chandelier',
  category: 'lighting',
  traits: TRAITS.solidObject,
  name: { en: 'Chandelier', es: 'Lámpara de araña' },
  keywords: ['light', 'lamp', 'ceiling', 'luz', 'techo', 'candil'],
  mounting: { type: 'ceiling' },
  variants: [
    {
      id: 'chandelier-classic',
      name: { en: 'Classic chandelier', es: 'Lámpara de araña clásica' },
      price: 420,
      build: buildClassicChandelier,
    },
    {
      id: 'chandelier-crystal',
      name: { en: 'Crystal chandelier', es: 'Lámpara de araña de cristal' },
      price: 980,
      build: buildCrystalChandelier,
    },
    {
      id: 'chandelier-starburst',
      name: { en: 'Starburst chandelier', es: 'Lámpara de brazos radiales' },
      price: 310,
      build: buildStarburstChandelier,
    },
    {
      id: 'chandelier-ring',
      name: { en: 'Iron ring chandelier', es: 'Lámpara de forja con velas' },
      price: 360,
      keywords: ['medieval', 'castle', 'castillo'],
      build: buildRingChandelier,
    },
  ],
};
