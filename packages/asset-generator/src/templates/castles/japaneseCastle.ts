import type { LocalizedText } from '@atrio/catalog';
import type { Point } from '@atrio/engine';

import {
  addRadialObjects,
  mirrorValue,
  repeatRadially,
  scatterPlants,
  type FloorBuilder,
  type Template,
  type TemplateBuilder,
  type WallStyle,
} from '../kit';

const SIDE_COUNT = 4;
const FLOOR_ELEVATION = 7;
const STORY_HEIGHT = 6;
const OUTER_WALL_HEIGHT = 3.4;
const EAVE = { z: 2.8, overhang: 2.6 };
/** Half widths of the stories. The core of each story carries the outer walls of the next. */
const EXTENTS = { ground: 11.3, middle: 8.3, top: 5.3 };
/** Half the width of the opening in a roof tier, relative to the width of the tier. */
const HALL_EXTENT_RATIO = 0.168;
const PLASTER: WallStyle = { materialId: 'stucco-white', thickness: 0.4 };
const TIMBER_ROOM = { kind: 'other', floorMaterialId: 'walnut-boards', wallPaintId: 'cedar' } as const;

/** Returns the points at `offsets` from the middle of each side of a square. */
function getSidePoints(extent: number, offsets: number[]): Point[] {
  return repeatRadially(
    offsets.map((offset) => [offset, -extent]),
    SIDE_COUNT,
  ).flat();
}

function addSquareWalls(floor: FloorBuilder, extent: number, height: number): void {
  floor.addWalls({ ...PLASTER, height, path: getSidePoints(extent, [-extent]), isClosed: true });
}

function addOuterWalls(floor: FloorBuilder, extent: number): void {
  const windowOffsets = [-0.72, -0.5, -0.28, 0.28, 0.5, 0.72].map((ratio) => ratio * extent);
  addSquareWalls(floor, extent, OUTER_WALL_HEIGHT);
  floor.addOpenings('window-industrial', {
    points: getSidePoints(extent, windowOffsets),
    width: 0.95,
    height: 1.3,
    sill: 0.7,
  });
}

/** Adds the tall central room, which rises through the opening in the roof. */
function addHall(floor: FloorBuilder, extent: number, name: LocalizedText): void {
  const tableXs = mirrorValue(2.5);
  floor.addWalls({ materialId: 'cedar', path: getSidePoints(extent, [-extent]), isClosed: true });
  floor.describeRoom([0, 0], { ...TIMBER_ROOM, name, floorMaterialId: 'ash-boards' });
  floor.addOpenings('door-doorway', {
    points: getSidePoints(extent, [0]),
    width: 2 * extent - 0.8,
    height: 2.5,
  });
  floor.addStair({ shape: 'U', x: 0.6, y: -2.4, width: 1.2, materialId: 'walnut-boards' });
  floor.addObjects('coffee-table', { x: tableXs, y: 0, rotation: 90 });
  floor.addObjects('floor-cushions', { x: tableXs, y: mirrorValue(1.2) });
}

function addLowerStory(
  floor: FloorBuilder,
  { extent, coreExtent, name }: { extent: number; coreExtent: number; name: LocalizedText },
): void {
  const roofWidth = 2 * (extent + EAVE.overhang);
  addOuterWalls(floor, extent);
  addSquareWalls(floor, coreExtent, STORY_HEIGHT);
  addHall(floor, HALL_EXTENT_RATIO * roofWidth, name);
  floor.describeRoom([0, coreExtent - 0.6], { ...TIMBER_ROOM, name: { en: 'Aisle', es: 'Corredor' } });
  floor.describeRoom([0, extent - 1], {
    ...TIMBER_ROOM,
    name: { en: 'Guards’ gallery', es: 'Galería de guardia' },
  });
  floor.addOpenings('door-doorway', { points: getSidePoints(coreExtent, [0]), width: 2.4, height: 2.3 });

  floor.addObjects('roof-pagoda-tier', {
    x: 0,
    y: 0,
    z: EAVE.z,
    size: { width: roofWidth, depth: roofWidth, height: 3 },
  });
  addRadialObjects(floor, 'roof-hip-and-gable', {
    count: SIDE_COUNT,
    x: 0,
    y: -coreExtent - 1.6,
    z: EAVE.z + 0.15,
    size: { width: 12, depth: 6, height: 3 },
  });
  addRadialObjects(floor, 'floor-lamp-paper', { count: SIDE_COUNT, x: extent - 0.7, y: extent - 0.7 });
  floor.addObjects('folding-screen', { x: mirrorValue(3.2), y: coreExtent - 0.6 });

  addRadialObjects(floor, 'floor-lamp-paper', {
    count: SIDE_COUNT,
    x: coreExtent - 0.7,
    y: coreExtent - 0.7,
  });
}

