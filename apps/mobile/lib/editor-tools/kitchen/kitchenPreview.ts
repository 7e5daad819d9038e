import { drawKitchenRun } from '@atrio/drawing';
import { getKitchenLayout, getKitchenLegs, getWallSegment, type KitchenRun } from '@atrio/engine';

import type { EditorContext, ToolPreview } from '../editorTool';
import { createLengthLabel } from '../previewShapes';

/** Returns the units of `run`, with the length of each leg. */
export function createKitchenPreview(
  run: KitchenRun,
  { project, displayFormat }: EditorContext,
): ToolPreview {
  return {
    primitives: drawKitchenRun(getKitchenLayout(project, run), run),
    labels: getKitchenLegs(run.path).map((leg) => createLengthLabel(...getWallSegment(leg), displayFormat)),
  };
}
