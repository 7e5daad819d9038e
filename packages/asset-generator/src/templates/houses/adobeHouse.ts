import {
  createRegularPolygon,
  type FloorBuilder,
  type RoofOptions,
  type Template,
  type TemplateBuilder,
  type WallStyle,
} from '../kit';

const DEPTH = 10;
const WEST = [0, 6] as const;
const CENTER = [6, 8.6] as const;
const EAST = [8.6, 13.4] as const;
const SPINE_Y = 5.2;
const ENTRANCE_Y = 2;
const EAST_FRONT_Y = -1;
const FLOOR_HEIGHT = 2.7;
const ADOBE: WallStyle = { buildingSystem: 'adobe' };
/** These walls rise past the roof as its parapet. */
const TALL_ADOBE: WallStyle = { ...ADOBE, height: 3.4 };
const FINISHES = { floorMaterialId: 'terracotta-tile', wallPaintId: 'lime-plaster' };
const ROOF: RoofOptions = {
  type: 'flat',
  materialId: 'concrete',
  baseHeight: FLOOR_HEIGHT,
  overhang: 0,
  gutters: false,
};

function addGroundFloor(ground: FloorBuilder): void {
  ground.addRooms({
    facade: ADOBE,
    finishes: FINISHES,
    rooms: [
      { kind: 'livingRoom', x: WEST, y: [0, SPINE_Y] },
      {
        kind: 'kitchenDiner',
        x: WEST,
        y: [SPINE_Y, DEPTH],
        zones: [
          { type: 'kitchen', x: [0, 2.6], y: [SPINE_Y, DEPTH] },
          { type: 'diningRoom', x: [2.6, WEST[1]], y: [6.2, DEPTH] },
        ],
      },
      { kind: 'hall', x: CENTER, y: [ENTRANCE_Y, DEPTH] },
      { kind: 'bedroom', x: EAST, y: [EAST_FRONT_Y, 3.6], facade: TALL_ADOBE },
      { kind: 'bathroom', x: EAST, y: [3.6, 5.7], facade: TALL_ADOBE, floorMaterialId: 'cement-tile' },
      { kind: 'childBedroom', x: EAST, y: [5.7, DEPTH], facade: TALL_ADOBE },
    ],
  });
  ground.addOpenings('door-arched', { x: 7.3, y: ENTRANCE_Y });
  ground.addOpenings('door-archway', {
    points: [
      [WEST[1], 4.2],
      [4.6, SPINE_Y],
    ],
  });
  ground.addOpenings('door-hinged', { x: EAST[0], y: [3.05, 4.3, 6.25], width: 0.8 });
  ground.addOpenings('window-cottage', {
    points: [
      [1.7, 0],
      [4.3, 0],
      [11, EAST_FRONT_Y],
      [4.3, DEPTH],
      [11, DEPTH],
      [0, 7.6],
    ],
    sill: 1,
    height: 1.1,
  });
  ground.addOpenings('window-cottage', { x: EAST[1], y: [1.3, 4.65, 8], width: 0.8, sill: 1.1, height: 1 });
  ground.addStair({ shape: 'U', x: 7.8, y: 6.8, width: 1.1, materialId: 'terracotta-tile' });
}

function addUpperFloor(upper: FloorBuilder): void {
  upper.addRooms({
    facade: TALL_ADOBE,
    finishes: FINISHES,
    rooms: [
      { kind: 'mainBedroom', x: WEST, y: [SPINE_Y, DEPTH] },
      { kind: 'landing', x: CENTER, y: [SPINE_Y, DEPTH] },
      {
        kind: 'terrace',
        name: { en: 'Roof terrace', es: 'Azotea' },
        floorMaterialId: 'terracotta-tile',
        polygon: [
          [0, 0],
          [WEST[1], 0],
          [WEST[1], ENTRANCE_Y],
          [EAST[0], ENTRANCE_Y],
          [EAST[0], SPINE_Y],
          [0, SPINE_Y],
        ],
      },
    ],
  });
  upper.addOpenings('door-glazed', { x: 7.3, y: SPINE_Y, isSwingReversed: true });
  upper.addOpenings('door-hinged', { x: WEST[1], y: 6.1, width: 0.8 });
  upper.addOpenings('window-cottage', { x: [1.7, 4.3], y: SPINE_Y });
  upper.addOpenings('window-cottage', { x: [4.3, 7.3], y: DEPTH, sill: 1, height: 1.1 });
  upper.addObjects('parasol-round', { x: 2.9, y: 2.2 });
  upper.addObjects('sun-lounger', { x: [1.8, 4], y: 2.4 });
}

function addDesert(builder: TemplateBuilder, ground: FloorBuilder): void {
  builder.addPaving('sand', {
    polygon: createRegularPolygon({ center: [3, 22], radius: 62, cornerCount: 20 }),
  });
  ground.addObjects('path-stepping-stones', { x: 7.3, y: [-0.3, -4.2] });
  ground.addObjects('pergola-lean-to', { x: 3, y: -1.6, size: { width: 5.8, depth: 2.7 } });
  ground.addObjects('garden-bench-teak', { x: 3, y: -0.7 });
  ground.addObjects('pizza-oven', { x: -2, y: -2, materialId: 'adobe-plaster' });
  ground.addPlants('cactus-saguaro', {
    points: [
      [-4.5, 3],
      [17.5, 7],
      [15, 17],
      [-9, 14],
    ],
  });
  ground.addPlants('garden-agave', {
    points: [
      [5.4, -5],
      [9.4, -2.8],
      [15.4, 1],
    ],
  });
  ground.addPlants('cactus-barrel', {
    points: [
      [9.2, -5.2],
      [1.5, -5],
    ],
  });
  ground.addPlants('cactus-prickly-pear', {
    points: [
      [12.4, -2.6],
      [16, 4],
    ],
  });
  ground.addPlants('boulders', {
    points: [
      [14.6, -3.4],
      [-4, -1],
      [20, 10],
    ],
    materialId: 'stucco-terracotta',
  });
}

export const adobeHouse: Template = {
  id: 'adobe-house',
  name: { en: 'Adobe house', es: 'Casa de adobe' },
  description: {
    en: 'Stepped pueblo volumes with thick adobe walls and flat roofs keep the desert heat out. The main bedroom has a roof terrace.',
    es: 'Volúmenes escalonados de gruesos muros de adobe y cubiertas planas que aíslan del calor del desierto. El dormitorio principal tiene azotea.',
  },
  site: { latitude: 32.2, longitude: -110.9 },
  furnishingStyle: 'rustic',
  cover: { heading: 102, pitch: -12, fillRatio: 0.78, sun: { azimuth: 215, altitude: 34 } },
  buildProject(builder): void {
    const ground = builder.addGroundFloor({ height: FLOOR_HEIGHT });
    const upper = builder.addFloor();
    addGroundFloor(ground);
    addUpperFloor(upper);
    for (const floor of [ground, upper]) floor.coverWithRoof(ROOF);
    addDesert(builder, ground);
    builder.excludeFromBudget(['sand']);
  },
};
