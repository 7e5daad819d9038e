import {
  addBox,
  addCylinder,
  addRod,
  addRoundedBox,
  addTube,
  asPrimary,
  FINISHES,
  TRAITS,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { createBentPath, createSidePath } from '../parts/outlines';
import { addDecal, addFrontDisc, addKnobRow } from '../parts/panels';

function addSupplyPipes(model: Model, { spacing, length }: { spacing: number; length: number }): void {
  [FINISHES.red, FINISHES.blue].forEach((material, index) => {
    const x = (index - 0.5) * spacing;
    addRod(model, {
      start: [x, -0.05, 0.04],
      end: [x, -0.05, -length],
      radius: 0.012,
      material: FINISHES.copper,
    });
    addBox(model, { size: [0.06, 0.04, 0.025], position: [x, -0.06, -0.6 * length], bevel: 0.006, material });
  });
}

function buildStorageHeater(model: Model): void {
  const radius = 0.225;
  const height = 0.8;
  // Tank
  addCylinder(model, { radius, height, bevel: 0.05, segments: 24, material: asPrimary(FINISHES.white) });
  // Wall bracket
  addBox(model, { size: [0.28, 0.08, 0.06], position: [0, radius - 0.03, 0.6], material: FINISHES.steel });
  // Temperature gauge
  addFrontDisc(model, {
    radius: 0.05,
    depth: 0.02,
    position: [0, 0.008 - radius, 0.56],
    material: FINISHES.steel,
  });
  addDecal(model, {
    size: [0.008, 0.07],
    position: [0, -0.012 - radius, 0.56],
    rotation: [0, 35, 0],
    material: FINISHES.red,
  });
  // Thermostat
  addFrontDisc(model, {
    radius: 0.028,
    depth: 0.03,
    position: [0, 0.005 - radius, 0.13],
    material: FINISHES.charcoal,
  });
  addSupplyPipes(model, { spacing: 0.14, length: 0.2 });
}

function buildBoiler(model: Model): void {
  const depth = 0.3;
  const height = 0.72;
  // Case
  addRoundedBox(model, { size: [0.42, depth, height], radius: 0.02, material: asPrimary(FINISHES.white) });
  // Flue
  addTube(model, {
    path: createBentPath(
      createSidePath([
        [-0.02, height],
        [-0.02, height + 0.14],
        [depth / 2, height + 0.14],
      ]),
      0.07,
    ),
    radius: 0.05,
    segments: 10,
    material: FINISHES.steel,
  });
  // Control panel
  addDecal(model, {
    size: [0.36, 0.11],
    radius: 0.01,
    position: [0, -depth / 2, 0.1],
    material: FINISHES.charcoal,
  });
  addDecal(model, {
    size: [0.09, 0.05],
    position: [0, -depth / 2 - 0.003, 0.1],
    material: INDOOR_FINISHES.display,
  });
  addKnobRow(model, {
    count: 2,
    width: 0.46,
    radius: 0.022,
    position: [0, -depth / 2, 0.1],
    material: FINISHES.chrome,
  });
  addSupplyPipes(model, { spacing: 0.1, length: 0.16 });
  addSupplyPipes(model, { spacing: 0.3, length: 0.16 });
}

export const waterHeaters: ModelFamily = {
  kind: 'water-heater',
  category: 'appliances',
  traits: TRAITS.openPlanFixture,
  name: { en: 'Water heater', es: 'Calentador de agua' },
  keywords: ['boiler', 'heating', 'caldera', 'calefacción'],
  mounting: { type: 'wall', elevation: 1.2 },
  variants: [
    {
      id: 'water-heater',
      name: { en: 'Water heater', es: 'Termo eléctrico' },
      price: 320,
      build: buildStorageHeater,
    },
    {
      id: 'gas-boiler',
      name: { en: 'Gas boiler', es: 'Caldera de gas' },
      price: 1500,
      build: buildBoiler,
    },
  ],
};
