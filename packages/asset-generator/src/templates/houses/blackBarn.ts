import type { FloorBuilder, Template, TemplateBuilder } from '../kit';

const LENGTH = 20;
const SPAN = 6.8;
const WALL_HEIGHT = 3.2;
const SUITE = [0, 4.2] as const;
const SMALL_ROOMS = [4.2, 7.8] as const;
const PORCH = [7.8, 10.6] as const;
const GREAT_ROOM = [10.6, LENGTH] as const;
const PORCH_DEPTH = 1.5;
const CORRIDOR = { south: 2.9, north: 4.1 };

function addHouse(ground: FloorBuilder): void {
  ground.addRooms({
    facade: { materialId: 'charred-timber' },
    finishes: { floorMaterialId: 'ash-boards' },
    rooms: [
      { kind: 'mainBedroom', x: SUITE, y: [0, SPAN], wallPaintId: 'paint-gray' },
      { kind: 'childBedroom', x: SMALL_ROOMS, y: [0, CORRIDOR.south] },
      { kind: 'office', x: SMALL_ROOMS, y: [CORRIDOR.north, SPAN] },
      { kind: 'bathroom', x: PORCH, y: [CORRIDOR.north, SPAN], floorMaterialId: 'hexagon-tile' },
      {
        kind: 'hall',
        facade: { materialId: 'cedar' },
        polygon: [
          [PORCH[0], PORCH_DEPTH],
          [PORCH[1], PORCH_DEPTH],
          [PORCH[1], CORRIDOR.north],
          [SUITE[1], CORRIDOR.north],
          [SUITE[1], CORRIDOR.south],
          [PORCH[0], CORRIDOR.south],
        ],
      },
      {
        kind: 'greatRoom',
        x: GREAT_ROOM,
        y: [0, SPAN],
        selection: { cabinetColor: 'paint-charcoal' },
        zones: [
          { type: 'kitchen', x: [GREAT_ROOM[0], 15.2], y: [3.8, SPAN] },
          { type: 'diningRoom', x: [11.2, 15.2], y: [0, 3.8] },
          { type: 'livingRoom', x: [15.2, LENGTH], y: [1, SPAN] },
        ],
      },
    ],
  });
  const fullHeight = { sill: 0, height: 2.7 };
  ground.addOpenings('door-entrance', { x: 9.2, y: PORCH_DEPTH });
  ground.addOpenings('door-sliding-glazed', { x: [13.2, 17.4], y: 0, width: 3, ...fullHeight });
  ground.addOpenings('window-curtain-wall', { x: LENGTH, y: SPAN / 2, width: 5.2, ...fullHeight });
  ground.addOpenings('window-picture', { x: [2.1, 6], y: 0, width: 1.3, ...fullHeight });
  ground.addOpenings('window-casement', { x: [2.1, 6, 9.2, 13.2], y: SPAN, sill: 1.2 });
  ground.addOpenings('door-doorway', { x: PORCH[1], y: 3.2, width: 1.3, height: 2.7 });
  ground.addOpenings('door-flush', {
    points: [
      [SUITE[1], 3.5],
      [7.1, CORRIDOR.south],
      [7.1, CORRIDOR.north],
      [8.5, CORRIDOR.north],
    ],
  });
  ground.addRoof({
    x: [0, LENGTH],
    y: [0, SPAN],
    type: 'gable',
    materialId: 'standing-seam',
    pitch: 45,
    overhang: 0.2,
  });
  ground.addObjects('wood-stove-round', { x: 19.3, y: 6.2 });
  ground.addObjects('chimney-steel-flue', { x: 19.3, y: 6.2, z: WALL_HEIGHT + 0.6, size: { height: 3.4 } });
}

function addMeadow(builder: TemplateBuilder, ground: FloorBuilder): void {
  builder.addPaving('deck-boards', {
    polygon: [
      [PORCH[0], PORCH_DEPTH],
      [PORCH[0], -3],
      [23.6, -3],
      [23.6, SPAN],
      [PORCH[1], SPAN],
      [PORCH[1], PORCH_DEPTH],
    ],
  });
  builder.addPath('gravel', {
    path: [
      [9.2, -3],
      [9.2, -6],
      [4, -12],
    ],
    width: 1.5,
  });
  ground.addObjects('garden-table-picnic', { x: 15.3, y: -1.8 });
  ground.addObjects('garden-chair-adirondack', { x: 22, y: [2, 3.6], rotation: 80 });
  ground.addObjects('fire-bowl', { x: 22.2, y: -1.4 });
  ground.addObjects('bicycle-city', { x: 4, y: -0.6, rotation: 90 });
  ground.addPlants('grass-pampas', {
    points: [
      [0.4, -1.6],
      [6.4, -2.4],
      [12, -4.2],
      [19, -4.2],
    ],
    scale: 0.6,
  });
  ground.addPlants('tree-birch', {
    points: [
      [-3, 0],
      [-4, 6],
      [1, 11],
      [7, 12],
      [13, 11],
      [19, 12],
      [23, 11],
    ],
  });
  ground.addPlants('boulders', {
    points: [
      [15, -5.4],
      [25.4, 4],
    ],
  });
}

export const blackBarn: Template = {
  id: 'black-barn',
  name: { en: 'Nordic barn house', es: 'Casa granero nórdica' },
  description: {
    en: 'One long gable in charred timber, pale inside, with a cedar porch cut into its side and a glass end wall that faces the birches.',
    es: 'Una nave a dos aguas de madera carbonizada, clara por dentro, con un porche de cedro y un testero de vidrio abierto a los abedules.',
  },
  site: { latitude: 59.3, longitude: 18.1 },
  furnishingStyle: 'scandinavian',
  cover: {
    heading: 132,
    pitch: -8,
    fillRatio: 0.8,
    season: 'autumn',
    areLightsOn: true,
    sun: { azimuth: 150, altitude: 28 },
  },
  buildProject(builder): void {
    const ground = builder.addGroundFloor({ height: WALL_HEIGHT });
    addHouse(ground);
    addMeadow(builder, ground);
  },
};
