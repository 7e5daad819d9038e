import {
  addVectors,
  clampValue,
  findEntity,
  findRoofCut,
  fitRoofOpening,
  getDirection,
  getDotProduct,
  getOpeningPoint,
  MAX_ROOF_OPENING_SIZE,
  MIN_ROOF_OPENING_SIZE,
  offsetPoint,
  type RoofCut,
  type RoofOpening,
  type RoofOpeningChanges,
  type RoofOpeningShape,
  roundPoint,
  roundToStep,
  scaleVector,
  snapToGrid,
  subtractVectors,
  updateRoofOpening,
} from '@atrio/engine';

import type { EditorContext, PreviewLabel } from '../editorTool';
import type { DragResult, ElementHandle, ElementManipulator } from '../elementHandle';
import { getSnapStep } from '../grid';
import { createLengthLabel } from '../previewShapes';
import { getRoofOpeningPreview } from './roofOpeningPreview';

/** Handles stand off the outline, so that a drag inside it moves the opening. */
const HANDLE_GAP_POINTS = 20;

function createWidthLabel(
  {
    opening,
    site: {
      hosts: [host],
    },
  }: RoofCut<RoofOpeningShape>,
  context: EditorContext,
): PreviewLabel {
  const [start, end] = [-1, 1].map((sign) => getOpeningPoint(opening, host, [(sign * opening.width) / 2, 0]));
  return { ...createLengthLabel(start, end, context.displayFormat), direction: scaleVector(host.uphill, -1) };
}

function createDragResult(
  opening: RoofOpening,
  changes: RoofOpeningChanges,
  context: EditorContext,
): DragResult {
  const draft = { ...opening, ...changes };
  const cut = fitRoofOpening(context.project, draft, { openingId: opening.id, allowsShrinking: true });
  return {
    command: (project) => updateRoofOpening(project, opening.id, changes),
    preview: {
      ...getRoofOpeningPreview(draft, cut, context),
      labels: cut ? [createWidthLabel(cut, context)] : [],
    },
  };
}

/** Returns the handle of the side at `sign`. A drag leaves the other side in place. */
function createWidthHandle({ opening, site }: RoofCut, sign: number, context: EditorContext): ElementHandle {
  const step = getSnapStep(context.project.unit, context.metersPerPoint);
  const distance = opening.width / 2 + HANDLE_GAP_POINTS * context.metersPerPoint;
  const position = getOpeningPoint(opening, site.hosts[0], [sign * distance, 0]);
  const direction = getDirection(opening.position, position);
  return {
    type: 'size',
    position,
    getDragResult(target) {
      const growth = getDotProduct(subtractVectors(target, position), direction);
      const width = clampValue(
        roundToStep(opening.width + growth, step),
        MIN_ROOF_OPENING_SIZE,
        MAX_ROOF_OPENING_SIZE,
      );
      const center = roundPoint(offsetPoint(opening.position, direction, (width - opening.width) / 2));
      return createDragResult(opening, { width, position: center }, context);
    },
  };
}

export const roofOpeningManipulator: ElementManipulator = {
  getHandles(openingId, context) {
    const opening = findEntity(context.project, 'roofOpenings', openingId);
    const cut = opening && findRoofCut(context.project, opening);
    return cut ? [-1, 1].map((sign) => createWidthHandle(cut, sign, context)) : [];
  },
  getHighlight: null,
  getLabels: null,
  getMoveResult(openingId, offset, context) {
    const opening = findEntity(context.project, 'roofOpenings', openingId);
    if (!opening) return null;
    const step = getSnapStep(context.project.unit, context.metersPerPoint);
    return createDragResult(
      opening,
      { position: roundPoint(addVectors(opening.position, snapToGrid(offset, step))) },
      context,
    );
  },
};
