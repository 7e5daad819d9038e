import { interpolatePoint, type Point } from '@atrio/engine';

import { createRegularPolygon, type FloorBuilder, type Template, type TemplateBuilder } from '../kit';

const DEPTH = 9;
const AXIS_Y = DEPTH / 2;
const TOWER = {
  x: [7, 11],
  y: [-1.5, DEPTH],
  facade: { materialId: 'stucco-white', outerFinishId: 'paint-blush' },
} as const;
const [TOWER_WEST, TOWER_EAST] = TOWER.x;
const TOWER_AXIS_X = 9;
const GARAGE = [16, 22.4] as const;
const SUN_DECK_WEST = 19;
const BOW_SEGMENT_COUNT = 7;
const LOWER_BOW = createBow({ centerX: 0, radius: AXIS_Y });
const UPPER_BOW = createBow({ centerX: 3, radius: 3 });
const CURB_HEIGHT = 0.25;
const STUCCO = { materialId: 'stucco-white' };
const ROOF = { type: 'flat', overhang: 0.6, gutters: false } as const;

/** Returns an outline that leaves the tower's west wall, turns in a semicircle and returns to it. */
function createBow({ centerX, radius }: { centerX: number; radius: number }): Point[] {
  const circle = createRegularPolygon({
    center: [centerX, AXIS_Y],
    radius,
    cornerCount: 2 * BOW_SEGMENT_COUNT,
    startAngle: 90,
  });
  return [
    [TOWER_WEST, AXIS_Y + radius],
    ...circle.slice(0, BOW_SEGMENT_COUNT + 1),
    [TOWER_WEST, AXIS_Y - radius],
  ];
}

function getBowWindowCenters(bow: Point[]): Point[] {
  const arc = bow.slice(1, -1);
  return arc.slice(1).map((end, index) => interpolatePoint(arc[index], end, 0.5));
}

function addGroundFloor(ground: FloorBuilder): void {
  const serviceBay = [TOWER_EAST, GARAGE[0]] as const;
  ground.addRooms({
    facade: STUCCO,
    finishes: { floorMaterialId: 'terrazzo' },
    rooms: [
      {
        kind: 'livingRoom',
        polygon: LOWER_BOW,
        selection: { sofa: 'sofa-curved', fabricColor: 'paint-forest', accentColor: 'paint-blush' },
        zones: [{ type: 'livingRoom', x: [0.5, TOWER_WEST], y: [3.6, DEPTH] }],
      },
      { kind: 'hall', ...TOWER, floorMaterialId: 'marble-black' },
      { kind: 'diningRoom', x: serviceBay, y: [0, AXIS_Y], wallPaintId: 'paint-sage' },
      { kind: 'kitchen', x: serviceBay, y: [AXIS_Y, DEPTH] },
      { kind: 'garage', x: GARAGE, y: [0, 6.6] },
      { kind: 'toilet', x: [GARAGE[0], SUN_DECK_WEST], y: [6.6, DEPTH] },
      { kind: 'laundry', x: [SUN_DECK_WEST, GARAGE[1]], y: [6.6, DEPTH] },
    ],
  });
  ground.addOpenings('door-double', { x: TOWER_AXIS_X, y: TOWER.y[0], height: 2.4 });
  ground.addOpenings('door-archway', { x: TOWER.x, y: 2, width: 1.6, height: 2.5 });
  ground.addOpenings('door-flush', {
    points: [
      [15.2, AXIS_Y],
      [GARAGE[0], 5.9],
      [GARAGE[0], 7.3],
      [19.8, 6.6],
    ],
  });
  ground.addOpenings('door-garage', { x: [17.7, 20.7], y: 0 });
  ground.addOpenings('door-sliding-glazed', { x: 3.5, y: 0, width: 4, height: 2.4 });
  ground.addOpenings('window-industrial', {
    points: getBowWindowCenters(LOWER_BOW),
    width: 1.6,
    height: 1.8,
  });
  ground.addOpenings('window-industrial', { x: 13.2, y: [0, DEPTH], width: 2.6, sill: 1, height: 1.4 });
  ground.addObjects('piano-grand', { x: -2, y: 5.4, rotation: 60 });
  ground.addObjects('chaise-longue', { x: -1.4, y: 1.9, rotation: 150, materialId: 'paint-blush' });
  ground.addObjects('rug-round', { x: -1.2, y: AXIS_Y, scale: 2.4 });
  ground.addObjects('chandelier-starburst', { x: 0, y: AXIS_Y });
}

