import type { Task } from '../../foundation/tasks/task';
import { ELEMENT_KINDS } from '../../model/queries/elementRef';
import { getFloorEntities } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import { ELEMENT_GEOMETRY } from '../elements/elementGeometry';
import { getFloorGeometry } from '../floors/floorGeometry';
import { createFaceCounter } from '../model-detail/faceLimit';
import { getPlacedRoof } from '../roofs/placedRoof';
import { getRoofPlacement } from '../roofs/roofPlacement';
import { getLawnMesh, getTerrainModel } from '../terrain/terrainModel';
import { getWallUnion } from '../walls/detectRooms';
import { getFloorWallGraph } from '../walls/wallGraph';
import { getFloorSolids } from './floorSolids';

/** Fills the caches of `getFloorGeometry`, the roofs and the terrain in short steps. It reports no progress. */
export function* preparePlanGeometry(project: Project): Task<void> {
  for (const { id } of project.floors) {
    getFloorWallGraph(project, id);
    yield 0;
    getWallUnion(getFloorEntities(project.walls, id));
    yield 0;
    getFloorGeometry(project, id);
    yield 0;
  }
  for (const computeRoofStage of [getRoofPlacement, getPlacedRoof]) {
    for (const roof of project.roofs) {
      computeRoofStage(project, roof);
      yield 0;
    }
  }
  const terrain = getTerrainModel(project);
  yield 0;
  if (terrain.reliefs.length > 0) getLawnMesh(project);
  yield 0;
}

/**
 * Fills the caches of `getFloorSolids` for every floor in short steps. Throws `ModelTooLargeError` as soon as the
 * faces exceed the limit of `countFaces`.
 */
export function* prepareFloorSolids(project: Project, countFaces = createFaceCounter()): Task<void> {
  yield* preparePlanGeometry(project);
  for (const [index, { id }] of project.floors.entries()) {
    const progress = index / project.floors.length;
    for (const kind of ELEMENT_KINDS) {
      for (const solids of ELEMENT_GEOMETRY[kind].generateSolids?.(project, id) ?? []) {
        countFaces(solids);
        yield progress;
      }
    }
    getFloorSolids(project, id);
    yield progress;
  }
}
