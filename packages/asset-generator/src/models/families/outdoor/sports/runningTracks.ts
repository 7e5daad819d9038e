import {
  createArc,
  createFinish,
  createSymmetricOutline,
  spaceEvenly,
  TRAITS,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import {
  addMarkedSurface,
  createMarkings,
  createMowingStripes,
  LINE_PAINT,
  TURF,
} from '../../construction/markedSurface';
import {
  addSoccerEquipment,
  createSoccerMarkings,
  FIELD_LINE_WIDTH,
  SOCCER_FIELD_SIZE,
} from './parts/soccerField';

const STRAIGHT_LENGTH = 84.39;
const INNER_RADIUS = 36.5;
const LANE_WIDTH = 1.22;
const LANE_COUNT = 8;
const LANE_LINE_WIDTH = 0.12;

function createOval(radius: number): Vec2[] {
  const bend = createArc({
    radius,
    center: [STRAIGHT_LENGTH / 2, 0],
    startAngle: -90,
    endAngle: 90,
    segments: 20,
  });
  return createSymmetricOutline(bend);
}

function buildAthleticsTrack(model: Model): void {
  const outerRadius = INNER_RADIUS + LANE_COUNT * LANE_WIDTH;
  const laneLines = spaceEvenly(LANE_COUNT + 1, INNER_RADIUS, outerRadius).map((radius) => ({
    polygon: createOval(radius + LANE_LINE_WIDTH),
    holes: [createOval(radius)],
  }));
  const finishLine = createMarkings(
    [
      [
        [STRAIGHT_LENGTH / 2, -INNER_RADIUS],
        [STRAIGHT_LENGTH / 2, -outerRadius],
      ],
    ],
    FIELD_LINE_WIDTH,
  );
  const layers = [
    { shapes: [createOval(INNER_RADIUS)], material: { ...TURF, isBackground: true } },
    createMowingStripes(SOCCER_FIELD_SIZE),
    // All lane lines together exceed the point limit of a plan symbol.
    { shapes: laneLines.slice(1, LANE_COUNT), material: { ...LINE_PAINT, isBackground: true } },
    {
      shapes: [laneLines[0], laneLines[LANE_COUNT], ...finishLine, ...createSoccerMarkings()],
      material: LINE_PAINT,
    },
  ];
  addMarkedSurface(model, {
    outline: createOval(outerRadius + 1),
    material: createFinish('#B9523C'),
    layers,
  });
  addSoccerEquipment(model);
}

export const runningTracks: ModelFamily = {
  kind: 'running-track',
  category: 'sports',
  traits: TRAITS.playingField,
  name: { en: 'Running tracks', es: 'Pistas de atletismo' },
  keywords: ['athletics', 'stadium', 'olympic', 'estadio'],
  variants: [
    {
      id: 'track-athletics',
      name: { en: '400 m track with pitch', es: 'Pista de 400 m con campo' },
      price: 1100000,
      build: buildAthleticsTrack,
    },
  ],
};
