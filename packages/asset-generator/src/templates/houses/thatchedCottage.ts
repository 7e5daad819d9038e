import type { FloorBuilder, Template, TemplateBuilder } from '../kit';

const DEPTH = 5.8;
const PARLOR = [0, 4.4] as const;
const KITCHEN = [4.4, 8.8] as const;
const BEDROOM = [8.8, 12.8] as const;
const REAR_WING = [DEPTH, 8.6] as const;
const DOOR_X = 5.3;

function addCottage(ground: FloorBuilder): void {
  ground.addRooms({
    facade: { materialId: 'fieldstone', thickness: 0.4 },
    finishes: { floorMaterialId: 'flagstone', wallPaintId: 'lime-plaster' },
    rooms: [
      { kind: 'livingRoom', x: PARLOR, y: [0, DEPTH], floorMaterialId: 'oak-boards', furnishing: null },
      {
        kind: 'kitchenDiner',
        x: KITCHEN,
        y: [0, DEPTH],
        zones: [
          { type: 'kitchen', x: KITCHEN, y: [3.2, DEPTH] },
          { type: 'diningRoom', x: [5.8, KITCHEN[1]], y: [0, 3.4] },
        ],
      },
      {
        kind: 'bedroom',
        x: BEDROOM,
        y: [0, DEPTH],
        floorMaterialId: 'oak-boards',
        wallPaintId: 'paint-blush',
      },
      {
        kind: 'laundry',
        name: { en: 'Scullery', es: 'Lavadero' },
        x: [7.4, 9.8],
        y: REAR_WING,
        floorMaterialId: 'flagstone',
      },
      { kind: 'bathroom', x: [9.8, BEDROOM[1]], y: REAR_WING },
    ],
  });
  ground.addOpenings('door-arched', { x: DOOR_X, y: 0, height: 2.1 });
  ground.addOpenings('door-hinged', {
    points: [
      [PARLOR[1], 1.9],
      [KITCHEN[1], 4.2],
      [8.2, DEPTH],
      [9.8, 6.5],
    ],
    width: 0.8,
    height: 2,
  });
  ground.addOpenings('window-cottage', { x: [2.2, 7.5, 10.8], y: 0, width: 1.4, height: 1.1 });
  ground.addOpenings('window-cottage', {
    points: [
      [2.2, DEPTH],
      [5.9, DEPTH],
      [BEDROOM[1], 4.4],
      [11.3, REAR_WING[1]],
    ],
    width: 0.9,
    sill: 1.1,
    height: 0.9,
  });
  ground.coverWithRoof({ type: 'hip', materialId: 'thatch', pitch: 50, overhang: 0.55, gutters: false });
  ground.addObjects('chimney-stone', { x: 1.2, y: DEPTH / 2, z: 3.5, size: { height: 4 } });
}

function furnishParlor(ground: FloorBuilder): void {
  const hearthY = DEPTH / 2;
  ground.addObjects('fireplace-stone', { x: 0.6, y: hearthY, rotation: 90, size: { height: 2.8 } });
  ground.addObjects('rug-medallion', { x: 2.3, y: hearthY, rotation: 90 });
  ground.addObjects('coffee-table-storage', { x: 2.3, y: hearthY });
  ground.addObjects('tea-set', { x: 2.3, y: hearthY });
  ground.addObjects('sofa-camelback', { x: 2.3, y: 4.4, materialId: 'paint-sage' });
  ground.addObjects('armchair-wingback', { x: 2.8, y: 1.2, rotation: 200 });
  ground.addObjects('rocking-chair', { x: 1.5, y: 1.2, rotation: 170 });
  ground.addObjects('bookcase-tall', { x: 3.8, y: 5.4 });
  ground.addObjects('floor-lamp', { x: 0.7, y: 5 });
  ground.addObjects('pendant-drum', { x: 2.3, y: hearthY });
}

function addCottageGarden(builder: TemplateBuilder, ground: FloorBuilder): void {
  const wallY = -6;
  builder.addPath('flagstone', {
    path: [
      [DOOR_X, 0],
      [DOOR_X, -2],
      [DOOR_X + 1, -4],
      [DOOR_X + 1, -8],
    ],
    width: 1.1,
  });
  ground.addRun('fence-stone-wall', {
    path: [
      [-3, 4],
      [-3, wallY],
      [DOOR_X, wallY],
    ],
    size: { height: 0.7 },
  });
  ground.addRun('fence-stone-wall', {
    path: [
      [DOOR_X + 2, wallY],
      [17, wallY],
      [17, 4],
    ],
    size: { height: 0.7 },
  });
  ground.addObjects('arbor-rose-arch', { x: DOOR_X + 1, y: wallY });
  ground.addObjects('garden-well', { x: 14.8, y: -1.6 });
  ground.addObjects('bird-bath', { x: 10.4, y: -3.4 });
  ground.addPlants('shrub-rose', { x: [0.6, 3.8, 9.2, 12.2], y: -1.1 });
  ground.addPlants('flowers-lavender', { x: [1.7, 2.7, 7, 8, 10.3, 11.2], y: -1 });
  ground.addPlants('flowers-tulips', { x: [8.4, 9.4, 11.4, 12.4], y: -3.6 });
  ground.addPlants('flowers-daisies', { x: [0.5, 2, 3.5], y: -3.4 });
  ground.addPlants('shrub-lilac', { x: -2, y: 2 });
  ground.addPlants('tree-weeping-willow', { x: -6, y: 10 });
  ground.addPlants('tree-apple', {
    points: [
      [16.4, 7],
      [12, 14],
    ],
    scale: 1.2,
  });
}

export const thatchedCottage: Template = {
  id: 'thatched-cottage',
  name: { en: 'Thatched cottage', es: 'Casita con techo de paja' },
  description: {
    en: 'Thick fieldstone walls, a steep thatch and an open hearth. A rose arch leads into a walled flower garden with its own well.',
    es: 'Gruesos muros de mampostería, una empinada cubierta de paja y chimenea de leña. Un arco de rosas da paso al jardín, con su pozo.',
  },
  site: { latitude: 52, longitude: -1.8 },
  furnishingStyle: 'rustic',
  cover: { heading: 110, pitch: -7, focus: { target: [6.8, 1, 2.8], distance: 24 } },
  buildProject(builder): void {
    const ground = builder.addGroundFloor({ height: 2.8 });
    addCottage(ground);
    furnishParlor(ground);
    addCottageGarden(builder, ground);
  },
};
