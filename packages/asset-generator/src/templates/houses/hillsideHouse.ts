import type { FloorBuilder, Template, TemplateBuilder } from '../kit';

const WIDTH = 13;
const DEPTH = 9;
const STAIR_HALL = { west: 7, east: 9.4 };
const SPINE_Y = 4.4;
const GARAGE_FRONT_Y = -3;
const FLOOR_HEIGHT = 2.7;
const DRIVE_DEPTH = 0.5;
const GROUND_ELEVATION = FLOOR_HEIGHT - DRIVE_DEPTH;

function addBasement(basement: FloorBuilder): void {
  basement.addRooms({
    facade: { materialId: 'ledgestone' },
    finishes: { floorMaterialId: 'concrete-polished' },
    rooms: [
      { kind: 'garage', x: [0, STAIR_HALL.west], y: [GARAGE_FRONT_Y, SPINE_Y] },
      { kind: 'other', name: { en: 'Gym', es: 'Gimnasio' }, x: [0, STAIR_HALL.west], y: [SPINE_Y, DEPTH] },
      { kind: 'hall', x: [STAIR_HALL.west, STAIR_HALL.east], y: [GARAGE_FRONT_Y, DEPTH] },
      {
        kind: 'other',
        name: { en: 'Wine cellar', es: 'Bodega' },
        x: [STAIR_HALL.east, WIDTH],
        y: [0, DEPTH],
        wallPaintId: 'brick-reclaimed',
      },
    ],
  });
  basement.addOpenings('door-garage', { x: [1.9, 5.1], y: GARAGE_FRONT_Y });
  basement.addOpenings('door-entrance', { x: 8.2, y: GARAGE_FRONT_Y });
  basement.addOpenings('door-flush', {
    points: [
      [STAIR_HALL.west, 3.6],
      [STAIR_HALL.west, 5.2],
      [STAIR_HALL.east, 5.2],
    ],
  });
  basement.addObjects('treadmill', { x: 1, y: 7.6 });
  basement.addObjects('bench-press', { x: 3.4, y: 7.8 });
  basement.addObjects('dumbbell-rack', { x: 5.8, y: 8.4 });
  basement.addObjects('wine-cask', { x: 12.3, y: [1, 2, 3, 6, 7, 8], rotation: 270 });
  basement.addObjects('bar-table-round', { x: 11.8, y: 4.5 });
  basement.addObjects('ceiling-light-tube', {
    points: [
      [3.5, 6.7],
      [11.2, 4.5],
    ],
  });
}

function addLivingFloor(ground: FloorBuilder): void {
  const kitchenEast = 5.2;
  ground.addRooms({
    facade: { materialId: 'stucco-white' },
    parapet: { materialId: 'ledgestone', height: 0.9 },
    rooms: [
      { kind: 'terrace', x: [0, STAIR_HALL.east], y: [GARAGE_FRONT_Y, 0] },
      {
        kind: 'greatRoom',
        polygon: [
          [0, 0],
          [WIDTH, 0],
          [WIDTH, SPINE_Y],
          [kitchenEast, SPINE_Y],
          [kitchenEast, DEPTH],
          [0, DEPTH],
        ],
        zones: [
          { type: 'kitchen', x: [0, kitchenEast], y: [SPINE_Y, DEPTH] },
          { type: 'diningRoom', x: [0, kitchenEast], y: [0, SPINE_Y] },
          { type: 'livingRoom', x: [STAIR_HALL.west, WIDTH], y: [0, SPINE_Y] },
        ],
      },
      { kind: 'toilet', x: [kitchenEast, STAIR_HALL.west], y: [SPINE_Y, 6.6] },
      { kind: 'laundry', x: [kitchenEast, STAIR_HALL.west], y: [6.6, DEPTH] },
      { kind: 'landing', x: [STAIR_HALL.west, STAIR_HALL.east], y: [SPINE_Y, DEPTH] },
      { kind: 'office', x: [STAIR_HALL.east, WIDTH], y: [SPINE_Y, DEPTH] },
    ],
  });
  ground.addOpenings('door-sliding-glazed', { x: [2.4, 7.1], y: 0, width: 3.4 });
  ground.addOpenings('window-picture', {
    points: [
      [11.2, 0],
      [WIDTH, 2.2],
    ],
    width: 2.4,
    height: 1.7,
  });
  ground.addOpenings('window-sliding', {
    points: [
      [WIDTH, 7.2],
      [0, 2.2],
      [0, 6.7],
    ],
    sill: 1.1,
    height: 1.1,
  });
  ground.addOpenings('door-glazed', { x: 4.4, y: DEPTH });
  ground.addOpenings('door-doorway', { x: 8.2, y: SPINE_Y, width: 1.4 });
  ground.addOpenings('door-flush', {
    points: [
      [STAIR_HALL.west, 5],
      [STAIR_HALL.east, 5],
      [kitchenEast, 7.2],
    ],
  });
}

