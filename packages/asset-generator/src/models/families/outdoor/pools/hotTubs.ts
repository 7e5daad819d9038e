import {
  addBox,
  addCylinder,
  addPrism,
  addTorus,
  asPrimary,
  createCircle,
  createRectangle,
  FINISHES,
  repeatRadially,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily } from '../../../kit';
import { addCornerPosts, addSlats } from '../../construction/carpentry';
import { addSteps } from '../../construction/steps';
import { addLining } from './parts/basin';

function buildSquareSpa(model: Model): void {
  const size = 2.1;
  const height = 0.82;
  const basin = createRectangle({ size: [size - 0.4, size - 0.4], radius: 0.35 });
  repeatRadially(model, 4, () =>
    addSlats(model, {
      size: [size, height, 0.04],
      position: [0, -size / 2 + 0.03, height / 2],
      rotation: [90, 0, 0],
      count: 6,
      coverage: 1,
      material: asPrimary(FINISHES.weatheredWood),
    }),
  );
  addPrism(model, {
    outline: createRectangle({ size: [size + 0.1, size + 0.1], radius: 0.12 }),
    holes: [basin],
    height: 0.09,
    position: [0, 0, height],
    bevel: 0.025,
    material: FINISHES.white,
  });
  addLining(model, { outline: basin, floor: 0.15, waterLevel: height - 0.06, top: height });
  addCornerPosts(model, {
    size: [size - 0.04, size - 0.04, height],
    thickness: 0.1,
    material: FINISHES.charcoal,
  });
  addPrism(model, {
    outline: basin,
    holes: [createCircle({ radius: 0.42, segments: 12 })],
    height: 0.5,
    material: FINISHES.white,
  });
  repeatRadially(model, 4, () =>
    addBox(model, {
      size: [0.34, 0.13, 0.09],
      position: [0, size / 2 - 0.19, height + 0.05],
      bevel: 0.035,
      material: FINISHES.charcoal,
    }),
  );
  addSteps(model, {
    width: 0.8,
    height: 0.38,
    position: [0, -size / 2, 0],
    material: asPrimary(FINISHES.weatheredWood),
  });
}

function buildBarrelTub(model: Model): void {
  const radius = 0.9;
  const height = 1;
  const staveCount = 28;
  repeatRadially(model, staveCount, () =>
    addBox(model, {
      size: [0.06, (2 * Math.PI * radius) / staveCount, height],
      position: [radius, 0, 0],
      material: asPrimary(FINISHES.teak),
    }),
  );
  for (const z of [0.22, 0.78])
    addTorus(model, {
      radius: radius + 0.035,
      tubeRadius: 0.02,
      position: [0, 0, z],
      segments: staveCount,
      tubeSegments: 4,
      material: FINISHES.charcoal,
    });
  addLining(model, {
    outline: createCircle({ radius: radius - 0.06 }),
    floor: 0.4,
    waterLevel: height - 0.12,
    top: height - 0.05,
  });
  addBox(model, {
    size: [0.42, 0.5, 0.7],
    position: [radius + 0.25, 0.2, 0],
    bevel: 0.04,
    material: FINISHES.charcoal,
  });
  addCylinder(model, {
    radius: 0.06,
    height: 1.3,
    position: [radius + 0.25, 0.3, 0.7],
    segments: 8,
    material: FINISHES.gray,
  });
  addSteps(model, {
    width: 0.65,
    height: 0.56,
    tread: 0.22,
    position: [0, -radius, 0],
    material: asPrimary(FINISHES.teak),
  });
}

export const hotTubs: ModelFamily = {
  kind: 'hot-tub',
  category: 'pools',
  traits: { ...TRAITS.pool, obstacle: 'none' },
  name: { en: 'Hot tubs', es: 'Spas de exterior' },
  keywords: ['spa', 'jacuzzi', 'whirlpool', 'hidromasaje'],
  variants: [
    {
      id: 'hot-tub-square',
      name: { en: 'Hot tub', es: 'Spa de exterior' },
      price: 7200,
      build: buildSquareSpa,
    },
    {
      id: 'hot-tub-barrel',
      name: { en: 'Wood-fired hot tub', es: 'Tina con estufa de leña' },
      price: 3900,
      build: buildBarrelTub,
    },
  ],
};
