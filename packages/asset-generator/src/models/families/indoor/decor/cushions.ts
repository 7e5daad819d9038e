import {
  addCushion,
  asPrimary,
  FINISHES,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addTufting, addUprightCushion } from '../parts/upholstery';

function buildCushionPair(model: Model): void {
  addUprightCushion(model, {
    size: [0.48, 0.15, 0.46],
    position: [-0.14, 0.08, 0],
    rotation: [-16, 0, 6],
    material: asPrimary(FINISHES.teal),
  });
  withTransform(model, { position: [0.14, -0.07, 0], rotation: [-20, 0, -8] }, () => {
    addUprightCushion(model, { size: [0.42, 0.14, 0.34], material: FINISHES.mustard });
    addTufting(model, {
      size: [0.3, 0.1],
      columnCount: 1,
      rowCount: 1,
      position: [0, -0.07, 0.17],
      material: FINISHES.leather,
    });
  });
}

function buildFloorCushions(model: Model): void {
  const thickness = 0.15;
  [asPrimary(FINISHES.rust), FINISHES.linen, INDOOR_FINISHES.olive].forEach((material, index) =>
    addCushion(model, {
      size: [0.66 - 0.06 * index, 0.66 - 0.06 * index, thickness],
      position: [0, 0, index * (thickness - 0.015)],
      rotation: [0, 0, 14 * index],
      material,
    }),
  );
}

export const cushions: ModelFamily = {
  kind: 'cushion',
  category: 'decor',
  traits: TRAITS.upholstery,
  name: { en: 'Cushion', es: 'Cojín' },
  keywords: ['pillow', 'almohadón'],
  variants: [
    {
      id: 'cushions',
      name: { en: 'Throw cushions', es: 'Cojines' },
      price: 45,
      mounting: { type: 'surface' },
      build: buildCushionPair,
    },
    {
      id: 'floor-cushions',
      name: { en: 'Floor cushions', es: 'Cojines de suelo' },
      price: 95,
      build: buildFloorCushions,
    },
  ],
};
