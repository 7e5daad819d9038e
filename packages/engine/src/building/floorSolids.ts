import { getElevatorSolids } from '../elevators/elevatorSolids';
import { getSlabSolids } from '../floors/slabSolids';
import { getOpeningSolids } from '../opening-models/openingSolids';
import type { Project } from '../project/projectSchema';
import { memoizeByFloor } from '../project/referenceCache';
import { getRampSolids } from '../ramps/rampSolids';
import { getRoofSolids } from '../roofs/roofSolids';
import { concatSolids } from '../solids/concatSolids';
import type { Solid } from '../solids/solid';
import { getStairSolids } from '../stairs/stairSolids';
import { getWallSolids } from '../walls/wallSolids';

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
