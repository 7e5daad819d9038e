import type { FloorBuilder, Template, TemplateBuilder } from '../kit';

const STORY_HEIGHT = 3.6;
const DEPTH = 14;
const CENTER_Y = DEPTH / 2;
const HALF_WIDTH = 8;
const HALL = [-2.6, 2.6] as const;
const WEST = [-HALF_WIDTH, HALL[0]] as const;
const EAST = [HALL[1], HALF_WIDTH] as const;
const WEST_WING = [-17, -HALF_WIDTH] as const;
const EAST_WING = [HALF_WIDTH, 17] as const;
const WING_ROOMS = [4, 10] as const;
const ARCADE_Y = 1.6;
const WINDOW_BAYS = [-6.6, -4.3, 4.3, 6.6];
const TALL_SASH = { width: 1.1, height: 1.9, sill: 0.95 };
const FACADE = { materialId: 'stucco-sand', thickness: 0.4 };
const ROOF = { type: 'hip', materialId: 'clay-tile', pitch: 22, overhang: 0.6, gutters: false } as const;

function addStateRooms(ground: FloorBuilder): void {
  ground.addRooms({
    facade: FACADE,
    finishes: { floorMaterialId: 'oak-herringbone', wallPaintId: 'paint-cream' },
    rooms: [
      {
        kind: 'hall',
        name: { en: 'Great hall', es: 'Vestíbulo' },
        x: HALL,
        y: [0, DEPTH],
        floorMaterialId: 'checker-tile',
      },
      {
        kind: 'livingRoom',
        name: { en: 'Drawing room', es: 'Salón' },
        x: WEST,
        y: [0, CENTER_Y],
        wallPaintId: 'paint-sky',
      },
      {
        kind: 'office',
        name: { en: 'Library', es: 'Biblioteca' },
        x: WEST,
        y: [CENTER_Y, DEPTH],
        wallPaintId: 'paint-forest',
      },
      { kind: 'diningRoom', x: EAST, y: [0, CENTER_Y], wallPaintId: 'paint-burgundy' },
      { kind: 'kitchen', x: EAST, y: [CENTER_Y, DEPTH], floorMaterialId: 'terracotta-tile' },
      { kind: 'livingRoom', name: { en: 'Music room', es: 'Sala de música' }, x: WEST_WING, y: WING_ROOMS },
      {
        kind: 'livingRoom',
        name: { en: 'Billiard room', es: 'Sala de billar' },
        x: EAST_WING,
        y: WING_ROOMS,
        zones: [{ type: 'livingRoom', x: [13, EAST_WING[1]], y: WING_ROOMS }],
      },
    ],
  });
  ground.addOpenings('door-double', { x: 0, y: [0, DEPTH], width: 1.7, height: 2.85 });
  ground.addOpenings('door-double', { x: HALL, y: [2.4, 11.6], height: 2.5 });
  ground.addOpenings('door-archway', {
    points: [
      [-HALF_WIDTH, 5.6],
      [HALF_WIDTH, 5.6],
      [3.7, CENTER_Y],
    ],
  });
  ground.addOpenings('door-french', { x: [-12.5, 12.5], y: WING_ROOMS[0], height: 2.6 });
  ground.addOpenings('window-arched', { x: [-15.4, -9.6, 9.6, 15.4], y: WING_ROOMS, height: 1.9 });
  ground.addStair({ shape: 'straight', x: 0, y: 4.3, width: 1.8, materialId: 'marble-carrara' });
  ground.addObjects('chandelier-crystal', { x: 0, y: 2.2 });
  ground.addObjects('bookcase-library', { x: [-6.5, -4.2], y: CENTER_Y + 0.3, rotation: 180 });
  ground.addObjects('pool-table', { x: 10.8, y: 7.6 });
  ground.addObjects('pendant-triple', { x: 10.8, y: 7.6 });
  ground.addObjects('pediment-segmental', { x: WINDOW_BAYS, y: -0.3, z: 2.9, scale: 0.8 });
}

