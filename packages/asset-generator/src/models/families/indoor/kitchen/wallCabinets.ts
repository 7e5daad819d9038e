import type { ModelFamily } from '../../../kit';
import {
  addCornerCarcass,
  addWallUnit,
  TALL_UNIT_HEIGHT,
  UNIT_WIDTH,
  WALL_UNIT_DEPTH,
  WALL_UNIT_ELEVATION,
} from '../parts/kitchenUnits';

export const wallCabinets: ModelFamily = {
  kind: 'wall-cabinet',
  category: 'kitchen',
  name: { en: 'Wall cabinet', es: 'Mueble alto' },
  keywords: ['kitchen unit', 'upper cabinet', 'cupboard', 'alacena', 'módulo de cocina', 'gabinete'],
  mounting: { type: 'wall', elevation: WALL_UNIT_ELEVATION },
  variants: [
    {
      id: 'kitchen-wall',
      name: { en: 'Wall cabinet', es: 'Mueble alto' },
      price: 130,
      build: (model) => addWallUnit(model, { columns: [['door'], ['door']] }),
    },
    {
      id: 'kitchen-wall-shelf',
      name: { en: 'Wall cabinet with shelf', es: 'Mueble alto con hueco' },
      price: 190,
      build: (model) =>
        addWallUnit(model, {
          width: 0.9,
          columns: [
            ['door', 'dishes'],
            ['door', 'dishes'],
          ],
        }),
    },
    {
      id: 'kitchen-wall-glass',
      name: { en: 'Glass-door wall cabinet', es: 'Mueble alto con vitrina' },
      price: 220,
      build: (model) => addWallUnit(model, { width: 0.9, columns: [['glass'], ['glass']] }),
    },
    {
      id: 'kitchen-wall-open',
      name: { en: 'Open wall cabinet', es: 'Mueble alto abierto' },
      price: 90,
      build: (model) => addWallUnit(model, { columns: [['bottles', 'dishes']] }),
    },
    {
      id: 'kitchen-wall-corner',
      name: { en: 'Corner wall cabinet', es: 'Mueble alto de rincón' },
      price: 210,
      build: (model) =>
        addCornerCarcass(model, {
          side: UNIT_WIDTH,
          isGlazed: true,
          unitDepth: WALL_UNIT_DEPTH,
          height: TALL_UNIT_HEIGHT - WALL_UNIT_ELEVATION,
          elevation: WALL_UNIT_ELEVATION,
        }),
    },
  ],
};
