import type { Segment } from '@atrio/engine';

import type { EditorContext, EditorTool, ToolPreview } from '../editorTool';
import { createLinePreview, createPolarLabel } from '../previewShapes';
import { handleSegmentEvent, NO_SEGMENT, type SegmentState } from '../segmentInput';

interface MeasureState {
  input: SegmentState;
  /** The last complete measurement, which stays visible until the next one. */
  measurement: Segment | null;
}

function getMeasurementPreview([start, end]: Segment, { displayFormat }: EditorContext): ToolPreview {
  return {
    primitives: [createLinePreview([start, end])],
    vertices: [start, end],
    labels: [createPolarLabel(start, end, displayFormat)],
  };
}

export const measureTool: EditorTool<MeasureState> = {
  initialState: { input: NO_SEGMENT, measurement: null },
  defaultOptions: null,

  handleEvent({ input, measurement }, event, context) {
    const { state, completedSegment } = handleSegmentEvent(input, event, context);
    return { state: { input: state, measurement: completedSegment ?? measurement } };
  },

  getFeedback({ input: { anchor, gesture }, measurement }, context) {
    const hint = anchor ? 'editor:hints.measureNext' : 'editor:hints.measureStart';
    if (gesture?.start) {
      return {
        hint,
        preview: {
          ...getMeasurementPreview([gesture.start, gesture.cursor.point], context),
          snap: gesture.cursor,
        },
      };
    }
    if (gesture) return { hint, preview: { snap: gesture.cursor } };
    if (anchor) return { hint, preview: { vertices: [anchor] } };
    return { hint, preview: measurement ? getMeasurementPreview(measurement, context) : {} };
  },
};