function addBedrooms(upper: FloorBuilder): void {
  const bathrooms = [5.6, 8.4] as const;
  upper.addRooms({
    facade: FACADE,
    finishes: { floorMaterialId: 'oak-herringbone', wallPaintId: 'paint-linen' },
    rooms: [
      {
        kind: 'landing',
        name: { en: 'Gallery', es: 'Galería' },
        x: HALL,
        y: [0, DEPTH],
        floorMaterialId: 'marble-cream',
      },
      { kind: 'mainBedroom', x: WEST, y: [0, bathrooms[0]], selection: { doubleBed: 'bed-canopy' } },
      { kind: 'bedroom', x: EAST, y: [0, bathrooms[0]], wallPaintId: 'paint-blush' },
      { kind: 'bathroom', x: WEST, y: bathrooms, floorMaterialId: 'marble-carrara' },
      { kind: 'bathroom', x: EAST, y: bathrooms, floorMaterialId: 'marble-green' },
      { kind: 'childBedroom', x: WEST, y: [bathrooms[1], DEPTH] },
      { kind: 'guestRoom', x: EAST, y: [bathrooms[1], DEPTH], wallPaintId: 'paint-sage' },
    ],
  });
  upper.addOpenings('door-hinged', { x: HALL, y: [1.4, 6.4, 12.6] });
  upper.addOpenings('window-arched', { x: 0, y: [0, DEPTH], ...TALL_SASH, width: 1.4 });
  upper.addOpenings('window-sash', { x: [-HALF_WIDTH, HALF_WIDTH], y: 12.2, ...TALL_SASH });
}

function addRoofs(ground: FloorBuilder, upper: FloorBuilder): void {
  const drum = { z: STORY_HEIGHT + 1.4, height: 2.8 };
  upper.coverWithRoof(ROOF);
  upper.addObjects('drum-arcaded', { x: 0, y: CENTER_Y, z: drum.z, scale: 0.7 });
  upper.addObjects('dome-ribbed', { x: 0, y: CENTER_Y, z: drum.z + drum.height, scale: 0.7 });
  ground.addObjects('colonnade-portico', { x: 0, y: -2, size: { width: 7.8, depth: 4, height: 9.4 } });
  for (const x of [WEST_WING, EAST_WING]) {
    ground.addRoof({ ...ROOF, x, y: [ARCADE_Y, WING_ROOMS[1]] });
    ground.addRun('arcade-roman', {
      path: [
        [x[0], ARCADE_Y],
        [x[1], ARCADE_Y],
      ],
      size: { depth: 0.6, height: STORY_HEIGHT },
      materialId: FACADE.materialId,
    });
  }
}

function addGarden(builder: TemplateBuilder, ground: FloorBuilder): void {
  const parterre = { inner: 4.5, outer: 16, south: -14, north: -6.5 };
  builder.addPaving('gravel', { x: [-18, 18], y: [-5.5, WING_ROOMS[0]] });
  builder.addPaving('gravel', { x: [-3.6, 3.6], y: [-30, -5.5] });
  ground.addObjects('fountain-tiered', { x: 0, y: -11 });
  for (const sideSign of [-1, 1]) {
    const [inner, outer] = [sideSign * parterre.inner, sideSign * parterre.outer];
    ground.addRun('hedge-boxwood', {
      path: [
        [inner, parterre.north],
        [outer, parterre.north],
        [outer, parterre.south],
        [inner, parterre.south],
        [inner, parterre.north],
      ],
      size: { width: 3.8 },
    });
    ground.addObjects('flower-bed-round', {
      x: [7.2, 10.25, 13.3].map((x) => sideSign * x),
      y: -10.25,
      scale: 1.3,
    });
    ground.addObjects('topiary-cone', { x: [5.45, 8].map((x) => sideSign * x), y: -1.2, scale: 1.3 });
    ground.addPlants('tree-cypress', { x: sideSign * 20, y: [2, 7, 12, 17] });
  }
  ground.addPlants('tree-stone-pine', { x: [-16, 14], y: 22 });
}

export const palladianVilla: Template = {
  id: 'palladian-villa',
  name: { en: 'Palladian villa', es: 'Villa palladiana' },
  description: {
    en: 'Perfect symmetry in the Veneto: a temple portico, a copper dome and two arcaded wings, one for music and one for billiards.',
    es: 'Simetría perfecta en el Véneto: pórtico de templo, cúpula de cobre y dos alas porticadas, una para la música y otra para el billar.',
  },
  site: { latitude: 45.5, longitude: 11.6 },
  furnishingStyle: 'classic',
  cover: { heading: 102, pitch: -10, focus: { target: [0.6, 2, 5], distance: 44 } },
  buildProject(builder): void {
    const ground = builder.addGroundFloor({ height: STORY_HEIGHT });
    const upper = builder.addFloor();
    addBedrooms(upper);
    addStateRooms(ground);
    for (const floor of [ground, upper])
      floor.addOpenings('window-sash', { x: WINDOW_BAYS, y: [0, DEPTH], ...TALL_SASH });
    addRoofs(ground, upper);
    addGarden(builder, ground);
  },
};
