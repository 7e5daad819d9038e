import { addVectors, intersectShapes } from '@atrio/engine';
import {
  addLathe,
  addPolygon,
  addPrism,
  asPrimary,
  createArc,
  createCircle,
  createEllipse,
  createFinish,
  createRectangle,
  createSymmetricOutline,
  FINISHES,
  getCellCenters,
  getPolarPoint,
  liftOutline,
  mirrorX,
  mirrorXY,
  mirrorY,
  offsetOutline,
  smoothOutline,
  spaceEvenly,
  TRAITS,
  type Finish,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { createLobedOutline } from '../parts/outlines';

const PILE_HEIGHT = 0.012;

/** The height between stacked pattern layers, which must not be coplanar. */
const LAYER_HEIGHT = 0.002;

function addPile(model: Model, outline: readonly Vec2[], material: Finish): void {
  addPrism(model, { outline, height: PILE_HEIGHT, bevel: 0.004, material });
}

function addMotif(model: Model, outline: readonly Vec2[], material: Finish, layer: number = 1): void {
  addPolygon(model, { points: liftOutline(outline, PILE_HEIGHT + layer * LAYER_HEIGHT), material });
}

function addFringes(model: Model, [width, depth]: Vec2): void {
  const length = 0.07;
  mirrorX(model, () => {
    for (const y of getCellCenters(Math.round(depth / 0.06), depth)) {
      addPolygon(model, {
        points: liftOutline(
          createRectangle({ size: [length, 0.03], center: [(width + length) / 2 - 0.005, y] }),
          PILE_HEIGHT / 2,
        ),
        material: FINISHES.linen,
      });
    }
  });
}

function createDiamond([width, depth]: Vec2, center: Vec2 = [0, 0]): Vec2[] {
  return createEllipse({ size: [width, depth], center, segments: 4 });
}

function buildMedallionRug(model: Model): void {
  const size: Vec2 = [2.4, 1.7];
  const outline = createRectangle({ size });
  addPile(model, outline, FINISHES.navy);
  addFringes(model, size);
  addMotif(model, offsetOutline(outline, -0.2), FINISHES.cream);
  addMotif(model, offsetOutline(outline, -0.24), asPrimary(createFinish('#96372F')), 2);
  [FINISHES.cream, FINISHES.navy, FINISHES.mustard].forEach((material, index) =>
    addMotif(
      model,
      createLobedOutline({ radius: 0.42 - 0.13 * index, amplitude: 0.04, lobeCount: 8, pointsPerLobe: 4 }),
      material,
      3 + index,
    ),
  );
  mirrorY(model, () =>
    getCellCenters(11, 2.3).forEach((x) =>
      addMotif(model, createDiamond([0.15, 0.11], [x, 0.75]), INDOOR_FINISHES.sand),
    ),
  );
  mirrorX(model, () =>
    getCellCenters(6, 1.3).forEach((y) =>
      addMotif(model, createDiamond([0.11, 0.15], [1.1, y]), INDOOR_FINISHES.sand),
    ),
  );
  mirrorXY(model, () => addMotif(model, createDiamond([0.3, 0.24], [0.72, 0.42]), FINISHES.navy, 3));
}

function buildBerberRug(model: Model): void {
  const size: Vec2 = [3, 2];
  addPile(model, createRectangle({ size }), asPrimary(FINISHES.cream));
  addFringes(model, size);
  for (const x of getCellCenters(5, 2.9)) {
    for (const y of getCellCenters(4, 1.92)) {
      const diamond = createDiamond([0.58, 0.48], [x, y]);
      addPrism(model, {
        outline: diamond,
        holes: [offsetOutline(diamond, -0.022)],
        height: LAYER_HEIGHT,
        position: [0, 0, PILE_HEIGHT],
        material: FINISHES.charcoal,
      });
    }
  }
}

function buildJuteRug(model: Model): void {
  const radius = 0.8;
  const ringCount = 9;
  const ringWidth = radius / ringCount;
  for (let index = 0; index < ringCount; index++) {
    const outerRadius = radius - index * ringWidth;
    const profile: Vec2[] = [
      [outerRadius, 0],
      [outerRadius - 0.01, PILE_HEIGHT],
      [Math.max(0, outerRadius - ringWidth - 0.01), PILE_HEIGHT - LAYER_HEIGHT],
    ];
    addLathe(model, {
      profile,
      segments: 32,
      material: index % 3 === 1 ? FINISHES.cream : asPrimary(FINISHES.rattan),
    });
  }
}

function buildKilimRunner(model: Model): void {
  const size: Vec2 = [2.4, 0.75];
  addPile(model, createRectangle({ size }), asPrimary(FINISHES.rust));
  addFringes(model, size);
  for (const x of getCellCenters(4, 2)) {
    [FINISHES.cream, FINISHES.teal, FINISHES.mustard].forEach((material, index) =>
      addMotif(model, createDiamond([0.48 - 0.15 * index, 0.62 - 0.2 * index], [x, 0]), material, index + 1),
    );
  }
  mirrorX(model, () =>
    [1.05, 1.13].forEach((x) =>
      addMotif(model, createRectangle({ size: [0.04, 0.74], center: [x, 0] }), FINISHES.navy),
    ),
  );
}

function buildAbstractRug(model: Model): void {
  addPile(model, createRectangle({ size: [2.3, 1.6], radius: 0.06 }), asPrimary(FINISHES.linen));
  addMotif(
    model,
    createArc({ radius: 0.7, center: [-0.35, -0.78], startAngle: 0, endAngle: 180, segments: 16 }),
    FINISHES.sage,
  );
  addMotif(model, createRectangle({ size: [0.55, 1.05], center: [0.75, 0.2] }), INDOOR_FINISHES.denim);
  addMotif(model, createCircle({ radius: 0.36, center: [0.3, 0.15] }), INDOOR_FINISHES.clay, 2);
  for (const y of spaceEvenly(4, 0.25, 0.61))
    addMotif(model, createRectangle({ size: [0.8, 0.04], center: [-0.6, y] }), FINISHES.charcoal);
}

function createBlotch(model: Model, { x, y, radius }: { x: number; y: number; radius: number }): Vec2[] {
  const corners = getCellCenters(11, 360).map((angle) =>
    addVectors([x, y], getPolarPoint(radius * model.random(0.6, 1.25), angle)),
  );
  return smoothOutline(corners, 2, true);
}

function buildHideRug(model: Model): void {
  const neck: Vec2[] = [
    [0, 0.8],
    [0.17, 0.78],
    [0.24, 0.6],
  ];
  const foreleg: Vec2[] = [
    [0.42, 0.56],
    [0.62, 0.64],
    [0.67, 0.5],
    [0.52, 0.32],
  ];
  const flank: Vec2[] = [
    [0.54, 0.1],
    [0.56, -0.12],
    [0.55, -0.32],
  ];
  const hindLeg: Vec2[] = [
    [0.72, -0.58],
    [0.64, -0.74],
    [0.42, -0.64],
  ];
  const tail: Vec2[] = [
    [0.22, -0.72],
    [0.07, -0.72],
    [0, -0.82],
  ];
  const outline = smoothOutline(
    createSymmetricOutline([...neck, ...foreleg, ...flank, ...hindLeg, ...tail]),
    2,
    true,
  );
  const patches = [
    { x: 0, y: 0.62, radius: 0.3 },
    { x: -0.36, y: 0.22, radius: 0.3 },
    { x: 0.3, y: 0.05, radius: 0.32 },
    { x: -0.2, y: -0.45, radius: 0.3 },
    { x: 0.52, y: -0.58, radius: 0.24 },
  ];
  const speckles = Array.from({ length: 14 }, () => ({
    x: model.random(-0.6, 0.6),
    y: model.random(-0.7, 0.6),
    radius: model.random(0.02, 0.055),
  }));
  const blotches = [...patches, ...speckles].map((blotch) => createBlotch(model, blotch));
  addPile(model, outline, FINISHES.cream);
  for (const { polygon } of intersectShapes(blotches, [outline]))
    addMotif(model, polygon, asPrimary(FINISHES.leather));
}

export const rugs: ModelFamily = {
  kind: 'rug',
  category: 'decor',
  traits: { ...TRAITS.passableObject, planStyle: 'bordered', planFill: 'carpet', primarySurface: 'textile' },
  name: { en: 'Rug', es: 'Alfombra' },
  keywords: ['carpet', 'mat', 'tapete'],
  variants: [
    {
      id: 'rug-medallion',
      name: { en: 'Medallion rug', es: 'Alfombra persa' },
      price: 520,
      keywords: ['persian'],
      build: buildMedallionRug,
    },
    {
      id: 'rug-berber',
      name: { en: 'Berber rug', es: 'Alfombra bereber' },
      price: 460,
      build: buildBerberRug,
    },
    {
      id: 'rug-abstract',
      name: { en: 'Abstract rug', es: 'Alfombra geométrica' },
      price: 280,
      build: buildAbstractRug,
    },
    {
      id: 'rug-round',
      name: { en: 'Round jute rug', es: 'Alfombra redonda de yute' },
      price: 140,
      build: buildJuteRug,
    },
    {
      id: 'rug-runner',
      name: { en: 'Kilim runner', es: 'Alfombra de pasillo' },
      price: 130,
      build: buildKilimRunner,
    },
    {
      id: 'rug-hide',
      name: { en: 'Cowhide rug', es: 'Alfombra de piel de vaca' },
      price: 260,
      footprint: { w: 1.44, d: 1.62, h: 0.014 },
      build: buildHideRug,
    },
  ],
};
