import {
  addRoof,
  coverFloors,
  findFloorAbove,
  getCenterLineFootprint,
  getFloorEntities,
  getRoofGeometry,
  getUncoveredFootprint,
  isPointInAnyRegion,
  type Point,
  type Project,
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

/** Returns the lowest floor from `floorId` upwards that has a roof or needs one. */
function findRoofFloorId(project: Project, floorId: string): string | undefined {
  const roofs = getFloorEntities(project.roofs, floorId);
  if (roofs.length > 0 || getUncoveredFootprint(project, floorId, roofs).length > 0) return floorId;
  const upperFloor = findFloorAbove(project, floorId);
  return upperFloor && findRoofFloorId(project, upperFloor.id);
}

/** Returns `floorId` and the consecutive floors above it that have indoor rooms over `point`. */
function getStackedFloorIds(project: Project, floorId: string, point: Point): string[] {
  const upperFloor = findFloorAbove(project, floorId);
  const isCovered = upperFloor && isPointInAnyRegion(point, getCenterLineFootprint(project, upperFloor.id));
  return [floorId, ...(isCovered ? getStackedFloorIds(project, upperFloor.id, point) : [])];
}

/** Roofs the active floor and the floors above the tap, or selects the roof that is already over it. */
function handleCoverTap(point: Point, context: ToolContext<RoofToolOptions>): ToolTransition<PathState> {
  const { project, options } = context;
  const floorIds = getStackedFloorIds(
    project,
    findRoofFloorId(project, context.floorId) ?? context.floorId,
    point,
  );
  const floorId = floorIds[floorIds.length - 1];
  const tappedRoof = getFloorEntities(project.roofs, floorId).find((roof) =>
    isPointInAnyRegion(point, getRoofGeometry(project, roof).regions),
  );
  if (tappedRoof)
    return {
      state: EMPTY_PATH,
      floorId,
      selection: { kind: 'roof', id: tappedRoof.id },
      activatesSelect: true,
    };
  return {
    state: EMPTY_PATH,
    floorId,
    command: (current) => coverFloors(current, floorIds, { type: options.type }, point),
    createdKind: 'roof',
  };
}

function getCoverHint({ project, floorId: activeFloorId }: EditorContext): EditorTextKey {
  const floorId = findRoofFloorId(project, activeFloorId);
  if (!floorId) return 'site:hints.noRooms';
  const uncoveredRegions = getUncoveredFootprint(project, floorId, getFloorEntities(project.roofs, floorId));
  return uncoveredRegions.length > 0 ? 'site:hints.coverFloor' : 'site:hints.selectRoof';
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
