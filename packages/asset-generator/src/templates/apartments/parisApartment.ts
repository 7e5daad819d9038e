import type { Point } from '@atrio/engine';

import type { FloorBuilder, Template, TemplateBuilder } from '../kit';
import { addApartmentBuilding, FACADE_BAY_HEIGHT } from './apartmentBuilding';

const WIDTH = 15;
const DEPTH = 10;
const CHAMFER = 2;
const FACADE_THICKNESS = 0.3;
const CORRIDOR = { south: 4.8, north: 6.3, west: 4, east: 11.8 };
const DINING_ROOM = [6, 10.4] as const;
const KITCHEN = [6.2, 9.6] as const;
const STREET_SIDE = [0, CORRIDOR.south] as const;
const COURT_SIDE = [CORRIDOR.north, DEPTH] as const;
const BALCONY_EDGE: Point[] = [
  [0, CORRIDOR.south],
  [-1.3, CORRIDOR.south],
  [-1.3, 1.45],
  [1.45, -1.3],
  [WIDTH, -1.3],
  [WIDTH, 0],
];
const FRENCH_DOOR = { width: 1.3, height: 2.5 };
const CURB_HEIGHT = 0.1;

function addRooms(floor: FloorBuilder): void {
  floor.addRooms({
    facade: { materialId: 'limestone', thickness: FACADE_THICKNESS },
    parapet: { height: CURB_HEIGHT, thickness: 0.15 },
    finishes: { floorMaterialId: 'oak-herringbone', wallPaintId: 'paint-cream' },
    rooms: [
      {
        kind: 'livingRoom',
        polygon: [
          [CHAMFER, 0],
          [DINING_ROOM[0], 0],
          [DINING_ROOM[0], CORRIDOR.south],
          [0, CORRIDOR.south],
          [0, CHAMFER],
        ],
      },
      { kind: 'diningRoom', x: DINING_ROOM, y: STREET_SIDE, wallPaintId: 'paint-sky' },
      { kind: 'mainBedroom', x: [DINING_ROOM[1], WIDTH], y: STREET_SIDE, wallPaintId: 'paint-blush' },
      {
        kind: 'office',
        name: { en: 'Library', es: 'Biblioteca' },
        x: [0, CORRIDOR.west],
        y: [CORRIDOR.south, DEPTH],
        wallPaintId: 'paint-forest',
      },
      {
        kind: 'hall',
        polygon: [
          [CORRIDOR.west, CORRIDOR.south],
          [CORRIDOR.east, CORRIDOR.south],
          [CORRIDOR.east, CORRIDOR.north],
          [KITCHEN[0], CORRIDOR.north],
          [KITCHEN[0], DEPTH],
          [CORRIDOR.west, DEPTH],
        ],
      },
      { kind: 'kitchen', x: KITCHEN, y: COURT_SIDE, floorMaterialId: 'checker-tile' },
      {
        kind: 'bathroom',
        x: [KITCHEN[1], CORRIDOR.east],
        y: COURT_SIDE,
        floorMaterialId: 'marble-carrara',
        wallPaintId: 'subway-white',
      },
      {
        kind: 'childBedroom',
        x: [CORRIDOR.east, WIDTH],
        y: [CORRIDOR.south, DEPTH],
        wallPaintId: 'paint-lavender',
      },
      {
        kind: 'balcony',
        polygon: [...BALCONY_EDGE, [CHAMFER, 0], [0, CHAMFER]],
        floorMaterialId: 'travertine',
      },
    ],
  });
}

function addOpenings(floor: FloorBuilder): void {
  floor.addOpenings('door-double', { x: 5.1, y: DEPTH, width: 1.4, height: 2.4 });
  floor.addOpenings('door-french', { x: [4, 8.2, 12.4], y: 0, ...FRENCH_DOOR });
  floor.addOpenings('window-casement', {
    points: [
      [CHAMFER / 2, CHAMFER / 2],
      [0, 3.4],
      [0, 7.4],
    ],
    sill: 0.5,
    height: 2,
  });
  floor.addOpenings('window-casement', { x: [7.9, 10.7, 13.4], y: DEPTH, width: 1, sill: 1.1, height: 1.4 });
  floor.addOpenings('door-doorway', { x: DINING_ROOM[0], y: 1.1, ...FRENCH_DOOR });
  floor.addOpenings('door-hinged', { x: [5.35, 8.2, 11.1], y: CORRIDOR.south });
  floor.addOpenings('door-hinged', { x: [8.2, 10.3], y: CORRIDOR.north, width: 0.8 });
  floor.addOpenings('door-hinged', { x: [CORRIDOR.west, CORRIDOR.east], y: 5.55 });
}

function addFurniture(floor: FloorBuilder): void {
  floor.addObjects('fireplace-classic', { x: DINING_ROOM[1] - 0.42, y: 2.4, rotation: 270 });
  floor.addObjects('bookcase-library', { x: 2, y: DEPTH - 0.38 });
  floor.addRun('railing-iron', { path: BALCONY_EDGE, z: CURB_HEIGHT });
  floor.addObjects('topiary-ball', {
    points: [
      [-0.7, 4.25],
      [14.4, -0.7],
    ],
  });
  floor.addObjects('cafe-table-set', { x: 0.5, y: 0.5, rotation: 315 });
}

function addSurroundings(builder: TemplateBuilder, floor: FloorBuilder): void {
  addApartmentBuilding(builder, floor, {
    lowerStories: {
      catalogId: 'facade-classical',
      materialId: 'limestone',
      wallThickness: FACADE_THICKNESS,
      polygon: [
        [CHAMFER, 0],
        [WIDTH, 0],
        [WIDTH, DEPTH],
        [0, DEPTH],
        [0, CHAMFER],
      ],
    },
    landingPath: [
      [6.6, DEPTH],
      [6.6, DEPTH + 2.3],
      [1.6, DEPTH + 2.3],
      [1.6, DEPTH],
    ],
    elevator: { x: 2.6, y: DEPTH + 1.2, rotation: 90 },
    neighbors: [
      { catalogId: 'building-mansard', x: [WIDTH + 0.15, 39], y: 4.85 },
      { catalogId: 'building-mansard', x: [-38, -14], y: 4.85 },
      { catalogId: 'building-mansard', x: [0, 39], y: 25 },
      { catalogId: 'building-mansard', x: [-38, -14], y: 25 },
    ],
    streetAxes: [
      [
        [-42, -7],
        [42, -7],
      ],
      [
        [-7, 34],
        [-7, -2.25],
      ],
    ],
    paving: { materialId: 'pavers', x: [-42, 42], y: [-15, 34] },
  });
}

export const parisApartment: Template = {
  id: 'paris-apartment',
  name: { en: 'Paris corner apartment', es: 'Piso parisino en chaflán' },
  description: {
    en: 'Herringbone parquet, tall French doors and a library, with an iron balcony that follows the boulevard around the corner.',
    es: 'Parqué en espiga, altas puertas balconeras y biblioteca, con un balcón corrido de forja que dobla la esquina del bulevar.',
  },
  site: { latitude: 48.9, longitude: 2.3 },
  furnishingStyle: 'classic',
  cover: { heading: 62, pitch: -52, focus: { target: [6.6, 3.6, 8.8], distance: 31 } },
  buildProject(builder): void {
    const floor = builder.addGroundFloor({
      name: { en: 'Apartment', es: 'Vivienda' },
      height: 3.2,
      elevation: FACADE_BAY_HEIGHT,
    });
    addRooms(floor);
    addOpenings(floor);
    addFurniture(floor);
    addSurroundings(builder, floor);
  },
};
