import {
  addRadialObjects,
  mirrorValue,
  repeatRadially,
  scatterPlants,
  type FloorBuilder,
  type RoomPlan,
  type Template,
  type TemplateBuilder,
  type WallStyle,
} from '../kit';
import { addBanquetTable, addThrone } from './castleFurniture';

const CURTAIN_EXTENT = 20;
const GATEHOUSE_HALF_WIDTH = 6;
const MOAT = { innerEdge: 26, width: 10 };
const KEEP = { west: -15, east: -3, south: 3, north: 15 };
const STAIR_WALL_X = -6.2;
const CHAMBER = { x: [KEEP.west, STAIR_WALL_X], y: [KEEP.south, KEEP.north] } as const;
const HALL = { x: [6, 15], y: [-3, 15] } as const;
const KITCHEN_SOUTH = -10;
const STONE: WallStyle = { materialId: 'castle-stone', thickness: 1, innerFinishId: 'exposed' };
const LAYOUT = { facade: STONE, partition: { ...STONE, thickness: 0.4 } };
const LANCET = { width: 0.8, height: 2.2, sill: 1.3 };
const CHAMBERS: RoomPlan[] = [
  {
    kind: 'other',
    name: { en: 'Guardroom', es: 'Cuerpo de guardia' },
    ...CHAMBER,
    floorMaterialId: 'flagstone',
  },
  { kind: 'other', name: { en: 'Audience chamber', es: 'Sala de audiencias' }, ...CHAMBER },
  {
    kind: 'mainBedroom',
    name: { en: 'Lord’s chamber', es: 'Aposento del señor' },
    ...CHAMBER,
    selection: { doubleBed: 'bed-canopy' },
  },
];

function addCurtainWall(ground: FloorBuilder): void {
  const extent = CURTAIN_EXTENT;
  const corners = repeatRadially([[extent, -extent]], 4).flat();
  ground.addWalls({ ...STONE, height: 6.8, path: corners, isClosed: true });
  ground.describeRoom([0, 0], {
    kind: 'courtyard',
    name: { en: 'Bailey', es: 'Patio de armas' },
    floorMaterialId: 'gravel',
  });
  ground.addOpenings('door-castle-gate', { x: 0, y: -extent, width: 3.4, height: 4.6 });
  ground.addRun('battlement-wall', {
    path: [[GATEHOUSE_HALF_WIDTH, -extent], ...corners, [-GATEHOUSE_HALF_WIDTH, -extent]],
    z: 0,
  });
  ground.addObjects('gatehouse-twin-tower', { x: 0, y: -extent - 0.45, z: 0 });
  ground.addObjects('castle-tower-round', { points: corners, z: 0, scale: 1.05 });
  ground.addObjects('castle-tower-hoarded', { x: mirrorValue(extent + 1.5), y: 0, z: 0, scale: 0.9 });
  ground.addObjects('garden-well', { x: -6, y: -6, scale: 1.3 });
  ground.addObjects('barrel', { x: [7.5, 8.4, 9.3], y: KITCHEN_SOUTH - 1.1 });
}

function addKeep(stories: FloorBuilder[], battlements: FloorBuilder): void {
  const { west, east, south, north } = KEEP;
  const parapetHeight = 0.6;
  stories.forEach((floor, index) => {
    floor.addRooms({
      ...LAYOUT,
      rooms: [
        CHAMBERS[index],
        { kind: 'other', name: { en: 'Stairs', es: 'Escalera' }, x: [STAIR_WALL_X, east], y: CHAMBER.y },
      ],
    });
    floor.addOpenings('door-arched', { x: STAIR_WALL_X, y: 6.5 });
    floor.addOpenings('window-lancet', { x: [-12, -9], y: south, ...LANCET });
    floor.addOpenings('window-lancet', { x: [west, east], y: [6, 8.5], ...LANCET });
    floor.addStair({ shape: 'U', x: east - 1.15, y: 9.7, width: 1.2, materialId: 'flagstone' });
    floor.addObjects('wall-torch', { x: east - 0.68, y: 7.25, rotation: 270 });
  });
  stories[0].addOpenings('door-arched', { x: -4.7, y: south, width: 1.4, height: 2.8 });
  addBanquetTable(stories[0], [-11, 9]);
  stories[0].addObjects('suit-of-armor', { x: [-13, -11, -9], y: north - 1 });
  addThrone(stories[1], [-10.5, north - 0.5]);
  battlements.addRooms({
    facade: STONE,
    parapet: { height: parapetHeight },
    rooms: [{ kind: 'courtyard', name: { en: 'Battlements', es: 'Almenas' }, x: [west, east], y: CHAMBER.y }],
  });
  battlements.addRun('battlement-parapet', {
    path: [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ],
    z: parapetHeight,
  });
  battlements.addObjects('turret-crenellated', {
    x: [west - 0.3, east + 0.3],
    y: [south - 0.3, north + 0.3],
    z: -2.2,
  });
  battlements.addObjects('flagpole', { x: -9, y: 9, scale: 1.5 });
}

