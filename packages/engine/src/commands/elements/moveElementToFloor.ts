import { getLabelPosition, getRegionArea } from '../../foundation/math/polygon';
import { TOLERANCE } from '../../foundation/math/scalar';
import { createTranslation } from '../../foundation/math/transform';
import { getElementFloorId, resolveElement } from '../../geometry/elements/elementQueries';
import { getCarriedObjects } from '../../geometry/object-placement/carriedObjects';
import { getRoomObjects } from '../../geometry/objects/objectQueries';
import type { ElementKind, ElementRef } from '../../model/queries/elementRef';
import { findEntity } from '../../model/queries/entities';
import { getFloor } from '../../model/queries/floorQueries';
import type { Floor } from '../../model/schemas/floorSchema';
import type { PlacedObject } from '../../model/schemas/placedObjectSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { acceptCommand, chainCommands, rejectCommand, type CommandResult } from '../entities/commandResult';
import { updateEntities, updateEntity } from '../entities/entityCommands';
import { addRoomWalls, copyRoomWalls, deleteRoom } from '../rooms/roomLayoutCommands';
import { syncBuilding } from '../synchronization/syncBuilding';
import { syncObjects } from '../synchronization/syncObjects';
import { updateWall } from '../walls/wallCommands';

/** An opening follows its wall, terrain has no floor, and stairs and elevators have several. */
const SINGLE_FLOOR_KINDS: ElementKind[] = ['wall', 'room', 'ramp', 'roof', 'object'];
/** A moved room can lose some area to thicker walls. If it keeps less than this, other walls divide it. */
const MIN_MOVED_AREA_RATIO = 0.8;

export function canMoveToFloor({ kind }: ElementRef): boolean {
  return SINGLE_FLOOR_KINDS.includes(kind);
}

/** A wall that is as high as its floor takes the height of `floor`. */
function getMovedWallHeight(project: Project, wall: Wall, floor: Floor): number {
  return Math.abs(wall.height - getFloor(project, wall.floorId).height) < TOLERANCE
    ? floor.height
    : wall.height;
}

function moveWallToFloor(project: Project, wall: Wall, floor: Floor): CommandResult {
  const height = getMovedWallHeight(project, wall, floor);
  return chainCommands(
    syncBuilding(project, updateEntity(project, 'walls', wall.id, { floorId: floor.id })),
    (next) => updateWall(next, wall.id, { height }),
  );
}

function moveObjectsToFloor(project: Project, objects: PlacedObject[], floorId: string): CommandResult {
  return syncObjects(
    project,
    updateEntities(project, 'objects', new Map(objects.map(({ id }) => [id, { floorId }]))),
  );
}

/** Returns true if the copy of `room` that `result` created is undivided and replaces no named or typed room. */
function isCopyIntact(project: Project, room: Room, result: CommandResult): boolean {
  const copy = result.ok && findEntity(result.project, 'rooms', result.createdId ?? '');
  if (!copy || getRegionArea(copy) < MIN_MOVED_AREA_RATIO * getRegionArea(room)) return false;
  const replacedRoom = findEntity(project, 'rooms', copy.id);
  return !replacedRoom?.name && !replacedRoom?.templateType;
}

function moveRoomToFloor(project: Project, room: Room, floor: Floor): CommandResult {
  const { id, floorId, polygon, holes, ...properties } = room;
  const fragments = copyRoomWalls(project, room, createTranslation([0, 0])).map(({ wall, openings }) => ({
    wall: { ...wall, floorId: floor.id, height: getMovedWallHeight(project, wall, floor) },
    openings,
  }));
  const copied = addRoomWalls(project, fragments, getLabelPosition(room), properties);
  // `outlineTooSmall` means here that a wall stands on the room's label position.
  if (!copied.ok && copied.error.code !== 'outlineTooSmall') return copied;
  if (!isCopyIntact(project, room, copied)) return rejectCommand('blockedByRooms');
  return chainCommands(
    copied,
    (next) => moveObjectsToFloor(next, getRoomObjects(project, room), floor.id),
    (next) => deleteRoom(next, room),
  );
}

/**
 * Moves `element` to the same plan position on another floor, with its openings and contents.
 * A room is built anew there, and `createdId` identifies it.
 */
export function moveElementToFloor(project: Project, element: ElementRef, floorId: string): CommandResult {
  const resolved = resolveElement(project, element);
  const floor = findEntity(project, 'floors', floorId);
  if (!resolved || !floor) return rejectCommand('elementNotFound');
  if (getElementFloorId(project, element) === floorId) return acceptCommand(project);
  const { kind, entity } = resolved;
  switch (kind) {
    case 'wall':
      return moveWallToFloor(project, entity, floor);
    case 'room':
      return moveRoomToFloor(project, entity, floor);
    case 'ramp':
      return updateEntity(project, 'ramps', entity.id, { floorId });
    case 'roof':
      return syncBuilding(
        project,
        updateEntity(project, 'roofs', entity.id, { floorId, followsWalls: false }),
      );
    case 'object':
      return moveObjectsToFloor(project, [entity, ...getCarriedObjects(project, entity)], floorId);
    default:
      return rejectCommand('valueOutOfRange', { field: 'floorId' });
  }
}
