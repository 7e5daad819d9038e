import { drawObject } from '@atrio/drawing';
import { type ObjectChanges, type PlacedObject, resolveObjectChanges, updateObject } from '@atrio/engine';

import type { EditorContext, ToolPreview } from '../editorTool';
import type { DragResult } from '../elementHandle';

const MIN_DETAIL_POINTS = 6;

/** Returns a drag result that applies `changes` to `object` and previews its symbol with `annotations`. */
export function createObjectDragResult(
  object: PlacedObject,
  changes: ObjectChanges,
  annotations: Pick<ToolPreview, 'labels' | 'snap'>,
  { project, metersPerPoint }: EditorContext,
): DragResult {
  const resolvedChanges = resolveObjectChanges(project, object, changes);
  const draggedObject = { ...object, ...changes, ...resolvedChanges };
  return {
    draggedObject,
    command: (current) => updateObject(current, object.id, changes),
    preview: {
      primitives: drawObject(draggedObject, MIN_DETAIL_POINTS * metersPerPoint),
      isInvalid: !resolvedChanges,
      ...annotations,
    },
  };
}
