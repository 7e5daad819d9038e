import { getLabelPosition, getRegionArea } from '../../foundation/math/polygon';
import { TOLERANCE } from '../../foundation/math/scalar';
import { createTranslation } from '../../foundation/math/transform';
import { getElementFloorId } from '../../geometry/elements/elementQueries';
import { getRoomKitchenRuns } from '../../geometry/kitchen-runs/kitchenQueries';
import { getRoomAnnotations } from '../../geometry/measuring/roomAnnotations';
import { getCarriedObjects } from '../../geometry/object-placement/carriedObjects';
import { getWallRun } from '../../geometry/walls/wallCurves';
import {
  findElement,
  toElementRefs,
  type ElementEntity,
  type ElementKind,
  type ElementRef,
} from '../../model/queries/elementRef';
import { findEntity } from '../../model/queries/entities';
import { getFloor } from '../../model/queries/floorQueries';
import { removeEntities } from '../../model/relations/removeEntities';
import type { Floor } from '../../model/schemas/floorSchema';
import type { Opening } from '../../model/schemas/openingSchema';
import type { PlacedObject } from '../../model/schemas/placedObjectSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Roof } from '../../model/schemas/roofSchema';
import type { Room } from '../../model/schemas/roomSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { acceptEdit, chainCommands, rejectCommand, type EditResult } from '../entities/editResult';
import { updateEntities, updateEntity } from '../entities/entityWriters';
import { getRoomAndFacadeObjects, getRoomCirculation } from '../rooms/roomContents';
import { getRoomDividers, mergeDividers } from '../rooms/roomDividers';
import { addRoomWalls, getStructureFragments } from '../rooms/roomLayoutCommands';
import {
  acceptCommand,
  defineCommand,
  type Command,
  type CommandResult,
} from '../synchronization/defineCommand';
import { deleteElement } from './elementCommands';

/** A moved room can lose some area to thicker walls. If it keeps less than this, other walls divide it. */
const MIN_MOVED_AREA_RATIO = 0.8;

/** A wall that is as high as its floor, or as its knee walls, takes the height of `floor`. */
function getMovedWallHeight(project: Project, wall: Wall, floor: Floor): number {
  const { height, kneeWallHeight = height } = getFloor(project, wall.floorId);
  return [height, kneeWallHeight].some((defaultHeight) => Math.abs(wall.height - defaultHeight) < TOLERANCE)
    ? floor.height
    : wall.height;
}

function moveWallToFloor(project: Project, wall: Wall, floor: Floor): EditResult {
  const changes = { floorId: floor.id, height: getMovedWallHeight(project, wall, floor) };
  return updateEntities(project, 'walls', new Map(getWallRun(project, wall).map(({ id }) => [id, changes])));
}

const moveObjectsToFloor = defineCommand((project: Project, objects: PlacedObject[], floorId: string) =>
  updateEntities(project, 'objects', new Map(objects.map(({ id }) => [id, { floorId }]))),
);

const removeOpenings = defineCommand((project: Project, openings: Opening[]) =>
  acceptEdit(removeEntities(project, openings)),
);

const copyDividersToFloor = defineCommand((project: Project, room: Room, floorId: string) =>
  mergeDividers(
    project,
    getRoomDividers(project, { rooms: [room], dividers: [] }).map((divider) => ({ ...divider, floorId })),
  ),
);

/** Returns true if the copy of `room` that `result` created is undivided and replaces no named or typed room. */
function isCopyIntact(project: Project, room: Room, result: CommandResult): boolean {
  const copy = result.ok && findEntity(result.project, 'rooms', result.createdId ?? '');
  if (!copy || getRegionArea(copy) < MIN_MOVED_AREA_RATIO * getRegionArea(room)) return false;
  const replacedRoom = findEntity(project, 'rooms', copy.id);
  return !replacedRoom?.name && !replacedRoom?.templateType;
}

