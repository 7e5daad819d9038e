import {
  addVectors,
  type ElementRef,
  formatLength,
  getBounds,
  getBoundsCenter,
  getElementOutline,
  getVectorLength,
  moveElement,
  type Point,
  snapToGrid,
} from '@atrio/engine';

import type { EditorContext } from '../editorTool';
import type { DragResult } from '../elementHandle';
import { getSnapStep } from '../grid';
import { createOutlinePreview } from '../previewShapes';

/** Moves any kind of `element` by `pointerOffset`, rounded to the grid step. */
export function getTranslationResult(
  element: ElementRef,
  pointerOffset: Point,
  context: EditorContext,
): DragResult {
  const step = getSnapStep(context.project.unit, context.metersPerPoint);
  const offset = snapToGrid(pointerOffset, step);
  const outline = getElementOutline(context.project, element).map((point) => addVectors(point, offset));
  return {
    command: (project) => moveElement(project, element, offset),
    preview: {
      primitives: [createOutlinePreview(outline)],
      labels: [
        {
          text: formatLength(getVectorLength(offset), context.displayFormat),
          position: getBoundsCenter(getBounds(outline)),
        },
      ],
    },
  };
}
