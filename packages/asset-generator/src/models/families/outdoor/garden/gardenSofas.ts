import {
  addCushion,
  addRoundedBox,
  asPrimary,
  createRectangle,
  FINISHES,
  getCellCenters,
  mirrorX,
  withTransform,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily, type Vec3 } from '../../../kit';
import { addMasonry } from '../../construction/masonry';

const MODULE_SIZE = 0.75;
const BASE_HEIGHT = 0.28;
const WICKER = asPrimary(FINISHES.rattan);

function addWovenBlock(model: Model, [width, depth, height]: Vec3, position: Vec3): void {
  addMasonry(model, {
    outline: createRectangle({ size: [width, depth] }),
    height,
    stoneSize: [0.19, 0.07],
    position,
    material: WICKER,
  });
}

function addSeatModule(model: Model, position: Vec3, hasBack: boolean): void {
  withTransform(model, { position }, () => {
    addWovenBlock(model, [MODULE_SIZE, MODULE_SIZE, BASE_HEIGHT], [0, 0, 0]);
    addRoundedBox(model, {
      size: [MODULE_SIZE - 0.02, MODULE_SIZE - 0.02, 0.14],
      position: [0, 0, BASE_HEIGHT],
      radius: 0.05,
      material: FINISHES.cream,
    });
    if (!hasBack) return;
    addWovenBlock(model, [MODULE_SIZE, 0.1, 0.7], [0, MODULE_SIZE / 2 + 0.05, 0]);
    addRoundedBox(model, {
      size: [MODULE_SIZE - 0.04, 0.16, 0.42],
      position: [0, 0.24, BASE_HEIGHT + 0.13],
      rotation: [-10, 0, 0],
      radius: 0.06,
      material: FINISHES.cream,
    });
  });
}

function addWickerSofa(model: Model, seatCount: number): void {
  const width = seatCount * MODULE_SIZE;
  for (const x of getCellCenters(seatCount, width)) addSeatModule(model, [x, 0, 0], true);
  mirrorX(model, () => addWovenBlock(model, [0.12, MODULE_SIZE + 0.1, 0.58], [width / 2 + 0.06, 0.05, 0]));
  addCushion(model, {
    size: [0.4, 0.4, 0.13],
    position: [-width / 2 + 0.25, 0.13, 0.58],
    rotation: [68, 0, 20],
    material: FINISHES.teal,
  });
}

function buildChaiseSofa(model: Model): void {
  addWickerSofa(model, 3);
  addSeatModule(model, [-MODULE_SIZE, -MODULE_SIZE, 0], false);
}

export const gardenSofas: ModelFamily = {
  kind: 'garden-sofa',
  category: 'garden',
  traits: TRAITS.solidObject,
  name: { en: 'Garden sofas', es: 'Sofás de exterior' },
  keywords: ['couch', 'rattan', 'wicker', 'patio', 'ratán', 'mimbre', 'terraza'],
  variants: [
    {
      id: 'garden-sofa-two-seat',
      name: { en: 'Rattan garden sofa', es: 'Sofá de jardín de ratán' },
      price: 690,
      build: (model) => addWickerSofa(model, 2),
    },
    {
      id: 'garden-sofa-chaise',
      name: { en: 'Garden corner sofa', es: 'Rinconera de jardín' },
      price: 1350,
      build: buildChaiseSofa,
    },
  ],
};
