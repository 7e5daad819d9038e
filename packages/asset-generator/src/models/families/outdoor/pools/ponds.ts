import { rotatePoint } from '@atrio/engine';
import {
  addCylinder,
  addLathe,
  asPrimary,
  createArc,
  createCircle,
  createFinish,
  createRectangle,
  FINISHES,
  getCellCenters,
  offsetOutline,
  smoothOutline,
  TRAITS,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { addRock } from '../../construction/masonry';
import { addSunkenBasin } from './parts/basin';
import { addWaterLily } from './parts/waterLily';

const POND = { depth: 0.5, lining: createFinish('#47665A'), water: createFinish('#4C97A0', 'water') };
const NATURAL_OUTLINE: Vec2[] = [
  [2, 0],
  [1.3, 1.2],
  [-0.3, 1],
  [-1.7, 1.1],
  [-2, -0.2],
  [-0.8, -1.2],
  [1, -1.1],
];

function buildGardenPond(model: Model): void {
  const outline = smoothOutline(NATURAL_OUTLINE, 3, true);
  addSunkenBasin(model, { ...POND, outline, copingWidth: 0.3, coping: FINISHES.granite });
  for (const [x, y] of offsetOutline(outline, 0.16)) {
    addRock(model, {
      size: [model.random(0.5, 0.7), 0.45, model.random(0.16, 0.34)],
      position: [x, y, 0],
      material: asPrimary(FINISHES.granite),
    });
  }
  addWaterLily(model, [-0.9, 0.2]);
  addWaterLily(model, [0.8, 0.1]);
}

function buildLilyPond(model: Model): void {
  const lobe = createArc({ radius: 0.9, center: [1.2, 0], startAngle: -90, endAngle: 90, segments: 6 });
  const quadrant: Vec2[] = [...lobe, [1.2, 1.2]];
  addSunkenBasin(model, {
    ...POND,
    outline: [0, 90, 180, 270].flatMap((angle) => quadrant.map((point) => rotatePoint(point, angle))),
    copingWidth: 0.25,
  });
  for (const position of createCircle({ radius: 0.9, segments: 3 })) addWaterLily(model, position);
}

function buildReflectingPool(model: Model): void {
  const length = 20;
  addSunkenBasin(model, {
    outline: createRectangle({ size: [length, 4] }),
    depth: POND.depth,
    copingWidth: 0.7,
    coping: FINISHES.sandstone,
  });
  for (const x of getCellCenters(6, length)) {
    addCylinder(model, {
      radius: 0.22,
      topRadius: 0.1,
      height: POND.depth,
      position: [x, 0, -POND.depth],
      segments: 8,
      material: FINISHES.marble,
    });
    addLathe(model, {
      profile: [
        [0.03, 0],
        [0.06, 0.8],
        [0.14, 1],
        [0, 1.15],
      ],
      position: [x, 0, 0],
      segments: 6,
      creaseAngle: 90,
      material: createFinish('#DDF3FA'),
    });
  }
}

export const ponds: ModelFamily = {
  kind: 'pond',
  category: 'pools',
  traits: { ...TRAITS.pool, obstacle: 'none' },
  name: { en: 'Ponds', es: 'Estanques' },
  keywords: ['water', 'koi', 'lake', 'agua', 'lago'],
  variants: [
    {
      id: 'pond-garden',
      name: { en: 'Garden pond', es: 'Estanque de jardín' },
      price: 2600,
      build: buildGardenPond,
    },
    {
      id: 'pond-lily',
      name: { en: 'Formal lily pond', es: 'Estanque de nenúfares' },
      price: 5400,
      build: buildLilyPond,
    },
    {
      id: 'pond-reflecting',
      name: { en: 'Reflecting pool', es: 'Espejo de agua' },
      price: 34000,
      build: buildReflectingPool,
    },
  ],
};
