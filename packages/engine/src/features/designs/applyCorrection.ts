import { chainCommands } from '../../commands/entities/editResult';
import { rejectInvalidChanges } from '../../commands/entities/validation';
import { syncFaceFinishes } from '../../commands/synchronization/syncFaceFinishes';
import { syncKitchenRuns } from '../../commands/synchronization/syncKitchenRuns';
import { syncMountedObjects } from '../../commands/synchronization/syncMountedObjects';
import { moveObjectsWithWalls } from '../../commands/synchronization/syncObjectPositions';
import { syncRoofs } from '../../commands/synchronization/syncRoofs';
import { syncRooms } from '../../commands/synchronization/syncRooms';
import { isDeepEqual } from '../../foundation/caches/equality';
import { getLabelPosition } from '../../foundation/math/polygon';
import { findExceededLimit } from '../../geometry/building/projectLimits';
import { findRoomAt } from '../../geometry/rooms/roomQueries';
import { type Entity, findEntity, getFloorEntities } from '../../model/queries/entities';
import { findDanglingReference } from '../../model/relations/relations';
import { removeEntities } from '../../model/relations/removeEntities';
import {
  BUILDING_COLLECTION_NAMES,
  type BuildingCollectionName,
  type Project,
} from '../../model/schemas/projectSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { type Correction, isPartOfWall, reconnectWalls } from './reconnectWalls';

/** Returns `entity` with the `corrected` value of each field that still has its `original` value. */
function mergeFields<Entity extends object>(entity: Entity, original: Entity, corrected: Entity): Entity {
  const fields = Object.keys({ ...original, ...corrected }) as (keyof Entity)[];
  return fields
    .filter(
      (field) =>
        !isDeepEqual(corrected[field], original[field]) && isDeepEqual(entity[field], original[field]),
    )
    .reduce((merged, field) => ({ ...merged, [field]: corrected[field] }), entity);
}

/** An added entity needs its floor or wall, and an added floor needs an unused index. */
function canAddEntity(design: Project, name: BuildingCollectionName, entity: { id: string }): boolean {
  const hasUsedIndex = 'index' in entity && design.floors.some(({ index }) => index === entity.index);
  return (
    !hasUsedIndex && !findEntity(design, name, entity.id) && !findDanglingReference(design, name, entity)
  );
}

/** True for a room at a position where `design` drew one of its own, whose name and finishes must stay. */
function isDrawnByDesign(design: Project, { original, corrected }: Correction, id: string): boolean {
  const room = findEntity(corrected, 'rooms', id);
  const designRoom = room && findRoomAt(design, room.floorId, getLabelPosition(room));
  return designRoom !== undefined && !findEntity(original, 'rooms', designRoom.id);
}

/** The entities that refer to a deleted one stay for now, because the correction may give them another owner. */
function mergeCollection(design: Project, name: BuildingCollectionName, correction: Correction): Project {
  const { original, corrected } = correction;
  if (isDeepEqual(original[name], corrected[name])) return design;
  const keptEntities = design[name].flatMap((entity) => {
    const originalEntity = findEntity(original, name, entity.id);
    const correctedEntity = findEntity(corrected, name, entity.id);
    if (!correctedEntity) return isDeepEqual(entity, originalEntity) ? [] : entity;
    return originalEntity ? mergeFields(entity, originalEntity, correctedEntity) : entity;
  });
  const kept = { ...design, [name]: keptEntities };
  const addedEntities = corrected[name].filter(
    (entity) =>
      !findEntity(original, name, entity.id) &&
      canAddEntity(kept, name, entity) &&
      !isDrawnByDesign(kept, correction, entity.id),
  );
  return { ...design, [name]: [...keptEntities, ...addedEntities] };
}

/** Removes what cannot exist without the entities of `design` that `merged` has in none of its collections. */
function removeDependents(design: Project, merged: Project): Project {
  const deletedEntities = BUILDING_COLLECTION_NAMES.flatMap<{ id: string }>((name) => design[name]).filter(
    ({ id }) => !BUILDING_COLLECTION_NAMES.some((name) => findEntity(merged, name, id)),
  );
  return removeEntities(merged, deletedEntities);
}

/** A room that only one of the design and the correction detached would be in both collections. */
function removeDuplicateRooms(project: Project): Project {
  const detachedRooms = project.detachedRooms.filter(({ id }) => !findEntity(project, 'rooms', id));
  return { ...project, detachedRooms };
}

/** A design's own wall takes the corrected fields of the wall that it was split from, or else the floor's height. */
function correctOwnWall(wall: Wall, { original, corrected }: Correction): Wall {
  if (findEntity(original, 'walls', wall.id) ?? findEntity(corrected, 'walls', wall.id)) return wall;
  const parent = getFloorEntities(original.walls, wall.floorId).find((other) => isPartOfWall(wall, other));
  const correctedParent = parent && findEntity(corrected, 'walls', parent.id);
  const { x1, y1, x2, y2 } = wall;
  if (correctedParent) return { ...mergeFields(wall, parent, correctedParent), x1, y1, x2, y2 };
  const [originalHeight, height = wall.height] = [original, corrected].map(
    (home) => findEntity(home, 'floors', wall.floorId)?.height,
  );
  return wall.height === originalHeight && wall.height !== height ? { ...wall, height } : wall;
}

/** Moves the objects and kitchen runs that `design` placed with their walls. The correction has moved all others. */
function moveOwnFurnishings(design: Project, project: Project, { corrected }: Correction): Project {
  const result = chainCommands(
    syncKitchenRuns(design, project),
    (next) => syncMountedObjects(design, next),
    (next) => moveObjectsWithWalls(design, next),
  );
  if (!result.ok) return project;
  const getEntities = <Name extends 'objects' | 'kitchenRuns'>(
    name: Name,
    entities: Entity<Name>[],
  ): Entity<Name>[] =>
    entities.map((entity) =>
      isDeepEqual(entity, findEntity(corrected, name, entity.id))
        ? entity
        : (findEntity(result.project, name, entity.id) ?? entity),
    );
  return {
    ...project,
    objects: getEntities('objects', project.objects),
    kitchenRuns: getEntities('kitchenRuns', project.kitchenRuns),
  };
}

function isStorable(project: Project, previousProject: Project): boolean {
  return (
    new Set(project.floors.map(({ index }) => index)).size === project.floors.length &&
    project.floors.length > 0 &&
    !findExceededLimit(project, previousProject) &&
    !rejectInvalidChanges(previousProject, project)
  );
}

/**
 * Applies `correction` wherever `design` left the home alone. A design that cannot hold the result stays as it is,
 * and the difference counts as work.
 */
export function applyCorrection(design: Project, correction: Correction): Project {
  const merged = BUILDING_COLLECTION_NAMES.reduce(
    (next, name) => mergeCollection(next, name, correction),
    design,
  );
  if (merged === design) return design;
  const walls = merged.walls.map((wall) => correctOwnWall(wall, correction));
  const connected = reconnectWalls(
    design,
    removeDuplicateRooms(removeDependents(design, { ...merged, walls })),
    correction,
  );
  if (!isStorable(connected, design)) return design;
  const withRooms = syncFaceFinishes(design, syncRoofs(syncRooms(connected), design));
  const synchronized = moveOwnFurnishings(design, withRooms, correction);
  return isStorable(synchronized, design) ? synchronized : design;
}
