import { chainCommands } from '../../commands/entities/editResult';
import { type PlanScaling, scaleFloorElements, setScaleEstimated } from '../../commands/floors/floorScaling';
import { removeObjects } from '../../commands/objects/objectCommands';
import { getRoomObjects } from '../../geometry/objects/objectQueries';
import { setRoomEdgeLength } from '../../commands/rooms/setRoomEdgeLength';
import type { Command, CommandResult } from '../../commands/synchronization/defineCommand';
import { getRoomEdges, getRoomSpans } from '../../geometry/rooms/roomEdges';
import { findEntity, getFloorEntities } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import { addTemplateFurniture, hasTemplateFurniture } from './templateFurniture';

function getLockCommands(project: Project, room: Room): Command[] {
  return [...getRoomEdges(project, room), ...getRoomSpans(project, room)]
    .filter(({ isLocked }) => isLocked)
    .map(
      ({ index, length }) =>
        (next) =>
          setRoomEdgeLength(next, room.id, index, length),
    );
}

/**
 * Scales a floor to its measured size. Locked lengths keep their values, and the furniture of a room is rearranged if
 * it is the template's, unedited.
 */
export function scaleFloor(project: Project, floorId: string, scaling: PlanScaling): CommandResult {
  const rooms = getFloorEntities(project.rooms, floorId);
  const templateRooms = rooms.filter((room) => hasTemplateFurniture(project, room));
  const scaled = chainCommands(
    removeObjects(
      project,
      templateRooms.flatMap((room) => getRoomObjects(project, room)),
    ),
    (next) => scaleFloorElements(next, floorId, scaling),
    (next) => setScaleEstimated(next, floorId, false),
  );
  if (!scaled.ok) return scaled;
  const keptRooms = templateRooms.filter(({ id }) => findEntity(scaled.project, 'rooms', id));
  return chainCommands(
    scaled,
    ...rooms.flatMap((room) => getLockCommands(project, room)),
    ...keptRooms.map(
      ({ id }): Command =>
        (next) =>
          addTemplateFurniture(next, id),
    ),
  );
}
