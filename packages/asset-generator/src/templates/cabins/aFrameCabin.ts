import { toRadians } from '@atrio/engine';

import type { FloorBuilder, Template, TemplateBuilder } from '../kit';

const DEPTH = 9;
const STORY_HEIGHT = 2.7;
/** Distances from the ridge, which lies on x = 0. */
const HALF_WIDTH = { loft: 1.7, ground: 3, roof: 4.5 };
const WEST_SLOPE = [-HALF_WIDTH.roof, -HALF_WIDTH.loft] as const;
const LOFT = [-HALF_WIDTH.loft, HALF_WIDTH.loft] as const;
const EAST_SLOPE = [HALF_WIDTH.loft, HALF_WIDTH.roof] as const;
const BATHROOM = { east: -0.4, south: 6.6 };
const EAVE_HEIGHT = 0.15;
const ROOF = {
  y: [-0.9, DEPTH + 0.4],
  materialId: 'standing-seam',
  pitch: 60,
  overhang: 0,
  gutters: false,
} as const;
/** The loft's walls end where they meet the slope. */
const LOFT_HEIGHT =
  EAVE_HEIGHT + (HALF_WIDTH.roof - HALF_WIDTH.loft) * Math.tan(toRadians(ROOF.pitch)) - STORY_HEIGHT;
const SHELL = {
  facade: { materialId: 'pine-boards', thickness: 0.14 },
  finishes: { wallPaintId: 'ash-boards' },
};

function addGroundFloor(ground: FloorBuilder): void {
  const [west, east] = [-HALF_WIDTH.ground, HALF_WIDTH.ground];
  ground.addRooms({
    ...SHELL,
    rooms: [
      {
        kind: 'greatRoom',
        polygon: [
          [west, 0],
          [east, 0],
          [east, DEPTH],
          [BATHROOM.east, DEPTH],
          [BATHROOM.east, BATHROOM.south],
          [west, BATHROOM.south],
        ],
        zones: [
          { type: 'kitchen', x: [BATHROOM.east, east], y: [6.2, DEPTH] },
          { type: 'livingRoom', x: [west, 1], y: [0, 4] },
        ],
      },
      {
        kind: 'bathroom',
        x: [west, BATHROOM.east],
        y: [BATHROOM.south, DEPTH],
        floorMaterialId: 'slate-tile',
      },
    ],
  });
  ground.addOpenings('door-sliding-glazed', { x: 1.42, y: 0, width: 2.7, height: 2.4 });
  ground.addOpenings('window-curtain-wall', { x: -1.42, y: 0, width: 2.7, height: 2.4 });
  ground.addOpenings('window-casement', { x: [-1.5, 1.5], y: DEPTH, sill: 1.1, height: 1 });
  ground.addOpenings('door-flush', { x: -2.35, y: BATHROOM.south });
  ground.addStair({ shape: 'spiral', x: -0.1, y: 5.2, width: 0.9 });
  ground.addObjects('wood-stove-round', { x: 2.5, y: 2, rotation: 270 });
  ground.addObjects('dining-set-two', { x: 2.45, y: 4.4, rotation: 90 });
}

function addLoft(loft: FloorBuilder): void {
  loft.addRooms({
    ...SHELL,
    rooms: [
      {
        kind: 'bedroom',
        x: LOFT,
        y: [0, DEPTH],
        zones: [
          { type: 'bedroom', x: LOFT, y: [0, 4] },
          { type: 'office', x: LOFT, y: [6.4, DEPTH] },
        ],
      },
    ],
  });
  loft.addOpenings('window-curtain-wall', { x: 0, y: 0, width: 3.1, sill: 0.1, height: 2.1 });
  loft.addOpenings('window-casement', { x: 0, y: DEPTH });
}

function addRoofs(ground: FloorBuilder, loft: FloorBuilder): void {
  const lowerSlope = { ...ROOF, type: 'modern', baseHeight: EAVE_HEIGHT } as const;
  ground.addRoof({ ...lowerSlope, x: WEST_SLOPE, direction: 180 });
  ground.addRoof({ ...lowerSlope, x: EAST_SLOPE, direction: 0 });
  loft.addRoof({ ...ROOF, type: 'gable', x: LOFT, direction: 0 });
  ground.addObjects('chimney-steel-flue', { x: 2.5, y: 2, z: 3.4, size: { height: 3 } });
}

function addClearing(builder: TemplateBuilder, ground: FloorBuilder): void {
  builder.addPaving('deck-boards', { x: [-HALF_WIDTH.roof, HALF_WIDTH.roof], y: [-4.4, 0] });
  ground.addObjects('garden-chair-adirondack', { x: [-3.2, -2], y: -1.9 });
  ground.addObjects('fire-bowl', { x: -2.6, y: -3.4 });
  ground.addObjects('garden-bollard-light', { x: [-4.3, 4.3], y: -4.2 });
  ground.addPlants('boulders', {
    points: [
      [6.5, -1.5],
      [-6.5, -1],
    ],
  });
  ground.addPlants('tree-spruce', {
    points: [
      [-9, 5],
      [-7, 13],
      [9, 11],
      [2, 16],
      [-15, 12],
    ],
  });
  ground.addPlants('tree-ginkgo', {
    points: [
      [10, 5],
      [-13, 3],
    ],
    scale: 0.8,
  });
}

export const aFrameCabin: Template = {
  id: 'a-frame-cabin',
  name: { en: 'A-frame cabin', es: 'Cabaña alpina' },
  description: {
    en: 'All roof and glass: a stove and a kitchen below, and a spiral stair up to a sleeping loft that looks into the forest.',
    es: 'Todo tejado y vidrio: abajo, la estufa y la cocina; arriba, por una escalera de caracol, un altillo para dormir frente al bosque.',
  },
  site: { latitude: 39.1, longitude: -120.1 },
  furnishingStyle: 'scandinavian',
  cover: {
    heading: 112,
    pitch: -6,
    focus: { target: [0, 1.5, 3.5], distance: 21 },
    sun: { azimuth: 150, altitude: 16 },
    season: 'autumn',
    areLightsOn: true,
  },
  buildProject(builder): void {
    const ground = builder.addGroundFloor({ height: STORY_HEIGHT });
    const loft = builder.addFloor({ name: { en: 'Loft', es: 'Altillo' }, height: LOFT_HEIGHT });
    addGroundFloor(ground);
    addLoft(loft);
    addRoofs(ground, loft);
    addClearing(builder, ground);
  },
};
