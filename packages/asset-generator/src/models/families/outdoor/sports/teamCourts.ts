import {
  createArc,
  createCircle,
  createFinish,
  createRectangle,
  FINISHES,
  offsetOutline,
  withTransform,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily, type Vec2 } from '../../../kit';
import {
  addMarkedSurface,
  createCrossLine,
  createEndArea,
  createMarkings,
  LINE_PAINT,
  mirrorPaths,
  SURFACE_HEIGHT,
} from '../../construction/markedSurface';
import { closePath } from '../../construction/shapes';
import { addBasketballPost, addCourtNet, repeatAtFieldEnds } from './parts/fieldEquipment';

const COURT_LENGTH = 28;
const COURT_WIDTH = 15;
const KEY_SIZE: Vec2 = [5.8, 4.9];
const BACKBOARD_INSET = 1.2;
const POST_REACH = 1.8;
const CIRCLE_RADIUS = 1.8;
const LINE_WIDTH = 0.09;

/** Returns the key, free-throw arc and three-point line at the end line `endX`. */
function createBasketMarkings(endX: number): Vec2[][] {
  const threePointArc = createArc({
    radius: 6.75,
    center: [endX - 1.575, 0],
    startAngle: 102,
    endAngle: 258,
    segments: 14,
  });
  const cornerY = threePointArc[0][1];
  return [
    createEndArea(endX, KEY_SIZE),
    createArc({ radius: CIRCLE_RADIUS, center: [endX - KEY_SIZE[0], 0], startAngle: 90, endAngle: 270 }),
    [[endX, cornerY], ...threePointArc, [endX, -cornerY]],
  ];
}

function buildBasketballCourt(model: Model): void {
  const court = createRectangle({ size: [COURT_LENGTH, COURT_WIDTH] });
  const centerCircle = createCircle({ radius: CIRCLE_RADIUS, segments: 16 });
  const paths = [
    closePath(court),
    closePath(centerCircle),
    createCrossLine(0, COURT_WIDTH),
    ...mirrorPaths(createBasketMarkings(COURT_LENGTH / 2)),
  ];
  const layers = [
    { shapes: [court], material: createFinish('#D39A55') },
    {
      shapes: [centerCircle, ...mirrorPaths([createEndArea(COURT_LENGTH / 2, KEY_SIZE)])],
      material: FINISHES.red,
    },
    { shapes: createMarkings(paths, LINE_WIDTH), material: LINE_PAINT },
  ];
  addMarkedSurface(model, { outline: offsetOutline(court, 2), material: FINISHES.navy, layers });
  repeatAtFieldEnds(model, COURT_LENGTH - 2 * BACKBOARD_INSET, () =>
    addBasketballPost(model, POST_REACH, FINISHES.gray),
  );
}

function buildHalfCourt(model: Model): void {
  const endX = 5.5;
  const court = createRectangle({ size: [2 * endX, COURT_WIDTH] });
  const layers = [
    { shapes: [createEndArea(endX, KEY_SIZE)], material: FINISHES.rust },
    {
      shapes: createMarkings([closePath(court), ...createBasketMarkings(endX)], LINE_WIDTH),
      material: LINE_PAINT,
    },
  ];
  withTransform(model, { rotation: [0, 0, 90] }, () =>
    addMarkedSurface(model, { outline: offsetOutline(court, 1), material: FINISHES.teal, layers }),
  );
  withTransform(model, { position: [0, endX - BACKBOARD_INSET, SURFACE_HEIGHT] }, () =>
    addBasketballPost(model, POST_REACH, FINISHES.gray),
  );
}

function buildBeachVolleyballCourt(model: Model): void {
  const court = createRectangle({ size: [16, 8] });
  addMarkedSurface(model, {
    outline: createRectangle({ size: [20, 12], radius: 1.5 }),
    material: createFinish('#E3CD9A'),
    layers: [{ shapes: createMarkings([closePath(court)], LINE_WIDTH), material: FINISHES.blue }],
  });
  addCourtNet(model, { width: 9.5, bottom: 1.43, top: 2.43 });
}

export const teamCourts: ModelFamily = {
  kind: 'team-court',
  category: 'sports',
  traits: TRAITS.playingField,
  name: { en: 'Basketball and volleyball', es: 'Baloncesto y voleibol' },
  keywords: ['court', 'pista', 'cancha'],
  variants: [
    {
      id: 'court-basketball',
      name: { en: 'Basketball court', es: 'Cancha de baloncesto' },
      price: 48000,
      build: buildBasketballCourt,
    },
    {
      id: 'court-basketball-half',
      name: { en: 'Basketball half court', es: 'Media cancha de baloncesto' },
      price: 19000,
      build: buildHalfCourt,
    },
    {
      id: 'court-beach-volleyball',
      name: { en: 'Beach volleyball court', es: 'Pista de vóley playa' },
      price: 16000,
      build: buildBeachVolleyballCourt,
    },
  ],
};
