import {
  addBox,
  createFinish,
  createRectangle,
  FINISHES,
  getCellCenters,
  mirrorX,
  mirrorY,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily, type Vec2 } from '../../../kit';
import { addGrille } from '../../construction/carpentry';
import {
  addMarkedSurface,
  createCrossLine,
  createMarkings,
  LINE_PAINT,
  mirrorPaths,
} from '../../construction/markedSurface';
import { closePath, repeatAlongEdges } from '../../construction/shapes';
import { addCourtNet } from './parts/fieldEquipment';

const LINE_WIDTH = 0.08;

function buildTennisCourt(model: Model): void {
  const length = 23.77;
  const singlesWidth = 8.23;
  const serviceDistance = 6.4;
  const doublesCourt = createRectangle({ size: [length, 10.97] });
  const paths = [
    doublesCourt,
    createRectangle({ size: [length, singlesWidth] }),
    ...getCellCenters(2, singlesWidth).map((y) =>
      createRectangle({ size: [2 * serviceDistance, singlesWidth / 2], center: [0, y] }),
    ),
  ];
  const layers = [
    { shapes: [doublesCourt], material: createFinish('#3D6FB0') },
    { shapes: createMarkings(paths.map(closePath), LINE_WIDTH * 1.25), material: LINE_PAINT },
  ];
  addMarkedSurface(model, {
    outline: createRectangle({ size: [34.8, 17.1] }),
    material: createFinish('#5B9463'),
    layers,
  });
  addCourtNet(model, { width: 12.8, bottom: 0, top: 1 });
}

function buildPadelCourt(model: Model): void {
  const length = 20;
  const width = 10;
  const serviceDistance = 6.95;
  const wallHeight = 3;
  const glassReturn = 4;
  const paths: Vec2[][] = [
    ...mirrorPaths([createCrossLine(serviceDistance, width)]),
    [
      [-serviceDistance, 0],
      [serviceDistance, 0],
    ],
  ];
  addMarkedSurface(model, {
    outline: createRectangle({ size: [length + 0.4, width + 0.4] }),
    material: createFinish('#2F68B8'),
    layers: [{ shapes: createMarkings(paths, LINE_WIDTH), material: LINE_PAINT }],
  });
  addCourtNet(model, { width, bottom: 0, top: 0.9 });
  const glassPath: Vec2[] = [
    [length / 2 - glassReturn, -width / 2],
    [length / 2, -width / 2],
    [length / 2, width / 2],
    [length / 2 - glassReturn, width / 2],
  ];
  mirrorX(model, () =>
    repeatAlongEdges(model, glassPath, (wallLength) => {
      addBox(model, { size: [wallLength, 0.02, wallHeight], material: FINISHES.glass });
      addGrille(model, {
        size: [wallLength, wallHeight],
        spacing: 2.1,
        radius: 0.07,
        material: FINISHES.charcoal,
      });
    }),
  );
  mirrorY(model, () =>
    addGrille(model, {
      size: [length - 2 * glassReturn, wallHeight],
      position: [0, width / 2, 0],
      spacing: 0.4,
      radius: 0.018,
      material: FINISHES.charcoal,
    }),
  );
}

function buildBadmintonCourt(model: Model): void {
  const length = 13.4;
  const width = 6.1;
  const shortServiceDistance = 1.98;
  const paths = [
    closePath(createRectangle({ size: [length, width] })),
    closePath(createRectangle({ size: [length, 5.18] })),
    ...mirrorPaths([
      createCrossLine(shortServiceDistance, width),
      createCrossLine(length / 2 - 0.76, width),
      [
        [shortServiceDistance, 0],
        [length / 2, 0],
      ],
    ]),
  ];
  addMarkedSurface(model, {
    outline: createRectangle({ size: [length + 2, width + 2] }),
    material: createFinish('#2F8A68'),
    layers: [{ shapes: createMarkings(paths, LINE_WIDTH * 0.75), material: LINE_PAINT }],
  });
  addCourtNet(model, { width, bottom: 0.79, top: 1.55 });
}

export const racketCourts: ModelFamily = {
  kind: 'racket-court',
  category: 'sports',
  traits: TRAITS.playingField,
  name: { en: 'Racket courts', es: 'Pistas de raqueta' },
  keywords: ['court', 'pista', 'cancha'],
  variants: [
    {
      id: 'court-tennis',
      name: { en: 'Tennis court', es: 'Pista de tenis' },
      price: 65000,
      build: buildTennisCourt,
    },
    {
      id: 'court-padel',
      name: { en: 'Padel court', es: 'Pista de pádel' },
      price: 38000,
      build: buildPadelCourt,
    },
    {
      id: 'court-badminton',
      name: { en: 'Badminton court', es: 'Pista de bádminton' },
      price: 12000,
      build: buildBadmintonCourt,
    },
  ],
};
