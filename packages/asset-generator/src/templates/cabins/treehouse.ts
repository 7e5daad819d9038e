import type { Point } from '@atrio/engine';

import type { FloorBuilder, Template, TemplateBuilder } from '../kit';

const PLATFORM_HEIGHT = 3.2;
/** The trunk stands at the origin, between the two huts. */
const DECK = { west: -2.4, east: 6.4, south: -4.2, north: 2.6 };
const DEN = { west: 2, south: -1.8 };
const SLEEPING_HUT = { west: -6, south: -1.2 };
const FRONT_RAILING: Point[] = [
  [DECK.west, SLEEPING_HUT.south],
  [DECK.west, DECK.south],
  [DECK.east, DECK.south],
  [DECK.east, DEN.south],
];
const REAR_RAILING: Point[] = [
  [DEN.west, DECK.north],
  [DECK.west, DECK.north],
];
const CURB_HEIGHT = 0.1;

function addHuts(platform: FloorBuilder): void {
  platform.addRooms({
    facade: { materialId: 'cedar', thickness: 0.14 },
    parapet: { height: CURB_HEIGHT },
    finishes: { floorMaterialId: 'pine-boards', wallPaintId: 'ash-boards' },
    rooms: [
      {
        kind: 'livingRoom',
        name: { en: 'Den', es: 'Sala de estar' },
        x: [DEN.west, DECK.east],
        y: [DEN.south, DECK.north],
      },
      { kind: 'bedroom', x: [SLEEPING_HUT.west, DECK.west], y: [SLEEPING_HUT.south, DECK.north] },
      { kind: 'terrace', polygon: [...FRONT_RAILING, [DEN.west, DEN.south], ...REAR_RAILING] },
    ],
  });
  platform.addOpenings('door-arched', {
    points: [
      [2.9, DEN.south],
      [DECK.west, -0.55],
    ],
    width: 0.9,
    height: 2.1,
  });
  platform.addOpenings('window-cottage', {
    points: [
      [5, DEN.south],
      [DECK.east, 0.4],
      [SLEEPING_HUT.west, 0.2],
    ],
  });
  platform.addOpenings('window-round', {
    x: -4.2,
    y: SLEEPING_HUT.south,
    width: 1.4,
    height: 1.4,
    sill: 0.8,
  });
  platform.coverWithRoof({
    type: 'gable',
    materialId: 'cedar-shake',
    pitch: 45,
    direction: 0,
    overhang: 0.4,
    gutters: false,
  });
  for (const path of [FRONT_RAILING, REAR_RAILING])
    platform.addRun('railing-timber', { path, z: CURB_HEIGHT });
  platform.addObjects('garden-chair-adirondack', { x: -1.6, y: -3.2 });
}

function addSupports(ground: FloorBuilder): void {
  ground.addObjects('tree-giant-oak', { x: 0, y: 0, scale: 0.75 });
  ground.addObjects('pillar-timber', {
    points: [
      [-5.2, -1],
      [-5.2, 2.4],
      [-1.6, -4],
      [5.6, -1.8],
      [5.6, 2.4],
    ],
    size: { height: PLATFORM_HEIGHT - 0.2 },
  });
  ground.addStair({ shape: 'straight', x: 6, y: -3.55, rotation: 90, materialId: 'deck-boards' });
}

function addClearing(builder: TemplateBuilder, ground: FloorBuilder): void {
  builder.addPath('gravel', {
    path: [
      [6.1, -3.55],
      [8.4, -3.8],
      [10.5, -7],
      [11, -14],
    ],
    width: 1.2,
  });
  ground.addObjects('swing-nest', { x: -6.6, y: -4, rotation: 20 });
  ground.addObjects('garden-table-picnic', { x: -3, y: -4.6 });
  ground.addPlants('garden-fern', {
    points: [
      [-3, -2],
      [8, 0],
      [3.5, 0.5],
      [-8, 0],
    ],
  });
  ground.addPlants('tree-birch', {
    points: [
      [-14, 8],
      [-10, 15],
      [11, 12],
      [13, 6],
    ],
  });
}

export const treehouse: Template = {
  id: 'treehouse',
  name: { en: 'Treehouse', es: 'Casa del árbol' },
  description: {
    en: 'Two cedar huts, one for the day and one for the night, share a deck built around the trunk of an ancient oak.',
    es: 'Dos cabañas de cedro, una para el día y otra para la noche, comparten una plataforma que rodea el tronco de un roble centenario.',
  },
  site: { latitude: 50.9, longitude: -1.6 },
  furnishingStyle: 'rustic',
  cover: {
    heading: 104,
    pitch: -5,
    focus: { target: [0, 0, 5.7], distance: 27 },
    sun: { azimuth: 185, altitude: 22 },
  },
  buildProject(builder): void {
    const ground = builder.addGroundFloor({ height: PLATFORM_HEIGHT });
    const platform = builder.addFloor({ name: { en: 'Platform', es: 'Plataforma' }, height: 2.4 });
    addHuts(platform);
    addSupports(ground);
    addClearing(builder, ground);
  },
};
