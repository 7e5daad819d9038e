import {
  addBox,
  addCylinder,
  addRoundedBox,
  asPrimary,
  createRectangle,
  FINISHES,
  getCellCenters,
  spaceEvenly,
  TRAITS,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { getCyclicFinish, INDOOR_FINISHES, TOY_FINISHES } from '../parts/indoorFinishes';
import { addDecal, addFrame, addKnobRow } from '../parts/panels';

function buildVendingMachine(model: Model): void {
  const width = 0.92;
  const depth = 0.7;
  const height = 1.83;
  const windowWidth = 0.66;
  const windowX = -0.1;
  const frontY = -depth / 2;
  const panelX = 0.34;
  // Cabinet
  addRoundedBox(model, { size: [width, depth, height], radius: 0.02, material: asPrimary(FINISHES.red) });
  // Display window
  addDecal(model, {
    size: [windowWidth, 1.25],
    position: [windowX, frontY, 1.1],
    material: FINISHES.charcoal,
  });
  addFrame(model, {
    outline: createRectangle({ size: [windowWidth + 0.02, 1.28] }),
    border: 0.03,
    depth: 0.1,
    position: [windowX, frontY - 0.04, 1.1],
    material: FINISHES.black,
  });
  spaceEvenly(5, 0.52, 1.48).forEach((z, row) => {
    // Shelf of cans
    addBox(model, {
      size: [windowWidth - 0.04, 0.08, 0.018],
      position: [windowX, frontY - 0.04, z - 0.018],
      material: FINISHES.steel,
    });
    getCellCenters(5, windowWidth - 0.08).forEach((x, column) =>
      addCylinder(model, {
        radius: 0.038,
        height: 0.14,
        segments: 6,
        creaseAngle: 70,
        position: [windowX + x, frontY - 0.04, z],
        material: getCyclicFinish(TOY_FINISHES, row + Math.floor(column / 2)),
      }),
    );
  });
  // Display and keypad
  addDecal(model, {
    size: [0.13, 0.07],
    position: [panelX, frontY, 1.45],
    material: INDOOR_FINISHES.display,
  });
  for (const z of spaceEvenly(3, 1.2, 1.32))
    addKnobRow(model, {
      count: 3,
      width: 0.14,
      radius: 0.014,
      position: [panelX, frontY, z],
      material: FINISHES.chrome,
    });
  // Delivery flap
  addBox(model, {
    size: [windowWidth - 0.06, 0.04, 0.18],
    position: [windowX, frontY, 0.18],
    bevel: 0.012,
    material: FINISHES.black,
  });
}

export const vendingMachines: ModelFamily = {
  kind: 'vending-machine',
  category: 'office',
  traits: TRAITS.solidObject,
  name: { en: 'Vending machine', es: 'Máquina expendedora' },
  keywords: ['drinks', 'snacks', 'bebidas'],
  snapsToWall: true,
  variants: [
    {
      id: 'vending-machine',
      name: { en: 'Vending machine', es: 'Máquina expendedora' },
      price: 3200,
      build: buildVendingMachine,
    },
  ],
};
