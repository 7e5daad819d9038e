import type { Point } from '@atrio/engine';

import {
  createRegularPolygon,
  type FloorBuilder,
  type RoomPlan,
  type Template,
  type TemplateBuilder,
} from '../kit';

const STORY_HEIGHT = 3.4;
const HALF_WIDTH = 13;
const COURT = { x: [-7.5, 7.5], y: [0, 13] } as const;
const MAIN_RANGE = [COURT.y[1], 19] as const;
const WEST_WING = [-HALF_WIDTH, COURT.x[0]] as const;
const EAST_WING = [COURT.x[1], HALF_WIDTH] as const;
const WING_AXES = [-10.25, 10.25];
const WING_BATHROOMS = [5, 8] as const;
const HALL = [-2.5, 2.5] as const;
const ENFILADE_Y = 13.9;
const LOGGIA_SOUTH = 10.4;
const FACADE = { materialId: 'stucco-terracotta', thickness: 0.4 };
const FINISHES = { floorMaterialId: 'terracotta-tile', wallPaintId: 'lime-plaster' };

function addGroundFloor(ground: FloorBuilder): void {
  const wingRooms = [WEST_WING, EAST_WING].flatMap((x): RoomPlan[] => [
    { kind: 'guestRoom', x, y: [0, WING_BATHROOMS[0]] },
    { kind: 'bathroom', x, y: WING_BATHROOMS, floorMaterialId: 'mosaic-blue' },
    { kind: 'bedroom', x, y: [WING_BATHROOMS[1], MAIN_RANGE[0]] },
  ]);
  ground.addRooms({
    facade: FACADE,
    finishes: FINISHES,
    rooms: [
      ...wingRooms,
      { kind: 'kitchen', x: WEST_WING, y: MAIN_RANGE },
      { kind: 'diningRoom', x: [COURT.x[0], HALL[0]], y: MAIN_RANGE, wallPaintId: 'paint-ochre' },
      { kind: 'hall', x: HALL, y: MAIN_RANGE, floorMaterialId: 'cement-tile' },
      {
        kind: 'livingRoom',
        x: [HALL[1], COURT.x[1]],
        y: MAIN_RANGE,
        selection: { rug: 'rug-berber', fabricColor: 'paint-burgundy' },
      },
      {
        kind: 'office',
        name: { en: 'Library', es: 'Biblioteca' },
        x: EAST_WING,
        y: MAIN_RANGE,
        wallPaintId: 'paint-navy',
      },
    ],
  });
  ground.addOpenings('door-castle-gate', { x: 0, y: MAIN_RANGE[0], height: 2.8 });
  ground.addOpenings('door-archway', { x: [...COURT.x, ...HALL], y: ENFILADE_Y + 0.4 });
  ground.addOpenings('door-arched', { x: COURT.x, y: [3.9, 9.1] });
  ground.addOpenings('door-hinged', { x: [-12.1, 12.1], y: WING_BATHROOMS, width: 0.8 });
  ground.addOpenings('window-arched', {
    x: COURT.x,
    y: [1.6, 6.5, 11.6],
    sill: 1.1,
    height: 1.4,
    width: 0.9,
  });
  ground.addOpenings('window-arched', { x: WING_AXES.flatMap((x) => [x - 0.7, x + 0.7]), y: 0, height: 1.9 });
  ground.addStair({ shape: 'U', x: 0.6, y: 15.15, width: 1.2, materialId: 'terracotta-tile' });
}

function addUpperFloor(upper: FloorBuilder): void {
  const gallery = [MAIN_RANGE[0], 14.8] as const;
  const rearRooms = [gallery[1], MAIN_RANGE[1]] as const;
  const west = [COURT.x[0], HALL[0]] as const;
  const east = [HALL[1], COURT.x[1]] as const;
  const parapetHeight = 0.4;
  const terraceEdge: Point[] = [
    [-HALF_WIDTH, MAIN_RANGE[0]],
    [-HALF_WIDTH, 0],
    [COURT.x[0], 0],
    [COURT.x[0], LOGGIA_SOUTH],
    [COURT.x[1], LOGGIA_SOUTH],
    [COURT.x[1], 0],
    [HALF_WIDTH, 0],
    [HALF_WIDTH, MAIN_RANGE[0]],
  ];
  upper.addRooms({
    facade: FACADE,
    parapet: { height: parapetHeight },
    finishes: FINISHES,
    rooms: [
      {
        kind: 'livingRoom',
        name: { en: 'Tea room', es: 'Salón de té' },
        x: WEST_WING,
        y: MAIN_RANGE,
        floorMaterialId: 'cement-tile',
      },
      { kind: 'corridor', x: west, y: gallery },
      { kind: 'childBedroom', x: west, y: rearRooms },
      { kind: 'landing', x: HALL, y: MAIN_RANGE },
      { kind: 'corridor', x: east, y: gallery },
      {
        kind: 'bathroom',
        name: { en: 'Hammam', es: 'Baño árabe' },
        x: east,
        y: rearRooms,
        wallPaintId: 'subway-green',
      },
      { kind: 'mainBedroom', x: EAST_WING, y: MAIN_RANGE, selection: { doubleBed: 'bed-canopy' } },
      {
        kind: 'terrace',
        name: { en: 'Roof terrace', es: 'Azotea' },
        polygon: terraceEdge,
        floorMaterialId: 'porcelain-sand',
      },
    ],
  });
  upper.addOpenings('door-archway', { x: HALL, y: ENFILADE_Y });
  upper.addOpenings('door-arched', { x: COURT.x, y: ENFILADE_Y });
  upper.addOpenings('door-hinged', { x: [-3.4, 3.4], y: gallery[1] });
  upper.addOpenings('door-arched', {
    x: [0, ...WING_AXES],
    y: MAIN_RANGE[0],
    width: 1.2,
    height: 2.6,
    isSwingReversed: true,
  });
  upper.addRun('battlement-parapet', {
    path: terraceEdge,
    z: parapetHeight,
    size: { width: 2.6, depth: 0.38, height: 0.75 },
    materialId: FACADE.materialId,
  });
  upper.addObjects('gazebo-curtained', { x: WING_AXES[0], y: 5 });
  upper.addObjects('floor-cushions', { x: WING_AXES[0], y: [4.5, 5.5] });
  upper.addObjects('sun-lounger', { x: WING_AXES[1], y: [2.5, 4, 5.5], rotation: 270 });
}

