import { asPrimary, FINISHES, TRAITS, type ModelFamily } from '../../../kit';
import { addLowCabinet, type Compartment } from '../parts/cabinet';

function createDrawerGrid({
  columnCount,
  rowCount,
}: {
  columnCount: number;
  rowCount: number;
}): Compartment[][] {
  return Array.from({ length: columnCount }, () => Array<Compartment>(rowCount).fill('drawer'));
}

export const dressers: ModelFamily = {
  kind: 'dresser',
  category: 'bedroom',
  traits: TRAITS.openPlanFixture,
  name: { en: 'Dresser', es: 'Cómoda' },
  keywords: ['chest of drawers', 'bureau', 'cajonera'],
  snapsToWall: true,
  variants: [
    {
      id: 'dresser',
      name: { en: '3-drawer dresser', es: 'Cómoda de 3 cajones' },
      price: 260,
      build: (model) =>
        addLowCabinet(model, {
          size: [0.85, 0.45, 0.85],
          columns: createDrawerGrid({ columnCount: 1, rowCount: 3 }),
          material: asPrimary(FINISHES.oak),
          front: { material: FINISHES.white },
          legs: { shape: 'splayed', height: 0.16, material: FINISHES.oak },
        }),
    },
    {
      id: 'dresser-wide',
      name: { en: '6-drawer dresser', es: 'Cómoda de 6 cajones' },
      price: 540,
      build: (model) =>
        addLowCabinet(model, {
          size: [1.45, 0.48, 0.84],
          columns: createDrawerGrid({ columnCount: 2, rowCount: 3 }),
          material: asPrimary(FINISHES.navy),
          front: { profile: 'shaker', handle: { shape: 'cup', material: FINISHES.brass } },
          legs: { shape: 'turned', height: 0.1, thickness: 0.07, material: FINISHES.navy },
          top: { material: FINISHES.teak, thickness: 0.03, overhang: 0.02 },
        }),
    },
    {
      id: 'dresser-tall',
      name: { en: 'Tall dresser', es: 'Sinfonier' },
      price: 340,
      build: (model) =>
        addLowCabinet(model, {
          size: [0.6, 0.42, 1.28],
          columns: createDrawerGrid({ columnCount: 1, rowCount: 5 }),
          material: asPrimary(FINISHES.teak),
          front: { profile: 'cane', handle: { shape: 'knob', material: FINISHES.blackMetal } },
          legs: { shape: 'tapered', height: 0.14, material: FINISHES.teak },
        }),
    },
    {
      id: 'dresser-apothecary',
      name: { en: 'Apothecary chest', es: 'Cómoda de boticario' },
      price: 620,
      build: (model) =>
        addLowCabinet(model, {
          size: [1, 0.38, 0.95],
          columns: createDrawerGrid({ columnCount: 4, rowCount: 4 }),
          material: asPrimary(FINISHES.teak),
          front: { handle: { shape: 'cup', material: FINISHES.blackMetal } },
          plinthHeight: 0.07,
          top: { material: FINISHES.walnut, thickness: 0.03, overhang: 0.02 },
        }),
    },
  ],
};
