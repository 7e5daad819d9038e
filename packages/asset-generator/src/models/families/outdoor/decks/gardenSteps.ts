import { addSideProfile, asPrimary, createArc, FINISHES, mirrorX, spaceEvenly } from '../../../kit';
import { TRAITS, type Model, type ModelFamily, type Vec2 } from '../../../kit';
import { addPlatform, addSteps } from '../../construction/steps';

const STONE = asPrimary(FINISHES.limestone);

function buildStraightSteps(model: Model): void {
  const width = 1.6;
  const cheekWall: Vec2[] = [
    [0, 0],
    [0, 1.05],
    [-0.4, 1.05],
    [-1.6, 0.35],
    [-1.9, 0.35],
    [-1.9, 0],
  ];
  addSteps(model, { width, height: 0.85, tread: 0.35, material: STONE });
  mirrorX(model, () =>
    addSideProfile(model, {
      outline: cheekWall,
      width: 0.25,
      position: [width / 2 + 0.125, 0, 0],
      bevel: 0.02,
      material: FINISHES.brick,
    }),
  );
}

function buildHalfRoundSteps(model: Model): void {
  const riser = 0.16;
  spaceEvenly(3, 1.4, 0.75).forEach((radius, index) =>
    addPlatform(model, {
      outline: createArc({ radius, startAngle: 180, endAngle: 360, segments: 16 }),
      bottom: index * riser,
      top: (index + 1) * riser,
      bevel: 0.015,
      material: STONE,
    }),
  );
}

export const gardenSteps: ModelFamily = {
  kind: 'garden-steps',
  category: 'decks',
  traits: TRAITS.paving,
  name: { en: 'Garden steps', es: 'Escalones de jardín' },
  keywords: ['stairs', 'entrance', 'escalera', 'peldaños'],
  variants: [
    {
      id: 'steps-garden',
      name: { en: 'Garden steps', es: 'Escalinata de jardín' },
      price: 1300,
      build: buildStraightSteps,
    },
    {
      id: 'steps-half-round',
      name: { en: 'Half-round steps', es: 'Escalones semicirculares' },
      price: 950,
      snapsToWall: true,
      build: buildHalfRoundSteps,
    },
  ],
};
