import {
  type Elevator,
  findRoomAt,
  type Floor,
  getElevatorGeometry,
  getLevelAt,
  getSortedFloors,
  isPointInPolygon,
  type Point,
  type Point3,
  type Project,
  type Room,
  TOLERANCE,
  toPlanPoint,
} from '@atrio/engine';

import { isInsideBuilding } from '../meshes/footprint';

export interface WalkLocation {
  floor: Floor;
  /** Null outside all rooms, as in the garden or a doorway. */
  room: Room | null;
  isInBuilding: boolean;
  /** The elevator that the walker stands in. */
  elevator: Elevator | null;
}

function isInCabin(project: Project, elevator: Elevator, floor: Floor, point: Point): boolean {
  const { cabin, servedFloors } = getElevatorGeometry(project, elevator);
  return servedFloors.includes(floor) && isPointInPolygon(point, cabin);
}

export function getWalkLocation(project: Project, feetPosition: Point3): WalkLocation {
  const point = toPlanPoint(feetPosition);
  const floors = getSortedFloors(project);
  const floor =
    floors.findLast(
      ({ id, elevation }) =>
        elevation + Math.min(getLevelAt(project, id, point), 0) <= feetPosition[2] + TOLERANCE,
    ) ?? floors[0];
  return {
    floor,
    room: findRoomAt(project, floor.id, point) ?? null,
    isInBuilding: isInsideBuilding(project, floor.id, point),
    elevator: project.elevators.find((elevator) => isInCabin(project, elevator, floor, point)) ?? null,
  };
}
