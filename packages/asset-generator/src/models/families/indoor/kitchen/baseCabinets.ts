import { TRAITS, type ModelFamily } from '../../../kit';
import { addBaseUnit } from '../parts/kitchenUnits';
import { buildCornerUnit } from './cornerBaseUnit';

export const baseCabinets: ModelFamily = {
  kind: 'base-cabinet',
  category: 'kitchen',
  traits: TRAITS.openPlanFixture,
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
      footprint: { w: 0.9134, d: 0.9014, h: 0.9 },
      thumbnail: { azimuth: 45, altitude: 30 },
      build: buildCornerUnit,
    },
  ],
};
