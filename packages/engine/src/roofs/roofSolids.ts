import { getFloorEntities } from '../project/entities';
import type { Project } from '../project/projectSchema';
import { internArray } from '../project/referenceCache';
import type { Solid } from '../solids/solid';
import { getCoveringSolids } from './coveringSolids';
import { getDrainageSolids } from './drainageSolids';
import { getGableWallSolids } from './gableWallSolids';
import { getPlacedRoof } from './placedRoof';

/** Returns the roofs of a floor with their gable walls, gutters and downpipes. */
export function getRoofSolids(project: Project, floorId: string): Solid[] {
  const placedRoofs = getFloorEntities(project.roofs, floorId).map((roof) => getPlacedRoof(project, roof));
  return internArray([
    ...placedRoofs.flatMap((placedRoof) => [
      ...getCoveringSolids(placedRoof),
      ...getDrainageSolids(project, placedRoof),
    ]),
    ...getGableWallSolids(project, floorId),
  ]);
}
