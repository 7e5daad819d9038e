import type { Primitive } from '@atrio/drawing';
import type { Command, PlacedObject, Point } from '@atrio/engine';

import type { EditorContext, HandleMarker, PreviewLabel, ToolPreview } from './editorTool';

/** The state of a drag at one pointer position. `command` runs only when the finger lifts. */
export interface DragResult {
  command: Command;
  preview: ToolPreview;
  /** The state of a dragged object, which the 3D view displays in place of `preview`. */
  draggedObject?: PlacedObject;
}

export interface ElementHandle extends HandleMarker {
  /** `target` is the unsnapped position that the handle is dragged to. */
  getDragResult: (target: Point) => DragResult;
}

/** How the Select tool manipulates one kind of element. */
export interface ElementManipulator {
  getHandles: ((elementId: string, context: EditorContext) => ElementHandle[]) | null;
  /** Replaces the default highlight of the selected element, which is its outline. */
  getHighlight: ((elementId: string, context: EditorContext) => Primitive[]) | null;
  /** Returns the measurements that are shown beside the selected element. */
  getLabels: ((elementId: string, context: EditorContext) => PreviewLabel[]) | null;
  /** Replaces the default drag, which translates the element by `offset` in grid steps. */
  getMoveResult: ((elementId: string, offset: Point, context: EditorContext) => DragResult | null) | null;
}
