import type { Point } from '@atrio/engine';

import type { FloorBuilder, Template, TemplateBuilder } from '../kit';
import { addApartmentBuilding, FACADE_BAY_HEIGHT } from './apartmentBuilding';

const WIDTH = 21;
const DEPTH = 13.6;
const GLASS_LINE = { west: 3, south: 4.6 };
const HALL = { west: 12, east: 14.2 };
const CORRIDOR = { south: 8.2, north: 9.6, east: 17.8 };
const SUITE_WEST = 15.4;
const GUEST_ROOM_WEST = 16.4;
const TERRACE_EDGE: Point[] = [
  [GLASS_LINE.west, DEPTH],
  [0, DEPTH],
  [0, 0],
  [SUITE_WEST, 0],
];
const GLAZING_HEIGHT = 2.55;
const CURB_HEIGHT = 0.2;

function addRooms(floor: FloorBuilder): void {
  const southRooms = [GLASS_LINE.south, CORRIDOR.south] as const;
  const northRooms = [CORRIDOR.north, DEPTH] as const;
  floor.addRooms({
    facade: { materialId: 'zinc' },
    parapet: { height: CURB_HEIGHT },
    finishes: { floorMaterialId: 'walnut-boards' },
    rooms: [
      {
        kind: 'greatRoom',
        x: [GLASS_LINE.west, HALL.west],
        y: [GLASS_LINE.south, DEPTH],
        floorMaterialId: 'marble-calacatta',
        selection: { fabricColor: 'paint-navy', cabinetColor: 'paint-charcoal' },
        zones: [
          { type: 'kitchen', x: [7.4, HALL.west], y: northRooms },
          { type: 'diningRoom', x: [GLASS_LINE.west, 7.4], y: northRooms },
          { type: 'livingRoom', x: [7, HALL.west], y: [GLASS_LINE.south, 8.6] },
        ],
      },
      {
        kind: 'hall',
        polygon: [
          [HALL.west, CORRIDOR.south],
          [CORRIDOR.east, CORRIDOR.south],
          [CORRIDOR.east, CORRIDOR.north],
          [HALL.east, CORRIDOR.north],
          [HALL.east, DEPTH],
          [HALL.west, DEPTH],
        ],
        floorMaterialId: 'marble-calacatta',
      },
      { kind: 'bathroom', x: [HALL.east, GUEST_ROOM_WEST], y: northRooms },
      { kind: 'guestRoom', x: [GUEST_ROOM_WEST, WIDTH], y: northRooms },
      { kind: 'office', x: [HALL.west, SUITE_WEST], y: southRooms, wallPaintId: 'oak-slats' },
      {
        kind: 'corridor',
        name: { en: 'Dressing room', es: 'Vestidor' },
        x: [SUITE_WEST, CORRIDOR.east],
        y: southRooms,
      },
      {
        kind: 'bathroom',
        x: [CORRIDOR.east, WIDTH],
        y: [GLASS_LINE.south, CORRIDOR.north],
        wallPaintId: 'marble-green',
      },
      {
        kind: 'mainBedroom',
        x: [SUITE_WEST, WIDTH],
        y: [0, GLASS_LINE.south],
        floorMaterialId: 'carpet-oatmeal',
      },
      {
        kind: 'terrace',
        polygon: [...TERRACE_EDGE, [SUITE_WEST, GLASS_LINE.south], [GLASS_LINE.west, GLASS_LINE.south]],
      },
    ],
  });
  floor.addObjects('piano-grand', { x: 4.6, y: 7.4, rotation: 30 });
  floor.addObjects('wardrobe-open', { x: SUITE_WEST + 0.38, y: 6.4, rotation: 90 });
}

