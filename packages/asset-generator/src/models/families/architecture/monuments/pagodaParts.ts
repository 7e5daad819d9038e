import {
  addBox,
  addCylinder,
  addFrontProfile,
  addLathe,
  addPrism,
  addSphere,
  addWalkableSurface,
  createFinish,
  createRectangle,
  createSymmetricOutline,
  FINISHES,
  getCellCenters,
  mirrorX,
  mirrorY,
  smoothOutline,
  spaceEvenly,
  TRAITS,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { addSlats } from '../../construction/carpentry';
import { addMasonry } from '../../construction/masonry';
import { addFramedPanel } from '../../construction/panels';
import { addPointedRoof } from '../../construction/roofing';
import { addSteps } from '../../construction/steps';
import { CASTLE_STONE, createPolygonPlan, GILDING, repeatOnFaces, VERMILION } from '../parts/stonework';

/** Proportions follow the five-story pagoda of Hōryū-ji. */
const STORY_WIDTH = 6.4;
const STORY_HEIGHT = 3;

function buildStory(model: Model): void {
  const bayWidth = STORY_WIDTH / 3;
  const bracketLevel = STORY_HEIGHT - 0.66;
  addBox(model, {
    size: [STORY_WIDTH - 0.1, STORY_WIDTH - 0.1, STORY_HEIGHT - 0.05],
    material: FINISHES.cream,
  });
  repeatOnFaces(model, { count: 4, width: STORY_WIDTH }, () => {
    for (const z of [0, bracketLevel - 0.25])
      addBox(model, { size: [STORY_WIDTH, 0.2, 0.22], position: [0, 0, z], material: VERMILION });
    for (const x of spaceEvenly(3, -STORY_WIDTH / 2, bayWidth / 2)) {
      addCylinder(model, {
        radius: 0.2,
        height: bracketLevel,
        position: [x, 0, 0],
        segments: 8,
        material: VERMILION,
      });
      spaceEvenly(3, 0.5, 1.5).forEach((length, tier) => {
        for (const angle of [0, 90])
          addBox(model, {
            size: [length, 0.24, 0.22],
            position: [x, 0, bracketLevel + tier * 0.22],
            rotation: [0, 0, angle],
            material: VERMILION,
          });
      });
    }
    mirrorX(model, () => {
      addBox(model, { size: [0.8, 0.1, 1.85], position: [0.42, 0, 0.22], material: FINISHES.walnut });
      addFramedPanel(model, {
        outline: createRectangle({ size: [1.2, 1.1], center: [bayWidth, 1.3] }),
        frameWidth: 0.12,
        frame: VERMILION,
        material: FINISHES.green,
      });
    });
  });
}

/** Adds one side of the veranda's balustrade along x, without the post at its left end. */
function addBalustrade(model: Model, length: number): void {
  const bayCount = 4;
  const postHeight = 0.58;
  const finialProfile: Vec2[] = [
    [0.1, 0],
    [0.05, 0.04],
    [0.1, 0.11],
    [0, 0.21],
  ];
  for (const z of [0, 0.26, 0.46])
    addBox(model, { size: [length, 0.1, 0.08], position: [0, 0, z], material: VERMILION });
  addBox(model, { size: [length, 0.03, 0.2], position: [0, 0, 0.07], material: FINISHES.cream });
  for (const x of getCellCenters(3 * bayCount, length))
    addBox(model, { size: [0.08, 0.07, 0.46], position: [x, 0, 0], material: VERMILION });
  for (const x of spaceEvenly(bayCount + 1, -length / 2, length / 2).slice(1)) {
    addCylinder(model, {
      radius: 0.09,
      height: postHeight,
      segments: 8,
      position: [x, 0, 0],
      material: VERMILION,
    });
    addLathe(model, {
      profile: finialProfile,
      segments: 8,
      creaseAngle: 100,
      position: [x, 0, postHeight],
      material: GILDING,
    });
  }
}

function buildVeranda(model: Model): void {
  const width = STORY_WIDTH + 1.8;
  const balustradeWidth = width - 0.2;
  const deckDepth = 1;
  const beamHeight = 0.1;
  const boardThickness = 0.05;
  addPrism(model, {
    outline: createPolygonPlan({ width, sideCount: 4 }),
    holes: [createPolygonPlan({ width: width - 2 * deckDepth, sideCount: 4 })],
    height: beamHeight,
    material: FINISHES.walnut,
  });
  repeatOnFaces(model, { count: 4, width: width - deckDepth, level: beamHeight }, () =>
    addSlats(model, {
      size: [deckDepth, width - deckDepth, boardThickness],
      count: 16,
      coverage: 0.93,
      position: [deckDepth / 2, 0, 0],
      rotation: [0, 0, 90],
      material: FINISHES.oak,
    }),
  );
  repeatOnFaces(model, { count: 4, width: balustradeWidth, level: beamHeight + boardThickness }, () =>
    addBalustrade(model, balustradeWidth),
  );
}

function addRoofedStory(model: Model): void {
  buildStory(model);
  addPointedRoof(model, {
    width: STORY_WIDTH + 2,
    rise: 2.6,
    sideCount: 4,
    flare: 1.6,
    position: [0, 0, STORY_HEIGHT],
    material: FINISHES.slate,
  });
}

function buildSorin(model: Model): void {
  const height = 9.7;
  const ringCount = 9;
  const bronze = createFinish('#B08F48', 'primary');
  const flame = createSymmetricOutline(
    smoothOutline(
      [
        [0, 0],
        [0.45, 0.35],
        [0.3, 1],
        [0, 1.7],
      ],
      2,
    ),
  );
  addBox(model, { size: [1.5, 1.5, 0.6], bevel: 0.05, material: bronze });
  addLathe(model, {
    profile: [
      [0.62, 0.6],
      [0.5, 1],
      [0.15, 1.25],
      [0.6, 1.6],
      [0.1, 1.6],
      [0.06, height - 0.2],
    ],
    segments: 10,
    creaseAngle: 60,
    material: bronze,
  });
  spaceEvenly(ringCount, 2.1, 6.6).forEach((z, index) =>
    addCylinder(model, {
      radius: 0.62 - index * 0.03,
      height: 0.17,
      position: [0, 0, z],
      segments: 12,
      material: bronze,
    }),
  );
  for (const angle of [0, 90])
    addFrontProfile(model, {
      outline: flame,
      depth: 0.04,
      position: [0, 0, 7.1],
      rotation: [0, 0, angle],
      material: bronze,
    });
  for (const z of [height - 0.65, height - 0.18])
    addSphere(model, { radius: 0.18, position: [0, 0, z], segments: 8, material: bronze });
}

function buildCastleBase(model: Model): void {
  const topWidth = 18;
  const baseWidth = 23;
  const height = 6;
  addMasonry(model, {
    outline: createPolygonPlan({ width: baseWidth, sideCount: 4 }),
    height,
    taper: topWidth / baseWidth,
    stoneSize: [1.6, 0.75],
    material: CASTLE_STONE,
  });
  addWalkableSurface(model, { outline: createPolygonPlan({ width: topWidth, sideCount: 4 }), height });
  mirrorY(model, () =>
    addSteps(model, {
      width: 3,
      height,
      stepCount: 28,
      tread: 0.28,
      position: [0, -topWidth / 2, 0],
      material: FINISHES.limestone,
    }),
  );
}

export const pagodaParts: ModelFamily = {
  kind: 'pagoda-part',
  category: 'architecture',
  traits: TRAITS.architecture,
  name: { en: 'Pagoda parts', es: 'Elementos de pagoda' },
  keywords: ['japanese', 'temple', 'japonés', 'templo'],
  variants: [
    {
      id: 'pagoda-story',
      name: { en: 'Pagoda storey', es: 'Cuerpo de pagoda' },
      price: 110000,
      build: buildStory,
    },
    {
      id: 'pagoda-veranda',
      name: { en: 'Pagoda veranda', es: 'Galería de pagoda' },
      price: 16000,
      thumbnail: { altitude: 16, addContext: addRoofedStory },
      build: buildVeranda,
    },
    {
      id: 'pagoda-finial',
      name: { en: 'Pagoda finial', es: 'Remate de pagoda' },
      price: 48000,
      keywords: ['sorin', 'spire'],
      build: buildSorin,
    },
    {
      id: 'japanese-castle-base',
      name: { en: 'Japanese castle base', es: 'Base de castillo japonés' },
      price: 640000,
      build: buildCastleBase,
    },
  ],
};
