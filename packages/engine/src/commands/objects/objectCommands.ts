import { isDeepEqual } from '../../foundation/caches/equality';
import { transformPoint, type PlanTransform } from '../../foundation/math/transform';
import { offsetPoint, roundPoint, subtractVectors } from '../../foundation/math/vector';
import { getCarriedPoses } from '../../geometry/object-placement/carriedObjects';
import { findFreePlacement, findPlacement } from '../../geometry/object-placement/findPlacement';
import { findHostWall } from '../../geometry/object-placement/hostWalls';
import { snapObjectToWall } from '../../geometry/object-placement/objectSnapping';
import { getRestingHeight, type ObjectDraft } from '../../geometry/object-placement/objectSupport';
import {
  getAxisScale,
  getFrontDirection,
  getObjectSize,
  type ObjectSize,
} from '../../geometry/objects/objectGeometry';
import { getObjectVolume, getPosition } from '../../geometry/objects/volume';
import { findEntity, type EntityChanges } from '../../model/queries/entities';
import { removeEntities } from '../../model/relations/removeEntities';
import {
  MAX_OBJECT_SCALE,
  MIN_OBJECT_SCALE,
  type PlacedObject,
} from '../../model/schemas/placedObjectSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { acceptEdit, chainCommands, rejectCommand, type EditResult } from '../entities/editResult';
import { transformEntity } from '../entities/entityTransforms';
import { addEntity, updateEntities, updateEntity } from '../entities/entityWriters';
import { defineCommand, type CommandResult } from '../synchronization/defineCommand';
import { transformObjects } from './objectSetEdits';

export type ObjectChanges = EntityChanges<'objects'>;

export interface ObjectInput extends Partial<ObjectDraft> {
  floorId: string;
  catalogId: string;
  x: number;
  y: number;
  /** Dimensions in meters that replace the item's own. */
  size?: Partial<ObjectSize>;
  /**
   * Places the object as a user does: against a wall within this many meters, and in the nearest free space.
   * Without it, the pose is exact.
   */
  snapTolerance?: number;
}

/** Adds an object. Without `z` it stands on what is under it, or hangs at its wall or ceiling height. */
export const addObject = defineCommand(
  (project: Project, { size = {}, snapTolerance, ...fields }: ObjectInput) => {
    if (!findEntity(project, 'floors', fields.floorId)) return rejectCommand('elementNotFound');
    const { rotation = 0, scale = 1, axisScale = [1, 1, 1] } = fields;
    const unsized: ObjectDraft = { ...fields, z: 0, rotation, scale, axisScale };
    const resolveHeight = (object: ObjectDraft): ObjectDraft => ({
      ...object,
      z: fields.z ?? getRestingHeight(project, object),
    });
    const draft = resolveHeight({ ...unsized, axisScale: getAxisScale(unsized, size) });
    if (snapTolerance === undefined) return addEntity(project, 'objects', draft);
    const snapped = resolveHeight({ ...draft, ...snapObjectToWall(project, draft, snapTolerance)?.pose });
    const pose = findFreePlacement(project, snapped);
    return addEntity(project, 'objects', resolveHeight({ ...snapped, ...pose }));
  },
);

/** Returns `changes` with the pose that the placement rule gives, or undefined if they make `object` too large for its room. */
export function resolveObjectChanges(
  project: Project,
  object: PlacedObject,
  changes: ObjectChanges,
): ObjectChanges | undefined {
  const changedObject = { ...object, ...changes };
  if (isDeepEqual(getObjectVolume(changedObject), getObjectVolume(object))) return changes;
  const pose = findPlacement(project, changedObject);
  // An object that fits nowhere already must stay editable, so that it can be moved out or made smaller.
  return pose || !findPlacement(project, object) ? { ...changes, ...pose } : undefined;
}

/**
 * Changes an object by the placement rule. It stays on what is under it unless `changes` sets `z`, and it carries what
 * is on its tabletop.
 */
