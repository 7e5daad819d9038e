import {
  addDimension,
  addNote,
  getDistance,
  MIN_DIMENSION_LENGTH,
  type Point,
  roundPoint,
  type Segment,
  snapMeasurement,
} from '@atrio/engine';

import type {
  EditorContext,
  EditorTool,
  PointerSnap,
  ToolContext,
  ToolEvent,
  ToolPreview,
  ToolTransition,
} from '../editorTool';
import { createLinePreview, createPolarLabel } from '../previewShapes';
import { handleSegmentEvent, NO_SEGMENT, type SegmentState } from '../segmentInput';
import { getMeasureSnapOptions } from './measureSnapping';

export const MEASURE_MODES = ['measure', 'dimension', 'note'] as const;

export interface MeasureOptions {
  mode: (typeof MEASURE_MODES)[number];
  /** The localized text that a new note starts with. */
  noteText: string;
}

interface MeasureState {
  /** Holds unsnapped points, because the target of each end depends on the other end. */
  input: SegmentState;
  /** The last complete measurement, which stays visible until the next one. */
  measurement: Segment | null;
  /** The arrow of the note that is being dragged out, from its tip. */
  arrow: Segment | null;
}

const IDLE_STATE: MeasureState = { input: NO_SEGMENT, measurement: null, arrow: null };

function skipSnapping(point: Point): PointerSnap {
  return { point, guides: [], key: null };
}

function snapEnds(pointers: Segment, context: EditorContext): PointerSnap[] {
  return snapMeasurement(context.project, context.floorId, pointers, getMeasureSnapOptions(context));
}

function handleNoteEvent(
  event: ToolEvent,
  { floorId, options }: ToolContext<MeasureOptions>,
): ToolTransition<MeasureState> {
  if (event.type === 'pointerMove')
    return { state: { ...IDLE_STATE, arrow: [event.downPoint, event.point] } };
  if (event.type !== 'pointerUp') return { state: IDLE_STATE };
  const note = {
    floorId,
    text: options.noteText,
    position: roundPoint(event.point),
    arrowTip: event.isTap ? null : roundPoint(event.downPoint),
  };
  return { state: IDLE_STATE, command: (project) => addNote(project, note), createdKind: 'note' };
}

function getMeasurementPreview([start, end]: Segment, { displayFormat }: EditorContext): ToolPreview {
  return {
    primitives: [createLinePreview([start, end])],
    vertices: [start, end],
    labels: [createPolarLabel(start, end, displayFormat)],
  };
}

function getPreview(state: MeasureState, context: ToolContext<MeasureOptions>): ToolPreview {
  const { input, measurement, arrow } = state;
  const { mode } = context.options;
  if (mode === 'note')
    return arrow ? { primitives: [createLinePreview([...arrow])], vertices: [arrow[0]] } : {};

  const pointer = input.gesture?.cursor.point ?? input.anchor;
  if (!pointer) return measurement && mode === 'measure' ? getMeasurementPreview(measurement, context) : {};
  const [start, end] = snapEnds([input.gesture?.start ?? pointer, pointer], context);
  if (input.gesture?.start) return { ...getMeasurementPreview([start.point, end.point], context), snap: end };
  return input.gesture ? { snap: start } : { vertices: [start.point] };
}

export const measureTool: EditorTool<MeasureState, MeasureOptions> = {
  initialState: IDLE_STATE,
  defaultOptions: { mode: 'measure', noteText: '' },

  handleEvent(state, event, context) {
    const { floorId, options } = context;
    if (options.mode === 'note') return handleNoteEvent(event, context);

    const { state: input, completedSegment } = handleSegmentEvent(state.input, event, context, skipSnapping);
    if (!completedSegment) return { state: { ...state, input } };
    const [start, end] = snapEnds(completedSegment, context).map(({ point }) => point);
    if (getDistance(start, end) < MIN_DIMENSION_LENGTH) return { state: IDLE_STATE };
    return options.mode === 'dimension'
      ? { state: IDLE_STATE, command: (project) => addDimension(project, { floorId, start, end }) }
      : { state: { ...IDLE_STATE, measurement: [start, end] } };
  },

  getFeedback(state, context) {
    const { mode } = context.options;
    const awaitsSecondPoint = mode !== 'note' && state.input.anchor !== null;
    return {
      hint: awaitsSecondPoint ? 'editor:hints.measureNext' : `editor:hints.${mode}Start`,
      preview: getPreview(state, context),
    };
  },
};
