import {
  addBox,
  asPrimary,
  createRectangle,
  FINISHES,
  getCellCenters,
  mirrorX,
  TRAITS,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addWoodenBarStool } from '../dining/barStools';
import { addCabinet, addLowCabinet, type Compartment } from '../parts/cabinet';
import { addInductionHob } from '../parts/cooking';
import {
  addSinkUnit,
  KITCHEN_STYLES,
  PLINTH_HEIGHT,
  UNIT_DEPTH,
  WORKTOP_HEIGHT,
  WORKTOP_THICKNESS,
} from '../parts/kitchenUnits';
import { addTableTop } from '../parts/tables';

const DRAWERS: Compartment[] = ['drawer', 'drawer', 'drawer'];

function buildBreakfastIsland(model: Model): void {
  const width = 1.9;
  const depth = 0.95;
  const slabThickness = 0.05;
  const { front, worktop } = KITCHEN_STYLES.classic;
  const carcassHeight = WORKTOP_HEIGHT - slabThickness;
  addCabinet(model, {
    size: [width - 2 * slabThickness, UNIT_DEPTH, carcassHeight],
    columns: [DRAWERS, ['door'], DRAWERS],
    position: [0, (depth - UNIT_DEPTH) / 2 - 0.03, 0],
    rotation: [0, 0, 180],
    material: front.material,
    front,
    plinthHeight: PLINTH_HEIGHT,
  });
  mirrorX(model, () =>
    addBox(model, {
      size: [slabThickness, depth, carcassHeight],
      position: [(width - slabThickness) / 2, 0, 0],
      material: worktop,
    }),
  );
  addTableTop(model, {
    outline: createRectangle({ size: [width, depth] }),
    height: WORKTOP_HEIGHT,
    thickness: slabThickness,
    material: worktop,
  });
  for (const x of getCellCenters(3, width - 0.2))
    addWoodenBarStool(model, {
      height: 0.64,
      position: [x, -depth / 2 - 0.03, 0],
      material: FINISHES.leather,
    });
}

function buildSinkIsland(model: Model): void {
  const width = 2;
  const overhang = 0.3;
  const style = KITCHEN_STYLES.modern;
  addSinkUnit(model, {
    width,
    columns: [['door'], ['door'], DRAWERS, DRAWERS],
    bowlPositions: [-0.5],
    style,
  });
  addBox(model, {
    size: [width, overhang, WORKTOP_THICKNESS],
    position: [0, (UNIT_DEPTH + overhang) / 2, WORKTOP_HEIGHT - WORKTOP_THICKNESS],
    material: style.worktop,
  });
  addInductionHob(model, { position: [0.5, 0, WORKTOP_HEIGHT] });
}

export const kitchenIslands: ModelFamily = {
  kind: 'kitchen-island',
  category: 'kitchen',
  traits: TRAITS.openPlanFixture,
  name: { en: 'Kitchen island', es: 'Isla de cocina' },
  keywords: ['counter', 'worktop', 'encimera'],
  variants: [
    {
      id: 'kitchen-island',
      name: { en: 'Kitchen island', es: 'Isla de cocina' },
      price: 1200,
      build: (model) =>
        addLowCabinet(model, {
          size: [1.5, 0.8, WORKTOP_HEIGHT],
          columns: [DRAWERS, ['drawer', 'dishes', 'box'], ['drawer', 'door']],
          material: KITCHEN_STYLES.standard.front.material,
          front: KITCHEN_STYLES.standard.front,
          plinthHeight: PLINTH_HEIGHT,
          top: { material: FINISHES.oak, thickness: 0.05, overhang: 0.04 },
        }),
    },
    {
      id: 'kitchen-island-breakfast',
      name: { en: 'Island with stools', es: 'Isla con taburetes' },
      price: 2900,
      keywords: ['breakfast bar', 'barra'],
      build: buildBreakfastIsland,
    },
    {
      id: 'kitchen-island-sink',
      name: { en: 'Island with sink and cooktop', es: 'Isla con fregadero y placa' },
      price: 3400,
      build: buildSinkIsland,
    },
    {
      id: 'kitchen-trolley',
      name: { en: 'Kitchen trolley', es: 'Carrito de cocina' },
      price: 190,
      keywords: ['cart', 'butcher block'],
      build: (model) =>
        addLowCabinet(model, {
          size: [0.8, 0.45, 0.88],
          columns: [
            ['drawer', 'dishes', 'box'],
            ['drawer', { type: 'bottles', weight: 3 }],
          ],
          material: asPrimary(FINISHES.charcoal),
          front: { handle: { shape: 'bar', material: FINISHES.steel } },
          legs: { shape: 'caster', height: 0.1, material: FINISHES.steel },
          top: { material: FINISHES.pine, thickness: 0.05, overhang: 0.03 },
        }),
    },
  ],
};