function changeObject(project: Project, objectId: string, changes: ObjectChanges): EditResult {
  const object = findEntity(project, 'objects', objectId);
  const validated = updateEntity(project, 'objects', objectId, changes);
  if (!object || !validated.ok || validated.project === project) return validated;
  const resolvedChanges = resolveObjectChanges(project, object, changes);
  if (!resolvedChanges) return rejectCommand('objectDoesNotFit');
  const changesById = new Map<string, ObjectChanges>([
    [objectId, { ...resolvedChanges, isCustomized: true }],
    ...getCarriedPoses(project, object, { ...object, ...resolvedChanges }),
  ]);
  return updateEntities(project, 'objects', changesById);
}

export const updateObject = defineCommand(changeObject);

/** Moves `objects` without other elements. One follows the placement rule, and several keep their arrangement. */
export function rearrangeObjects(
  project: Project,
  objects: PlacedObject[],
  transform: PlanTransform,
): EditResult {
  if (objects.length === 1)
    return changeObject(project, objects[0].id, transformEntity('objects', objects[0], transform));
  return transformObjects(
    project,
    objects.map((object) => ({ ...object, isCustomized: true })),
    transform,
  );
}

/** Exchanges the left and right of an object and of the arrangement on its tabletop. */
export const mirrorObject = defineCommand((project: Project, objectId: string) => {
  const object = findEntity(project, 'objects', objectId);
  if (!object) return rejectCommand('elementNotFound');
  const center = getPosition(object);
  const reflection: PlanTransform = {
    isMirrored: true,
    degrees: 2 * object.rotation + 180,
    translation: [0, 0],
  };
  const translation = subtractVectors(center, transformPoint(center, reflection));
  return chainCommands(transformObjects(project, [object], { ...reflection, translation }), (next) =>
    updateEntity(next, 'objects', objectId, { isCustomized: true }),
  );
});

interface ObjectResize {
  dimension: keyof ObjectSize;
  /** In meters. */
  length: number;
  keepsProportions: boolean;
}

/** Sets one dimension of an object. An object that stands against a wall stays against it. */
export function resizeObject(
  project: Project,
  objectId: string,
  { dimension, length, keepsProportions }: ObjectResize,
): CommandResult {
  const object = findEntity(project, 'objects', objectId);
  if (!object) return rejectCommand('elementNotFound');
  const unitLength = getObjectSize(
    keepsProportions ? { ...object, scale: 1 } : { ...object, axisScale: [1, 1, 1] },
  )[dimension];
  const range = { min: unitLength * MIN_OBJECT_SCALE, max: unitLength * MAX_OBJECT_SCALE };
  if (length < range.min || length > range.max)
    return rejectCommand('valueOutOfRange', { field: dimension, ...range });

  const changes = keepsProportions
    ? { scale: length / unitLength }
    : { axisScale: getAxisScale(object, { [dimension]: length }) };
  return reshapeObject(project, object, changes);
}

export function resetObjectSize(project: Project, objectId: string): CommandResult {
  const object = findEntity(project, 'objects', objectId);
  return object
    ? reshapeObject(project, object, { scale: 1, axisScale: [1, 1, 1] })
    : rejectCommand('elementNotFound');
}

/** Puts another catalog item, at its own size and in its own material, in the position of an object. */
export function replaceObject(
  project: Project,
  objectId: string,
  catalogId: string,
  name?: string,
): CommandResult {
  const object = findEntity(project, 'objects', objectId);
  if (!object) return rejectCommand('elementNotFound');
  const changes: ObjectChanges = {
    catalogId,
    scale: 1,
    axisScale: [1, 1, 1],
    materialId: undefined,
    isOwned: undefined,
    name,
  };
  const objects = project.objects.filter((other) => other !== object);
  const z = getRestingHeight({ ...project, objects }, { ...object, ...changes });
  return reshapeObject(project, object, { ...changes, z });
}

/** Applies `changes` that alter the size of `object`, and keeps its back against its wall. */
function reshapeObject(project: Project, object: PlacedObject, changes: ObjectChanges): CommandResult {
  const depthChange = getObjectSize({ ...object, ...changes }).depth - getObjectSize(object).depth;
  const frontShift = findHostWall(project, object) ? depthChange / 2 : 0;
  const [x, y] = roundPoint(offsetPoint([object.x, object.y], getFrontDirection(object), frontShift));
  return updateObject(project, object.id, { ...changes, x, y });
}

export const removeObjects = defineCommand((project: Project, objects: PlacedObject[]) =>
  acceptEdit(removeEntities(project, objects)),
);
