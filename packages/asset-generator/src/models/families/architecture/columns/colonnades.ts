import { addLathe, addPrism, createArc, createCircle, getCellCenters, withTransform } from '../../../kit';
import type { Model, ModelFamily } from '../../../kit';
import { createRingSector } from '../../construction/shapes';
import { addPlatform } from '../../construction/steps';
import { addColumn, addEntablatureBeam, createEntablatureSection } from '../shared/orders';
import type { Column } from '../shared/orders';
import { addCornice, addMolding, MARBLE, VERDIGRIS } from '../shared/stonework';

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

export const colonnades: ModelFamily = {
  kind: 'colonnade',
  category: 'architecture',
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
  ],
};
