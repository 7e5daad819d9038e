import type { Point } from '@atrio/engine';

import type { FloorBuilder, Template, TemplateBuilder } from '../kit';

const STORY_HEIGHT = 3.2;
const WIDTH = 15;
const DEPTH = 12;
const HALL = { x: [6, 9.4], y: [0, 9.4] } as const;
const EAST = [HALL.x[1], WIDTH] as const;
const BAY_FRONT_Y = -2;
/** In line with the east arch of the porch. */
const ENTRANCE_X = 8.3;
const PARLOR_NORTH = 7;
const REAR_WEST_ROOM = { x: [0, HALL.x[0]], y: [PARLOR_NORTH, DEPTH] } as const;
const REAR_CENTER_ROOM = { x: HALL.x, y: [HALL.y[1], DEPTH] } as const;
const CONSERVATORY = { x: [WIDTH, 19.4], y: [0.6, 6.6] } as const;
/** The corners of the octagonal turret that it shares with the house, counter-clockwise. */
const TURRET_INNER_CORNERS: Point[] = [
  [3.1, 0],
  [3.1, 1.8],
  [1.8, 3.1],
  [0, 3.1],
];
const TURRET: Point[] = [...TURRET_INNER_CORNERS, [-1.3, 1.8], [-1.3, 0], [0, -1.3], [1.8, -1.3]];
const TURRET_WINDOWS: Point[] = [
  [-1.3, 0.9],
  [-0.65, -0.65],
  [0.9, -1.3],
  [2.45, -0.65],
];
const TURRET_DOOR: Point = [2.45, 2.45];
const CORNER_ROOM: Point[] = [
  ...TURRET_INNER_CORNERS,
  [0, PARLOR_NORTH],
  [HALL.x[0], PARLOR_NORTH],
  [HALL.x[0], 0],
];
const SASH = { width: 1, height: 1.8, sill: 0.7 };
const BRICK = { materialId: 'brick', thickness: 0.3 };
const FINISHES = { floorMaterialId: 'walnut-boards', wallPaintId: 'paint-cream' };

function addGroundFloor(ground: FloorBuilder): void {
  ground.addRooms({
    facade: BRICK,
    finishes: FINISHES,
    rooms: [
      { kind: 'hall', ...HALL, floorMaterialId: 'cement-tile' },
      {
        kind: 'livingRoom',
        name: { en: 'Parlour', es: 'Salón' },
        polygon: CORNER_ROOM,
        wallPaintId: 'paint-sage',
      },
      { kind: 'hall', name: { en: 'Music room', es: 'Sala de música' }, polygon: TURRET },
      {
        kind: 'office',
        name: { en: 'Library', es: 'Biblioteca' },
        ...REAR_WEST_ROOM,
        wallPaintId: 'paint-burgundy',
      },
      { kind: 'toilet', ...REAR_CENTER_ROOM },
      { kind: 'diningRoom', x: EAST, y: [BAY_FRONT_Y, 5.4], wallPaintId: 'paint-navy' },
      { kind: 'kitchen', x: EAST, y: [5.4, DEPTH], floorMaterialId: 'checker-tile' },
      {
        kind: 'hall',
        name: { en: 'Conservatory', es: 'Jardín de invierno' },
        ...CONSERVATORY,
        facade: { materialId: 'clapboard-white' },
        floorMaterialId: 'terracotta-tile',
      },
    ],
  });
  ground.addOpenings('door-double', { x: ENTRANCE_X, y: 0, height: 2.4 });
  ground.addOpenings('door-french', { x: WIDTH, y: 3.6 });
  ground.addOpenings('door-hinged', { x: 10.3, y: 5.4 });
  ground.addOpenings('window-cottage', {
    x: [16.2, 18.2],
    y: CONSERVATORY.y,
    width: 1.7,
    sill: 0.5,
    height: 2.3,
  });
  ground.addOpenings('window-cottage', {
    x: CONSERVATORY.x[1],
    y: [1.7, 3.6, 5.5],
    width: 1.7,
    sill: 0.5,
    height: 2.3,
  });
  ground.addStair({ shape: 'straight', x: 8.75, y: 2.6, width: 1.1, materialId: 'walnut-boards' });
  ground.addObjects('fireplace-classic', { x: 3, y: PARLOR_NORTH + 0.42, rotation: 180 });
  ground.addObjects('harp', { x: 0.3, y: 0.2, rotation: 135 });
  ground.addObjects('armchair-wingback', { x: -0.2, y: 1.6, rotation: 70 });
  ground.addObjects('dining-set-round', { x: 17.7, y: 3.6 });
  ground.addObjects('plant-parlor-palm', { x: [16, 18.4], y: [1.5, 5.7] });
}

function addUpperFloor(upper: FloorBuilder): void {
  const bathroom = [3.6, 6.8] as const;
  upper.addRooms({
    facade: BRICK,
    finishes: FINISHES,
    rooms: [
      { kind: 'landing', ...HALL },
      { kind: 'mainBedroom', polygon: CORNER_ROOM, wallPaintId: 'paint-lavender' },
      { kind: 'landing', name: { en: 'Turret stair', es: 'Escalera del torreón' }, polygon: TURRET },
      { kind: 'bedroom', ...REAR_WEST_ROOM },
      { kind: 'bathroom', ...REAR_CENTER_ROOM, wallPaintId: 'subway-green' },
      { kind: 'guestRoom', x: EAST, y: [BAY_FRONT_Y, bathroom[0]], wallPaintId: 'paint-blush' },
      { kind: 'bathroom', x: EAST, y: bathroom, floorMaterialId: 'hexagon-tile' },
      { kind: 'childBedroom', x: EAST, y: [bathroom[1], DEPTH], wallPaintId: 'paint-sky' },
    ],
  });
  upper.addOpenings('door-hinged', { x: 10.3, y: bathroom[0] });
  upper.addOpenings('window-stained-glass', { x: ENTRANCE_X, y: 0, ...SASH, width: 1.3 });
  upper.addStair({ shape: 'spiral', x: 1.42, y: 0.9, width: 0.9, materialId: 'walnut-boards' });
}