function addOpenings(floor: FloorBuilder): void {
  const height = GLAZING_HEIGHT;
  floor.addOpenings('door-entrance', { x: 13.1, y: DEPTH });
  floor.addOpenings('door-doorway', { x: HALL.west, y: 8.9, width: 1.1, height });
  floor.addOpenings('door-flush', { x: [14.85, 17.1], y: [CORRIDOR.south, CORRIDOR.north] });
  floor.addOpenings('door-flush', {
    points: [
      [17.1, GLASS_LINE.south],
      [CORRIDOR.east, 6],
    ],
  });
  floor.addOpenings('door-sliding-glazed', {
    points: [
      [5.3, GLASS_LINE.south],
      [SUITE_WEST, 2.3],
    ],
    width: 3.8,
    height,
  });
  floor.addOpenings('window-curtain-wall', {
    points: [
      [9.7, GLASS_LINE.south],
      [GLASS_LINE.west, 6.9],
      [GLASS_LINE.west, 11.3],
      [18.2, 0],
    ],
    width: 4,
    height,
  });
  floor.addOpenings('window-curtain-wall', {
    points: [
      [13.7, GLASS_LINE.south],
      [WIDTH, 11.6],
    ],
    width: 2.6,
    height,
  });
  floor.addOpenings('window-sliding', { x: WIDTH, y: 7.1, sill: 1.35 });
}

function furnishTerrace(floor: FloorBuilder): void {
  floor.addRun('railing-glass', { path: TERRACE_EDGE, z: CURB_HEIGHT });
  floor.addObjects('hot-tub-square', { x: 1.9, y: 1.6, rotation: 90 });
  floor.addObjects('sun-lounger', { x: [4.8, 6, 7.2], y: 1.6 });
  floor.addObjects('garden-sofa-chaise', { x: 11, y: 3.4 });
  floor.addObjects('fire-bowl', { x: 11, y: 1.7 });
  floor.addObjects('garden-chair-hanging', { x: 1.1, y: 7.6, rotation: 270 });
  floor.addObjects('garden-dining-set', { x: 1.5, y: 10.6, rotation: 90 });
  floor.addObjects('planter-trough', {
    points: [
      [1.5, 13],
      [8.8, 0.55],
      [14.2, 0.55],
    ],
  });
}

function addSurroundings(builder: TemplateBuilder, floor: FloorBuilder): void {
  addApartmentBuilding(builder, floor, {
    lowerStories: { catalogId: 'facade-glazed', materialId: 'zinc', x: [0, WIDTH], y: [0, DEPTH] },
    landingPath: [
      [16.4, DEPTH],
      [16.4, DEPTH + 2.2],
      [11.8, DEPTH + 2.2],
      [11.8, DEPTH],
    ],
    elevator: { x: 15.4, y: DEPTH + 1.1, rotation: 270 },
    neighbors: [
      { catalogId: 'building-stucco', x: [-27, -3], y: 4.9, materialId: 'brick' },
      { catalogId: 'building-stucco', x: [24, 48], y: 4.9, materialId: 'brick' },
      { catalogId: 'building-glass', x: [-24, -9], y: 28 },
      { catalogId: 'building-glass', x: [25, 40], y: 28 },
      { catalogId: 'building-stucco', x: [-5, 19], y: 30, materialId: 'brick' },
      { catalogId: 'building-glass', x: [-24, 51], y: 52 },
    ],
    streetAxes: [
      [
        [-31, -7],
        [52, -7],
      ],
    ],
    paving: { materialId: 'pavers', x: [-31, 52], y: [-15, 72] },
  });
}

export const penthouse: Template = {
  id: 'penthouse',
  name: { en: 'Terrace penthouse', es: 'Ático con terraza' },
  description: {
    en: 'Marble floors, a grand piano and walls of glass, wrapped in a deck with a hot tub. The main suite has a wing to itself.',
    es: 'Suelos de mármol, piano de cola y paredes de vidrio, rodeados por una terraza con hidromasaje. La suite principal ocupa un ala propia.',
  },
  site: { latitude: 40.7, longitude: -74 },
  furnishingStyle: 'modern',
  cover: {
    heading: 68,
    pitch: -40,
    focus: { target: [10.4, 5.4, 17.6], distance: 34 },
    sun: { azimuth: 235, altitude: 42 },
    areLightsOn: true,
  },
  buildProject(builder): void {
    const floor = builder.addGroundFloor({
      name: { en: 'Penthouse', es: 'Ático' },
      height: 2.8,
      elevation: 2 * FACADE_BAY_HEIGHT,
    });
    addRooms(floor);
    addOpenings(floor);
    furnishTerrace(floor);
    addSurroundings(builder, floor);
  },
};
