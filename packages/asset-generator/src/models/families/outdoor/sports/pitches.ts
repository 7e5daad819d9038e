import {
  addPrism,
  createArc,
  createCircle,
  createFinish,
  createRectangle,
  FINISHES,
  getCellCenters,
  getPolarPoint,
  offsetOutline,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily, type Vec2 } from '../../../kit';
import {
  addMarkedSurface,
  createCrossLine,
  createEndArea,
  createMarkings,
  createMowingStripes,
  LINE_PAINT,
  mirrorPaths,
  TURF,
} from '../../construction/markedSurface';
import { closePath, createRingSector } from '../../construction/shapes';
import { addGoal, addRugbyPosts, repeatAtFieldEnds } from './parts/fieldEquipment';
import {
  addSoccerEquipment,
  createSoccerMarkings,
  FIELD_LINE_WIDTH,
  SOCCER_FIELD_SIZE,
} from './parts/soccerField';

function buildSoccerPitch(model: Model): void {
  const layers = [
    createMowingStripes(SOCCER_FIELD_SIZE),
    { shapes: createSoccerMarkings(), material: LINE_PAINT },
  ];
  addMarkedSurface(model, { outline: createRectangle({ size: [115, 76] }), material: TURF, layers });
  addSoccerEquipment(model);
}

function buildFiveASidePitch(model: Model): void {
  const length = 36;
  const width = 18;
  const paths = [
    closePath(createRectangle({ size: [length, width] })),
    createCrossLine(0, width),
    closePath(createCircle({ radius: 3 })),
    ...mirrorPaths([
      createArc({ radius: 6, center: [length / 2, 0], startAngle: 90, endAngle: 270, segments: 14 }),
    ]),
  ];
  const layers = [
    createMowingStripes([length, width]),
    { shapes: createMarkings(paths, 0.14), material: LINE_PAINT },
  ];
  addMarkedSurface(model, {
    outline: createRectangle({ size: [length + 4, width + 3] }),
    material: TURF,
    layers,
  });
  repeatAtFieldEnds(model, length, () => addGoal(model, [3, 1, 2], FINISHES.white));
}

function buildRugbyPitch(model: Model): void {
  const length = 100;
  const width = 70;
  const inGoalDepth = 8;
  const lineDistances = [0, 10, length / 2 - 22, length / 2];
  const paths = [
    closePath(createRectangle({ size: [length + 2 * inGoalDepth, width] })),
    ...mirrorPaths(lineDistances.map((x) => createCrossLine(x, width))),
  ];
  const lineoutDashes = [5, 15, width - 15, width - 5].flatMap((distance) =>
    getCellCenters(10, length).map((x) =>
      createRectangle({ size: [5, FIELD_LINE_WIDTH], center: [x, distance - width / 2] }),
    ),
  );
  const layers = [
    createMowingStripes([length, width]),
    { shapes: lineoutDashes, material: LINE_PAINT },
    {
      shapes: mirrorPaths([createEndArea(length / 2 + inGoalDepth, [inGoalDepth, width])]),
      material: FINISHES.green,
    },
    { shapes: createMarkings(paths, FIELD_LINE_WIDTH), material: LINE_PAINT },
  ];
  addMarkedSurface(model, { outline: createRectangle({ size: [122, 76] }), material: TURF, layers });
  repeatAtFieldEnds(model, length, () => addRugbyPosts(model, FINISHES.white));
}

function buildBaseballField(model: Model): void {
  const fenceDistance = 61;
  const baseDistance = 18.3;
  const createSector = (radius: number): Vec2[] => [
    [0, 0],
    ...createArc({ radius, startAngle: 45, endAngle: 135, segments: 14 }),
  ];
  const bases: Vec2[] = [
    [0, 0],
    getPolarPoint(baseDistance, 45),
    [0, baseDistance * Math.SQRT2],
    getPolarPoint(baseDistance, 135),
  ];
  const clay = createFinish('#C48B56');
  const layers = [
    { shapes: [offsetOutline(createSector(29), 2)], material: clay },
    { shapes: [offsetOutline(bases, -1.2)], material: TURF },
    { shapes: [createCircle({ radius: 1.9, center: [0, 14] })], material: clay },
    {
      shapes: [
        ...createMarkings([closePath(createSector(fenceDistance))], FIELD_LINE_WIDTH),
        ...bases.map((center) => createCircle({ radius: 0.7, center, segments: 4 })),
      ],
      material: LINE_PAINT,
    },
  ];
  addMarkedSurface(model, { outline: offsetOutline(createSector(fenceDistance), 4), material: TURF, layers });
  addPrism(model, {
    outline: createRingSector({
      innerRadius: fenceDistance + 2,
      outerRadius: fenceDistance + 2.3,
      startAngle: 42,
      endAngle: 138,
      segments: 14,
    }),
    height: 2.2,
    material: FINISHES.navy,
  });
}

export const pitches: ModelFamily = {
  kind: 'pitch',
  category: 'sports',
  traits: TRAITS.playingField,
  name: { en: 'Pitches', es: 'Campos de juego' },
  keywords: ['field', 'stadium', 'campo', 'cancha', 'estadio'],
  variants: [
    {
      id: 'pitch-soccer',
      name: { en: 'Soccer pitch', es: 'Campo de fútbol' },
      price: 450000,
      keywords: ['football'],
      build: buildSoccerPitch,
    },
    {
      id: 'pitch-five-a-side',
      name: { en: 'Five-a-side pitch', es: 'Campo de fútbol 5' },
      price: 58000,
      keywords: ['football', 'soccer', 'futsal'],
      build: buildFiveASidePitch,
    },
    {
      id: 'pitch-rugby',
      name: { en: 'Rugby pitch', es: 'Campo de rugby' },
      price: 420000,
      build: buildRugbyPitch,
    },
    {
      id: 'pitch-baseball',
      name: { en: 'Youth baseball field', es: 'Campo de béisbol infantil' },
      price: 190000,
      build: buildBaseballField,
    },
  ],
};
