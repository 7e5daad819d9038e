import {
  addBox,
  addCylinder,
  addRod,
  addSphere,
  asPrimary,
  FINISHES,
  getCellCenters,
  mirrorX,
  TRAITS,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addBarHandle } from '../parts/cabinetFronts';
import { addOpenCylinder } from '../parts/contents';
import { getCyclicFinish, INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addRail } from '../parts/panels';

function buildPanRail(model: Model): void {
  const width = 0.8;
  const pans = [
    { x: -0.25, radius: 0.12 },
    { x: 0, radius: 0.095 },
    { x: 0.19, radius: 0.07 },
  ];
  addBarHandle(model, { length: width, radius: 0.01, material: FINISHES.blackMetal });
  for (const { x, radius } of pans) {
    addBox(model, {
      size: [0.024, 0.012, 0.2],
      position: [x, -0.05, -0.19],
      bevel: 0.004,
      material: FINISHES.black,
    });
    addOpenCylinder(model, {
      radius: 0.85 * radius,
      topRadius: radius,
      height: 0.05,
      position: [x, -0.005, -0.18 - radius],
      rotation: [90, 0, 0],
      material: asPrimary(FINISHES.copper),
    });
  }
  addRod(model, {
    start: [0.33, -0.045, 0.01],
    end: [0.33, -0.045, -0.24],
    radius: 0.007,
    material: FINISHES.oak,
  });
  addSphere(model, {
    radius: 0.03,
    segments: 8,
    scale: [1, 0.3, 1.4],
    position: [0.33, -0.045, -0.27],
    material: FINISHES.oak,
  });
}

function buildSpiceRack(model: Model): void {
  const width = 0.42;
  const depth = 0.08;
  const height = 0.36;
  const jarHeight = 0.085;
  const spices = [
    FINISHES.rust,
    FINISHES.mustard,
    INDOOR_FINISHES.olive,
    FINISHES.red,
    FINISHES.leather,
    FINISHES.cream,
  ];
  // Sides
  mirrorX(model, () =>
    addBox(model, {
      size: [0.014, depth, height],
      position: [width / 2, 0, 0],
      bevel: 0.003,
      material: asPrimary(FINISHES.oak),
    }),
  );
  [0.012, height / 2 + 0.012].forEach((z, rowIndex) => {
    // Shelf and guard rail
    addBox(model, {
      size: [width, depth, 0.012],
      position: [0, 0, z - 0.012],
      material: asPrimary(FINISHES.oak),
    });
    addRail(model, {
      length: width,
      radius: 0.004,
      position: [0, -0.035, z + 0.035],
      material: FINISHES.blackMetal,
    });
    getCellCenters(6, width - 0.03).forEach((x, index) => {
      // Jar and lid
      addCylinder(model, {
        radius: 0.025,
        height: jarHeight,
        segments: 8,
        position: [x, 0, z],
        material: getCyclicFinish(spices, index + 2 * rowIndex),
      });
      addCylinder(model, {
        radius: 0.024,
        height: 0.02,
        segments: 8,
        position: [x, 0, z + jarHeight],
        material: FINISHES.steel,
      });
    });
  });
}

export const kitchenRacks: ModelFamily = {
  kind: 'kitchen-rack',
  category: 'kitchen',
  traits: TRAITS.solidObject,
  name: { en: 'Kitchen rack', es: 'Organizador de cocina' },
  keywords: ['utensils', 'utensilios'],
  mounting: { type: 'wall', elevation: 1.1 },
  variants: [
    {
      id: 'pan-rail',
      name: { en: 'Pan rail', es: 'Barra con sartenes' },
      price: 140,
      build: buildPanRail,
    },
    {
      id: 'spice-rack',
      name: { en: 'Spice rack', es: 'Especiero' },
      price: 35,
      build: buildSpiceRack,
    },
  ],
};
