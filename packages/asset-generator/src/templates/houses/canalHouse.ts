import type { FloorBuilder, RoomPlan, Template, TemplateBuilder } from '../kit';

const DEPTH = 12;
const HOUSE = [0, 6.6] as const;
const WAREHOUSE = [6.6, 11.6] as const;
const STAIR_HALL = [4.8, 7.2] as const;
const FRONT = { x: HOUSE, y: [0, STAIR_HALL[0]] } as const;
const BACK = { x: [0, 4.2], y: [STAIR_HALL[1], DEPTH] } as const;
const BACK_ANNEX = { x: [BACK.x[1], HOUSE[1]], y: BACK.y } as const;
const WINDOW_BAYS = [1.3, 3.3, 5.3];
const WAREHOUSE_AXIS_X = 9.1;
const SASH = { width: 1.2, height: 2, sill: 0.55 };
const WAREHOUSE_BRICK = { materialId: 'brick' };
const ROOF = { type: 'gable', materialId: 'clay-tile', pitch: 54, overhang: 0.2, direction: 0 } as const;

function addStory(floor: FloorBuilder, rooms: RoomPlan[]): void {
  floor.addRooms({
    facade: { materialId: 'brick-charcoal' },
    rooms: [{ kind: 'landing', x: HOUSE, y: STAIR_HALL }, ...rooms],
  });
  floor.addOpenings('door-hinged', { x: 2.6, y: STAIR_HALL });
  floor.addOpenings('door-hinged', { x: BACK.x[1], y: 8.2 });
  floor.addOpenings('window-sash', { x: [1.3, 5.3], y: DEPTH, ...SASH });
}

function addLowerStories(ground: FloorBuilder, first: FloorBuilder): void {
  const warehouse = {
    x: WAREHOUSE,
    y: [0, DEPTH],
    facade: WAREHOUSE_BRICK,
    wallPaintId: 'brick-reclaimed',
  } as const;
  addStory(ground, [
    { kind: 'hall', ...FRONT, floorMaterialId: 'checker-tile' },
    { kind: 'guestRoom', ...BACK },
    { kind: 'bathroom', ...BACK_ANNEX, floorMaterialId: 'checker-tile' },
    {
      kind: 'kitchenDiner',
      ...warehouse,
      zones: [
        { type: 'kitchen', x: WAREHOUSE, y: [6.5, DEPTH] },
        { type: 'diningRoom', x: WAREHOUSE, y: [0, 6.5] },
      ],
    },
  ]);
  ground.addOpenings('door-entrance', { x: WINDOW_BAYS[0], y: 0, height: 2.3 });
  ground.addOpenings('window-sash', { x: WINDOW_BAYS.slice(1), y: 0, ...SASH });
  addStory(first, [
    { kind: 'office', ...FRONT },
    { kind: 'childBedroom', ...BACK },
    { kind: 'bathroom', ...BACK_ANNEX },
    { kind: 'livingRoom', ...warehouse, zones: [{ type: 'livingRoom', x: WAREHOUSE, y: [5.6, DEPTH] }] },
  ]);
  first.addObjects('pool-table', { x: WAREHOUSE_AXIS_X + 0.2, y: 2.8, rotation: 90 });
  first.addObjects('pendant-triple', { x: WAREHOUSE_AXIS_X + 0.2, y: 2.8, rotation: 90 });
  for (const floor of [ground, first]) {
    floor.addOpenings('door-archway', { x: HOUSE[1], y: 3.6 });
    floor.addOpenings('window-arched', {
      x: [WAREHOUSE_AXIS_X - 1.1, WAREHOUSE_AXIS_X + 1.1],
      y: 0,
      width: 1.5,
      sill: 0.3,
      height: 2,
    });
    floor.addOpenings('window-industrial', {
      points: [
        [WAREHOUSE[1], 2.5],
        [WAREHOUSE[1], 9.5],
        [WAREHOUSE_AXIS_X, DEPTH],
      ],
      sill: 1,
      height: 1.3,
    });
  }
}

function addTopStory(top: FloorBuilder): void {
  addStory(top, [
    { kind: 'mainBedroom', ...FRONT, wallPaintId: 'paint-navy' },
    { kind: 'bathroom', ...BACK },
    { kind: 'laundry', ...BACK_ANNEX },
  ]);
}

function addQuay(builder: TemplateBuilder, ground: FloorBuilder): void {
  builder.addPaving('brick-herringbone', { x: [-16, 25], y: [-4.6, 0] });
  builder.addPaving('brick-herringbone', { x: [WAREHOUSE[1], 17], y: [0, DEPTH] });
  ground.addObjects('moat', { x: 4.5, y: -7.8, size: { width: 34 } });
  ground.addObjects('bridge-arched', { x: -5, y: -7.8, rotation: 90, size: { width: 7.6, depth: 2 } });
  ground.addObjects('garden-lamp-post', { x: [-2, 6.6, 15], y: -4, scale: 1.3 });
  ground.addObjects('bicycle-city', { x: [4.2, 9], y: -0.6, rotation: 90 });
  ground.addObjects('cafe-table-set', { x: 14, y: 2 });
  ground.addPlants('flowers-tulips', { x: [-1, -2, -3, -4], y: 0.7, scale: 1.3 });
  ground.addPlants('tree-linden', {
    points: [
      [-6, 3],
      [-14, 3],
      [20, 5],
      [27, 4],
    ],
  });
}

export const canalHouse: Template = {
  id: 'canal-house',
  name: { en: 'Canal house', es: 'Casa del canal' },
  description: {
    en: 'A tall Dutch merchant’s house with a lift to all three floors. The old warehouse next door now holds the kitchen and the living room.',
    es: 'Una esbelta casa de mercader holandesa con ascensor a sus tres plantas. El antiguo almacén contiguo acoge la cocina y el salón.',
  },
  site: { latitude: 52.4, longitude: 4.9 },
  furnishingStyle: 'industrial',
  cover: {
    heading: 112,
    pitch: -10,
    focus: { target: [5.5, 0, 5.2], distance: 33 },
    sun: { azimuth: 165, altitude: 36 },
  },
  buildProject(builder): void {
    const ground = builder.addGroundFloor({ height: 3 });
    const first = builder.addFloor();
    const top = builder.addFloor();
    addLowerStories(ground, first);
    addTopStory(top);
    for (const floor of [first, top]) floor.addOpenings('window-sash', { x: WINDOW_BAYS, y: 0, ...SASH });
    for (const floor of [ground, first])
      floor.addStair({ shape: 'U', x: 3.22, y: 5.45, rotation: 270, width: 1.1 });
    builder.addElevator({ x: 1.02, y: 6, rotation: 90 });
    for (const floor of [first, top]) floor.coverWithRoof(ROOF);
    addQuay(builder, ground);
    builder.excludeFromBudget(['moat', 'bridge-arched', 'brick-herringbone']);
  },
};
