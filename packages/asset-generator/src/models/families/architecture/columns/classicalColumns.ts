import { interpolateValue } from '@atrio/engine';
import {
  addBox,
  addCylinder,
  addLathe,
  addLoft,
  asPrimary,
  createCircle,
  createFinish,
  FINISHES,
  getPolarPoint,
  liftOutline,
  spaceEvenly,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily, type Vec2 } from '../../../kit';
import { createStar } from '../../construction/shapes';
import { addColumn, addColumnEnds } from '../parts/orders';
import type { Column } from '../parts/orders';

const PARTHENON_COLUMN: Column = { order: 'doric', height: 10.43, diameter: 1.9, isFluted: true };
const PANTHEON_COLUMN: Column = {
  order: 'corinthian',
  height: 14.15,
  diameter: 1.5,
  shaft: createFinish('#A59C96'),
};

function buildSolomonicColumn(model: Model): void {
  const turnCount = 5;
  const [bottom, top] = addColumnEnds(model, { order: 'corinthian', height: 4, diameter: 0.48 });
  const sections = spaceEvenly(41, 0, 1).map((level) =>
    liftOutline(
      createCircle({ radius: 0.17, center: getPolarPoint(0.06, level * turnCount * 360), segments: 8 }),
      interpolateValue(bottom, top, level),
    ),
  );
  addLoft(model, { sections, creaseAngle: 70, material: createFinish('#9C5F48', 'gloss') });
}

function buildEgyptianColumn(model: Model): void {
  const neckHeight = 5.4;
  const stone = asPrimary(FINISHES.sandstone);
  const shaft: Vec2[] = [
    [0.95, 0],
    [0.95, 0.25],
    [0.55, 0.25],
    [0.68, 0.9],
    [0.52, neckHeight],
  ];
  const papyrusBell: Vec2[] = [
    [0.55, 0],
    [0.66, 0.55],
    [0.9, 0.95],
    [1.2, 1.15],
  ];
  addLathe(model, { profile: shaft, material: stone });
  addLoft(model, {
    sections: papyrusBell.map(([radius, z]) =>
      liftOutline(createStar({ radius, innerRadius: radius * 0.9, pointCount: 12 }), neckHeight + z),
    ),
    material: FINISHES.teal,
  });
  addBox(model, { size: [1, 1, 0.45], position: [0, 0, neckHeight + 1.15], material: stone });
  [FINISHES.rust, FINISHES.navy, FINISHES.mustard, FINISHES.navy].forEach((material, index) =>
    addCylinder(model, {
      radius: 0.58,
      height: 0.14,
      position: [0, 0, neckHeight - 0.14 - index * 0.2],
      material,
    }),
  );
}

export const classicalColumns: ModelFamily = {
  kind: 'classical-column',
  category: 'architecture',
  traits: { ...TRAITS.architecture, obstacle: 'shaft', planStyle: 'cut' },
  name: { en: 'Classical columns', es: 'Columnas clásicas' },
  keywords: ['column', 'greek', 'roman', 'temple', 'columna', 'templo'],
  variants: [
    {
      id: 'column-doric',
      name: { en: 'Doric column', es: 'Columna dórica' },
      price: 48000,
      keywords: ['parthenon', 'partenón'],
      build: (model) => addColumn(model, PARTHENON_COLUMN),
    },
    {
      id: 'column-ionic',
      name: { en: 'Ionic column', es: 'Columna jónica' },
      price: 9500,
      build: (model) => addColumn(model, { order: 'ionic', height: 6, diameter: 0.72, isFluted: true }),
    },
    {
      id: 'column-corinthian',
      name: { en: 'Corinthian column', es: 'Columna corintia' },
      price: 72000,
      keywords: ['pantheon', 'panteón'],
      build: (model) => addColumn(model, PANTHEON_COLUMN),
    },
    {
      id: 'column-tuscan',
      name: { en: 'Tuscan column', es: 'Columna toscana' },
      price: 850,
      build: (model) => addColumn(model, { order: 'tuscan', height: 2.7, diameter: 0.36 }),
    },
    {
      id: 'column-solomonic',
      name: { en: 'Solomonic column', es: 'Columna salomónica' },
      price: 6800,
      build: buildSolomonicColumn,
    },
    {
      id: 'column-egyptian',
      name: { en: 'Egyptian column', es: 'Columna egipcia' },
      price: 16000,
      build: buildEgyptianColumn,
    },
  ],
};