function addRoofs(upper: FloorBuilder): void {
  for (const x of [WEST_WING, EAST_WING]) {
    upper.addRoof({ x, y: MAIN_RANGE, type: 'hip', materialId: 'copper-patina', pitch: 32, gutters: false });
  }
  upper.addRoof({ x: COURT.x, y: MAIN_RANGE, type: 'flat', pitch: 0, overhang: 0.2, gutters: false });
  upper.addObjects('dome-ribbed', {
    x: 0,
    y: 16,
    z: STORY_HEIGHT + 0.15,
    scale: 0.62,
    materialId: 'stucco-white',
  });
}

function addCourt(builder: TemplateBuilder, ground: FloorBuilder): void {
  builder.addPaving('sand', {
    polygon: createRegularPolygon({ center: [0, 0], radius: 400, cornerCount: 24 }),
  });
  builder.excludeFromBudget(['sand']);
  builder.addPaving('flagstone', { x: COURT.x, y: [-9, COURT.y[1]] });
  ground.addRun('arcade-moorish', {
    path: [
      [COURT.x[0], LOGGIA_SOUTH],
      [COURT.x[1], LOGGIA_SOUTH],
    ],
    size: { width: 5, depth: 0.45, height: STORY_HEIGHT - 0.2 },
  });
  ground.addObjects('pond-reflecting', { x: 0, y: 0, rotation: 90, size: { width: 14, depth: 4 } });
  ground.addObjects('candle-lantern', { x: [-2.6, 2.6], y: [-6, -2, 2, 6], scale: 1.8 });
  ground.addPlants('tree-orange', { x: [-4.9, 4.9], y: [-6, 0.5], scale: 0.8 });
  ground.addPlants('garden-agave', { x: [-12, -10.25, -8.5, 8.5, 10.25, 12], y: -1.4 });
  ground.addPlants('palm-date', {
    points: [
      [-17, 3],
      [-17.5, 14],
      [-9, 24],
      [7, 24],
      [17.5, 16],
      [18, 7],
    ],
    scale: 1.15,
  });
}

export const marrakechPalace: Template = {
  id: 'marrakech-palace',
  name: { en: 'Marrakech palace', es: 'Palacete en Marrakech' },
  description: {
    en: 'Rose-red wings embrace a long pool and orange trees. Beyond the horseshoe arches lie a tea room, a hammam and a crenellated roof terrace.',
    es: 'Dos alas rojizas abrazan una alberca entre naranjos. Tras los arcos de herradura esperan un salón de té, un baño árabe y una azotea almenada.',
  },
  site: { latitude: 31.7, longitude: -8 },
  furnishingStyle: 'rustic',
  cover: {
    heading: 96,
    pitch: -16,
    focus: { target: [0, 6, 2.6], distance: 39 },
    sun: { azimuth: 200, altitude: 32 },
  },
  buildProject(builder): void {
    const ground = builder.addGroundFloor({ height: STORY_HEIGHT });
    const upper = builder.addFloor();
    addGroundFloor(ground);
    addUpperFloor(upper);
    for (const floor of [ground, upper]) {
      floor.addOpenings('window-arched', { x: [-5.8, -4.2, 4.2, 5.8], y: MAIN_RANGE, sill: 1 });
      floor.addOpenings('window-arched', { x: [-HALF_WIDTH, HALF_WIDTH], y: 16, sill: 1 });
    }
    addRoofs(upper);
    addCourt(builder, ground);
  },
};
