import { useEditorStore } from '@/lib/stores/editorStore';

import type { ToolOptionsProps } from './editorProps';
import { TOOL_DEFINITIONS, type ToolDefinition } from './toolDefinitions';
import { useActiveFloor } from './useActiveFloor';

/** Returns the active tool's definition, with the props of its options bar and sheet. */
export function useActiveTool(): ToolOptionsProps<unknown> & { definition: ToolDefinition } {
  const toolId = useEditorStore((state) => state.toolId);
  const options = useEditorStore((state) => state.toolOptions[state.toolId]);
  const setToolOptions = useEditorStore((state) => state.setToolOptions);
  const definition = TOOL_DEFINITIONS[toolId];
  return {
    definition,
    floorId: useActiveFloor().id,
    options: options ?? definition.tool.defaultOptions,
    onOptionsChange: (changedOptions) => setToolOptions(toolId, changedOptions),
  };
}