function moveRoomToFloor(project: Project, room: Room, floor: Floor): CommandResult {
  if (getRoomCirculation(project, room).length > 0) return rejectCommand('roomHasCirculation');
  const { id, floorId, polygon, holes, ...properties } = room;
  const fragments = getStructureFragments(
    project,
    { rooms: [room], walls: [] },
    createTranslation([0, 0]),
  ).map(({ wall, openings }) => ({
    wall: { ...wall, floorId: floor.id, height: getMovedWallHeight(project, wall, floor) },
    openings,
  }));
  // The room must not take the place, and so the name, of a detached room.
  const withDividers = copyDividersToFloor({ ...project, detachedRooms: [] }, room, floor.id);
  if (!withDividers.ok) return withDividers;
  const copied = addRoomWalls(withDividers.project, floor.id, fragments, getLabelPosition(room), properties);
  // `outlineTooSmall` means here that a wall stands on the room's label position.
  if (!copied.ok && copied.error.code !== 'outlineTooSmall') return copied;
  if (!isCopyIntact(project, room, copied)) return rejectCommand('blockedByRooms');
  return chainCommands(
    copied,
    (next) => acceptCommand({ ...next, detachedRooms: [...next.detachedRooms, ...project.detachedRooms] }),
    (next) => moveObjectsToFloor(next, getRoomAndFacadeObjects(project, room), floor.id),
    ...[
      ...getRoomAnnotations(project, room),
      ...toElementRefs('kitchenRun', getRoomKitchenRuns(project, room)),
    ].map(
      (element): Command =>
        (next) =>
          moveElementToFloor(next, element, floor.id),
    ),
    (next) =>
      removeOpenings(
        next,
        fragments.flatMap(({ openings }) => openings),
      ),
    (next) => deleteElement(next, { kind: 'room', id }),
  );
}

function createFloorMove(
  collectionName: 'dividers' | 'kitchenRuns' | 'ramps' | 'notes' | 'dimensions',
): (project: Project, entity: { id: string }, floor: Floor) => CommandResult {
  return defineCommand((project, { id }, floor) =>
    updateEntity(project, collectionName, id, { floorId: floor.id }),
  );
}

/** An opening follows its wall or roof, terrain has no floor, and stairs and elevators have several. */
const FLOOR_MOVES: {
  [Kind in ElementKind]:
    ((project: Project, entity: ElementEntity<Kind>, floor: Floor) => CommandResult) | null;
} = {
  wall: defineCommand(moveWallToFloor),
  divider: createFloorMove('dividers'),
  room: moveRoomToFloor,
  opening: null,
  stair: null,
  ramp: createFloorMove('ramps'),
  kitchenRun: createFloorMove('kitchenRuns'),
  elevator: null,
  roof: defineCommand((project, roof: Roof, floor: Floor) =>
    updateEntity(project, 'roofs', roof.id, { floorId: floor.id, followsWalls: false, porchId: undefined }),
  ),
  roofOpening: null,
  terrainFeature: null,
  plot: null,
  object: (project, object, floor) =>
    moveObjectsToFloor(project, [object, ...getCarriedObjects(project, object)], floor.id),
  note: createFloorMove('notes'),
  dimension: createFloorMove('dimensions'),
};

export function canMoveToFloor({ kind }: ElementRef): boolean {
  return FLOOR_MOVES[kind] !== null;
}

/**
 * Moves `element` to the same plan position on another floor, with its openings and contents.
 * A room is built anew there, and `createdId` identifies it.
 */
export function moveElementToFloor<Kind extends ElementKind>(
  project: Project,
  element: ElementRef<Kind>,
  floorId: string,
): CommandResult {
  const entity = findElement(project, element);
  const floor = findEntity(project, 'floors', floorId);
  if (!entity || !floor) return rejectCommand('elementNotFound');
  if (getElementFloorId(project, element) === floorId) return acceptCommand(project);
  return (
    FLOOR_MOVES[element.kind]?.(project, entity, floor) ??
    rejectCommand('valueOutOfRange', { field: 'floorId' })
  );
}
