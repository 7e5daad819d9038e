import {
  addRoundedBox,
  asPrimary,
  FINISHES,
  mirrorX,
  mirrorY,
  TRAITS,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addCabinet } from '../parts/cabinet';
import { addFoldedStack, addStorageBox } from '../parts/contents';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addRack } from '../parts/tables';

function addChangingMat(model: Model, height: number): void {
  addRoundedBox(model, {
    size: [0.72, 0.48, 0.04],
    position: [0, 0, height],
    radius: 0.018,
    material: INDOOR_FINISHES.sky,
  });
  mirrorY(model, () =>
    addRoundedBox(model, {
      size: [0.72, 0.09, 0.1],
      position: [0, 0.2, height],
      radius: 0.04,
      material: INDOOR_FINISHES.sky,
    }),
  );
}

function buildChangingDresser(model: Model): void {
  const height = 0.88;
  addCabinet(model, {
    size: [0.9, 0.55, height],
    columns: [
      ['drawer', 'drawer', 'drawer'],
      ['linen', 'box'],
    ],
    columnWeights: [3, 2],
    material: asPrimary(FINISHES.white),
    front: { handle: { shape: 'knob', material: FINISHES.oak } },
    legs: { shape: 'splayed', height: 0.14, material: FINISHES.oak },
  });
  addChangingMat(model, height);
}

function buildOpenChangingTable(model: Model): void {
  const lowerShelf = 0.16;
  const middleShelf = 0.5;
  const topShelf = 0.85;
  addRack(model, {
    size: [0.8, 0.55, topShelf + 0.08],
    shelfHeights: [lowerShelf, middleShelf, topShelf],
    material: asPrimary(FINISHES.pine),
    postMaterial: asPrimary(FINISHES.pine),
  });
  mirrorX(model, () => {
    addStorageBox(model, {
      size: [0.36, 0.48, 0.24],
      position: [0.18, 0, lowerShelf],
      material: FINISHES.linen,
    });
    addFoldedStack(model, {
      size: [0.26, 0.3],
      materials: [FINISHES.blush, FINISHES.white],
      position: [0.17, -0.08, middleShelf],
    });
  });
  addChangingMat(model, topShelf);
}

export const changingTables: ModelFamily = {
  kind: 'changing-table',
  category: 'children',
  hasShelves: true,
  traits: TRAITS.solidObject,
  name: { en: 'Changing table', es: 'Cambiador' },
  keywords: ['baby', 'nursery', 'bebé'],
  snapsToWall: true,
  variants: [
    {
      id: 'changing-dresser',
      name: { en: 'Changing dresser', es: 'Cómoda cambiador' },
      price: 290,
      build: buildChangingDresser,
    },
    {
      id: 'changing-table',
      name: { en: 'Changing table', es: 'Cambiador' },
      price: 120,
      build: buildOpenChangingTable,
    },
  ],
};
