import {
  addPrism,
  offsetOutline,
  spaceEvenly,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { addDoorFront } from '../parts/cabinetFronts';
import { addDishes } from '../parts/contents';
import {
  addWallUnit,
  KITCHEN_STYLES,
  TALL_UNIT_HEIGHT,
  UNIT_WIDTH,
  WALL_UNIT_DEPTH,
  WALL_UNIT_ELEVATION,
} from '../parts/kitchenUnits';

/** Adds a unit against the left and back walls, with a glazed door on its diagonal. */
function buildCornerUnit(model: Model): void {
  const height = TALL_UNIT_HEIGHT - WALL_UNIT_ELEVATION;
  const halfWidth = UNIT_WIDTH / 2;
  const panelThickness = 0.02;
  const outline: Vec2[] = [
    [halfWidth, halfWidth - WALL_UNIT_DEPTH],
    [halfWidth, halfWidth],
    [-halfWidth, halfWidth],
    [-halfWidth, -halfWidth],
    [WALL_UNIT_DEPTH - halfWidth, -halfWidth],
  ];
  const shelfHeights = spaceEvenly(3, 0, height - panelThickness);
  const { front } = KITCHEN_STYLES.standard;
  addPrism(model, {
    outline: [...outline, ...offsetOutline(outline, -panelThickness).reverse()],
    height,
    material: front.material,
  });
  for (const z of shelfHeights)
    addPrism(model, {
      outline: offsetOutline(outline, -0.002),
      height: panelThickness - 0.001,
      position: [0, 0, z],
      material: front.material,
    });
  for (const z of shelfHeights.slice(0, -1))
    addDishes(model, {
      size: [0.42, 0.2, height / 2],
      position: [0.06, -0.06, z + panelThickness],
      rotation: [0, 0, 45],
    });
  withTransform(
    model,
    { position: [WALL_UNIT_DEPTH / 2, -WALL_UNIT_DEPTH / 2, 0], rotation: [0, 0, 45] },
    () =>
      addDoorFront(model, {
        style: { ...front, profile: 'glass' },
        size: [(UNIT_WIDTH - WALL_UNIT_DEPTH) * Math.SQRT2 - 0.03, height - 0.03],
        position: [0, -0.008, height / 2],
        handleSide: 1,
        elevation: WALL_UNIT_ELEVATION + height / 2,
      }),
  );
}

export const wallCabinets: ModelFamily = {
  kind: 'wall-cabinet',
  category: 'kitchen',
  traits: TRAITS.openPlanFixture,
  planMarks: 'diagonals',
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
      thumbnail: { azimuth: 45, altitude: 30 },
      build: buildCornerUnit,
    },
  ],
};
