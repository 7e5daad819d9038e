import {
  type ElementKind,
  type ElementRef,
  findElementAt,
  getDistance,
  getElementOutline,
  getFloorGeometry,
  getPolygonDistance,
  type Point,
} from '@atrio/engine';

import type { EditorContext } from '../editorTool';
import { getTouchRadius } from '../touchTarget';

/** Kinds that count as empty space, where a drag pans, unless they are selected. */
const AREA_KINDS: ElementKind[] = ['room', 'roof', 'terrainFeature'];
/** Share of the touch radius within which a tap is directly on an element. */
const DIRECT_HIT_RATIO = 0.25;

export function findTappedElement(point: Point, context: EditorContext): ElementRef | null {
  const { project, floorId, selection } = context;
  // A selected roof is drawn from above and hides what lies beneath it.
  if (selection?.kind === 'roof') {
    const roof = findElementAt(project, floorId, point, 0, ['roof']);
    if (roof) return roof;
  }
  const touchRadius = getTouchRadius(context);
  const directHit = findElementAt(project, floorId, point, DIRECT_HIT_RATIO * touchRadius);
  // The touch targets of its walls can cover all of a small room, so a room keeps its center.
  const isRoomCenter = getFloorGeometry(project, floorId).rooms.some(
    ({ room, labelPosition }) =>
      room.id === directHit?.id && getDistance(labelPosition, point) <= touchRadius,
  );
  if (isRoomCenter) return directHit;
  const nearHit = findElementAt(project, floorId, point, touchRadius);
  // The touch targets of furniture overlap each other and cover most of a room, so the direct hit decides.
  const involvesObject = directHit?.kind === 'object' || nearHit?.kind === 'object';
  return involvesObject ? (directHit ?? nearHit) : nearHit;
}

export function findDraggedElement(point: Point, context: EditorContext): ElementRef | null {
  const { project, selection } = context;
  const isOnSelection =
    selection !== null &&
    getPolygonDistance(point, getElementOutline(project, selection)) <= getTouchRadius(context);
  // The walls and contents of a selected room remain draggable.
  if (isOnSelection && selection.kind !== 'room') return selection;
  const element = findTappedElement(point, context);
  if (element && !AREA_KINDS.includes(element.kind)) return element;
  return isOnSelection ? selection : null;
}
