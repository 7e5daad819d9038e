import { addBeam, addSideProfile, createArc, createRectangle } from '../../../kit';
import { TRAITS, type Model, type ModelFamily } from '../../../kit';
import { addMasonry } from '../../construction/masonry';
import { addPinnacle } from '../parts/pinnacles';
import { CASTLE_STONE, STONE_TRIM } from '../parts/stonework';

const WIDTH = 0.9;

/** Adds a pier that steps back towards y = 0 in `stageCount` stages with sloping caps. */
function addSteppedPier(
  model: Model,
  options: { projection: number; height: number; stageCount: number },
): void {
  const { projection, height, stageCount } = options;
  const stageHeight = height / stageCount;
  const setback = projection / (stageCount + 1);
  for (let stage = 0; stage < stageCount; stage++) {
    const depth = projection - stage * setback;
    const capDepth = stage === stageCount - 1 ? depth : setback;
    const outline = createRectangle({ size: [WIDTH, depth], center: [0, -depth / 2] });
    addMasonry(model, {
      outline,
      height: stageHeight,
      position: [0, 0, stage * stageHeight],
      stoneSize: [0.7, 0.4],
      material: CASTLE_STONE,
    });
    addSideProfile(model, {
      outline: [
        [-depth - 0.08, 0],
        [capDepth - depth, 0],
        [capDepth - depth, capDepth * 1.2],
      ],
      width: WIDTH + 0.12,
      position: [0, 0, (stage + 1) * stageHeight],
      material: STONE_TRIM,
    });
  }
}

function buildFlyingButtress(model: Model): void {
  const span = 4.5;
  const pierHeight = 9;
  const soffit = createArc({ radius: span, center: [span, 5.8], startAngle: 180, endAngle: 90 });
  addSteppedPier(model, { projection: 2.6, height: pierHeight, stageCount: 3 });
  addSideProfile(model, {
    outline: [...soffit, [span, 12], [-0.05, pierHeight - 0.2]],
    width: WIDTH * 0.6,
    material: CASTLE_STONE,
  });
  addBeam(model, {
    start: [0, 0, pierHeight - 0.15],
    end: [0, span - 0.06, 12],
    width: WIDTH * 0.8,
    height: 0.18,
    material: STONE_TRIM,
  });
  addPinnacle(model, { width: WIDTH * 0.85, position: [0, -0.5, pierHeight] });
}

export const buttresses: ModelFamily = {
  kind: 'buttress',
  category: 'architecture',
  traits: TRAITS.architecture,
  name: { en: 'Buttresses', es: 'Contrafuertes' },
  keywords: ['gothic', 'church', 'gótico', 'iglesia'],
  snapsToWall: true,
  variants: [
    {
      id: 'buttress-stepped',
      name: { en: 'Stepped buttress', es: 'Contrafuerte escalonado' },
      price: 6200,
      build: (model) => addSteppedPier(model, { projection: 1.8, height: 4.8, stageCount: 3 }),
    },
    {
      id: 'buttress-flying',
      name: { en: 'Flying buttress', es: 'Arbotante' },
      price: 38000,
      build: buildFlyingButtress,
    },
  ],
};
