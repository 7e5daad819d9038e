import { interpolateValue } from '@atrio/engine';
import {
  addCylinder,
  addRod,
  addTube,
  asPrimary,
  FINISHES,
  smoothPath,
  TRAITS,
  type Model,
  type ModelFamily,
  type Vec3,
} from '../../../kit';
import { createFrontPath } from '../parts/outlines';

function buildHarp(model: Model): void {
  const material = asPrimary(FINISHES.teak);
  const soundboxFoot: Vec3 = [-0.25, 0, 0.08];
  const neck = smoothPath(
    createFrontPath([
      [-0.36, 1.66],
      [-0.12, 1.64],
      [0.12, 1.38],
      [0.32, 1.4],
      [0.45, 1.3],
    ]),
    4,
  );
  const shoulder = neck[neck.length - 1];
  // Base
  addCylinder(model, { radius: 0.2, height: 0.09, bevel: 0.02, position: [-0.28, 0, 0], material });
  // Pillar and crown
  addRod(model, { start: [-0.36, 0, 0.08], end: neck[0], radius: 0.032, segments: 10, material });
  addCylinder(model, {
    radius: 0.04,
    topRadius: 0.065,
    height: 0.14,
    segments: 10,
    position: [-0.36, 0, 1.6],
    material: FINISHES.brass,
  });
  // Soundbox
  addRod(model, {
    start: soundboxFoot,
    end: shoulder,
    radius: 0.11,
    endRadius: 0.04,
    segments: 10,
    material,
  });
  // Neck
  addTube(model, { path: neck, radius: 0.042, material });
  // String
  for (const [x, , z] of neck.slice(2, -1)) {
    const bottom = interpolateValue(
      soundboxFoot[2],
      shoulder[2],
      (x - soundboxFoot[0]) / (shoulder[0] - soundboxFoot[0]),
    );
    addRod(model, {
      start: [x, 0, bottom],
      end: [x, 0, z],
      radius: 0.004,
      segments: 3,
      material: FINISHES.brass,
    });
  }
}

export const harps: ModelFamily = {
  kind: 'harp',
  category: 'decor',
  traits: TRAITS.solidObject,
  name: { en: 'Harp', es: 'Arpa' },
  keywords: ['music', 'instrument', 'música', 'instrumento'],
  variants: [{ id: 'harp', name: { en: 'Harp', es: 'Arpa' }, price: 6500, build: buildHarp }],
};
