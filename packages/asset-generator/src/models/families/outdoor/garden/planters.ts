import {
  addBox,
  addCylinder,
  addLathe,
  addSphere,
  asPrimary,
  createRectangle,
  FINISHES,
  getCellCenters,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily, type Vec2, type Vec3 } from '../../../kit';
import { addCornerPosts, addSlats } from '../../construction/carpentry';
import { closePath, repeatAlongEdges } from '../../construction/shapes';
import { addStrapRosette, createRosette, getSpinePath } from '../vegetation/parts/fronds';
import { createEvergreen } from '../vegetation/parts/leaves';

function addBloomingMound(model: Model, options: { position: Vec3; radius: number; color: string }): void {
  const { position, radius, color } = options;
  addStrapRosette(model, {
    origin: position,
    count: 20,
    minElevation: 15,
    droop: 50,
    length: radius * 1.25,
    width: radius * 0.4,
    segments: 2,
    material: FINISHES.foliage,
  });
  for (const stem of createRosette(model.random, {
    origin: position,
    count: 11,
    minElevation: 25,
    droop: 0,
    length: radius,
  })) {
    addSphere(model, {
      radius: radius * 0.17,
      position: getSpinePath(stem, 1)[1],
      segments: 5,
      material: createEvergreen(color),
    });
  }
}

function addTimberBed(model: Model, [width, depth, height]: Vec3): void {
  const timber = asPrimary(FINISHES.teak);
  addCornerPosts(model, { size: [width, depth, height + 0.03], thickness: 0.06, material: timber });
  addBox(model, { size: [width - 0.02, depth - 0.02, height - 0.05], material: FINISHES.soil });
  repeatAlongEdges(model, closePath(createRectangle({ size: [width, depth] })), (length) =>
    addSlats(model, {
      size: [length, height, 0.025],
      position: [0, 0.005, height / 2],
      rotation: [90, 0, 0],
      count: 3,
      coverage: 0.94,
      material: timber,
    }),
  );
}

function buildTroughPlanter(model: Model): void {
  const height = 0.4;
  const colors = ['#E4487A', '#F6D04A', '#9A6AD4'];
  addTimberBed(model, [1.1, 0.36, height]);
  getCellCenters(colors.length, 1).forEach((x, index) =>
    addBloomingMound(model, { position: [x, 0, height - 0.05], radius: 0.27, color: colors[index] }),
  );
}

function buildUrnPlanter(model: Model): void {
  const plinthHeight = 0.3;
  const urn: Vec2[] = [
    [0.15, 0],
    [0.06, 0.08],
    [0.07, 0.14],
    [0.21, 0.24],
    [0.21, 0.42],
    [0.3, 0.52],
    [0.25, 0.52],
    [0, 0.48],
  ];
  addBox(model, { size: [0.38, 0.38, plinthHeight], bevel: 0.025, material: asPrimary(FINISHES.limestone) });
  addLathe(model, {
    profile: urn,
    position: [0, 0, plinthHeight],
    creaseAngle: 60,
    material: asPrimary(FINISHES.limestone),
  });
  addBloomingMound(model, { position: [0, 0, plinthHeight + 0.49], radius: 0.32, color: '#DB3440' });
}

function buildVegetableBed(model: Model): void {
  const soilLevel = 0.3;
  addTimberBed(model, [2, 1, soilLevel + 0.05]);
  for (const x of getCellCenters(5, 1.8)) {
    addStrapRosette(model, {
      origin: [x, -0.22, soilLevel],
      count: 12,
      minElevation: 25,
      droop: 10,
      length: 0.2,
      width: 0.15,
      segments: 3,
      material: createEvergreen('#8BC04C'),
    });
  }
  for (const x of getCellCenters(3, 1.8)) {
    addCylinder(model, {
      radius: 0.012,
      height: 0.85,
      position: [x, 0.22, soilLevel],
      segments: 4,
      material: FINISHES.pine,
    });
    addBloomingMound(model, { position: [x, 0.22, soilLevel + 0.25], radius: 0.26, color: '#DE3B26' });
  }
}

export const planters: ModelFamily = {
  kind: 'garden-planter',
  category: 'garden',
  traits: { ...TRAITS.solidObject, primarySurface: 'planter' },
  name: { en: 'Planters', es: 'Jardineras' },
  keywords: ['pot', 'flowers', 'maceta', 'macetero', 'flores'],
  variants: [
    {
      id: 'planter-trough',
      name: { en: 'Flower trough', es: 'Jardinera de madera' },
      price: 110,
      build: buildTroughPlanter,
    },
    {
      id: 'planter-urn',
      name: { en: 'Stone urn', es: 'Macetero de piedra' },
      price: 240,
      build: buildUrnPlanter,
    },
    {
      id: 'planter-vegetable-bed',
      name: { en: 'Vegetable bed', es: 'Bancal de huerto' },
      price: 190,
      build: buildVegetableBed,
    },
  ],
};
