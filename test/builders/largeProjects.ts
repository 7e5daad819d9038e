import { createRectangle, type Roof, type Wall } from '@atrio/engine';

import { buildWall, GROUND_FLOOR_ID } from './projects';

/** Returns `wallCount` walls, 1 m apart, of which one half crosses the other. */
export function buildCrossingWalls(wallCount: number): Wall[] {
  const length = wallCount / 2 - 1;
  return Array.from({ length: wallCount / 2 }, (_, index) => [
    buildWall([0, index], [length, index]),
    buildWall([index, 0], [index, length]),
  ]).flat();
}

/** Returns `roofCount` hip roofs of 6 × 6 m whose centers are `spacing` meters apart. */
export function buildRoofRow(roofCount: number, spacing: number): Roof[] {
  return Array.from({ length: roofCount }, (_, index) => ({
    id: `roof-${index}`,
    floorId: GROUND_FLOOR_ID,
    type: 'hip',
    outline: createRectangle([index * spacing, 0], 6, 6),
    pitch: 30,
    overhang: 0.5,
    materialId: 'slate',
    gutters: true,
    downpipeCount: 4,
  }));
}
