import { getBounds, getBoundsCenter } from '../../foundation/math/bounds';
import type { Bounds, Point } from '../../foundation/math/point';
import { TOLERANCE } from '../../foundation/math/scalar';
import {
  createReflection,
  createRotation,
  createTranslation,
  type PlanTransform,
} from '../../foundation/math/transform';
import { getVectorLength } from '../../foundation/math/vector';
import { getElementOutline } from '../../geometry/elements/elementQueries';
import {
  ELEMENT_KINDS,
  findElement,
  toElementRefs,
  type ElementKind,
  type ElementRef,
} from '../../model/queries/elementRef';
import { findEntity } from '../../model/queries/entities';
import { createIdMap } from '../../model/relations/idMap';
import { removeEntities } from '../../model/relations/removeEntities';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import { MAX_WALL_THICKNESS } from '../../model/schemas/wallSchema';
import { acceptEdit, chainCommands, rejectCommand, type Edit, type EditResult } from '../entities/editResult';
import { removeRoomDividers } from '../rooms/roomDividers';
import { alignStructure, getStructureFragments, removeStructureWalls } from '../rooms/roomLayoutCommands';
import { defineCommand, type CommandResult } from '../synchronization/defineCommand';
import { removeUnmountedObjects } from '../synchronization/syncMountedObjects';
import { storeRampDirections } from '../terrain/accessRampDirections';
import { ELEMENT_EDITS } from './elementEdits';
import { resolveElementSet, type ElementSet } from './elementSet';
import { detachRoofs } from './roofSetEdits';

/** Clear distance between a set of elements and its duplicate. */
const DUPLICATE_GAP = 0.2;

export function getElementBounds(project: Project, elements: readonly ElementRef[]): Bounds {
  return getBounds(elements.flatMap((element) => getElementOutline(project, element)));
}

function getContents<Kind extends ElementKind>(project: Project, element: ElementRef<Kind>): ElementRef[] {
  const entity = findElement(project, element);
  return (entity && ELEMENT_EDITS[element.kind].getContents?.(project, entity)) ?? [];
}

/** Returns `elements` with their contents, and without the openings that their walls and rooms already carry. */
export function collectElementSet(project: Project, elements: readonly ElementRef[]): ElementSet {
  const set = resolveElementSet(
    project,
    elements.flatMap((element) => [element, ...getContents(project, element)]),
  );
  const fragments = getStructureFragments(project, set, createTranslation([0, 0]));
  const carriedIds = new Set(fragments.flatMap(({ openings }) => openings).map(({ id }) => id));
  return {
    ...set,
    roofs: detachRoofs(project, set),
    openings: set.openings.filter(({ id }) => !carriedIds.has(id)),
  };
}

const applyTransform = defineCommand(
  (project: Project, elements: readonly ElementRef[], requestedTransform: PlanTransform) => {
    if (!elements.every((element) => findElement(project, element))) return rejectCommand('elementNotFound');
    const set = collectElementSet(project, elements);
    if (requestedTransform.isMirrored)
      set.terrainFeatures = storeRampDirections(project, set.terrainFeatures);
    const transform = alignStructure(project, set, requestedTransform);
    if (!transform) return rejectCommand('blockedByRooms');
    if (transform.degrees === 0 && getVectorLength(transform.translation) < TOLERANCE)
      return acceptEdit(project);

    const edits = ELEMENT_KINDS.map(
      (kind): Edit =>
        (next) =>
          ELEMENT_EDITS[kind].transformSet(next, set, transform),
    );
    const result = chainCommands(acceptEdit(project), ...edits);
    return result.ok ? acceptEdit(result.project) : result;
  },
);

function countLocks({ lockedEdgeIndices, lockedSpanLengths }: Room): number {
  return lockedEdgeIndices.length + lockedSpanLengths.length;
}

/** Returns true if moving the rooms among `elements` opened one of them or a named room, or changed a locked length. */
function damagesRoom(project: Project, movedProject: Project, elements: readonly ElementRef[]): boolean {
  const { rooms, walls, dividers } = resolveElementSet(project, elements);
  if (rooms.length === 0 || walls.length + dividers.length > 0) return false;
  return project.rooms.some((room) => {
    const movedRoom = findEntity(movedProject, 'rooms', room.id);
    if (rooms.includes(room)) return !movedRoom || countLocks(movedRoom) < countLocks(room);
    return !movedRoom && Boolean(room.name || room.templateType);
  });
}

/** Moves, rotates or mirrors `elements` as one. An element that another of them carries moves once. */
export function transformElements(
  project: Project,
  elements: readonly ElementRef[],
  transform: PlanTransform,
): CommandResult {
  const result = applyTransform(project, elements, transform);
  return result.ok && damagesRoom(project, result.project, elements)
    ? rejectCommand('blockedByRooms')
    : result;
}

