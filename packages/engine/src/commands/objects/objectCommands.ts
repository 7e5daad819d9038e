import type { Point } from '../../foundation/math/point';
import {
  getDistance,
  getUnitVector,
  offsetPoint,
  roundPoint,
  scaleVector,
} from '../../foundation/math/vector';
import { getCarriedPoses, isAgainstWall } from '../../geometry/object-placement/carriedObjects';
import { snapObjectToWall } from '../../geometry/object-placement/objectSnapping';
import {
  getRestingHeight,
  RESTING_TOLERANCE,
  type ObjectDraft,
} from '../../geometry/object-placement/objectSupport';
import {
  getAxisScale,
  getFrontDirection,
  getObjectSize,
  type ObjectSize,
} from '../../geometry/objects/objectGeometry';
import { findRoomAt } from '../../geometry/rooms/roomQueries';
import { findEntity, getFloorEntities, type EntityChanges } from '../../model/queries/entities';
import { removeEntities } from '../../model/relations/removeEntities';
import {
  MAX_OBJECT_SCALE,
  MIN_OBJECT_SCALE,
  type PlacedObject,
} from '../../model/schemas/placedObjectSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { acceptEdit, rejectCommand } from '../entities/editResult';
import { addEntity, updateEntities } from '../entities/entityWriters';
import { defineCommand, type CommandResult } from '../synchronization/defineCommand';

export type ObjectChanges = EntityChanges<'objects'>;

export interface ObjectInput extends Partial<ObjectDraft> {
  floorId: string;
  catalogId: string;
  x: number;
  y: number;
  /** Dimensions in meters that replace the item's own. */
  size?: Partial<ObjectSize>;
  /** Puts the back of an item that snaps to walls against a wall within this many meters. */
  snapTolerance?: number;
}

/** Clear distance between a freestanding object and its duplicate. */
const DUPLICATE_GAP = 0.2;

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
    const snap = snapTolerance === undefined ? null : snapObjectToWall(project, draft, snapTolerance);
    return addEntity(project, 'objects', snap ? resolveHeight({ ...draft, ...snap.pose }) : draft);
  },
);

/** Changes an object. It stays on what is under it unless `changes` sets `z`, and it carries what is on its tabletop. */
export const updateObject = defineCommand((project: Project, objectId: string, changes: ObjectChanges) => {
  const object = findEntity(project, 'objects', objectId);
  if (!object) return rejectCommand('elementNotFound');
  const changesById = new Map<string, ObjectChanges>([
    [objectId, changes],
    ...getCarriedPoses(project, object, { ...object, ...changes }),
  ]);
  return updateEntities(project, 'objects', changesById);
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
export function replaceObject(project: Project, objectId: string, catalogId: string): CommandResult {
  const object = findEntity(project, 'objects', objectId);
  if (!object) return rejectCommand('elementNotFound');
  const changes: ObjectChanges = { catalogId, scale: 1, axisScale: [1, 1, 1], materialId: undefined };
  const objects = project.objects.filter((other) => other !== object);
  const z = getRestingHeight({ ...project, objects }, { ...object, ...changes });
  return reshapeObject(project, object, { ...changes, z });
}

/** Applies `changes` that alter the size of `object`, and keeps its back against its wall. */
function reshapeObject(project: Project, object: PlacedObject, changes: ObjectChanges): CommandResult {
  const depthChange = getObjectSize({ ...object, ...changes }).depth - getObjectSize(object).depth;
  const frontShift = isAgainstAnyWall(project, object) ? depthChange / 2 : 0;
  const [x, y] = roundPoint(offsetPoint([object.x, object.y], getFrontDirection(object), frontShift));
  return updateObject(project, object.id, { ...changes, x, y });
}

function isAgainstAnyWall(project: Project, object: PlacedObject): boolean {
  return getFloorEntities(project.walls, object.floorId).some((wall) => isAgainstWall(object, wall));
}

function hasCopyAt(project: Project, { floorId, catalogId }: PlacedObject, position: Point): boolean {
  return getFloorEntities(project.objects, floorId).some(
    (other) => other.catalogId === catalogId && getDistance([other.x, other.y], position) < RESTING_TOLERANCE,
  );
}

/** Returns the offset to a free side of an object, in the same room. Copies along a wall form a gapless run. */
export function findObjectCopyOffset(project: Project, object: PlacedObject): Point {
  const center: Point = [object.x, object.y];
  const { width, depth } = getObjectSize(object);
  const sideGap = isAgainstAnyWall(project, object) ? 0 : DUPLICATE_GAP;
  const [right, ...alternatives] = [
    { direction: getUnitVector(object.rotation), distance: width + sideGap },
    { direction: getUnitVector(object.rotation + 180), distance: width + sideGap },
    { direction: getFrontDirection(object), distance: depth + DUPLICATE_GAP },
  ];
  const room = findRoomAt(project, object.floorId, center);
  const { direction, distance } =
    [right, ...alternatives].find((side) => {
      const position = offsetPoint(center, side.direction, side.distance);
      const farEdge = offsetPoint(position, side.direction, side.distance / 2 - RESTING_TOLERANCE);
      return findRoomAt(project, object.floorId, farEdge) === room && !hasCopyAt(project, object, position);
    }) ?? right;

  return scaleVector(direction, distance);
}

export const removeObjects = defineCommand((project: Project, objects: PlacedObject[]) =>
  acceptEdit(removeEntities(project, objects)),
);
