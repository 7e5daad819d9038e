import {
  asPrimary,
  FINISHES,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import {
  addChairRing,
  addChairRows,
  addLadderBackChair,
  addShellChair,
  addUpholsteredChair,
  addWindsorChair,
} from '../parts/chairs';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addTable } from '../parts/tables';
import { addOakTable, addPedestalTable, addPlankTable } from './diningTables';

function buildTwoSeatSet(model: Model): void {
  const side = 0.75;
  addTable(model, {
    size: [side, side, 0.75],
    material: asPrimary(FINISHES.oak),
    cornerRadius: 0.05,
    legs: { shape: 'tapered', material: FINISHES.white },
    hasApron: true,
  });
  addChairRing(model, { tableRadius: side / 2, count: 2 }, () => addWindsorChair(model, FINISHES.sage));
}

function buildFourSeatSet(model: Model): void {
  const tableSize: Vec2 = [1.4, 0.85];
  addOakTable(model, tableSize);
  addChairRows(model, { tableSize, count: 2 }, () => addLadderBackChair(model, FINISHES.charcoal));
}

function buildRoundSet(model: Model): void {
  const tableRadius = 0.55;
  addPedestalTable(model, tableRadius);
  withTransform(model, { rotation: [0, 0, 45] }, () =>
    addChairRing(model, { tableRadius, count: 4 }, () => addShellChair(model, INDOOR_FINISHES.clay)),
  );
}

function buildSixSeatSet(model: Model): void {
  const tableSize: Vec2 = [2.1, 0.95];
  addPlankTable(model, tableSize);
  addChairRows(model, { tableSize, count: 3 }, () => addUpholsteredChair(model, INDOOR_FINISHES.sand));
}

function buildBanquetSet(model: Model): void {
  const tableSize: Vec2 = [2.8, 1.1];
  addTable(model, {
    size: [...tableSize, 0.76],
    material: asPrimary(FINISHES.walnut),
    cornerRadius: 0.08,
    legs: { shape: 'turned', thickness: 0.1, material: asPrimary(FINISHES.walnut) },
    legInset: 0.1,
    hasApron: true,
  });
  addChairRows(model, { tableSize, count: 4 }, () => addUpholsteredChair(model, INDOOR_FINISHES.plum));
  addChairRing(model, { tableRadius: tableSize[0] / 2, count: 2 }, () =>
    addUpholsteredChair(model, INDOOR_FINISHES.plum),
  );
}

export const diningSets: ModelFamily = {
  kind: 'dining-set',
  category: 'dining',
  traits: { ...TRAITS.solidObject, role: 'diningTable' },
  name: { en: 'Dining set', es: 'Conjunto de comedor' },
  keywords: ['dining table', 'chairs', 'mesa', 'sillas'],
  variants: [
    {
      id: 'dining-set-two',
      name: { en: 'Dining set for 2', es: 'Mesa con 2 sillas' },
      price: 420,
      keywords: ['square', 'cuadrada'],
      build: buildTwoSeatSet,
    },
    {
      id: 'dining-set-four',
      name: { en: 'Dining set for 4', es: 'Mesa con 4 sillas' },
      price: 820,
      build: buildFourSeatSet,
    },
    {
      id: 'dining-set-round',
      name: { en: 'Round dining set', es: 'Mesa redonda con 4 sillas' },
      price: 960,
      build: buildRoundSet,
    },
    {
      id: 'dining-set-six',
      name: { en: 'Dining set for 6', es: 'Mesa con 6 sillas' },
      price: 1650,
      build: buildSixSeatSet,
    },
    {
      id: 'dining-set-ten',
      name: { en: 'Dining set for 10', es: 'Mesa con 10 sillas' },
      price: 3200,
      keywords: ['banquet', 'banquete'],
      build: buildBanquetSet,
    },
  ],
};
