import type { FloorBuilder, Template, TemplateBuilder } from '../kit';

const WIDTH = 15.6;
const DEPTH = 8;
const HALL = [9.5, 12] as const;
const EAST = [12, WIDTH] as const;
const CANTILEVER_Y = -4;
const SUITE_NORTH = 0.6;
const SPINE_Y = 4;

function addGroundFloor(ground: FloorBuilder): void {
  ground.addRooms({
    facade: { materialId: 'concrete-board-formed' },
    finishes: { floorMaterialId: 'microcement' },
    rooms: [
      {
        kind: 'greatRoom',
        x: [0, HALL[0]],
        y: [0, DEPTH],
        zones: [
          { type: 'kitchen', x: [0, 4.4], y: [SPINE_Y, DEPTH] },
          { type: 'diningRoom', x: [0, 4.4], y: [0, SPINE_Y] },
          { type: 'livingRoom', x: [4.6, HALL[0]], y: [0.8, 6.6] },
        ],
      },
      { kind: 'hall', x: HALL, y: [0, DEPTH] },
      { kind: 'office', x: EAST, y: [0, 5.4], wallPaintId: 'oak-slats' },
      { kind: 'bathroom', x: EAST, y: [5.4, DEPTH], floorMaterialId: 'porcelain-graphite' },
    ],
  });
  ground.addOpenings('door-sliding-glazed', { x: [2.5, 7], y: 0, width: 4.1, height: 2.6 });
  ground.addOpenings('door-entrance', { x: 11.25, y: [0, DEPTH], height: 2.6 });
  ground.addOpenings('window-curtain-wall', {
    points: [
      [13.8, 0],
      [0, 2],
    ],
    width: 2.8,
    height: 2.6,
  });
  ground.addOpenings('window-sliding', { x: [2.2, 13.8], y: DEPTH, width: 2.4, sill: 1.3, height: 0.8 });
  ground.addOpenings('door-doorway', { x: HALL[0], y: [0.9, 7.25], width: 1.1, height: 2.6 });
  ground.addOpenings('door-flush', { x: HALL[1], y: [4.6, 6.1] });
  ground.addStair({ shape: 'straight', x: 10.07, y: 6.6, rotation: 180, railing: 'glass' });
}

function addUpperFloor(upper: FloorBuilder): void {
  const curbHeight = 0.2;
  upper.addRooms({
    facade: { materialId: 'stucco-white', height: 3.4 },
    partition: { height: 2.8 },
    parapet: { height: curbHeight },
    rooms: [
      { kind: 'mainBedroom', x: [HALL[0], WIDTH], y: [CANTILEVER_Y, SUITE_NORTH] },
      { kind: 'landing', x: HALL, y: [SUITE_NORTH, DEPTH] },
      { kind: 'bathroom', x: EAST, y: [SUITE_NORTH, SPINE_Y], wallPaintId: 'marble-calacatta' },
      { kind: 'bedroom', x: EAST, y: [SPINE_Y, DEPTH] },
      { kind: 'terrace', x: [0, HALL[0]], y: [0, DEPTH] },
    ],
  });
  upper.addOpenings('window-curtain-wall', { x: 12.55, y: CANTILEVER_Y, width: 5.2, sill: 0.2 });
  upper.addOpenings('window-sliding', { x: WIDTH, y: [2.3, 5.7], width: 2.8, sill: 1.3, height: 0.9 });
  upper.addOpenings('window-picture', { x: HALL[0], y: 4.6, width: 4 });
  upper.addOpenings('door-glazed', { x: HALL[0], y: 1.3, isSwingReversed: true });
  upper.addOpenings('door-flush', {
    points: [
      [11.3, SUITE_NORTH],
      [HALL[1], 1.4],
      [HALL[1], 7.3],
    ],
  });
  upper.coverWithRoof({ type: 'flat', baseHeight: 2.8, overhang: 0, gutters: false });
  upper.addRun('railing-glass', {
    path: [
      [HALL[0], DEPTH],
      [0, DEPTH],
      [0, 0],
      [HALL[0], 0],
    ],
    z: curbHeight,
  });
  upper.addObjects('pergola-louvered', { x: 3, y: 5.4 });
  upper.addObjects('garden-sofa-chaise', { x: 3, y: 5.6 });
  upper.addObjects('fire-bowl', { x: 3, y: 3 });
  upper.addObjects('planter-trough', { x: [6.4, 8], y: 7.3 });
}

function addGarden(builder: TemplateBuilder, ground: FloorBuilder): void {
  builder.addPaving('pavers', { x: [-1.5, WIDTH + 1], y: [-8.4, 0] });
  builder.addPaving('asphalt', { x: [WIDTH + 1, 21], y: [-14, DEPTH] });
  ground.addObjects('pool-rectangular', { x: 4.2, y: -4.8 });
  ground.addObjects('sun-lounger', { x: 10.6, y: [-7, -5.6], rotation: 270 });
  ground.addObjects('garden-chair-hanging', { x: 14.4, y: -2 });
  ground.addObjects('car-sports', { x: 18.8, y: 1 });
  ground.addObjects('garden-bollard-light', { x: [-1, 4, 9, 14], y: -8.8 });
  ground.addRun('hedge-thuja', {
    path: [
      [-4, -8],
      [-4, 11],
    ],
  });
  ground.addPlants('palm-fan', {
    points: [
      [-2.6, 10],
      [3, 12],
      [19, 11],
    ],
    scale: 0.85,
  });
}

export const cantileverHouse: Template = {
  id: 'cantilever-house',
  name: { en: 'Cantilever house', es: 'Casa en voladizo' },
  description: {
    en: 'A modern white box reaches four metres out from a base of glass and concrete, shading the poolside and freeing the roof for a terrace.',
    es: 'Una moderna caja blanca vuela cuatro metros sobre una base de vidrio y hormigón: da sombra junto a la piscina y deja la cubierta como terraza.',
  },
  site: { latitude: 38.7, longitude: -9.4 },
  cover: { heading: 62, pitch: -11, fillRatio: 0.86, sun: { azimuth: 240, altitude: 9 }, areLightsOn: true },
  buildProject(builder): void {
    const ground = builder.addGroundFloor({ height: 3 });
    const upper = builder.addFloor();
    addGroundFloor(ground);
    addUpperFloor(upper);
    addGarden(builder, ground);
  },
};
