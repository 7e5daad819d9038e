import { createRegularPolygon, type FloorBuilder, type Template, type TemplateBuilder } from '../kit';

/** The octagon is centered on the origin. */
const APOTHEM = 6;
const HALF_SIDE = 2.5;
const DIAGONAL_CENTER = (APOTHEM + HALF_SIDE) / 2;
const SPINE_Y = 0.8;
const CORE_HALF_WIDTH = 1.2;
const BATHROOM_SOUTH = 2.4;

function addHouse(ground: FloorBuilder): void {
  const core = [-CORE_HALF_WIDTH, CORE_HALF_WIDTH] as const;
  ground.addRooms({
    facade: { buildingSystem: 'quincha', innerFinishId: 'exposed' },
    finishes: { floorMaterialId: 'pine-boards', wallPaintId: 'lime-plaster' },
    rooms: [
      {
        kind: 'greatRoom',
        polygon: [
          [-APOTHEM, SPINE_Y],
          [-APOTHEM, -HALF_SIDE],
          [-HALF_SIDE, -APOTHEM],
          [HALF_SIDE, -APOTHEM],
          [APOTHEM, -HALF_SIDE],
          [APOTHEM, SPINE_Y],
        ],
        zones: [
          { type: 'kitchen', x: [-APOTHEM, -1], y: [-1.8, SPINE_Y] },
          { type: 'livingRoom', x: [0.8, APOTHEM], y: [-4.4, SPINE_Y] },
          { type: 'diningRoom', x: [-4.4, 0], y: [-5, -1.4] },
        ],
      },
      { kind: 'corridor', x: core, y: [SPINE_Y, BATHROOM_SOUTH] },
      { kind: 'bathroom', x: core, y: [BATHROOM_SOUTH, APOTHEM], wallPaintId: 'subway-green' },
      {
        kind: 'mainBedroom',
        polygon: [
          [-APOTHEM, SPINE_Y],
          [core[0], SPINE_Y],
          [core[0], APOTHEM],
          [-HALF_SIDE, APOTHEM],
          [-APOTHEM, HALF_SIDE],
        ],
      },
      {
        kind: 'childBedroom',
        polygon: [
          [APOTHEM, SPINE_Y],
          [core[1], SPINE_Y],
          [core[1], APOTHEM],
          [HALF_SIDE, APOTHEM],
          [APOTHEM, HALF_SIDE],
        ],
      },
    ],
  });
  const diagonals = [-DIAGONAL_CENTER, DIAGONAL_CENTER];
  ground.addOpenings('door-french', { x: 0, y: -APOTHEM });
  ground.addOpenings('window-round', { x: [-1.65, 1.65], y: -APOTHEM, width: 0.7, height: 0.7 });
  ground.addOpenings('window-casement', { x: diagonals, y: diagonals, width: 2 });
  ground.addOpenings('window-casement', {
    points: [
      [-APOTHEM, -0.8],
      [APOTHEM, -0.8],
      [0, APOTHEM],
    ],
    sill: 1.1,
    height: 1,
  });
  ground.addOpenings('door-archway', { x: 0, y: SPINE_Y });
  ground.addOpenings('door-hinged', {
    points: [
      [core[0], 1.6],
      [core[1], 1.6],
      [0, BATHROOM_SOUTH],
    ],
    width: 0.8,
  });
  ground.coverWithRoof({ type: 'hip', materialId: 'green-roof', pitch: 20, overhang: 0.9, downpipeCount: 2 });
  ground.addObjects('papasan-chair', { x: 2, y: -5, rotation: 200 });
  ground.addObjects('cupola-weathervane', { x: 0, y: 0, z: 4.9 });
}

function addKitchenGarden(builder: TemplateBuilder, ground: FloorBuilder): void {
  builder.addPaving('gravel', {
    polygon: createRegularPolygon({ center: [0, 0], radius: 9, cornerCount: 24 }),
  });
  builder.addPaving('gravel', { x: [-0.8, 0.8], y: [-15, -8.5] });
  ground.addObjects('planter-vegetable-bed', { x: [-2.6, 2.6, 5.4], y: [-10, -12] });
  ground.addObjects('greenhouse-gabled', { x: 11.5, y: 1 });
  ground.addObjects('wheelbarrow', { x: 6.4, y: -6.8, rotation: 50 });
  ground.addObjects('hammock', { x: -8.4, y: -6.4, rotation: 320 });
  ground.addPlants('flowers-sunflowers', {
    points: [
      [9, -5],
      [9.8, -3.8],
      [10.4, -2.4],
      [-5.4, -9],
    ],
  });
  ground.addPlants('tree-jacaranda', { x: -11, y: 4 });
  ground.addPlants('tree-apple', {
    points: [
      [-3, 12],
      [4, 12.5],
      [10, 8],
    ],
    scale: 1.3,
  });
}

export const quinchaHouse: Template = {
  id: 'quincha-house',
  name: { en: 'Quincha octagon', es: 'Octógono de quincha' },
  description: {
    en: 'An eight-sided house of timber, cane and clay under a living green roof, in the middle of an orchard and a kitchen garden.',
    es: 'Una casa de ocho lados hecha de madera, caña y barro, con cubierta vegetal, en medio de un huerto con frutales.',
  },
  site: { latitude: -33, longitude: -71.2, northAngle: 180 },
  furnishingStyle: 'rustic',
  cover: {
    heading: 108,
    pitch: -12,
    focus: { target: [0.4, -2, 2.3], distance: 25 },
    sun: { azimuth: 175, altitude: 28 },
  },
  buildProject(builder): void {
    const ground = builder.addGroundFloor({ height: 2.9 });
    addHouse(ground);
    addKitchenGarden(builder, ground);
  },
};
