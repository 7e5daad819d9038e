import type { Task } from '../../foundation/tasks/task';
import { getFloorEntities } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import { generateElevatorSolids } from '../circulation-solids/elevatorSolids';
import { generateRampSolids } from '../circulation-solids/rampSolids';
import { generateStairSolids } from '../circulation-solids/stairSolids';
import { getFloorGeometry } from '../floors/floorGeometry';
import { createFaceCounter } from '../model-detail/faceLimit';
import { generateOpeningSolids } from '../opening-models/openingSolids';
import { getPlacedRoof } from '../roofs/placedRoof';
import { getRoofPlacement } from '../roofs/roofPlacement';
import { generateRoofSolids } from '../roofs/roofSolids';
import { generateSlabSolids } from '../slabs/slabSolids';
import { getLawnMesh, getTerrainModel } from '../terrain/terrainModel';
import { generateWallSolids } from '../wall-solids/wallSolids';
import { getWallUnion } from '../walls/detectRooms';
import { getFloorWallGraph } from '../walls/wallGraph';
import { getFloorSolids } from './floorSolids';

const SOLID_GENERATORS = [
  generateWallSolids,
  generateSlabSolids,
  generateOpeningSolids,
  generateStairSolids,
  generateRampSolids,
  generateElevatorSolids,
  generateRoofSolids,
];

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
    for (const generateSolids of SOLID_GENERATORS) {
      for (const solids of generateSolids(project, id)) {
        countFaces(solids);
        yield progress;
      }
    }
    getFloorSolids(project, id);
    yield progress;
  }
}
