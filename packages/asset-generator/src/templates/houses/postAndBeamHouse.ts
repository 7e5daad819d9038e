import type { FloorBuilder, Template, TemplateBuilder } from '../kit';

/** Three pavilions step back from the pond, so that each has a corner on the garden. */
const LIVING = { x: [0, 6], y: [0, 6] } as const;
const DINING = { x: [6, 12], y: [2.5, 9.8] } as const;
const SLEEPING = { west: 12, east: 18, south: 5, north: 12.8 };
const CORRIDOR = { south: 8.5, north: DINING.y[1], east: 14.5 };

function addHouse(ground: FloorBuilder): void {
  ground.addRooms({
    facade: { buildingSystem: 'postBeam', materialId: 'lime-plaster', innerFinishId: 'exposed' },
    finishes: { floorMaterialId: 'ash-boards', wallPaintId: 'paint-linen' },
    rooms: [
      {
        kind: 'livingRoom',
        ...LIVING,
        selection: { sofa: 'sofa-wood-frame', floorLamp: 'floor-lamp-paper' },
      },
      { kind: 'hall', x: [3, LIVING.x[1]], y: [LIVING.y[1], CORRIDOR.north], floorMaterialId: 'slate-tile' },
      {
        kind: 'kitchenDiner',
        ...DINING,
        zones: [
          { type: 'kitchen', x: DINING.x, y: [6.4, CORRIDOR.north] },
          { type: 'diningRoom', x: DINING.x, y: [DINING.y[0], 6.4] },
        ],
      },
      { kind: 'mainBedroom', x: [SLEEPING.west, SLEEPING.east], y: [SLEEPING.south, CORRIDOR.south] },
      { kind: 'corridor', x: [SLEEPING.west, CORRIDOR.east], y: [CORRIDOR.south, CORRIDOR.north] },
      {
        kind: 'bathroom',
        x: [SLEEPING.west, CORRIDOR.east],
        y: [CORRIDOR.north, SLEEPING.north],
        floorMaterialId: 'slate-tile',
        wallPaintId: 'cedar',
      },
      { kind: 'bedroom', x: [CORRIDOR.east, SLEEPING.east], y: [CORRIDOR.south, SLEEPING.north] },
    ],
  });
  ground.addOpenings('door-sliding-glazed', {
    points: [
      [3, 0],
      [9, DINING.y[0]],
      [15, SLEEPING.south],
    ],
    width: 3.6,
  });
  ground.addOpenings('door-entrance', { x: 3, y: 8 });
  ground.addOpenings('door-doorway', {
    points: [
      [LIVING.x[1], 4.8],
      [4.8, LIVING.y[1]],
    ],
    width: 1.5,
  });
  ground.addOpenings('door-flush', {
    points: [
      [SLEEPING.west, 9.15],
      [12.8, CORRIDOR.south],
      [13.8, CORRIDOR.north],
      [CORRIDOR.east, 9.15],
    ],
  });
  ground.addOpenings('window-round', {
    points: [
      [LIVING.x[1], 1.25],
      [SLEEPING.east, 10.6],
    ],
    width: 1.3,
    height: 1.3,
    sill: 0.8,
  });
  ground.addOpenings('window-sliding', {
    points: [
      [9, CORRIDOR.north],
      [13.25, SLEEPING.north],
    ],
    sill: 1.2,
    height: 1,
  });
  ground.coverWithRoof({ type: 'hip', materialId: 'slate', pitch: 27, overhang: 1.2, gutters: false });
}

function addGarden(builder: TemplateBuilder, ground: FloorBuilder): void {
  builder.addPath('deck-boards', {
    path: [
      [-0.6, -0.8],
      [6.8, -0.8],
      [6.8, 1.7],
      [12.8, 1.7],
      [12.8, 4.2],
      [18.6, 4.2],
    ],
    width: 1.4,
  });
  builder.addPaving('gravel', {
    polygon: [
      [13.5, 3.5],
      [13.5, 1],
      [16, -2.5],
      [20, -3],
      [22, 0],
      [21, 3.5],
    ],
  });
  builder.addPaving('flagstone', { x: [-6, 3], y: [7.3, 8.7] });
  ground.addObjects('gateway-moon', { x: -4, y: 8, rotation: 90 });
  ground.addObjects('pond-garden', { x: 10.6, y: -4.4, size: { width: 9, depth: 5.2 } });
  ground.addObjects('bridge-arched', {
    x: 10.8,
    y: -4.4,
    rotation: 70,
    size: { width: 5.8 },
    materialId: 'paint-terracotta',
  });
  ground.addObjects('garden-stone-lantern', {
    points: [
      [5.2, -3.4],
      [15.2, 1.2],
    ],
  });
  ground.addPlants('boulders', {
    points: [
      [18.6, 0.6],
      [15.8, -5.6],
    ],
  });
  ground.addPlants('tree-japanese-maple', {
    points: [
      [1, -4.6],
      [21.4, 4.6],
    ],
  });
  ground.addPlants('shrub-azalea', {
    points: [
      [4.6, -5.6],
      [8.8, -0.2],
      [17.4, -4.2],
    ],
  });
  ground.addPlants('tree-cherry', {
    points: [
      [-5, 2],
      [7, 15.5],
    ],
    scale: 1.2,
  });
  ground.addPlants('bamboo-clump', {
    points: [
      [21, 9],
      [21.4, 11.5],
      [20.6, 14],
      [0, 12],
    ],
    scale: 1.3,
  });
  ground.addPlants('tree-scots-pine', { x: -2, y: 17, scale: 0.75 });
}

export const postAndBeamHouse: Template = {
  id: 'post-and-beam-house',
  name: { en: 'Japanese house', es: 'Casa japonesa' },
  description: {
    en: 'Three post and beam pavilions step back along a veranda under deep eaves, facing a pond, a bridge and red maples.',
    es: 'Tres pabellones de postes y vigas se escalonan junto a una galería de amplios aleros, frente a un estanque con puente y arces rojos.',
  },
  site: { latitude: 35, longitude: 135.8 },
  furnishingStyle: 'scandinavian',
  cover: {
    heading: 112,
    pitch: -12,
    focus: { target: [9.6, 2, 2], distance: 26 },
    sun: { azimuth: 165, altitude: 28 },
  },
  buildProject(builder): void {
    const ground = builder.addGroundFloor({ height: 3 });
    addHouse(ground);
    addGarden(builder, ground);
  },
};
