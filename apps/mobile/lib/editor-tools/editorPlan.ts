import { createFloorPlan, type PlanOptions, type Primitive } from '@atrio/drawing';
import { type Bounds, expandBounds } from '@atrio/engine';

import type { EditorContext } from './editorTool';
import type { ElementManipulator } from './elementHandle';
import { placeLabels } from './labelPlacement';
import { getPlanTextSize } from './planTextSize';
import { getCoveredBounds } from './previewCoverage';

export interface EditorPlan {
  primitives: Primitive[];
  context: EditorContext;
}

interface EditorPlanOptions extends Pick<PlanOptions, 'getRoomName' | 'showsRoofPlan' | 'showsChanges'> {
  /** Gives the handles and labels of the selection, if they are displayed. */
  manipulator?: ElementManipulator;
}

/** In screen points. */
const SELECTION_CLEARANCE = 1;

function getSelectionBounds(context: EditorContext, manipulator?: ElementManipulator): Bounds[] {
  const { selection, metersPerPoint } = context;
  if (!selection || !manipulator) return [];
  const handles = manipulator.getHandles?.(selection.id, context);
  const placedLabels = placeLabels(manipulator.getLabels?.(selection.id, context) ?? [], metersPerPoint);
  return getCoveredBounds({ handles }, placedLabels, metersPerPoint).map((bounds) =>
    expandBounds(bounds, SELECTION_CLEARANCE * metersPerPoint),
  );
}

/** Returns the plan with its labels laid out for the zoom and around the selection and a picture's texts, and the context of the tools. */
export function createEditorPlan(
  view: Omit<EditorContext, 'dimensions' | 'roomLabels'>,
  { manipulator, ...planOptions }: EditorPlanOptions,
): EditorPlan {
  const { project, floorId, displayFormat, metersPerPoint } = view;
  const primitives = createFloorPlan(project, floorId, {
    ...planOptions,
    displayFormat,
    textSize: getPlanTextSize(metersPerPoint),
    annotationMode: 'legible',
    dimensionMode: 'walls',
    reservedBounds: [
      ...getSelectionBounds({ ...view, dimensions: [], roomLabels: [] }, manipulator),
      ...(view.tracingGuides?.textBounds ?? []),
    ],
  });
  const dimensions = primitives.filter((primitive) => primitive.type === 'dimension');
  const roomLabels = primitives
    .filter((primitive) => primitive.type === 'text')
    .filter(({ layer }) => layer === 'rooms');
  return { primitives, context: { ...view, dimensions, roomLabels } };
}
