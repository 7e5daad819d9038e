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
  mirrorX,
  mirrorY,
  offsetOutline,
  smoothOutline,
  spaceEvenly,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addMasonry } from '../../construction/masonry';
import { addFramedPanel } from '../../construction/panels';
import { addRailing } from '../../construction/railings';
import { closePath } from '../../construction/shapes';
import { addSteps } from '../../construction/steps';
import { CASTLE_STONE, createPolygonPlan, repeatOnFaces, VERMILION } from '../parts/stonework';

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

function buildVeranda(model: Model): void {
  const outline = createPolygonPlan(STORY_WIDTH + 1.6, 4);
  const floorThickness = 0.15;
  addPrism(model, {
    outline: offsetOutline(outline, 0.1),
    holes: [createPolygonPlan(STORY_WIDTH - 0.2, 4)],
    height: floorThickness,
    material: FINISHES.walnut,
  });
  addRailing(model, {
    path: closePath(outline),
    style: 'cross',
    height: 0.75,
    position: [0, 0, floorThickness],
    material: VERMILION,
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
    outline: createPolygonPlan(baseWidth, 4),
    height,
    taper: topWidth / baseWidth,
    stoneSize: [1.6, 0.75],
    material: CASTLE_STONE,
  });
  addWalkableSurface(model, { outline: createPolygonPlan(topWidth, 4), height });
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
