import { getLabelBounds } from '@atrio/drawing';
import {
  type ElementRef,
  findElementAt,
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
} from '@atrio/engine';

import type { EditorContext } from '../editorTool';
import { getTouchRadius } from '../touchTarget';
import { findAnnotationAt } from './annotationPicking';

/** Share of the touch radius within which a tap is directly on an element. */
const DIRECT_HIT_RATIO = 0.25;

function isCeilingItem(project: Project, { kind, id }: ElementRef): boolean {
  const object = kind === 'object' ? findEntity(project, 'objects', id) : undefined;
  return object !== undefined && getMountingType(object.catalogId) === 'ceiling';
}

/** Returns the element under `point`. At the center of a room, where its lamp hangs, it ignores ceiling items. */
function findPointedElement(point: Point, context: EditorContext): ElementRef | null {
  const { project, floorId, selection } = context;
  const annotation = findAnnotationAt(point, context);
  if (annotation) return annotation;
  // A selected roof is drawn from above and hides what lies beneath it.
  if (selection?.kind === 'roof') {
    const roof = findElementAt(project, floorId, point, 0, ({ kind }) => kind === 'roof');
    if (roof) return roof;
  }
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
  const involvesObject = directHit?.kind === 'object' || nearHit?.kind === 'object';
  return involvesObject ? (directHit ?? nearHit) : nearHit;
}

/** Returns the curve or the stretch at `point`, or the whole wall if that stretch is already selected. */
function getTappedWallPart(
  element: ElementRef,
  point: Point,
  { project, selection }: EditorContext,
): ElementRef {
  const curve = findWallCurve(project, element.id);
  if (curve) return { kind: 'wall', id: curve.chords[0].id };
  const wall = findEntity(project, 'walls', element.id);
  const stretchIndex = wall && findStretchIndex(project, wall, point);
  const isSelected = selection?.id === element.id && selection.stretchIndex === stretchIndex;
  return stretchIndex === undefined || isSelected ? element : { ...element, stretchIndex };
}

/**
 * Returns the element that a tap selects. A room's label selects the room, which furniture may cover. A second tap
 * selects what is under the label, or the ceiling item above the selection.
 */
export function findTappedElement(point: Point, context: EditorContext): ElementRef | null {
  const { project, floorId, selection } = context;
  const labeledRoomId = context.roomLabels.find((label) =>
    isPointInBounds(point, getLabelBounds(label)),
  )?.elementId;
  if (labeledRoomId && labeledRoomId !== selection?.id) return { kind: 'room', id: labeledRoomId };
  const element = findPointedElement(point, context);
  if (element?.kind === 'wall') return getTappedWallPart(element, point, context);
  if (!element || element.id !== selection?.id || element.kind === 'roof') return element;
  const tolerance = DIRECT_HIT_RATIO * getTouchRadius(context);
  return (
    findElementAt(project, floorId, point, tolerance, (other) => isCeilingItem(project, other)) ?? element
  );
}

export function findDraggedElement(point: Point, context: EditorContext): ElementRef | null {
  const { project, selection } = context;
  const isOnSelection =
    selection !== null &&
    getPolygonDistance(point, getElementOutline(project, selection)) <= getTouchRadius(context);
  // The walls and contents of a selected room remain draggable.
  if (isOnSelection && selection.kind !== 'room') return selection;
  const element = findPointedElement(point, context);
  // An area counts as empty space, where a drag pans, unless it is selected.
  if (element && !isAreaElement(element)) return element;
  return isOnSelection ? selection : null;
}
