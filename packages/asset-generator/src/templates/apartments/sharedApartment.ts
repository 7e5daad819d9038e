import type { Point } from '@atrio/engine';

import type { FloorBuilder, Range, RoomPlan, Template, TemplateBuilder } from '../kit';
import { addApartmentBuilding, FACADE_BAY_HEIGHT } from './apartmentBuilding';

/** The plan is symmetric about x = 0. These are distances from that axis. */
const WING = { inner: 3, bathroom: 4.4, outer: 6.8 };
const COMMON_ROOM = [-WING.inner, WING.inner] as const;
const COMMON_ROOM_DEPTH = 10;
const SOUTH_BEDROOMS = [-1, 2.8] as const;
const BATHROOMS = [2.8, 5.2] as const;
const NORTH_BEDROOMS = [5.2, 8.8] as const;
const TERRACE_SOUTH = -3;

function createWing(sideSign: number, southPaintId: string, northPaintId: string): RoomPlan[] {
  const mirrorRange = (near: number, far: number): Range => (sideSign > 0 ? [near, far] : [-far, -near]);
  const x = mirrorRange(WING.inner, WING.outer);
  return [
    { kind: 'singleBedroom', x, y: SOUTH_BEDROOMS, wallPaintId: southPaintId },
    { kind: 'corridor', x: mirrorRange(WING.inner, WING.bathroom), y: BATHROOMS },
    {
      kind: 'bathroom',
      x: mirrorRange(WING.bathroom, WING.outer),
      y: BATHROOMS,
      floorMaterialId: 'hexagon-tile',
    },
    { kind: 'singleBedroom', x, y: NORTH_BEDROOMS, wallPaintId: northPaintId },
  ];
}

function addRooms(floor: FloorBuilder): void {
  floor.addRooms({
    facade: { materialId: 'concrete-panel' },
    finishes: { floorMaterialId: 'ash-boards' },
    rooms: [
      ...createWing(-1, 'paint-ochre', 'paint-sky'),
      ...createWing(1, 'paint-sage', 'paint-terracotta'),
      {
        kind: 'greatRoom',
        x: COMMON_ROOM,
        y: [0, COMMON_ROOM_DEPTH],
        floorMaterialId: 'gray-laminate',
        selection: { fabricColor: 'paint-terracotta', cabinetColor: 'paint-ochre' },
        zones: [
          { type: 'kitchen', x: [-WING.inner, 1.2], y: [7.4, COMMON_ROOM_DEPTH] },
          { type: 'diningRoom', x: [-WING.inner, 1], y: [4.4, 7.6] },
          { type: 'livingRoom', x: [-WING.inner, 1.4], y: [0, 3.8] },
        ],
      },
      { kind: 'terrace', x: COMMON_ROOM, y: [TERRACE_SOUTH, 0] },
    ],
  });
}

function addOpenings(floor: FloorBuilder): void {
  floor.addOpenings('door-entrance', { x: 2.1, y: COMMON_ROOM_DEPTH });
  floor.addOpenings('door-sliding-glazed', { x: 1.8, y: 0, width: 1.8 });
  floor.addOpenings('window-sliding', { x: -1.2, y: [0, COMMON_ROOM_DEPTH], width: 2, sill: 1 });
  for (const sideSign of [-1, 1]) {
    floor.addOpenings('door-doorway', { x: sideSign * WING.inner, y: 4.2 });
    floor.addOpenings('door-flush', { x: sideSign * 3.7, y: BATHROOMS });
    floor.addOpenings('door-flush', { x: sideSign * WING.bathroom, y: 3.45 });
    floor.addOpenings('window-sliding', {
      x: sideSign * 4.9,
      y: [SOUTH_BEDROOMS[0], NORTH_BEDROOMS[1]],
      sill: 1,
    });
    floor.addOpenings('window-awning', { x: sideSign * WING.outer, y: 4 });
  }
}

function addSurroundings(builder: TemplateBuilder, floor: FloorBuilder): void {
  const eastSide: Point[] = [
    [WING.inner, TERRACE_SOUTH],
    [WING.inner, SOUTH_BEDROOMS[0]],
    [WING.outer, SOUTH_BEDROOMS[0]],
    [WING.outer, NORTH_BEDROOMS[1]],
    [WING.inner, NORTH_BEDROOMS[1]],
    [WING.inner, COMMON_ROOM_DEPTH],
  ];
  addApartmentBuilding(builder, floor, {
    lowerStories: {
      catalogId: 'facade-brick',
      materialId: 'concrete-panel',
      polygon: [...eastSide, ...eastSide.map(([x, y]): Point => [-x, y]).reverse()],
    },
    landingPath: [
      [WING.inner, COMMON_ROOM_DEPTH],
      [WING.inner, 13.8],
      [0, 13.8],
      [0, COMMON_ROOM_DEPTH],
    ],
    elevator: { x: 1, y: 12.8, rotation: 0 },
    neighbors: [
      { catalogId: 'building-brick', x: [-35, -11], y: 4 },
      { catalogId: 'building-brick', x: [11, 35], y: 4 },
      { catalogId: 'building-brick', x: [-24, 24], y: 28, materialId: 'brick-yellow' },
    ],
    streetAxes: [
      [
        [-38, -10],
        [38, -10],
      ],
    ],
    paving: { materialId: 'pavers', x: [-38, 38], y: [-18, 36] },
    addScenery: (street) => street.addObjects('bicycle-city', { x: [4, 4.8, 5.6, 6.4], y: -2.6 }),
  });
}

export const sharedApartment: Template = {
  id: 'shared-apartment',
  name: { en: 'Student apartment', es: 'Piso de estudiantes' },
  description: {
    en: 'Four bedrooms in four colours, a bathroom for each pair, and a common room in the middle for dinners and table football.',
    es: 'Cuatro dormitorios de cuatro colores, un baño para cada dos y, en el centro, una sala común para las cenas y el futbolín.',
  },
  site: { latitude: 52, longitude: 4.4 },
  furnishingStyle: 'scandinavian',
  cover: { heading: 104, pitch: -54, focus: { target: [0, 3, 8.8], distance: 28 } },
  buildProject(builder): void {
    const floor = builder.addGroundFloor({
      name: { en: 'Apartment', es: 'Vivienda' },
      height: 2.6,
      elevation: FACADE_BAY_HEIGHT,
    });
    addRooms(floor);
    addOpenings(floor);
    floor.addObjects('foosball-table', { x: 2.1, y: 6.4, rotation: 90 });
    floor.addObjects('garden-table-picnic', { x: -1.4, y: -1.5 });
    floor.addObjects('barbecue-kettle', { x: 2.3, y: -2.3 });
    addSurroundings(builder, floor);
  },
};
