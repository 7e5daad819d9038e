import {
  addBox,
  asPrimary,
  createArc,
  FINISHES,
  mirrorX,
  spaceEvenly,
  TRAITS,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addAFrame } from '../parts/legs';
import { addDecal, addFlatShape, addFrame, addFrontRing, createUprightRectangle } from '../parts/panels';

function buildMenuBoard(model: Model): void {
  const width = 0.56;
  const height = 1;
  const lean = 13;
  const legHeight = 0.14;
  addAFrame(model, { height, lean }, () => {
    // Legs
    mirrorX(model, () =>
      addBox(model, {
        size: [0.045, 0.025, legHeight],
        position: [width / 2 - 0.0225, 0, 0],
        material: asPrimary(FINISHES.oak),
      }),
    );
    // Board
    addFrame(model, {
      outline: createUprightRectangle(width, height - legHeight),
      border: 0.045,
      depth: 0.025,
      position: [0, 0, legHeight],
      material: asPrimary(FINISHES.oak),
      panelMaterial: FINISHES.charcoal,
    });
    // Chalk cup
    addFlatShape(model, {
      outline: createArc({ radius: 0.09, startAngle: 180, endAngle: 360 }),
      position: [0, -0.003, 0.85],
      material: INDOOR_FINISHES.paper,
    });
    addFrontRing(model, {
      radius: 0.028,
      tubeRadius: 0.006,
      segments: 8,
      position: [0.1, 0, 0.815],
      material: INDOOR_FINISHES.paper,
    });
    for (const z of spaceEvenly(4, 0.3, 0.64)) {
      // Dish and price
      addDecal(model, { size: [0.25, 0.02], position: [-0.06, 0, z], material: INDOOR_FINISHES.paper });
      addDecal(model, { size: [0.06, 0.02], position: [0.15, 0, z], material: FINISHES.mustard });
    }
  });
}

export const menuBoards: ModelFamily = {
  kind: 'menu-board',
  category: 'office',
  traits: TRAITS.solidObject,
  name: { en: 'Menu board', es: 'Pizarra de menú' },
  keywords: ['café', 'sign', 'chalkboard', 'cartel', 'caballete'],
  variants: [
    {
      id: 'menu-board',
      name: { en: 'Menu board', es: 'Pizarra de menú' },
      price: 75,
      build: buildMenuBoard,
    },
  ],
};
