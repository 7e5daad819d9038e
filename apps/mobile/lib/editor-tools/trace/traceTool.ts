import {
  addVectors,
  findVisibleTraceImage,
  formatAngle,
  getDistance,
  getTraceImageOutline,
  getVectorAngle,
  normalizeDegrees,
  type Point,
  roundToStep,
  type Segment,
  straightenTraceImage,
  subtractVectors,
  type TraceImage,
  updateTraceImage,
} from '@atrio/engine';

import { calibratePicture } from '../../floor-scale/pictureCalibration';
import type { EditorTool, ToolContext, ToolEvent, ToolFeedback, ToolTransition } from '../editorTool';
import { createLinePreview } from '../previewShapes';
import { getTouchRadius } from '../touchTarget';
import { drawMarks, getMarkedSegment, handleMarkEvent, type MarkState, NO_MARKS } from './markInput';

export const TRACE_MODES = ['scale', 'move', 'rotate', 'fade'] as const;

export interface TraceOptions {
  mode: (typeof TRACE_MODES)[number];
  /** The slider's value during a drag. */
  previewOpacity?: number;
}

interface TraceState {
  scaleInput: MarkState;
  /** The first of the two taps that straighten the picture. */
  straightenStart: Point | null;
  /** The placement during a drag. */
  draft: TraceImage | null;
}

type TraceContext = ToolContext<TraceOptions>;

const IDLE_STATE: TraceState = { scaleInput: NO_MARKS, straightenStart: null, draft: null };
const ROTATION_STEP_DEGREES = 0.1;
const RIGHT_ANGLE_SNAP_DEGREES = 1;

function movePicture(traceImage: TraceImage, [start, end]: Segment): TraceImage {
  const [x, y] = addVectors([traceImage.x, traceImage.y], subtractVectors(end, start));
  return { ...traceImage, x, y };
}

function rotatePicture(traceImage: TraceImage, [start, end]: Segment): TraceImage {
  const getBearing = (point: Point): number =>
    getVectorAngle(subtractVectors(point, [traceImage.x, traceImage.y]));
  const angle = traceImage.rotation + getBearing(end) - getBearing(start);
  const rightAngle = roundToStep(angle, 90);
  const snappedAngle =
    Math.abs(angle - rightAngle) < RIGHT_ANGLE_SNAP_DEGREES
      ? rightAngle
      : roundToStep(angle, ROTATION_STEP_DEGREES);
  return { ...traceImage, rotation: normalizeDegrees(snappedAngle) };
}

function handleDragEvent(
  state: TraceState,
  event: ToolEvent,
  { floorId }: TraceContext,
  applyDrag: (drag: Segment) => TraceImage,
): ToolTransition<TraceState> {
  if (event.type === 'pointerMove')
    return { state: { ...state, draft: applyDrag([event.downPoint, event.point]) } };
  if (event.type !== 'pointerUp' || event.isTap) return { state: { ...state, draft: null } };
  const traceImage = applyDrag([event.downPoint, event.point]);
  return { state: IDLE_STATE, command: (project) => updateTraceImage(project, floorId, traceImage) };
}

function handleStraightenTap(
  state: TraceState,
  point: Point,
  context: TraceContext,
): ToolTransition<TraceState> {
  const start = state.straightenStart;
  if (!start || getDistance(start, point) < getTouchRadius(context))
    return { state: { ...state, straightenStart: point } };
  return {
    state: IDLE_STATE,
    command: (project) => straightenTraceImage(project, context.floorId, [start, point]),
  };
}

function getScaleFeedback(
  input: MarkState,
  { isCalibrated }: TraceImage,
  context: TraceContext,
): ToolFeedback {
  const feedback = { preview: { primitives: drawMarks(input, context) }, allowsPan: !input.drag };
  if (input.marks.length === 0) {
    return { ...feedback, hint: isCalibrated ? 'importer:hints.calibrated' : 'importer:hints.firstMark' };
  }
  const segment = getMarkedSegment(input);
  if (!segment) return { ...feedback, hint: 'importer:hints.secondMark' };
  return {
    ...feedback,
    hint: 'importer:hints.typeDistance',
    createLengthCommand: (distance) => (project) =>
      calibratePicture(project, context.floorId, segment, distance),
  };
}

function getDragFeedback(
  { straightenStart, draft }: TraceState,
  traceImage: TraceImage,
  context: TraceContext,
): ToolFeedback {
  const outline = getTraceImageOutline(traceImage);
  const border = createLinePreview([...outline, outline[0]]);
  if (context.options.mode === 'move')
    return { hint: 'importer:hints.move', preview: { traceImage, primitives: [border] } };
  const marks = straightenStart ? [straightenStart] : [];
  const text = formatAngle(traceImage.rotation, context.displayFormat.language);
  return {
    hint: straightenStart ? 'importer:hints.secondMark' : 'importer:hints.rotate',
    preview: {
      traceImage,
      primitives: [border, ...drawMarks({ marks, drag: null }, context)],
      labels: draft ? [{ text, position: [draft.x, draft.y] }] : [],
    },
  };
}

export const traceTool: EditorTool<TraceState, TraceOptions> = {
  initialState: IDLE_STATE,
  defaultOptions: { mode: 'scale' },

  handleEvent(state, event, context) {
    const traceImage = findVisibleTraceImage(context.project, context.floorId);
    if (!traceImage) return { state: IDLE_STATE };
    switch (context.options.mode) {
      case 'scale':
        return { state: { ...state, scaleInput: handleMarkEvent(state.scaleInput, event, context) } };
      case 'move':
        return handleDragEvent(state, event, context, (drag) => movePicture(traceImage, drag));
      case 'rotate':
        return event.type === 'pointerUp' && event.isTap
          ? handleStraightenTap(state, event.point, context)
          : handleDragEvent(state, event, context, (drag) => rotatePicture(traceImage, drag));
      case 'fade':
        return { state };
    }
  },

  getFeedback(state, context) {
    const traceImage = findVisibleTraceImage(context.project, context.floorId);
    if (!traceImage) return { hint: null, allowsPan: true };
    const { mode, previewOpacity: opacity = traceImage.opacity } = context.options;
    if (mode === 'scale') return getScaleFeedback(state.scaleInput, traceImage, context);
    if (mode === 'fade')
      return {
        hint: 'importer:hints.fade',
        allowsPan: true,
        preview: { traceImage: { ...traceImage, opacity } },
      };
    return getDragFeedback(state, state.draft ?? traceImage, context);
  },
};
