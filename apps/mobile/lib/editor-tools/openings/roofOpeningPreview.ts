import { getRoofOpeningLines, type Primitive } from '@atrio/drawing';
import {
  createRectangle,
  getRoofGeometry,
  getRoofsAbove,
  type RoofCut,
  type RoofOpeningShape,
} from '@atrio/engine';

import type { EditorContext, ToolPreview } from '../editorTool';
import { createLinePreview, createOutlinePreview } from '../previewShapes';

/** Returns the ridges, hips and valleys over the active floor, which its plan does not show. */
export function createSlopeGuides({ project, floorId }: EditorContext): Primitive[] {
  return getRoofsAbove(project, floorId)
    .flatMap((roof) => getRoofGeometry(project, roof).lines)
    .map(({ segment }) => createLinePreview([...segment], 'thin'));
}

/** `cut` is where `opening` fits, or null if it fits nowhere. */
export function getRoofOpeningPreview(
  opening: RoofOpeningShape,
  cut: RoofCut<RoofOpeningShape> | null,
  context: EditorContext,
): ToolPreview {
  const outline = cut?.hole.polygon ?? createRectangle(opening.position, opening.width, opening.height);
  const lines = cut ? getRoofOpeningLines(cut) : [];
  return {
    primitives: [
      ...createSlopeGuides(context),
      createOutlinePreview(outline),
      ...lines.map((points) => createLinePreview(points, 'thin')),
    ],
    isInvalid: !cut,
  };
}
