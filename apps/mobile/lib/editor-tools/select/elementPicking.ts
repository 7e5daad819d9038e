import { getLabelBounds } from '@atrio/drawing';
import {
  type ElementKind,
  type ElementRef,
  findElementAt,
  findElementsAt,
  findEntity,
  findStretchIndex,
  findWallCurve,
  getDistance,
  getElementOutline,
  getFloorGeometry,
  getMountingType,
  getPolygonDistance,
  isAreaElement,
  isPointInBounds,
  isPointInRegion,
  type Point,
  type Project,
  selectKitchenUnit,
} from '@atrio/engine';

import type { EditorContext } from '../editorTool';
import { getTouchRadius } from '../touchTarget';
import { findAnnotationAt } from './annotationPicking';

/** Share of the touch radius within which a tap is directly on an element. */
const DIRECT_HIT_RATIO = 0.25;
/** These remain draggable from inside the selected room. */
const ROOM_BOUNDARY_KINDS: ElementKind[] = ['wall', 'divider', 'opening'];

function isCeilingItem(project: Project, { kind, id }: ElementRef): boolean {
  const object = kind === 'object' ? findEntity(project, 'objects', id) : undefined;
  return object !== undefined && getMountingType(object.catalogId) === 'ceiling';
}

/** Returns the element under `point`. At the center of a room, where its lamp hangs, it ignores ceiling items. */
function findPointedElement(point: Point, context: EditorContext): ElementRef | null {
  const { project, floorId } = context;
  const annotation = findAnnotationAt(point, context);
  if (annotation) return annotation;
  const touchRadius = getTouchRadius(context);
  const centeredRoom = getFloorGeometry(project, floorId).rooms.find(
    ({ room, labelPosition }) =>
      getDistance(labelPosition, point) <= touchRadius && isPointInRegion(point, room),
  )?.room;
  const isCandidate = (element: ElementRef): boolean => !centeredRoom || !isCeilingItem(project, element);
  const directHit = findElementAt(project, floorId, point, DIRECT_HIT_RATIO * touchRadius, isCandidate);
  // The touch targets of its walls can cover all of a small room, so a room keeps its center.
  if (directHit && directHit.id === centeredRoom?.id) return directHit;
  const nearHit = findElementAt(project, floorId, point, touchRadius, isCandidate);
  // The touch targets of furniture overlap each other and cover most of a room, so the direct hit decides.
  const involvesFurniture = [directHit, nearHit].some(
    (hit) => hit?.kind === 'object' || hit?.kind === 'kitchenRun',
  );
  return involvesFurniture ? (directHit ?? nearHit) : nearHit;
}

/** Returns the curve of a chord, or the stretch of a wall at `point` followed by the whole wall. */
function getWallParts(project: Project, element: ElementRef, point: Point): ElementRef[] {
  const curve = findWallCurve(project, element.id);
  if (curve) return [{ kind: 'wall', id: curve.chords[0].id }];
  const wall = findEntity(project, 'walls', element.id);
  const stretchIndex = wall && findStretchIndex(project, wall, point);
  return stretchIndex === undefined ? [element] : [{ ...element, stretchIndex }, element];
}

function isSameElement(element: ElementRef, other: ElementRef | null): boolean {
  return (
    element.id === other?.id &&
    element.stretchIndex === other.stretchIndex &&
    element.unitPosition?.join() === other.unitPosition?.join()
  );
}

/** Returns the elements at `point` by descending priority. A room's label stands for the room, which furniture may cover. */
export function getTapCandidates(point: Point, context: EditorContext): ElementRef[] {
  const { project, floorId, roomLabels } = context;
  const labeledRoomId = roomLabels.find((label) => isPointInBounds(point, getLabelBounds(label)))?.elementId;
  const elements: (ElementRef | null)[] = [
    labeledRoomId ? { kind: 'room', id: labeledRoomId } : null,
    findPointedElement(point, context),
    ...findElementsAt(project, floorId, point, DIRECT_HIT_RATIO * getTouchRadius(context)),
  ];
  return elements
    .filter((element) => element !== null)
    .flatMap((element) =>
      element.kind === 'wall'
        ? getWallParts(project, element, point)
        : selectKitchenUnit(project, element, point),
    )
    .filter((element, index, all) => all.findIndex((other) => isSameElement(element, other)) === index);
}

/**
 * Returns the first of `candidates`, or the one after `selection` for a repeated tap. A tap is repeated if its first
 * candidate is `selection` or `previousCandidate`, the first candidate of the previous tap.
 */
export function chooseTapCandidate(
  candidates: ElementRef[],
  selection: ElementRef | null,
  previousCandidate: ElementRef | null,
): ElementRef | null {
  if (candidates.length === 0) return null;
  if ([selection, previousCandidate].some((element) => isSameElement(candidates[0], element))) {
    const selectedIndex = candidates.findIndex((candidate) => isSameElement(candidate, selection));
    return candidates[(selectedIndex + 1) % candidates.length];
  }
  // A selected roof is drawn from above and hides what lies beneath it.
  const roof = selection?.kind === 'roof' ? candidates.find(({ kind }) => kind === 'roof') : undefined;
  return roof ?? candidates[0];
}

export function findDraggedElement(point: Point, context: EditorContext): ElementRef | null {
  const { project, selection } = context;
  const distance = selection ? getPolygonDistance(point, getElementOutline(project, selection)) : Infinity;
  const isOnSelection = distance <= getTouchRadius(context);
  if (isOnSelection && selection?.kind !== 'room') return selection;
  const element = findPointedElement(point, context);
  // An area counts as empty space, where a drag pans, unless it is selected.
  if (!element || isAreaElement(element)) return isOnSelection ? selection : null;
  return distance === 0 && !ROOM_BOUNDARY_KINDS.includes(element.kind) ? selection : element;
}
