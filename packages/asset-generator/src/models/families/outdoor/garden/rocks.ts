import { interpolateValue } from '@atrio/engine';
import { asPrimary, createCircle, FINISHES, getPolarPoint, spaceEvenly } from '../../../kit';
import { TRAITS, type Model, type ModelFamily } from '../../../kit';
import { addRock } from '../../construction/masonry';
import { addStrapRosette } from '../vegetation/parts/fronds';
import { GOLDEN_ANGLE } from '../vegetation/parts/leaves';

const STONE = { ...asPrimary(FINISHES.granite), vertexVariation: 0.15 };

function buildBoulders(model: Model): void {
  addRock(model, { size: [1.5, 1.1, 0.95], material: STONE });
  addRock(model, { size: [0.8, 0.6, 0.45], position: [0.8, -0.3, 0], material: STONE });
  addRock(model, { size: [0.45, 0.4, 0.25], position: [-0.3, -0.7, 0], material: STONE });
}

function buildRockery(model: Model): void {
  spaceEvenly(10, 0, 1).forEach((ratio, index) => {
    const size = interpolateValue(0.95, 0.45, ratio);
    const distance = Math.sqrt(ratio);
    addRock(model, {
      size: [size, size * 0.8, size * (1 - ratio / 2)],
      position: [...getPolarPoint(distance, index * GOLDEN_ANGLE), 0],
      material: STONE,
    });
  });
  for (const [x, y] of createCircle({ radius: 0.95, segments: 5 })) {
    addStrapRosette(model, {
      origin: [x, y, 0],
      count: 18,
      minElevation: 45,
      droop: 55,
      length: 0.6,
      width: 0.06,
      segments: 3,
      material: FINISHES.foliage,
    });
  }
}

export const rocks: ModelFamily = {
  kind: 'rock',
  category: 'garden',
  traits: TRAITS.solidObject,
  name: { en: 'Rocks', es: 'Rocas' },
  keywords: ['stone', 'boulder', 'piedra'],
  variants: [
    { id: 'boulders', name: { en: 'Boulders', es: 'Rocas' }, price: 380, build: buildBoulders },
    { id: 'rockery', name: { en: 'Rockery', es: 'Rocalla' }, price: 720, build: buildRockery },
  ],
};
