import { getDimensionText, getLabelBounds, getNoteBounds } from '@atrio/drawing';
import {
  type Bounds,
  type ElementRef,
  expandBounds,
  findMinimum,
  getBoundsCenter,
  getDistance,
  getFloorEntities,
  isPointInBounds,
  type Point,
} from '@atrio/engine';

import type { EditorContext } from '../editorTool';
import { getPlanTextSize } from '../planTextSize';

interface TextTarget {
  element: ElementRef;
  bounds: Bounds;
}

/** In screen points. It makes a note of one line as high as a touch target. */
const NOTE_MARGIN = 12;

/** Returns the note or kept dimension whose text is at `point`. Unlike an outline, a text has its size from the zoom. */
export function findAnnotationAt(point: Point, context: EditorContext): ElementRef | undefined {
  const { project, floorId, metersPerPoint } = context;
  const noteTargets = getFloorEntities(project.notes, floorId).map((note): TextTarget => ({
    element: { kind: 'note', id: note.id },
    bounds: expandBounds(getNoteBounds(note, getPlanTextSize(metersPerPoint)), NOTE_MARGIN * metersPerPoint),
  }));
  const dimensionTargets = context.dimensions.flatMap((dimension): TextTarget[] =>
    dimension.layer === 'measurements' && dimension.elementId
      ? [
          {
            element: { kind: 'dimension', id: dimension.elementId },
            bounds: getLabelBounds(getDimensionText(dimension)),
          },
        ]
      : [],
  );
  const hits = [...noteTargets, ...dimensionTargets].filter(({ bounds }) => isPointInBounds(point, bounds));
  return findMinimum(hits, ({ bounds }) => getDistance(point, getBoundsCenter(bounds)))?.element;
}