function addLookout(top: FloorBuilder): void {
  addOuterWalls(top, EXTENTS.top);
  top.describeRoom([0, 0], { ...TIMBER_ROOM, name: { en: 'Lookout', es: 'Mirador' } });
  top.addObjects('roof-hip-and-gable', { x: 0, y: 0, z: OUTER_WALL_HEIGHT - 0.05, scale: 1.2 });
  addRadialObjects(top, 'floor-lamp-paper', {
    count: SIDE_COUNT,
    x: EXTENTS.top - 0.7,
    y: EXTENTS.top - 0.7,
  });
}

function addGrounds(builder: TemplateBuilder, ground: FloorBuilder): void {
  const moatY = -30;
  builder.addPaving('gravel', { x: mirrorValue(20), y: mirrorValue(25) });
  ground.addObjects('japanese-castle-base', { x: 0, y: 0, z: -FLOOR_ELEVATION, axisScale: [1.3, 1.3, 1.15] });
  ground.addObjects('moat', { x: 0, y: moatY, size: { width: 84, depth: 10 } });
  ground.addObjects('bridge-arched', {
    x: 0,
    y: moatY,
    rotation: 90,
    size: { width: 12, depth: 3.6, height: 2.4 },
    materialId: 'paint-burgundy',
  });
  ground.addObjects('garden-stone-lantern', { x: mirrorValue(4), y: -22.5, scale: 1.8 });
  scatterPlants(ground, 'tree-cherry', { radii: [25, 40], angles: [-32, 215], count: 16, scale: 1.4 });
  scatterPlants(ground, 'tree-scots-pine', { radii: [42, 65], angles: [0, 200], count: 16, scale: 1.1 });
}

export const japaneseCastle: Template = {
  id: 'japanese-castle',
  name: { en: 'Japanese castle', es: 'Castillo japonés' },
  description: {
    en: 'A white three-tiered keep on a sloping stone base, ringed by cherry trees. Guards’ galleries surround the halls, and the stairs end at a lookout.',
    es: 'Una torre blanca de tres niveles sobre un talud de piedra, entre cerezos. Las galerías de guardia rodean las salas y la escalera termina en un mirador.',
  },
  site: { latitude: 34.8, longitude: 134.7 },
  cover: { heading: 62, pitch: -9, season: 'spring', focus: { target: [0, -3, 10], distance: 74 } },
  buildProject(builder): void {
    const ground = builder.addGroundFloor({ elevation: FLOOR_ELEVATION, height: STORY_HEIGHT });
    const middle = builder.addFloor();
    const top = builder.addFloor({ height: EAVE.z });
    addLowerStory(ground, {
      extent: EXTENTS.ground,
      coreExtent: EXTENTS.middle,
      name: { en: 'Audience hall', es: 'Sala de audiencias' },
    });
    addLowerStory(middle, {
      extent: EXTENTS.middle,
      coreExtent: EXTENTS.top,
      name: { en: 'Council room', es: 'Sala del consejo' },
    });
    addLookout(top);
    ground.addOpenings('door-castle-gate', { x: 0, y: mirrorValue(EXTENTS.ground) });
    addGrounds(builder, ground);
  },
};
