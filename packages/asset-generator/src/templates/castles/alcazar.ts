import type { LocalizedText } from '@atrio/catalog';
import type { Point } from '@atrio/engine';

import {
  createRegularPolygon,
  mirrorValue,
  scatterPlants,
  type FloorBuilder,
  type RoomPlan,
  type Template,
  type TemplateBuilder,
  type WallStyle,
} from '../kit';

const PALACE = { x: 16, south: -18 };
const COURT = { x: 10, y: 12 };
const WING_AXIS_X = (PALACE.x + COURT.x) / 2;
const TOWER = { x: 7, south: COURT.y, stairWallY: 22, north: 26 };
const GATE_Y = -28;
const RAMPART_HEIGHT = 5;
const RAMPART: Point[] = [
  [-20, GATE_Y],
  [20, GATE_Y],
  [32, -4],
  [25, 24],
  [0, 37],
  [-25, 24],
  [-32, -4],
];
const EARTH = { materialId: 'stucco-terracotta' };
const FACADE: WallStyle = { ...EARTH, thickness: 0.8 };
const LAYOUT = {
  facade: FACADE,
  partition: { thickness: 0.4 },
  finishes: { floorMaterialId: 'cement-tile', wallPaintId: 'lime-plaster' },
};
const WINDOW = { width: 1.1, height: 2.4, sill: 1.2 };

function createTowerRooms(name: LocalizedText): RoomPlan[] {
  const x = mirrorValue(TOWER.x);
  return [
    { kind: 'other', name, x, y: [TOWER.south, TOWER.stairWallY] },
    { kind: 'other', name: { en: 'Stairs', es: 'Escalera' }, x, y: [TOWER.stairWallY, TOWER.north] },
  ];
}

function addSeating(floor: FloorBuilder, [x, y]: Point): void {
  floor.addObjects('rug-medallion', { x, y, rotation: 90, scale: 1.9 });
  floor.addObjects('coffee-table-round', { x, y });
  floor.addObjects('tea-set', { x, y });
  floor.addObjects('floor-cushions', { x: [x - 1, x + 1], y: [y - 0.8, y + 0.8] });
  floor.addObjects('candle-lantern', { x, y: [y - 2, y + 2], scale: 2 });
}

function addPalace(ground: FloorBuilder): void {
  const facade = { materialId: 'stucco-white', thickness: 0.6 };
  const y = mirrorValue(COURT.y);
  ground.addRooms({
    ...LAYOUT,
    parapet: { height: 4 },
    rooms: [
      ...createTowerRooms({ en: 'Throne room', es: 'Salón del trono' }),
      {
        kind: 'other',
        facade,
        name: { en: 'Council hall', es: 'Mexuar' },
        x: mirrorValue(PALACE.x),
        y: [PALACE.south, -COURT.y],
      },
      {
        kind: 'other',
        facade,
        name: { en: 'Summer hall', es: 'Sala de verano' },
        x: [-PALACE.x, -COURT.x],
        y,
      },
      {
        kind: 'other',
        facade,
        name: { en: 'Winter hall', es: 'Sala de invierno' },
        x: [COURT.x, PALACE.x],
        y,
      },
      {
        kind: 'courtyard',
        name: { en: 'Court of the pool', es: 'Patio de la alberca' },
        x: mirrorValue(COURT.x),
        y,
        floorMaterialId: 'marble-cream',
      },
    ],
  });
  ground.addOpenings('door-archway', {
    points: [
      [0, PALACE.south],
      [0, -COURT.y],
      [0, COURT.y],
      [-COURT.x, 0],
      [COURT.x, 0],
    ],
    width: 2,
    height: 3.4,
  });
  ground.addOpenings('window-arched', { x: mirrorValue(PALACE.x), y: [-8, -6.5, 6.5, 8], ...WINDOW });
  ground.addOpenings('window-arched', {
    x: [-12, -10.5, -6, -4.5, 4.5, 6, 10.5, 12],
    y: PALACE.south,
    ...WINDOW,
  });
  ground.addOpenings('window-arched', { x: mirrorValue(COURT.x), y: [-6.5, -5, 5, 6.5], ...WINDOW });
  ground.addObjects('pond-reflecting', { x: 0, y: 0, rotation: 90, size: { width: 15 } });
  for (const side of [-1, 1]) {
    ground.addRun('arcade-moorish', {
      path: [
        [-9.6, side * 9.6],
        [9.6, side * 9.6],
      ],
    });
    ground.addRun('hedge-boxwood', {
      path: [
        [side * 4, -7],
        [side * 4, 7],
      ],
      scale: 1.5,
    });
    for (const y of mirrorValue(6)) addSeating(ground, [side * WING_AXIS_X, y]);
    addSeating(ground, [side * 8, -15]);
  }
  ground.addObjects('throne', { x: 0, y: TOWER.stairWallY - 0.8 });
}

