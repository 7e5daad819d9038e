import { rotatePoint } from '@atrio/engine';
import {
  addCylinder,
  addLathe,
  addLoft,
  addPrism,
  asPrimary,
  createArc,
  createCircle,
  createFinish,
  createRectangle,
  FINISHES,
  getCellCenters,
  liftOutline,
  offsetOutline,
  repeatRadially,
  smoothOutline,
  withTransform,
} from '../../../kit';
import type { Model, ModelFamily, Vec2 } from '../../../kit';
import { addRock } from '../../construction/masonry';
import { createStar } from '../../construction/shapes';
import { addBasin, WATER_LEVEL } from './parts/basin';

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

function addWaterLily(model: Model, [x, y]: Vec2): void {
  withTransform(model, { position: [x, y, WATER_LEVEL] }, () => {
    repeatRadially(model, 3, () => {
      const pad: Vec2[] = [
        [0, 0],
        ...createArc({ radius: model.random(0.12, 0.18), startAngle: 20, endAngle: 340 }),
      ];
      addPrism(model, {
        outline: pad,
        height: 0.025,
        position: [0.2, 0, 0],
        material: createFinish('#5C9C46'),
      });
    });
    addLoft(model, {
      sections: [0.03, 0.11].map((radius, index) =>
        liftOutline(createStar({ radius, innerRadius: radius / 2, pointCount: 7 }), index * 0.09),
      ),
      material: createFinish('#F4B6CE'),
    });
  });
}

function buildGardenPond(model: Model): void {
  const outline = smoothOutline(NATURAL_OUTLINE, 3, true);
  addBasin(model, { ...POND, outline, copingWidth: 0.3, coping: FINISHES.granite });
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
  addBasin(model, {
    ...POND,
    outline: [0, 90, 180, 270].flatMap((angle) => quadrant.map((point) => rotatePoint(point, angle))),
    copingWidth: 0.25,
  });
  for (const position of createCircle({ radius: 0.9, segments: 3 })) addWaterLily(model, position);
}

function buildReflectingPool(model: Model): void {
  const length = 20;
  addBasin(model, {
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
