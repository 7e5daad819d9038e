import { internArray } from '../../foundation/caches/referenceCache';
import { getFloorEntities } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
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
