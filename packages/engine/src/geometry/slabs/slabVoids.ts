import { internArray, memoizeByReference } from '../../foundation/caches/referenceCache';
import type { Point } from '../../foundation/math/point';
import type { Project } from '../../model/schemas/projectSchema';
import { getElevatorGeometry } from '../elevators/elevatorGeometry';
import { getRampGeometry } from '../ramps/rampGeometry';
import { getStairGeometry } from '../stairs/stairGeometry';
import { getPitOutlines } from '../terrain/pits';

/** Returns the holes that stairs, ramps, elevators and pools cut in a slab. The array is a valid cache key. */
export const getSlabVoids = memoizeByReference((project: Project, floorId: string): Point[][] => {
  const voids = [
    ...project.stairs.flatMap((stair) => getStairGeometry(project, stair).voids),
    ...project.ramps.flatMap((ramp) => getRampGeometry(project, ramp).voids),
    ...project.elevators.flatMap((elevator) => getElevatorGeometry(project, elevator).voids),
  ];
  const polygons = voids.filter(({ floor }) => floor.id === floorId).map(({ polygon }) => polygon);
  return internArray([...polygons, ...getPitOutlines(project, floorId)]);
});
