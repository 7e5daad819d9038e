import {
  acceptCommand,
  findEntity,
  findKitchenUnit,
  findWallTrack,
  getElementOutline,
  getKitchenLayout,
  getKitchenRunAnchor,
  getKitchenRunLength,
  getPathChanges,
  getSpanOutline,
  getTrackDistance,
  type KitchenRun,
  snapTrackDistance,
  traceKitchenPath,
  updateKitchenRun,
  type WallTrack,
  WORKTOP_DEPTH,
} from '@atrio/engine';

import type { EditorContext } from '../editorTool';
import type { ElementHandle, ElementManipulator } from '../elementHandle';
import { getSnapStep } from '../grid';
import { createLinePreview, createOutlinePreview } from '../previewShapes';
import { createKitchenPreview } from './kitchenPreview';

/** Returns the handle that drags the end (`sign` 1) or the start (`sign` -1) of `run` along the walls. */
function createEndHandle(
  run: KitchenRun,
  track: WallTrack,
  sign: number,
  context: EditorContext,
): ElementHandle {
  const ends = [run.path[0], run.path[run.path.length - 1]];
  const [fixedEnd, position] = sign > 0 ? ends : ends.reverse();
  return {
    type: 'vertex',
    position,
    getDragResult: (point) => {
      const step = getSnapStep(context.displayFormat.unitSystem, context.metersPerPoint);
      const origin = getTrackDistance(track, fixedEnd);
      const target = snapTrackDistance(
        track,
        getTrackDistance(track, point, origin + sign * getKitchenRunLength(run)),
        step,
      );
      const tracedPath = traceKitchenPath(track, origin, target);
      const path = tracedPath.length > 0 ? tracedPath : run.path;
      return {
        command: (project) => updateKitchenRun(project, run.id, { path }),
        preview: createKitchenPreview({ ...run, ...getPathChanges(run, path) }, context),
      };
    },
  };
}

export const kitchenManipulator: ElementManipulator = {
  getHandles(runId, context) {
    const run = findEntity(context.project, 'kitchenRuns', runId);
    const track = run && findWallTrack(context.project, run.floorId, getKitchenRunAnchor(run));
    return track ? [-1, 1].map((sign) => createEndHandle(run, track, sign, context)) : [];
  },

  getHighlight(runId, { project, selection }) {
    const run = findEntity(project, 'kitchenRuns', runId);
    if (!run) return [];
    const outline = getElementOutline(project, { kind: 'kitchenRun', id: runId });
    const unit = selection?.unitPosition && findKitchenUnit(project, run, selection.unitPosition);
    return unit
      ? [
          createLinePreview([...outline, outline[0]], 'thin'),
          createOutlinePreview(getSpanOutline(unit, WORKTOP_DEPTH)),
        ]
      : [createOutlinePreview(outline)];
  },
  getLabels: null,

  /** A run on its walls changes by its handles only. A freestanding copy moves like any element. */
  getMoveResult(runId, offset, context) {
    const run = findEntity(context.project, 'kitchenRuns', runId);
    if (!run || getKitchenLayout(context.project, run).isFreestanding) return null;
    return { command: (project) => acceptCommand(project), preview: createKitchenPreview(run, context) };
  },
};
