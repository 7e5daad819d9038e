import type { FloorBuilder, Template, TemplateBuilder } from '../kit';

const WIDTH = 18;
const DEPTH = 11;
const WING_SPAN = 6;
const CORRIDOR = { south: DEPTH - WING_SPAN, north: 6.9, east: 13.4 };
const DOOR_WIDTH = 1.05;
const FLOOR_ELEVATION = 0.2;
const RAMP_LENGTH = 4;
const ENTRANCE_X = 12;

function addHouse(ground: FloorBuilder): void {
  ground.addRooms({
    facade: { materialId: 'brick-yellow' },
    finishes: { floorMaterialId: 'ash-boards' },
    rooms: [
      {
        kind: 'greatRoom',
        x: [0, WING_SPAN],
        y: [0, DEPTH],
        zones: [
          { type: 'kitchen', x: [0, WING_SPAN], y: [8.4, DEPTH] },
          { type: 'livingRoom', x: [0, WING_SPAN], y: [0, 4.4] },
          { type: 'diningRoom', x: [0, 4.2], y: [4.6, 8] },
        ],
      },
      { kind: 'hall', x: [WING_SPAN, CORRIDOR.east], y: [CORRIDOR.south, CORRIDOR.north] },
      { kind: 'guestRoom', x: [WING_SPAN, 10.2], y: [CORRIDOR.north, DEPTH], wallPaintId: 'paint-sky' },
      {
        kind: 'bathroom',
        name: { en: 'Wet room', es: 'Baño adaptado' },
        x: [10.2, CORRIDOR.east],
        y: [CORRIDOR.north, DEPTH],
        wallPaintId: 'porcelain-sand',
        furnishing: null,
      },
      {
        kind: 'mainBedroom',
        x: [CORRIDOR.east, WIDTH],
        y: [CORRIDOR.south, DEPTH],
        wallPaintId: 'paint-linen',
      },
    ],
  });
  ground.addOpenings('door-entrance', { x: ENTRANCE_X, y: CORRIDOR.south, width: DOOR_WIDTH });
  ground.addOpenings('door-doorway', { x: WING_SPAN, y: 5.95, width: 1.5 });
  ground.addOpenings('door-sliding', {
    points: [
      [7.2, CORRIDOR.north],
      [11, CORRIDOR.north],
      [CORRIDOR.east, 5.95],
      [CORRIDOR.east, 8.2],
    ],
    width: DOOR_WIDTH,
  });
  ground.addOpenings('door-sliding-glazed', { x: 8.5, y: CORRIDOR.south, width: 3 });
  ground.addOpenings('window-picture', { x: WING_SPAN / 2, y: 0, width: 3.8, height: 1.7 });
  ground.addOpenings('window-picture', {
    points: [
      [15.7, CORRIDOR.south],
      [0, 6.3],
      [8.1, DEPTH],
    ],
    height: 1.7,
  });
  ground.addOpenings('window-sliding', { x: [3, 11.8], y: DEPTH, sill: 1.2, height: 1 });
  ground.coverWithRoof({ type: 'gable', materialId: 'concrete-roof-tile', pitch: 28, overhang: 0.6 });
}

/** Leaves a turning circle of 1.5 m in the middle of the room. */
function furnishWetRoom(ground: FloorBuilder): void {
  const snapTolerance = 0.4;
  ground.addObjects('shower-column', { x: 10.7, y: 10.6, snapTolerance });
  ground.addObjects('stool', { x: 11.4, y: 10.6 });
  ground.addObjects('toilet-wall-hung', { x: 12.85, y: 10.55 });
  ground.addObjects('grab-bar', { x: [10.35, 13.25], y: 10.1, snapTolerance });
  ground.addObjects('washbasin-wall', { x: 10.5, y: 8.6, snapTolerance });
  ground.addObjects('mirror-rectangular', { x: 10.35, y: 8.6, snapTolerance });
  ground.addObjects('ceiling-light', { x: 11.8, y: 9 });
}

function addGarden(builder: TemplateBuilder, ground: FloorBuilder): void {
  const rampTopY = CORRIDOR.south - 0.1;
  const rampFootY = rampTopY - RAMP_LENGTH;
  ground.addRamp({
    path: [
      [ENTRANCE_X, rampTopY],
      [ENTRANCE_X, rampFootY],
    ],
    width: 1.6,
    slope: (-100 * FLOOR_ELEVATION) / RAMP_LENGTH,
  });
  ground.addObjects('deck-rectangular', { x: 8.45, y: 3.35 });
  ground.addObjects('garden-table-bistro', { x: 7.6, y: 2.9 });
  ground.addObjects('garden-chair-folding', { x: 6.8, y: 2.9, rotation: 90 });
  builder.addPath('pavers', {
    path: [
      [ENTRANCE_X, rampFootY],
      [ENTRANCE_X, -2.4],
      [-1, -2.4],
    ],
    width: 1.8,
  });
  builder.addPaving('pavers', {
    polygon: [
      [12.9, -1.4],
      [19, -1.4],
      [19, -8],
      [23.6, -8],
      [23.6, 10],
      [19, 10],
      [19, 0.4],
      [12.9, 0.4],
    ],
  });
  ground.addObjects('carport-cantilever', { x: 21.5, y: 6.5 });
  ground.addObjects('van-minivan', { x: 21.5, y: 6.3 });
  ground.addObjects('planter-vegetable-bed', { x: [2, 5.5, 9], y: -4.1 });
  ground.addObjects('garden-bench-teak', { x: 8.4, y: -1 });
  ground.addPlants('shrub-rose', { x: [1, 2.4, 3.8, 5.2], y: -0.9, scale: 0.8 });
  ground.addPlants('flower-bed-round', { x: [14.6, 17.2], y: 2.4 });
  ground.addPlants('tree-magnolia', { x: -4, y: 2 });
  ground.addPlants('tree-linden', { x: [0, 9, 18], y: 17, scale: 0.85 });
}

export const stepFreeBungalow: Template = {
  id: 'step-free-bungalow',
  name: { en: 'Step-free bungalow', es: 'Casa sin barreras' },
  description: {
    en: 'An accessible home on one level, with a 5% entrance ramp, wide sliding doors, a wet room and raised beds to garden from a wheelchair.',
    es: 'Una vivienda accesible en una sola planta: rampa de entrada al 5 %, correderas anchas, baño adaptado y bancales a la altura de una silla de ruedas.',
  },
  site: { latitude: 55.7, longitude: 12.5 },
  furnishingStyle: 'scandinavian',
  cover: { heading: 108, pitch: -15, focus: { target: [10.6, 3.5, 1.6], distance: 29 } },
  buildProject(builder): void {
    const ground = builder.addGroundFloor({ elevation: FLOOR_ELEVATION });
    addHouse(ground);
    furnishWetRoom(ground);
    addGarden(builder, ground);
  },
};
