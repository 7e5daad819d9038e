import type { FloorBuilder, RoofOptions, Template, TemplateBuilder } from '../kit';

const DEPTH = 8.5;
const DAY_WING = [0, 8] as const;
const LINK = { x: [8, 11], y: [3, 7] } as const;
const NIGHT_WING = [11, 19.5] as const;
const SUITE_WEST = 15.2;
const CORRIDOR = [4.3, 5.7] as const;
const WING_ROOF: RoofOptions = { type: 'modern', materialId: 'corten', pitch: 11, overhang: 0.9 };

function addHouse(ground: FloorBuilder): void {
  const innerRooms = [NIGHT_WING[0], SUITE_WEST] as const;
  const suite = [SUITE_WEST, NIGHT_WING[1]] as const;
  ground.addRooms({
    facade: { buildingSystem: 'rammedEarth', innerFinishId: 'exposed' },
    finishes: { floorMaterialId: 'concrete-polished' },
    rooms: [
      {
        kind: 'greatRoom',
        x: DAY_WING,
        y: [0, DEPTH],
        zones: [
          { type: 'kitchen', x: [0, 4], y: [4.6, DEPTH] },
          { type: 'diningRoom', x: [4, DAY_WING[1]], y: [5.2, DEPTH] },
          { type: 'livingRoom', x: [0, 6], y: [0, 4.6] },
        ],
      },
      { kind: 'hall', ...LINK, facade: { materialId: 'charred-timber', height: 2.5 } },
      { kind: 'bedroom', x: innerRooms, y: [0, CORRIDOR[0]], floorMaterialId: 'oak-boards' },
      { kind: 'corridor', x: innerRooms, y: CORRIDOR },
      { kind: 'bathroom', x: innerRooms, y: [CORRIDOR[1], DEPTH], floorMaterialId: 'terrazzo' },
      { kind: 'mainBedroom', x: suite, y: [0, CORRIDOR[1]], floorMaterialId: 'oak-boards' },
      { kind: 'bathroom', x: suite, y: [CORRIDOR[1], DEPTH], floorMaterialId: 'terrazzo' },
    ],
  });
  ground.addOpenings('door-sliding-glazed', { x: 4, y: 0, width: 5, height: 2.6 });
  ground.addOpenings('door-sliding-glazed', { x: [13.2, 17.3], y: 0, width: 2, height: 2.6 });
  ground.addOpenings('door-french', { x: 9.5, y: LINK.y[0], width: 1.8 });
  ground.addOpenings('door-entrance', { x: 9.5, y: LINK.y[1] });
  ground.addOpenings('door-doorway', { x: LINK.x, y: 5, width: 1.1 });
  ground.addOpenings('door-flush', {
    points: [
      [14.4, CORRIDOR[0]],
      [14.4, CORRIDOR[1]],
      [SUITE_WEST, 5],
      [16.8, CORRIDOR[1]],
    ],
  });
  ground.addOpenings('window-sliding', { x: [2, 6, 13.2, 17.3], y: DEPTH, sill: 1.2 });
  ground.addOpenings('window-picture', {
    x: NIGHT_WING[1],
    y: [0.9, 4.8],
    width: 0.6,
    sill: 0.3,
    height: 2.3,
  });
  ground.addRoof({ ...WING_ROOF, x: DAY_WING, y: [0, DEPTH], direction: 0 });
  ground.addRoof({ ...WING_ROOF, x: NIGHT_WING, y: [0, DEPTH], direction: 180 });
  ground.addRoof({
    ...LINK,
    type: 'flat',
    materialId: 'zinc',
    baseHeight: 2.5,
    overhang: 0.3,
    gutters: false,
  });
}

function addGarden(builder: TemplateBuilder, ground: FloorBuilder): void {
  builder.addPaving('deck-boards', { x: [-1, 20.5], y: [-7.4, 0] });
  builder.addPaving('gravel', { x: LINK.x, y: [0, 16] });
  ground.addObjects('pool-lap', { x: 11.6, y: -5 });
  ground.addObjects('garden-dining-set', { x: 0.8, y: -2.6 });
  ground.addObjects('garden-chair-deck', { x: [14.7, 15.8], y: -1.8 });
  ground.addObjects('fire-bowl', { x: 1.2, y: -5.8 });
  ground.addObjects('solar-panels', { x: 24, y: [3, 6] });
  ground.addPlants('grass-pampas', {
    points: [
      [-2.6, -1],
      [-2.6, -5],
      [22, -2],
    ],
    scale: 0.8,
  });
  ground.addPlants('garden-yucca', {
    points: [
      [-3, 3],
      [22, 0.6],
    ],
  });
  ground.addPlants('tree-eucalyptus', {
    points: [
      [-5, 13],
      [5, 18],
      [17, 16],
    ],
    scale: 0.8,
  });
}

export const rammedEarthHouse: Template = {
  id: 'rammed-earth-house',
  name: { en: 'Rammed earth house', es: 'Casa de tapial' },
  description: {
    en: 'A day wing and a night wing of layered earth, joined by a low hall. Their roofs tilt up like a butterfly beside a lap pool.',
    es: 'Un ala de día y otra de noche, de tierra apisonada, unidas por un recibidor bajo. Sus cubiertas se abren en mariposa junto a la piscina.',
  },
  site: { latitude: -33.9, longitude: 115.1, northAngle: 180 },
  cover: { heading: 104, pitch: -11, focus: { target: [10, 1, 2], distance: 28 } },
  buildProject(builder): void {
    const ground = builder.addGroundFloor({ height: 3.1 });
    addHouse(ground);
    addGarden(builder, ground);
  },
};
