import * as engine from '@atrio/engine';
import type { ElementKind, Opening, PlacedObject, Project, Room, Wall } from '@atrio/engine';

import { includesId, LENGTH_TOLERANCE, type AppliedEdit, type EditInvariants } from './appliedEdit';
import { getCenter, getWallsBehind } from './measurements';

interface TrackedKind<Item> {
  kind: ElementKind;
  getItems: (project: Project) => Item[];
  /** Identifies an item that the edit rebuilt with a new id. */
  getLabel: (item: Item) => string;
  /** Returns true if the item is deleted together with one of the edit's `deletedElements`. */
  hasDeletedHost: (edit: AppliedEdit, item: Item) => boolean;
}

function checkIdentities<Item extends { id: string }>(
  edit: AppliedEdit,
  { kind, getItems, getLabel, hasDeletedHost }: TrackedKind<Item>,
): string[] {
  const [items, editedItems] = [edit.project, edit.editedProject].map(getItems);
  const [ids, editedIds] = [items, editedItems].map((list) => new Set(list.map(({ id }) => id)));
  const newLabels = editedItems.filter(({ id }) => !ids.has(id)).map(getLabel);
  const violations = editedIds.size < editedItems.length ? ['an id occurs twice'] : [];
  for (const item of items.filter(({ id }) => !editedIds.has(id))) {
    const label = getLabel(item);
    if (newLabels.includes(label)) newLabels.splice(newLabels.indexOf(label), 1);
    else if (!includesId(edit.deletedElements, item.id) && !hasDeletedHost(edit, item))
      violations.push(`${label} disappeared`);
  }
  return edit.command.addedKinds?.includes(kind)
    ? violations
    : [...violations, ...newLabels.map((label) => `${label} appeared`)];
}

/** Returns true if `wall` is part of a deleted wall or curve, or bounds a deleted room. */
function isWallDeleted({ project, deletedElements }: AppliedEdit, wall: Wall): boolean {
  const { left, right } = engine.findWallGeometry(project, wall.id)!;
  return (
    engine.getWallRun(project, wall).some(({ id }) => includesId(deletedElements, id)) ||
    [...left, ...right].some(({ roomId }) => includesId(deletedElements, roomId))
  );
}

function isOnDeletedRoof(
  { project, deletedElements }: AppliedEdit,
  floorId: string,
  position: engine.Point,
): boolean {
  return engine
    .getFloorEntities(project.roofs, floorId)
    .some(
      (roof) =>
        includesId(deletedElements, roof.id) &&
        engine.isPointInAnyRegion(position, engine.getRoofGeometry(project, roof).regions),
    );
}

const ROOF_OPENINGS: TrackedKind<engine.RoofOpening> = {
  kind: 'roofOpening',
  getItems: ({ roofOpenings }) => roofOpenings,
  getLabel: ({ styleId }) => styleId,
  hasDeletedHost: (edit, { floorId, position }) => isOnDeletedRoof(edit, floorId, position),
};

const OPENINGS: TrackedKind<Opening> = {
  kind: 'opening',
  getItems: ({ openings }) => openings,
  getLabel: ({ styleId }) => styleId,
  hasDeletedHost: (edit, { wallId }) =>
    isWallDeleted(edit, engine.findEntity(edit.project, 'walls', wallId)!),
};

const OBJECTS: TrackedKind<PlacedObject> = {
  kind: 'object',
  getItems: ({ objects }) => objects,
  getLabel: ({ catalogId }) => catalogId,
  hasDeletedHost: (edit, object) => {
    const { project, deletedElements } = edit;
    const host = engine.findCarrier(project, object) ?? object;
    return (
      [object, host].some((item) =>
        includesId(deletedElements, engine.findRoomAt(project, item.floorId, getCenter(item))?.id),
      ) ||
      (engine.getMountingType(host.catalogId) === 'roof' &&
        isOnDeletedRoof(edit, host.floorId, getCenter(host))) ||
      (engine.getMountingType(host.catalogId) === 'wall' &&
        getWallsBehind(project, host, LENGTH_TOLERANCE).some((wall) => isWallDeleted(edit, wall)))
    );
  },
};

/** A room whose walls were opened is detached, and returns when they close again. */
const NAMED_ROOMS: TrackedKind<Room> = {
  kind: 'room',
  getItems: ({ rooms, detachedRooms }) => [...rooms, ...detachedRooms].filter(({ name }) => name !== ''),
  getLabel: ({ name }) => name,
  hasDeletedHost: ({ editedProject }, { floorId }) => !includesId(editedProject.floors, floorId),
};

export const IDENTITY_INVARIANTS: EditInvariants = {
  'openings are neither lost nor duplicated': (edit) => checkIdentities(edit, OPENINGS),
  'roof windows and dormers are neither lost nor duplicated': (edit) => checkIdentities(edit, ROOF_OPENINGS),
  'objects are neither lost nor duplicated': (edit) => checkIdentities(edit, OBJECTS),
  'named rooms are neither lost nor duplicated': (edit) => checkIdentities(edit, NAMED_ROOMS),
};
