import { spaceEvenly, type FloorBuilder, type Template, type TemplateBuilder } from '../kit';

const WIDTH = 11;
const DEPTH = 9;
const AXIS_X = WIDTH / 2;
const WEST = [0, 4.3] as const;
const HALL = { x: [4.3, 6.7], y: [0, 7.2] } as const;
const EAST = [6.7, WIDTH] as const;
const GARAGE = { x: [WIDTH, 17.6], y: [1.5, 8.5] } as const;
const PORCH_DEPTH = 2.4;
const WINDOW_BAYS = [2.2, 8.8];
const CLAPBOARD = { materialId: 'clapboard-white' };
const SHINGLES = { materialId: 'asphalt-shingle', overhang: 0.4 };

function addGroundFloor(ground: FloorBuilder): void {
  ground.addRooms({
    facade: CLAPBOARD,
    rooms: [
      { kind: 'livingRoom', x: WEST, y: [0, 5.6], wallPaintId: 'paint-linen' },
      { kind: 'office', x: WEST, y: [5.6, DEPTH], wallPaintId: 'paint-navy' },
      { kind: 'hall', ...HALL },
      { kind: 'toilet', x: HALL.x, y: [HALL.y[1], DEPTH] },
      {
        kind: 'kitchenDiner',
        x: EAST,
        y: [0, DEPTH],
        zones: [
          { type: 'kitchen', x: EAST, y: [4.8, DEPTH] },
          { type: 'diningRoom', x: EAST, y: [0, 4.4] },
        ],
      },
      { kind: 'garage', ...GARAGE, facade: { materialId: 'barn-boards' } },
    ],
  });
  ground.addOpenings('door-entrance', { x: AXIS_X, y: 0 });
  ground.addOpenings('door-doorway', { x: HALL.x, y: 1.2, width: 1.1 });
  ground.addOpenings('door-hinged', {
    points: [
      [HALL.x[0], 6.6],
      [HALL.x[1], 6.6],
      [4.95, HALL.y[1]],
      [WIDTH, 4.4],
    ],
    width: 0.8,
  });
  ground.addOpenings('door-garage', { x: [12.8, 15.8], y: GARAGE.y[0] });
  ground.addOpenings('window-cottage', { x: GARAGE.x[1], y: 5 });
  ground.addStair({ shape: 'straight', x: 6.13, y: 1.95 });
}

function addUpperFloor(upper: FloorBuilder): void {
  upper.addRooms({
    facade: CLAPBOARD,
    finishes: { floorMaterialId: 'carpet-oatmeal' },
    rooms: [
      { kind: 'mainBedroom', x: WEST, y: [0, 5.6], wallPaintId: 'paint-sage' },
      { kind: 'bathroom', x: WEST, y: [5.6, DEPTH], wallPaintId: 'subway-white' },
      { kind: 'landing', ...HALL },
      { kind: 'laundry', x: HALL.x, y: [HALL.y[1], DEPTH] },
      { kind: 'bedroom', x: EAST, y: [0, DEPTH / 2] },
      { kind: 'childBedroom', x: EAST, y: [DEPTH / 2, DEPTH], wallPaintId: 'paint-sky' },
    ],
  });
  upper.addOpenings('door-hinged', { x: HALL.x, y: [1, 6.6], width: 0.8 });
  upper.addOpenings('door-hinged', { x: 4.95, y: HALL.y[1], width: 0.8 });
  upper.addOpenings('window-shuttered', { x: AXIS_X, y: 0, sill: 1 });
}

