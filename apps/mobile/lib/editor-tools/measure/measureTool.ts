import { formatAngle, getVectorAngle, normalizeDegrees, type Segment, subtractVectors } from '@atrio/engine';

import type { EditorContext, EditorTool, ToolPreview } from '../editorTool';
import { createLengthLabel, createLinePreview } from '../previewShapes';
import { handleSegmentEvent, NO_SEGMENT, type SegmentState } from '../segmentInput';

interface MeasureState {
  input: SegmentState;
  /** The last complete measurement, which stays visible until the next one. */
  measurement: Segment | null;
}

function getMeasurementPreview([start, end]: Segment, { displayFormat }: EditorContext): ToolPreview {
  const label = createLengthLabel(start, end, displayFormat);
  const angle = normalizeDegrees(getVectorAngle(subtractVectors(end, start)));
  return {
    primitives: [createLinePreview([start, end])],
    vertices: [start, end],
    labels: [{ ...label, text: `${label.text} · ${formatAngle(angle, displayFormat.language)}` }],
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
