import type { FloorBuilder, Template, TemplateBuilder } from '../kit';

const WIDTH = 8.4;
const DEPTH = 5.4;
const PARTITION_X = 5.2;
const BATHROOM_SOUTH = 3.4;
const BOAT_SHED = { x: [10.8, 14.2], y: [-0.6, 4.4] } as const;
const SHORE_Y = -2.8;
const INLET = { width: 70, depth: 26 };

function addBuildings(ground: FloorBuilder): void {
  ground.addRooms({
    facade: { materialId: 'barn-boards' },
    finishes: { floorMaterialId: 'pine-boards', wallPaintId: 'clapboard-white' },
    rooms: [
      {
        kind: 'greatRoom',
        x: [0, PARTITION_X],
        y: [0, DEPTH],
        selection: { cabinetColor: 'paint-navy', fabricColor: 'paint-sky' },
        zones: [
          { type: 'kitchen', x: [0, 4], y: [BATHROOM_SOUTH, DEPTH] },
          { type: 'livingRoom', x: [0, 3.4], y: [0, 3.1] },
        ],
      },
      { kind: 'bedroom', x: [PARTITION_X, WIDTH], y: [0, BATHROOM_SOUTH] },
      { kind: 'bathroom', x: [PARTITION_X, WIDTH], y: [BATHROOM_SOUTH, DEPTH] },
      {
        kind: 'storeroom',
        name: { en: 'Boat shed', es: 'Caseta de botes' },
        ...BOAT_SHED,
        facade: { materialId: 'pine-boards', innerFinishId: 'exposed' },
      },
    ],
  });
  ground.addOpenings('door-glazed', { x: 4.2, y: 0 });
  ground.addOpenings('door-hinged', { x: PARTITION_X, y: [2.8, 4], width: 0.8 });
  ground.addOpenings('door-double', { x: 12.5, y: BOAT_SHED.y[0], width: 2 });
  ground.addOpenings('window-cottage', {
    points: [
      [1.7, 0],
      [6.7, 0],
      [0, 1.7],
      [1.7, DEPTH],
      [BOAT_SHED.x[1], 2],
    ],
    sill: 1,
    height: 1.1,
  });
  ground.addOpenings('window-awning', { x: 6.7, y: DEPTH });
  ground.addObjects('wood-stove', { x: 4.75, y: 1.7, rotation: 270 });
  ground.addObjects('dining-set-two', { x: 3.1, y: 2.6, rotation: 90 });
  ground.addObjects('boat-kayak', { x: 13.4, y: 2.5, scale: 0.9 });
  ground.addObjects('workbench', { x: 11.75, y: 3.9 });
  ground.addObjects('pendant-dome', { x: 12.5, y: 2 });
  ground.coverWithRoof({
    type: 'gable',
    materialId: 'green-roof',
    pitch: 32,
    overhang: 0.45,
    gutters: false,
  });
  ground.addObjects('chimney-stone', { x: 4.75, y: 1.9, z: 3.4, scale: 0.8 });
}

function addShore(builder: TemplateBuilder, ground: FloorBuilder): void {
  builder.addPaving('deck-boards', { x: [-1, 15], y: [SHORE_Y, 0] });
  ground.addObjects('moat', { x: 6, y: SHORE_Y - INLET.depth / 2, size: INLET });
  builder.excludeFromBudget(['moat']);
  ground.addObjects('jetty', { x: 9.4, y: SHORE_Y - 3.6, rotation: 90, z: 0 });
  ground.addObjects('boat-rowboat', { x: 6.4, y: SHORE_Y - 5.4, rotation: 70, z: -0.35 });
  ground.addObjects('garden-bench-teak', { x: 1.7, y: -0.6 });
  ground.addObjects('barrel', { x: [9.2, 10], y: -0.4 });
  ground.addPlants('boulders', {
    points: [
      [-3, -1],
      [17, -0.5],
    ],
    scale: 1.3,
  });
  ground.addPlants('tree-scots-pine', {
    points: [
      [-2, 12],
      [13, 13],
      [22, 8],
    ],
    scale: 0.8,
  });
  ground.addPlants('tree-birch', {
    points: [
      [-4, 5],
      [6, 12],
      [19, 14],
    ],
    scale: 0.8,
  });
}

export const fishingCabin: Template = {
  id: 'fishing-cabin',
  name: { en: 'Fjord fishing cabin', es: 'Cabaña de pescadores' },
  description: {
    en: 'A red Norwegian cabin under a turf roof, right at the water’s edge, with a boat shed, a jetty and a rowing boat.',
    es: 'Una cabaña noruega de tablas rojas y tejado de hierba a la orilla del fiordo, con caseta de botes, embarcadero y barca de remos.',
  },
  site: { latitude: 61.2, longitude: 6.8 },
  furnishingStyle: 'rustic',
  cover: { heading: 72, pitch: -12, focus: { target: [7, -1, 1.4], distance: 23 } },
  buildProject(builder): void {
    const ground = builder.addGroundFloor({ height: 2.5 });
    addBuildings(ground);
    addShore(builder, ground);
  },
};
