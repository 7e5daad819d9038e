import {
  addBox,
  addCylinder,
  addLathe,
  addPolygon,
  addPrism,
  addRod,
  addSphere,
  asPrimary,
  createFinish,
  createRectangle,
  FINISHES,
  getCellCenters,
  liftOutline,
  mirrorY,
  offsetOutline,
  spaceEvenly,
  TRAITS,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { getCyclicFinish, INDOOR_FINISHES, TOY_FINISHES } from '../parts/indoorFinishes';
import { addLegs } from '../parts/legs';
import { addTable } from '../parts/tables';

const BAIZE = createFinish('#2E7D52');

function buildPoolTable(model: Model): void {
  const length = 2.5;
  const width = 1.4;
  const bedHeight = 0.76;
  const railWidth = 0.13;
  const ballRadius = 0.032;
  const outline = createRectangle({ size: [length, width], radius: 0.08 });
  const playingArea = createRectangle({ size: [length - 2 * railWidth, width - 2 * railWidth] });
  addLegs(model, {
    shape: 'turned',
    span: [length - 0.45, width - 0.35],
    height: 0.56,
    thickness: 0.2,
    material: asPrimary(FINISHES.walnut),
  });
  // Rails
  addPrism(model, {
    outline,
    holes: [playingArea],
    height: 0.25,
    bevel: 0.015,
    position: [0, 0, 0.55],
    material: asPrimary(FINISHES.walnut),
  });
  // Bed
  addPrism(model, {
    outline: offsetOutline(playingArea, 0.02),
    height: 0.2,
    position: [0, 0, bedHeight - 0.2],
    material: BAIZE,
  });
  // Pockets
  for (const x of spaceEvenly(3, railWidth - length / 2, length / 2 - railWidth)) {
    mirrorY(model, () =>
      addCylinder(model, {
        radius: 0.062,
        height: 0.044,
        segments: 10,
        position: [x, width / 2 - railWidth + 0.01, bedHeight],
        material: FINISHES.black,
      }),
    );
  }
  // Racked balls
  for (let row = 0; row < 4; row++) {
    getCellCenters(row + 1, 2 * ballRadius * (row + 1)).forEach((y, index) =>
      addSphere(model, {
        radius: ballRadius,
        segments: 6,
        position: [0.45 + 1.8 * ballRadius * row, y, bedHeight + ballRadius],
        material: getCyclicFinish(TOY_FINISHES, 2 * row + index),
      }),
    );
  }
  // Cue ball
  addSphere(model, {
    radius: ballRadius,
    segments: 6,
    position: [-0.5, 0, bedHeight + ballRadius],
    material: FINISHES.white,
  });
  // Cue
  addRod(model, {
    start: [-1, -0.42, bedHeight + 0.014],
    end: [0.35, -0.25, bedHeight + 0.008],
    radius: 0.015,
    endRadius: 0.007,
    material: FINISHES.pine,
  });
}

function buildFoosballTable(model: Model): void {
  const length = 1.4;
  const width = 0.76;
  const fieldHeight = 0.74;
  const rodHeight = 0.85;
  const outline = createRectangle({ size: [length, width] });
  const playerCounts = [1, 3, 4, 4, 3, 1];
  addLegs(model, {
    shape: 'square',
    span: [length - 0.16, width - 0.12],
    height: 0.62,
    thickness: 0.09,
    material: FINISHES.charcoal,
  });
  // Cabinet
  addPrism(model, {
    outline,
    holes: [offsetOutline(outline, -0.04)],
    height: 0.29,
    bevel: 0.006,
    position: [0, 0, 0.6],
    material: asPrimary(FINISHES.oak),
  });
  // Field
  addPrism(model, {
    outline: offsetOutline(outline, -0.03),
    height: 0.12,
    position: [0, 0, fieldHeight - 0.12],
    material: BAIZE,
  });
  getCellCenters(playerCounts.length, length - 0.14).forEach((x, index) => {
    const side = index % 2 === 0 ? 1 : -1;
    // Rod and grip
    addRod(model, {
      start: [x, -0.48, rodHeight],
      end: [x, 0.48, rodHeight],
      radius: 0.008,
      material: FINISHES.steel,
    });
    addRod(model, {
      start: [x, side * 0.46, rodHeight],
      end: [x, side * 0.58, rodHeight],
      radius: 0.02,
      material: FINISHES.black,
    });
    for (const y of getCellCenters(playerCounts[index], width - 0.14)) {
      // Player
      addBox(model, {
        size: [0.028, 0.042, 0.11],
        position: [x, y, rodHeight - 0.085],
        material: side > 0 ? FINISHES.red : FINISHES.blue,
      });
      addSphere(model, {
        radius: 0.018,
        segments: 5,
        position: [x, y, rodHeight + 0.04],
        material: FINISHES.blush,
      });
    }
  });
}

function buildChessTable(model: Model): void {
  const height = 0.72;
  const squareSize = 0.055;
  const squareCenters = getCellCenters(8, 8 * squareSize);
  const pieceProfile: Vec2[] = [
    [0.019, 0],
    [0.007, 0.6],
    [0.014, 0.8],
    [0, 1],
  ];
  addTable(model, {
    size: [0.6, 0.6, height],
    material: asPrimary(FINISHES.teak),
    legs: { shape: 'turned', thickness: 0.055, material: asPrimary(FINISHES.teak) },
    hasApron: true,
  });
  squareCenters.forEach((x, rank) =>
    squareCenters.forEach((y, file) => {
      const distanceFromEdge = Math.min(rank, 7 - rank);
      addPolygon(model, {
        points: liftOutline(
          createRectangle({ size: [squareSize, squareSize], center: [x, y] }),
          height + 0.002,
        ),
        material: (rank + file) % 2 === 0 ? FINISHES.cream : INDOOR_FINISHES.recess,
      });
      if (distanceFromEdge < 2)
        addLathe(model, {
          profile: pieceProfile,
          segments: 5,
          creaseAngle: 90,
          scale: [1, 1, distanceFromEdge === 0 ? 0.085 : 0.05],
          position: [x, y, height + 0.002],
          material: rank < 2 ? INDOOR_FINISHES.paper : FINISHES.black,
        });
    }),
  );
}

export const gameTables: ModelFamily = {
  kind: 'game-table',
  category: 'decor',
  traits: TRAITS.solidObject,
  name: { en: 'Game table', es: 'Mesa de juego' },
  keywords: ['games room', 'sala de juegos'],
  variants: [
    {
      id: 'pool-table',
      name: { en: 'Pool table', es: 'Mesa de billar' },
      price: 2600,
      keywords: ['billiards', 'snooker'],
      build: buildPoolTable,
    },
    {
      id: 'foosball-table',
      name: { en: 'Foosball table', es: 'Futbolín' },
      price: 540,
      keywords: ['table football', 'metegol', 'futbolito'],
      build: buildFoosballTable,
    },
    {
      id: 'chess-table',
      name: { en: 'Chess table', es: 'Mesa de ajedrez' },
      price: 320,
      build: buildChessTable,
    },
  ],
};
