import { getElevatorGeometry } from '../elevators/elevatorGeometry';
import type { Point } from '../math/point';
import type { Project } from '../project/projectSchema';
import { internArray } from '../project/referenceCache';
import { getRampGeometry } from '../ramps/rampGeometry';
import { getStairGeometry } from './stairGeometry';

/** Returns the holes that stairs, ramps and elevators cut in a floor's slab. The array is a valid cache key. */
export function getSlabVoids(project: Project, floorId: string): Point[][] {
  const voids = [
    ...project.stairs.flatMap((stair) => getStairGeometry(project, stair).voids),
    ...project.ramps.flatMap((ramp) => getRampGeometry(project, ramp).voids),
    ...project.elevators.flatMap((elevator) => getElevatorGeometry(project, elevator).voids),
  ];
  return internArray(voids.filter(({ floor }) => floor.id === floorId).map(({ polygon }) => polygon));
}
