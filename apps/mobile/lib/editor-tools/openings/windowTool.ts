import { resolveRoofOpeningStyle, roofOpeningStyles } from '@atrio/catalog';
import {
  addRoofOpening,
  findElementAt,
  findRoofSlopeAt,
  fitRoofOpening,
  getRoofsAbove,
  offsetPoint,
  type Point,
  type Project,
  type RoofOpeningShape,
  type RoofPlane,
  snapToGrid,
  toRadians,
} from '@atrio/engine';

import type { EditorTool, ToolContext, ToolEvent, ToolFeedback, ToolTransition } from '../editorTool';
import { getSnapStep } from '../grid';
import { createOpeningTool, type OpeningToolOptions } from './openingTool';
import { createSlopeGuides, getRoofOpeningPreview } from './roofOpeningPreview';

export const WINDOW_HOSTS = ['wall', 'roof'] as const;

export interface WindowToolOptions extends OpeningToolOptions {
  host: (typeof WINDOW_HOSTS)[number];
  roofStyleId: string;
}

const wallWindowTool = createOpeningTool('window');

interface WindowToolState {
  wallDraft: typeof wallWindowTool.initialState;
  roofDraft: RoofOpeningShape | null;
}

const INITIAL_STATE: WindowToolState = { wallDraft: null, roofDraft: null };
/** The lower edge of a new opening is this many meters down the slope from the finger. */
const POINTER_OFFSET = 0.5;

/** The options outlive the roofs and the floor that they were chosen for. */
export function getWindowHost(
  project: Project,
  floorId: string,
  { host }: WindowToolOptions,
): WindowToolOptions['host'] {
  return getRoofsAbove(project, floorId).length > 0 ? host : 'wall';
}

function getLowerEdgePosition({ uphill, pitch }: RoofPlane, point: Point): Point {
  return offsetPoint(point, uphill, -POINTER_OFFSET * Math.cos(toRadians(pitch)));
}

function findRoofDraft(point: Point, context: ToolContext<WindowToolOptions>): RoofOpeningShape | null {
  const { project, floorId, options, metersPerPoint } = context;
  const slope = findRoofSlopeAt(project, getRoofsAbove(project, floorId), point);
  if (!slope) return null;
  return {
    ...resolveRoofOpeningStyle(options.roofStyleId).defaultSize,
    floorId: slope.roof.roof.floorId,
    styleId: options.roofStyleId,
    position: snapToGrid(getLowerEdgePosition(slope.plane, point), getSnapStep(project.unit, metersPerPoint)),
  };
}

function handleRoofEvent(
  event: ToolEvent,
  context: ToolContext<WindowToolOptions>,
): ToolTransition<WindowToolState> {
  if (event.type === 'cancel' || event.type === 'finish') return { state: INITIAL_STATE };
  const roofDraft = findRoofDraft(event.point, context);
  if (event.type !== 'pointerUp' || !roofDraft) return { state: { ...INITIAL_STATE, roofDraft } };
  const { floorId, styleId, position } = roofDraft;
  const selection =
    event.isTap &&
    findElementAt(context.project, floorId, event.point, 0, ({ kind }) => kind === 'roofOpening');
  if (selection) return { state: INITIAL_STATE, floorId, selection, activatesSelect: true };
  return {
    state: INITIAL_STATE,
    floorId,
    command: (project) => addRoofOpening(project, { floorId, styleId, position }),
  };
}

function getRoofFeedback(
  draft: RoofOpeningShape | null,
  context: ToolContext<WindowToolOptions>,
): ToolFeedback {
  if (!draft)
    return {
      hint: 'site:roofOpening.hints.start',
      preview: { primitives: createSlopeGuides(context), isStatic: true },
    };
  const cut = fitRoofOpening(context.project, draft, { allowsShrinking: true });
  return {
    hint: cut ? 'site:roofOpening.hints.release' : 'site:roofOpening.hints.noSpace',
    preview: getRoofOpeningPreview(draft, cut, context),
  };
}

/** Adds a window to the wall under the finger, or a roof window or dormer to the roof over it. */
export const windowTool: EditorTool<WindowToolState, WindowToolOptions> = {
  initialState: INITIAL_STATE,
  defaultOptions: { ...wallWindowTool.defaultOptions, host: 'wall', roofStyleId: roofOpeningStyles[0].id },

  handleEvent({ wallDraft }, event, context) {
    if (getWindowHost(context.project, context.floorId, context.options) === 'roof')
      return handleRoofEvent(event, context);
    const transition = wallWindowTool.handleEvent(wallDraft, event, context);
    return { ...transition, state: { ...INITIAL_STATE, wallDraft: transition.state } };
  },

  getFeedback({ wallDraft, roofDraft }, context) {
    return getWindowHost(context.project, context.floorId, context.options) === 'roof'
      ? getRoofFeedback(roofDraft, context)
      : wallWindowTool.getFeedback(wallDraft, context);
  },
};
