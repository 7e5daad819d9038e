import { chainCommands, rejectCommand } from '../../commands/entities/editResult';
import { getScaleGroup, scaleFloorElements, setScaleEstimated } from '../../commands/floors/floorScaling';
import { removeObjects } from '../../commands/objects/objectCommands';
import { updateOpening } from '../../commands/openings/openingCommands';
import { setRoomEdgeLength } from '../../commands/rooms/setRoomEdgeLength';
import {
  acceptCommand,
  type Command,
  type CommandResult,
} from '../../commands/synchronization/defineCommand';
import type { PlanScaling } from '../../geometry/floors/floorStacking';
import { getRoomObjects } from '../../geometry/objects/objectQueries';
import { doesOpeningFit } from '../../geometry/openings/openingFit';
import { getOpeningHost } from '../../geometry/openings/openingHost';
import { placeOpening } from '../../geometry/openings/openingPlacement';
import { getOpeningCenter, getWallOpenings } from '../../geometry/openings/openingQueries';
import { getRoomEdges, getRoomSpans } from '../../geometry/rooms/roomEdges';
import { findEntity, getFloorEntities } from '../../model/queries/entities';
import type { Opening } from '../../model/schemas/openingSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import type { Wall } from '../../model/schemas/wallSchema';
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

/** A narrower gable is also lower, so an opening in it may have to move or shrink. */
function refitOpening(project: Project, opening: Opening, wall: Wall): CommandResult {
  if (doesOpeningFit(opening, getOpeningHost(project, opening, wall), [])) return acceptCommand(project);
  const options = { ...opening, openingId: opening.id, allowsShrinking: true };
  const placement = placeOpening(project, wall.id, getOpeningCenter(opening), options);
  return placement?.fits ? updateOpening(project, opening.id, placement.position) : acceptCommand(project);
}

function refitOpenings(project: Project, floorId: string): CommandResult {
  const commands = getFloorEntities(project.walls, floorId).flatMap((wall) =>
    getWallOpenings(project, wall.id).map(
      (opening): Command =>
        (next) =>
          refitOpening(next, opening, wall),
    ),
  );
  return chainCommands(acceptCommand(project), ...commands);
}

/**
 * Scales a floor and the rest of its `getScaleGroup` to their measured size. Locked lengths keep their values, and the
 * furniture of a room is rearranged if it is the template's, unedited.
 */
export function scaleFloor(project: Project, floorId: string, scaling: PlanScaling): CommandResult {
  if (!findEntity(project, 'floors', floorId)) return rejectCommand('elementNotFound');
  const floorIds = getScaleGroup(project, floorId);
  const rooms = floorIds.flatMap((id) => getFloorEntities(project.rooms, id));
  const templateRooms = rooms.filter((room) => hasTemplateFurniture(project, room));
  const scaled = chainCommands(
    removeObjects(
      project,
      templateRooms.flatMap((room) => getRoomObjects(project, room)),
    ),
    (next) => scaleFloorElements(next, floorIds, scaling),
    ...floorIds.map(
      (id): Command =>
        (next) =>
          setScaleEstimated(next, id, false),
    ),
  );
  if (!scaled.ok) return scaled;
  const keptRooms = templateRooms.filter(({ id }) => findEntity(scaled.project, 'rooms', id));
  return chainCommands(
    scaled,
    ...rooms.flatMap((room) => getLockCommands(project, room)),
    ...floorIds.map(
      (id): Command =>
        (next) =>
          refitOpenings(next, id),
    ),
    ...keptRooms.map(
      ({ id }): Command =>
        (next) =>
          addTemplateFurniture(next, id),
    ),
  );
}
