import { getBounds, getBoundsCenter, type Point, subtractVectors } from '@atrio/engine';

import type { EditorContext, ToolEvent } from '../editorTool';
import { snapToWalls } from '../snapToWalls';

/** The pointer position while a finger positions a new element, otherwise null. */
export type PlacementState = Point | null;

export function getPlacementState(event: ToolEvent): PlacementState {
  return event.type === 'pointerDown' || event.type === 'pointerMove' ? event.point : null;
}

/** Returns the snapped position that centers an element on `pointer`, given its `outline` at the origin. */
export function getPlacedPosition(
  outline: Point[],
  pointer: Point,
  context: EditorContext,
): { x: number; y: number } {
  const [x, y] = snapToWalls(outline, subtractVectors(pointer, getBoundsCenter(getBounds(outline))), context);
  return { x, y };
}
