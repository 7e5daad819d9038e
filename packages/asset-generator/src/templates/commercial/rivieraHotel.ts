import type { Point } from '@atrio/engine';

import type { FloorBuilder, RoomPlan, Template, TemplateBuilder } from '../kit';

const BAY_WIDTH = 4.2;
const BAY_COUNT = 5;
const WIDTH = BAY_COUNT * BAY_WIDTH;
const DEPTH = 9;
const FLOOR_HEIGHT = 3.2;
const BAY_WEST_XS = Array.from({ length: BAY_COUNT }, (_, index) => index * BAY_WIDTH);
const BAY_XS = BAY_WEST_XS.map((x) => x + BAY_WIDTH / 2);
const BATHROOM = { width: 2.7, south: 4.6 };
const CORRIDOR_Y = 7;
const SERVICE_Y = 6;
const STAIRWELL = { west: 2 * BAY_WIDTH, east: 13.6, north: 13 };
const STAIRWELL_OUTLINE: Point[] = [
  [STAIRWELL.east, DEPTH],
  [STAIRWELL.east, STAIRWELL.north],
  [STAIRWELL.west, STAIRWELL.north],
  [STAIRWELL.west, DEPTH],
];

function createSuite(west: number, roomNumber: number): RoomPlan[] {
  const east = west + BAY_WIDTH;
  const entryX = west + BATHROOM.width;
  return [
    {
      kind: 'bedroom',
      name: { en: `Room ${roomNumber}`, es: `Habitación ${roomNumber}` },
      wallPaintId: 'paint-sky',
      furnishing: null,
      polygon: [
        [west, 0],
        [east, 0],
        [east, CORRIDOR_Y],
        [entryX, CORRIDOR_Y],
        [entryX, BATHROOM.south],
        [west, BATHROOM.south],
      ],
    },
    { kind: 'bathroom', x: [west, entryX], y: [BATHROOM.south, CORRIDOR_Y], furnishing: null },
  ];
}

/** Returns the x at `offset` from the west wall of every bay. */
function getBayXs(offset: number): number[] {
  return BAY_WEST_XS.map((west) => west + offset);
}

function furnishSuites(floor: FloorBuilder): void {
  const bedsides = { x: getBayXs(0.35), y: [1.1, 3.5], rotation: 90 };
  floor.addObjects('bed-double', { x: getBayXs(1.2), y: 2.3, rotation: 90 });
  floor.addObjects('nightstand', bedsides);
  floor.addObjects('table-lamp', bedsides);
  floor.addObjects('wardrobe', { x: getBayXs(3.78), y: 3.2, rotation: 270 });
  floor.addObjects('armchair-tub', { x: getBayXs(3.62), y: 1.5, rotation: 270 });
  floor.addObjects('shower-square', { x: getBayXs(0.6), y: 6.45 });
  floor.addObjects('toilet', { x: getBayXs(1.55), y: 6.56 });
  floor.addObjects('vanity', { x: getBayXs(0.38), y: 5.2, rotation: 90 });
  floor.addObjects('ceiling-light', { x: getBayXs(1.6), y: [5.6, 8] });
}

function addGuestFloor(floor: FloorBuilder, floorNumber: number): void {
  floor.addRooms({
    facade: { materialId: 'stucco-white', outerFinishId: 'paint-ochre' },
    rooms: [
      ...BAY_WEST_XS.flatMap((west, index) => createSuite(west, 100 * floorNumber + index + 1)),
      {
        kind: 'corridor',
        furnishing: null,
        floorMaterialId: 'carpet-navy',
        polygon: [[0, CORRIDOR_Y], [WIDTH, CORRIDOR_Y], [WIDTH, DEPTH], ...STAIRWELL_OUTLINE, [0, DEPTH]],
      },
    ],
  });
  floor.addOpenings('door-hinged', { x: getBayXs(3.45), y: CORRIDOR_Y });
  floor.addOpenings('door-flush', { x: getBayXs(BATHROOM.width), y: 5.25 });
  floor.addOpenings('door-french', { x: BAY_XS, y: 0, height: 2.4 });
  floor.addOpenings('window-shuttered', {
    points: [
      [WIDTH, 1.6],
      [WIDTH, 5.6],
      [2.1, DEPTH],
      [6.3, DEPTH],
      [15.6, DEPTH],
      [18.9, DEPTH],
    ],
  });
  floor.addObjects('balcony-iron', { x: BAY_XS, y: -0.72, z: -0.66 });
  furnishSuites(floor);
}

