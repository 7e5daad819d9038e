import { clampValue, toDegrees } from '@atrio/engine';
import {
  addBox,
  addFrontProfile,
  addLathe,
  addPrism,
  createArc,
  createEllipse,
  createFinish,
  createRectangle,
  FINISHES,
  getCellCenters,
  mirrorXY,
  offsetOutline,
  setGroundCut,
  withTransform,
} from '../../../kit';
import { TRAITS, type Finish, type Model, type ModelFamily, type Vec2 } from '../../../kit';
import { createArchCurve, createArchedWallOutline } from '../../construction/archCurves';
import { addRegion } from '../../construction/regions';
import { closePath, repeatAlongEdges } from '../../construction/shapes';
import { addPlatform, addSteps } from '../../construction/steps';
import { STONE_TRIM, TRAVERTINE } from '../parts/stonework';

/** Dimensions of the Colosseum. */
const FACADE_SIZE: Vec2 = [186.5, 153.5];
const INNER_WALL_SIZE: Vec2 = [164, 131];
const ARENA_SIZE: Vec2 = [87, 55];
const ARCADE_HEIGHTS = [10.5, 11.85, 11.6];
const ATTIC_HEIGHT = 14.05;
const BAY_COUNT = 80;
const WALL_THICKNESS = 2.4;
const CORNICE_HEIGHT = 1;
const PODIUM_HEIGHT = 4;
const SEATING_HEIGHT = 22;
const SEATING_TIER_COUNT = 14;
const SEATING_STEP_COUNT = 70;
const ROMAN_CONCRETE: Finish = { color: '#B8987A', material: 'matte', partVariation: 0.12 };

/** Adds one bay of the lowest `storyCount` stories. The fourth story is the attic. */
function addFacadeBay(model: Model, width: number, storyCount: number, material: Finish): void {
  let level = 0;
  [...ARCADE_HEIGHTS, ATTIC_HEIGHT].slice(0, storyCount).forEach((storyHeight, story) => {
    const height = storyHeight - CORNICE_HEIGHT;
    withTransform(model, { position: [0, 0, level] }, () => {
      if (story < ARCADE_HEIGHTS.length) {
        const opening = createArchCurve({
          shape: 'round',
          span: width * 0.62,
          springHeight: 5.2,
          segments: 3,
        });
        addFrontProfile(model, {
          outline: createArchedWallOutline({ width, height, opening }),
          depth: WALL_THICKNESS,
          material,
        });
      } else {
        addFrontProfile(model, {
          outline: createRectangle({ size: [width, height] }),
          holes: [createRectangle({ size: [1.7, 2.4] })],
          position: [0, 0, height / 2],
          depth: WALL_THICKNESS,
          material,
        });
      }
      addLathe(model, {
        profile: [
          [0.6, 0],
          [0.5, height],
        ],
        position: [width / 2, -WALL_THICKNESS / 2, 0],
        startAngle: 180,
        endAngle: 360,
        segments: 2,
        creaseAngle: 100,
        material: FINISHES.limestone,
      });
      addBox(model, {
        size: [width + 0.15, WALL_THICKNESS + 1.3, CORNICE_HEIGHT],
        position: [0, 0, height],
        material: STONE_TRIM,
      });
    });
    level += storyHeight;
  });
}

/** Adds an elliptical wall. Bay 0 is at +x, and bays count counter-clockwise. */
function addArcadedRing(
  model: Model,
  size: Vec2,
  getStoryCount: (bay: number) => number,
  material: Finish,
): void {
  repeatAlongEdges(model, closePath(createEllipse({ size, segments: BAY_COUNT })), (width, bay) =>
    addFacadeBay(model, width, getStoryCount(bay), material),
  );
}

function buildRuinedFacade(model: Model): void {
  const standingBayCount = BAY_COUNT / 2;
  const pavement = createEllipse({ size: FACADE_SIZE, segments: standingBayCount });
  addPrism(model, {
    outline: offsetOutline(pavement, 2),
    holes: [offsetOutline(pavement, -10)],
    height: 0.3,
    material: FINISHES.limestone,
  });
  addArcadedRing(
    model,
    FACADE_SIZE,
    (bay) => clampValue(Math.min(bay + 1, standingBayCount - bay), 0, 4),
    TRAVERTINE,
  );
  addArcadedRing(model, INNER_WALL_SIZE, (bay) => (bay < standingBayCount ? 0 : 2), ROMAN_CONCRETE);
}

