import { drawObject } from '@atrio/drawing';
import { type ObjectChanges, type PlacedObject, updateObject } from '@atrio/engine';

import type { EditorContext, ToolPreview } from '../editorTool';
import type { DragResult } from '../elementHandle';

const MIN_DETAIL_POINTS = 6;

/** Returns a drag result that applies `changes` to `object` and previews its symbol with `annotations`. */
export function createObjectDragResult(
  object: PlacedObject,
  changes: ObjectChanges,
  annotations: Pick<ToolPreview, 'labels' | 'snap'>,
  { metersPerPoint }: EditorContext,
): DragResult {
  const draggedObject = { ...object, ...changes };
  return {
    draggedObject,
    command: (project) => updateObject(project, object.id, changes),
    preview: {
      primitives: drawObject(draggedObject, MIN_DETAIL_POINTS * metersPerPoint),
      ...annotations,
    },
  };
}
