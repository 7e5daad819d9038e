import { addTube, asPrimary, FINISHES, mirrorX, mirrorY } from '../../../kit';
import { TRAITS, type Finish, type Model, type ModelFamily, type Vec3 } from '../../../kit';
import { createArchCurve } from '../../construction/archCurves';
import { addCornerPosts, addGrille, addSlats } from '../../construction/carpentry';
import { addGableRoof } from '../../construction/roofing';
import { addVine } from './parts/vines';

const SPAN = 1.3;
const DEPTH = 0.6;
const POST_HEIGHT = 1.85;

function addLatticeSides(model: Model, material: Finish): void {
  mirrorX(model, () =>
    addGrille(model, {
      size: [DEPTH, POST_HEIGHT],
      position: [SPAN / 2, 0, 0],
      rotation: [0, 0, 90],
      spacing: 0.15,
      radius: 0.012,
      material,
    }),
  );
}

function buildRoseArch(model: Model): void {
  const iron = asPrimary(FINISHES.charcoal);
  const hoop = createArchCurve({ shape: 'round', span: SPAN, springHeight: POST_HEIGHT });
  mirrorY(model, () =>
    addTube(model, {
      path: hoop.map(([x, z]) => [x, DEPTH / 2, z]),
      radius: 0.02,
      segments: 4,
      material: iron,
    }),
  );
  addLatticeSides(model, iron);
  const stem: Vec3[] = [
    [SPAN / 2, 0, 0],
    [SPAN / 2, 0.15, 0.7],
    [SPAN / 2, -0.15, 1.4],
    [SPAN / 2 - 0.1, 0.1, 2.2],
    [0, -0.1, POST_HEIGHT + SPAN / 2],
  ];
  mirrorX(model, () =>
    addVine(model, { path: stem, spread: 0.26, leafCount: 300, leafLength: 0.11, blossomColor: '#E24A6E' }),
  );
}

function buildArborSeat(model: Model): void {
  const paint = asPrimary(FINISHES.sage);
  addCornerPosts(model, { size: [SPAN, DEPTH, POST_HEIGHT + 0.12], thickness: 0.07, material: paint });
  addLatticeSides(model, paint);
  addGrille(model, {
    size: [SPAN, POST_HEIGHT],
    position: [0, DEPTH / 2, 0],
    spacing: 0.15,
    radius: 0.012,
    material: paint,
  });
  addSlats(model, { size: [SPAN, DEPTH, 0.04], position: [0, 0, 0.42], count: 5, material: FINISHES.oak });
  addSlats(model, {
    size: [SPAN, 0.45, 0.03],
    position: [0, DEPTH / 2, 0.72],
    rotation: [90, 0, 0],
    count: 4,
    material: FINISHES.oak,
  });
  addGableRoof(model, {
    size: [SPAN + 0.35, DEPTH + 0.25, 0.45],
    position: [0, 0, POST_HEIGHT],
    thickness: 0.025,
    material: paint,
  });
}

export const arbors: ModelFamily = {
  kind: 'arbor',
  category: 'pergolas',
  traits: TRAITS.passableObject,
  name: { en: 'Arbors', es: 'Arcos de jardín' },
  keywords: ['arch', 'trellis', 'arco', 'celosía'],
  variants: [
    {
      id: 'arbor-rose-arch',
      name: { en: 'Rose arch', es: 'Arco de rosas' },
      price: 260,
      build: buildRoseArch,
    },
    {
      id: 'arbor-seat',
      name: { en: 'Arbor seat', es: 'Banco con celosía' },
      price: 540,
      build: buildArborSeat,
    },
  ],
};