function addGroundFloor(ground: FloorBuilder): void {
  const toiletWest = 18.6;
  const tables = { x: [1.6, 4.2, 6.6], y: [2, 4.4] };
  ground.addRooms({
    facade: { materialId: 'stucco-white' },
    finishes: { floorMaterialId: 'cement-tile', wallPaintId: 'paint-cream' },
    rooms: [
      {
        kind: 'diningRoom',
        name: { en: 'Restaurant', es: 'Restaurante' },
        x: [0, STAIRWELL.west],
        y: [0, SERVICE_Y],
        furnishing: null,
      },
      { kind: 'kitchen', x: [0, STAIRWELL.west], y: [SERVICE_Y, DEPTH] },
      { kind: 'toilet', x: [toiletWest, WIDTH], y: [SERVICE_Y, DEPTH], furnishing: null },
      {
        kind: 'other',
        name: { en: 'Reception', es: 'Recepción' },
        floorMaterialId: 'marble-cream',
        polygon: [
          [STAIRWELL.west, 0],
          [WIDTH, 0],
          [WIDTH, SERVICE_Y],
          [toiletWest, SERVICE_Y],
          [toiletWest, DEPTH],
          ...STAIRWELL_OUTLINE,
        ],
      },
    ],
  });
  ground.addOpenings('door-french', { x: WIDTH / 2, y: 0, width: 2, height: 2.4 });
  ground.addOpenings('window-arched', {
    points: [
      [BAY_XS[0], 0],
      [BAY_XS[1], 0],
      [BAY_XS[3], 0],
      [BAY_XS[4], 0],
      [0, 3],
      [WIDTH, 3.6],
    ],
    width: 2.2,
    height: 2.2,
    sill: 0.3,
  });
  ground.addOpenings('window-shuttered', { x: [2.1, 6.3], y: DEPTH, sill: 1.1 });
  ground.addOpenings('door-archway', { x: STAIRWELL.west, y: 3.2, width: 1.6 });
  ground.addOpenings('door-flush', {
    points: [
      [7.7, SERVICE_Y],
      [toiletWest, 6.9],
    ],
  });
  ground.addObjects('dining-set-round', tables);
  ground.addObjects('pendant-rattan', tables);
  ground.addObjects('reception-desk', { x: 15.4, y: 7.2 });
  ground.addObjects('lobby-banquette', { x: 14, y: 3 });
  ground.addObjects('sofa-camelback', { x: 19.7, y: 5.4 });
  ground.addObjects('coffee-table-round', { x: 19.4, y: 3.9 });
  ground.addObjects('armchair-tub', { x: [18.6, 20], y: 2.5, rotation: 180 });
  ground.addObjects('chandelier-classic', { x: [10.5, 16.5], y: 4.5 });
  ground.addObjects('toilet', { x: 20.4, y: DEPTH - 0.48 });
  ground.addObjects('vanity', { x: 19.3, y: DEPTH - 0.38 });
  ground.addObjects('ceiling-light', { x: 19.8, y: 7.5 });
}

function addPoolTerrace(builder: TemplateBuilder, ground: FloorBuilder): void {
  builder.addPaving('flagstone', { x: [-3, WIDTH + 3], y: [-12.5, 0] });
  ground.addObjects('pool-roman', { x: WIDTH / 2, y: -8.4 });
  ground.addObjects('sun-lounger', { x: [3.6, 5.8, 7.4, 13.6, 15.2, 17.4], y: -4 });
  ground.addObjects('parasol-round', { x: [4.7, 16.3], y: -3.6 });
  ground.addObjects('planter-urn', { x: [8.8, 12.2], y: -0.7 });
  ground.addPlants('palm-fan', {
    points: [
      [-3.8, 1],
      [-6.5, 6],
      [25, 4],
    ],
  });
  ground.addPlants('palm-date', {
    points: [
      [-6, -5],
      [27, 11],
    ],
  });
  ground.addPlants('shrub-azalea', { x: [-4, WIDTH + 4], y: [-11, -8.5, -2], scale: 1.3 });
}

export const rivieraHotel: Template = {
  id: 'riviera-hotel',
  name: { en: 'Riviera hotel', es: 'Hotel de la Riviera' },
  description: {
    en: 'A small ochre hotel with ten en-suite rooms, each with a balcony over the pool. The reception and the restaurant fill the ground floor.',
    es: 'Un pequeño hotel de color ocre con diez habitaciones, todas con baño y balcón sobre la piscina. La recepción y el restaurante ocupan la planta baja.',
  },
  site: { latitude: 43.8, longitude: 7.5 },
  cover: {
    heading: 108,
    pitch: -12,
    focus: { target: [10.5, 0, 4.2], distance: 41 },
    sun: { azimuth: 195, altitude: 38 },
  },
  buildProject(builder): void {
    const ground = builder.addGroundFloor({ height: FLOOR_HEIGHT });
    const [first, top] = [builder.addFloor(), builder.addFloor()];
    addGuestFloor(top, 2);
    addGuestFloor(first, 1);
    addGroundFloor(ground);
    for (const floor of [ground, first]) floor.addStair({ shape: 'U', x: 10.2, y: 9.6, width: 1.1 });
    builder.addElevator({ x: 12.4, y: 11.8 });
    top.coverWithRoof({ type: 'hip', materialId: 'clay-tile', pitch: 26, overhang: 0.7 });
    addPoolTerrace(builder, ground);
  },
};
