import { findCatalogItem } from '@atrio/catalog';
import * as engine from '@atrio/engine';
import type { ElementRef, PlacedObject, Project, Room } from '@atrio/engine';

import type { CommandContext } from '../arbitraries/command-areas/commandDefinition';
import { COMMANDS } from '../arbitraries/commands';

/** An accepted command with its input. `project` is the project before it. */
interface AppliedEdit extends CommandContext {
  commandName: string;
  editedProject: Project;
}

/** Returns a description of each violation. */
type EditInvariant = (edit: AppliedEdit) => string[];

const LENGTH_TOLERANCE = 0.005;
const AREA_TOLERANCE = 0.02;
const MIN_FLOATING_GAP = 0.15;
const MIN_WALL_PENETRATION = 0.07;
const RELATIVE_QUANTITY_TOLERANCE = 0.001;

function getMovedElements(edit: AppliedEdit): ElementRef[] {
  return COMMANDS[edit.commandName].getMovedElements?.(edit) ?? [];
}

/** Returns the versions before and after an edit of the entities that exist in both. */
function pairEntities<Item extends { id: string }>(items: Item[], editedItems: Item[]): [Item, Item][] {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return editedItems.flatMap((editedItem): [Item, Item][] => {
    const item = itemsById.get(editedItem.id);
    return item ? [[item, editedItem]] : [];
  });
}

function createCountInvariant(
  getCount: (project: Project) => number,
  kind: engine.ElementKind,
): EditInvariant {
  return ({ commandName, project, editedProject }) => {
    const change = getCount(editedProject) - getCount(project);
    const { addedKinds = [], getDeletedElements } = COMMANDS[commandName];
    // A room template replaces the unedited template furniture of its neighbors.
    const mayRemove = getDeletedElements || (kind === 'object' && commandName === 'addRoomTemplate');
    const isAllowed = change === 0 || (change > 0 ? addedKinds.includes(kind) : mayRemove);
    return isAllowed ? [] : [`the count changed by ${change}`];
  };
}

/** A room whose walls were opened is detached, and returns when they close again. */
function countNamedRooms({ rooms, detachedRooms }: Project): number {
  return [...rooms, ...detachedRooms].filter(({ name }) => name !== '').length;
}

function getLockedLengths({ polygon, lockedEdgeIndices }: Room): number[] {
  const edges = engine.getPolygonEdges(polygon);
  return lockedEdgeIndices.map((index) => engine.getDistance(...edges[index]));
}

function checkLockedLengths(edit: AppliedEdit): string[] {
  const { commandName, project, editedProject, roomId } = edit;
  const [movedElement, ...otherElements] = getMovedElements(edit);
  const mustKeepLocks = ({ id }: Room): boolean =>
    COMMANDS[commandName].keepsLockedLengths || (id === movedElement?.id && otherElements.length === 0);
  return pairEntities(project.rooms, editedProject.rooms)
    .filter(([room]) => mustKeepLocks(room) && !(commandName === 'setRoomEdgeLength' && room.id === roomId))
    .flatMap(([room, editedRoom]) =>
      getLockedLengths(room)
        .filter((length) =>
          getLockedLengths(editedRoom).every((other) => Math.abs(other - length) > LENGTH_TOLERANCE),
        )
        .map((length) => `room "${room.name}" lost its locked length of ${length} m`),
    );
}

/** Returns the bounds of the walls and dividers of a floor that the edit added, removed or changed. */
function getEditedBounds({ project, editedProject }: AppliedEdit, floorId: string): engine.Bounds[] {
  const [edges, editedEdges] = [project, editedProject].map(
    ({ walls, dividers }) => new Set([...walls, ...dividers]),
  );
  return [...edges, ...editedEdges]
    .filter((edge) => edge.floorId === floorId && edges.has(edge) !== editedEdges.has(edge))
    .map((edge) =>
      engine.expandBounds(
        engine.getBounds(engine.getWallSegment(edge)),
        'thickness' in edge ? Number(edge.thickness) : LENGTH_TOLERANCE,
      ),
    );
}

