import { addCylinder, addLathe, asPrimary, createCircle, FINISHES, repeatRadially } from '../../../kit';
import { TRAITS, type Model, type ModelFamily, type Vec2 } from '../../../kit';
import { addGrille } from '../../construction/carpentry';
import { closePath, repeatAlongEdges } from '../../construction/shapes';

const RADIUS = 1.6;
const MAT_HEIGHT = 0.7;
const NET_HEIGHT = 1.6;
const POLE_COUNT = 8;

function buildTrampoline(model: Model): void {
  const padProfile: Vec2[] = [
    [RADIUS, -0.05],
    [RADIUS, 0.04],
    [RADIUS - 0.28, 0.04],
    [RADIUS - 0.28, 0],
  ];
  addCylinder(model, {
    radius: RADIUS - 0.02,
    height: 0.02,
    position: [0, 0, MAT_HEIGHT - 0.02],
    segments: 24,
    material: FINISHES.black,
  });
  addLathe(model, {
    profile: padProfile,
    position: [0, 0, MAT_HEIGHT],
    segments: 24,
    material: asPrimary(FINISHES.blue),
  });
  repeatRadially(model, POLE_COUNT, () =>
    addCylinder(model, {
      radius: 0.028,
      height: MAT_HEIGHT + NET_HEIGHT,
      position: [RADIUS, 0, 0],
      segments: 6,
      material: FINISHES.steel,
    }),
  );
  repeatAlongEdges(model, closePath(createCircle({ radius: RADIUS, segments: POLE_COUNT })), (length) =>
    addGrille(model, {
      size: [length, NET_HEIGHT],
      position: [0, 0, MAT_HEIGHT],
      spacing: 0.2,
      radius: 0.005,
      material: FINISHES.charcoal,
    }),
  );
}

export const trampolines: ModelFamily = {
  kind: 'trampoline',
  category: 'sports',
  traits: TRAITS.solidObject,
  name: { en: 'Trampolines', es: 'Camas elásticas' },
  keywords: ['jump', 'playground', 'saltar', 'trampolín'],
  variants: [
    {
      id: 'trampoline',
      name: { en: 'Trampoline with net', es: 'Cama elástica con red' },
      price: 380,
      build: buildTrampoline,
    },
  ],
};
