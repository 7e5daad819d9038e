import { isInInterval } from '../../../foundation/math/interval';
import { TOLERANCE } from '../../../foundation/math/scalar';
import { interpolatePoint } from '../../../foundation/math/vector';
import { toPoint3 } from '../../../foundation/math/vector3';
import {
  type ElevatorGeometry,
  getElevatorGeometry,
  getStopElevation,
} from '../../../geometry/elevators/elevatorGeometry';
import { MIN_HEADROOM } from '../../../geometry/railings/railing';
import { isApproachBlocked } from '../../../geometry/walkable-surfaces/blockedStairEnd';
import type { Elevator } from '../../../model/schemas/elevatorSchema';
import type { Project } from '../../../model/schemas/projectSchema';
import { getFlights } from '../flights';
import { hasFooting } from '../footing';
import { searchBlockingWalls } from '../obstacles';
import { createIssue, type ReviewIssue } from '../reviewIssue';
import { intersectsZone } from '../zones';

function isShaftBlocked(project: Project, { cabin, crossedFloors }: ElevatorGeometry): boolean {
  const topFloor = crossedFloors[crossedFloors.length - 1];
  const elevations = {
    start: crossedFloors[0].elevation + TOLERANCE,
    end: topFloor.elevation + MIN_HEADROOM,
  };
  return (
    crossedFloors.some(
      ({ id, height }) => searchBlockingWalls(project, id, [cabin], { start: 0, end: height }).length > 0,
    ) ||
    getFlights(project).some(({ treads }) =>
      treads.some(
        ({ polygon, elevation }) => isInInterval(elevation, elevations) && intersectsZone(polygon, cabin),
      ),
    )
  );
}

function checkElevator(project: Project, elevator: Elevator): ReviewIssue | null {
  const { id: elementId, x, y } = elevator;
  const geometry = getElevatorGeometry(project, elevator);
  const { servedFloors, door, entry } = geometry;
  if (isShaftBlocked(project, geometry))
    return createIssue('blockedElevator', { elementId, floorId: servedFloors[0].id, position: [x, y] });

  const approach = [entry, interpolatePoint(door.start, door.end, 0.5)];
  const blockedFloor = servedFloors.find(({ id }) => isApproachBlocked(project, id, approach));
  const floor =
    blockedFloor ??
    servedFloors.find(
      (stop) => !hasFooting(project, toPoint3(entry, getStopElevation(project, elevator, stop)), elementId),
    );
  if (!floor) return null;
  const code = blockedFloor ? 'blockedElevatorDoor' : 'elevatorWithoutLanding';
  return createIssue(code, { elementId, floorId: floor.id, position: entry });
}

/** Reports each elevator once: for its shaft, or for the lowest stop at which nobody can get out. */
export function checkElevators(project: Project): ReviewIssue[] {
  return project.elevators.flatMap((elevator) => checkElevator(project, elevator) ?? []);
}
