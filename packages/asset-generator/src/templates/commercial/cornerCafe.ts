import type { Point } from '@atrio/engine';

import type { FloorBuilder, Template, TemplateBuilder } from '../kit';

const WIDTH = 12;
const DEPTH = 10;
const HEIGHT = 3.8;
const CHAMFER = 2;
const SERVICE_Y = 7;
const KITCHEN_EAST = 6;
const PANTRY_EAST = 9.4;
const FRONT_BAY_XS = [2.7, 7.3];
const SIDE_BAY_Y = 4.5;

function addBuilding(ground: FloorBuilder): void {
  const y = [SERVICE_Y, DEPTH] as const;
  const facade = { materialId: 'brick' };
  const shopWindows: Point[] = [...FRONT_BAY_XS.map((x): Point => [x, 0]), [WIDTH, SIDE_BAY_Y]];
  ground.addRooms({
    facade: { materialId: 'brick', outerFinishId: 'paint-forest' },
    finishes: { floorMaterialId: 'checker-tile' },
    rooms: [
      {
        kind: 'other',
        name: { en: 'Café', es: 'Cafetería' },
        wallPaintId: 'brick-reclaimed',
        polygon: [
          [0, 0],
          [WIDTH - CHAMFER, 0],
          [WIDTH, CHAMFER],
          [WIDTH, SERVICE_Y],
          [0, SERVICE_Y],
        ],
      },
      { kind: 'kitchen', facade, x: [0, KITCHEN_EAST], y, wallPaintId: 'subway-white' },
      {
        kind: 'storeroom',
        name: { en: 'Pantry', es: 'Despensa' },
        facade,
        x: [KITCHEN_EAST, PANTRY_EAST],
        y,
      },
      { kind: 'toilet', facade, x: [PANTRY_EAST, WIDTH], y, furnishing: null },
    ],
  });
  ground.addOpenings('door-french', { x: WIDTH - CHAMFER / 2, y: CHAMFER / 2, height: 2.7 });
  ground.addOpenings('window-picture', { points: shopWindows, width: 3.6, height: 2.1, sill: 0.6 });
  ground.addOpenings('window-sash', {
    points: [
      [3, DEPTH],
      [WIDTH, 8.5],
    ],
    sill: 1.3,
  });
  ground.addOpenings('door-hinged', {
    points: [
      [3.2, SERVICE_Y],
      [KITCHEN_EAST, 7.8],
      [10.7, SERVICE_Y],
    ],
  });
  ground.coverWithRoof({ type: 'mansard', materialId: 'slate', pitch: 14, overhang: 0.3 });
  ground.addRoofOpenings('roof-dormer-arch', { x: FRONT_BAY_XS, y: -0.09 });
  ground.addRoofOpenings('roof-dormer-arch', { x: WIDTH + 0.09, y: SIDE_BAY_Y });
  ground.addObjects('chimney-brick', { x: 2, y: 7, z: HEIGHT + 1.6 });
}

function addFurniture(ground: FloorBuilder): void {
  const tables: Point[] = [
    [4.4, 1.1],
    [7.3, 1.1],
    [4.4, 3],
    [7.3, 3],
    [10.7, 4.5],
  ];
  const booths = { x: 0.8, y: [1.3, 3.5, 5.7] };
  ground.addObjects('coffee-counter', { x: 5.6, y: 5.3 });
  ground.addObjects('pastry-case', { x: 7.4, y: 5.3 });
  ground.addObjects('wall-shelf-brackets', { x: [5.2, 6.4, 7.6], y: SERVICE_Y - 0.2 });
  ground.addObjects('restaurant-booth', { ...booths, rotation: 90 });
  ground.addObjects('cafe-table-set', { points: tables });
  ground.addObjects('pendant-globe', { points: tables, scale: 1.5 });
  ground.addObjects('pendant-globe', { ...booths, scale: 1.5 });
  ground.addObjects('plant-fiddle-leaf', { x: 9.2, y: 6.4 });
  ground.addObjects('utility-shelving', { x: [7, 8.4], y: DEPTH - 0.4 });
  ground.addObjects('toilet', { x: 10.1, y: DEPTH - 0.48 });
  ground.addObjects('washbasin-pedestal', { x: 11.2, y: DEPTH - 0.38 });
  ground.addObjects('ceiling-light', { x: [7.7, 10.7], y: 8.5 });
}

function addTerrace(builder: TemplateBuilder, ground: FloorBuilder): void {
  const awning = { z: 2.7, size: { width: 4.2, depth: 1.6 } };
  const sideTables = { x: 15.4, y: [2.4, 6.4] };
  builder.addPaving('pavers', { x: [-14, 18], y: [-4.6, 24] });
  builder.addPaving('cobblestone', {
    polygon: [
      [-40, -18],
      [30, -18],
      [30, 50],
      [18, 50],
      [18, -4.6],
      [-40, -4.6],
    ],
  });
  ground.addObjects('awning-striped', { ...awning, x: FRONT_BAY_XS, y: -0.92 });
  ground.addObjects('awning-striped', { ...awning, x: WIDTH + 0.92, y: SIDE_BAY_Y, rotation: 90 });
  ground.addObjects('cafe-table-set', { x: [1.5, 3.9, 6.2, 8.5], y: -1.5 });
  ground.addObjects('cafe-table-set', { ...sideTables, rotation: 90 });
  ground.addObjects('parasol-round', sideTables);
  ground.addObjects('menu-board', { x: 11, y: -1.8, rotation: 30 });
  ground.addObjects('topiary-ball', {
    points: [
      [9.9, -0.6],
      [12.6, 2.1],
    ],
  });
  ground.addObjects('planter-trough', { x: [1, 4, 7], y: -3.6 });
  ground.addObjects('garden-lamp-post-triple', { x: -2, y: -3.8 });
  ground.addObjects('motor-scooter', { x: 9, y: -5.4, rotation: 70 });
  ground.addPlants('tree-maple', {
    points: [
      [-5, 3],
      [-5, 13],
      [6, 17],
      [15, 15],
    ],
  });
}

export const cornerCafe: Template = {
  id: 'corner-cafe',
  name: { en: 'Corner café', es: 'Café de la esquina' },
  description: {
    en: 'A Parisian café with striped awnings and pavement tables. Inside are booths, a chequered floor and a pastry counter, with the kitchen behind.',
    es: 'Un café parisino con toldos de rayas y terraza en la acera. Dentro hay bancos corridos, suelo ajedrezado y una vitrina de pasteles; al fondo, la cocina.',
  },
  site: { latitude: 48.9, longitude: 2.3 },
  furnishingStyle: 'industrial',
  cover: {
    heading: 124,
    pitch: -7,
    focus: { target: [7.6, 2.6, 2.7], distance: 24 },
    sun: { azimuth: 160, altitude: 28 },
    areLightsOn: true,
  },
  buildProject(builder): void {
    const ground = builder.addGroundFloor({ height: HEIGHT });
    addBuilding(ground);
    addFurniture(ground);
    addTerrace(builder, ground);
    builder.excludeFromBudget(['pavers', 'cobblestone']);
  },
};
