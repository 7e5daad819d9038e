import {
  addBox,
  addCylinder,
  addFrontProfile,
  addLathe,
  addTorus,
  asPrimary,
  createArc,
  createEllipse,
  createFinish,
  FINISHES,
  spaceEvenly,
  TRAITS,
  type Model,
  type ModelFamily,
  type PartOptions,
  type Vec2,
  type Vec3,
} from '../../../kit';
import { addCabinet } from '../parts/cabinet';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addFlatShape } from '../parts/panels';

const FISH_OUTLINE: Vec2[] = [
  [-0.5, 0],
  [-0.25, 0.22],
  [0.05, 0.2],
  [0.28, 0.03],
  [0.5, 0.2],
  [0.5, -0.2],
  [0.28, -0.03],
  [0.05, -0.2],
  [-0.25, -0.2],
];
const GOLDFISH = createFinish('#F47B20');

function addFish(model: Model, { length, ...options }: PartOptions & { length: number }): void {
  addFrontProfile(model, { ...options, outline: FISH_OUTLINE, depth: 0.12, scale: [length, length, length] });
}

function addWaterPlant(model: Model, { position, length }: { position: Vec3; length: number }): void {
  for (const tilt of spaceEvenly(5, -18, 18)) {
    addFlatShape(model, {
      outline: createEllipse({ size: [0.1 * length, length], center: [0, length / 2], segments: 6 }),
      position,
      rotation: [0, tilt, 3 * tilt],
      material: createFinish('#3F9A4A'),
    });
  }
}

function buildAquarium(model: Model): void {
  const width = 1.2;
  const depth = 0.42;
  const standHeight = 0.72;
  const tankHeight = 0.52;
  const gravelTop = standHeight + 0.05;
  addCabinet(model, {
    size: [width, depth, standHeight],
    columns: [['door'], ['door'], ['door']],
    material: asPrimary(FINISHES.oak),
    plinthHeight: 0.06,
  });
  // Gravel
  addBox(model, {
    size: [width - 0.02, depth - 0.02, 0.05],
    position: [0, 0, standHeight],
    material: INDOOR_FINISHES.cane,
  });
  // Backdrop
  addBox(model, {
    size: [width - 0.02, 0.01, tankHeight],
    position: [0, depth / 2 - 0.015, standHeight],
    material: createFinish('#2B86B5'),
  });
  // Glass
  addBox(model, {
    size: [width, depth, tankHeight],
    position: [0, 0, standHeight + 0.002],
    material: INDOOR_FINISHES.tintedGlass,
  });
  // Lid
  addBox(model, {
    size: [width + 0.01, depth + 0.01, 0.05],
    position: [0, 0, standHeight + tankHeight],
    bevel: 0.01,
    material: FINISHES.charcoal,
  });
  for (const x of [-0.42, 0.05, 0.4])
    addWaterPlant(model, { position: [x, 0.05, gravelTop], length: model.random(0.26, 0.38) });
  spaceEvenly(5, -0.42, 0.42).forEach((x, index) =>
    addFish(model, {
      length: 0.13,
      position: [x, -0.13, gravelTop + (index % 2 === 0 ? 0.12 : 0.26)],
      material: index % 2 === 0 ? GOLDFISH : FINISHES.mustard,
    }),
  );
}

function buildFishBowl(model: Model): void {
  const radius = 0.14;
  const profile = createArc({ radius, center: [0, 0.125], startAngle: -55, endAngle: 52 });
  const [rimRadius, rimHeight] = profile[profile.length - 1];
  addCylinder(model, {
    radius: 0.085,
    topRadius: 0.1,
    height: 0.035,
    material: asPrimary(INDOOR_FINISHES.cane),
  });
  addLathe(model, {
    profile: [...profile, [0, rimHeight - 0.02]],
    segments: 20,
    material: INDOOR_FINISHES.tintedGlass,
  });
  addTorus(model, {
    radius: rimRadius,
    tubeRadius: 0.005,
    segments: 20,
    position: [0, 0, rimHeight],
    material: INDOOR_FINISHES.sky,
  });
  addWaterPlant(model, { position: [-0.04, 0.03, 0.035], length: 0.14 });
  addFish(model, { length: 0.09, position: [0.03, -0.04, 0.13], material: GOLDFISH });
}

export const aquariums: ModelFamily = {
  kind: 'aquarium',
  category: 'decor',
  traits: TRAITS.solidObject,
  name: { en: 'Aquarium', es: 'Acuario' },
  keywords: ['fish tank', 'pet', 'pecera', 'peces', 'mascota'],
  variants: [
    {
      id: 'aquarium',
      name: { en: 'Aquarium', es: 'Acuario' },
      price: 720,
      snapsToWall: true,
      build: buildAquarium,
    },
    {
      id: 'fish-bowl',
      name: { en: 'Fish bowl', es: 'Pecera' },
      price: 30,
      mounting: { type: 'surface' },
      build: buildFishBowl,
    },
  ],
};