function addRepeatedOpenings(floor: FloorBuilder): void {
  floor.addOpenings('door-hinged', { x: HALL.x, y: [1.5, 8.6] });
  floor.addOpenings('door-hinged', { x: 7.2, y: HALL.y[1] });
  floor.addOpenings('door-archway', { points: [TURRET_DOOR] });
  floor.addOpenings('window-sash', { points: [...TURRET_WINDOWS, [4.6, 0], [0, 5], [0, 9.5]], ...SASH });
  floor.addOpenings('window-sash', { x: [10.9, 12.2, 13.5], y: BAY_FRONT_Y, ...SASH });
  floor.addOpenings('window-sash', {
    points: [
      [3, DEPTH],
      [7.7, DEPTH],
      [12.2, DEPTH],
      [WIDTH, 9.5],
    ],
    sill: 1.1,
  });
}

function addLookout(lookout: FloorBuilder): void {
  lookout.addRooms({
    facade: { ...BRICK, materialId: 'clapboard-white' },
    finishes: FINISHES,
    rooms: [{ kind: 'landing', name: { en: 'Lookout', es: 'Mirador' }, polygon: TURRET }],
  });
  lookout.addOpenings('window-arched', { points: TURRET_WINDOWS, ...SASH });
  lookout.coverWithRoof({ type: 'hip', materialId: 'slate', pitch: 60, overhang: 0.35, gutters: false });
}

function addRoofsAndPorch(ground: FloorBuilder, upper: FloorBuilder): void {
  const porch = { x: [3.1, HALL.x[1]], y: [BAY_FRONT_Y, 0] } as const;
  const porchHeight = 2.8;
  upper.coverWithRoof({ type: 'gable', materialId: 'slate', pitch: 42, overhang: 0.4 });
  upper.addRoofOpenings('roof-dormer-gable', { x: 6.6, y: 0.7 });
  upper.addObjects('chimney-tudor', { x: [4.2, 10.8], y: PARLOR_NORTH, z: STORY_HEIGHT + 3.5, rotation: 90 });
  ground.coverWithRoof({ type: 'hip', materialId: 'copper-patina', pitch: 28, overhang: 0.3 });
  ground.addRoof({
    ...porch,
    type: 'modern',
    materialId: 'copper-patina',
    direction: 270,
    pitch: 16,
    baseHeight: porchHeight,
    overhang: 0.25,
    gutters: false,
  });
  ground.addRun('arcade-gothic', {
    path: porch.x.map((x): Point => [x, BAY_FRONT_Y + 0.1]),
    size: { depth: 0.3, height: porchHeight },
    materialId: 'paint-white',
  });
}

function addGrounds(builder: TemplateBuilder, ground: FloorBuilder): void {
  const fenceY = -9;
  const drive = [ENTRANCE_X - 1.8, ENTRANCE_X + 1.8] as const;
  builder.addPaving('brick-herringbone', { x: [3.1, HALL.x[1]], y: [BAY_FRONT_Y, 0] });
  builder.addPaving('gravel', { x: drive, y: [-20, BAY_FRONT_Y] });
  ground.addRun('fence-iron', {
    path: [
      [-6, fenceY],
      [drive[0], fenceY],
    ],
    size: { height: 1.2 },
  });
  ground.addRun('fence-iron', {
    path: [
      [drive[1], fenceY],
      [22, fenceY],
    ],
    size: { height: 1.2 },
  });
  ground.addObjects('garden-lamp-post', { x: drive, y: fenceY });
  ground.addObjects('gazebo-iron', { x: -6, y: 5 });
  ground.addPlants('shrub-rose', { x: [11, 12.4, 13.8], y: -3.2 });
  ground.addPlants('shrub-azalea', {
    points: [
      [-2.4, -0.6],
      [-0.8, -2.4],
      [1.6, -2.6],
    ],
  });
  ground.addPlants('tree-maple', {
    points: [
      [-6, 15],
      [25, 2],
    ],
  });
  ground.addPlants('tree-copper-beech', { x: 24, y: 14 });
}

export const victorianMansion: Template = {
  id: 'victorian-mansion',
  name: { en: 'Victorian mansion', es: 'Mansión victoriana' },
  description: {
    en: 'Red brick, steep slate roofs and a conservatory full of palms. A spiral stair climbs from the main bedroom to the top of the turret.',
    es: 'Ladrillo rojo, empinados tejados de pizarra y un jardín de invierno con palmeras. Una escalera de caracol sube del dormitorio principal al torreón.',
  },
  site: { latitude: 42.4, longitude: -71.1 },
  furnishingStyle: 'classic',
  cover: { heading: 76, pitch: -8, focus: { target: [8, 2, 5.4], distance: 34 }, season: 'autumn' },
  buildProject(builder): void {
    const ground = builder.addGroundFloor({ height: STORY_HEIGHT });
    const upper = builder.addFloor();
    const lookout = builder.addFloor({ name: { en: 'Turret', es: 'Torreón' } });
    addGroundFloor(ground);
    addUpperFloor(upper);
    [ground, upper].forEach(addRepeatedOpenings);
    addLookout(lookout);
    addRoofsAndPorch(ground, upper);
    addGrounds(builder, ground);
  },
};
