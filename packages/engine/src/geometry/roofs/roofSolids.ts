import { internArray } from '../../foundation/caches/referenceCache';
import { getFloorEntities } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import type { Solid } from '../solids/solid';
import { getCoveringSolids } from './coveringSolids';
import { getDrainageSolids } from './drainageSolids';
import { getGableWallSolids } from './gableWallSolids';
import { getPlacedRoof } from './placedRoof';

/** Builds and yields the roofs of a floor with their gutters, downpipes and gable walls. */
export function* generateRoofSolids(project: Project, floorId: string): Generator<Solid[]> {
  for (const roof of getFloorEntities(project.roofs, floorId)) {
    const placedRoof = getPlacedRoof(project, roof);
    yield getCoveringSolids(placedRoof);
    yield getDrainageSolids(project, placedRoof);
  }
  yield getGableWallSolids(project, floorId);
}

export function getRoofSolids(project: Project, floorId: string): Solid[] {
  return internArray([...generateRoofSolids(project, floorId)].flat());
}
