import type { FloorBuilder, Template, TemplateBuilder } from '../kit';

const WIDTH = 16;
const DEPTH = 9;
const STORY_HEIGHT = 2.7;
const MEZZANINE = [10.5, WIDTH] as const;
const BATHROOM = { west: 13.2, south: 2.6, north: 5 };
const WORKSHOP_BAYS = [2, 5.25, 8.5];
const ENTRANCE_X = 13.25;
const TALL_WINDOW = { width: 2.3, sill: 0.7, height: 3.9 };
const BRICK = { materialId: 'brick-reclaimed' };

function addGroundFloor(ground: FloorBuilder): void {
  ground.addRooms({
    facade: BRICK,
    finishes: { floorMaterialId: 'concrete-polished', wallPaintId: 'brick-white' },
    rooms: [
      {
        kind: 'greatRoom',
        x: [0, MEZZANINE[0]],
        y: [0, DEPTH],
        facade: { ...BRICK, height: 2 * STORY_HEIGHT },
        wallPaintId: BRICK.materialId,
        selection: { sofa: 'sofa-chesterfield', fabricColor: 'paint-forest' },
        zones: [
          { type: 'kitchen', x: [0, 5], y: [4.8, DEPTH] },
          { type: 'diningRoom', x: [5.2, 9.8], y: [3.8, 7.6] },
          { type: 'livingRoom', x: [0, 5.2], y: [0, 4.6] },
        ],
      },
      {
        kind: 'hall',
        polygon: [
          [MEZZANINE[0], 0],
          [WIDTH, 0],
          [WIDTH, BATHROOM.south],
          [BATHROOM.west, BATHROOM.south],
          [BATHROOM.west, BATHROOM.north],
          [MEZZANINE[0], BATHROOM.north],
        ],
      },
      { kind: 'bathroom', x: [BATHROOM.west, WIDTH], y: [BATHROOM.south, BATHROOM.north] },
      { kind: 'office', x: MEZZANINE, y: [BATHROOM.north, DEPTH] },
    ],
  });
  ground.addOpenings('window-industrial', { x: WORKSHOP_BAYS, y: 0, ...TALL_WINDOW });
  ground.addOpenings('window-industrial', { x: 0, y: [2.4, 6.6], width: TALL_WINDOW.width, sill: 2.9 });
  ground.addOpenings('window-industrial', { x: WIDTH, y: 7.4 });
  ground.addOpenings('door-french', { x: ENTRANCE_X, y: 0, width: TALL_WINDOW.width });
  ground.addOpenings('door-doorway', { x: MEZZANINE[0], y: 3.7, width: 1.8 });
  ground.addOpenings('door-flush', {
    points: [
      [BATHROOM.west, 3.3],
      [11.8, BATHROOM.north],
    ],
  });
  ground.addStair({ shape: 'straight', x: 6.35, y: 8.3, rotation: 270, materialId: 'walnut-boards' });
  ground.addObjects('pool-table', { x: 7.8, y: 1.9 });
  ground.addObjects('drum-kit', { x: 14.7, y: 5.9, rotation: 180 });
}

function addMezzanine(mezzanine: FloorBuilder): void {
  const bedroomNorth = 5.8;
  const landingEast = 12.4;
  mezzanine.addRooms({
    facade: BRICK,
    finishes: { floorMaterialId: 'walnut-boards', wallPaintId: 'brick-white' },
    rooms: [
      { kind: 'mainBedroom', x: MEZZANINE, y: [0, bedroomNorth] },
      { kind: 'landing', x: [MEZZANINE[0], landingEast], y: [bedroomNorth, DEPTH] },
      {
        kind: 'bathroom',
        x: [landingEast, WIDTH],
        y: [bedroomNorth, DEPTH],
        floorMaterialId: 'hexagon-tile',
      },
    ],
  });
  mezzanine.addOpenings('door-doorway', { x: MEZZANINE[0], y: 8.3, width: 1 });
  mezzanine.addOpenings('door-flush', {
    points: [
      [11.4, bedroomNorth],
      [landingEast, 6.6],
    ],
  });
  mezzanine.addOpenings('window-industrial', { x: MEZZANINE[0], y: 2.9, width: 4.8, sill: 0.2, height: 2.1 });
  mezzanine.addOpenings('window-industrial', {
    x: ENTRANCE_X,
    y: 0,
    width: TALL_WINDOW.width,
    sill: 0.4,
    height: 1.5,
  });
  mezzanine.addOpenings('window-industrial', { x: WIDTH, y: 7.4, sill: 1, height: 0.9 });
  mezzanine.addObjects('roof-sawtooth', {
    x: WIDTH / 2,
    y: DEPTH / 2,
    z: STORY_HEIGHT,
    rotation: 270,
    size: { width: DEPTH + 0.5, depth: WIDTH + 0.4, height: 2.4 },
  });
}

function addYard(builder: TemplateBuilder, ground: FloorBuilder): void {
  builder.addPaving('cobblestone', { x: [-5, WIDTH + 6], y: [-8, DEPTH + 4] });
  ground.addObjects('chimney-factory', { x: WIDTH + 2, y: 4, scale: 0.6, ...BRICK });
  builder.excludeFromBudget(['cobblestone', 'chimney-factory']);
  ground.addObjects('garden-string-lights', { x: [3, 7.2], y: -4.2 });
  ground.addObjects('garden-table-picnic', { x: 3, y: -2.4 });
  ground.addObjects('garden-sofa-two-seat', { x: 7, y: -1.2 });
  ground.addObjects('fire-bowl', { x: 7, y: -2.8 });
  ground.addObjects('planter-trough', { x: [1.6, 4, 6.4, 8.8], y: -4.9 });
  ground.addObjects('motorcycle-classic', { x: 15.4, y: -2.2, rotation: 300 });
  ground.addPlants('tree-birch', {
    points: [
      [-3, 15],
      [25, 3],
    ],
  });
}

export const industrialLoft: Template = {
  id: 'industrial-loft',
  name: { en: 'Industrial loft', es: 'Loft industrial' },
  description: {
    en: 'A brick workshop under a sawtooth roof, now one double-height room for living, with a glazed bedroom looking down from the mezzanine.',
    es: 'Un taller de ladrillo con cubierta en diente de sierra, convertido en un salón a doble altura al que se asoma el dormitorio acristalado del altillo.',
  },
  site: { latitude: 53.5, longitude: -2.2 },
  furnishingStyle: 'industrial',
  cover: {
    heading: 64,
    pitch: -11,
    focus: { target: [8.6, 2.5, 4.2], distance: 29 },
    sun: { azimuth: 225, altitude: 20 },
    areLightsOn: true,
  },
  buildProject(builder): void {
    const ground = builder.addGroundFloor({ height: STORY_HEIGHT });
    const mezzanine = builder.addFloor({ name: { en: 'Mezzanine', es: 'Altillo' } });
    addMezzanine(mezzanine);
    addGroundFloor(ground);
    addYard(builder, ground);
  },
};
