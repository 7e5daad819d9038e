import {
  addBox,
  createCircle,
  createFinish,
  smoothOutline,
  withTransform,
  type Model,
  type PartOptions,
  type Transform,
  type Vec2,
} from '../../../kit';
import { addFlatShape, createUprightRectangle } from './panels';

const BEZEL_WIDTH = 0.012;
const PICTURE_FINISHES = {
  sky: createFinish('#7DB4DD', 'gloss'),
  sun: createFinish('#FBE3A2', 'gloss'),
  mountains: createFinish('#456C9C', 'gloss'),
  hills: createFinish('#24466B', 'gloss'),
};

/** Ridge lines from right to left, as fractions of the picture's width and height. */
const MOUNTAIN_RIDGE: Vec2[] = [
  [0.5, 0.4],
  [0.3, 0.55],
  [0.12, 0.38],
  [-0.18, 0.72],
  [-0.5, 0.35],
];
const HILL_RIDGE: Vec2[] = [
  [0.5, 0.3],
  [0.2, 0.17],
  [-0.15, 0.3],
  [-0.5, 0.14],
];

/** Adds a flat mountain landscape that stands on `position` and faces the front. */
export function addLandscape(
  model: Model,
  options: Transform & { size: Vec2; finishes?: typeof PICTURE_FINISHES },
): void {
  const { size, finishes = PICTURE_FINISHES } = options;
  const [width, height] = size;
  const layerSpacing = 0.002;
  const createRidgeOutline = (ridge: Vec2[]): Vec2[] => [
    [-width / 2, 0],
    [width / 2, 0],
    ...ridge.map(([x, z]): Vec2 => [x * width, z * height]),
  ];
  const layers = [
    { outline: createUprightRectangle(width, height), material: finishes.sky },
    {
      outline: createCircle({ radius: 0.09 * height, center: [0.25 * width, 0.76 * height], segments: 12 }),
      material: finishes.sun,
    },
    { outline: createRidgeOutline(MOUNTAIN_RIDGE), material: finishes.mountains },
    { outline: createRidgeOutline(smoothOutline(HILL_RIDGE, 3)), material: finishes.hills },
  ];
  withTransform(model, options, () =>
    layers.forEach((layer, index) =>
      addFlatShape(model, { ...layer, position: [0, -layerSpacing * (index + 1), 0] }),
    ),
  );
}

/** Adds a flat display that stands on `position` and shows a picture. */
export function addScreen(model: Model, options: PartOptions & { size: Vec2; thickness?: number }): void {
  const { size, thickness = 0.03, material } = options;
  const [width, height] = size;
  withTransform(model, options, () => {
    addBox(model, { size: [width, thickness, height], bevel: thickness / 5, material });
    addLandscape(model, {
      size: [width - 2 * BEZEL_WIDTH, height - 2 * BEZEL_WIDTH],
      position: [0, -thickness / 2, BEZEL_WIDTH],
    });
  });
}