function addBedroomFloor(upper: FloorBuilder): void {
  const corridor = [3.1, AXIS_Y] as const;
  const west = [TOWER_EAST, 15] as const;
  const east = [15, SUN_DECK_WEST] as const;
  upper.addRooms({
    facade: STUCCO,
    parapet: { height: CURB_HEIGHT, outerFinishId: 'paint-sky' },
    finishes: { floorMaterialId: 'teak-parquet' },
    rooms: [
      { kind: 'mainBedroom', polygon: UPPER_BOW },
      { kind: 'terrace', polygon: [...LOWER_BOW, ...[...UPPER_BOW].reverse()] },
      { kind: 'landing', ...TOWER },
      { kind: 'corridor', x: [TOWER_EAST, SUN_DECK_WEST], y: corridor },
      { kind: 'bathroom', x: west, y: [0, corridor[0]], wallPaintId: 'subway-green' },
      { kind: 'office', x: east, y: [0, corridor[0]] },
      { kind: 'bedroom', x: west, y: [AXIS_Y, DEPTH], wallPaintId: 'paint-sky' },
      { kind: 'guestRoom', x: east, y: [AXIS_Y, DEPTH], wallPaintId: 'paint-blush' },
      {
        kind: 'terrace',
        name: { en: 'Sun deck', es: 'Solárium' },
        x: [SUN_DECK_WEST, GARAGE[1]],
        y: [0, DEPTH],
      },
    ],
  });
  upper.addOpenings('door-flush', { x: [11.8, 15.8], y: corridor });
  upper.addOpenings('door-flush', { x: TOWER_WEST, y: 2.3 });
  upper.addOpenings('door-doorway', { x: TOWER_EAST, y: 3.8 });
  upper.addOpenings('door-glazed', {
    points: [
      [TOWER_WEST, 0.75],
      [SUN_DECK_WEST, 3.8],
    ],
  });
  upper.addOpenings('window-industrial', {
    points: getBowWindowCenters(UPPER_BOW),
    width: 1,
    sill: 1,
    height: 1.4,
  });
  upper.addOpenings('window-industrial', { x: [13.2, 17], y: [0, DEPTH], width: 2.6, sill: 1, height: 1.4 });
  upper.addOpenings('window-round', { x: [4.3, 5.7], y: 1.5 });
  upper.addOpenings('window-picture', {
    x: [8.2, TOWER_AXIS_X, 9.8],
    y: TOWER.y[0],
    width: 0.5,
    sill: 0.2,
    height: 2.5,
  });
  upper.addRun('railing-cable', { path: LOWER_BOW, z: CURB_HEIGHT });
  upper.addRun('railing-cable', {
    path: [
      [SUN_DECK_WEST, 0],
      [GARAGE[1], 0],
      [GARAGE[1], DEPTH],
      [SUN_DECK_WEST, DEPTH],
    ],
    z: CURB_HEIGHT,
  });
  upper.addObjects('garden-chair-deck', { x: -2.6, y: [3.7, 5.3], rotation: 270 });
  upper.addObjects('sun-lounger', { x: [20.1, 21.4], y: 1.6 });
}

function addCocktailBar(top: FloorBuilder): void {
  top.addRooms({
    facade: STUCCO,
    rooms: [
      {
        kind: 'landing',
        name: { en: 'Cocktail bar', es: 'Coctelería' },
        ...TOWER,
        floorMaterialId: 'checker-tile',
        wallPaintId: 'paint-navy',
      },
    ],
  });
  top.addOpenings('window-round', { x: TOWER_AXIS_X, y: TOWER.y, width: 1.7, height: 1.7, sill: 0.7 });
  top.addOpenings('window-round', { x: TOWER.x, y: [0, 1.6, 3.2] });
  top.addObjects('bar-counter', { x: 10.1, y: 1.6, rotation: 270 });
  top.addObjects('armchair-tub', { x: 7.8, y: [-0.6, 0.6], rotation: 90, materialId: 'paint-ochre' });
}

function addPoolGarden(builder: TemplateBuilder, ground: FloorBuilder): void {
  builder.addPaving('pavers', { x: [-7, TOWER_EAST], y: [-10.5, 0] });
  builder.addPaving('gravel', { x: GARAGE, y: [-22, 0] });
  ground.addObjects('pool-roman', { x: 0.4, y: -6.8 });
  ground.addObjects('sun-lounger', { x: [-5, -3.6, -0.8, 0.6], y: -2.4 });
  ground.addObjects('parasol-round', { x: -2.2, y: -2.2, materialId: 'paint-blush' });
  ground.addObjects('car-convertible', { x: 17.8, y: -4, materialId: 'paint-sky' });
  ground.addPlants('palm-sago', { x: [12.3, 14.6], y: -1.6 });
  ground.addPlants('palm-fan', {
    points: [
      [-7.5, 6],
      [-2, 13],
      [15, 13],
      [24.5, 1],
      [26, 9],
    ],
  });
}

export const artDecoVilla: Template = {
  id: 'art-deco-villa',
  name: { en: 'Art Deco villa', es: 'Villa art déco' },
  description: {
    en: 'An ocean liner moored in Miami Beach, with a rounded bow, portholes, promenade decks and a cocktail bar at the top of a pink tower.',
    es: 'Un transatlántico atracado en Miami Beach: proa redondeada, ojos de buey, cubiertas de paseo y una coctelería en lo alto de la torre rosa.',
  },
  site: { latitude: 25.8, longitude: -80.1 },
  furnishingStyle: 'modern',
  cover: { heading: 64, pitch: -13, focus: { target: [7, 1, 3.2], distance: 35 } },
  buildProject(builder): void {
    const ground = builder.addGroundFloor({ height: 3 });
    const upper = builder.addFloor();
    const top = builder.addFloor({ name: { en: 'Tower', es: 'Torre' } });
    addCocktailBar(top);
    addBedroomFloor(upper);
    addGroundFloor(ground);
    for (const floor of [ground, upper])
      floor.addStair({ shape: 'U', x: 9.9, y: 4.9, width: 1.8, materialId: 'terrazzo' });
    for (const floor of [upper, top]) floor.coverWithRoof(ROOF);
    addPoolGarden(builder, ground);
  },
};
