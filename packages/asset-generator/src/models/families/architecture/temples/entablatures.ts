import {
  addBox,
  createFinish,
  createRectangle,
  getCellCenters,
  mirrorY,
  spaceEvenly,
  withTransform,
} from '../../../kit';
import type { Model, ModelFamily, Vec2, Vec3 } from '../../../kit';
import { closePath, repeatAlongEdges } from '../../construction/shapes';
import { addEntablatureBeam, createEntablatureSection } from '../parts/orders';
import { addMolding, MARBLE, STONE_TRIM } from '../parts/stonework';

const HEIGHT = 3.3;
const PARTHENON_PLAN: Vec2 = [30.6, 69.2];
const PANTHEON_PORTICO_PLAN: Vec2 = [33.1, 15.5];
const TRIGLYPH_SPACING = 2.15;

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

function addTriglyphs(model: Model, length: number): void {
  const width = 0.85;
  const end = (length - width) / 2 - 0.1;
  for (const x of spaceEvenly(Math.round(length / TRIGLYPH_SPACING) + 1, -end, end)) {
    addBox(model, {
      size: [width, 0.36, HEIGHT * 0.4],
      position: [x, 0, HEIGHT * 0.41],
      material: createFinish('#9AA5AE'),
    });
  }
}

function addDentils(model: Model, length: number, height: number): void {
  const size = height * 0.13;
  for (const x of getCellCenters(Math.round(length / size / 2.4), length)) {
    addBox(model, { size: [size, size * 2.4, size], position: [x, 0, height * 0.69], material: STONE_TRIM });
  }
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
  name: { en: 'Entablatures', es: 'Entablamentos' },
  keywords: ['frieze', 'cornice', 'temple', 'friso', 'cornisa', 'templo'],
  variants: [
    {
      id: 'entablature-doric',
      name: { en: 'Doric temple entablature', es: 'Entablamento dórico de templo' },
      price: 1400000,
      keywords: ['parthenon', 'partenón'],
      build: (model) =>
        addEntablatureRing(model, PARTHENON_PLAN, 1.8, (length) => addTriglyphs(model, length)),
    },
    {
      id: 'entablature-corinthian',
      name: { en: 'Corinthian portico entablature', es: 'Entablamento corintio de pórtico' },
      price: 690000,
      keywords: ['pantheon', 'panteón'],
      build: (model) =>
        addEntablatureRing(model, PANTHEON_PORTICO_PLAN, 1.5, (length) => addDentils(model, length, HEIGHT)),
    },
    {
      id: 'entablature-straight',
      name: { en: 'Straight entablature', es: 'Entablamento recto' },
      price: 7200,
      build: buildStraightEntablature,
    },
  ],
};