function checkUntouchedRooms(edit: AppliedEdit): string[] {
  return edit.project.rooms
    .filter((room) => {
      const editedRoom = engine.findEntity(edit.editedProject, 'rooms', room.id);
      if (editedRoom === room) return false;
      const differences = editedRoom
        ? [...engine.subtractShapes([room], [editedRoom]), ...engine.subtractShapes([editedRoom], [room])]
        : [room];
      return engine.sumBy(differences, engine.getRegionArea) > AREA_TOLERANCE;
    })
    .filter(({ floorId, polygon }) =>
      getEditedBounds(edit, floorId).every(
        (bounds) => !engine.doBoundsIntersect(bounds, engine.getBounds(polygon)),
      ),
    )
    .map(({ name }) => `room "${name}" changed its shape`);
}

function isFlushWithWall(project: Project, object: PlacedObject): boolean {
  const pose = engine.snapObjectToWall(project, object, LENGTH_TOLERANCE)?.pose;
  if (!pose) return false;
  const distances = [
    engine.getDistance([pose.x, pose.y], [object.x, object.y]),
    engine.getDistance(engine.getUnitVector(pose.rotation), engine.getUnitVector(object.rotation)),
  ];
  return Math.max(...distances) < LENGTH_TOLERANCE;
}

function isOnWall(project: Project, object: PlacedObject, maxGap: number): boolean {
  const backCenter = engine.offsetPoint(
    [object.x, object.y],
    engine.getUnitVector(object.rotation + 90),
    engine.getObjectSize(object).depth / 2,
  );
  return engine.findWallAt(project, object.floorId, backCenter, maxGap) !== undefined;
}

/** Returns the wall-mounted objects that were on a wall before the edit and are farther than `maxGap` from any after it. */
function getUnmountedObjects({ project, editedProject }: AppliedEdit, maxGap: number): PlacedObject[] {
  return pairEntities(project.objects, editedProject.objects)
    .filter(([object]) => engine.getMountingType(object.catalogId) === 'wall')
    .filter(
      ([object, editedObject]) =>
        isFlushWithWall(project, object) && !isOnWall(editedProject, editedObject, maxGap),
    )
    .map(([, editedObject]) => editedObject);
}

function checkMountedObjects(edit: AppliedEdit): string[] {
  const movedIds = getMovedElements(edit).map(({ id }) => id);
  return getUnmountedObjects(edit, 2 * LENGTH_TOLERANCE)
    .filter(({ id }) => !movedIds.includes(id))
    .map(({ catalogId }) => `${catalogId} did not follow its wall`);
}

function checkRamps({ project, editedProject }: AppliedEdit): string[] {
  return pairEntities(project.ramps, editedProject.ramps)
    .filter(([ramp, editedRamp]) => {
      const { toFloor } = engine.getRampGeometry(project, ramp);
      const editedFloor = engine.getRampGeometry(editedProject, editedRamp).toFloor;
      return toFloor && ramp.floorId === editedRamp.floorId && editedFloor?.id !== toFloor.id;
    })
    .map(([{ id }]) => `ramp ${id} no longer reaches its floor`);
}

function findStairRoomId(project: Project, { id, floorId }: engine.Stair): string | undefined {
  const bounds = engine.getBounds(engine.getElementOutline(project, { kind: 'stair', id }));
  return engine.findRoomAt(project, floorId, engine.getBoundsCenter(bounds))?.id;
}

function checkStairs(edit: AppliedEdit): string[] {
  const { project, editedProject, commandName } = edit;
  if (commandName === 'moveElementToFloor') return [];
  return pairEntities(project.stairs, editedProject.stairs)
    .filter(([stair]) => getMovedElements(edit).some(({ id }) => id === findStairRoomId(project, stair)))
    .filter(([, editedStair]) => findStairRoomId(editedProject, editedStair) === undefined)
    .map(([{ id }]) => `stair ${id} did not follow its room`);
}

function checkReportedOpenings({ editedProject }: AppliedEdit): string[] {
  return editedProject.openings
    .filter((opening) => {
      const { wallId, offset, width, sill, height } = engine.getBuiltOpening(editedProject, opening);
      const storedWall = engine.findEntity(editedProject, 'walls', wallId)!;
      const wall = engine.getOpeningHost(editedProject, { offset, width, sill, height }, storedWall);
      return (
        Math.max(offset + width - engine.getWallLength(wall), sill + height - wall.height) > LENGTH_TOLERANCE
      );
    })
    .filter(({ id }) => !isReported(editedProject, id))
    .map(({ styleId }) => `${styleId} exceeds its wall without an issue`);
}

