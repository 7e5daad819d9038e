import {
  addBeam,
  addBox,
  addCylinder,
  addTorus,
  addTube,
  asPrimary,
  FINISHES,
  getCellCenters,
  mirrorX,
  mirrorY,
  repeatRadially,
  setSurfaceHeight,
  withTransform,
} from '../../../kit';
import { TRAITS, type Finish, type Model, type ModelFamily } from '../../../kit';
import { addCornerPosts, addSlats } from '../../construction/carpentry';

const TOP_HEIGHT = 0.75;
const TOP_THICKNESS = 0.04;
const FRAME_HEIGHT = TOP_HEIGHT - TOP_THICKNESS;

function buildPicnicTable(model: Model): void {
  const length = 1.8;
  const timber = asPrimary(FINISHES.oak);
  addSlats(model, {
    size: [length, 0.75, TOP_THICKNESS],
    position: [0, 0, FRAME_HEIGHT],
    count: 5,
    coverage: 0.93,
    material: timber,
  });
  mirrorY(model, () =>
    addSlats(model, {
      size: [length, 0.28, TOP_THICKNESS],
      position: [0, 0.64, 0.42],
      count: 2,
      coverage: 0.93,
      material: timber,
    }),
  );
  mirrorX(model, () => {
    addBox(model, { size: [0.04, 1.52, 0.09], position: [0.68, 0, 0.33], material: timber });
    addBox(model, { size: [0.04, 0.72, 0.08], position: [0.68, 0, FRAME_HEIGHT - 0.08], material: timber });
    mirrorY(model, () =>
      addBeam(model, {
        start: [0.64, 0.58, 0.02],
        end: [0.64, 0.2, FRAME_HEIGHT - 0.02],
        width: 0.04,
        height: 0.09,
        material: timber,
      }),
    );
  });
  setSurfaceHeight(model, TOP_HEIGHT);
}

function buildBistroTable(model: Model): void {
  const paint = asPrimary(FINISHES.sage);
  addCylinder(model, {
    radius: 0.35,
    height: 0.025,
    position: [0, 0, TOP_HEIGHT - 0.025],
    bevel: 0.008,
    segments: 24,
    material: paint,
  });
  repeatRadially(model, 3, () =>
    addTube(model, {
      path: [
        [0.3, 0, 0.01],
        [0.12, 0, 0.2],
        [0.07, 0, 0.42],
        [0.24, 0, TOP_HEIGHT - 0.025],
      ],
      radius: 0.013,
      subdivisions: 3,
      material: paint,
    }),
  );
  addTorus(model, {
    radius: 0.075,
    tubeRadius: 0.01,
    position: [0, 0, 0.38],
    segments: 10,
    tubeSegments: 4,
    material: paint,
  });
  setSurfaceHeight(model, TOP_HEIGHT);
}

function addPatioChair(model: Model, material: Finish): void {
  addCornerPosts(model, { size: [0.44, 0.42, 0.43], thickness: 0.04, material });
  addBox(model, { size: [0.48, 0.46, 0.06], position: [0, 0, 0.42], bevel: 0.02, material: FINISHES.cream });
  mirrorX(model, () =>
    addBeam(model, { start: [0.22, 0.21, 0.42], end: [0.22, 0.28, 0.88], width: 0.035, material }),
  );
  addSlats(model, {
    size: [0.44, 0.3, 0.02],
    position: [0, 0.26, 0.72],
    rotation: [82, 0, 0],
    count: 3,
    coverage: 0.75,
    material,
  });
}

function buildDiningSet(model: Model): void {
  const length = 2;
  const width = 0.95;
  const teak = asPrimary(FINISHES.teak);
  addSlats(model, {
    size: [length, width, TOP_THICKNESS],
    position: [0, 0, FRAME_HEIGHT],
    count: 8,
    coverage: 0.93,
    material: teak,
  });
  addBox(model, {
    size: [length - 0.16, width - 0.12, 0.07],
    position: [0, 0, FRAME_HEIGHT - 0.07],
    material: teak,
  });
  addCornerPosts(model, {
    size: [length - 0.16, width - 0.12, FRAME_HEIGHT],
    thickness: 0.07,
    material: teak,
  });
  mirrorY(model, () => {
    for (const x of getCellCenters(3, length - 0.25))
      withTransform(model, { position: [x, width / 2 + 0.15, 0] }, () => addPatioChair(model, teak));
  });
  setSurfaceHeight(model, TOP_HEIGHT);
}

export const gardenTables: ModelFamily = {
  kind: 'garden-table',
  category: 'garden',
  traits: TRAITS.solidObject,
  name: { en: 'Garden tables', es: 'Mesas de jardín' },
  keywords: ['outdoor', 'patio', 'exterior', 'terraza'],
  variants: [
    {
      id: 'garden-table-picnic',
      name: { en: 'Picnic table', es: 'Mesa de pícnic' },
      price: 290,
      build: buildPicnicTable,
    },
    {
      id: 'garden-table-bistro',
      name: { en: 'Round garden table', es: 'Velador de jardín' },
      price: 120,
      build: buildBistroTable,
    },
    {
      id: 'garden-dining-set',
      name: { en: 'Patio dining set', es: 'Comedor de exterior' },
      price: 1650,
      build: buildDiningSet,
    },
  ],
};
