import type { TraceOptions } from '@/lib/editor-tools/trace/traceTool';
import { useEditorStore } from '@/lib/stores/editorStore';

export function startCalibration(): void {
  const { setToolOptions, activateTool } = useEditorStore.getState();
  setToolOptions('trace', { mode: 'scale' } satisfies TraceOptions);
  activateTool('trace');
}
