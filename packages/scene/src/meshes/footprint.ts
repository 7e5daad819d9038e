import { getFloorExtent, isPointInAnyRegion, type Point, type Project } from '@atrio/engine';

/** Returns true if `point` is within the outer faces of the walls of a floor, or on a porch that dividers close. */
export function isInsideBuilding(project: Project, floorId: string, point: Point): boolean {
  return isPointInAnyRegion(point, getFloorExtent(project, floorId));
}
