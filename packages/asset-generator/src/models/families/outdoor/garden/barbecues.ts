import {
  addBox,
  addCylinder,
  addFrontProfile,
  addLathe,
  addPrism,
  addRod,
  addSideProfile,
  addSphere,
  addTorus,
  addTube,
  asPrimary,
  createArc,
  createRectangle,
  createSymmetricOutline,
  FINISHES,
  getCellCenters,
  mirrorX,
  repeatRadially,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { createArchBand, createArchCurve } from '../../construction/archCurves';
import type { Arch } from '../../construction/archCurves';
import { addCornerPosts, addGrille } from '../../construction/carpentry';
import { addMasonry } from '../../construction/masonry';
import { addPolygonalLathe } from '../../construction/roofing';
import { addLogStack } from './parts/firewood';

const COUNTER_HEIGHT = 0.88;

function buildKettleGrill(model: Model): void {
  const radius = 0.29;
  const rimHeight = 0.78;
  addSphere(model, {
    radius,
    position: [0, 0, rimHeight],
    scale: [1, 1, 0.75],
    segments: 16,
    material: asPrimary(FINISHES.charcoal),
  });
  addTorus(model, {
    radius,
    tubeRadius: 0.012,
    position: [0, 0, rimHeight],
    tubeSegments: 4,
    material: FINISHES.chrome,
  });
  addTube(model, {
    path: [
      [-0.07, 0, 0],
      [-0.06, 0, 0.07],
      [0.06, 0, 0.07],
      [0.07, 0, 0],
    ],
    position: [0, 0, rimHeight + 0.2],
    radius: 0.012,
    material: FINISHES.teak,
  });
  repeatRadially(model, 3, () =>
    addRod(model, {
      start: [0, -0.33, 0],
      end: [0, -0.15, rimHeight - 0.15],
      radius: 0.013,
      material: FINISHES.chrome,
    }),
  );
  addCylinder(model, {
    radius: 0.16,
    topRadius: 0.24,
    height: 0.04,
    position: [0, 0, 0.32],
    material: FINISHES.steel,
  });
  mirrorX(model, () =>
    addCylinder(model, {
      radius: 0.085,
      height: 0.04,
      position: [0.28, 0.165, 0.085],
      rotation: [0, 90, 0],
      segments: 12,
      material: FINISHES.black,
    }),
  );
}

function buildGasGrill(model: Model): void {
  const width = 0.75;
  const depth = 0.52;
  addBox(model, {
    size: [width, depth, COUNTER_HEIGHT - 0.08],
    position: [0, 0, 0.08],
    bevel: 0.015,
    material: asPrimary(FINISHES.charcoal),
  });
  addCornerPosts(model, {
    size: [width - 0.1, depth - 0.1, 0.09],
    thickness: 0.06,
    material: FINISHES.black,
  });
  addSideProfile(model, {
    outline: createArc({ radius: depth / 2, startAngle: 0, endAngle: 180 }),
    width,
    position: [0, 0, COUNTER_HEIGHT],
    bevel: 0.015,
    material: FINISHES.steel,
  });
  addTube(model, {
    path: [
      [-0.28, 0.06, 0],
      [-0.28, 0, 0],
      [0.28, 0, 0],
      [0.28, 0.06, 0],
    ],
    position: [0, -depth / 2 - 0.04, COUNTER_HEIGHT + 0.08],
    radius: 0.014,
    material: FINISHES.black,
  });
  for (const x of getCellCenters(4, 0.6))
    addCylinder(model, {
      radius: 0.028,
      height: 0.035,
      position: [x, -depth / 2, 0.79],
      rotation: [90, 0, 0],
      segments: 8,
      material: FINISHES.chrome,
    });
  mirrorX(model, () => {
    addBox(model, {
      size: [0.33, depth - 0.06, 0.05],
      position: [width / 2 + 0.16, 0, COUNTER_HEIGHT - 0.05],
      bevel: 0.015,
      material: FINISHES.steel,
    });
    addBox(model, {
      size: [0.34, 0.02, 0.56],
      position: [0.178, -depth / 2, 0.13],
      material: FINISHES.steel,
    });
    addBox(model, {
      size: [0.02, 0.04, 0.18],
      position: [0.05, -depth / 2 - 0.02, 0.45],
      material: FINISHES.black,
    });
  });
}

/** Adds a brick counter with a log recess under it. */
function addBrickCounter(model: Model, { width, depth }: { width: number; depth: number }): void {
  const pierWidth = 0.24;
  mirrorX(model, () =>
    addMasonry(model, {
      outline: createRectangle({ size: [pierWidth, depth] }),
      height: COUNTER_HEIGHT - 0.07,
      position: [(width - pierWidth) / 2, 0, 0],
      stoneSize: [0.24, 0.08],
      material: asPrimary(FINISHES.brick),
    }),
  );
  addBox(model, {
    size: [width + 0.1, depth + 0.1, 0.07],
    position: [0, 0, COUNTER_HEIGHT - 0.07],
    bevel: 0.015,
    material: FINISHES.concrete,
  });
  addLogStack(model, { size: [width - 2 * pierWidth, depth - 0.1, 0.5], position: [0, 0, 0] });
}

function buildBrickBarbecue(model: Model): void {
  const width = 1.1;
  const depth = 0.6;
  const fireboxHeight = 0.5;
  const firebox = createSymmetricOutline([
    [0, depth / 2],
    [width / 2, depth / 2],
    [width / 2, -depth / 2],
    [width / 2 - 0.12, -depth / 2],
    [width / 2 - 0.12, depth / 2 - 0.1],
    [0, depth / 2 - 0.1],
  ]);
  const hood: Vec2[] = [
    [0, 0],
    [0.6, 0],
    [0.6, 0.08],
    [0.22, 0.5],
    [0.22, 0.85],
    [0.28, 0.85],
    [0.28, 0.9],
    [0, 0.95],
  ];
  addBrickCounter(model, { width, depth });
  addPrism(model, {
    outline: firebox,
    height: fireboxHeight,
    position: [0, 0, COUNTER_HEIGHT],
    material: asPrimary(FINISHES.brick),
  });
  addGrille(model, {
    size: [width - 0.22, depth - 0.08],
    position: [0, -depth / 2, COUNTER_HEIGHT + 0.14],
    rotation: [-90, 0, 0],
    spacing: 0.06,
    radius: 0.008,
    material: FINISHES.black,
  });
  addPolygonalLathe(model, {
    profile: hood,
    sideCount: 4,
    position: [0, 0, COUNTER_HEIGHT + fireboxHeight],
    scale: [1, 0.6, 1],
    creaseAngle: 15,
    material: FINISHES.cream,
  });
}

function buildPizzaOven(model: Model): void {
  const radius = 0.54;
  const mouth: Arch = { shape: 'round', span: 0.42, springHeight: 0.1 };
  addBrickCounter(model, { width: 1.2, depth: 1.15 });
  withTransform(model, { position: [0, 0, COUNTER_HEIGHT] }, () => {
    addLathe(model, {
      profile: createArc({ radius, startAngle: 0, endAngle: 90, segments: 6 }),
      material: FINISHES.cream,
    });
    addFrontProfile(model, {
      outline: createArchBand(mouth, 0.1),
      depth: 0.36,
      position: [0, -radius + 0.12, 0],
      material: asPrimary(FINISHES.brick),
    });
    addFrontProfile(model, {
      outline: createArchCurve(mouth),
      depth: 0.28,
      position: [0, -radius + 0.12, 0],
      material: FINISHES.black,
    });
    addCylinder(model, {
      radius: 0.07,
      height: 0.6,
      position: [0, -0.25, 0.4],
      segments: 10,
      material: FINISHES.steel,
    });
    addCylinder(model, {
      radius: 0.13,
      topRadius: 0,
      height: 0.08,
      position: [0, -0.25, 1],
      segments: 10,
      material: FINISHES.steel,
    });
  });
}

export const barbecues: ModelFamily = {
  kind: 'barbecue',
  category: 'garden',
  traits: TRAITS.solidObject,
  name: { en: 'Barbecues', es: 'Barbacoas' },
  keywords: ['bbq', 'grill', 'parrilla', 'asador'],
  variants: [
    {
      id: 'barbecue-kettle',
      name: { en: 'Kettle grill', es: 'Barbacoa de carbón' },
      price: 190,
      build: buildKettleGrill,
    },
    {
      id: 'barbecue-gas',
      name: { en: 'Gas grill', es: 'Barbacoa de gas' },
      price: 680,
      build: buildGasGrill,
    },
    {
      id: 'barbecue-brick',
      name: { en: 'Brick barbecue', es: 'Barbacoa de obra' },
      price: 1300,
      build: buildBrickBarbecue,
    },
    { id: 'pizza-oven', name: { en: 'Pizza oven', es: 'Horno de leña' }, price: 2400, build: buildPizzaOven },
  ],
};
