import {
  addBox,
  addCylinder,
  asPrimary,
  createRectangle,
  FINISHES,
  liftOutline,
  mirrorX,
  mirrorXY,
  TRAITS,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { addCabinet, addLowCabinet, type Compartment } from '../parts/cabinet';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addLoopLegs } from '../parts/legs';
import { addTableTop } from '../parts/tables';
import { addMonitor } from './computers';

const HEIGHT = 0.74;
const FRAME_HEIGHT = HEIGHT - 0.03;
const DRAWERS: Compartment[][] = [['drawer', 'drawer', { type: 'drawer', weight: 2 }]];

function buildPedestalDesk(model: Model): void {
  const width = 1.4;
  const depth = 0.68;
  addTableTop(model, {
    outline: createRectangle({ size: [width, depth] }),
    height: HEIGHT,
    material: asPrimary(FINISHES.oak),
  });
  addLoopLegs(model, {
    span: [width - 0.06, depth - 0.04],
    height: FRAME_HEIGHT,
    thickness: 0.035,
    material: FINISHES.blackMetal,
  });
  addCabinet(model, {
    size: [0.42, depth - 0.08, FRAME_HEIGHT],
    columns: DRAWERS,
    position: [0.43, 0, 0],
    material: FINISHES.white,
    plinthHeight: 0.05,
  });
}

function buildExecutiveDesk(model: Model): void {
  const width = 1.8;
  const depth = 0.85;
  const material = asPrimary(FINISHES.walnut);
  addTableTop(model, {
    outline: createRectangle({ size: [width, depth], radius: 0.03 }),
    height: HEIGHT + 0.02,
    thickness: 0.05,
    material,
  });
  addBox(model, {
    size: [0.9, 0.52, 0.003],
    position: [0, -0.08, HEIGHT + 0.02],
    material: INDOOR_FINISHES.forest,
  });
  addBox(model, { size: [0.9, 0.02, 0.5], position: [0, 0.34, FRAME_HEIGHT - 0.5], material });
  mirrorX(model, () =>
    addCabinet(model, {
      size: [0.48, depth - 0.08, FRAME_HEIGHT],
      columns: DRAWERS,
      position: [0.62, 0, 0],
      material,
      front: { profile: 'shaker', handle: { shape: 'cup', material: FINISHES.brass } },
      plinthHeight: 0.07,
    }),
  );
}

function buildCornerDesk(model: Model): void {
  const width = 1.6;
  const returnLength = 1.5;
  const depth = 0.62;
  const outline: Vec2[] = [
    [0, 0],
    [0, -returnLength],
    [depth, -returnLength],
    [depth, -depth - 0.2],
    [depth + 0.2, -depth],
    [width, -depth],
    [width, 0],
  ];
  const legPositions: Vec2[] = [
    [0.05, -0.05],
    [0.05, 0.05 - returnLength],
    [depth - 0.05, 0.05 - returnLength],
  ];
  addTableTop(model, { outline, height: HEIGHT, material: asPrimary(FINISHES.pine) });
  for (const position of liftOutline(legPositions, 0))
    addCylinder(model, {
      radius: 0.025,
      height: FRAME_HEIGHT,
      segments: 10,
      position,
      material: FINISHES.charcoal,
    });
  addCabinet(model, {
    size: [0.42, depth - 0.05, FRAME_HEIGHT],
    columns: DRAWERS,
    position: [width - 0.23, -depth / 2, 0],
    material: FINISHES.charcoal,
    front: { handle: { shape: 'bar', material: FINISHES.steel } },
    plinthHeight: 0.05,
  });
}

function buildStandingDesk(model: Model): void {
  const height = 1.08;
  const columnX = 0.52;
  addTableTop(model, {
    outline: createRectangle({ size: [1.4, 0.7], radius: 0.04 }),
    height,
    material: asPrimary(FINISHES.teak),
  });
  mirrorX(model, () => {
    // Foot
    addBox(model, {
      size: [0.08, 0.66, 0.03],
      position: [columnX, 0, 0],
      bevel: 0.01,
      material: FINISHES.charcoal,
    });
    // Telescopic column
    addBox(model, {
      size: [0.075, 0.075, 0.55],
      position: [columnX, 0, 0.03],
      bevel: 0.006,
      material: FINISHES.charcoal,
    });
    addBox(model, {
      size: [0.058, 0.058, height - 0.61],
      position: [columnX, 0, 0.58],
      material: FINISHES.steel,
    });
  });
  // Cross beam
  addBox(model, {
    size: [2 * columnX, 0.06, 0.05],
    position: [0, 0, height - 0.08],
    material: FINISHES.charcoal,
  });
  // Height control
  addBox(model, {
    size: [0.13, 0.05, 0.025],
    position: [0.5, -0.345, height - 0.055],
    bevel: 0.005,
    material: FINISHES.black,
  });
}

function buildBenchDesk(model: Model): void {
  const width = 2.8;
  const depth = 1.4;
  addTableTop(model, {
    outline: createRectangle({ size: [width, depth] }),
    height: HEIGHT,
    material: asPrimary(FINISHES.pine),
  });
  addLoopLegs(model, {
    span: [width - 0.08, depth - 0.06],
    height: FRAME_HEIGHT,
    thickness: 0.05,
    material: FINISHES.white,
  });
  mirrorX(model, () =>
    addBox(model, {
      size: [width / 2 - 0.06, 0.035, 0.36],
      position: [width / 4, 0, HEIGHT],
      bevel: 0.014,
      material: FINISHES.teal,
    }),
  );
  mirrorXY(model, () =>
    addMonitor(model, { position: [width / 4, -0.17, HEIGHT], material: FINISHES.charcoal }),
  );
}

export const desks: ModelFamily = {
  kind: 'desk',
  category: 'office',
  traits: TRAITS.solidObject,
  name: { en: 'Desk', es: 'Escritorio' },
  keywords: ['table', 'workstation', 'study', 'mesa de trabajo', 'despacho'],
  snapsToWall: true,
  variants: [
    {
      id: 'desk',
      name: { en: 'Office desk', es: 'Escritorio con cajonera' },
      price: 340,
      build: buildPedestalDesk,
    },
    {
      id: 'desk-writing',
      name: { en: 'Writing desk', es: 'Escritorio nórdico' },
      price: 280,
      build: (model) =>
        addLowCabinet(model, {
          size: [1.15, 0.55, HEIGHT],
          columns: [['drawer'], ['open'], ['drawer']],
          material: asPrimary(FINISHES.teak),
          front: { material: FINISHES.cream, handle: { shape: 'knob', material: FINISHES.brass } },
          legs: { shape: 'hairpin', height: 0.61, material: FINISHES.blackMetal },
        }),
    },
    {
      id: 'desk-executive',
      name: { en: 'Executive desk', es: 'Mesa de dirección' },
      price: 1400,
      snapsToWall: false,
      build: buildExecutiveDesk,
    },
    {
      id: 'desk-corner',
      name: { en: 'Corner desk', es: 'Escritorio en L' },
      price: 460,
      build: buildCornerDesk,
    },
    {
      id: 'desk-standing',
      name: { en: 'Standing desk', es: 'Escritorio elevable' },
      price: 560,
      build: buildStandingDesk,
    },
    {
      id: 'desk-bench',
      name: { en: '4-person bench desk', es: 'Mesa de trabajo de 4 puestos' },
      price: 2300,
      snapsToWall: false,
      build: buildBenchDesk,
    },
  ],
};
