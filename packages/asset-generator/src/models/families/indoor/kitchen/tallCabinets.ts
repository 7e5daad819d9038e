import { TRAITS, type Model, type ModelFamily } from '../../../kit';
import { addOvenFront } from '../parts/cooking';
import { addTallUnit, UNIT_DEPTH } from '../parts/kitchenUnits';

function buildOvenTower(model: Model): void {
  const ovenBottom = 0.72;
  const ovenHeight = 0.6;
  const microwaveHeight = 0.4;
  addTallUnit(model, {
    columns: [
      [
        { type: 'door', weight: 4 },
        { type: 'open', weight: 10 },
        { type: 'drawer', weight: 3 },
        { type: 'drawer', weight: 3 },
      ],
    ],
  });
  addOvenFront(model, { height: ovenHeight, position: [0, -UNIT_DEPTH / 2, ovenBottom] });
  addOvenFront(model, {
    height: microwaveHeight,
    position: [0, -UNIT_DEPTH / 2, ovenBottom + ovenHeight + 0.004],
  });
}

export const tallCabinets: ModelFamily = {
  kind: 'tall-cabinet',
  category: 'kitchen',
  traits: TRAITS.openPlanFixture,
  planMarks: 'diagonals',
  name: { en: 'Tall cabinet', es: 'Columna de cocina' },
  keywords: ['kitchen unit', 'cupboard', 'módulo de cocina', 'gabinete'],
  snapsToWall: true,
  thumbnail: { azimuth: 20, altitude: 12 },
  variants: [
    {
      id: 'kitchen-pantry',
      name: { en: 'Pantry cabinet', es: 'Columna despensa' },
      price: 460,
      keywords: ['larder'],
      build: (model) =>
        addTallUnit(model, {
          columns: [
            [{ type: 'door', weight: 2.4 }, 'groceries', 'groceries', 'groceries', 'drawer', 'box', 'box'],
          ],
        }),
    },
    {
      id: 'kitchen-oven-tower',
      name: { en: 'Oven tower', es: 'Columna de horno y microondas' },
      price: 1600,
      keywords: ['microwave'],
      build: buildOvenTower,
    },
    {
      id: 'kitchen-larder',
      name: { en: 'Glazed larder', es: 'Despensero con vitrina' },
      price: 820,
      keywords: ['pantry', 'despensa'],
      build: (model) =>
        addTallUnit(model, {
          width: 0.9,
          columns: [
            [{ type: 'glass', weight: 5 }, 'drawer', 'drawer', 'box'],
            [{ type: 'glass', weight: 5 }, 'drawer', 'drawer', 'box'],
          ],
        }),
    },
  ],
};
