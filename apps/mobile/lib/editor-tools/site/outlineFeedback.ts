import { isSelfIntersecting, removeCollinearPoints } from '@atrio/engine';

import type { EditorContext, EditorTextKey, ToolFeedback } from '../editorTool';
import { canFinishPath, getPathPoints, getPathPreview, type PathState } from '../pathInput';

function getOutlineHint(state: PathState): EditorTextKey {
  if (state.dragStart) return 'site:hints.finishRectangle';
  if (state.points.length === 0) return 'site:hints.startOutline';
  return canFinishPath(state, 'polygon') ? 'site:hints.closeOutline' : 'site:hints.nextCorner';
}

/** Returns the feedback while an outline is drawn. The preview is invalid while the outline crosses itself. */
export function getOutlineFeedback(state: PathState, context: EditorContext): ToolFeedback {
  const isInvalid = isSelfIntersecting(removeCollinearPoints(getPathPoints(state, 'polygon')));
  return {
    hint: getOutlineHint(state),
    preview: { ...getPathPreview(state, 'polygon', context), isInvalid },
    canFinish: canFinishPath(state, 'polygon'),
  };
}
