import type { FloorBuilder, Template, TemplateBuilder } from '../kit';

const WIDTH = 13;
const DEPTH = 9;
const AXIS_X = WIDTH / 2;
const WEST = [0, 5] as const;
const CENTER = [5, 8] as const;
const EAST = [8, WIDTH] as const;
const GABLE_AXES = [2.5, 10.5];
const SPINE_Y = 4.4;
const PORCH_DEPTH = 1.2;
/** The upper floor of each gable projects this far. */
const JETTY = 0.5;

function addGroundFloor(ground: FloorBuilder): void {
  ground.addRooms({
    facade: { materialId: 'brick-reclaimed' },
    finishes: { floorMaterialId: 'walnut-boards', wallPaintId: 'paint-cream' },
    rooms: [
      { kind: 'livingRoom', x: WEST, y: [0, DEPTH] },
      { kind: 'hall', x: CENTER, y: [PORCH_DEPTH, DEPTH], floorMaterialId: 'flagstone' },
      { kind: 'diningRoom', x: EAST, y: [0, SPINE_Y], wallPaintId: 'paint-burgundy' },
      { kind: 'kitchen', x: EAST, y: [SPINE_Y, DEPTH], floorMaterialId: 'flagstone' },
    ],
  });
  ground.addOpenings('door-arched', { x: AXIS_X, y: PORCH_DEPTH, width: 1.2 });
  ground.addOpenings('door-archway', { x: CENTER, y: 3.3 });
  ground.addOpenings('door-hinged', { x: EAST[0], y: 5, width: 0.8 });
  ground.addStair({ shape: 'U', x: 7.2, y: 5.6, width: 1.4, materialId: 'walnut-boards' });
  ground.addObjects('fireplace-classic', { x: 0.45, y: SPINE_Y, rotation: 90 });
  ground.addObjects('armchair-wingback', { x: 1.7, y: 3.3, rotation: 220 });
  ground.addObjects('piano-grand', { x: 3.4, y: 1.4, rotation: 270 });
  ground.addObjects('clock-grandfather', { x: 0.35, y: 0.7, rotation: 90 });
}

function addUpperFloor(upper: FloorBuilder): void {
  upper.addRooms({
    facade: { buildingSystem: 'timberFrame', innerFinishId: 'exposed' },
    finishes: { wallPaintId: 'paint-cream' },
    rooms: [
      { kind: 'mainBedroom', x: WEST, y: [-JETTY, SPINE_Y] },
      { kind: 'office', x: WEST, y: [SPINE_Y, DEPTH] },
      { kind: 'bathroom', x: CENTER, y: [PORCH_DEPTH, 3.3] },
      { kind: 'landing', x: CENTER, y: [3.3, DEPTH] },
      { kind: 'bedroom', x: EAST, y: [-JETTY, SPINE_Y] },
      { kind: 'childBedroom', x: EAST, y: [SPINE_Y, DEPTH] },
    ],
  });
  upper.addOpenings('door-hinged', { x: CENTER, y: [3.87, 5], width: 0.8 });
  upper.addOpenings('door-hinged', { x: AXIS_X, y: 3.3, width: 0.75 });
  upper.addOpenings('window-cottage', { x: AXIS_X, y: PORCH_DEPTH, sill: 1.2, height: 0.9 });
  upper.addOpenings('window-stained-glass', { x: AXIS_X, y: DEPTH });
  upper.coverWithRoof({ type: 'gable', materialId: 'clay-tile-flat', pitch: 50, overhang: 0.4 });
  upper.addObjects('chimney-tudor', { x: [0.6, WIDTH - 0.6], y: SPINE_Y, z: 2.8, rotation: 90, scale: 1.3 });
}

function addKnotGarden(builder: TemplateBuilder, ground: FloorBuilder): void {
  builder.addPaving('brick-herringbone', { x: [AXIS_X - 1, AXIS_X + 1], y: [-9, PORCH_DEPTH] });
  for (const x of GABLE_AXES) {
    ground.addRun('hedge-boxwood', {
      path: [
        [x - 2.3, -1.4],
        [x - 2.3, -5.6],
        [x + 2.3, -5.6],
        [x + 2.3, -1.4],
      ],
    });
    builder.addPaving('gravel', { x: [x - 2.3, x + 2.3], y: [-5.6, -1.4] });
    ground.addObjects('topiary-spiral', { x, y: -3.4 });
    ground.addPlants('shrub-rose', { x: [x - 1.2, x + 1.2], y: [-4.4, -2.3], scale: 0.8 });
  }
  ground.addPlants('tree-copper-beech', { x: -7, y: 7 });
  ground.addPlants('tree-oak', {
    points: [
      [17, 17],
      [0, 19],
    ],
  });
  ground.addObjects('arbor-seat', { x: 16.5, y: 4 });
}

export const tudorHouse: Template = {
  id: 'tudor-house',
  name: { en: 'Half-timbered house', es: 'Casa de entramado' },
  description: {
    en: 'Twin Tudor gables with an oak timber frame jut out over a brick ground floor, between tall chimneys and a rose garden.',
    es: 'Dos hastiales Tudor con entramado de roble vuelan sobre una planta baja de ladrillo, entre altas chimeneas y una rosaleda.',
  },
  site: { latitude: 52.2, longitude: -1.7 },
  furnishingStyle: 'classic',
  cover: { heading: 72, pitch: -9, fillRatio: 0.76 },
  buildProject(builder): void {
    const ground = builder.addGroundFloor();
    const upper = builder.addFloor();
    addGroundFloor(ground);
    addUpperFloor(upper);
    ground.addOpenings('window-cottage', { x: GABLE_AXES, y: [0, DEPTH], width: 2.4, sill: 1 });
    upper.addOpenings('window-cottage', { x: GABLE_AXES, y: [-JETTY, DEPTH], width: 2.4 });
    for (const floor of [ground, upper])
      floor.addOpenings('window-cottage', { x: [0, WIDTH], y: [2, 6.8], sill: 1 });
    addKnotGarden(builder, ground);
  },
};
