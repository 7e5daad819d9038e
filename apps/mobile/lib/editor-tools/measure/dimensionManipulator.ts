import type { Primitive } from '@atrio/drawing';
import {
  type Dimension,
  DIMENSION_ENDS,
  type DimensionEnd,
  findEntity,
  getDimensionLine,
  getDirection,
  getDotProduct,
  getLeftNormal,
  type Point,
  roundToStep,
  snapMeasurementEnd,
  updateDimension,
} from '@atrio/engine';

import type { EditorContext, PointerSnap } from '../editorTool';
import type { DragResult, ElementManipulator } from '../elementHandle';
import { createLengthLabel, createLinePreview } from '../previewShapes';
import { getMeasureSnapOptions } from './measureSnapping';

function getHighlight(dimension: Dimension): Primitive[] {
  const line = getDimensionLine(dimension);
  return [createLinePreview([dimension.start, ...line, dimension.end], 'thin'), createLinePreview([...line])];
}

function getChangeResult(
  dimension: Dimension,
  changes: Partial<Dimension>,
  context: EditorContext,
  snap?: PointerSnap,
): DragResult {
  const changedDimension = { ...dimension, ...changes };
  return {
    command: (project) => updateDimension(project, dimension.id, changes),
    preview: {
      primitives: getHighlight(changedDimension),
      labels: [createLengthLabel(...getDimensionLine(changedDimension), context.displayFormat)],
      snap,
    },
  };
}

function dragEnd(dimension: Dimension, end: DimensionEnd, target: Point, context: EditorContext): DragResult {
  const origin = end === 'start' ? dimension.end : dimension.start;
  const { project, floorId } = context;
  const snap = snapMeasurementEnd(project, floorId, [origin, target], getMeasureSnapOptions(context));
  return getChangeResult(dimension, { [end]: snap.point }, context, snap);
}

export const dimensionManipulator: ElementManipulator = {
  getHandles(dimensionId, context) {
    const dimension = findEntity(context.project, 'dimensions', dimensionId);
    if (!dimension) return [];
    return DIMENSION_ENDS.map((end) => ({
      type: 'vertex',
      position: dimension[end],
      getDragResult: (target) => dragEnd(dimension, end, target, context),
    }));
  },

  getHighlight(dimensionId, { project }) {
    const dimension = findEntity(project, 'dimensions', dimensionId);
    return dimension ? getHighlight(dimension) : [];
  },

  getLabels: null,

  /** Moves only the dimension line, so that the ends stay attached. */
  getMoveResult(dimensionId, pointerOffset, context) {
    const dimension = findEntity(context.project, 'dimensions', dimensionId);
    if (!dimension) return null;
    const { tolerance, gridSize } = getMeasureSnapOptions(context);
    const normal = getLeftNormal(getDirection(dimension.start, dimension.end));
    const offset = roundToStep(dimension.offset + getDotProduct(pointerOffset, normal), gridSize);
    return getChangeResult(dimension, { offset: Math.abs(offset) < tolerance / 2 ? 0 : offset }, context);
  },
};
