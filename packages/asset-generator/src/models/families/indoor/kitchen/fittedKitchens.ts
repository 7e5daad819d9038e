import {
  addBox,
  FINISHES,
  getCellCenters,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
  type Transform,
  type Vec3,
} from '../../../kit';
import { addChimneyHood } from '../parts/cooking';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import {
  addBaseUnit,
  addOvenUnit,
  addSinkUnit,
  addTallUnit,
  addWallUnit,
  KITCHEN_STYLES,
  TALL_UNIT_HEIGHT,
  UNIT_DEPTH,
  UNIT_WIDTH,
  WALL_UNIT_DEPTH,
  WALL_UNIT_ELEVATION,
  WORKTOP_HEIGHT,
  type KitchenStyle,
} from '../parts/kitchenUnits';

const HOOD_ELEVATION = 1.55;

type UnitType = 'doors' | 'drawers' | 'sink' | 'oven' | 'pantry' | 'corner';

function addFloorUnit(model: Model, type: UnitType, style: KitchenStyle): void {
  if (type === 'doors') addBaseUnit(model, { columns: [['drawer', 'door']], style });
  if (type === 'drawers') addBaseUnit(model, { columns: [['drawer', 'drawer', 'drawer']], style });
  if (type === 'corner') addBaseUnit(model, { columns: [['open']], style });
  if (type === 'sink') addSinkUnit(model, { style });
  if (type === 'oven') addOvenUnit(model, { style });
  if (type === 'pantry') addTallUnit(model, { columns: [[{ type: 'door', weight: 6 }, 'door']], style });
}

/** Adds a row of units from left to right, with a backsplash and a wall unit or hood above each base unit. */
function addRun(
  model: Model,
  options: Transform & { units: UnitType[]; style: KitchenStyle; hasWallUnits?: boolean },
): void {
  const { units, style, hasWallUnits = true } = options;
  withTransform(model, options, () =>
    getCellCenters(units.length, units.length * UNIT_WIDTH).forEach((x, index) => {
      const type = units[index];
      withTransform(model, { position: [x, 0, 0] }, () => addFloorUnit(model, type, style));
      if (!hasWallUnits || type === 'pantry') return;
      const backsplashTop = type === 'oven' ? HOOD_ELEVATION : WALL_UNIT_ELEVATION;
      addBox(model, {
        size: [UNIT_WIDTH, 0.01, backsplashTop - WORKTOP_HEIGHT],
        position: [x, UNIT_DEPTH / 2 - 0.005, WORKTOP_HEIGHT],
        material: INDOOR_FINISHES.tile,
      });
      if (type === 'oven')
        addChimneyHood(model, {
          width: UNIT_WIDTH,
          height: TALL_UNIT_HEIGHT - HOOD_ELEVATION,
          position: [x, 0.04, HOOD_ELEVATION],
          material: FINISHES.steel,
        });
      else
        addWallUnit(model, {
          columns: [['door']],
          style,
          position: [x, (UNIT_DEPTH - WALL_UNIT_DEPTH) / 2, WALL_UNIT_ELEVATION],
        });
    }),
  );
}

/** Adds base units that run from the left end of a back run of `backUnitCount` units towards the front. */
function addLeftReturn(
  model: Model,
  { units, backUnitCount, style }: { units: UnitType[]; backUnitCount: number; style: KitchenStyle },
): void {
  const position: Vec3 = [
    (UNIT_DEPTH - backUnitCount * UNIT_WIDTH) / 2,
    -(UNIT_DEPTH + units.length * UNIT_WIDTH) / 2,
    0,
  ];
  addRun(model, { units, style, hasWallUnits: false, position, rotation: [0, 0, 90] });
}

function buildLShapedKitchen(model: Model): void {
  const style = KITCHEN_STYLES.modern;
  const units: UnitType[] = ['corner', 'drawers', 'oven', 'doors', 'pantry'];
  addRun(model, { units, style });
  addLeftReturn(model, { units: ['doors', 'sink'], backUnitCount: units.length, style });
}

function buildUShapedKitchen(model: Model): void {
  const style = KITCHEN_STYLES.classic;
  const units: UnitType[] = ['corner', 'doors', 'oven', 'doors', 'corner'];
  addRun(model, { units, style });
  addLeftReturn(model, { units: ['drawers', 'sink'], backUnitCount: units.length, style });
  withTransform(model, { scale: [-1, 1, 1] }, () =>
    addLeftReturn(model, { units: ['doors', 'doors'], backUnitCount: units.length, style }),
  );
}

export const fittedKitchens: ModelFamily = {
  kind: 'fitted-kitchen',
  category: 'kitchen',
  traits: TRAITS.openPlanFixture,
  name: { en: 'Fitted kitchen', es: 'Cocina completa' },
  keywords: ['counter', 'cabinets', 'encimera', 'muebles de cocina'],
  snapsToWall: true,
  variants: [
    {
      id: 'kitchenette',
      name: { en: 'Kitchenette', es: 'Cocina compacta' },
      price: 2600,
      build: (model) => addRun(model, { units: ['sink', 'drawers', 'oven'], style: KITCHEN_STYLES.modern }),
    },
    {
      id: 'kitchen-straight',
      name: { en: 'Straight kitchen', es: 'Cocina lineal' },
      price: 4200,
      build: (model) =>
        addRun(model, {
          units: ['pantry', 'sink', 'drawers', 'oven', 'doors'],
          style: KITCHEN_STYLES.standard,
        }),
    },
    {
      id: 'kitchen-l-shaped',
      name: { en: 'L-shaped kitchen', es: 'Cocina en L' },
      price: 5400,
      build: buildLShapedKitchen,
    },
    {
      id: 'kitchen-u-shaped',
      name: { en: 'U-shaped kitchen', es: 'Cocina en U' },
      price: 7200,
      build: buildUShapedKitchen,
    },
  ],
};
