import {
  createRegularPolygon,
  spaceEvenly,
  type FloorBuilder,
  type Template,
  type TemplateBuilder,
} from '../kit';

const WIDTH = 14;
const DEPTH = 8.8;
const SPINE_Y = 4.8;
const DECK_FRONT_Y = -3.4;
const CORE = [5.4, 8.6] as const;
const TOWER = { x: [9.8, WIDTH], y: [0, SPINE_Y] } as const;
const STILT_SIZE = { width: 0.35, depth: 0.35, height: 2.5 };
const BLUE_BOARDS = { materialId: 'clapboard-blue' };
const FINISHES = { floorMaterialId: 'ash-boards' };
const ROOF = {
  type: 'hip',
  materialId: 'corrugated-steel',
  pitch: 24,
  overhang: 0.7,
  gutters: false,
} as const;

function addBeachLevel(ground: FloorBuilder): void {
  ground.addRooms({
    facade: { materialId: 'clapboard-white' },
    rooms: [{ kind: 'laundry', x: CORE, y: [SPINE_Y, DEPTH] }],
  });
  ground.addOpenings('door-hinged', { x: 7, y: SPINE_Y });
  ground.addObjects('column-tuscan', {
    x: spaceEvenly({ from: 0.1, to: WIDTH - 0.1, count: 4 }),
    y: [DECK_FRONT_Y + 0.1, 0, SPINE_Y, DEPTH - 0.1],
    size: STILT_SIZE,
    materialId: 'paint-white',
  });
  ground.addStair({ shape: 'straight', x: 13, y: -2.5, rotation: 90, materialId: 'deck-boards' });
}

function addLivingLevel(main: FloorBuilder): void {
  const curbHeight = 0.1;
  main.addRooms({
    facade: BLUE_BOARDS,
    parapet: { materialId: 'clapboard-white', height: curbHeight },
    finishes: FINISHES,
    rooms: [
      { kind: 'terrace', x: [0, WIDTH], y: [DECK_FRONT_Y, 0] },
      {
        kind: 'greatRoom',
        x: [0, WIDTH],
        y: [0, SPINE_Y],
        selection: { cabinetColor: 'paint-sky', fabricColor: 'paint-linen' },
        zones: [
          { type: 'kitchen', x: [0, 2.8], y: [0, SPINE_Y] },
          { type: 'diningRoom', x: [2.6, 5.8], y: [0, SPINE_Y] },
          { type: 'livingRoom', x: [6.6, 10.6], y: [0, SPINE_Y] },
        ],
      },
      { kind: 'mainBedroom', x: [0, CORE[0]], y: [SPINE_Y, DEPTH] },
      { kind: 'corridor', x: CORE, y: [SPINE_Y, 6.1] },
      { kind: 'bathroom', x: CORE, y: [6.1, DEPTH], floorMaterialId: 'mosaic-blue' },
      { kind: 'childBedroom', x: [CORE[1], WIDTH], y: [SPINE_Y, DEPTH], wallPaintId: 'paint-sky' },
    ],
  });
  main.addOpenings('door-sliding-glazed', { x: [4.2, 7.8], y: 0, width: 2.8 });
  main.addOpenings('window-sliding', {
    points: [
      [11.9, 0],
      [WIDTH, 2.4],
      [WIDTH, 6.8],
      [0, 2.4],
      [0, 6.8],
    ],
    width: 2.2,
    sill: 1,
  });
  main.addOpenings('window-round', {
    points: [
      [1.4, 0],
      [7, DEPTH],
    ],
  });
  main.addOpenings('door-doorway', { x: 6.1, y: SPINE_Y });
  main.addOpenings('door-flush', {
    points: [
      [CORE[0], 5.45],
      [CORE[1], 5.45],
      [7.9, 6.1],
    ],
  });
  main.addRun('railing-timber', {
    path: [
      [0, 0],
      [0, DECK_FRONT_Y],
      [WIDTH, DECK_FRONT_Y],
      [WIDTH, 0],
    ],
    materialId: 'paint-white',
  });
  main.addObjects('garden-chair-deck', { x: [1.2, 2.4], y: -1.8 });
  main.addStair({ shape: 'spiral', x: 12.3, y: 3.5, width: 0.9, rotation: 180 });
}

function addLookout(lookout: FloorBuilder): void {
  lookout.addRooms({
    facade: BLUE_BOARDS,
    finishes: FINISHES,
    rooms: [{ kind: 'office', name: { en: 'Lookout', es: 'Mirador' }, ...TOWER }],
  });
  lookout.addOpenings('window-sliding', {
    points: [
      [11.9, 0],
      [WIDTH, 2.4],
    ],
    width: 3,
    height: 1.4,
  });
}

function addBeach(builder: TemplateBuilder, ground: FloorBuilder): void {
  builder.addPaving('sand', {
    polygon: createRegularPolygon({ center: [3, 6], radius: 60, cornerCount: 24 }),
  });
  ground.addObjects('path-boardwalk', { x: 14.8, y: [-4, -8] });
  ground.addObjects('hammock', { x: 2.4, y: -1.6 });
  ground.addObjects('boat-kayak', { x: 7, y: -6, rotation: 70 });
  ground.addObjects('boat-rowboat', { x: 0.5, y: -6.5, rotation: 300 });
  ground.addObjects('outdoor-shower', { x: 4.6, y: 3.6 });
  ground.addObjects('car-convertible', { x: 11.6, y: 4.4 });
  ground.addObjects('parasol-thatched', { x: 18.6, y: 0 });
  ground.addObjects('sun-lounger', { x: [17.7, 19.5], y: -0.8 });
  ground.addPlants('palm-coconut', {
    points: [
      [-4.6, 1],
      [-3, 13],
      [19.4, 9],
      [7, 15],
    ],
  });
  ground.addPlants('grass-pampas', {
    points: [
      [-3, -3],
      [16.4, 5],
      [11, -6.4],
    ],
    scale: 0.6,
  });
}

export const beachHouse: Template = {
  id: 'beach-house',
  name: { en: 'Beach house on stilts', es: 'Casa de playa sobre pilotes' },
  description: {
    en: 'Raised above the sand to catch the breeze, with a wide deck, a shaded hammock below and a spiral stair up to a lookout.',
    es: 'Elevada sobre la arena para recibir la brisa, con una gran terraza, una hamaca a la sombra y una escalera de caracol hasta el mirador.',
  },
  site: { latitude: 26.4, longitude: -82.1 },
  furnishingStyle: 'scandinavian',
  cover: { heading: 116, pitch: -12, fillRatio: 0.84, sun: { azimuth: 170, altitude: 42 } },
  buildProject(builder): void {
    const ground = builder.addGroundFloor();
    const main = builder.addFloor();
    const lookout = builder.addFloor({ name: { en: 'Lookout', es: 'Mirador' } });
    addBeachLevel(ground);
    addLivingLevel(main);
    addLookout(lookout);
    for (const floor of [main, lookout]) floor.coverWithRoof(ROOF);
    addBeach(builder, ground);
    builder.excludeFromBudget(['sand']);
  },
};
