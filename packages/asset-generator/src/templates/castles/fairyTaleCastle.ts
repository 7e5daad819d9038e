import {
  addPlateau,
  scatterPlants,
  type FloorBuilder,
  type RoomPlan,
  type Template,
  type WallStyle,
} from '../kit';
import { addBanquetTable, addThrone } from './castleFurniture';

const HILL_HEIGHT = 14;
const DEPTH = [-5, 6] as const;
const WEST_ROOM = { x: [-18, -10], y: DEPTH } as const;
const EAST_ROOM = { x: [-10, -2], y: DEPTH } as const;
const STAIR_HALL = { x: [-2, 2], y: DEPTH } as const;
const GALLERY = { x: [2, 16], y: [-0.6, DEPTH[1]] } as const;
const FORECOURT = { x: GALLERY.x, y: [-8, GALLERY.y[0]] } as const;
const GATE_Y = -4.3;
const TURRET_OFFSET = 0.85;
const GALLERY_STORY_COUNT = 2;
const FACADE: WallStyle = { materialId: 'limestone', thickness: 0.6 };
const WINDOW = { width: 1.1, height: 2.3, sill: 1 };
const STATE_ROOMS: RoomPlan[][] = [
  [
    {
      kind: 'other',
      name: { en: 'Banqueting hall', es: 'Sala de banquetes' },
      ...WEST_ROOM,
      wallPaintId: 'paint-burgundy',
    },
    { kind: 'other', name: { en: 'Armoury', es: 'Armería' }, ...EAST_ROOM, floorMaterialId: 'checker-tile' },
  ],
  [
    {
      kind: 'other',
      name: { en: 'Throne room', es: 'Salón del trono' },
      ...WEST_ROOM,
      floorMaterialId: 'marble-cream',
      wallPaintId: 'paint-ochre',
    },
    {
      kind: 'livingRoom',
      name: { en: 'Drawing room', es: 'Salón' },
      ...EAST_ROOM,
      wallPaintId: 'paint-sage',
      zones: [{ type: 'livingRoom', x: EAST_ROOM.x, y: [0, DEPTH[1]] }],
    },
  ],
  [
    {
      kind: 'mainBedroom',
      name: { en: 'Royal bedchamber', es: 'Alcoba real' },
      ...WEST_ROOM,
      wallPaintId: 'paint-navy',
      selection: { doubleBed: 'bed-canopy' },
    },
    { kind: 'other', name: { en: 'Library', es: 'Biblioteca' }, ...EAST_ROOM, wallPaintId: 'paint-forest' },
  ],
  [
    { kind: 'other', name: { en: 'Singers’ hall', es: 'Sala de los cantores' }, ...WEST_ROOM },
    { kind: 'guestRoom', ...EAST_ROOM, wallPaintId: 'paint-blush' },
  ],
];

function addStory(floor: FloorBuilder, index: number): void {
  const hasGallery = index < GALLERY_STORY_COUNT;
  const rooms: RoomPlan[] = [...STATE_ROOMS[index], { kind: 'landing', ...STAIR_HALL }];
  if (hasGallery) rooms.push({ kind: 'corridor', name: { en: 'Gallery', es: 'Galería' }, ...GALLERY });
  if (index === 0) rooms.push({ kind: 'courtyard', ...FORECOURT });
  floor.addRooms({
    facade: FACADE,
    partition: { thickness: 0.3 },
    parapet: { height: 3.6 },
    finishes: { floorMaterialId: 'oak-herringbone', wallPaintId: 'paint-cream' },
    rooms,
  });
  floor.addOpenings('door-double', { x: EAST_ROOM.x, y: -2.8, height: 2.8 });
  floor.addOpenings('window-arched', { x: [-14.8, -13.2, -6.8, -5.2, -0.4], y: DEPTH[0], ...WINDOW });
  floor.addOpenings('window-arched', { x: [-6.8, -5.2], y: DEPTH[1], ...WINDOW });
  floor.addOpenings('window-arched', { x: WEST_ROOM.x[0], y: [-1.1, 0.5, 2.1], ...WINDOW });
  if (index < STATE_ROOMS.length - 1)
    floor.addStair({ shape: 'U', x: 0.85, y: 1, width: 1.4, materialId: 'marble-cream' });
  if (!hasGallery) return;
  floor.addOpenings('door-archway', { x: GALLERY.x[0], y: 0.3, width: 0.95 });
  floor.addOpenings('window-arched', { x: [5, 7.7, 10.3, 13], y: GALLERY.y, ...WINDOW });
  floor.addObjects('suit-of-armor', { x: [6.35, 9, 11.65], y: 5.2 });
}

