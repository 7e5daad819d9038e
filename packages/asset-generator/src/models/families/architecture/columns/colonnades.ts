import {
  addFrontProfile,
  addLathe,
  addPrism,
  createArc,
  createCircle,
  createRectangle,
  createSymmetricOutline,
  FINISHES,
  getCellCenters,
  mirrorX,
  spaceEvenly,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addGableRoof } from '../../construction/roofing';
import { createGableOutline, createRingSector } from '../../construction/shapes';
import { addPlatform } from '../../construction/steps';
import { addColumn, addEntablatureBeam, createEntablatureSection } from '../parts/orders';
import type { Column } from '../parts/orders';
import { addCornice, addMolding, MARBLE, STONE_TRIM, VERDIGRIS } from '../parts/stonework';

const COLUMN: Column = { order: 'tuscan', height: 4, diameter: 0.52 };
const ENTABLATURE_HEIGHT = 0.85;
const THICKNESS = 0.55;

function buildStraightColonnade(model: Model): void {
  const length = 10;
  for (const x of getCellCenters(5, length)) addColumn(model, { ...COLUMN, position: [x, 0, 0] });
  addEntablatureBeam(model, {
    size: [length, THICKNESS, ENTABLATURE_HEIGHT],
    position: [0, 0, COLUMN.height],
  });
}

function buildCurvedColonnade(model: Model): void {
  const radius = 4.5;
  const outline = createRingSector({
    innerRadius: radius - THICKNESS / 2,
    outerRadius: radius + THICKNESS / 2,
    startAngle: 0,
    endAngle: 180,
    segments: 16,
  });
  for (const [x, y] of createArc({ radius, startAngle: 4, endAngle: 176, segments: 7 }))
    addColumn(model, { ...COLUMN, position: [x, y, 0] });
  addPrism(model, {
    outline,
    height: ENTABLATURE_HEIGHT - 0.2,
    position: [0, 0, COLUMN.height],
    material: MARBLE,
  });
  addCornice(model, { outline, top: COLUMN.height + ENTABLATURE_HEIGHT, size: 0.18, material: MARBLE });
}

function buildRoundTemple(model: Model): void {
  const radius = 2.3;
  const floorHeight = 0.18;
  const outerRadius = radius + THICKNESS / 2;
  addPlatform(model, { outline: createCircle({ radius: radius + 0.7 }), top: floorHeight, material: MARBLE });
  for (const [x, y] of createCircle({ radius, segments: 8 }))
    addColumn(model, { ...COLUMN, position: [x, y, floorHeight] });
  withTransform(model, { position: [0, 0, floorHeight + COLUMN.height] }, () => {
    addMolding(model, {
      outline: createCircle({ radius: outerRadius }),
      profile: createEntablatureSection(ENTABLATURE_HEIGHT, THICKNESS),
      material: MARBLE,
    });
    addLathe(model, {
      profile: [[0, 0], ...createArc({ radius: outerRadius, startAngle: 0, endAngle: 90, segments: 6 })],
      position: [0, 0, ENTABLATURE_HEIGHT],
      scale: [1, 1, 0.7],
      segments: 24,
      material: VERDIGRIS,
    });
  });
}

function buildPortico(model: Model): void {
  const width = 6.6;
  const depth = 2.6;
  const rise = 1.35;
  const overhang = 0.2;
  const outline = createRectangle({ size: [width, depth] });
  const gable = createGableOutline({ width: width + 2 * overhang, eaveHeight: 0.2, rise });
  const columnX = (width - THICKNESS) / 2;
  const columnY = (depth - THICKNESS) / 2;
  for (const x of spaceEvenly(4, -columnX, columnX))
    addColumn(model, { ...COLUMN, position: [x, -columnY, 0] });
  mirrorX(model, () => addColumn(model, { ...COLUMN, position: [columnX, columnY, 0] }));
  addMolding(model, {
    outline,
    profile: createEntablatureSection(ENTABLATURE_HEIGHT, THICKNESS),
    position: [0, 0, COLUMN.height],
    material: MARBLE,
  });
  withTransform(model, { position: [0, 0, COLUMN.height + ENTABLATURE_HEIGHT] }, () => {
    const tympanum = createSymmetricOutline([
      [width / 2 - 0.5, 0.2],
      [0, rise - 0.05],
    ]);
    addFrontProfile(model, {
      outline: gable,
      holes: [tympanum],
      depth: depth + 2 * overhang,
      material: MARBLE,
    });
    addFrontProfile(model, { outline: tympanum, depth, material: STONE_TRIM });
    addGableRoof(model, {
      size: [width + 3 * overhang, depth + 3 * overhang, rise],
      position: [0, 0, 0.2],
      material: FINISHES.slate,
    });
  });
}

export const colonnades: ModelFamily = {
  kind: 'colonnade',
  category: 'architecture',
  traits: { ...TRAITS.architecture, planStyle: 'cut' },
  name: { en: 'Colonnades', es: 'Columnatas' },
  keywords: ['columns', 'portico', 'columnas', 'pórtico'],
  variants: [
    {
      id: 'colonnade-straight',
      name: { en: 'Colonnade', es: 'Columnata' },
      price: 19000,
      build: buildStraightColonnade,
    },
    {
      id: 'colonnade-curved',
      name: { en: 'Curved colonnade', es: 'Columnata curva' },
      price: 34000,
      build: buildCurvedColonnade,
    },
    {
      id: 'colonnade-round-temple',
      name: { en: 'Round temple', es: 'Templete circular' },
      price: 46000,
      build: buildRoundTemple,
    },
    {
      id: 'colonnade-portico',
      name: { en: 'Entrance portico', es: 'Pórtico de entrada' },
      price: 28000,
      snapsToWall: true,
      build: buildPortico,
    },
  ],
};
