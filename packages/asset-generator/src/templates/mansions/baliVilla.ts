import { spaceEvenly, type FloorBuilder, type Template, type TemplateBuilder } from '../kit';

const WALL_HEIGHT = 3.2;
const LIVING_PAVILION = { x: [-7, 7], y: [8, 14.5] } as const;
const MAIN_PAVILION = { x: [-15.5, -10], south: -2.5, partition: 2.8, north: 6 } as const;
const GUEST_PAVILION = { x: [10.5, 15.5], south: 1, bathroom: [5.2, 7.8], north: 12 } as const;
const VERANDA_SOUTH = 5.6;
const THATCH = { type: 'hip', materialId: 'thatch', pitch: 42, overhang: 0.9, gutters: false } as const;

function addPavilions(ground: FloorBuilder): void {
  const { y } = LIVING_PAVILION;
  const stoneBathroom = {
    kind: 'bathroom',
    floorMaterialId: 'slate-tile',
    wallPaintId: 'travertine',
    facade: { materialId: 'basalt' },
  } as const;
  ground.addRooms({
    facade: { materialId: 'cedar' },
    parapet: { materialId: 'basalt', height: 1.9 },
    finishes: { floorMaterialId: 'teak-parquet', wallPaintId: 'lime-plaster' },
    rooms: [
      {
        kind: 'greatRoom',
        ...LIVING_PAVILION,
        floorMaterialId: 'travertine',
        selection: { sofa: 'sofa-wood-frame', pendant: 'pendant-rattan', plant: 'plant-bird-of-paradise' },
        zones: [
          { type: 'kitchen', x: [-7, -2.6], y: [9.6, y[1]] },
          { type: 'diningRoom', x: [-2.4, 2], y },
          { type: 'livingRoom', x: [2.2, 7], y },
        ],
      },
      {
        kind: 'mainBedroom',
        x: MAIN_PAVILION.x,
        y: [MAIN_PAVILION.south, MAIN_PAVILION.partition],
        selection: { doubleBed: 'bed-canopy' },
      },
      { ...stoneBathroom, x: MAIN_PAVILION.x, y: [MAIN_PAVILION.partition, MAIN_PAVILION.north] },
      {
        kind: 'courtyard',
        name: { en: 'Shower garden', es: 'Ducha al aire libre' },
        x: MAIN_PAVILION.x,
        y: [MAIN_PAVILION.north, 9.5],
      },
      { kind: 'guestRoom', x: GUEST_PAVILION.x, y: [GUEST_PAVILION.south, GUEST_PAVILION.bathroom[0]] },
      { ...stoneBathroom, x: GUEST_PAVILION.x, y: GUEST_PAVILION.bathroom },
      { kind: 'bedroom', x: GUEST_PAVILION.x, y: [GUEST_PAVILION.bathroom[1], GUEST_PAVILION.north] },
    ],
  });
  ground.addRoof({ ...THATCH, x: LIVING_PAVILION.x, y: [VERANDA_SOUTH, y[1]] });
  ground.coverWithRoof(THATCH);
  ground.addObjects('pillar-timber', {
    x: spaceEvenly({ from: -6.6, to: 6.6, count: 4 }),
    y: VERANDA_SOUTH + 0.1,
    size: { height: WALL_HEIGHT },
  });
}

function addOpenings(ground: FloorBuilder): void {
  const height = 2.5;
  ground.addOpenings('door-sliding-glazed', {
    x: [-4.4, 0, 4.4],
    y: LIVING_PAVILION.y[0],
    width: 3.6,
    height,
  });
  ground.addOpenings('door-double', { x: 0, y: LIVING_PAVILION.y[1], height });
  ground.addOpenings('window-sliding', { x: [-4.4, 4.4], y: LIVING_PAVILION.y[1], sill: 1.1 });
  ground.addOpenings('door-sliding-glazed', {
    points: [
      [MAIN_PAVILION.x[1], 0],
      [GUEST_PAVILION.x[0], 3],
      [GUEST_PAVILION.x[0], 10],
    ],
    height,
  });
  ground.addOpenings('window-picture', {
    points: [
      [-12.75, MAIN_PAVILION.south],
      [13, GUEST_PAVILION.south],
      [13, GUEST_PAVILION.north],
    ],
    width: 3,
    height: 2,
  });
  ground.addOpenings('door-flush', { x: 11.3, y: GUEST_PAVILION.bathroom });
  ground.addOpenings('door-flush', { x: -10.8, y: MAIN_PAVILION.partition });
  ground.addOpenings('door-glazed', { x: -10.8, y: MAIN_PAVILION.north });
  ground.addOpenings('window-awning', { x: GUEST_PAVILION.x[1], y: 6.5 });
}

function addWaterGarden(builder: TemplateBuilder, ground: FloorBuilder): void {
  builder.addPaving('deck-boards', {
    x: [MAIN_PAVILION.x[1], GUEST_PAVILION.x[0]],
    y: [-5.5, GUEST_PAVILION.north],
  });
  ground.addObjects('pool-l-shaped', { x: -1, y: -0.6, size: { width: 12, depth: 7.6 } });
  ground.addObjects('sun-lounger', { x: 7, y: [-3, -1.6, -0.2, 1.2], rotation: 270 });
  ground.addObjects('parasol-thatched', { x: 8.8, y: -0.9 });
  ground.addObjects('garden-chair-hanging', { x: -8.4, y: 4.4 });
  ground.addObjects('outdoor-shower', { x: -14, y: 8.5 });
  ground.addObjects('pond-lily', { x: 13.6, y: -3 });
  ground.addObjects('path-stepping-stones', { x: 0, y: [16.6, 20.4] });
  ground.addObjects('garden-stone-lantern', { x: [-9, -3, 3, 9], y: -6.2 });
  ground.addPlants('banana-plant', {
    points: [
      [-17.5, -3],
      [-9, 13.4],
      [8.8, 14],
      [18, 1],
    ],
  });
  ground.addPlants('garden-fern', { x: [-14.6, -12.8, -11], y: -3.8 });
  ground.addPlants('bamboo-clump', { x: [-18, 18], y: [5, 8], scale: 1.3 });
  ground.addPlants('palm-coconut', {
    points: [
      [-20, 2],
      [-15, 14],
      [-7, 20],
      [7, 20],
      [15, 17],
      [20, 11],
    ],
  });
}

export const baliVilla: Template = {
  id: 'bali-villa',
  name: { en: 'Balinese pavilion villa', es: 'Villa balinesa' },
  description: {
    en: 'Three thatched pavilions share a pool among the palms: one for living, one for guests and a main suite with an open-air shower.',
    es: 'Tres pabellones con techo de paja comparten piscina entre palmeras: uno de estar, otro de invitados y una suite con ducha al aire libre.',
  },
  site: { latitude: -8.5, longitude: 115.3 },
  furnishingStyle: 'rustic',
  cover: {
    heading: 108,
    pitch: -12,
    focus: { target: [1, 4, 3], distance: 38 },
    sun: { azimuth: 160, altitude: 20 },
    areLightsOn: true,
  },
  buildProject(builder): void {
    const ground = builder.addGroundFloor({ height: WALL_HEIGHT });
    addPavilions(ground);
    addOpenings(ground);
    addWaterGarden(builder, ground);
  },
};