function addBedroomFloor(upper: FloorBuilder): void {
  const corridor = { west: 3.6, north: 5.9 };
  upper.addRooms({
    facade: { materialId: 'cedar' },
    rooms: [
      { kind: 'bedroom', x: [0, 4.8], y: [0, SPINE_Y] },
      { kind: 'childBedroom', x: [4.8, STAIR_HALL.east], y: [0, SPINE_Y], wallPaintId: 'paint-sage' },
      {
        kind: 'mainBedroom',
        x: [STAIR_HALL.east, WIDTH],
        y: [0, corridor.north],
        wallPaintId: 'paint-linen',
      },
      {
        kind: 'bathroom',
        x: [STAIR_HALL.east, WIDTH],
        y: [corridor.north, DEPTH],
        wallPaintId: 'porcelain-sand',
      },
      { kind: 'bathroom', x: [corridor.west, STAIR_HALL.west], y: [corridor.north, DEPTH] },
      { kind: 'guestRoom', x: [0, corridor.west], y: [SPINE_Y, DEPTH] },
      {
        kind: 'landing',
        polygon: [
          [corridor.west, SPINE_Y],
          [STAIR_HALL.east, SPINE_Y],
          [STAIR_HALL.east, DEPTH],
          [STAIR_HALL.west, DEPTH],
          [STAIR_HALL.west, corridor.north],
          [corridor.west, corridor.north],
        ],
      },
    ],
  });
  upper.addOpenings('window-picture', { x: [2.4, 7.1], y: 0, width: 3.4, height: 2 });
  upper.addOpenings('window-picture', {
    points: [
      [11.2, 0],
      [WIDTH, 2.2],
    ],
    width: 2.4,
    height: 2,
  });
  upper.addOpenings('window-sliding', {
    points: [
      [WIDTH, 7.2],
      [0, 6.7],
      [5.3, DEPTH],
      [8.2, DEPTH],
    ],
    sill: 1.3,
    height: 0.9,
  });
  upper.addOpenings('door-flush', { x: [4.2, 5.5], y: SPINE_Y });
  upper.addOpenings('door-flush', { x: [corridor.west, STAIR_HALL.east], y: 5.15 });
  upper.addOpenings('door-flush', { x: [6.2, 12.2], y: corridor.north });
  upper.coverWithRoof({ type: 'modern', direction: 90, pitch: 8, overhang: 0.9 });
}

function addHillside(builder: TemplateBuilder, ground: FloorBuilder): void {
  // The slope passes the level of the ground floor at the back door.
  builder.addTerrain({
    kind: 'slope',
    x: [-14, 27],
    y: [0, 3 * DEPTH],
    depthOrHeight: 3 * GROUND_ELEVATION,
    direction: 270,
    datum: null,
  });
  builder.addTerrain({
    kind: 'accessRamp',
    x: [0, STAIR_HALL.east],
    y: [-10, GARAGE_FRONT_Y],
    depthOrHeight: DRIVE_DEPTH,
    direction: 90,
    materialId: 'pavers',
  });
  builder.addTerrain({ kind: 'mound', x: [-40, 36], y: [DEPTH + 2, 60], depthOrHeight: 8 });
  builder.addPaving('asphalt', { x: [-20, 32], y: [-15, -10] });
  ground.addObjects('garden-dining-set', { x: 4.75, y: -1.7, scale: 0.9 });
  ground.addObjects('planter-trough', { x: [0.9, 8.5], y: -2.5 });
  ground.addPlants('tree-scots-pine', {
    points: [
      [-6, 12],
      [3, 19],
      [19, 17],
    ],
    scale: 0.85,
  });
  ground.addPlants('tree-spruce', {
    points: [
      [-9, 5],
      [-4, 21],
      [11, 16],
      [12, 24],
      [23, 9],
    ],
    scale: 0.8,
  });
  ground.addPlants('boulders', {
    points: [
      [11.5, -2.2],
      [15.5, 2],
      [17, 6],
      [-2.5, -1],
    ],
  });
  ground.addPlants('shrub-juniper', {
    points: [
      [13.8, -1.6],
      [15.4, 4.4],
      [-2.2, -4],
    ],
  });
  ground.addPlants('grass-pampas', { x: 11, y: [-4.6, -7], scale: 0.7 });
}

export const hillsideHouse: Template = {
  id: 'hillside-house',
  name: { en: 'Hillside house', es: 'Casa en ladera' },
  description: {
    en: 'Three levels set into a wooded slope. The drive dips into a stone basement garage, whose roof is the living room’s terrace.',
    es: 'Tres niveles encajados en una ladera arbolada. La rampa baja al garaje del sótano, cuya cubierta es la terraza del salón.',
  },
  site: { latitude: 46, longitude: 8.9 },
  cover: { heading: 132, pitch: -6, fillRatio: 0.8, sun: { azimuth: 160, altitude: 40 } },
  buildProject(builder): void {
    const ground = builder.addGroundFloor({ elevation: GROUND_ELEVATION, height: FLOOR_HEIGHT });
    const basement = builder.addFloor({ position: 'basement' });
    const upper = builder.addFloor();
    addBasement(basement);
    addLivingFloor(ground);
    addBedroomFloor(upper);
    for (const floor of [basement, ground])
      floor.addStair({ shape: 'U', x: 8.75, y: 5.9, width: 1.1, railing: 'glass' });
    addHillside(builder, ground);
    builder.excludeFromBudget(['earthwork-fill', 'asphalt']);
  },
};