export function moveElement(project: Project, element: ElementRef, delta: Point): CommandResult {
  return transformElements(project, [element], createTranslation(delta));
}

/** Rotates `element` counter-clockwise by `degrees` around `center`, which defaults to the center of its bounds. */
export function rotateElement(
  project: Project,
  element: ElementRef,
  degrees: number,
  center?: Point,
): CommandResult {
  const pivot = center ?? getPivot(project, [element]);
  return transformElements(project, [element], createRotation(degrees, pivot));
}

/** Returns the center of the walls and rooms among `elements`, so that a house turns in place within its garden. */
function getPivot(project: Project, elements: readonly ElementRef[]): Point {
  const structure = elements.filter(({ kind }) => kind === 'wall' || kind === 'room');
  return getBoundsCenter(getElementBounds(project, structure.length > 0 ? structure : elements));
}

/** Rotates `elements` counter-clockwise by `degrees` around their center. */
export function rotateElements(
  project: Project,
  elements: readonly ElementRef[],
  degrees: number,
): CommandResult {
  return transformElements(project, elements, createRotation(degrees, getPivot(project, elements)));
}

/** Exchanges east and west of the center of `elements`. */
export function mirrorElements(project: Project, elements: readonly ElementRef[]): CommandResult {
  return transformElements(project, elements, createReflection(getPivot(project, elements)[0]));
}

function findSingleCopyOffset<Kind extends ElementKind>(
  project: Project,
  element: ElementRef<Kind>,
): Point | undefined {
  const entity = findElement(project, element);
  return entity && ELEMENT_EDITS[element.kind].findCopyOffset?.(project, entity);
}

/** Returns the offset to the east of `elements`, and of all walls if the copy would otherwise cut through rooms. */
function getEastOffset(
  project: Project,
  elements: readonly ElementRef[],
  { walls, rooms }: ElementSet,
): Point {
  const obstacles = toElementRefs('wall', walls.length + rooms.length > 0 ? project.walls : []);
  const { maxX } = getElementBounds(project, [...elements, ...obstacles]);
  const gap = DUPLICATE_GAP + (rooms.length > 0 ? MAX_WALL_THICKNESS : 0);
  return [maxX + gap - getElementBounds(project, elements).minX, 0];
}

/** Adds copies beside `elements`, in the same arrangement. `createdIds` are the copies, in the order of `elements`. */
export const duplicateElements = defineCommand((project: Project, elements: readonly ElementRef[]) => {
  if (!elements.every((element) => findElement(project, element))) return rejectCommand('elementNotFound');
  const set = collectElementSet(project, elements);
  const idMap = createIdMap(project, Object.values(set).flat());
  const singleOffset = elements.length === 1 ? findSingleCopyOffset(project, elements[0]) : undefined;
  const transform = createTranslation(singleOffset ?? getEastOffset(project, elements, set));

  const edits = ELEMENT_KINDS.map(
    (kind): Edit =>
      (next) =>
        ELEMENT_EDITS[kind].copySet?.(next, set, transform, idMap) ?? acceptEdit(next),
  );
  const result = chainCommands(acceptEdit(project), ...edits);
  if (!result.ok) return result;
  const copies = elements.map(({ kind, id }) => ({ kind, id: idMap.get(id) ?? id }));
  // The copy of a wall is missing if it lies inside another wall.
  if (!copies.every((copy) => findElement(result.project, copy))) return rejectCommand('blockedByWalls');
  return acceptEdit(
    result.project,
    copies.map(({ id }) => id),
  );
});

function removeElement<Kind extends ElementKind>(project: Project, element: ElementRef<Kind>): EditResult {
  const entity = findElement(project, element);
  if (!entity) return rejectCommand('elementNotFound');
  return chainCommands(
    ELEMENT_EDITS[element.kind].removeEntity?.(project, entity, element) ??
      acceptEdit(removeEntities(project, [entity])),
    (next) => acceptEdit(removeUnmountedObjects(project, next)),
  );
}

export const deleteElement = defineCommand(removeElement<ElementKind>);

/** Deletes `elements` with their contents. Other rooms keep the walls and dividers that they share with a deleted room. */
export const deleteElements = defineCommand((project: Project, elements: readonly ElementRef[]) => {
  if (elements.length === 1) return removeElement(project, elements[0]);
  if (!elements.every((element) => findElement(project, element))) return rejectCommand('elementNotFound');
  const set = collectElementSet(project, elements);
  const result = chainCommands(removeRoomDividers(project, set), (next) => removeStructureWalls(next, set));
  if (!result.ok) return result;
  return acceptEdit(
    removeUnmountedObjects(project, removeEntities(result.project, Object.values(set).flat())),
  );
});
