import type { Point } from '../../foundation/math/point';
import type { Project } from '../../model/schemas/projectSchema';
import { getElevatorOutline, getFloorElevators } from '../elevators/elevatorGeometry';
import { getRampGeometry, getRampOutline } from '../ramps/rampGeometry';
import { getStepFlights } from '../room-levels/levelSteps';
import { getStairGeometry } from '../stairs/stairGeometry';
import { getSlabVoids } from './slabVoids';

/** Returns the outlines of the stairs, steps, ramps, elevators and slab voids that take up the area of a floor. */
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
    ...getStepFlights(project, floorId).flatMap(({ treads }) => treads.map(({ region }) => region.polygon)),
    ...getSlabVoids(project, floorId),
  ];
}
