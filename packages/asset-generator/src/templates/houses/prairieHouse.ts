import { spaceEvenly, type FloorBuilder, type Template, type TemplateBuilder } from '../kit';

/** A two-story wing from south to north crosses a low one from west to east. */
const TALL_WING = [8, 14] as const;
const LOW_WING = [4, 10] as const;
const WIDTH = 20.5;
const DEPTH = 12.5;
const LIVING_FRONT_Y = -2.5;
const STAIR_HALL = { x: TALL_WING, y: [LOW_WING[0], 8.4] } as const;
const ENTRANCE = { x: [4.8, TALL_WING[0]], y: [LOW_WING[0], 6.8] } as const;
const RIBBON_WINDOW = { width: 0.85, height: 1.2, sill: 1 };
const BRICK = { materialId: 'brick-brown' };

function addGroundFloor(ground: FloorBuilder): void {
  ground.addRooms({
    facade: BRICK,
    finishes: { floorMaterialId: 'teak-parquet', wallPaintId: 'paint-cream' },
    rooms: [
      { kind: 'livingRoom', x: TALL_WING, y: [LIVING_FRONT_Y, LOW_WING[0]] },
      { kind: 'landing', ...STAIR_HALL },
      { kind: 'kitchen', x: TALL_WING, y: [STAIR_HALL.y[1], DEPTH], floorMaterialId: 'porcelain-sand' },
      { kind: 'diningRoom', x: [TALL_WING[1], WIDTH], y: LOW_WING, wallPaintId: 'paint-ochre' },
      { kind: 'hall', ...ENTRANCE },
      { kind: 'bathroom', x: ENTRANCE.x, y: [ENTRANCE.y[1], LOW_WING[1]] },
      { kind: 'mainBedroom', x: [0, ENTRANCE.x[0]], y: LOW_WING, wallPaintId: 'paint-sage' },
    ],
  });
  ground.addOpenings('door-entrance', { x: 6.4, y: LOW_WING[0] });
  ground.addOpenings('door-doorway', {
    points: [
      [TALL_WING[0], 5.8],
      [9.2, LOW_WING[0]],
      [9.2, STAIR_HALL.y[1]],
      [TALL_WING[1], 4.75],
      [TALL_WING[1], 9.2],
    ],
    width: 1.1,
  });
  ground.addOpenings('door-hinged', {
    points: [
      [ENTRANCE.x[0], 6],
      [5.6, ENTRANCE.y[1]],
    ],
    width: 0.8,
  });
  ground.addOpenings('door-french', { x: WIDTH, y: 7 });
  ground.addOpenings('window-casement', {
    x: spaceEvenly({ from: 9, to: 13, count: 5 }),
    y: LIVING_FRONT_Y,
    ...RIBBON_WINDOW,
  });
  ground.addOpenings('window-casement', { x: TALL_WING, y: [-1.6, -0.6], ...RIBBON_WINDOW });
  ground.addOpenings('window-casement', {
    x: [1.4, 2.4, 3.4, 16, 17, 18, 19],
    y: LOW_WING[0],
    ...RIBBON_WINDOW,
  });
  ground.addOpenings('window-casement', { x: [10.5, 11.5], y: DEPTH, ...RIBBON_WINDOW });
  ground.addStair({ shape: 'L', x: 11, y: 7.83, rotation: 270, turn: 'right' });
  ground.addObjects('fireplace-classic', { x: 11.6, y: 3.55 });
}

function addUpperFloor(upper: FloorBuilder): void {
  const [west, east] = TALL_WING;
  upper.addRooms({
    facade: { materialId: 'stucco-sand' },
    finishes: { wallPaintId: 'paint-cream' },
    rooms: [
      { kind: 'singleBedroom', x: [west, 11], y: [0, LOW_WING[0]] },
      { kind: 'childBedroom', x: [11, east], y: [0, LOW_WING[0]] },
      { kind: 'landing', ...STAIR_HALL },
      { kind: 'bathroom', x: [west, 10], y: [STAIR_HALL.y[1], DEPTH] },
      { kind: 'office', x: [10, east], y: [STAIR_HALL.y[1], DEPTH] },
    ],
  });
  upper.addOpenings('door-hinged', { x: [10.4, 11.6], y: LOW_WING[0], width: 0.8 });
  upper.addOpenings('door-hinged', { x: [9.3, 10.55], y: STAIR_HALL.y[1], width: 0.8 });
  upper.addOpenings('window-casement', { x: [9.3, 10.3, 11.7, 12.7], y: 0, ...RIBBON_WINDOW });
  upper.addOpenings('window-casement', { x: TALL_WING, y: [0.9, 1.9, 10.6, 11.6], ...RIBBON_WINDOW });
  upper.addObjects('chimney-brick', {
    x: 11,
    y: 4,
    z: 3.1,
    size: { width: 2.4, depth: 0.9, height: 1.7 },
    ...BRICK,
  });
}

function addGarden(builder: TemplateBuilder, ground: FloorBuilder): void {
  const terrace = { south: 0.5, east: 24.5 };
  const wallHeight = 0.7;
  builder.addPaving('pavers', { x: [5.5, 7.3], y: [-10, LOW_WING[0]] });
  builder.addPaving('pavers', { x: [TALL_WING[1], terrace.east], y: [terrace.south, LOW_WING[1]] });
  ground.addWalls({
    path: [
      [15.5, terrace.south],
      [terrace.east, terrace.south],
      [terrace.east, LOW_WING[1]],
    ],
    ...BRICK,
    thickness: 0.4,
    height: wallHeight,
    innerFinishId: 'exposed',
  });
  ground.addObjects('planter-urn', { x: [15.8, terrace.east], y: terrace.south, z: wallHeight, scale: 0.8 });
  ground.addObjects('garden-dining-set', { x: 22.5, y: 2.8 });
  ground.addRun('hedge-boxwood', {
    path: [
      [TALL_WING[0], -3.6],
      [TALL_WING[1], -3.6],
    ],
  });
  ground.addPlants('shrub-juniper', { x: [0.8, 3.4], y: 2 });
  ground.addPlants('flowers-daisies', { x: [16.5, 18, 19.5, 21, 22.5], y: -0.6, scale: 1.2 });
  ground.addPlants('tree-maple', {
    points: [
      [-4, 9],
      [2, 16],
      [22, 16],
    ],
    scale: 1.2,
  });
  ground.addPlants('tree-ginkgo', { x: 12, y: 20, scale: 1.3 });
}

export const prairieHouse: Template = {
  id: 'prairie-house',
  name: { en: 'Prairie house', es: 'Casa de la pradera' },
  description: {
    en: 'A cross-shaped plan around a central hearth, with low copper hip roofs, very deep eaves and ribbons of casement windows.',
    es: 'Una planta en cruz en torno a la chimenea, con cubiertas bajas de cobre, aleros muy profundos y ventanas corridas.',
  },
  site: { latitude: 41.9, longitude: -87.8 },
  cover: {
    heading: 120,
    pitch: -9,
    focus: { target: [12.4, 3, 2.6], distance: 28 },
    season: 'autumn',
    sun: { azimuth: 170, altitude: 24 },
  },
  buildProject(builder): void {
    const ground = builder.addGroundFloor();
    const upper = builder.addFloor();
    addGroundFloor(ground);
    addUpperFloor(upper);
    for (const floor of [ground, upper])
      floor.coverWithRoof({
        type: 'hip',
        materialId: 'copper-patina',
        pitch: 15,
        overhang: 1.3,
        gutters: false,
      });
    addGarden(builder, ground);
  },
};
