import type { FloorBuilder, Template, TemplateBuilder } from '../kit';

const WIDTH = 17.8;
const DEPTH = 15.5;
const AXIS_X = WIDTH / 2;
const PATIO = { west: 5.4, east: 12.4, south: 4, north: 11 };
const GALLERY = { west: 4, south: 2.6 };
const ENTRANCE = { west: 7.6, east: 10.2 };

function addRooms(ground: FloorBuilder): void {
  ground.addRooms({
    facade: { materialId: 'stucco-white', thickness: 0.3 },
    finishes: { floorMaterialId: 'terracotta-tile' },
    rooms: [
      {
        kind: 'courtyard',
        x: [PATIO.west, PATIO.east],
        y: [PATIO.south, PATIO.north],
        floorMaterialId: 'cement-tile',
      },
      {
        kind: 'hall',
        name: { en: 'Gallery', es: 'Galería' },
        polygon: [
          [ENTRANCE.west, 0],
          [ENTRANCE.east, 0],
          [ENTRANCE.east, GALLERY.south],
          [PATIO.east, GALLERY.south],
          [PATIO.east, PATIO.south],
          [PATIO.west, PATIO.south],
          [PATIO.west, PATIO.north],
          [GALLERY.west, PATIO.north],
          [GALLERY.west, GALLERY.south],
          [ENTRANCE.west, GALLERY.south],
        ],
      },
      {
        kind: 'toilet',
        x: [GALLERY.west, ENTRANCE.west],
        y: [0, GALLERY.south],
        floorMaterialId: 'cement-tile',
      },
      { kind: 'laundry', x: [ENTRANCE.east, PATIO.east], y: [0, GALLERY.south] },
      { kind: 'guestRoom', x: [0, GALLERY.west], y: [0, PATIO.south] },
      { kind: 'childBedroom', x: [0, GALLERY.west], y: [PATIO.south, 7.4], wallPaintId: 'paint-sky' },
      { kind: 'bathroom', x: [0, GALLERY.west], y: [7.4, 9.8], wallPaintId: 'mosaic-blue' },
      { kind: 'mainBedroom', x: [0, GALLERY.west], y: [9.8, DEPTH], wallPaintId: 'paint-cream' },
      { kind: 'livingRoom', x: [GALLERY.west, PATIO.east], y: [PATIO.north, DEPTH] },
      { kind: 'diningRoom', x: [PATIO.east, WIDTH], y: [9, DEPTH], wallPaintId: 'paint-ochre' },
      { kind: 'kitchen', x: [PATIO.east, WIDTH], y: [PATIO.south, 9] },
      { kind: 'office', x: [PATIO.east, WIDTH], y: [0, PATIO.south] },
    ],
  });
}

function addOpenings(ground: FloorBuilder): void {
  ground.addOpenings('door-arched', { x: AXIS_X, y: 0, width: 1.4, height: 2.6 });
  ground.addOpenings('door-french', { x: AXIS_X, y: [PATIO.south, PATIO.north] });
  ground.addOpenings('door-french', { x: [PATIO.west, PATIO.east], y: 7.5, isSwingReversed: true });
  ground.addOpenings('window-arched', {
    x: [6.7, 11.1],
    y: [PATIO.south, PATIO.north],
    sill: 0.4,
    height: 2,
  });
  ground.addOpenings('window-arched', { x: [PATIO.west, PATIO.east], y: [5.2, 9.8], sill: 0.4, height: 2 });
  ground.addOpenings('door-hinged', { x: GALLERY.west, y: [3.3, 6.7, 8.1, 10.4], width: 0.8 });
  ground.addOpenings('door-hinged', {
    points: [
      [6.8, GALLERY.south],
      [10.9, GALLERY.south],
      [PATIO.east, 3.25],
    ],
    width: 0.8,
  });
  ground.addOpenings('door-archway', {
    points: [
      [4.65, PATIO.north],
      [PATIO.east, 12],
      [13.6, 9],
    ],
    width: 1,
  });
  ground.addOpenings('window-shuttered', { x: [2, 5.8, 11.6, 15.8], y: [0, DEPTH] });
  ground.addOpenings('window-shuttered', { x: WIDTH, y: [2, 6.5, 12.2], sill: 1, height: 1.2 });
  ground.addOpenings('window-shuttered', { x: 0, y: [5.7, 8.6] });
}

function addGarden(builder: TemplateBuilder, ground: FloorBuilder): void {
  ground.addObjects('fountain-tiered', { x: AXIS_X, y: 7.5, scale: 0.75 });
  ground.addObjects('tree-orange', { x: [6.8, 11], y: 9.6, scale: 0.8 });
  ground.addObjects('planter-urn', { x: [6.1, 11.7], y: 4.7 });
  builder.addPaving('cobblestone', { x: [AXIS_X - 1.5, AXIS_X + 1.5], y: [-8, 0] });
  builder.addPaving('gravel', { x: [-1, AXIS_X - 1.5], y: [-3, 0] });
  builder.addPaving('gravel', { x: [AXIS_X + 1.5, WIDTH + 1], y: [-3, 0] });
  ground.addPlants('tree-lemon', { x: [3.9, 13.7], y: -1.8 });
  ground.addPlants('shrub-azalea', { x: [0.6, 2, 5.8, 12, 15.8, 17.2], y: -1.2 });
  ground.addPlants('flowers-lavender', { x: [AXIS_X - 2.1, AXIS_X + 2.1], y: [-3.8, -5, -6.2] });
  ground.addPlants('tree-cypress', { x: -2.5, y: [2, 6, 10, 14] });
  ground.addPlants('tree-olive', {
    points: [
      [22.5, 3],
      [22.5, 10],
      [-1, -6],
    ],
  });
  ground.addPlants('palm-date', { x: [4, 15], y: 20 });
}

export const courtyardHouse: Template = {
  id: 'courtyard-house',
  name: { en: 'Courtyard house', es: 'Casa patio' },
  description: {
    en: 'Four whitewashed Andalusian wings around a tiled patio with a fountain and orange trees. An arched gallery leads to the bedrooms.',
    es: 'Cuatro alas encaladas en torno a un patio andaluz con fuente y naranjos. Una galería de arcos conduce a los dormitorios.',
  },
  site: { latitude: 37.9, longitude: -4.8 },
  furnishingStyle: 'rustic',
  cover: {
    heading: 104,
    pitch: -38,
    focus: { target: [AXIS_X, 6, 2], distance: 29 },
    sun: { azimuth: 175, altitude: 62 },
  },
  buildProject(builder): void {
    const ground = builder.addGroundFloor({ height: 3.1 });
    addRooms(ground);
    addOpenings(ground);
    ground.coverWithRoof({ type: 'hip', materialId: 'clay-tile', pitch: 18, overhang: 0.3 });
    addGarden(builder, ground);
  },
};
