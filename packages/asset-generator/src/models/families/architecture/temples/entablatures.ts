import {
  addBox,
  addLathe,
  addPrism,
  createRectangle,
  getCellCenters,
  mirrorY,
  spaceEvenly,
  TRAITS,
  withTransform,
  type Finish,
  type Model,
  type ModelFamily,
  type Vec2,
  type Vec3,
} from '../../../kit';
import { closePath, repeatAlongEdges } from '../../construction/shapes';
import { addEntablatureBeam, createEntablatureSection } from '../parts/orders';
import { addMolding, GILDING, MARBLE, STONE_TRIM, TEMPLE_BLUE, TEMPLE_RED } from '../parts/stonework';
import { addPeristyle, PANTHEON_PORTICO_PLAN, PARTHENON_PLAN } from './templeContext';

const HEIGHT = 3.3;
const TRIGLYPH_SPACING = 2.15;
const TRIGLYPH_WIDTH = 0.85;
const FRIEZE = { bottom: HEIGHT * 0.41, height: HEIGHT * 0.4 };

function addEntablatureRing(
  model: Model,
  size: Vec2,
  thickness: number,
  addOrnament: (sideLength: number) => void,
): void {
  const outline = createRectangle({ size });
  addMolding(model, { outline, profile: createEntablatureSection(HEIGHT, thickness), material: MARBLE });
  repeatAlongEdges(model, closePath(outline), addOrnament);
}

function addTriglyph(model: Model, x: number): void {
  const groovedFace = spaceEvenly(7, -TRIGLYPH_WIDTH / 2, TRIGLYPH_WIDTH / 2).map((faceX, index): Vec2 => [
    faceX,
    index % 2 === 0 ? -0.08 : -0.22,
  ]);
  addPrism(model, {
    outline: [...groovedFace, [0, 0.1]],
    height: FRIEZE.height,
    position: [x, 0, FRIEZE.bottom],
    material: TEMPLE_BLUE,
  });
  // Regula
  addBox(model, {
    size: [TRIGLYPH_WIDTH, 0.2, 0.14],
    position: [x, 0, FRIEZE.bottom - 0.28],
    material: TEMPLE_BLUE,
  });
}

function addBoss(model: Model, x: number, material: Finish): void {
  addLathe(model, {
    profile: [
      [0.44, 0],
      [0, 0.2],
    ],
    segments: 8,
    position: [x, -0.04, FRIEZE.bottom + FRIEZE.height / 2],
    rotation: [90, 0, 0],
    creaseAngle: 90,
    material,
  });
}

function addFriezeBand(model: Model, length: number, material: Finish): void {
  addBox(model, { size: [length, 0.1, FRIEZE.height], position: [0, 0, FRIEZE.bottom], material });
}

function addDoricFrieze(model: Model, length: number): void {
  const metopeCount = Math.round(length / TRIGLYPH_SPACING);
  const span = length - TRIGLYPH_WIDTH;
  addFriezeBand(model, length, TEMPLE_RED);
  for (const x of spaceEvenly(metopeCount + 1, -span / 2, span / 2)) addTriglyph(model, x);
  for (const x of getCellCenters(metopeCount, span)) addBoss(model, x, MARBLE);
}

function addDentils(model: Model, length: number, height: number): void {
  const size = height * 0.13;
  for (const x of getCellCenters(Math.round(length / size / 2.4), length)) {
    addBox(model, { size: [size, size * 2.4, size], position: [x, 0, height * 0.69], material: STONE_TRIM });
  }
}

function addCorinthianFrieze(model: Model, length: number): void {
  addFriezeBand(model, length, STONE_TRIM);
  for (const x of getCellCenters(Math.round(length / 2), length)) addBoss(model, x, GILDING);
  addDentils(model, length, HEIGHT);
}

function buildStraightEntablature(model: Model): void {
  const size: Vec3 = [5, 0.7, 1.3];
  addEntablatureBeam(model, { size });
  mirrorY(model, () =>
    withTransform(model, { position: [0, size[1] / 2, 0] }, () => addDentils(model, size[0], size[2])),
  );
}

export const entablatures: ModelFamily = {
  kind: 'entablature',
  category: 'architecture',
  traits: { ...TRAITS.architecture, planStyle: 'overhead' },
  name: { en: 'Entablatures', es: 'Entablamentos' },
  keywords: ['frieze', 'cornice', 'temple', 'friso', 'cornisa', 'templo'],
  variants: [
    {
      id: 'entablature-doric',
      name: { en: 'Doric temple entablature', es: 'Entablamento dórico de templo' },
      price: 1400000,
      keywords: ['parthenon', 'partenón'],
      thumbnail: {
        azimuth: 16,
        altitude: 14,
        addContext: (model) => addPeristyle(model, { size: PARTHENON_PLAN, top: 0 }),
      },
      build: (model) =>
        addEntablatureRing(model, PARTHENON_PLAN, 1.8, (length) => addDoricFrieze(model, length)),
    },
    {
      id: 'entablature-corinthian',
      name: { en: 'Corinthian portico entablature', es: 'Entablamento corintio de pórtico' },
      price: 690000,
      keywords: ['pantheon', 'panteón'],
      thumbnail: {
        altitude: 16,
        addContext: (model) => addPeristyle(model, { size: PANTHEON_PORTICO_PLAN, top: 0 }),
      },
      build: (model) =>
        addEntablatureRing(model, PANTHEON_PORTICO_PLAN, 1.5, (length) => addCorinthianFrieze(model, length)),
    },
    {
      id: 'entablature-straight',
      name: { en: 'Straight entablature', es: 'Entablamento recto' },
      price: 7200,
      build: buildStraightEntablature,
    },
  ],
};
