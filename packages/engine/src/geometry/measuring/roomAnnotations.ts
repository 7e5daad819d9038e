import type { Point } from '../../foundation/math/point';
import { getPolygonDistance, isPointInRegion } from '../../foundation/math/polygon';
import { toElementRefs, type ElementRef } from '../../model/queries/elementRef';
import { getFloorEntities } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import { CONTACT_DISTANCE } from './measurableEdges';

/** Returns the notes that stand in `room` or point into it, and the dimensions with both ends in it. */
export function getRoomAnnotations(project: Project, room: Room): ElementRef[] {
  const isInRoom = (point: Point): boolean => getPolygonDistance(point, room.polygon) <= CONTACT_DISTANCE;
  const notes = getFloorEntities(project.notes, room.floorId).filter(({ position, arrowTip }) =>
    isPointInRegion(arrowTip ?? position, room),
  );
  const dimensions = getFloorEntities(project.dimensions, room.floorId).filter(
    ({ start, end }) => isInRoom(start) && isInRoom(end),
  );
  return [...toElementRefs('note', notes), ...toElementRefs('dimension', dimensions)];
}
