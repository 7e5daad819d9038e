import {
  addBox,
  asPrimary,
  createRectangle,
  FINISHES,
  getCellCenters,
  mirrorX,
  pickRandom,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
  type Transform,
  type Vec2,
} from '../../../kit';
import { INDOOR_FINISHES, TOY_FINISHES } from '../parts/indoorFinishes';
import { addLegs, addStarBase } from '../parts/legs';
import { addDecal, addFrame, addRail, addUprights, createUprightRectangle } from '../parts/panels';

/** Adds a bar chart whose base line is centered on `position`. */
function addBarChart(model: Model, options: Transform & { size: Vec2 }): void {
  const [width, height] = options.size;
  const barRatios = [0.35, 0.6, 0.5, 1];
  withTransform(model, options, () => {
    addDecal(model, { size: [width, 0.01], material: FINISHES.charcoal });
    getCellCenters(barRatios.length, width).forEach((x, index) =>
      addDecal(model, {
        size: [0.16 * width, barRatios[index] * height],
        position: [x, 0, (barRatios[index] * height) / 2 + 0.015],
        material: TOY_FINISHES[index],
      }),
    );
  });
}

function addNotes(model: Model, options: Transform & { size: Vec2; noteSize: number }): void {
  const { size, noteSize } = options;
  const [columnCount, rowCount] = size.map((length) => Math.floor(length / (1.35 * noteSize)));
  withTransform(model, options, () => {
    for (const x of getCellCenters(columnCount, size[0])) {
      for (const z of getCellCenters(rowCount, size[1])) {
        addDecal(model, {
          size: [noteSize, noteSize * model.random(0.85, 1.2)],
          position: [x, 0, z],
          rotation: [0, model.random(-9, 9), 0],
          material: pickRandom(model.random, [
            FINISHES.mustard,
            INDOOR_FINISHES.sky,
            FINISHES.blush,
            INDOOR_FINISHES.mint,
          ]),
        });
      }
    }
  });
}

function addWhiteboard(model: Model, options: Transform): void {
  withTransform(model, options, () => {
    addFrame(model, {
      outline: createUprightRectangle(1.5, 1),
      border: 0.025,
      depth: 0.025,
      material: asPrimary(FINISHES.steel),
      panelMaterial: FINISHES.ceramic,
    });
    addBox(model, {
      size: [0.6, 0.06, 0.015],
      position: [0, -0.035, 0],
      bevel: 0.004,
      material: asPrimary(FINISHES.steel),
    });
    addBarChart(model, { size: [0.6, 0.5], position: [-0.3, 0, 0.25] });
    addNotes(model, { size: [0.45, 0.45], noteSize: 0.1, position: [0.38, 0, 0.6] });
  });
}

function buildMobileWhiteboard(model: Model): void {
  const span = 1.54;
  const casterHeight = 0.07;
  addLegs(model, { shape: 'caster', span: [span, 0.5], height: casterHeight, material: FINISHES.steel });
  mirrorX(model, () =>
    addBox(model, {
      size: [0.04, 0.56, 0.03],
      position: [span / 2, 0, casterHeight],
      bevel: 0.006,
      material: FINISHES.charcoal,
    }),
  );
  addUprights(model, {
    count: 2,
    width: span,
    height: 1.5,
    radius: 0.022,
    position: [0, 0, casterHeight],
    material: FINISHES.charcoal,
  });
  addRail(model, { length: span, radius: 0.014, position: [0, 0, 0.35], material: FINISHES.charcoal });
  addWhiteboard(model, { position: [0, 0, 0.85] });
}

function buildFlipChart(model: Model): void {
  const boardBottom = 0.85;
  addStarBase(model, {
    radius: 0.34,
    height: boardBottom + 0.02,
    material: FINISHES.charcoal,
    hasCasters: true,
  });
  addFrame(model, {
    outline: createUprightRectangle(0.7, 1),
    border: 0.025,
    depth: 0.04,
    position: [0, 0, boardBottom],
    material: asPrimary(FINISHES.gray),
    panelMaterial: INDOOR_FINISHES.paper,
  });
  addBox(model, {
    size: [0.66, 0.05, 0.06],
    position: [0, -0.01, boardBottom + 0.93],
    bevel: 0.008,
    material: FINISHES.charcoal,
  });
  addBarChart(model, { size: [0.48, 0.5], position: [0, 0, boardBottom + 0.2] });
}

function buildCorkBoard(model: Model): void {
  addFrame(model, {
    outline: createRectangle({ size: [0.9, 0.6] }),
    border: 0.03,
    depth: 0.025,
    material: asPrimary(FINISHES.pine),
    panelMaterial: INDOOR_FINISHES.cork,
  });
  addNotes(model, { size: [0.78, 0.48], noteSize: 0.135 });
}

export const noticeBoards: ModelFamily = {
  kind: 'notice-board',
  category: 'office',
  traits: TRAITS.solidObject,
  name: { en: 'Board', es: 'Pizarra' },
  keywords: ['presentation', 'presentación', 'tablero'],
  variants: [
    {
      id: 'whiteboard',
      name: { en: 'Whiteboard', es: 'Pizarra blanca' },
      price: 90,
      mounting: { type: 'wall', elevation: 0.95 },
      build: (model) => addWhiteboard(model, {}),
    },
    {
      id: 'whiteboard-mobile',
      name: { en: 'Mobile whiteboard', es: 'Pizarra con ruedas' },
      price: 210,
      build: buildMobileWhiteboard,
    },
    {
      id: 'flip-chart',
      name: { en: 'Flip chart', es: 'Rotafolio' },
      price: 130,
      build: buildFlipChart,
    },
    {
      id: 'cork-board',
      name: { en: 'Cork board', es: 'Tablón de corcho' },
      price: 25,
      mounting: { type: 'wall', elevation: 1.2 },
      build: buildCorkBoard,
    },
  ],
};
