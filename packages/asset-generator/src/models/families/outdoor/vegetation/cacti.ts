import { toRadians } from '@atrio/engine';
import {
  addLoft,
  addSphere,
  addTube,
  createArc,
  createFinish,
  FINISHES,
  liftOutline,
  repeatRadially,
  withTransform,
} from '../../../kit';
import { TRAITS, type Finish, type Model, type ModelFamily, type Vec2, type Vec3 } from '../../../kit';
import { createStar } from '../../construction/shapes';

const CACTUS_GREEN: Finish = { color: '#5F8C55', material: 'primary', partVariation: 0.12 };

/** Adds an upright ribbed stem. `profile` lists [radius, z] points from the bottom up. */
function addRibbedStem(model: Model, options: { profile: Vec2[]; ribCount: number; position?: Vec3 }): void {
  const sections = options.profile.map(([radius, z]) =>
    liftOutline(createStar({ radius, innerRadius: radius * 0.8, pointCount: options.ribCount }), z),
  );
  addLoft(model, { sections, position: options.position, creaseAngle: 45, material: CACTUS_GREEN });
}

function createColumnProfile({ radius, height }: { radius: number; height: number }): Vec2[] {
  return [
    [radius * 0.9, 0],
    ...createArc({ radius, center: [0, height - radius], startAngle: 0, endAngle: 80, segments: 3 }),
  ];
}

function buildSaguaro(model: Model): void {
  const armReach = 0.75;
  const arms = [
    { azimuth: 5, base: 1.6, height: 1.3 },
    { azimuth: 185, base: 2.1, height: 1.2 },
    { azimuth: 100, base: 2.5, height: 0.6 },
  ];
  addRibbedStem(model, { profile: createColumnProfile({ radius: 0.3, height: 4.6 }), ribCount: 12 });
  for (const { azimuth, base, height } of arms) {
    withTransform(model, { position: [0, 0, base], rotation: [0, 0, azimuth] }, () => {
      const elbow: Vec3[] = [
        [0, 0, 0],
        [armReach * 0.75, 0, 0.1],
        [armReach, 0, 0.6],
      ];
      addTube(model, {
        path: elbow,
        radius: 0.15,
        endRadius: 0.17,
        subdivisions: 3,
        segments: 10,
        creaseAngle: 30,
        material: CACTUS_GREEN,
      });
      addRibbedStem(model, {
        profile: createColumnProfile({ radius: 0.21, height }),
        ribCount: 10,
        position: [armReach, 0, 0.5],
      });
    });
  }
}

function buildBarrelCacti(model: Model): void {
  const plants = [
    { radius: 0.32, x: 0, y: 0.1 },
    { radius: 0.22, x: 0.48, y: -0.08 },
    { radius: 0.16, x: -0.2, y: -0.3 },
  ];
  for (const { radius, x, y } of plants) {
    const centerHeight = radius * Math.sin(toRadians(55));
    withTransform(model, { position: [x, y, 0] }, () => {
      addRibbedStem(model, {
        profile: createArc({ radius, center: [0, centerHeight], startAngle: -55, endAngle: 82, segments: 6 }),
        ribCount: 16,
      });
      repeatRadially(model, 5, () =>
        addSphere(model, {
          radius: radius * 0.12,
          position: [radius * 0.2, 0, centerHeight + radius],
          segments: 5,
          material: FINISHES.mustard,
        }),
      );
    });
  }
}

function addPricklyPearPad(model: Model, remainingLevels: number): void {
  const padLength = 0.4;
  addSphere(model, {
    radius: padLength / 2,
    position: [0, 0, padLength / 2],
    scale: [0.75, 0.18, 1],
    segments: 8,
    material: CACTUS_GREEN,
  });
  for (const side of [-1, 1]) {
    const position: Vec3 = [side * padLength * 0.16, 0, padLength * 0.86];
    if (remainingLevels === 0) {
      addSphere(model, {
        radius: 0.035,
        position,
        scale: [1, 1, 2],
        segments: 4,
        material: createFinish('#C63A58'),
      });
    } else {
      const rotation: Vec3 = [model.random(-15, 15), side * model.random(18, 40), model.random(-40, 40)];
      withTransform(model, { position, rotation, scale: [0.88, 0.88, 0.88] }, () =>
        addPricklyPearPad(model, remainingLevels - 1),
      );
    }
  }
}

function buildPricklyPear(model: Model): void {
  repeatRadially(model, 3, () =>
    withTransform(model, { position: [0, -0.08, 0], rotation: [18, 0, 0] }, () =>
      addPricklyPearPad(model, 2),
    ),
  );
}

export const cacti: ModelFamily = {
  kind: 'garden-cactus',
  category: 'vegetation',
  traits: TRAITS.gardenPlant,
  name: { en: 'Cacti', es: 'Cactus' },
  keywords: ['cactus', 'desert', 'desierto', 'cacto'],
  variants: [
    {
      id: 'cactus-saguaro',
      name: { en: 'Saguaro', es: 'Saguaro' },
      price: 900,
      traits: { obstacle: 'trunk' },
      build: buildSaguaro,
    },
    {
      id: 'cactus-barrel',
      name: { en: 'Barrel cacti', es: 'Cactus de barril' },
      price: 120,
      build: buildBarrelCacti,
    },
    {
      id: 'cactus-prickly-pear',
      name: { en: 'Prickly pear', es: 'Chumbera' },
      price: 55,
      keywords: ['nopal'],
      build: buildPricklyPear,
    },
  ],
};
