import {
  addBox,
  addRod,
  addSurface,
  addTube,
  asPrimary,
  createArc,
  createRectangle,
  FINISHES,
  getCellCenters,
  liftOutline,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { addBarHandle } from '../parts/cabinetFronts';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addDecal, addRungs, addUprights } from '../parts/panels';
import { addBasin } from '../parts/plumbing';
import { addGlassPanel, addShowerColumn } from '../parts/showerFittings';

const TRAY_HEIGHT = 0.05;
const GLASS_HEIGHT = 1.9;

function addTray(model: Model, outline: readonly Vec2[]): void {
  addBasin(model, {
    outline,
    height: TRAY_HEIGHT,
    rimWidth: 0.045,
    baseScale: 1,
    material: asPrimary(FINISHES.ceramic),
  });
}

function buildSquareShower(model: Model): void {
  const side = 0.9;
  const glassOffset = side / 2 - 0.02;
  addTray(model, createRectangle({ size: [side, side] }));
  addGlassPanel(model, {
    size: [side - 0.02, GLASS_HEIGHT],
    position: [0, -glassOffset, TRAY_HEIGHT],
    material: FINISHES.steel,
  });
  addGlassPanel(model, {
    size: [side - 0.02, GLASS_HEIGHT],
    position: [glassOffset, 0, TRAY_HEIGHT],
    rotation: [0, 0, 90],
    material: FINISHES.steel,
  });
  addBarHandle(model, {
    length: 0.3,
    isVertical: true,
    radius: 0.009,
    position: [0.33, -glassOffset, 1.05],
    material: FINISHES.steel,
  });
  addShowerColumn(model, { bottom: TRAY_HEIGHT, position: [0, glassOffset, 0], material: FINISHES.steel });
}

function buildQuadrantShower(model: Model): void {
  const half = 0.45;
  const arcRadius = 0.55;
  const straightWidth = 2 * half - arcRadius;
  const arcCenter: Vec2 = [half - arcRadius, arcRadius - half];
  const createFrontArc = (radius: number): Vec2[] =>
    createArc({ radius, center: arcCenter, startAngle: -90, endAngle: 0 });
  const glassArc = createFrontArc(arcRadius - 0.02);
  addTray(model, [[half, half], [-half, half], [-half, -half], ...createFrontArc(arcRadius)]);
  addGlassPanel(model, {
    size: [straightWidth, GLASS_HEIGHT],
    position: [straightWidth / 2 - half, 0.02 - half, TRAY_HEIGHT],
    material: FINISHES.steel,
  });
  addGlassPanel(model, {
    size: [straightWidth, GLASS_HEIGHT],
    position: [half - 0.02, half - straightWidth / 2, TRAY_HEIGHT],
    rotation: [0, 0, 90],
    material: FINISHES.steel,
  });
  addSurface(model, {
    segments: [8, 1],
    getPoint: (u, v) => [...glassArc[Math.round(8 * u)], TRAY_HEIGHT + v * GLASS_HEIGHT],
    material: INDOOR_FINISHES.tintedGlass,
  });
  for (const z of [TRAY_HEIGHT + 0.012, TRAY_HEIGHT + GLASS_HEIGHT - 0.012])
    addTube(model, { path: liftOutline(glassArc, z), radius: 0.016, segments: 4, material: FINISHES.steel });
  addRod(model, {
    start: [...glassArc[4], TRAY_HEIGHT],
    end: [...glassArc[4], TRAY_HEIGHT + GLASS_HEIGHT],
    radius: 0.009,
    material: FINISHES.steel,
  });
  addShowerColumn(model, { bottom: TRAY_HEIGHT, position: [-0.1, half - 0.02, 0], material: FINISHES.steel });
}

function buildWalkInShower(model: Model): void {
  const width = 1.4;
  const depth = 0.9;
  const screenWidth = 0.9;
  addBasin(model, {
    outline: createRectangle({ size: [width, depth] }),
    height: TRAY_HEIGHT,
    rimWidth: 0.045,
    baseScale: 1,
    material: asPrimary(INDOOR_FINISHES.stone),
  });
  withTransform(model, { position: [(screenWidth - width) / 2, 0.02 - depth / 2, TRAY_HEIGHT] }, () => {
    addGlassPanel(model, { size: [screenWidth, GLASS_HEIGHT], material: FINISHES.blackMetal });
    addUprights(model, {
      count: 2,
      width: screenWidth / 3,
      height: GLASS_HEIGHT,
      radius: 0.009,
      material: FINISHES.blackMetal,
    });
    addRungs(model, {
      count: 3,
      width: screenWidth,
      height: GLASS_HEIGHT / 2,
      radius: 0.009,
      position: [0, 0, GLASS_HEIGHT / 4],
      material: FINISHES.blackMetal,
    });
  });
  addShowerColumn(model, {
    bottom: TRAY_HEIGHT,
    position: [-0.05, depth / 2 - 0.02, 0],
    material: FINISHES.blackMetal,
  });
}

function buildSlidingShower(model: Model): void {
  const width = 1.2;
  const depth = 0.8;
  const doorWidth = width / 2 + 0.02;
  const wallHeight = 2.15;
  const tileRowCount = 7;
  addTray(model, createRectangle({ size: [width, depth] }));
  addBox(model, { size: [width, 0.016, wallHeight], position: [0, depth / 2, 0], material: FINISHES.white });
  for (const x of getCellCenters(3, width)) {
    for (const z of getCellCenters(tileRowCount, wallHeight))
      addDecal(model, {
        size: [width / 3 - 0.012, wallHeight / tileRowCount - 0.012],
        position: [x, depth / 2 - 0.009, wallHeight / 2 + z],
        material: FINISHES.teal,
      });
  }
  addGlassPanel(model, {
    size: [doorWidth, GLASS_HEIGHT],
    position: [(doorWidth - width) / 2, 0.04 - depth / 2, TRAY_HEIGHT],
    material: FINISHES.brass,
  });
  addGlassPanel(model, {
    size: [doorWidth, GLASS_HEIGHT],
    position: [(width - doorWidth) / 2, 0.015 - depth / 2, TRAY_HEIGHT],
    material: FINISHES.brass,
  });
  addBarHandle(model, {
    length: 0.35,
    isVertical: true,
    radius: 0.009,
    position: [width / 2 - 0.09, 0.015 - depth / 2, 1.05],
    material: FINISHES.brass,
  });
  addShowerColumn(model, { bottom: 1.05, position: [0, depth / 2 - 0.025, 0], material: FINISHES.brass });
}

export const showers: ModelFamily = {
  kind: 'shower',
  category: 'bathroom',
  traits: TRAITS.solidObject,
  planMarks: 'shower',
  name: { en: 'Shower', es: 'Ducha' },
  keywords: ['enclosure', 'cubicle', 'stall', 'mampara', 'plato de ducha', 'regadera'],
  snapsToWall: true,
  variants: [
    {
      id: 'shower-square',
      name: { en: 'Square shower', es: 'Ducha cuadrada' },
      price: 690,
      build: buildSquareShower,
    },
    {
      id: 'shower-quadrant',
      name: { en: 'Quadrant shower', es: 'Ducha semicircular' },
      price: 760,
      build: buildQuadrantShower,
    },
    {
      id: 'shower-walk-in',
      name: { en: 'Walk-in shower', es: 'Ducha abierta' },
      price: 1150,
      build: buildWalkInShower,
    },
    {
      id: 'shower-sliding',
      name: { en: 'Sliding-door shower', es: 'Ducha con mampara corredera' },
      price: 1280,
      build: buildSlidingShower,
    },
  ],
};
