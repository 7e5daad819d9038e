import { addBox, addCylinder, addFrontProfile, addLathe, addPrism, getCellCenters } from '../../../kit';
import { TRAITS, type Model, type ModelFamily, type Vec2 } from '../../../kit';
import { createArchCurve, createArchedWallOutline } from '../../construction/archCurves';
import { createRingSector } from '../../construction/shapes';
import { createBark } from './parts/branches';
import { addLeafCover, CLIPPED_CORE } from './parts/clippedFoliage';

const BOXWOOD = { leafCount: 900, leafLength: 0.11, color: '#5A9038' };
const YEW = { leafCount: 1500, leafLength: 0.17, color: '#457A36' };

function buildLowHedge(model: Model): void {
  addBox(model, { size: [2, 0.5, 0.6], bevel: 0.08, material: CLIPPED_CORE });
  addLeafCover(model, BOXWOOD);
}

function buildThujaHedge(model: Model): void {
  const plantProfile: Vec2[] = [
    [0.25, 0],
    [0.4, 0.35],
    [0.37, 1.2],
    [0.22, 1.85],
    [0, 2.2],
  ];
  for (const x of getCellCenters(5, 2.8)) {
    addLathe(model, {
      profile: plantProfile,
      position: [x, 0, 0],
      scale: [1, 1, model.random(0.94, 1.04)],
      segments: 7,
      creaseAngle: 90,
      material: CLIPPED_CORE,
    });
  }
  addLeafCover(model, YEW);
}

function buildPleachedHedge(model: Model): void {
  const stemHeight = 1.5;
  const length = 3.6;
  for (const x of getCellCenters(3, length)) {
    addCylinder(model, {
      radius: 0.06,
      topRadius: 0.045,
      height: stemHeight,
      position: [x, 0, 0],
      segments: 8,
      material: createBark('#6E6355'),
    });
  }
  addBox(model, {
    size: [length, 0.45, 1.3],
    position: [0, 0, stemHeight],
    bevel: 0.08,
    material: CLIPPED_CORE,
  });
  addLeafCover(model, { ...YEW, color: '#67993E' });
}

function buildCornerHedge(model: Model): void {
  const length = 1.8;
  const thickness = 0.55;
  const outline: Vec2[] = [
    [0, 0],
    [length, 0],
    [length, -thickness],
    [thickness, -thickness],
    [thickness, -length],
    [0, -length],
  ];
  addPrism(model, { outline, height: 1.1, bevel: 0.06, material: CLIPPED_CORE });
  addLeafCover(model, { ...BOXWOOD, leafCount: 1300, leafLength: 0.14 });
}

function buildCurvedHedge(model: Model): void {
  addPrism(model, {
    outline: createRingSector({ innerRadius: 1.5, outerRadius: 2, startAngle: 45, endAngle: 135 }),
    height: 0.7,
    bevel: 0.06,
    material: CLIPPED_CORE,
  });
  addLeafCover(model, { ...BOXWOOD, leafCount: 1200, leafLength: 0.12 });
}

function buildHedgeArch(model: Model): void {
  const opening = createArchCurve({ shape: 'round', span: 1.3, springHeight: 1.6 });
  addFrontProfile(model, {
    outline: createArchedWallOutline({ width: 2.8, height: 2.7, opening }),
    depth: 0.6,
    material: CLIPPED_CORE,
  });
  addLeafCover(model, YEW);
}

export const hedges: ModelFamily = {
  kind: 'hedge',
  category: 'vegetation',
  traits: { ...TRAITS.gardenPlant, groundFit: 'draped' },
  name: { en: 'Hedges', es: 'Setos' },
  keywords: ['hedgerow', 'boundary', 'bush', 'arbusto', 'cerco'],
  variants: [
    {
      id: 'hedge-boxwood',
      name: { en: 'Boxwood hedge', es: 'Seto de boj' },
      price: 130,
      build: buildLowHedge,
    },
    {
      id: 'hedge-thuja',
      name: { en: 'Thuja hedge', es: 'Seto de tuyas' },
      price: 320,
      build: buildThujaHedge,
    },
    {
      id: 'hedge-pleached',
      name: { en: 'Pleached hedge', es: 'Seto en espaldera' },
      price: 980,
      build: buildPleachedHedge,
    },
    {
      id: 'hedge-corner',
      name: { en: 'Corner hedge', es: 'Seto en esquina' },
      price: 260,
      build: buildCornerHedge,
    },
    {
      id: 'hedge-curved',
      name: { en: 'Curved hedge', es: 'Seto curvo' },
      price: 190,
      build: buildCurvedHedge,
    },
    { id: 'hedge-arch', name: { en: 'Hedge arch', es: 'Arco de seto' }, price: 760, build: buildHedgeArch },
  ],
};
