import type { FloorBuilder, Template, TemplateBuilder, WallStyle } from '../kit';

const WIDTH = 16;
const DEPTH = 10;
const AXIS_X = WIDTH / 2;
const CORE = { west: 4, east: 12 };
const WING_FRONT_Y = 3;
const STAIR_HALL = { west: 9.6, south: 5.2 };
const LOGS: WallStyle = { buildingSystem: 'log', innerFinishId: 'exposed' };
const FINISHES = { floorMaterialId: 'pine-boards', wallPaintId: 'paint-linen' };
const ROOF = { type: 'gable', materialId: 'cedar-shake', pitch: 30 } as const;

function addGroundFloor(ground: FloorBuilder): void {
  ground.addRooms({
    facade: LOGS,
    finishes: FINISHES,
    rooms: [
      {
        kind: 'greatRoom',
        polygon: [
          [CORE.west, 0],
          [CORE.east, 0],
          [CORE.east, STAIR_HALL.south],
          [STAIR_HALL.west, STAIR_HALL.south],
          [STAIR_HALL.west, DEPTH],
          [CORE.west, DEPTH],
        ],
        zones: [
          { type: 'kitchen', x: [CORE.west, STAIR_HALL.west], y: [5.6, DEPTH] },
          { type: 'diningRoom', x: [CORE.west, 7.4], y: [0, 4] },
          { type: 'livingRoom', x: [7.4, CORE.east], y: [0, 4.6] },
        ],
      },
      { kind: 'landing', x: [STAIR_HALL.west, CORE.east], y: [STAIR_HALL.south, DEPTH] },
      { kind: 'hall', x: [CORE.east, WIDTH], y: [WING_FRONT_Y, 6.8], floorMaterialId: 'slate-tile' },
      {
        kind: 'bathroom',
        name: { en: 'Sauna', es: 'Sauna' },
        x: [CORE.east, WIDTH],
        y: [6.8, DEPTH],
        floorMaterialId: 'slate-tile',
      },
      { kind: 'mainBedroom', x: [0, CORE.west], y: [WING_FRONT_Y, 7.6] },
      { kind: 'bathroom', x: [0, CORE.west], y: [7.6, DEPTH] },
    ],
  });
  ground.addOpenings('door-entrance', { x: 14, y: WING_FRONT_Y });
  ground.addOpenings('door-doorway', {
    points: [
      [CORE.east, 6],
      [10.8, STAIR_HALL.south],
    ],
    width: 1.1,
  });
  ground.addOpenings('door-hinged', {
    points: [
      [12.9, 6.8],
      [CORE.west, 4.8],
      [3.2, 7.6],
    ],
    width: 0.8,
  });
  ground.addOpenings('window-picture', { x: [6, 10], y: 0, width: 2.4 });
  ground.addOpenings('window-cottage', {
    points: [
      [2, WING_FRONT_Y],
      [WIDTH, 5],
      [2, DEPTH],
      [6.8, DEPTH],
    ],
    sill: 1,
    height: 1.1,
  });
  ground.addStair({ shape: 'U', x: 11.3, y: 6.9, width: 1.05, materialId: 'pine-boards' });
  ground.addObjects('sauna', { x: 14.85, y: 8.95 });
  ground.addObjects('wood-stove', { x: 11.45, y: 4, rotation: 270 });
}

function addUpperFloor(upper: FloorBuilder): void {
  const corridor = { west: 6.9, north: 6.8 };
  upper.addRooms({
    facade: LOGS,
    finishes: FINISHES,
    rooms: [
      { kind: 'bedroom', x: [CORE.west, AXIS_X], y: [0, STAIR_HALL.south] },
      { kind: 'guestRoom', x: [AXIS_X, CORE.east], y: [0, STAIR_HALL.south] },
      { kind: 'childBedroom', x: [CORE.west, corridor.west], y: [STAIR_HALL.south, DEPTH] },
      { kind: 'bathroom', x: [corridor.west, STAIR_HALL.west], y: [corridor.north, DEPTH] },
      {
        kind: 'landing',
        polygon: [
          [corridor.west, STAIR_HALL.south],
          [CORE.east, STAIR_HALL.south],
          [CORE.east, DEPTH],
          [STAIR_HALL.west, DEPTH],
          [STAIR_HALL.west, corridor.north],
          [corridor.west, corridor.north],
        ],
      },
    ],
  });
  upper.addOpenings('door-french', { x: [6, 10], y: 0 });
  upper.addOpenings('door-hinged', {
    points: [
      [7.45, STAIR_HALL.south],
      [8.6, STAIR_HALL.south],
      [corridor.west, 6],
      [7.6, corridor.north],
    ],
    width: 0.8,
  });
  upper.addOpenings('window-cottage', { x: [5.4, 8.2, 10.8], y: DEPTH, width: 1 });
  upper.addObjects('balcony-timber', { x: AXIS_X, y: -0.85, z: -0.7, size: { width: 7.4 } });
}

function addForest(builder: TemplateBuilder, ground: FloorBuilder): void {
  builder.addPath('gravel', {
    path: [
      [14, WING_FRONT_Y],
      [14, -3],
      [18, -10],
    ],
    width: 1.8,
  });
  ground.addObjects('hot-tub-barrel', { x: 1.2, y: 0 });
  ground.addObjects('shed-log-store', { x: 16.8, y: 8.2, rotation: 90 });
  ground.addObjects('fire-pit-stone', { x: AXIS_X, y: -4.6 });
  ground.addObjects('garden-chair-adirondack', { x: AXIS_X - 1.7, y: -4.6, rotation: 90 });
  ground.addObjects('garden-chair-adirondack', { x: AXIS_X + 1.7, y: -4.6, rotation: 270 });
  ground.addObjects('car-off-roader', { x: 19, y: 1.5, rotation: 15 });
  ground.addObjects('garden-lamp-post', { x: 15.4, y: -1 });
  ground.addPlants('tree-spruce', {
    points: [
      [-5, 5],
      [-4, 13],
      [2, 15],
      [-10, 11],
      [11, 17],
      [17, 15],
      [21, 10],
    ],
  });
  ground.addPlants('tree-blue-spruce', {
    points: [
      [-4, -1],
      [23, 5],
    ],
  });
}

export const logLodge: Template = {
  id: 'log-lodge',
  name: { en: 'Log lodge', es: 'Casa de troncos' },
  description: {
    en: 'A mountain home of round pine logs, with a long balcony under the main gable, a bedroom wing, a sauna and a hot tub among the spruces.',
    es: 'Una casa de montaña de troncos de pino, con un gran balcón bajo el hastial, un ala para el dormitorio principal, sauna y tina entre abetos.',
  },
  site: { latitude: 51.2, longitude: -115.6 },
  furnishingStyle: 'rustic',
  cover: { heading: 112, pitch: -8, fillRatio: 0.76, season: 'winter', weather: 'snow', areLightsOn: true },
  buildProject(builder): void {
    const ground = builder.addGroundFloor();
    const upper = builder.addFloor();
    addGroundFloor(ground);
    addUpperFloor(upper);
    upper.coverWithRoof({ ...ROOF, overhang: 1.2 });
    ground.coverWithRoof({ ...ROOF, overhang: 0.7, direction: 270 });
    upper.addObjects('chimney-stone', { x: 11.2, y: 4, z: 2.9 });
    addForest(builder, ground);
  },
};