function addTower([ground, first, second, terrace]: FloorBuilder[]): void {
  const { x, south, north, stairWallY } = TOWER;
  first.addRooms({ ...LAYOUT, rooms: createTowerRooms({ en: 'Royal chamber', es: 'Cuarto real' }) });
  second.addRooms({ ...LAYOUT, rooms: createTowerRooms({ en: 'Lookout', es: 'Mirador' }) });
  terrace.addRooms({
    facade: FACADE,
    rooms: [{ kind: 'terrace', x: mirrorValue(x), y: [south, north], floorMaterialId: 'terracotta-tile' }],
  });
  terrace.addRun('battlement-parapet', {
    ...EARTH,
    path: [
      [-x, south],
      [x, south],
      [x, north],
      [-x, north],
      [-x, south],
    ],
    z: 1,
    scale: 0.8,
  });
  for (const floor of [ground, first, second]) {
    floor.addOpenings('door-archway', { x: 4.5, y: stairWallY });
    floor.addOpenings('window-arched', { x: mirrorValue(x), y: [17.5, 19, 20.5], ...WINDOW });
    floor.addStair({
      shape: 'U',
      x: -1.4,
      y: north - 1.25,
      rotation: 90,
      width: 1.6,
      materialId: 'terracotta-tile',
    });
    floor.addObjects('candle-lantern', { x: x - 1, y: north - 1, scale: 2 });
    for (const seatingX of mirrorValue(4)) addSeating(floor, [seatingX, 16.5]);
  }
  first.addObjects('bed-canopy', { x: 0, y: stairWallY - 1.3 });
  for (const floor of [first, second])
    floor.addOpenings('window-arched', { x: [-4, -0.75, 0.75, 4], y: south, ...WINDOW });
}

function addRamparts(ground: FloorBuilder): void {
  ground.addWalls({
    ...EARTH,
    thickness: 1,
    innerFinishId: 'exposed',
    height: RAMPART_HEIGHT,
    path: RAMPART,
    isClosed: true,
  });
  ground.describeRoom([0, GATE_Y + 2], {
    kind: 'courtyard',
    name: { en: 'Orange garden', es: 'Jardín de los naranjos' },
    floorMaterialId: 'grass',
  });
  ground.addOpenings('door-castle-gate', { x: 0, y: GATE_Y, width: 2.4, height: 4 });
  ground.addObjects('arch-horseshoe', { x: 0, y: GATE_Y - 1, scale: 1.35 });
  ground.addRun('battlement-parapet', {
    ...EARTH,
    path: [...RAMPART, RAMPART[0]],
    z: RAMPART_HEIGHT,
    size: { height: 1.3 },
  });
  ground.addObjects('castle-tower-square', {
    ...EARTH,
    points: RAMPART,
    size: { width: 7, depth: 7, height: 10.5 },
  });
  ground.addObjects('minaret-moorish', { x: -15, y: 19, scale: 0.9 });
  ground.addObjects('path-brick', { x: 0, y: [-25.2, -20.6], size: { width: 2.6, depth: 4.5 } });
}

function addOasis(builder: TemplateBuilder, ground: FloorBuilder): void {
  builder.addPaving('sand', {
    polygon: createRegularPolygon({ center: [0, 0], radius: 480, cornerCount: 20 }),
  });
  ground.addPlants('tree-orange', { x: [-14, -9.5, -5, 5, 9.5, 14], y: -23 });
  ground.addPlants('palm-date', { x: mirrorValue(22), y: [-10, 0, 10], scale: 1.2 });
  scatterPlants(ground, 'palm-date', { radii: [42, 66], angles: [-45, 215], count: 24, scale: 1.3 });
  builder.excludeFromBudget(['sand']);
}

export const alcazar: Template = {
  id: 'moorish-alcazar',
  name: { en: 'Moorish alcázar', es: 'Alcázar andalusí' },
  description: {
    en: 'Red ramparts and seven square towers guard an orange garden and a whitewashed palace, whose horseshoe arches face a long, still pool.',
    es: 'Una muralla rojiza con siete torres protege un jardín de naranjos y un palacio encalado, cuyos arcos de herradura se asoman a la alberca.',
  },
  site: { latitude: 36.8, longitude: -2.5 },
  cover: {
    heading: 74,
    pitch: -27,
    focus: { target: [0, 0, 5], distance: 102 },
    sun: { azimuth: 160, altitude: 44 },
  },
  buildProject(builder): void {
    const ground = builder.addGroundFloor({ height: 5 });
    const floors = [
      ground,
      builder.addFloor(),
      builder.addFloor(),
      builder.addFloor({ name: { en: 'Roof terrace', es: 'Azotea' } }),
    ];
    addPalace(ground);
    addTower(floors);
    ground.coverWithRoof({ type: 'hip', materialId: 'clay-tile', pitch: 26, overhang: 0.7, gutters: false });
    addRamparts(ground);
    addOasis(builder, ground);
  },
};
