import { getDistance, getVectorAngle, subtractVectors } from '@atrio/engine';
import {
  addBox,
  addTorus,
  addWalkableSurface,
  asPrimary,
  createRectangle,
  FINISHES,
  getCellCenters,
  mirrorX,
  spaceEvenly,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { addSlats } from '../../construction/carpentry';
import { addPolygonalLathe } from '../../construction/roofing';
import { addCastleFront, buildMoat } from './moat';

const GATE_WIDTH = 3.6;

function buildDrawbridge(model: Model): void {
  const length = 7;
  const deckHeight = 0.2;
  const frameHeight = 5.5;
  addSlats(model, {
    size: [GATE_WIDTH, length, deckHeight],
    count: 20,
    coverage: 0.95,
    material: asPrimary(FINISHES.teak),
  });
  addWalkableSurface(model, { outline: createRectangle({ size: [GATE_WIDTH, length] }), height: deckHeight });
  addBox(model, {
    size: [GATE_WIDTH + 1.1, 0.4, 0.4],
    position: [0, length / 2 - 0.2, frameHeight],
    material: FINISHES.walnut,
  });
  mirrorX(model, () => {
    const edgeX = GATE_WIDTH / 2 - 0.15;
    const chainStart: Vec2 = [-length / 2 + 0.4, deckHeight];
    const chainEnd: Vec2 = [length / 2 - 0.3, frameHeight];
    const linkCount = 28;
    addBox(model, { size: [0.16, length, 0.04], position: [edgeX, 0, deckHeight], material: FINISHES.black });
    addBox(model, {
      size: [0.36, 0.36, frameHeight],
      position: [GATE_WIDTH / 2 + 0.18, length / 2 - 0.2, 0],
      material: FINISHES.walnut,
    });
    withTransform(
      model,
      {
        position: [edgeX, ...chainStart],
        rotation: [getVectorAngle(subtractVectors(chainEnd, chainStart)), 0, 0],
      },
      () =>
        spaceEvenly(linkCount, 0.1, getDistance(chainStart, chainEnd)).forEach((y, index) =>
          addTorus(model, {
            radius: 0.09,
            tubeRadius: 0.03,
            position: [0, y, 0],
            rotation: [0, index * 90, 0],
            scale: [1, 2, 1],
            segments: 4,
            tubeSegments: 3,
            creaseAngle: 180,
            material: FINISHES.black,
          }),
        ),
    );
  });
}

function buildPortcullis(model: Model): void {
  const height = 4.2;
  const spikeLength = 0.35;
  const iron = asPrimary(FINISHES.charcoal);
  for (const x of getCellCenters(8, GATE_WIDTH))
    addPolygonalLathe(model, {
      profile: [
        [0, 0],
        [0.06, spikeLength],
        [0.06, height],
        [0, height],
      ],
      sideCount: 4,
      position: [x, 0, 0],
      material: iron,
    });
  for (const z of spaceEvenly(8, 0.65, height - 0.3))
    addBox(model, { size: [GATE_WIDTH, 0.07, 0.11], position: [0, -0.06, z], material: iron });
}

export const castleEntrances: ModelFamily = {
  kind: 'castle-entrance',
  category: 'architecture',
  // The walker passes a lowered portcullis as it does a closed door.
  traits: { ...TRAITS.architecture, blocksWalker: false },
  name: { en: 'Drawbridges and moats', es: 'Puentes levadizos y fosos' },
  keywords: ['castle', 'medieval', 'castillo'],
  variants: [
    {
      id: 'drawbridge',
      name: { en: 'Drawbridge', es: 'Puente levadizo' },
      price: 36000,
      build: buildDrawbridge,
    },
    {
      id: 'portcullis',
      name: { en: 'Portcullis', es: 'Rastrillo de castillo' },
      price: 8500,
      build: buildPortcullis,
    },
    {
      id: 'moat',
      name: { en: 'Moat', es: 'Foso' },
      price: 42000,
      thumbnail: { azimuth: 22, altitude: 32, addContext: addCastleFront },
      build: buildMoat,
    },
  ],
};
