import {
  addBox,
  addRoundedBox,
  asPrimary,
  createRectangle,
  FINISHES,
  getCellCenters,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
  type PartOptions,
} from '../../../kit';
import { addLowCabinet } from '../parts/cabinet';
import { addBottleRow } from '../parts/contents';
import { INDOOR_FINISHES, TOY_FINISHES } from '../parts/indoorFinishes';
import { addDecal, addFrontDisc, addRail } from '../parts/panels';
import { addTableTop } from '../parts/tables';

export function addCashRegister(model: Model, options: PartOptions): void {
  const drawerHeight = 0.1;
  withTransform(model, options, () => {
    // Cash drawer
    addBox(model, { size: [0.4, 0.38, drawerHeight], bevel: 0.008, material: options.material });
    addDecal(model, { size: [0.36, 0.06], position: [0, -0.19, drawerHeight / 2], material: FINISHES.gray });
    addFrontDisc(model, {
      radius: 0.01,
      depth: 0.01,
      position: [0, -0.19, drawerHeight / 2],
      material: FINISHES.chrome,
    });
    // Touch screen on its stand
    addBox(model, {
      size: [0.06, 0.04, 0.14],
      position: [-0.05, 0.07, drawerHeight],
      material: FINISHES.steel,
    });
    withTransform(model, { position: [-0.05, 0, drawerHeight + 0.06], rotation: [-28, 0, 0] }, () => {
      addBox(model, { size: [0.28, 0.02, 0.2], bevel: 0.006, material: options.material });
      getCellCenters(3, 0.25).forEach((x, column) =>
        [0.06, 0.14].forEach((z, row) =>
          addDecal(model, {
            size: [0.07, 0.065],
            position: [x, -0.01, z],
            material: TOY_FINISHES[column + 3 * row],
          }),
        ),
      );
    });
    // Receipt printer
    addBox(model, {
      size: [0.09, 0.14, 0.07],
      position: [0.145, -0.05, drawerHeight],
      bevel: 0.012,
      material: FINISHES.gray,
    });
    addBox(model, {
      size: [0.06, 0.003, 0.07],
      position: [0.145, -0.07, drawerHeight + 0.068],
      rotation: [-15, 0, 0],
      material: INDOOR_FINISHES.paper,
    });
  });
}

function buildShopCounter(model: Model): void {
  const height = 0.95;
  addLowCabinet(model, {
    size: [1.7, 0.6, height],
    columns: [['linen', 'linen', 'box'], ['vase', 'linen', 'box'], ['door']],
    material: asPrimary(INDOOR_FINISHES.forest),
    front: { profile: 'slatted' },
    plinthHeight: 0.08,
    top: { material: FINISHES.oak, thickness: 0.04, overhang: 0.03 },
  });
  addCashRegister(model, {
    position: [0.52, 0.02, height],
    rotation: [0, 0, 180],
    material: FINISHES.charcoal,
  });
}

function buildCheckout(model: Model): void {
  const length = 2.4;
  const depth = 0.7;
  const height = 0.86;
  // Plinth
  addBox(model, { size: [length - 0.08, depth - 0.08, 0.1], material: FINISHES.charcoal });
  // Body
  addRoundedBox(model, {
    size: [length, depth, height - 0.12],
    position: [0, 0, 0.09],
    radius: 0.03,
    material: asPrimary(FINISHES.red),
  });
  addTableTop(model, {
    outline: createRectangle({ size: [length + 0.04, depth + 0.04], radius: 0.05 }),
    height,
    thickness: 0.04,
    material: FINISHES.chrome,
  });
  // Conveyor belt
  addBox(model, { size: [1.3, 0.5, 0.008], position: [-0.5, -0.04, height], material: FINISHES.black });
  // Scanner
  addBox(model, { size: [0.26, 0.3, 0.006], position: [0.36, -0.16, height], material: FINISHES.darkGlass });
  // Bumper
  addRail(model, {
    length: length - 0.1,
    radius: 0.02,
    position: [0, -depth / 2 - 0.01, 0.3],
    material: FINISHES.chrome,
  });
  addCashRegister(model, { position: [0.42, 0.17, height], material: FINISHES.charcoal });
  addBottleRow(model, { size: [0.3, 0.3, 0.33], position: [-0.3, 0, height + 0.008] });
  // Cereal box
  addBox(model, {
    size: [0.2, 0.08, 0.28],
    position: [-0.75, 0, height + 0.008],
    rotation: [0, 0, 20],
    material: FINISHES.mustard,
  });
}

export const shopCounters: ModelFamily = {
  kind: 'shop-counter',
  category: 'office',
  traits: TRAITS.solidObject,
  name: { en: 'Shop counter', es: 'Mostrador de tienda' },
  keywords: ['store', 'retail', 'till', 'comercio', 'caja'],
  variants: [
    {
      id: 'shop-counter',
      name: { en: 'Shop counter', es: 'Mostrador de tienda' },
      price: 1300,
      build: buildShopCounter,
    },
    {
      id: 'checkout-counter',
      name: { en: 'Supermarket checkout', es: 'Caja de supermercado' },
      price: 3600,
      build: buildCheckout,
    },
    {
      id: 'cash-register',
      name: { en: 'Cash register', es: 'Caja registradora' },
      price: 620,
      mounting: { type: 'surface' },
      keywords: ['pos', 'tpv'],
      build: (model) => addCashRegister(model, { material: asPrimary(FINISHES.charcoal) }),
    },
  ],
};
