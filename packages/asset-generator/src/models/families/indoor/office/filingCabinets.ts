import { addBox, asPrimary, FINISHES, spaceEvenly, TRAITS, type Model, type ModelFamily } from '../../../kit';
import { addCabinet, addLowCabinet } from '../parts/cabinet';
import { getCyclicFinish, INDOOR_FINISHES, TOY_FINISHES } from '../parts/indoorFinishes';
import { addDecal } from '../parts/panels';

function buildFilingCabinet(model: Model): void {
  const depth = 0.6;
  const height = 1.32;
  const plinthHeight = 0.05;
  addLowCabinet(model, {
    size: [0.46, depth, height],
    columns: [['drawer', 'drawer', 'drawer', 'drawer']],
    material: asPrimary(FINISHES.gray),
    front: { handle: { shape: 'bar', material: FINISHES.chrome } },
    plinthHeight,
  });
  for (const z of spaceEvenly(4, 0.19, 1.11))
    addDecal(model, {
      size: [0.11, 0.05],
      position: [0, -depth / 2 - 0.009, z],
      material: INDOOR_FINISHES.paper,
    });
}

function buildBinderCabinet(model: Model): void {
  const width = 0.9;
  const depth = 0.4;
  const baseHeight = 0.76;
  const rowHeight = 0.38;
  const binderWidth = 0.075;
  addCabinet(model, {
    size: [width, depth, baseHeight],
    columns: [['door'], ['door']],
    material: asPrimary(FINISHES.pine),
    front: { material: FINISHES.white },
    plinthHeight: 0.05,
  });
  [baseHeight, baseHeight + rowHeight].forEach((bottom, rowIndex) => {
    addCabinet(model, {
      size: [width, depth, rowHeight],
      columns: [['open']],
      position: [0, 0, bottom],
      material: asPrimary(FINISHES.pine),
    });
    for (let index = 0; index < 9 - 2 * rowIndex; index++) {
      const x = 0.065 - width / 2 + index * (binderWidth + 0.005);
      addBox(model, {
        size: [binderWidth, 0.28, 0.31],
        position: [x, -0.04, bottom + 0.02],
        material: getCyclicFinish(TOY_FINISHES, Math.floor(index / 3) + rowIndex),
      });
      addDecal(model, {
        size: [0.045, 0.13],
        position: [x, -0.18, bottom + 0.22],
        material: INDOOR_FINISHES.paper,
      });
    }
  });
}

export const filingCabinets: ModelFamily = {
  kind: 'filing-cabinet',
  category: 'office',
  hasShelves: true,
  traits: TRAITS.solidObject,
  name: { en: 'Filing cabinet', es: 'Archivador' },
  keywords: ['files', 'storage', 'drawers', 'archivo', 'cajonera'],
  snapsToWall: true,
  variants: [
    {
      id: 'filing-cabinet',
      name: { en: 'Filing cabinet', es: 'Archivador' },
      price: 240,
      build: buildFilingCabinet,
    },
    {
      id: 'drawer-pedestal',
      name: { en: 'Mobile drawer unit', es: 'Cajonera con ruedas' },
      price: 120,
      build: (model) =>
        addLowCabinet(model, {
          size: [0.42, 0.52, 0.62],
          columns: [['drawer', 'drawer', { type: 'drawer', weight: 2 }]],
          material: asPrimary(FINISHES.mustard),
          legs: { shape: 'caster', height: 0.06, material: FINISHES.steel },
        }),
    },
    {
      id: 'binder-cabinet',
      name: { en: 'Binder cabinet', es: 'Armario de oficina' },
      price: 310,
      build: buildBinderCabinet,
    },
  ],
};
