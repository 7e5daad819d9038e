import {
  addBox,
  addPrism,
  addSideProfile,
  addSphere,
  asPrimary,
  createFinish,
  createRectangle,
  FINISHES,
  getCellCenters,
  mirrorX,
  mirrorY,
  offsetOutline,
  pickRandom,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addFoldedStack } from '../parts/contents';
import { ACCENT_FINISHES, INDOOR_FINISHES, TOY_FINISHES } from '../parts/indoorFinishes';
import { addRack, addTable } from '../parts/tables';

function addStockedShelves(model: Model, { width, shelfCount }: { width: number; shelfCount: number }): void {
  const shelfDepth = 0.38;
  const shelfSpacing = 0.36;
  const baseHeight = 0.14;
  addBox(model, {
    size: [width, shelfDepth, baseHeight - 0.03],
    position: [0, -shelfDepth / 2, 0],
    material: FINISHES.charcoal,
  });
  for (let row = 0; row < shelfCount; row++) {
    const z = baseHeight + row * shelfSpacing;
    addBox(model, {
      size: [width, shelfDepth, 0.03],
      position: [0, -shelfDepth / 2 - 0.01, z - 0.03],
      material: asPrimary(FINISHES.white),
    });
    for (const groupX of getCellCenters(3, width - 0.04)) {
      const material = pickRandom(model.random, TOY_FINISHES);
      const height = model.random(0.16, 0.27);
      for (const x of getCellCenters(3, width / 3 - 0.04))
        addBox(model, { size: [0.1, 0.26, height], position: [groupX + x, -0.23, z], material });
    }
  }
}

function buildGondola(model: Model): void {
  const width = 1.25;
  addBox(model, { size: [width + 0.02, 0.05, 1.55], bevel: 0.006, material: asPrimary(FINISHES.white) });
  mirrorY(model, () => addStockedShelves(model, { width, shelfCount: 4 }));
}

function buildWallShelving(model: Model): void {
  const width = 1.25;
  addBox(model, { size: [width + 0.02, 0.05, 2.1], bevel: 0.006, material: FINISHES.oak });
  addBox(model, {
    size: [width + 0.02, 0.12, 0.16],
    position: [0, -0.08, 1.94],
    bevel: 0.008,
    material: INDOOR_FINISHES.forest,
  });
  addStockedShelves(model, { width, shelfCount: 5 });
}

function buildDisplayTable(model: Model): void {
  const height = 0.72;
  const riserHeight = 0.28;
  addTable(model, {
    size: [1.4, 0.85, height],
    material: asPrimary(FINISHES.oak),
    legs: { shape: 'square', thickness: 0.035, material: FINISHES.blackMetal },
  });
  addRack(model, {
    size: [1.1, 0.34, riserHeight - 0.004],
    shelfHeights: [riserHeight],
    position: [0, 0.2, height],
    material: asPrimary(FINISHES.oak),
    postMaterial: FINISHES.blackMetal,
  });
  getCellCenters(3, 1.15).forEach((x, index) => {
    addFoldedStack(model, {
      size: [0.28, 0.3],
      materials: ACCENT_FINISHES.slice(index, index + 3),
      position: [x, -0.2, height],
    });
    addFoldedStack(model, {
      size: [0.26, 0.26],
      materials: ACCENT_FINISHES.slice(index + 3, index + 5),
      position: [0.9 * x, 0.2, height + riserHeight],
    });
  });
}

function buildProduceStand(model: Model): void {
  const width = 1.3;
  const crateDepth = 0.4;
  const fruitRadius = 0.062;
  const produce = [
    FINISHES.red,
    createFinish('#E98A23'),
    createFinish('#93B545'),
    createFinish('#E9CB3F'),
    INDOOR_FINISHES.plum,
    FINISHES.green,
  ];
  const crateOutline = createRectangle({ size: [width / 3 - 0.02, crateDepth] });
  // Sides
  mirrorX(model, () =>
    addSideProfile(model, {
      outline: [
        [-0.4, 0],
        [0.4, 0],
        [0.4, 1.02],
        [-0.4, 0.52],
      ],
      width: 0.035,
      bevel: 0.005,
      position: [width / 2 + 0.005, 0, 0],
      material: asPrimary(FINISHES.teak),
    }),
  );
  // Front
  addBox(model, {
    size: [width, 0.025, 0.42],
    position: [0, -0.38, 0.06],
    material: asPrimary(FINISHES.teak),
  });
  [
    { y: -0.2, z: 0.55 },
    { y: 0.2, z: 0.85 },
  ].forEach(({ y, z }, row) =>
    getCellCenters(3, width).forEach((x, column) =>
      withTransform(model, { position: [x, y, z], rotation: [18, 0, 0] }, () => {
        const material = produce[3 * row + column];
        // Crate and its contents
        addPrism(model, {
          outline: offsetOutline(crateOutline, 0.01),
          holes: [offsetOutline(crateOutline, -0.01)],
          height: 0.11,
          material: FINISHES.pine,
        });
        addPrism(model, { outline: crateOutline, height: 0.07, position: [0, 0, 0.005], material });
        for (const fruitX of getCellCenters(3, 0.38)) {
          for (const fruitY of getCellCenters(3, 0.37))
            addSphere(model, {
              radius: fruitRadius,
              segments: 6,
              position: [fruitX, fruitY, 0.11],
              material,
            });
        }
      }),
    ),
  );
}

export const shopDisplays: ModelFamily = {
  kind: 'shop-display',
  category: 'office',
  traits: TRAITS.solidObject,
  name: { en: 'Shop display', es: 'Expositor' },
  keywords: ['store', 'retail', 'shelving', 'tienda', 'comercio'],
  variants: [
    {
      id: 'shop-gondola',
      name: { en: 'Gondola shelving', es: 'Góndola de tienda' },
      price: 520,
      build: buildGondola,
    },
    {
      id: 'shop-wall-shelving',
      name: { en: 'Shop wall shelving', es: 'Estantería mural de tienda' },
      price: 430,
      snapsToWall: true,
      build: buildWallShelving,
    },
    {
      id: 'shop-display-table',
      name: { en: 'Display table', es: 'Mesa expositora' },
      price: 380,
      build: buildDisplayTable,
    },
    {
      id: 'produce-stand',
      name: { en: 'Produce stand', es: 'Expositor de fruta' },
      price: 560,
      keywords: ['fruit', 'market', 'mercado'],
      build: buildProduceStand,
    },
  ],
};