function addRoofsAndPorch(builder: TemplateBuilder, ground: FloorBuilder, upper: FloorBuilder): void {
  const porchHeight = 2.45;
  upper.coverWithRoof({ ...SHINGLES, type: 'gable', pitch: 36 });
  upper.addRoofOpenings('roof-dormer-gable', {
    x: [...WINDOW_BAYS, AXIS_X],
    y: 0.8,
    width: 1.3,
    height: 1.1,
  });
  upper.addObjects('chimney-brick', { x: 0.8, y: DEPTH / 2, z: 5.3, rotation: 90 });
  ground.coverWithRoof({ ...SHINGLES, type: 'gable', pitch: 36, direction: 270 });
  ground.addRoof({
    x: [0, WIDTH],
    y: [-PORCH_DEPTH, 0],
    type: 'modern',
    direction: 270,
    pitch: 14,
    baseHeight: porchHeight,
    overhang: 0.3,
    gutters: false,
  });
  builder.addPaving('deck-boards', { x: [-0.2, WIDTH + 0.2], y: [-PORCH_DEPTH - 0.2, 0] });
  ground.addObjects('column-tuscan', {
    x: spaceEvenly({ from: 0.1, to: WIDTH - 0.1, count: 6 }),
    y: -PORCH_DEPTH + 0.1,
    size: { width: 0.3, depth: 0.3, height: porchHeight },
    materialId: 'paint-white',
  });
  for (const [start, end] of [WEST, EAST]) {
    ground.addRun('railing-timber', {
      path: [
        [start, -PORCH_DEPTH + 0.1],
        [end, -PORCH_DEPTH + 0.1],
      ],
      size: { width: 2.15, height: 0.9 },
      materialId: 'paint-white',
    });
  }
  ground.addObjects('rocking-chair', { x: [1.4, 3], y: -0.9 });
}

function addYard(builder: TemplateBuilder, ground: FloorBuilder): void {
  const fenceY = -7.5;
  builder.addPaving('brick-herringbone', {
    x: [AXIS_X - 0.7, AXIS_X + 0.7],
    y: [fenceY - 1, -PORCH_DEPTH - 0.2],
  });
  builder.addPaving('gravel', { x: [WIDTH + 0.3, GARAGE.x[1]], y: [-14, GARAGE.y[0]] });
  ground.addRun('fence-picket', {
    path: [
      [-4, 4],
      [-4, fenceY],
      [AXIS_X - 0.8, fenceY],
    ],
  });
  ground.addRun('fence-picket', {
    path: [
      [AXIS_X + 0.8, fenceY],
      [WIDTH, fenceY],
    ],
  });
  ground.addObjects('mailbox', { x: 10.6, y: fenceY - 0.6 });
  ground.addObjects('car-pickup', { x: 15.9, y: -3 });
  ground.addObjects('swing-double', { x: -5, y: 8 });
  ground.addPlants('shrub-hydrangea', { x: [1, 3.2, 7.8, 10], y: -3.5, scale: 0.85 });
  ground.addPlants('tree-elm', {
    points: [
      [-7, 14],
      [16, 17],
    ],
  });
  ground.addPlants('tree-apple', { x: 22, y: 6 });
}

export const farmhouse: Template = {
  id: 'farmhouse',
  name: { en: 'Porch farmhouse', es: 'Casa de campo con porche' },
  description: {
    en: 'An American family home in white clapboard, with a full-width porch, three dormers, a picket fence and a barn for two cars.',
    es: 'Una casa familiar americana de tablas blancas, con porche corrido, tres buhardillas, valla de madera y un granero para dos coches.',
  },
  site: { latitude: 44.3, longitude: -72.6 },
  furnishingStyle: 'rustic',
  cover: { heading: 106, pitch: -9, fillRatio: 0.76 },
  buildProject(builder): void {
    const ground = builder.addGroundFloor();
    const upper = builder.addFloor();
    addGroundFloor(ground);
    addUpperFloor(upper);
    for (const floor of [ground, upper]) {
      floor.addOpenings('window-shuttered', { x: WINDOW_BAYS, y: [0, DEPTH], width: 1.3, sill: 1 });
      floor.addOpenings('window-sash', { x: 0, y: [1.2, 7.3] });
    }
    addRoofsAndPorch(builder, ground, upper);
    addYard(builder, ground);
  },
};
