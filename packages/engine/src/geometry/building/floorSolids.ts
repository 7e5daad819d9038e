import { memoizeByFloor } from '../../foundation/caches/referenceCache';
import type { Project } from '../../model/schemas/projectSchema';
import { getElevatorSolids } from '../circulation-solids/elevatorSolids';
import { getRampSolids } from '../circulation-solids/rampSolids';
import { getStairSolids } from '../circulation-solids/stairSolids';
import { getOpeningSolids } from '../opening-models/openingSolids';
import { getRoofSolids } from '../roofs/roofSolids';
import { getSlabSolids } from '../slabs/slabSolids';
import { concatSolids } from '../solids/concatSolids';
import type { Solid } from '../solids/solid';
import { getWallSolids } from '../wall-solids/wallSolids';

/** Returns every built solid of a floor, without objects and terrain. The array keeps its identity until one changes. */
export const getFloorSolids = memoizeByFloor(
  (project: Project, floorId: string): Solid[] =>
    concatSolids([
      getWallSolids(project, floorId),
      getSlabSolids(project, floorId),
      getOpeningSolids(project, floorId),
      getStairSolids(project, floorId),
      getRampSolids(project, floorId),
      getElevatorSolids(project, floorId),
      getRoofSolids(project, floorId),
    ]),
  (_, floorId) => floorId,
);
