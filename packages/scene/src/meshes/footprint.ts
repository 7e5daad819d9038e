import { getFloorGeometry, isPointInAnyRegion, type Point, type Project } from '@atrio/engine';

/** Returns true if `point` is within the outer faces of the walls of a floor. */
export function isInsideBuilding(project: Project, floorId: string, point: Point): boolean {
  return isPointInAnyRegion(point, getFloorGeometry(project, floorId).footprint);
}
