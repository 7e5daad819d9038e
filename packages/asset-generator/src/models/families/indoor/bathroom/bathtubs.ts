import {
  addBox,
  addLathe,
  addLoft,
  addPolygon,
  addSphere,
  addTube,
  asPrimary,
  createArc,
  createRectangle,
  FINISHES,
  getCellCenters,
  liftOutline,
  mirrorXY,
  offsetOutline,
  TRAITS,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { createScaledSections } from '../parts/outlines';
import { addArchedFaucet, addBasin, addLeverFaucet } from '../parts/plumbing';
import { addGlassPanel, addShowerColumn } from '../parts/showerFittings';

const HEIGHT = 0.56;
const LENGTH = 1.7;
const WIDTH = 0.75;

function addBathWater(model: Model, opening: readonly Vec2[], height: number): void {
  addPolygon(model, {
    points: liftOutline(offsetOutline(opening, -0.012), height),
    material: INDOOR_FINISHES.bathWater,
  });
}

function buildBuiltInBathtub(model: Model): void {
  const opening = createRectangle({
    size: [LENGTH - 0.22, WIDTH - 0.14],
    center: [0.03, 0],
    radius: 0.2,
    segments: 5,
  });
  addBasin(model, {
    outline: createRectangle({ size: [LENGTH, WIDTH], radius: 0.02, segments: 5 }),
    opening,
    height: HEIGHT,
    baseScale: 1,
    material: FINISHES.ceramic,
  });
  addBathWater(model, opening, HEIGHT - 0.12);
  for (const x of getCellCenters(6, LENGTH - 0.02)) {
    for (const z of [0, 0.255])
      addBox(model, {
        size: [LENGTH / 6 - 0.012, 0.012, 0.247],
        position: [x, -WIDTH / 2, z],
        material: asPrimary(FINISHES.teal),
      });
  }
  addLeverFaucet(model, {
    height: 0.14,
    position: [0.07 - LENGTH / 2, 0, HEIGHT],
    rotation: [0, 0, 90],
    material: FINISHES.steel,
  });
}

function buildShowerBathtub(model: Model): void {
  const screenWidth = 0.8;
  const screenHeight = 1.4;
  buildBuiltInBathtub(model);
  addGlassPanel(model, {
    size: [screenWidth, screenHeight],
    position: [(screenWidth - LENGTH) / 2, 0.03 - WIDTH / 2, HEIGHT],
    material: FINISHES.steel,
  });
  addShowerColumn(model, {
    bottom: HEIGHT,
    position: [0.025 - LENGTH / 2, 0, 0],
    rotation: [0, 0, 90],
    material: FINISHES.steel,
  });
}

function buildFreestandingBathtub(model: Model): void {
  const rimWidth = 0.035;
  const height = 0.58;
  const outline = createRectangle({ size: [LENGTH, 0.8], radius: 0.39, segments: 6 });
  addBasin(model, { outline, height, rimWidth, baseScale: 0.76, material: asPrimary(FINISHES.ceramic) });
  addBathWater(model, offsetOutline(outline, -rimWidth), height - 0.11);
  addArchedFaucet(model, { height: 0.92, position: [0, 0.44, 0], material: FINISHES.blackMetal });
}

function buildClawfootBathtub(model: Model): void {
  const footHeight = 0.13;
  const tubHeight = 0.48;
  const rimWidth = 0.04;
  const rimHeight = footHeight + tubHeight;
  const outline = createRectangle({ size: [1.6, 0.72], radius: 0.33, segments: 5 });
  const shellProfile: Vec2[] = [
    [0.76, footHeight - 0.004],
    [0.93, footHeight + 0.4 * tubHeight],
    [1.012, rimHeight - 0.02],
  ];
  addBasin(model, {
    outline,
    height: tubHeight,
    rimWidth,
    position: [0, 0, footHeight],
    material: FINISHES.ceramic,
  });
  // Painted outer shell
  addLoft(model, {
    sections: createScaledSections(outline, shellProfile),
    capped: false,
    creaseAngle: 60,
    material: asPrimary(FINISHES.navy),
  });
  // Rolled rim
  addTube(model, {
    path: liftOutline(outline, rimHeight - 0.01),
    closed: true,
    radius: 0.026,
    material: FINISHES.ceramic,
  });
  addBathWater(model, offsetOutline(outline, -rimWidth), rimHeight - 0.1);
  mirrorXY(model, () => {
    // Foot
    addTube(model, {
      path: [
        [0.48, 0.2, 0.22],
        [0.53, 0.27, 0.14],
        [0.52, 0.26, 0.06],
        [0.55, 0.29, 0.02],
      ],
      radius: 0.05,
      endRadius: 0.02,
      material: FINISHES.brass,
    });
    addSphere(model, { radius: 0.034, segments: 6, position: [0.55, 0.29, 0.03], material: FINISHES.brass });
  });
  addArchedFaucet(model, {
    height: 0.28,
    position: [-0.79, 0, rimHeight],
    rotation: [0, 0, 90],
    material: FINISHES.brass,
  });
}

function buildCornerBathtub(model: Model): void {
  const side = 1.4;
  const frontArc = createArc({ radius: side, startAngle: -90, endAngle: 0, segments: 10 });
  const outline: Vec2[] = [[0.35, 0], [0, 0], [0, -0.35], ...frontArc];
  const openingArc = createArc({ radius: side - 0.1, startAngle: -82, endAngle: -8, segments: 10 });
  const opening: Vec2[] = [[0.55, -0.09], [0.25, -0.25], [0.09, -0.55], ...openingArc];
  addBasin(model, { outline, opening, height: HEIGHT, baseScale: 1, material: FINISHES.ceramic });
  addLathe(model, {
    profile: [
      [side + 0.006, 0],
      [side + 0.006, HEIGHT - 0.06],
    ],
    startAngle: -90,
    endAngle: 0,
    segments: 10,
    creaseAngle: 0,
    material: asPrimary(FINISHES.teak),
  });
  addBathWater(model, opening, HEIGHT - 0.1);
  addArchedFaucet(model, {
    height: 0.28,
    position: [0.16, -0.16, HEIGHT],
    rotation: [0, 0, 45],
    material: FINISHES.steel,
  });
}

export const bathtubs: ModelFamily = {
  kind: 'bathtub',
  category: 'bathroom',
  traits: TRAITS.solidObject,
  name: { en: 'Bathtub', es: 'Bañera' },
  keywords: ['bath', 'tub', 'tina', 'bañadera'],
  snapsToWall: true,
  variants: [
    {
      id: 'bathtub',
      name: { en: 'Built-in bathtub', es: 'Bañera empotrada' },
      price: 480,
      build: buildBuiltInBathtub,
    },
    {
      id: 'bathtub-shower',
      name: { en: 'Bathtub with shower', es: 'Bañera con ducha' },
      price: 820,
      build: buildShowerBathtub,
    },
    {
      id: 'bathtub-freestanding',
      name: { en: 'Freestanding bathtub', es: 'Bañera exenta' },
      price: 1400,
      snapsToWall: false,
      build: buildFreestandingBathtub,
    },
    {
      id: 'bathtub-clawfoot',
      name: { en: 'Clawfoot bathtub', es: 'Bañera con patas' },
      price: 1750,
      snapsToWall: false,
      build: buildClawfootBathtub,
    },
    {
      id: 'bathtub-corner',
      name: { en: 'Corner bathtub', es: 'Bañera de esquina' },
      price: 1300,
      build: buildCornerBathtub,
    },
  ],
};
