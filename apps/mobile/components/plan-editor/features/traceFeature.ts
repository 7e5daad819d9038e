import { traceTool } from '@/lib/editor-tools/trace/traceTool';

import { TraceFloorRows } from '../trace/TraceFloorRows';
import { TraceOptionsBar } from '../trace/TraceOptionsBar';
import { TracePictureButton } from '../trace/TracePictureButton';
import type { EditorFeature } from './editorFeature';

export const traceFeature: EditorFeature = {
  tools: { trace: { tool: traceTool, OptionsBar: TraceOptionsBar } },
  EmptyFloorAction: TracePictureButton,
  FloorSheetSection: TraceFloorRows,
};
