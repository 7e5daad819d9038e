import type { FloorBuilder, Template, TemplateBuilder } from '../kit';
import { addApartmentBuilding, FACADE_BAY_HEIGHT } from './apartmentBuilding';

const DEPTH = 7.4;
const AXIS_Y = DEPTH / 2;
const STREET_ROOMS = [0, 4.2] as const;
const HALL = { west: 4.2, east: 6.2, south: 2.5 };
const WEST_BAY = [HALL.east, 9.2] as const;
const LIGHT_WELLS = [9.2, 11.2] as const;
const EAST_BAY = [11.2, 14.6] as const;
const LIVING_ROOM = [14.6, 19.2] as const;
const TERRACE = [19.2, 22.2] as const;
const SOUTH_ROW = [0, 3] as const;
const NORTH_ROW = [4.4, DEPTH] as const;

function addRooms(floor: FloorBuilder): void {
  const lightWell = {
    kind: 'courtyard',
    name: { en: 'Light well', es: 'Patio de luces' },
    x: LIGHT_WELLS,
    floorMaterialId: 'terracotta-tile',
  } as const;
  floor.addRooms({
    facade: { materialId: 'stucco-terracotta' },
    finishes: { floorMaterialId: 'cement-tile' },
    rooms: [
      { kind: 'mainBedroom', x: STREET_ROOMS, y: [AXIS_Y, DEPTH], floorMaterialId: 'pine-boards' },
      { kind: 'childBedroom', x: STREET_ROOMS, y: [0, AXIS_Y], floorMaterialId: 'pine-boards' },
      { kind: 'toilet', x: [HALL.west, HALL.east], y: [0, HALL.south] },
      {
        kind: 'hall',
        polygon: [
          [HALL.west, HALL.south],
          [HALL.east, HALL.south],
          [HALL.east, SOUTH_ROW[1]],
          [LIVING_ROOM[0], SOUTH_ROW[1]],
          [LIVING_ROOM[0], NORTH_ROW[0]],
          [HALL.east, NORTH_ROW[0]],
          [HALL.east, DEPTH],
          [HALL.west, DEPTH],
        ],
      },
      { kind: 'singleBedroom', x: WEST_BAY, y: SOUTH_ROW, floorMaterialId: 'pine-boards' },
      { kind: 'bathroom', x: WEST_BAY, y: NORTH_ROW, wallPaintId: 'mosaic-blue' },
      { ...lightWell, y: SOUTH_ROW },
      { ...lightWell, y: NORTH_ROW },
      { kind: 'kitchen', x: EAST_BAY, y: SOUTH_ROW, wallPaintId: 'subway-white' },
      { kind: 'office', x: EAST_BAY, y: NORTH_ROW, wallPaintId: 'paint-ochre' },
      {
        kind: 'livingRoom',
        name: { en: 'Living and dining', es: 'Salón comedor' },
        x: LIVING_ROOM,
        y: [0, DEPTH],
        zones: [
          { type: 'diningRoom', x: LIVING_ROOM, y: [0, 3.2] },
          { type: 'livingRoom', x: LIVING_ROOM, y: [AXIS_Y, DEPTH] },
        ],
      },
      { kind: 'terrace', x: TERRACE, y: [0, DEPTH], floorMaterialId: 'terracotta-tile' },
    ],
  });
}

function addOpenings(floor: FloorBuilder): void {
  const corridorWalls = [SOUTH_ROW[1], NORTH_ROW[0]];
  const windowBays = [1.5, DEPTH - 1.5];
  floor.addOpenings('door-entrance', { x: 5.2, y: DEPTH });
  floor.addOpenings('door-hinged', {
    points: [
      [HALL.west, 3.1],
      [HALL.west, 4.3],
      [5.6, HALL.south],
    ],
    width: 0.8,
  });
  floor.addOpenings('door-hinged', { x: [6.9, 13.9], y: corridorWalls, width: 0.8 });
  floor.addOpenings('door-glazed', { x: 10.2, y: corridorWalls, isSwingReversed: true });
  floor.addOpenings('door-archway', { x: LIVING_ROOM[0], y: AXIS_Y, width: 1.1 });
  floor.addOpenings('door-french', { x: TERRACE[0], y: AXIS_Y, height: 2.3, isSwingReversed: true });
  floor.addOpenings('window-arched', { x: TERRACE[0], y: windowBays, width: 1.5 });
  floor.addOpenings('window-shuttered', { x: 0, y: windowBays });
  floor.addOpenings('window-casement', { x: LIGHT_WELLS, y: windowBays, width: 1, sill: 1.05 });
}

function furnishPatios(floor: FloorBuilder): void {
  floor.addObjects('plant-parlor-palm', { x: 10.2, y: [0.9, DEPTH - 0.9] });
  floor.addObjects('garden-dining-set', { x: 20.7, y: 1.4, rotation: 90 });
  floor.addObjects('garden-chair-deck', { x: 20.6, y: 5.3, rotation: 90 });
  floor.addObjects('planter-urn', { x: [19.9, 21.5], y: DEPTH - 0.6 });
}

function addSurroundings(builder: TemplateBuilder, floor: FloorBuilder): void {
  addApartmentBuilding(builder, floor, {
    lowerStories: {
      catalogId: 'facade-classical',
      materialId: 'stucco-terracotta',
      x: [0, TERRACE[1]],
      y: [0, DEPTH],
    },
    landingPath: [
      [6.5, DEPTH],
      [6.5, DEPTH + 2.2],
      [1.9, DEPTH + 2.2],
      [1.9, DEPTH],
    ],
    elevator: { x: 2.9, y: DEPTH + 1.1, rotation: 90 },
    neighbors: [
      { catalogId: 'building-stucco', x: [0, 24], y: 18 },
      { catalogId: 'building-stucco', x: [24, 48], y: 18, materialId: 'paint-blush' },
      { catalogId: 'building-stucco', x: [29, 48], y: 4.9, materialId: 'paint-cream' },
      { catalogId: 'building-stucco', x: [-38, -14], y: 4.9 },
      { catalogId: 'building-stucco', x: [-38, -14], y: 18, materialId: 'paint-cream' },
    ],
    streetAxes: [
      [
        [-42, -7],
        [52, -7],
      ],
      [
        [-7, 27],
        [-7, -2.25],
      ],
    ],
    paving: { materialId: 'pavers', x: [-42, 52], y: [-15, 27] },
  });
}

export const barcelonaApartment: Template = {
  id: 'barcelona-apartment',
  name: { en: 'Barcelona family apartment', es: 'Piso familiar en el Eixample' },
  description: {
    en: 'Patterned cement tiles run from the street to a sunny back terrace, past three bedrooms and two planted light wells.',
    es: 'El suelo hidráulico recorre la casa desde la calle hasta la terraza del patio de manzana, entre tres dormitorios y dos patios de luces.',
  },
  site: { latitude: 41.4, longitude: 2.2, northAngle: 315 },
  furnishingStyle: 'rustic',
  cover: {
    heading: 68,
    pitch: -57,
    focus: { target: [10.2, 2.6, 8.8], distance: 31 },
    sun: { azimuth: 215, altitude: 52 },
  },
  buildProject(builder): void {
    const floor = builder.addGroundFloor({
      name: { en: 'Apartment', es: 'Vivienda' },
      elevation: FACADE_BAY_HEIGHT,
    });
    addRooms(floor);
    addOpenings(floor);
    furnishPatios(floor);
    addSurroundings(builder, floor);
  },
};
