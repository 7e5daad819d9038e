import {
  addBox,
  createFinish,
  createRectangle,
  FINISHES,
  getCellCenters,
  mirrorX,
  mirrorY,
  spaceEvenly,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily } from '../../../kit';
import { addSlats } from '../../construction/carpentry';
import {
  addMarkedSurface,
  createCrossLine,
  createMarkings,
  LINE_PAINT,
  SURFACE_HEIGHT,
} from '../../construction/markedSurface';
import { addPlatform } from '../../construction/steps';
import { addPaving, createRunningBond } from './parts/paving';

const ASPHALT = createFinish('#55585D');
const CURB_WIDTH = 0.18;

function buildDriveway(model: Model): void {
  const width = 3.2;
  const length = 6;
  const outline = createRectangle({ size: [width, length] });
  addPaving(model, {
    outline,
    units: createRunningBond(outline, [0.53, 0.33], 0.025),
    material: FINISHES.granite,
  });
  mirrorX(model, () =>
    addSlats(model, {
      size: [CURB_WIDTH, length, 0.13],
      position: [(width + CURB_WIDTH) / 2, 0, 0],
      count: 8,
      coverage: 0.98,
      material: FINISHES.slate,
    }),
  );
}

function buildParkingBays(model: Model): void {
  const bayCount = 4;
  const width = bayCount * 2.5;
  const depth = 5;
  const lines = spaceEvenly(bayCount + 1, -width / 2, width / 2).map((x) => createCrossLine(x, depth));
  addMarkedSurface(model, {
    outline: createRectangle({ size: [width + 0.6, depth + 0.6] }),
    material: ASPHALT,
    layers: [{ shapes: createMarkings(lines, 0.12), material: LINE_PAINT }],
  });
  for (const x of getCellCenters(bayCount, width))
    addBox(model, {
      size: [1.6, 0.18, 0.12],
      position: [x, depth / 2 - 0.5, SURFACE_HEIGHT],
      bevel: 0.04,
      material: FINISHES.mustard,
    });
}

function buildStreet(model: Model): void {
  const length = 12;
  const roadWidth = 6.5;
  const sidewalkWidth = 1.5;
  const dashes = getCellCenters(3, length).map((x) => createRectangle({ size: [2, 0.16], center: [x, 0] }));
  addMarkedSurface(model, {
    outline: createRectangle({ size: [length, roadWidth] }),
    material: ASPHALT,
    layers: [{ shapes: dashes, material: LINE_PAINT }],
  });
  mirrorY(model, () => {
    for (const x of getCellCenters(8, length)) {
      addPlatform(model, {
        outline: createRectangle({
          size: [length / 8, sidewalkWidth],
          center: [x, (roadWidth + sidewalkWidth) / 2],
        }),
        top: 0.17,
        material: FINISHES.limestone,
      });
    }
  });
}

export const driveways: ModelFamily = {
  kind: 'driveway',
  category: 'decks',
  traits: { ...TRAITS.paving, groundFit: 'draped' },
  name: { en: 'Driveways and streets', es: 'Accesos y calles' },
  keywords: ['road', 'parking', 'car', 'calzada', 'aparcamiento', 'estacionamiento'],
  variants: [
    {
      id: 'driveway-paved',
      name: { en: 'Paved driveway', es: 'Acceso adoquinado' },
      price: 2600,
      build: buildDriveway,
    },
    {
      id: 'parking-bays',
      name: { en: 'Parking bays', es: 'Plazas de aparcamiento' },
      price: 4200,
      build: buildParkingBays,
    },
    {
      id: 'street-section',
      name: { en: 'Street with sidewalks', es: 'Calle con aceras' },
      price: 12000,
      build: buildStreet,
    },
  ],
};
