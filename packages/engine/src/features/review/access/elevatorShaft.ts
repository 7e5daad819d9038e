import { getRegionArea, isPointInRegion } from '../../../foundation/math/polygon';
import type { Project } from '../../../model/schemas/projectSchema';
import type { Room } from '../../../model/schemas/roomSchema';

/** A larger room leaves space to stand beside its elevator. */
const MAX_SHAFT_AREA = 6.5;

export function isElevatorShaft(project: Project, room: Room): boolean {
  return (
    project.elevators.some(({ x, y }) => isPointInRegion([x, y], room)) &&
    getRegionArea(room) <= MAX_SHAFT_AREA
  );
}
