import {
  addBeam,
  addBox,
  addCylinder,
  addFrontProfile,
  addRod,
  addTube,
  asPrimary,
  createCircle,
  FINISHES,
  mirrorX,
  repeatRadially,
  withTransform,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily } from '../../../kit';
import { addFlag } from '../../construction/flags';
import { addMasonry } from '../../construction/masonry';
import { addGableRoof } from '../../construction/roofing';
import { createGableOutline } from '../../construction/shapes';
import { addCoping, addLining } from '../pools/parts/basin';

function buildWell(model: Model): void {
  const radius = 0.62;
  const wallHeight = 0.8;
  const axleHeight = 1.5;
  const shaft = createCircle({ radius: radius - 0.16, segments: 14 });
  addMasonry(model, {
    outline: createCircle({ radius, segments: 14 }),
    height: wallHeight,
    stoneSize: [0.3, 0.16],
    capped: false,
    material: asPrimary(FINISHES.granite),
  });
  addLining(model, { outline: shaft, floor: 0.1, waterLevel: 0.5, top: wallHeight, lining: FINISHES.slate });
  addCoping(model, { outline: shaft, width: 0.2, level: wallHeight, material: FINISHES.limestone });
  mirrorX(model, () =>
    addBox(model, {
      size: [0.09, 0.09, 1.4],
      position: [radius - 0.06, 0, wallHeight],
      material: FINISHES.walnut,
    }),
  );
  addTube(model, {
    path: [
      [-radius, 0, axleHeight],
      [radius + 0.1, 0, axleHeight],
      [radius + 0.1, 0, axleHeight - 0.2],
      [radius + 0.26, 0, axleHeight - 0.2],
    ],
    radius: 0.03,
    material: FINISHES.walnut,
  });
  addRod(model, { start: [0, 0, 1.15], end: [0, 0, axleHeight], radius: 0.012, material: FINISHES.linen });
  addCylinder(model, {
    radius: 0.09,
    topRadius: 0.12,
    height: 0.2,
    position: [0, 0, 0.97],
    segments: 10,
    material: FINISHES.oak,
  });
  addGableRoof(model, {
    size: [1.3, 1.5, 0.45],
    position: [0, 0, 1.8],
    rotation: [0, 0, 90],
    courseCount: 4,
    thickness: 0.03,
    material: FINISHES.terracotta,
  });
}

function buildBirdhouse(model: Model): void {
  const postHeight = 1.2;
  addBox(model, { size: [0.06, 0.06, postHeight], material: FINISHES.oak });
  repeatRadially(model, 4, () =>
    addBeam(model, { start: [0.22, 0, 0.015], end: [0, 0, 0.28], width: 0.04, material: FINISHES.oak }),
  );
  withTransform(model, { position: [0, 0, postHeight] }, () => {
    addBox(model, { size: [0.36, 0.38, 0.02], material: FINISHES.oak });
    addFrontProfile(model, {
      outline: createGableOutline({ width: 0.26, eaveHeight: 0.27, rise: 0.13 }),
      depth: 0.24,
      material: asPrimary(FINISHES.teal),
    });
    addCylinder(model, {
      radius: 0.045,
      height: 0.01,
      position: [0, -0.12, 0.22],
      rotation: [90, 0, 0],
      segments: 10,
      material: FINISHES.black,
    });
    addRod(model, { start: [0, -0.12, 0.12], end: [0, -0.2, 0.12], radius: 0.008, material: FINISHES.oak });
    addGableRoof(model, {
      size: [0.38, 0.32, 0.19],
      position: [0, 0, 0.21],
      courseCount: 3,
      thickness: 0.014,
      material: FINISHES.red,
    });
  });
}

function buildFlagpole(model: Model): void {
  addCylinder(model, { radius: 0.35, topRadius: 0.25, height: 0.2, material: FINISHES.concrete });
  addFlag(model, { poleHeight: 6, width: 1.8, material: asPrimary(FINISHES.blue) });
}

export const gardenOrnaments: ModelFamily = {
  kind: 'garden-ornament',
  category: 'garden',
  traits: TRAITS.solidObject,
  name: { en: 'Garden ornaments', es: 'Adornos de jardín' },
  keywords: ['decoration', 'decoración'],
  variants: [
    { id: 'garden-well', name: { en: 'Well', es: 'Pozo' }, price: 1500, build: buildWell },
    {
      id: 'birdhouse',
      name: { en: 'Birdhouse', es: 'Casita para pájaros' },
      price: 70,
      build: buildBirdhouse,
    },
    { id: 'flagpole', name: { en: 'Flagpole', es: 'Mástil con bandera' }, price: 340, build: buildFlagpole },
  ],
};