function addFurniture([ground, first, second, top]: FloorBuilder[]): void {
  addBanquetTable(ground, [-14, 1]);
  ground.addObjects('suit-of-armor', { x: -9.3, y: [0, 2, 4], rotation: 90 });
  ground.addObjects('suit-of-armor', { x: -2.7, y: [0, 2, 4], rotation: 270 });
  ground.addObjects('chandelier-classic', { x: [-14, -6], y: 0.5, scale: 2 });
  addThrone(first, [-14, DEPTH[1] - 0.3]);
  second.addObjects('bookcase-library', { x: -9.6, y: [-0.2, 2.1, 4.4], rotation: 90 });
  second.addObjects('bookcase-library', { x: -2.4, y: [-0.2, 2.1, 4.4], rotation: 270 });
  second.addObjects('chess-table', { x: -6, y: 2 });
  second.addObjects('armchair-wingback', { x: -6, y: 3 });
  second.addObjects('armchair-wingback', { x: -6, y: 1, rotation: 180 });
  second.addObjects('chandelier-classic', { x: -6, y: 2, scale: 2 });
  second.addObjects('rug-medallion', { x: [-14, -6], y: 0.6, scale: 1.6 });
  second.addObjects('chaise-longue', { x: -14, y: 0.6 });
  top.addObjects('piano-grand', { x: -15, y: 3.8 });
  top.addObjects('harp', { x: -12.4, y: 3.8 });
  top.addObjects('pew', { x: [-15.8, -12.4], y: [-0.8, 0.7], rotation: 180 });
  top.addObjects('chandelier-classic', { x: -14, y: 0.5, scale: 2 });
}

function addTowers(ground: FloorBuilder, top: FloorBuilder): void {
  const stone = { materialId: 'limestone' };
  ground.addObjects('castle-tower-palace', { x: 1, y: 10.4, scale: 1.6 });
  ground.addObjects('castle-tower-palace', { x: -10, y: -7.6, size: { width: 5.2, depth: 5.2, height: 32 } });
  ground.addObjects('castle-tower-conical', { ...stone, x: 18.2, y: 7.4, scale: 0.95 });
  ground.addObjects('gatehouse-tower', {
    x: 19.7,
    y: GATE_Y,
    rotation: 90,
    scale: 0.85,
    materialId: 'sandstone-red',
  });
  top.addObjects('turret-conical', {
    ...stone,
    x: [WEST_ROOM.x[0] - TURRET_OFFSET, STAIR_HALL.x[1] + TURRET_OFFSET],
    y: [DEPTH[0] - TURRET_OFFSET, DEPTH[1] + TURRET_OFFSET],
    z: 0,
    scale: 1.25,
  });
}

function addWoods(ground: FloorBuilder): void {
  scatterPlants(ground, 'boulders', { radii: [21, 34], angles: [170, 325], count: 12, scale: 2.4 });
  scatterPlants(ground, 'tree-spruce', { radii: [27, 44], angles: [15, 225], count: 34, scale: 1.3 });
  scatterPlants(ground, 'tree-spruce', { radii: [36, 60], angles: [225, 345], count: 16 });
  scatterPlants(ground, 'tree-maple', { radii: [27, 40], angles: [15, 340], count: 20 });
}

export const fairyTaleCastle: Template = {
  id: 'fairy-tale-castle',
  name: { en: 'Fairy-tale castle', es: 'Castillo de cuento' },
  description: {
    en: 'Slender towers and steep slate roofs crown a wooded Bavarian hill. Four floors of state rooms lead from the armoury to the singers’ hall.',
    es: 'Torres esbeltas y empinados tejados de pizarra coronan una colina boscosa de Baviera. Cuatro plantas de salones llevan de la armería a la sala de los cantores.',
  },
  site: { latitude: 47.6, longitude: 10.7 },
  furnishingStyle: 'classic',
  cover: {
    heading: 108,
    pitch: -2,
    season: 'autumn',
    focus: { target: [0, 0, HILL_HEIGHT + 17], distance: 88 },
    sun: { azimuth: 200, altitude: 30 },
  },
  buildProject(builder): void {
    const ground = builder.addGroundFloor({ elevation: HILL_HEIGHT, height: 4.5 });
    const [first, second, top] = [builder.addFloor(), builder.addFloor(), builder.addFloor()];
    const floors = [ground, first, second, top];
    addPlateau(builder, { x: [-22, 28], y: [-12, 15] }, HILL_HEIGHT);
    floors.forEach(addStory);
    ground.addOpenings('door-castle-gate', { x: STAIR_HALL.x[1], y: -2.8, height: 3.2 });
    ground.addOpenings('door-archway', { x: FORECOURT.x[1], y: GATE_Y, width: 2.8, height: 3.3 });
    top.coverWithRoof({ type: 'gable', materialId: 'slate', pitch: 56, gutters: false });
    first.coverWithRoof({ type: 'gable', materialId: 'copper-patina', pitch: 48, gutters: false });
    addFurniture(floors);
    addTowers(ground, top);
    addWoods(ground);
    builder.excludeFromBudget(['earthwork-fill', 'boulders']);
  },
};
