import {
  addBeam,
  addBox,
  addCylinder,
  addRod,
  addTube,
  addWalkableSurface,
  asPrimary,
  createRectangle,
  FINISHES,
  getCellCenters,
  mirrorY,
  spaceEvenly,
} from '../../../kit';
import { TRAITS, type Finish, type Model, type ModelFamily, type Vec3 } from '../../../kit';
import { addCornerPosts } from '../../construction/carpentry';
import { addSteps } from '../../construction/steps';

const WIDTH = 1.2;
const PLANK_THICKNESS = 0.05;

/** Adds walkable planks along x. `getHeight` returns the height of the walking surface at x. */
function addPlanks(model: Model, length: number, getHeight: (x: number) => number): void {
  const plankCount = Math.round(length / 0.2);
  const pitch = length / plankCount;
  for (const x of getCellCenters(plankCount, length)) {
    const [start, end] = [x - pitch * 0.45, x + pitch * 0.45].map((edgeX): Vec3 => [
      edgeX,
      0,
      getHeight(edgeX) - PLANK_THICKNESS / 2,
    ]);
    addBeam(model, { start, end, width: WIDTH, height: PLANK_THICKNESS, material: asPrimary(FINISHES.oak) });
    addWalkableSurface(model, {
      outline: createRectangle({ size: [pitch, WIDTH], center: [x, 0] }),
      height: getHeight(x),
    });
  }
}

/** Adds a stringer, a handrail and the posts between them on both sides of the planks. */
function addSideRails(
  model: Model,
  options: {
    length: number;
    getHeight: (x: number) => number;
    postCount: number;
    radius: number;
    material: Finish;
  },
): void {
  const { length, getHeight, postCount, radius, material } = options;
  const railHeight = 0.9;
  const getPoint = (x: number, rise: number): Vec3 => [x, WIDTH / 2, getHeight(x) + rise];
  mirrorY(model, () => {
    for (const rise of [-PLANK_THICKNESS, railHeight / 2, railHeight])
      addTube(model, {
        path: spaceEvenly(11, -length / 2, length / 2).map((x) => getPoint(x, rise)),
        radius,
        segments: 4,
        material,
      });
    for (const x of spaceEvenly(postCount, -length / 2, length / 2))
      addRod(model, {
        start: getPoint(x, -0.1),
        end: getPoint(x, railHeight + 2 * radius),
        radius: radius * 1.1,
        segments: 5,
        material,
      });
  });
}

function buildArchedBridge(model: Model): void {
  const length = 4;
  const getHeight = (x: number): number => 0.1 + 0.5 * (1 - (x / (length / 2)) ** 2);
  addPlanks(model, length, getHeight);
  addSideRails(model, { length, getHeight, postCount: 5, radius: 0.05, material: FINISHES.red });
}

function buildRopeBridge(model: Model): void {
  const length = 6;
  const getHeight = (x: number): number => 0.1 + 0.3 * (x / (length / 2)) ** 2;
  addPlanks(model, length, getHeight);
  addSideRails(model, { length, getHeight, postCount: 13, radius: 0.018, material: FINISHES.rattan });
  addCornerPosts(model, { size: [length, WIDTH, 1.5], thickness: 0.14, material: FINISHES.walnut });
}

function buildJetty(model: Model): void {
  const length = 6;
  const height = 0.55;
  addPlanks(model, length, () => height);
  addSteps(model, {
    width: WIDTH,
    height: 0.37,
    position: [length / 2, 0, 0],
    rotation: [0, 0, 90],
    material: asPrimary(FINISHES.oak),
  });
  mirrorY(model, () => {
    addBox(model, {
      size: [length, 0.08, 0.16],
      position: [0, WIDTH / 2 - 0.06, height - 0.2],
      material: FINISHES.walnut,
    });
    for (const x of getCellCenters(4, length + 1.5))
      addCylinder(model, {
        radius: 0.1,
        height: 1,
        position: [x, WIDTH / 2 + 0.06, 0],
        bevel: 0.02,
        segments: 8,
        material: FINISHES.walnut,
      });
  });
}

export const footbridges: ModelFamily = {
  kind: 'footbridge',
  category: 'decks',
  traits: TRAITS.deck,
  name: { en: 'Footbridges', es: 'Pasarelas' },
  keywords: ['bridge', 'puente'],
  variants: [
    {
      id: 'bridge-arched',
      name: { en: 'Arched garden bridge', es: 'Puente de jardín' },
      price: 1400,
      build: buildArchedBridge,
    },
    {
      id: 'bridge-rope',
      name: { en: 'Rope bridge', es: 'Puente colgante' },
      price: 2200,
      keywords: ['treehouse'],
      build: buildRopeBridge,
    },
    {
      id: 'jetty',
      name: { en: 'Jetty', es: 'Embarcadero' },
      price: 3400,
      keywords: ['dock', 'pier', 'muelle'],
      build: buildJetty,
    },
  ],
};
