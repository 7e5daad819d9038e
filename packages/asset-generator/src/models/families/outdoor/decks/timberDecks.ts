import {
  addBox,
  asPrimary,
  createCircle,
  createRectangle,
  createSymmetricOutline,
  FINISHES,
  mirrorX,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { addCornerPosts, addSlats } from '../../construction/carpentry';
import { addRailing } from '../../construction/railings';
import { addSteps } from '../../construction/steps';
import { addStrapRosette } from '../vegetation/parts/fronds';
import { addDecking } from './parts/paving';

const STEP_HEIGHT = 0.18;
const L_OUTLINE: Vec2[] = [
  [-3, 2.4],
  [3, 2.4],
  [3, -2.4],
  [0.5, -2.4],
  [0.5, 0],
  [-3, 0],
];

function buildTwoLevelDeck(model: Model): void {
  addDecking(
    model,
    createRectangle({ size: [5.4, 4.2], radius: 0.8, segments: 1 }),
    STEP_HEIGHT,
    FINISHES.oak,
  );
  addDecking(
    model,
    createRectangle({ size: [3.6, 2.7], center: [-0.6, 0.6], radius: 0.6, segments: 1 }),
    2 * STEP_HEIGHT,
    FINISHES.oak,
  );
}

function buildBenchDeck(model: Model): void {
  const size = 3.6;
  const seatHeight = 0.42;
  const timber = asPrimary(FINISHES.weatheredWood);
  addDecking(model, createRectangle({ size: [size, size] }), STEP_HEIGHT, timber);
  for (const angle of [0, 90]) {
    withTransform(model, { position: [0, 0, STEP_HEIGHT], rotation: [0, 0, angle] }, () => {
      addSlats(model, {
        size: [size - 1.1, 0.45, 0.05],
        position: [0, size / 2 - 0.28, seatHeight],
        count: 3,
        material: FINISHES.oak,
      });
      for (const x of [-1, 0, 1])
        addBox(model, {
          size: [0.08, 0.42, seatHeight],
          position: [x, size / 2 - 0.28, 0],
          material: timber,
        });
    });
  }
  for (const [x, y] of createRectangle({ size: [size - 0.56, size - 0.56] }).slice(0, 3)) {
    addBox(model, { size: [0.54, 0.54, 0.58], position: [x, y, STEP_HEIGHT], bevel: 0.02, material: timber });
    addStrapRosette(model, {
      origin: [x, y, STEP_HEIGHT + 0.56],
      count: 18,
      minElevation: 45,
      droop: 60,
      length: 0.65,
      width: 0.07,
      segments: 3,
      material: FINISHES.foliage,
    });
  }
}

function buildRaisedDeck(model: Model): void {
  const width = 4.8;
  const depth = 3.3;
  const height = 0.9;
  const stairWidth = 1.2;
  const timber = asPrimary(FINISHES.teak);
  const railingPath = createSymmetricOutline([
    [stairWidth / 2, -depth / 2 + 0.05],
    [width / 2 - 0.05, -depth / 2 + 0.05],
    [width / 2 - 0.05, depth / 2 - 0.05],
  ]);
  addDecking(model, createRectangle({ size: [width, depth] }), height);
  addCornerPosts(model, {
    size: [width - 0.2, depth - 0.2, height - 0.1],
    thickness: 0.14,
    material: timber,
  });
  addSteps(model, {
    width: stairWidth,
    height: height - STEP_HEIGHT,
    position: [0, -depth / 2, 0],
    material: timber,
  });
  mirrorX(model, () =>
    addRailing(model, {
      path: railingPath.slice(0, 3),
      style: 'bars',
      position: [0, 0, height],
      material: FINISHES.white,
    }),
  );
}

export const timberDecks: ModelFamily = {
  kind: 'timber-deck',
  category: 'decks',
  traits: { ...TRAITS.deck, groundFit: 'raised' },
  name: { en: 'Timber decks', es: 'Tarimas de madera' },
  keywords: ['deck', 'decking', 'terrace', 'terraza', 'entarimado'],
  variants: [
    {
      id: 'deck-rectangular',
      name: { en: 'Rectangular deck', es: 'Tarima rectangular' },
      price: 1900,
      build: (model) => addDecking(model, createRectangle({ size: [4.5, 3] }), STEP_HEIGHT),
    },
    {
      id: 'deck-l-shaped',
      name: { en: 'L-shaped deck', es: 'Tarima en L' },
      price: 2900,
      build: (model) => addDecking(model, L_OUTLINE, STEP_HEIGHT),
    },
    {
      id: 'deck-round',
      name: { en: 'Round deck', es: 'Tarima redonda' },
      price: 2100,
      build: (model) => addDecking(model, createCircle({ radius: 1.95, segments: 32 }), STEP_HEIGHT),
    },
    {
      id: 'deck-two-level',
      name: { en: 'Two-level deck', es: 'Tarima de dos niveles' },
      price: 4200,
      build: buildTwoLevelDeck,
    },
    {
      id: 'deck-with-benches',
      name: { en: 'Deck with benches', es: 'Tarima con bancos' },
      price: 3300,
      build: buildBenchDeck,
    },
    {
      id: 'deck-raised',
      name: { en: 'Raised deck', es: 'Terraza elevada' },
      price: 5800,
      traits: { groundFit: 'footed' },
      build: buildRaisedDeck,
    },
  ],
};
