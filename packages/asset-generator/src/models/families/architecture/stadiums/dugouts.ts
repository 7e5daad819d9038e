import {
  addBox,
  addSurface,
  addTube,
  asPrimary,
  createArc,
  createRectangle,
  FINISHES,
  getCellCenters,
  spaceEvenly,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily, type Vec2 } from '../../../kit';
import { addPlatform } from '../../construction/steps';

const WIDTH = 5;
const SEAT_COUNT = 8;
const SHELL_PROFILE: Vec2[] = [
  [0.8, 0],
  ...createArc({ radius: 1.2, center: [-0.4, 0.9], startAngle: 0, endAngle: 105, segments: 6 }),
];

function buildDugout(model: Model): void {
  const frame = asPrimary(FINISHES.charcoal);
  addPlatform(model, {
    outline: createRectangle({ size: [WIDTH + 0.1, 1.7] }),
    top: 0.08,
    material: FINISHES.gray,
  });
  for (const x of spaceEvenly(5, -WIDTH / 2, WIDTH / 2))
    addTube(model, {
      path: SHELL_PROFILE.map(([y, z]) => [x, y, z]),
      radius: 0.04,
      segments: 4,
      material: frame,
    });
  addSurface(model, {
    segments: [1, SHELL_PROFILE.length - 1],
    getPoint: (u, v) => [(u - 0.5) * WIDTH, ...SHELL_PROFILE[Math.round(v * (SHELL_PROFILE.length - 1))]],
    material: FINISHES.glass,
  });
  addBox(model, { size: [WIDTH - 0.2, 0.2, 0.42], position: [0, 0.4, 0], material: frame });
  for (const x of getCellCenters(SEAT_COUNT, WIDTH - 0.2)) {
    addBox(model, { size: [0.5, 0.46, 0.1], position: [x, 0.3, 0.42], bevel: 0.04, material: FINISHES.red });
    addBox(model, {
      size: [0.5, 0.1, 0.62],
      position: [x, 0.53, 0.48],
      rotation: [-8, 0, 0],
      bevel: 0.04,
      material: FINISHES.red,
    });
  }
}

export const dugouts: ModelFamily = {
  kind: 'dugout',
  category: 'architecture',
  traits: TRAITS.architecture,
  name: { en: 'Dugouts', es: 'Banquillos' },
  keywords: ['stadium', 'team bench', 'estadio', 'suplentes'],
  variants: [{ id: 'dugout', name: { en: 'Team dugout', es: 'Banquillo' }, price: 5800, build: buildDugout }],
};
