import { getElevatorOutline, getFloorElevators } from '../elevators/elevatorGeometry';
import type { Point } from '../math/point';
import type { Project } from '../project/projectSchema';
import { getRampGeometry, getRampOutline } from '../ramps/rampGeometry';
import { getSlabVoids } from '../stairs/slabVoids';
import { getStairGeometry } from '../stairs/stairGeometry';

/** Returns the outlines of the stairs, ramps, elevators and slab voids that take up the area of a floor. */
export function getCirculationOutlines(project: Project, floorId: string): Point[][] {
  return [
    ...project.stairs
      .map((stair) => getStairGeometry(project, stair))
      .filter(({ lowerFloor }) => lowerFloor.id === floorId)
      .map(({ outline }) => outline),
    ...project.ramps
      .filter((ramp) => getRampGeometry(project, ramp).lowerFloor.id === floorId)
      .map(getRampOutline),
    ...getFloorElevators(project, floorId).map(getElevatorOutline),
    ...getSlabVoids(project, floorId),
  ];
}
