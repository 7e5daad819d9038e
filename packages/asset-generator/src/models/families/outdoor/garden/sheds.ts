import {
  addBeam,
  addBox,
  addFrontProfile,
  asPrimary,
  createRectangle,
  FINISHES,
  mirrorX,
  mirrorXY,
  withTransform,
} from '../../../kit';
import { TRAITS, type Finish, type Model, type ModelFamily, type Vec3 } from '../../../kit';
import { createArchCurve } from '../../construction/archCurves';
import { addCornerPosts, addSlats } from '../../construction/carpentry';
import { addCasement, addFramedPanel } from '../../construction/panels';
import { addGableRoof } from '../../construction/roofing';
import { closePath, createGableOutline, repeatAlongEdges } from '../../construction/shapes';
import { addLogStack } from './parts/firewood';

const BOARD_WIDTH = 0.16;

/** Adds boarded walls and gables under a shingled roof whose ridge runs along y. */
function addBoardedHut(
  model: Model,
  options: { size: Vec3; rise: number; walls: Finish; roof: Finish },
): void {
  const {
    size: [width, depth, eaveHeight],
    rise,
    roof,
  } = options;
  const material = { ...asPrimary(options.walls), partVariation: 0.08 };
  const overhang = width * 0.08;
  const eaveDrop = (2 * overhang * rise) / width;
  addFrontProfile(model, { outline: createGableOutline({ width, eaveHeight, rise }), depth, material });
  repeatAlongEdges(model, closePath(createRectangle({ size: [width, depth] })), (length) =>
    addSlats(model, {
      size: [length, eaveHeight, 0.025],
      position: [0, 0, eaveHeight / 2],
      rotation: [90, 0, 0],
      count: Math.round(eaveHeight / BOARD_WIDTH),
      coverage: 0.9,
      material,
    }),
  );
  addCornerPosts(model, {
    size: [width, depth, eaveHeight - 0.02],
    thickness: 0.08,
    material: FINISHES.white,
  });
  addGableRoof(model, {
    size: [width + 2 * overhang, depth + 2 * overhang, rise + eaveDrop],
    position: [0, 0, eaveHeight - eaveDrop],
    thickness: width * 0.018,
    material: roof,
  });
}

function buildGardenShed(model: Model): void {
  const width = 2.4;
  const depth = 3;
  const door = createRectangle({ size: [0.9, 1.85], center: [0, 0.95] });
  addBoardedHut(model, { size: [width, depth, 2], rise: 0.7, walls: FINISHES.sage, roof: FINISHES.slate });
  withTransform(model, { position: [0, -depth / 2 - 0.03, 0] }, () => {
    addFramedPanel(model, {
      outline: door,
      frameWidth: 0.08,
      frame: FINISHES.white,
      material: FINISHES.green,
    });
    mirrorX(model, () =>
      addBeam(model, {
        start: [-0.38, -0.03, 0.12],
        end: [0.38, -0.03, 1.78],
        width: 0.03,
        height: 0.07,
        material: FINISHES.white,
      }),
    );
  });
  mirrorXY(model, () =>
    addCasement(model, { size: [0.7, 0.7], position: [width / 2 + 0.03, 0.6, 1], rotation: [0, 0, 90] }),
  );
}

function buildLogStore(model: Model): void {
  const width = 1.6;
  const depth = 0.6;
  const height = 1.4;
  const timber = asPrimary(FINISHES.weatheredWood);
  addCornerPosts(model, { size: [width, depth, height + 0.05], thickness: 0.07, material: timber });
  addBox(model, { size: [width, depth, 0.06], position: [0, 0, 0.06], material: timber });
  repeatAlongEdges(
    model,
    [[width / 2, -depth / 2], ...createRectangle({ size: [width, depth] }).slice(0, 3)],
    (length) =>
      addSlats(model, {
        size: [length, height, 0.02],
        position: [0, 0, height / 2 + 0.05],
        rotation: [90, 0, 0],
        count: 8,
        coverage: 0.75,
        material: timber,
      }),
  );
  addLogStack(model, { size: [width - 0.08, depth - 0.04, 1], position: [0, 0, 0.12] });
  addGableRoof(model, {
    size: [depth + 0.3, width + 0.25, 0.18],
    position: [0, 0, height - 0.02],
    rotation: [0, 0, 90],
    courseCount: 3,
    thickness: 0.025,
    material: FINISHES.slate,
  });
}

function buildDogHouse(model: Model): void {
  const depth = 1;
  addBoardedHut(model, { size: [0.8, depth, 0.62], rise: 0.3, walls: FINISHES.oak, roof: FINISHES.red });
  addFramedPanel(model, {
    outline: createArchCurve({ shape: 'round', span: 0.44, springHeight: 0.38 }),
    position: [0, -depth / 2 - 0.02, 0],
    frameWidth: 0.04,
    frame: FINISHES.white,
    material: FINISHES.black,
  });
}

export const sheds: ModelFamily = {
  kind: 'shed',
  category: 'garden',
  traits: { ...TRAITS.solidObject, groundFit: 'plinth' },
  name: { en: 'Sheds', es: 'Casetas' },
  keywords: ['storage', 'hut', 'cobertizo', 'almacén'],
  variants: [
    {
      id: 'shed-garden',
      name: { en: 'Garden shed', es: 'Caseta de jardín' },
      price: 2100,
      build: buildGardenShed,
    },
    { id: 'shed-log-store', name: { en: 'Log store', es: 'Leñera' }, price: 260, build: buildLogStore },
    {
      id: 'dog-house',
      name: { en: 'Dog house', es: 'Caseta para perro' },
      price: 170,
      keywords: ['kennel'],
      build: buildDogHouse,
    },
  ],
};
