import {
  createCircle,
  createEllipse,
  createFinish,
  FINISHES,
  offsetOutline,
  smoothOutline,
  withTransform,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily, type Vec2 } from '../../../kit';
import { addFlag } from '../../construction/flags';
import { addMarkedSurface, TURF } from '../../construction/markedSurface';

const GREEN_OUTLINE: Vec2[] = [
  [3.2, 0.2],
  [2.2, 2],
  [0, 1.7],
  [-2.4, 2],
  [-3.2, 0],
  [-1.8, -1.9],
  [0.4, -2.1],
  [2.4, -1.6],
];
const HOLE: Vec2 = [-0.9, 0.4];
const FLAG_HEIGHT = 1.9;

function buildPuttingGreen(model: Model): void {
  const outline = smoothOutline(GREEN_OUTLINE, 4, true);
  const layers = [
    { shapes: [offsetOutline(outline, -0.4)], material: createFinish('#7DBB55') },
    { shapes: [createEllipse({ size: [1.9, 1.1], center: [1.4, -1] })], material: createFinish('#E8D6A6') },
    { shapes: [createCircle({ radius: 0.1, center: HOLE, segments: 10 })], material: FINISHES.black },
  ];
  addMarkedSurface(model, { outline, material: TURF, layers });
  withTransform(model, { position: [...HOLE, 0] }, () =>
    addFlag(model, { poleHeight: FLAG_HEIGHT, width: 0.6, material: FINISHES.red }),
  );
}

export const puttingGreens: ModelFamily = {
  kind: 'putting-green',
  category: 'sports',
  traits: TRAITS.playingField,
  name: { en: 'Putting greens', es: 'Greens de golf' },
  keywords: ['golf', 'minigolf'],
  variants: [
    {
      id: 'putting-green',
      name: { en: 'Putting green', es: 'Green de prácticas' },
      price: 5200,
      build: buildPuttingGreen,
    },
  ],
};
