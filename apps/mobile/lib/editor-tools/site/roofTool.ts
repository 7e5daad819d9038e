import {
  addRoof,
  coverFloor,
  getFloorEntities,
  getRoofGeometry,
  getUncoveredFootprint,
  isPointInRegion,
  type Point,
  type RoofType,
} from '@atrio/engine';

import type { EditorContext, EditorTextKey, EditorTool, ToolContext, ToolTransition } from '../editorTool';
import { EMPTY_PATH, handlePathEvent, type PathState } from '../pathInput';
import { getOutlineFeedback } from './outlineFeedback';

/** With `cover`, a tap roofs the whole floor. With `draw`, it adds a corner. A drag always draws a rectangle. */
export const ROOF_TOOL_MODES = ['cover', 'draw'] as const;

export interface RoofToolOptions {
  type: RoofType;
  mode: (typeof ROOF_TOOL_MODES)[number];
}

function isAwaitingCoverTap(state: PathState, { options }: ToolContext<RoofToolOptions>): boolean {
  return options.mode === 'cover' && state.points.length === 0 && !state.dragStart;
}

function handleCoverTap(
  point: Point,
  { project, floorId, options }: ToolContext<RoofToolOptions>,
): ToolTransition<PathState> {
  const tappedRoof = getFloorEntities(project.roofs, floorId).find((roof) =>
    getRoofGeometry(project, roof).regions.some((region) => isPointInRegion(point, region)),
  );
  if (tappedRoof)
    return { state: EMPTY_PATH, selection: { kind: 'roof', id: tappedRoof.id }, activatesSelect: true };
  return {
    state: EMPTY_PATH,
    command: (current) => coverFloor(current, { floorId, type: options.type }, point),
    createdKind: 'roof',
  };
}

function getCoverHint({ project, floorId }: EditorContext): EditorTextKey {
  const roofs = getFloorEntities(project.roofs, floorId);
  if (getUncoveredFootprint(project, floorId, roofs).length > 0) return 'site:hints.coverFloor';
  return roofs.length > 0 ? 'site:hints.selectRoof' : 'site:hints.noRooms';
}

export const roofTool: EditorTool<PathState, RoofToolOptions> = {
  initialState: EMPTY_PATH,
  defaultOptions: { type: 'gable', mode: 'cover' },

  handleEvent(currentState, event, context) {
    if (event.type === 'pointerUp' && isAwaitingCoverTap(currentState, context))
      return handleCoverTap(event.point, context);
    const { state, completedPoints: outline } = handlePathEvent(currentState, event, 'polygon', context);
    if (!outline) return { state };
    const { floorId, options } = context;
    return {
      state,
      command: (project) => addRoof(project, { floorId, type: options.type, outline }),
      createdKind: 'roof',
    };
  },

  getFeedback(state, context) {
    return isAwaitingCoverTap(state, context)
      ? { hint: getCoverHint(context) }
      : getOutlineFeedback(state, context);
  },
};
