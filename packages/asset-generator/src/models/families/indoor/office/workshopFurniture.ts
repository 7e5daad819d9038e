import {
  addBox,
  addFrontProfile,
  addRod,
  asPrimary,
  createRectangle,
  FINISHES,
  getCellCenters,
  pickRandom,
  spaceEvenly,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addLowCabinet } from '../parts/cabinet';
import { addBarHandle } from '../parts/cabinetFronts';
import { addStorageBox } from '../parts/contents';
import { INDOOR_FINISHES, TOY_FINISHES } from '../parts/indoorFinishes';
import { addFrame, addFrontDisc, createUprightRectangle } from '../parts/panels';
import { addRack, addTable } from '../parts/tables';

function addHangingTools(model: Model): void {
  // Hammer
  addBox(model, { size: [0.03, 0.025, 0.3], position: [-0.55, 0, -0.15], material: FINISHES.teak });
  addBox(model, {
    size: [0.13, 0.035, 0.045],
    position: [-0.55, 0, 0.13],
    bevel: 0.008,
    material: FINISHES.charcoal,
  });
  spaceEvenly(4, -0.35, -0.08).forEach((x, index) => {
    // Screwdriver
    addRod(model, { start: [x, 0, 0.15], end: [x, 0, 0.04], radius: 0.017, material: TOY_FINISHES[index] });
    addRod(model, {
      start: [x, 0, 0.04],
      end: [x, 0, -0.06 - 0.025 * index],
      radius: 0.006,
      material: FINISHES.steel,
    });
  });
  // Saw
  addFrontProfile(model, {
    outline: [
      [0.08, 0.1],
      [0.08, 0.05],
      [0.5, -0.04],
      [0.5, 0.1],
    ],
    depth: 0.02,
    material: FINISHES.steel,
  });
  addFrame(model, {
    outline: createRectangle({ size: [0.13, 0.15], radius: 0.03 }),
    border: 0.03,
    depth: 0.03,
    position: [0.55, 0, 0.03],
    material: FINISHES.red,
  });
}

function buildWorkbench(model: Model): void {
  const width = 1.6;
  const depth = 0.65;
  const height = 0.9;
  const shelfHeight = 0.22;
  addTable(model, {
    size: [width, depth, height],
    material: asPrimary(FINISHES.pine),
    topThickness: 0.06,
    legs: { shape: 'square', thickness: 0.07, material: FINISHES.navy },
    hasApron: true,
  });
  // Shelf
  addBox(model, {
    size: [width - 0.12, depth - 0.12, 0.025],
    position: [0, 0, shelfHeight - 0.025],
    material: asPrimary(FINISHES.pine),
  });
  addStorageBox(model, {
    size: [0.55, 0.35, 0.26],
    position: [-0.3, -0.06, shelfHeight],
    material: FINISHES.red,
  });
  // Pegboard
  addFrame(model, {
    outline: createUprightRectangle(width, 0.7),
    border: 0.035,
    depth: 0.03,
    position: [0, depth / 2 - 0.015, height],
    material: FINISHES.navy,
    panelMaterial: INDOOR_FINISHES.cork,
  });
  withTransform(model, { position: [0, depth / 2 - 0.025, height + 0.38] }, () => addHangingTools(model));
  // Vise
  for (const y of [-0.32, -0.24])
    addBox(model, {
      size: [0.14, 0.05, 0.11],
      position: [0.6, y, height],
      bevel: 0.012,
      material: FINISHES.blue,
    });
  addFrontDisc(model, {
    radius: 0.012,
    depth: 0.2,
    position: [0.6, -0.2, height + 0.04],
    material: FINISHES.steel,
  });
}

function buildUtilityShelving(model: Model): void {
  const shelfHeights = spaceEvenly(4, 0.12, 1.76);
  addRack(model, {
    size: [1.2, 0.45, 1.8],
    shelfHeights,
    material: asPrimary(FINISHES.steel),
    postMaterial: asPrimary(FINISHES.steel),
  });
  for (const z of shelfHeights.slice(0, -1)) {
    for (const x of getCellCenters(2, 1.1))
      addStorageBox(model, {
        size: [model.random(0.42, 0.58), 0.44, model.random(0.28, 0.44)],
        position: [x, 0, z],
        material: pickRandom(model.random, [
          INDOOR_FINISHES.cork,
          INDOOR_FINISHES.cork,
          FINISHES.blue,
          FINISHES.charcoal,
        ]),
      });
  }
}

function buildToolChest(model: Model): void {
  const width = 0.7;
  addLowCabinet(model, {
    size: [width, 0.46, 0.98],
    columns: [
      ['drawer', 'drawer', 'drawer', 'drawer', { type: 'drawer', weight: 2 }, { type: 'drawer', weight: 2 }],
    ],
    material: asPrimary(FINISHES.red),
    front: { handle: { shape: 'bar', material: FINISHES.chrome } },
    legs: { shape: 'caster', height: 0.12, material: FINISHES.steel },
    top: { material: FINISHES.black, thickness: 0.025, overhang: 0.005 },
  });
  withTransform(model, { position: [width / 2, 0, 0.86], rotation: [0, 0, 90] }, () =>
    addBarHandle(model, { length: 0.34, radius: 0.014, material: FINISHES.chrome }),
  );
}

export const workshopFurniture: ModelFamily = {
  kind: 'workshop-furniture',
  category: 'office',
  hasShelves: true,
  traits: TRAITS.solidObject,
  name: { en: 'Workshop furniture', es: 'Mueble de taller' },
  keywords: ['garage', 'tools', 'storage', 'garaje', 'herramientas', 'trastero'],
  snapsToWall: true,
  variants: [
    {
      id: 'workbench',
      name: { en: 'Workbench', es: 'Banco de trabajo' },
      price: 340,
      build: buildWorkbench,
    },
    {
      id: 'utility-shelving',
      name: { en: 'Utility shelving', es: 'Estantería metálica' },
      price: 90,
      build: buildUtilityShelving,
    },
    {
      id: 'tool-chest',
      name: { en: 'Tool chest', es: 'Carro de herramientas' },
      price: 380,
      build: buildToolChest,
    },
  ],
};