/** Adds the seating in four quadrants, divided by three passages and a stair at the back. */
function buildSeating(model: Model): void {
  const passageHalfWidth = 2;
  const depth = (INNER_WALL_SIZE[1] - ARENA_SIZE[1]) / 2 - WALL_THICKNESS;
  const rise = (SEATING_HEIGHT - PODIUM_HEIGHT) / (SEATING_TIER_COUNT - 1);
  const createQuadrant = (offset: number): Vec2[] => {
    const [radiusX, radiusY] = ARENA_SIZE.map((length) => length / 2 + offset);
    const angles = {
      startAngle: toDegrees(Math.asin(passageHalfWidth / radiusY)),
      endAngle: toDegrees(Math.acos(passageHalfWidth / radiusX)),
    };
    return createArc({ ...angles, radius: 1, segments: 8 }).map(([x, y]) => [x * radiusX, y * radiusY]);
  };
  mirrorXY(model, () => {
    for (let tier = 0; tier < SEATING_TIER_COUNT; tier++) {
      const [front, back] = [tier, tier + 1].map((edge) =>
        createQuadrant((depth * edge) / SEATING_TIER_COUNT),
      );
      addPlatform(model, {
        outline: [...front, ...back.reverse()],
        top: PODIUM_HEIGHT + tier * rise,
        material: tier % 5 === 4 ? ROMAN_CONCRETE : TRAVERTINE,
      });
    }
  });
  addSteps(model, {
    width: 2 * passageHalfWidth,
    height: SEATING_HEIGHT,
    stepCount: SEATING_STEP_COUNT,
    tread: depth / SEATING_STEP_COUNT,
    position: [0, ARENA_SIZE[1] / 2 + depth, 0],
    material: FINISHES.limestone,
  });
}

/** Adds the arena: a timber floor over one half and the open walls of the hypogeum in the other. */
function buildArena(model: Model): void {
  const depth = 4;
  const [length, width] = ARENA_SIZE;
  const outline = createEllipse({ size: ARENA_SIZE, segments: 32 });
  addPrism(model, {
    outline: offsetOutline(outline, 0.6),
    holes: [offsetOutline(outline, -0.6)],
    height: depth + 0.1,
    position: [0, 0, -depth],
    material: TRAVERTINE,
  });
  addRegion(model, { region: outline, position: [0, 0, 0.5 - depth], material: createFinish('#6F7550') });
  addPlatform(model, {
    outline: outline.filter(([x]) => x < 1),
    bottom: -0.2,
    top: 0.25,
    material: createFinish('#DFC795'),
  });
  for (const y of getCellCenters(9, width - 6)) {
    const wallLength = (length / 2) * Math.sqrt(1 - ((2 * y) / width) ** 2);
    for (let x = 3; x + 2.5 < wallLength; x += 6)
      addBox(model, { size: [5, 1.4, depth - 0.2], position: [x, y, -depth], material: ROMAN_CONCRETE });
  }
  setGroundCut(model, { outline, depth });
}

function buildFacadeSection(model: Model): void {
  const bayWidth = 6.7;
  for (const x of getCellCenters(3, 3 * bayWidth))
    withTransform(model, { position: [x, 0, 0] }, () => addFacadeBay(model, bayWidth, 4, TRAVERTINE));
}

export const amphitheaters: ModelFamily = {
  kind: 'amphitheater',
  category: 'architecture',
  traits: TRAITS.architecture,
  name: { en: 'Amphitheatre', es: 'Anfiteatro' },
  keywords: ['colosseum', 'roman', 'coliseo', 'romano'],
  variants: [
    {
      id: 'amphitheater-facade',
      name: { en: 'Amphitheatre facade', es: 'Fachada de anfiteatro' },
      price: 96000000,
      build: (model) => addArcadedRing(model, FACADE_SIZE, () => 4, TRAVERTINE),
    },
    {
      id: 'amphitheater-facade-ruined',
      name: { en: 'Ruined amphitheatre facade', es: 'Fachada de anfiteatro en ruinas' },
      price: 64000000,
      build: buildRuinedFacade,
    },
    {
      id: 'amphitheater-facade-section',
      name: { en: 'Amphitheatre facade section', es: 'Tramo de fachada de anfiteatro' },
      price: 3600000,
      build: buildFacadeSection,
    },
    {
      id: 'amphitheater-seating',
      name: { en: 'Amphitheatre seating', es: 'Graderío de anfiteatro' },
      price: 48000000,
      build: buildSeating,
    },
    {
      id: 'amphitheater-arena',
      name: { en: 'Arena with hypogeum', es: 'Arena con hipogeo' },
      price: 5200000,
      build: buildArena,
    },
  ],
};
