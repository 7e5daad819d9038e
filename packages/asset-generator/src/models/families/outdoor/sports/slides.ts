import { interpolateValue } from '@atrio/engine';
import { MathUtils } from 'three';
import {
  addBox,
  addLoft,
  addTube,
  asPrimary,
  createRectangle,
  createSymmetricOutline,
  FINISHES,
  mirrorX,
  spaceEvenly,
  TRAITS,
  type Finish,
  type Model,
  type ModelFamily,
  type Vec2,
  type Vec3,
} from '../../../kit';
import { addCornerPosts, addLadder, addSlats } from '../../construction/carpentry';
import { addRailing } from '../../construction/railings';
import { addGableRoof } from '../../construction/roofing';

const CHUTE_SECTION: Vec2[] = createSymmetricOutline([
  [0.27, -0.03],
  [0.3, 0.13],
  [0.25, 0.13],
  [0.22, 0],
]);

/** Adds a chute that descends towards -y from `height` at y = `startY`. */
function addChute(
  model: Model,
  { height, startY }: { height: number; startY: number },
  material: Finish,
): void {
  const run = height * 1.8;
  const sections = spaceEvenly(11, 0, 1).map((ratio) => {
    const level = interpolateValue(height, 0.03, MathUtils.smoothstep(ratio, 0, 1));
    return CHUTE_SECTION.map(([x, z]): Vec3 => [x, startY - run * ratio, level + z]);
  });
  addLoft(model, { sections, material });
}

function buildSlide(model: Model): void {
  const height = 1.3;
  const handrail: Vec3[] = [
    [0.27, 0, 0],
    [0.27, 0, height + 0.4],
    [0.27, 0.2, height + 0.52],
    [0.27, 0.4, height + 0.4],
    [0.27, 0.4, height],
  ];
  addChute(model, { height, startY: 0 }, asPrimary(FINISHES.red));
  addBox(model, { size: [0.56, 0.42, 0.05], position: [0, 0.2, height - 0.05], material: FINISHES.mustard });
  addLadder(model, { height, run: -0.5, position: [0, 0.9, 0], material: FINISHES.blue });
  mirrorX(model, () => addTube(model, { path: handrail, radius: 0.025, material: FINISHES.blue }));
}

function buildPlayTower(model: Model): void {
  const size = 1.4;
  const deckHeight = 1.4;
  const eaveHeight = 2.8;
  const timber = asPrimary(FINISHES.oak);
  addCornerPosts(model, { size: [size, size, eaveHeight + 0.12], thickness: 0.1, material: timber });
  addSlats(model, {
    size: [size, size, 0.08],
    position: [0, 0, deckHeight - 0.08],
    count: 9,
    material: timber,
  });
  mirrorX(model, () => {
    for (const z of [deckHeight - 0.2, eaveHeight + 0.08]) {
      addBox(model, { size: [0.08, size, 0.12], position: [size / 2, 0, z], material: timber });
    }
  });
  addGableRoof(model, {
    size: [size + 0.5, size + 0.3, 0.65],
    position: [0, 0, eaveHeight],
    material: FINISHES.red,
  });
  addRailing(model, {
    path: createRectangle({ size: [size, size] }).slice(0, 3),
    style: 'bars',
    height: 0.75,
    position: [0, 0, deckHeight],
    material: timber,
  });
  addChute(model, { height: deckHeight, startY: 0.02 - size / 2 }, FINISHES.mustard);
  addLadder(model, {
    height: deckHeight,
    run: 0.6,
    position: [size / 2 + 0.6, 0, 0],
    rotation: [0, 0, 90],
    material: timber,
  });
}

export const slides: ModelFamily = {
  kind: 'slide',
  category: 'sports',
  traits: TRAITS.solidObject,
  name: { en: 'Slides', es: 'Toboganes' },
  keywords: ['playground', 'children', 'parque', 'niños', 'resbaladilla'],
  variants: [
    { id: 'slide-garden', name: { en: 'Slide', es: 'Tobogán' }, price: 280, build: buildSlide },
    {
      id: 'slide-play-tower',
      name: { en: 'Play tower with slide', es: 'Torre de juegos con tobogán' },
      price: 1250,
      build: buildPlayTower,
    },
  ],
};
