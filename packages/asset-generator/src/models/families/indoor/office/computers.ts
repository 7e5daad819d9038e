import {
  addBox,
  addMesh,
  addRoundedBox,
  asPrimary,
  createRectangle,
  FINISHES,
  getCellCenters,
  liftOutline,
  mirrorX,
  spaceEvenly,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
  type PartOptions,
  type Vec2,
} from '../../../kit';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addFrontRing } from '../parts/panels';
import { addScreen } from '../parts/screens';

function addKeys(model: Model, options: PartOptions & { size: Vec2 }): void {
  const [width, depth] = options.size;
  const columnCount = 10;
  const rowCount = 4;
  withTransform(model, options, () => {
    for (const x of getCellCenters(columnCount, width)) {
      for (const y of getCellCenters(rowCount, depth)) {
        const key = createRectangle({
          size: [(0.8 * width) / columnCount, (0.8 * depth) / rowCount],
          center: [x, y],
        });
        addMesh(model, {
          vertices: liftOutline(key, 0.002),
          faces: [[0, 1, 2, 3]],
          material: options.material,
        });
      }
    }
  });
}

export function addMonitor(model: Model, options: PartOptions): void {
  withTransform(model, options, () => {
    addBox(model, { size: [0.22, 0.17, 0.012], bevel: 0.004, material: FINISHES.steel });
    addBox(model, { size: [0.06, 0.02, 0.25], position: [0, 0.022, 0.01], material: FINISHES.steel });
    addScreen(model, {
      size: [0.58, 0.35],
      thickness: 0.024,
      position: [0, 0, 0.11],
      material: options.material,
    });
  });
}

function addKeyboardAndMouse(model: Model): void {
  const y = -0.22;
  const thickness = 0.014;
  addBox(model, {
    size: [0.38, 0.13, thickness],
    position: [-0.04, y, 0],
    bevel: 0.004,
    material: FINISHES.steel,
  });
  addKeys(model, { size: [0.36, 0.115], position: [-0.04, y, thickness], material: FINISHES.charcoal });
  addRoundedBox(model, {
    size: [0.06, 0.1, 0.03],
    position: [0.23, y, 0],
    radius: 0.015,
    material: FINISHES.charcoal,
  });
}

function buildDesktopComputer(model: Model): void {
  addMonitor(model, { material: asPrimary(FINISHES.charcoal) });
  addKeyboardAndMouse(model);
}

function buildWorkstation(model: Model): void {
  const towerX = 0.72;
  const towerDepth = 0.4;
  mirrorX(model, () =>
    addMonitor(model, { position: [0.29, 0, 0], rotation: [0, 0, -10], material: asPrimary(FINISHES.black) }),
  );
  addKeyboardAndMouse(model);
  addBox(model, {
    size: [0.2, towerDepth, 0.43],
    position: [towerX, -0.08, 0],
    bevel: 0.01,
    material: asPrimary(FINISHES.black),
  });
  for (const z of spaceEvenly(3, 0.085, 0.345))
    addFrontRing(model, {
      radius: 0.05,
      tubeRadius: 0.006,
      segments: 12,
      position: [towerX, -0.08 - towerDepth / 2, z],
      material: INDOOR_FINISHES.display,
    });
}

function addLaptop(model: Model, options: PartOptions): void {
  const width = 0.33;
  const depth = 0.23;
  const thickness = 0.012;
  withTransform(model, options, () => {
    addBox(model, { size: [width, depth, thickness], bevel: 0.004, material: options.material });
    addKeys(model, { size: [0.29, 0.11], position: [0, 0.035, thickness], material: FINISHES.charcoal });
    addBox(model, { size: [0.11, 0.065, 0.002], position: [0, -0.068, thickness], material: FINISHES.gray });
    addScreen(model, {
      size: [width, depth],
      thickness: 0.008,
      position: [0, depth / 2 - 0.004, thickness - 0.003],
      rotation: [-16, 0, 0],
      material: FINISHES.charcoal,
    });
  });
}

export const computers: ModelFamily = {
  kind: 'computer',
  category: 'office',
  traits: TRAITS.solidObject,
  name: { en: 'Computer', es: 'Ordenador' },
  keywords: ['pc', 'monitor', 'screen', 'computadora', 'pantalla'],
  mounting: { type: 'surface' },
  variants: [
    {
      id: 'computer-desktop',
      name: { en: 'Desktop computer', es: 'Ordenador de sobremesa' },
      price: 1100,
      build: buildDesktopComputer,
    },
    {
      id: 'computer-dual-screen',
      name: { en: 'Dual-screen computer', es: 'Ordenador con dos pantallas' },
      price: 2100,
      build: buildWorkstation,
    },
    {
      id: 'laptop',
      name: { en: 'Laptop', es: 'Portátil' },
      price: 950,
      keywords: ['notebook'],
      build: (model) => addLaptop(model, { material: asPrimary(FINISHES.steel) }),
    },
  ],
};
