import type { EditorTool, LengthInput, ToolContext, ToolEvent, ToolTransition } from './editorTool';

export function getToolTransition<State, Options>(
  tool: EditorTool<State, Options>,
  state: State,
  event: ToolEvent | LengthInput,
  context: ToolContext<Options>,
): ToolTransition<State> {
  if (event.type !== 'length') return tool.handleEvent(state, event, context);
  return tool.handleLengthInput?.(state, event, context) ?? { state };
}
