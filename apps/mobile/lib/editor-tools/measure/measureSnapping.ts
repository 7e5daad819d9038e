import type { MeasureSnapOptions } from '@atrio/engine';

import type { EditorContext } from '../editorTool';
import { getSnapStep } from '../grid';

const SNAP_DISTANCE_POINTS = 12;

export function getMeasureSnapOptions({ project, metersPerPoint }: EditorContext): MeasureSnapOptions {
  return {
    tolerance: SNAP_DISTANCE_POINTS * metersPerPoint,
    gridSize: getSnapStep(project.unit, metersPerPoint),
  };
}
