import type { Project } from '../project/projectSchema';
import { internArray, memoizeByReference } from '../project/referenceCache';
import type { Solid } from '../solids/solid';
import { getCoveringSolids } from './coveringSolids';
import { getDrainageSolids } from './drainageSolids';
import { type GableWall, getGableWalls } from './gableWalls';
import { createGableWallSolid } from './gableWallSolid';
import { getPlacedRoofs } from './placedRoof';

const getGableWallSolids = memoizeByReference((gableWalls: GableWall[]) =>
  gableWalls.map(createGableWallSolid).filter((solid) => solid !== null),
);

/** Returns the roofs of a floor with their gable walls, gutters and downpipes. */
export function getRoofSolids(project: Project, floorId: string): Solid[] {
  return internArray([
    ...getPlacedRoofs(project, floorId).flatMap((placedRoof) => [
      ...getCoveringSolids(placedRoof),
      ...getDrainageSolids(project, placedRoof),
    ]),
    ...getGableWallSolids(getGableWalls(project, floorId)),
  ]);
}
