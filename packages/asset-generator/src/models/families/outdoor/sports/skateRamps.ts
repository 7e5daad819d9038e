import {
  addRod,
  addSideProfile,
  addWalkableSurface,
  asPrimary,
  createArc,
  createRectangle,
  FINISHES,
  mirrorX,
  mirrorY,
  withTransform,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily, type Vec2 } from '../../../kit';
import { addRailing } from '../../construction/railings';
import { addPlatform } from '../../construction/steps';

const RAMP_WIDTH = 3;
const TRANSITION_RADIUS = 2;
const DECK_DEPTH = 0.9;
const BASE_THICKNESS = 0.05;

/** Adds a transition that starts at y = `startY` and rises to a railed deck towards +y. */
function addQuarterPipe(model: Model, startY: number): void {
  const transition = createArc({
    radius: TRANSITION_RADIUS,
    center: [startY, TRANSITION_RADIUS + BASE_THICKNESS],
    startAngle: -90,
    endAngle: -22,
  });
  const [lipY, height] = transition[transition.length - 1];
  const backY = lipY + DECK_DEPTH;
  const outline: Vec2[] = [[startY, 0], ...transition, [backY, height], [backY, 0]];
  addSideProfile(model, { outline, width: RAMP_WIDTH, material: asPrimary(FINISHES.pine) });
  mirrorX(model, () =>
    addSideProfile(model, {
      outline,
      width: 0.08,
      position: [RAMP_WIDTH / 2 + 0.04, 0, 0],
      material: FINISHES.teal,
    }),
  );
  addRod(model, {
    start: [-RAMP_WIDTH / 2, lipY, height],
    end: [RAMP_WIDTH / 2, lipY, height],
    radius: 0.04,
    material: FINISHES.steel,
  });
  addRailing(model, {
    path: [
      [-RAMP_WIDTH / 2, backY],
      [RAMP_WIDTH / 2, backY],
    ],
    style: 'bars',
    position: [0, -0.05, height],
    material: FINISHES.charcoal,
  });
  addWalkableSurface(model, {
    outline: createRectangle({ size: [RAMP_WIDTH, DECK_DEPTH], center: [0, backY - DECK_DEPTH / 2] }),
    height,
  });
}

function buildHalfPipe(model: Model): void {
  const flatLength = 2;
  withTransform(model, { rotation: [0, 0, 90] }, () => {
    addPlatform(model, {
      outline: createRectangle({ size: [RAMP_WIDTH, flatLength] }),
      top: BASE_THICKNESS,
      material: asPrimary(FINISHES.pine),
    });
    mirrorY(model, () => addQuarterPipe(model, flatLength / 2));
  });
}

export const skateRamps: ModelFamily = {
  kind: 'skate-ramp',
  category: 'sports',
  traits: TRAITS.passableObject,
  name: { en: 'Skate ramps', es: 'Rampas de skate' },
  keywords: ['skateboard', 'bmx', 'monopatín'],
  variants: [
    {
      id: 'skate-quarter-pipe',
      name: { en: 'Quarter pipe', es: 'Rampa de cuarto de tubo' },
      price: 1700,
      build: (model) => addQuarterPipe(model, 0),
    },
    {
      id: 'skate-half-pipe',
      name: { en: 'Half pipe', es: 'Rampa de medio tubo' },
      price: 4200,
      build: buildHalfPipe,
    },
  ],
};
