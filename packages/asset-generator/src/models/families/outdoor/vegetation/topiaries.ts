import { interpolateValue } from '@atrio/engine';
import {
  addCylinder,
  addSphere,
  addTorus,
  addTube,
  asPrimary,
  FINISHES,
  getPolarPoint,
  spaceEvenly,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily, type Vec3 } from '../../../kit';
import { addLeafCover, CLIPPED_CORE } from './parts/clippedFoliage';

const POT_HEIGHT = 0.36;
const LEAF_COVER = { leafCount: 650, leafLength: 0.075, color: '#558C38' };

function addPottedStem(model: Model, stemTop: number): void {
  addCylinder(model, {
    radius: 0.16,
    topRadius: 0.22,
    height: POT_HEIGHT - 0.05,
    material: asPrimary(FINISHES.terracotta),
  });
  addTorus(model, {
    radius: 0.215,
    tubeRadius: 0.03,
    position: [0, 0, POT_HEIGHT - 0.03],
    material: asPrimary(FINISHES.terracotta),
  });
  addCylinder(model, {
    radius: 0.2,
    height: 0.02,
    position: [0, 0, POT_HEIGHT - 0.05],
    material: FINISHES.soil,
  });
  addCylinder(model, { radius: 0.022, height: stemTop, segments: 6, material: FINISHES.walnut });
}

function addBallTopiary(model: Model, balls: { radius: number; height: number }[]): void {
  addPottedStem(model, balls[balls.length - 1].height);
  for (const { radius, height } of balls)
    addSphere(model, { radius, position: [0, 0, height], segments: 10, material: CLIPPED_CORE });
  addLeafCover(model, LEAF_COVER);
}

function buildConeTopiary(model: Model): void {
  addPottedStem(model, 0.6);
  addCylinder(model, {
    radius: 0.33,
    topRadius: 0.02,
    height: 1.1,
    position: [0, 0, POT_HEIGHT + 0.08],
    material: CLIPPED_CORE,
  });
  addLeafCover(model, LEAF_COVER);
}

function buildSpiralTopiary(model: Model): void {
  const top = 1.85;
  const turnCount = 3.5;
  const path = spaceEvenly(30, 0, 1).map((level): Vec3 => [
    ...getPolarPoint(0.17 * (1.1 - level), level * turnCount * 360),
    interpolateValue(POT_HEIGHT + 0.2, top, level),
  ]);
  addPottedStem(model, top);
  addTube(model, { path, radius: 0.15, endRadius: 0.05, material: CLIPPED_CORE });
  addLeafCover(model, LEAF_COVER);
}

export const topiaries: ModelFamily = {
  kind: 'topiary',
  category: 'vegetation',
  traits: { ...TRAITS.houseplant, groundShadow: 'disc' },
  name: { en: 'Topiary', es: 'Topiarios' },
  keywords: ['boxwood', 'clipped', 'boj', 'recortado'],
  variants: [
    {
      id: 'topiary-ball',
      name: { en: 'Ball topiary', es: 'Topiario en bola' },
      price: 95,
      build: (model) => addBallTopiary(model, [{ radius: 0.33, height: 0.72 }]),
    },
    {
      id: 'topiary-tiered',
      name: { en: 'Tiered topiary', es: 'Topiario de tres bolas' },
      price: 190,
      build: (model) =>
        addBallTopiary(model, [
          { radius: 0.26, height: 0.7 },
          { radius: 0.2, height: 1.24 },
          { radius: 0.14, height: 1.66 },
        ]),
    },
    {
      id: 'topiary-cone',
      name: { en: 'Cone topiary', es: 'Topiario cónico' },
      price: 140,
      build: buildConeTopiary,
    },
    {
      id: 'topiary-spiral',
      name: { en: 'Spiral topiary', es: 'Topiario en espiral' },
      price: 230,
      build: buildSpiralTopiary,
    },
  ],
};
