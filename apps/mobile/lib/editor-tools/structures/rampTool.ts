import { addRamp, DEFAULT_RAMP_SIZE, getRampOutline, isRampFolded } from '@atrio/engine';

import type { EditorTool } from '../editorTool';
import {
  canFinishPath,
  EMPTY_PATH,
  getPathPoints,
  getPathPreview,
  handlePathEvent,
  type PathState,
} from '../pathInput';
import { createOutlinePreview } from '../previewShapes';

export const rampTool: EditorTool<PathState> = {
  initialState: EMPTY_PATH,
  defaultOptions: null,

  handleEvent(previousState, event, context) {
    const { state, completedPoints: path } = handlePathEvent(previousState, event, 'polyline', context);
    if (!path) return { state };
    return {
      state,
      command: (project) => addRamp(project, { floorId: context.floorId, path }),
      createdKind: 'ramp',
    };
  },

  getFeedback(state, context) {
    const hint = state.points.length === 0 ? 'structures:hints.startRamp' : 'structures:hints.continueRamp';
    const preview = getPathPreview(state, 'polyline', context);
    const ramp = { path: getPathPoints(state, 'polyline'), width: DEFAULT_RAMP_SIZE.width };
    if (ramp.path.length < 2) return { hint, preview };
    const primitives = [createOutlinePreview(getRampOutline(ramp))];
    return {
      hint,
      preview: { ...preview, primitives, isInvalid: isRampFolded(ramp) },
      canFinish: canFinishPath(state, 'polyline'),
    };
  },
};
