import {
  asPrimary,
  createCircle,
  createRectangle,
  FINISHES,
  getCellCenters,
  TRAITS,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addLegs, addLoopLegs, addPedestal } from '../parts/legs';
import { addCrossLegs, addTable, addTableTop } from '../parts/tables';

const HEIGHT = 0.75;

export function addOakTable(model: Model, size: Vec2): void {
  addTable(model, {
    size: [...size, HEIGHT],
    material: asPrimary(FINISHES.oak),
    legs: { shape: 'square', thickness: 0.065, material: asPrimary(FINISHES.oak) },
    hasApron: true,
  });
}

export function addPedestalTable(model: Model, radius: number): void {
  addPedestal(model, {
    radius: 0.55 * radius,
    height: HEIGHT - 0.03,
    stemRadius: 0.045,
    material: FINISHES.charcoal,
  });
  addTableTop(model, {
    outline: createCircle({ radius, segments: 32 }),
    height: HEIGHT,
    material: asPrimary(FINISHES.marble),
  });
}

export function addPlankTable(model: Model, [width, depth]: Vec2): void {
  const topThickness = 0.05;
  const plankCount = 4;
  addLoopLegs(model, {
    span: [width - 0.24, depth - 0.14],
    height: HEIGHT - topThickness,
    thickness: 0.05,
    material: FINISHES.blackMetal,
  });
  for (const y of getCellCenters(plankCount, depth)) {
    addTableTop(model, {
      outline: createRectangle({ size: [width, depth / plankCount], center: [0, y] }),
      height: HEIGHT,
      thickness: topThickness,
      material: asPrimary(FINISHES.teak),
    });
  }
}

function buildOvalTable(model: Model): void {
  addLegs(model, {
    shape: 'splayed',
    span: [1.2, 0.5],
    height: HEIGHT - 0.02,
    thickness: 0.07,
    material: asPrimary(FINISHES.walnut),
  });
  addTableTop(model, {
    outline: createRectangle({ size: [1.9, 1], radius: 0.49, segments: 7 }),
    height: HEIGHT,
    material: asPrimary(FINISHES.walnut),
  });
}

function buildGlassTable(model: Model): void {
  const topThickness = 0.014;
  addCrossLegs(model, {
    span: [1.15, 0.72],
    height: HEIGHT - topThickness,
    thickness: 0.06,
    material: asPrimary(FINISHES.oak),
  });
  addTableTop(model, {
    outline: createRectangle({ size: [1.7, 0.9], radius: 0.04 }),
    height: HEIGHT,
    thickness: topThickness,
    material: INDOOR_FINISHES.tintedGlass,
  });
}

export const diningTables: ModelFamily = {
  kind: 'dining-table',
  category: 'dining',
  traits: { ...TRAITS.solidObject, role: 'diningTable' },
  name: { en: 'Dining table', es: 'Mesa de comedor' },
  keywords: ['kitchen table', 'mesa de cocina'],
  variants: [
    {
      id: 'dining-table',
      name: { en: 'Dining table', es: 'Mesa de comedor' },
      price: 520,
      build: (model) => addOakTable(model, [1.6, 0.9]),
    },
    {
      id: 'dining-table-round',
      name: { en: 'Round dining table', es: 'Mesa de comedor redonda' },
      price: 690,
      build: (model) => addPedestalTable(model, 0.55),
    },
    {
      id: 'dining-table-oval',
      name: { en: 'Oval dining table', es: 'Mesa de comedor ovalada' },
      price: 840,
      build: buildOvalTable,
    },
    {
      id: 'dining-table-farmhouse',
      name: { en: 'Farmhouse table', es: 'Mesa rústica' },
      price: 760,
      build: (model) =>
        addTable(model, {
          size: [2, 0.95, HEIGHT],
          material: asPrimary(FINISHES.teak),
          topThickness: 0.045,
          legs: { shape: 'turned', thickness: 0.1, material: FINISHES.cream },
          legInset: 0.1,
          hasApron: true,
        }),
    },
    {
      id: 'dining-table-industrial',
      name: { en: 'Industrial dining table', es: 'Mesa de comedor industrial' },
      price: 900,
      build: (model) => addPlankTable(model, [2.2, 0.95]),
    },
    {
      id: 'dining-table-glass',
      name: { en: 'Glass dining table', es: 'Mesa de comedor de cristal' },
      price: 620,
      build: buildGlassTable,
    },
  ],
};