function isReported(project: Project, id: string): boolean {
  return engine
    .reviewProject(project)
    .some((issue) => issue.elementId === id || issue.relatedElementId === id);
}

/** Returns true if the center of a solid, standing object is deep inside a wall. */
function isInsideWall(project: Project, { catalogId, floorId, x, y, z }: PlacedObject): boolean {
  const { mounting, traits } = findCatalogItem(catalogId)!;
  if (
    mounting.type !== 'floor' ||
    traits.obstacle !== 'body' ||
    traits.isBuiltIn ||
    engine.isFloorCovering(catalogId)
  )
    return false;
  const wall = engine.findWallAt(project, floorId, [x, y], 0);
  if (!wall || z < 0 || z + MIN_WALL_PENETRATION > wall.height) return false;
  const [distance, leftOffset] = engine.toWallCoordinates(wall, [x, y]);
  const depths = [distance, engine.getWallLength(wall) - distance, wall.thickness / 2 - Math.abs(leftOffset)];
  const isInOpening = engine
    .getWallOpenings(project, wall.id)
    .some(({ offset, width }) => distance > offset && distance < offset + width);
  return Math.min(...depths) > MIN_WALL_PENETRATION && !isInOpening;
}

function checkReportedObjects({ project, editedProject }: AppliedEdit): string[] {
  return pairEntities(project.objects, editedProject.objects)
    .filter(
      ([object, editedObject]) => isInsideWall(editedProject, editedObject) && !isInsideWall(project, object),
    )
    .filter(([{ id }]) => !isReported(editedProject, id))
    .map(([{ catalogId }]) => `${catalogId} is inside a wall without an issue`);
}

function checkReportedFloatingObjects(edit: AppliedEdit): string[] {
  return getUnmountedObjects(edit, MIN_FLOATING_GAP)
    .filter(({ id }) => !isReported(edit.editedProject, id))
    .map(({ catalogId }) => `${catalogId} is in mid-air without an issue`);
}

function getQuantities(project: Project): Map<string, number> {
  return new Map(engine.computeBom(project).map(({ key, quantity }) => [key, quantity]));
}

function checkQuantities({ editedProject, degrees, start }: AppliedEdit): string[] {
  const elements = editedProject.floors.flatMap(({ id }) => engine.getFloorElements(editedProject, id));
  const result = engine.transformElements(editedProject, elements, engine.createRotation(degrees, start));
  if (!result.ok) return [`rotating the house was rejected with ${result.error.code}`];
  const [quantities, rotatedQuantities] = [editedProject, result.project].map(getQuantities);
  return [...new Set([...quantities.keys(), ...rotatedQuantities.keys()])].flatMap((key) => {
    const [expected, actual] = [quantities.get(key) ?? 0, rotatedQuantities.get(key) ?? 0];
    const isEqual = Math.abs(actual - expected) <= AREA_TOLERANCE + RELATIVE_QUANTITY_TOLERANCE * expected;
    return isEqual
      ? []
      : `${key} is ${actual} instead of ${expected} after rotating the house by ${degrees}°`;
  });
}

/** What must hold after every accepted command. */
export const EDIT_INVARIANTS: Record<string, EditInvariant> = {
  'openings are neither lost nor duplicated': createCountInvariant(
    ({ openings }) => openings.length,
    'opening',
  ),
  'objects are neither lost nor duplicated': createCountInvariant(({ objects }) => objects.length, 'object'),
  'named rooms are neither lost nor duplicated': createCountInvariant(countNamedRooms, 'room'),
  'locked lengths hold': checkLockedLengths,
  'untouched rooms keep their shape': checkUntouchedRooms,
  'mounted objects follow their walls': checkMountedObjects,
  'ramps follow their floors': checkRamps,
  'stairs follow their rooms': checkStairs,
  'openings that exceed their walls are reported': checkReportedOpenings,
  'objects inside walls are reported': checkReportedObjects,
  'floating objects are reported': checkReportedFloatingObjects,
  'quantities are independent of the position and rotation of the house': checkQuantities,
};