function addGreatHall(ground: FloorBuilder): void {
  const axisX = 10.5;
  ground.addRooms({
    ...LAYOUT,
    finishes: { floorMaterialId: 'flagstone' },
    rooms: [
      { kind: 'other', name: { en: 'Great hall', es: 'Gran salón' }, ...HALL },
      { kind: 'other', name: { en: 'Kitchen', es: 'Cocina' }, x: HALL.x, y: [KITCHEN_SOUTH, HALL.y[0]] },
    ],
  });
  ground.addOpenings('door-castle-gate', { x: HALL.x[0], y: -0.5, height: 3 });
  ground.addOpenings('door-archway', { x: axisX, y: HALL.y[0] });
  ground.addOpenings('window-stained-glass', {
    x: HALL.x,
    y: [-6.5, 5, 8.5, 12],
    ...LANCET,
    width: 1.3,
    height: 2.8,
  });
  ground.addRoof({
    type: 'gable',
    materialId: 'clay-tile-flat',
    pitch: 48,
    overhang: 0.8,
    gutters: false,
    x: HALL.x,
    y: [KITCHEN_SOUTH, HALL.y[1]],
  });
  addThrone(ground, [axisX, HALL.y[1] - 0.5]);
  for (const x of [axisX - 2.2, axisX + 2.2]) addBanquetTable(ground, [x, 5.5]);
  ground.addObjects('fireplace-stone', { x: axisX, y: -8.85, rotation: 180, scale: 1.5 });
  ground.addObjects('dining-table-farmhouse', { x: axisX, y: -6 });
  ground.addObjects('wine-cask', { x: 13.9, y: [-5.2, -4.3], rotation: 270 });
}

function addMoat(builder: TemplateBuilder, ground: FloorBuilder): void {
  const { innerEdge, width } = MOAT;
  addRadialObjects(ground, 'moat', {
    count: 4,
    x: width / 2,
    y: -innerEdge - width / 2,
    size: { width: 2 * innerEdge + width, depth: width },
  });
  ground.addObjects('drawbridge', { x: 0, y: -30, size: { depth: 13 } });
  builder.addPaving('gravel', { x: mirrorValue(2), y: [-80, -innerEdge - width] });
  scatterPlants(ground, 'tree-oak', { radii: [56, 90], angles: [0, 230], count: 24, scale: 1.2 });
}

export const moatedCastle: Template = {
  id: 'moated-castle',
  name: { en: 'Moated castle', es: 'Castillo con foso' },
  description: {
    en: 'A medieval stronghold with a drawbridge, round towers and a great hall. Climb the keep, past the lord’s chamber, to the battlements.',
    es: 'Una fortaleza medieval con puente levadizo, torreones y gran salón. Sube por la torre del homenaje, pasando por el aposento del señor, hasta las almenas.',
  },
  site: { latitude: 51, longitude: 0.5 },
  furnishingStyle: 'classic',
  cover: {
    heading: 114,
    pitch: -22,
    focus: { target: [0, -4, 4], distance: 102 },
    sun: { azimuth: 190, altitude: 42 },
  },
  buildProject(builder): void {
    const ground = builder.addGroundFloor({ height: 5 });
    const stories = [ground, builder.addFloor(), builder.addFloor()];
    addKeep(stories, builder.addFloor({ name: { en: 'Battlements', es: 'Almenas' } }));
    addGreatHall(ground);
    addCurtainWall(ground);
    addMoat(builder, ground);
  },
};
