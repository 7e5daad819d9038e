import type { FloorBuilder, Template, TemplateBuilder } from '../kit';

const WIDTH = 9.6;
const DEPTH = 8;
const STAIR_HALL = [7.2, WIDTH] as const;
const CORRIDOR = { west: 3, south: 3.4, north: 4.7 };
const TERRACE_EAST = 4.4;
const PATIO_SOUTH = -4.2;
const CURB_HEIGHT = 0.15;
const FACADE = { materialId: 'brick-white' };

function addLivingFloor(lower: FloorBuilder): void {
  const toiletNorth = 2;
  lower.addRooms({
    facade: FACADE,
    parapet: { materialId: 'cedar', thickness: 0.1 },
    rooms: [
      {
        kind: 'greatRoom',
        x: [0, STAIR_HALL[0]],
        y: [0, DEPTH],
        zones: [
          { type: 'kitchen', x: [0, 3.6], y: [4.4, DEPTH] },
          { type: 'diningRoom', x: [3.6, STAIR_HALL[0]], y: [4.2, DEPTH] },
          { type: 'livingRoom', x: [0, 5], y: [0, 4.4] },
        ],
      },
      { kind: 'toilet', x: STAIR_HALL, y: [0, toiletNorth] },
      { kind: 'hall', x: STAIR_HALL, y: [toiletNorth, DEPTH] },
      {
        kind: 'courtyard',
        name: { en: 'Garden', es: 'Jardín' },
        x: [0, WIDTH],
        y: [PATIO_SOUTH, 0],
        floorMaterialId: 'grass',
      },
    ],
  });
  lower.addOpenings('door-entrance', { x: WIDTH, y: 3.3 });
  lower.addOpenings('door-doorway', { x: STAIR_HALL[0], y: 3.3, width: 1.2 });
  lower.addOpenings('door-flush', { x: 7.8, y: toiletNorth });
  lower.addOpenings('door-sliding-glazed', { x: 5.8, y: 0, width: 2.2 });
  lower.addOpenings('window-picture', { x: 2.2, y: 0, width: 3, height: 1.7 });
  lower.addOpenings('window-round', { x: 8.4, y: 0 });
  lower.addStair({ shape: 'U', x: 8.92, y: 4.93, width: 1.05, railing: 'glass' });
}

function addBedroomFloor(upper: FloorBuilder): void {
  const rearRooms = [CORRIDOR.north, DEPTH] as const;
  upper.addRooms({
    facade: { materialId: 'cedar' },
    parapet: { ...FACADE, height: CURB_HEIGHT },
    rooms: [
      { kind: 'mainBedroom', x: [TERRACE_EAST, WIDTH], y: [0, CORRIDOR.south], wallPaintId: 'paint-sage' },
      { kind: 'childBedroom', x: [0, TERRACE_EAST], y: rearRooms, wallPaintId: 'paint-ochre' },
      { kind: 'bathroom', x: [TERRACE_EAST, STAIR_HALL[0]], y: rearRooms, floorMaterialId: 'mosaic-blue' },
      {
        kind: 'landing',
        polygon: [
          [CORRIDOR.west, CORRIDOR.south],
          [WIDTH, CORRIDOR.south],
          [WIDTH, DEPTH],
          [STAIR_HALL[0], DEPTH],
          [STAIR_HALL[0], CORRIDOR.north],
          [CORRIDOR.west, CORRIDOR.north],
        ],
      },
      {
        kind: 'terrace',
        polygon: [
          [0, 0],
          [TERRACE_EAST, 0],
          [TERRACE_EAST, CORRIDOR.south],
          [CORRIDOR.west, CORRIDOR.south],
          [CORRIDOR.west, CORRIDOR.north],
          [0, CORRIDOR.north],
        ],
      },
    ],
  });
  upper.addOpenings('door-flush', {
    points: [
      [3.7, CORRIDOR.north],
      [5.1, CORRIDOR.north],
      [5.1, CORRIDOR.south],
    ],
  });
  upper.addOpenings('door-glazed', { x: CORRIDOR.west, y: 4.05, isSwingReversed: true });
  upper.addOpenings('window-picture', {
    points: [
      [5.8, 0],
      [TERRACE_EAST, 1.4],
    ],
  });
  upper.addOpenings('window-picture', { x: WIDTH, y: 5.7, width: 3.4 });
  upper.addRun('railing-glass', {
    path: [
      [0, CORRIDOR.north],
      [0, 0],
      [TERRACE_EAST, 0],
    ],
    z: CURB_HEIGHT,
  });
  upper.addObjects('sun-lounger', { x: [1.2, 2.6], y: 1.5 });
  upper.addObjects('plant-bird-of-paradise', { x: 0.8, y: 3.9 });
}

function furnishGarden(lower: FloorBuilder): void {
  lower.addObjects('garden-dining-set', { x: 3.4, y: -2.2 });
  lower.addObjects('barbecue-kettle', { x: 0.8, y: -0.9 });
  lower.addObjects('sandbox', { x: 6.6, y: -3 });
  lower.addPlants('tree-lemon', { x: 8.5, y: -1.6 });
  lower.addPlants('shrub-hydrangea', { x: [0.9, 8.7], y: -3.3, scale: 0.8 });
}

function addSurroundings(builder: TemplateBuilder, lower: FloorBuilder): void {
  lower.addObjects('topiary-ball', { x: WIDTH + 0.6, y: [2.2, 4.4] });
  lower.addObjects('bicycle-city', { x: WIDTH + 0.6, y: 6.2 });
  lower.addObjects('building-brick', { x: -8, y: 5, materialId: 'brick' });
  lower.addObjects('building-brick', { x: -8, y: 22, materialId: 'brick-yellow' });
  lower.addPlants('tree-birch', { x: [1, 6], y: DEPTH + 9 });
  builder.excludeFromBudget(['building-brick', 'tree-birch']);
}

export const gardenDuplex: Template = {
  id: 'garden-duplex',
  name: { en: 'Garden duplex', es: 'Dúplex con jardín' },
  description: {
    en: 'Two levels for a young family: open-plan living beside a private lawn, and two bedrooms upstairs around a sun terrace.',
    es: 'Dos plantas para una familia joven: abajo, un espacio diáfano abierto al jardín; arriba, dos dormitorios en torno a un solárium.',
  },
  site: { latitude: 52.5, longitude: 13.4 },
  furnishingStyle: 'scandinavian',
  cover: { heading: 112, pitch: -15, focus: { target: [5, 0, 3], distance: 22 } },
  buildProject(builder): void {
    const lower = builder.addGroundFloor();
    const upper = builder.addFloor();
    addLivingFloor(lower);
    addBedroomFloor(upper);
    for (const floor of [lower, upper])
      floor.addOpenings('window-sliding', { x: [2.2, 5.8], y: DEPTH, sill: 1.05 });
    upper.coverWithRoof({ type: 'flat', materialId: 'green-roof', overhang: 0.2 });
    furnishGarden(lower);
    builder.addPaving('pavers', { x: [WIDTH, WIDTH + 3], y: [PATIO_SOUTH, DEPTH] });
    addSurroundings(builder, lower);
  },
};
