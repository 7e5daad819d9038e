import type { FloorBuilder, RoomPlan, Template, TemplateBuilder } from '../kit';

const WIDTH = 11.4;
const DEPTH = 9;
const FLOOR_HEIGHT = 3;
const AXIS_X = WIDTH / 2;
const WEST = [0, 4.5] as const;
const CENTER = [4.5, 6.9] as const;
const EAST = [6.9, WIDTH] as const;
const FRONT = [0, 4.2] as const;
const BACK = [4.2, DEPTH] as const;
const BATHROOM_DEPTH = 2.9;
const LAUNDRY_SOUTH = 7;
const SIDE_BAYS = [1.3, 3.3, 8.1, 10.1];
const TALL_WINDOW = { width: 1, height: 1.9, sill: 0.6 };

function addStory(floor: FloorBuilder, materialId: string, rooms: RoomPlan[]): void {
  floor.addRooms({
    facade: { materialId },
    finishes: { floorMaterialId: 'oak-herringbone', wallPaintId: 'paint-cream' },
    rooms,
  });
  floor.addOpenings('window-cottage', { x: SIDE_BAYS, y: 0, ...TALL_WINDOW });
  floor.addOpenings('window-cottage', { x: [0, WIDTH], y: 5.6, ...TALL_WINDOW });
  floor.addOpenings('window-cottage', { x: [2.3, 9.1], y: DEPTH, sill: 1.1, height: 1.4 });
  floor.addOpenings('door-hinged', { x: CENTER, y: [3.55, 4.85], width: 0.8, height: 2.3 });
}

function addStories(ground: FloorBuilder, middle: FloorBuilder, top: FloorBuilder): void {
  const upperCore: RoomPlan[] = [
    { kind: 'bathroom', x: CENTER, y: [0, BATHROOM_DEPTH], floorMaterialId: 'marble-carrara' },
    { kind: 'landing', x: CENTER, y: [BATHROOM_DEPTH, DEPTH] },
  ];
  addStory(ground, 'limestone', [
    { kind: 'livingRoom', x: WEST, y: [0, DEPTH] },
    { kind: 'hall', x: CENTER, y: [0, DEPTH], floorMaterialId: 'checker-tile' },
    { kind: 'diningRoom', x: EAST, y: FRONT, wallPaintId: 'paint-sage' },
    { kind: 'kitchen', x: EAST, y: BACK, floorMaterialId: 'checker-tile' },
  ]);
  addStory(middle, 'stucco-sand', [
    ...upperCore,
    { kind: 'mainBedroom', x: WEST, y: FRONT, wallPaintId: 'paint-blush' },
    { kind: 'laundry', x: WEST, y: [LAUNDRY_SOUTH, DEPTH] },
    { kind: 'bathroom', x: WEST, y: [BACK[0], LAUNDRY_SOUTH], floorMaterialId: 'marble-carrara' },
    { kind: 'livingRoom', name: { en: 'Sitting room', es: 'Sala de estar' }, x: EAST, y: FRONT },
    { kind: 'office', x: EAST, y: BACK, wallPaintId: 'paint-forest' },
  ]);
  addStory(top, 'stucco-sand', [
    ...upperCore,
    { kind: 'bedroom', x: WEST, y: FRONT },
    { kind: 'singleBedroom', x: WEST, y: BACK, wallPaintId: 'paint-lavender' },
    { kind: 'childBedroom', x: EAST, y: FRONT, wallPaintId: 'paint-sky' },
    { kind: 'guestRoom', x: EAST, y: BACK },
  ]);
  middle.addOpenings('door-hinged', { x: 3.8, y: LAUNDRY_SOUTH, width: 0.8, height: 2.3 });
  ground.addOpenings('door-arched', { x: AXIS_X, y: 0, width: 1.3, height: 2.5 });
  for (const floor of [middle, top]) {
    floor.addOpenings('window-cottage', { x: AXIS_X, y: [0, DEPTH], ...TALL_WINDOW });
    floor.addOpenings('door-hinged', { x: AXIS_X, y: BATHROOM_DEPTH, width: 0.75, height: 2.3 });
  }
  for (const floor of [ground, middle])
    floor.addStair({ shape: 'U', x: 6.25, y: 5.6, width: 1.1, materialId: 'walnut-boards' });
  ground.addObjects('piano-grand', { x: 2, y: 1.6, rotation: 90 });
  middle.addObjects('balcony-juliet', { x: [...SIDE_BAYS, AXIS_X], y: -0.35, z: -0.2, scale: 0.9 });
}

function addRoof(top: FloorBuilder): void {
  top.coverWithRoof({ type: 'mansard', materialId: 'slate', pitch: 14, overhang: 0.35 });
  top.addRoofOpenings('roof-dormer-arch', { x: [2.3, AXIS_X, 9.1], y: -0.14 });
  top.addObjects('chimney-brick', { x: [1, WIDTH - 1], y: DEPTH / 2, z: FLOOR_HEIGHT + 2, rotation: 90 });
}

function addStreet(builder: TemplateBuilder, ground: FloorBuilder): void {
  const fenceY = -4;
  builder.addPaving('gravel', { x: [-4, WIDTH + 4], y: [fenceY, 0] });
  builder.addPaving('pavers', { x: [-20, 30], y: [-6.4, fenceY] });
  builder.addPaving('cobblestone', { x: [-20, 30], y: [-13, -6.4] });
  ground.addRun('fence-iron', {
    path: [
      [-4, fenceY],
      [AXIS_X - 1.3, fenceY],
    ],
    size: { height: 1.3 },
  });
  ground.addRun('fence-iron', {
    path: [
      [AXIS_X + 1.3, fenceY],
      [WIDTH + 4, fenceY],
    ],
    size: { height: 1.3 },
  });
  ground.addObjects('pillar-brick', {
    x: [-4, AXIS_X - 1.1, AXIS_X + 1.1, WIDTH + 4],
    y: fenceY,
    scale: 0.65,
    materialId: 'limestone',
  });
  ground.addObjects('topiary-cone', { x: [AXIS_X - 1.3, AXIS_X + 1.3], y: -0.7 });
  ground.addObjects('garden-lamp-post', { x: [-2, WIDTH + 2], y: -6, scale: 1.3 });
  ground.addObjects('car-convertible', { x: 2, y: -7.6, rotation: 90 });
  for (const x of [-4, WIDTH + 4])
    ground.addRun('hedge-pleached', {
      path: [
        [x, -3],
        [x, DEPTH],
      ],
    });
  ground.addPlants('tree-plane', {
    points: [
      [-9, 6],
      [17, 17],
    ],
  });
}

export const mansardTownHouse: Template = {
  id: 'mansard-town-house',
  name: { en: 'Mansard town house', es: 'Casa con mansarda' },
  description: {
    en: 'A five-bay Parisian house with a slate mansard, iron balconies and herringbone floors, on three storeys around a central stair.',
    es: 'Una casa parisina de cinco vanos con mansarda de pizarra, balcones de forja y parqué en espiga, en tres plantas con escalera central.',
  },
  site: { latitude: 48.9, longitude: 2.3 },
  furnishingStyle: 'classic',
  cover: { heading: 110, pitch: -4, focus: { target: [AXIS_X, 2, 5.7], distance: 30 } },
  buildProject(builder): void {
    const ground = builder.addGroundFloor({ height: FLOOR_HEIGHT });
    const middle = builder.addFloor();
    const top = builder.addFloor();
    addStories(ground, middle, top);
    addRoof(top);
    addStreet(builder, ground);
    builder.excludeFromBudget(['cobblestone', 'pavers']);
  },
};
