import type { FloorBuilder, Template, TemplateBuilder } from '../kit';
import { addApartmentBuilding, FACADE_BAY_HEIGHT } from './apartmentBuilding';

const WIDTH = 7.4;
const DEPTH = 5.4;
const BATHROOM = { east: 2.8, south: 3.3 };
const BALCONY = { west: 3, south: -1.8 };
const CURB_HEIGHT = 0.1;

function addRooms(floor: FloorBuilder): void {
  floor.addRooms({
    facade: { materialId: 'brick-yellow' },
    parapet: { height: CURB_HEIGHT },
    rooms: [
      {
        kind: 'greatRoom',
        name: { en: 'Studio', es: 'Estudio' },
        polygon: [
          [0, 0],
          [WIDTH, 0],
          [WIDTH, DEPTH],
          [BATHROOM.east, DEPTH],
          [BATHROOM.east, BATHROOM.south],
          [0, BATHROOM.south],
        ],
        floorMaterialId: 'ash-boards',
        selection: { fabricColor: 'paint-sage', cabinetColor: 'paint-sage', sofa: 'sofa-loveseat' },
        zones: [
          { type: 'kitchen', x: [4.1, WIDTH], y: [BATHROOM.south, DEPTH] },
          { type: 'bedroom', x: [0, BALCONY.west], y: [0, BATHROOM.south] },
          { type: 'livingRoom', x: [4.4, WIDTH], y: [0, 2.9] },
        ],
      },
      {
        kind: 'bathroom',
        x: [0, BATHROOM.east],
        y: [BATHROOM.south, DEPTH],
        floorMaterialId: 'terrazzo',
        wallPaintId: 'subway-green',
      },
      { kind: 'balcony', x: [BALCONY.west, WIDTH], y: [BALCONY.south, 0] },
    ],
  });
  floor.addOpenings('door-entrance', { x: 3.5, y: DEPTH, width: 0.9 });
  floor.addOpenings('door-sliding', { x: BATHROOM.east, y: 3.9, width: 0.8 });
  floor.addOpenings('door-sliding-glazed', { x: 4.4, y: 0, width: 2 });
  floor.addOpenings('window-casement', { x: [1.5, 6.4], y: 0, height: 1.3 });
  floor.addObjects('slatted-divider', { x: BALCONY.west, y: 0.75, rotation: 90 });
  floor.addObjects('dining-set-two', { x: 5.2, y: 3.1 });
}

function furnishBalcony(floor: FloorBuilder): void {
  floor.addRun('railing-iron', {
    path: [
      [BALCONY.west, 0],
      [BALCONY.west, BALCONY.south],
      [WIDTH, BALCONY.south],
      [WIDTH, 0],
    ],
    z: CURB_HEIGHT,
  });
  floor.addObjects('cafe-table-set', { x: 6.4, y: -0.9 });
  floor.addObjects('plant-fern', { x: 3.5, y: -1.35 });
}

function addSurroundings(builder: TemplateBuilder, floor: FloorBuilder): void {
  addApartmentBuilding(builder, floor, {
    lowerStories: { catalogId: 'facade-brick', materialId: 'brick-yellow', x: [0, WIDTH], y: [0, DEPTH] },
    landingPath: [
      [4.8, DEPTH],
      [4.8, DEPTH + 2.2],
      [0.2, DEPTH + 2.2],
      [0.2, DEPTH],
    ],
    elevator: { x: 1.2, y: DEPTH + 1.1, rotation: 90 },
    neighbors: [
      { catalogId: 'building-brick', x: [-24.1, -0.1], y: 4.9 },
      { catalogId: 'building-brick', x: [WIDTH + 0.1, 19.5], y: 4.9, materialId: 'paint-sky' },
      { catalogId: 'building-stucco', x: [19.5, 31.5], y: 4.9 },
      { catalogId: 'building-brick', x: [-24, 32], y: 28, materialId: 'paint-cream' },
    ],
    streetAxes: [
      [
        [-28, -7],
        [36, -7],
      ],
    ],
    paving: { materialId: 'pavers', x: [-28, 36], y: [-15, 36] },
  });
}

export const compactStudio: Template = {
  id: 'compact-studio',
  name: { en: 'Compact studio', es: 'Estudio compacto' },
  description: {
    en: 'A first home in one bright room: a bed behind a slatted screen, a proper kitchen, a table for two and a balcony for breakfast.',
    es: 'Una primera vivienda en un solo ambiente luminoso: cama tras una celosía, cocina completa, mesa para dos y un balcón donde desayunar.',
  },
  site: { latitude: 55.7, longitude: 12.6 },
  furnishingStyle: 'scandinavian',
  cover: { heading: 100, pitch: -62, focus: { target: [3.7, 1.9, 9.4], distance: 19.5 } },
  buildProject(builder): void {
    const floor = builder.addGroundFloor({
      name: { en: 'Apartment', es: 'Vivienda' },
      height: 2.5,
      elevation: FACADE_BAY_HEIGHT,
    });
    addRooms(floor);
    furnishBalcony(floor);
    addSurroundings(builder, floor);
  },
};
