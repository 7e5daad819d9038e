import {
  addBox,
  addWalkableSurface,
  asPrimary,
  createEllipse,
  createRectangle,
  FINISHES,
  getCellCenters,
  mirrorX,
} from '../../../kit';
import { TRAITS, type Finish, type Model, type ModelFamily, type Vec2 } from '../../../kit';
import { addSlats } from '../../construction/carpentry';
import { createRingSector } from '../../construction/shapes';
import { addPlatform } from '../../construction/steps';
import { addPaving, createRadialBond, createRunningBond, PAVING_HEIGHT } from './parts/paving';

const PATH_WIDTH = 1.2;
const PATH_LENGTH = 4;
const STRAIGHT_OUTLINE = createRectangle({ size: [PATH_WIDTH, PATH_LENGTH] });

function addStraightPath(model: Model, unitSize: Vec2, material: Finish): void {
  addPaving(model, {
    outline: STRAIGHT_OUTLINE,
    units: createRunningBond(STRAIGHT_OUTLINE, unitSize, 0.018),
    material,
  });
}

function buildCurvedPath(model: Model): void {
  const radii = { innerRadius: 1.8, outerRadius: 1.8 + PATH_WIDTH };
  addPaving(model, {
    outline: createRingSector({ ...radii, startAngle: 0, endAngle: 90, segments: 10 }),
    units: createRadialBond({ ...radii, courseCount: 4, sweep: 90 }),
    material: FINISHES.limestone,
  });
}

function buildSteppingStones(model: Model): void {
  getCellCenters(6, PATH_LENGTH).forEach((y, index) => {
    const centerX = index % 2 === 0 ? -0.13 : 0.13;
    const outline = createEllipse({ size: [0.66, 0.5], segments: 8 }).map(([x, offsetY]): Vec2 => [
      centerX + x * model.random(0.85, 1.15),
      y + offsetY * model.random(0.85, 1.15),
    ]);
    addPlatform(model, { outline, top: PAVING_HEIGHT, bevel: 0.02, material: asPrimary(FINISHES.granite) });
  });
}

function buildBoardwalk(model: Model): void {
  const joistHeight = 0.1;
  const boardThickness = 0.04;
  mirrorX(model, () =>
    addBox(model, {
      size: [0.1, PATH_LENGTH, joistHeight],
      position: [PATH_WIDTH / 2 - 0.15, 0, 0],
      material: FINISHES.walnut,
    }),
  );
  addSlats(model, {
    size: [PATH_WIDTH, PATH_LENGTH, boardThickness],
    position: [0, 0, joistHeight],
    count: 22,
    material: asPrimary(FINISHES.oak),
  });
  addWalkableSurface(model, { outline: STRAIGHT_OUTLINE, height: joistHeight + boardThickness });
}

export const paths: ModelFamily = {
  kind: 'garden-path',
  category: 'decks',
  traits: { ...TRAITS.paving, groundFit: 'draped' },
  name: { en: 'Paths', es: 'Caminos' },
  keywords: ['path', 'walkway', 'paving', 'sendero', 'acera'],
  variants: [
    {
      id: 'path-slabs',
      name: { en: 'Slab path', es: 'Camino de losas' },
      price: 420,
      build: (model) => addStraightPath(model, [0.6, 0.5], FINISHES.limestone),
    },
    {
      id: 'path-brick',
      name: { en: 'Brick path', es: 'Camino de ladrillo' },
      price: 520,
      build: (model) => addStraightPath(model, [0.3, 0.16], FINISHES.brick),
    },
    {
      id: 'path-curved',
      name: { en: 'Curved path', es: 'Camino curvo' },
      price: 560,
      build: buildCurvedPath,
    },
    {
      id: 'path-stepping-stones',
      name: { en: 'Stepping stones', es: 'Paso japonés' },
      price: 150,
      build: buildSteppingStones,
    },
    {
      id: 'path-boardwalk',
      name: { en: 'Boardwalk', es: 'Pasarela de madera' },
      price: 480,
      build: buildBoardwalk,
    },
  ],
};
