import { getRegionArea, isPointInRegion } from '../../math/polygon';
import type { Project } from '../../project/projectSchema';
import type { Room } from '../../rooms/roomSchema';

/** A larger room leaves space to stand beside its elevator. */
const MAX_SHAFT_AREA = 6.5;

export function isElevatorShaft(project: Project, room: Room): boolean {
  return (
    project.elevators.some(({ x, y }) => isPointInRegion([x, y], room)) &&
    getRegionArea(room) <= MAX_SHAFT_AREA
  );
}
