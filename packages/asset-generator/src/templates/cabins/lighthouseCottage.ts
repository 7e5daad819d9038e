import { getPolygonEdges, interpolatePoint, type Point } from '@atrio/engine';

import {
  createRegularPolygon,
  type FloorBuilder,
  type Template,
  type TemplateBuilder,
  type WallStyle,
} from '../kit';

const TOWER = createOctagon(2.4);
const GALLERY = createOctagon(3.6);
const TOWER_APOTHEM = TOWER[0][0];
const COTTAGE = { partition: 8, east: 11.4, south: -2.9, north: 2.9 };
const BATHROOM_SOUTH = 0.8;
const STAIR_WIDTH = 0.9;
/** Distance from the tower's axis to the middle of a spiral stair's lowest riser. */
const STAIR_START_RADIUS = 0.52;
const CURB_HEIGHT = 0.1;
const WHITEWASH: WallStyle = { materialId: 'brick-white', thickness: 0.3 };
const RED_BAND: WallStyle = { ...WHITEWASH, materialId: 'brick' };
const TOWER_ROOM = {
  kind: 'landing',
  name: { en: 'Tower stair', es: 'Escalera del faro' },
  floorMaterialId: 'slate-tile',
} as const;

function createOctagon(radius: number): Point[] {
  return createRegularPolygon({ center: [0, 0], radius, cornerCount: 8, startAngle: 22.5 });
}

function addCottage(ground: FloorBuilder): void {
  const { partition, east, south, north } = COTTAGE;
  ground.addRooms({
    facade: WHITEWASH,
    rooms: [
      { ...TOWER_ROOM, polygon: TOWER },
      {
        kind: 'greatRoom',
        x: [TOWER_APOTHEM, partition],
        y: [south, north],
        selection: { fabricColor: 'paint-navy' },
        zones: [
          { type: 'kitchen', x: [TOWER_APOTHEM, 6.8], y: [BATHROOM_SOUTH, north] },
          { type: 'livingRoom', x: [TOWER_APOTHEM, 6.2], y: [south, 0] },
        ],
      },
      { kind: 'bedroom', x: [partition, east], y: [south, BATHROOM_SOUTH], wallPaintId: 'paint-sky' },
      { kind: 'bathroom', x: [partition, east], y: [BATHROOM_SOUTH, north] },
    ],
  });
  ground.addOpenings('door-entrance', { x: 6.8, y: south });
  ground.addOpenings('door-archway', { x: TOWER_APOTHEM, y: 0, width: 1 });
  ground.addOpenings('door-hinged', { x: partition, y: [0.15, 1.45], width: 0.8 });
  ground.addOpenings('window-shuttered', { x: [4, 9.6], y: [south, north], sill: 1, height: 1.2 });
  ground.addObjects('dining-set-two', { x: 5.7, y: 0.5 });
}

function addLantern(lantern: FloorBuilder): void {
  lantern.addRooms({
    facade: { materialId: 'zinc', thickness: 0.12 },
    rooms: [{ kind: 'other', name: { en: 'Lantern room', es: 'Linterna' }, polygon: TOWER }],
  });
  lantern.addWalls({
    path: GALLERY,
    isClosed: true,
    materialId: 'zinc',
    height: CURB_HEIGHT,
    innerFinishId: 'exposed',
  });
  lantern.describeRoom([0, -2.8], { kind: 'balcony', name: { en: 'Gallery', es: 'Balcón' } });
  const [doorCenter, ...windowCenters] = getPolygonEdges(TOWER).map(([start, end]) =>
    interpolatePoint(start, end, 0.5),
  );
  lantern.addOpenings('door-sliding-glazed', { points: [doorCenter], width: 1.6, height: 2.4 });
  lantern.addOpenings('window-picture', { points: windowCenters, width: 1.6, height: 1.9 });
  lantern.addObjects('pendant-globe', { x: 0, y: 0, size: { width: 0.6, depth: 0.6 } });
  lantern.addRun('railing-iron', { path: [...GALLERY, GALLERY[0]], z: CURB_HEIGHT });
  lantern.coverWithRoof({
    type: 'hip',
    materialId: 'copper-patina',
    pitch: 38,
    overhang: 0.3,
    gutters: false,
  });
}

/** Each stair starts one side of the octagon further on, where the landing of the stair below ends. */
function addSpiralStairs(floors: FloorBuilder[]): void {
  const starts = createRegularPolygon({
    center: [0, 0],
    radius: STAIR_START_RADIUS,
    cornerCount: TOWER.length,
  });
  floors.forEach((floor, index) => {
    const [x, y] = starts[index];
    floor.addStair({ shape: 'spiral', x, y, rotation: (360 * index) / TOWER.length, width: STAIR_WIDTH });
  });
}

function addHeadland(builder: TemplateBuilder, ground: FloorBuilder): void {
  builder.addPath('gravel', {
    path: [
      [6.8, COTTAGE.south],
      [6.8, -7],
      [10, -16],
    ],
    width: 1.4,
  });
  ground.addRun('fence-stone-wall', {
    path: [
      [-5, 4],
      [-5, -6.5],
      [5.8, -6.5],
    ],
  });
  ground.addRun('fence-stone-wall', {
    path: [
      [7.8, -6.5],
      [16, -6.5],
      [16, 4],
    ],
  });
  ground.addObjects('garden-bench-teak', { x: 4, y: -3.6 });
  ground.addObjects('clothesline', { x: 13.8, y: 0, rotation: 90 });
  ground.addObjects('boat-rowboat', { x: -8, y: -3, rotation: 40 });
  ground.addPlants('shrub-hydrangea', { x: [9, 10.6], y: -4 });
  ground.addPlants('boulders', {
    points: [
      [-9, 3],
      [-6, 8],
      [19, 2],
      [-12, -1],
    ],
    scale: 2,
  });
}

export const lighthouseCottage: Template = {
  id: 'lighthouse-cottage',
  name: { en: 'Lighthouse keeper’s cottage', es: 'Casa del farero' },
  description: {
    en: 'A whitewashed cottage at the foot of a banded tower. Climb four turns of spiral stair to the lantern and step out onto the gallery.',
    es: 'Una casita encalada al pie de un faro a franjas. Sube cuatro vueltas de escalera de caracol hasta la linterna y asómate al balcón.',
  },
  site: { latitude: 48.4, longitude: -4.8 },
  furnishingStyle: 'rustic',
  cover: { heading: 80, pitch: -7, focus: { target: [4, 0, 6.8], distance: 32 } },
  buildProject(builder): void {
    const ground = builder.addGroundFloor();
    addCottage(ground);
    const shaftFloors = [RED_BAND, WHITEWASH, RED_BAND].map((facade) => {
      const floor = builder.addFloor();
      floor.addRooms({ facade, rooms: [{ ...TOWER_ROOM, polygon: TOWER }] });
      floor.addOpenings('window-round', { x: 0, y: [-TOWER_APOTHEM, TOWER_APOTHEM] });
      return floor;
    });
    addLantern(builder.addFloor({ name: { en: 'Lantern', es: 'Linterna' } }));
    addSpiralStairs([ground, ...shaftFloors]);
    ground.coverWithRoof({ type: 'gable', materialId: 'slate', pitch: 38, overhang: 0.3 });
    ground.addObjects('chimney-brick', { x: COTTAGE.partition, y: 0, z: 4.2, rotation: 90 });
    addHeadland(builder, ground);
  },
};
