import type { FloorBuilder, RoomPlan, Template, TemplateBuilder } from '../kit';

const WIDTH = 11;
const DEPTH = 11;
const FLOOR_HEIGHT = 3.8;
const BACK_ROOMS = [8.6, DEPTH] as const;
const SALES_FLOOR = { x: [0, WIDTH], y: [0, BACK_ROOMS[0]] } as const;
const AXIS_X = WIDTH / 2;
const DISPLAY_XS = [2.1, WIDTH - 2.1];
const BAY_XS = [...DISPLAY_XS, AXIS_X];
const FITTING_ROOM = {
  kind: 'other',
  name: { en: 'Fitting room', es: 'Probador' },
  floorMaterialId: 'carpet-oatmeal',
  wallPaintId: 'paint-blush',
} as const;
const FITTING_ROOM_XS = [1.2, 3.6];

function addStory(floor: FloorBuilder, salesRoom: RoomPlan, outerFinishId: string): void {
  floor.addRooms({
    facade: { thickness: 0.3, outerFinishId },
    rooms: [
      salesRoom,
      { ...FITTING_ROOM, x: [0, 2.4], y: BACK_ROOMS },
      { ...FITTING_ROOM, x: [2.4, 4.8], y: BACK_ROOMS },
      { kind: 'storeroom', name: { en: 'Stockroom', es: 'Almacén' }, x: [4.8, WIDTH], y: BACK_ROOMS },
    ],
  });
  floor.addOpenings('door-flush', { x: [...FITTING_ROOM_XS, 5.8], y: BACK_ROOMS[0] });
  floor.addObjects('mirror-standing', { x: FITTING_ROOM_XS, y: DEPTH - 0.5 });
  floor.addObjects('utility-shelving', { x: [7.2, 8.6, 10], y: DEPTH - 0.45 });
  floor.addObjects('ceiling-light', { x: [...FITTING_ROOM_XS, 8], y: 9.8 });
  floor.addObjects('wardrobe-open', { x: 0.5, y: [3.6, 5.8], rotation: 90 });
  floor.addObjects('clothes-rail', { x: 2.8, y: [3.6, 5.4], rotation: 90 });
  floor.addObjects('chandelier-ring', { x: [2.8, AXIS_X + 1], y: 3.4, scale: 1.4 });
}

function addShop(ground: FloorBuilder): void {
  const shopWindow = { width: 2.6, height: 3, sill: 0.25 };
  addStory(
    ground,
    {
      kind: 'other',
      name: { en: 'Shop', es: 'Tienda' },
      ...SALES_FLOOR,
      floorMaterialId: 'terrazzo',
      wallPaintId: 'paint-sage',
    },
    'limestone',
  );
  ground.addOpenings('door-french', { x: AXIS_X, y: 0, width: 1.8, height: 2.7 });
  ground.addOpenings('window-picture', { x: DISPLAY_XS, y: 0, ...shopWindow });
  ground.addOpenings('window-picture', { x: WIDTH, y: 2.2, ...shopWindow });
  ground.addStair({
    shape: 'U',
    x: WIDTH - 0.75,
    y: 4.65,
    width: 1.1,
    railing: 'glass',
    materialId: 'terrazzo',
  });
  ground.addObjects('mannequin-dress', { x: DISPLAY_XS.map((x) => x - 0.6), y: 0.6, scale: 1.15 });
  ground.addObjects('mannequin-dress', {
    x: DISPLAY_XS.map((x) => x + 0.6),
    y: 0.6,
    scale: 1.15,
    materialId: 'paint-ochre',
  });
  ground.addObjects('shop-display-table', { x: AXIS_X, y: [3.2, 5.2] });
  ground.addObjects('shop-counter', { x: 7.4, y: 6.9 });
}

function addAtelier(upper: FloorBuilder): void {
  const window = { width: 1.4, height: 2.6, sill: 0.3 };
  addStory(
    upper,
    {
      kind: 'other',
      name: { en: 'Bridal studio', es: 'Taller de novias' },
      ...SALES_FLOOR,
      floorMaterialId: 'oak-herringbone',
    },
    'paint-blush',
  );
  upper.addOpenings('window-arched', { x: BAY_XS, y: 0, ...window });
  upper.addOpenings('window-arched', { x: WIDTH, y: [2.2, 6.4], ...window });
  upper.coverWithRoof({ type: 'flat', materialId: 'zinc', pitch: 0, overhang: 0.45, gutters: false });
  upper.addRun('railing-balustrade', {
    path: [
      [0, 0],
      [WIDTH, 0],
      [WIDTH, DEPTH],
      [0, DEPTH],
      [0, 0],
    ],
    z: FLOOR_HEIGHT + 0.15,
  });
  upper.addObjects('balcony-half-round', {
    x: BAY_XS,
    y: -0.56,
    z: -0.45,
    size: { width: 2.1, depth: 0.8, height: 1.5 },
  });
  upper.addObjects('rug-round', { x: 6, y: 3.6, scale: 1.8 });
  upper.addObjects('sofa-curved', { x: 6, y: 5.6 });
  upper.addObjects('mannequin-dress', { x: [4.4, 6, 7.6], y: 1.6, rotation: 180, materialId: 'paint-white' });
  upper.addObjects('dress-form', { x: 9.8, y: 1 });
}

function addStreet(builder: TemplateBuilder, ground: FloorBuilder): void {
  builder.addPaving('flagstone', { x: [-30, 42], y: [-3, 0] });
  builder.addPaving('flagstone', { x: [WIDTH, 16], y: [0, DEPTH] });
  ground.addRun('street-section', {
    path: [
      [-30, -7.7],
      [42, -7.7],
    ],
  });
  ground.addObjects('pediment-segmental', {
    x: AXIS_X,
    y: -0.32,
    z: 2.72,
    size: { width: 2.3, height: 0.55 },
  });
  ground.addObjects('topiary-spiral', { x: [AXIS_X - 1.5, AXIS_X + 1.5], y: -0.6 });
  ground.addObjects('garden-lamp-post', { x: [-2, 14], y: -2.6, scale: 1.3 });
  ground.addObjects('garden-bench-park', { x: WIDTH + 0.7, y: 6.4, rotation: 90 });
  ground.addObjects('car-convertible', { x: 0, y: -5.8, rotation: 90 });
  ground.addPlants('tree-jacaranda', {
    points: [
      [-6, 4],
      [-14, 8],
      [18, 13],
    ],
  });
  ground.addPlants('shrub-hydrangea', { x: [-5, -3.2, -1.4, 17, 18.8], y: 1 });
}

export const boutique: Template = {
  id: 'fashion-boutique',
  name: { en: 'Fashion boutique', es: 'Boutique de moda' },
  description: {
    en: 'Tall shop windows in a stone and rose-pink facade. A stair with glass railings links the shop and its fitting rooms to the bridal studio above.',
    es: 'Grandes escaparates en una fachada de piedra y rosa empolvado. Una escalera con barandilla de vidrio une la tienda y sus probadores con el taller de novias.',
  },
  site: { latitude: 38.7, longitude: -9.1 },
  cover: {
    heading: 110,
    pitch: -3,
    focus: { target: [5.5, 2, 3.9], distance: 25 },
    sun: { azimuth: 170, altitude: 30 },
    areLightsOn: true,
  },
  buildProject(builder): void {
    const ground = builder.addGroundFloor({ height: FLOOR_HEIGHT });
    const upper = builder.addFloor();
    addShop(ground);
    addAtelier(upper);
    addStreet(builder, ground);
    builder.excludeFromBudget(['flagstone', 'street-section']);
  },
};
