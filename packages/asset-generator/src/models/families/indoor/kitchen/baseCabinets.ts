import { addPrism, setSurfaceHeight, type Model, type ModelFamily } from '../../../kit';
import {
  addBaseUnit,
  addCornerCarcass,
  createCornerOutline,
  KITCHEN_STYLES,
  PLINTH_HEIGHT,
  UNIT_DEPTH,
  WORKTOP_HEIGHT,
  WORKTOP_THICKNESS,
} from '../parts/kitchenUnits';

function buildCornerUnit(model: Model): void {
  const side = 0.9;
  const carcassTop = WORKTOP_HEIGHT - WORKTOP_THICKNESS;
  const { front, worktop } = KITCHEN_STYLES.standard;
  addPrism(model, {
    outline: createCornerOutline(side, UNIT_DEPTH - 0.04),
    height: PLINTH_HEIGHT,
    material: front.material,
  });
  addCornerCarcass(model, {
    side,
    unitDepth: UNIT_DEPTH,
    height: carcassTop - PLINTH_HEIGHT,
    elevation: PLINTH_HEIGHT,
    position: [0, 0, PLINTH_HEIGHT],
  });
  addPrism(model, {
    outline: createCornerOutline(side, UNIT_DEPTH + 0.03),
    height: WORKTOP_THICKNESS,
    position: [0, 0, carcassTop],
    material: worktop,
  });
  setSurfaceHeight(model, WORKTOP_HEIGHT);
}

export const baseCabinets: ModelFamily = {
  kind: 'base-cabinet',
  category: 'kitchen',
  name: { en: 'Base cabinet', es: 'Mueble bajo' },
  keywords: ['kitchen unit', 'counter', 'worktop', 'cupboard', 'encimera', 'módulo de cocina', 'gabinete'],
  snapsToWall: true,
  variants: [
    {
      id: 'kitchen-base',
      name: { en: 'Base cabinet', es: 'Mueble bajo' },
      price: 210,
      build: (model) => addBaseUnit(model, { columns: [['drawer', 'door']] }),
    },
    {
      id: 'kitchen-base-drawers',
      name: { en: 'Drawer base cabinet', es: 'Mueble bajo con cajones' },
      price: 290,
      build: (model) =>
        addBaseUnit(model, {
          columns: [['drawer', { type: 'drawer', weight: 1.75 }, { type: 'drawer', weight: 1.75 }]],
        }),
    },
    {
      id: 'kitchen-base-double',
      name: { en: '2-door base cabinet', es: 'Mueble bajo de 2 puertas' },
      price: 320,
      build: (model) =>
        addBaseUnit(model, {
          width: 0.9,
          columns: [
            ['drawer', 'door'],
            ['drawer', 'door'],
          ],
        }),
    },
    {
      id: 'kitchen-base-open',
      name: { en: 'Open base cabinet', es: 'Mueble bajo abierto' },
      price: 160,
      build: (model) => addBaseUnit(model, { columns: [['dishes', 'dishes', 'box']] }),
    },
    {
      id: 'kitchen-base-bottles',
      name: { en: 'Bottle base cabinet', es: 'Mueble bajo botellero' },
      price: 140,
      build: (model) =>
        addBaseUnit(model, {
          width: 0.3,
          columns: [['drawer', { type: 'bottles', weight: 1.75 }, { type: 'bottles', weight: 1.75 }]],
        }),
    },
    {
      id: 'kitchen-base-corner',
      name: { en: 'Corner base cabinet', es: 'Mueble bajo de rincón' },
      price: 380,
      build: buildCornerUnit,
    },
  ],
};
