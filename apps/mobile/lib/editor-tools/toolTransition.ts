import type { EditorTool, ToolContext, ToolInput, ToolTransition } from './editorTool';

export function getToolTransition<State, Options>(
  tool: EditorTool<State, Options>,
  state: State,
  event: ToolInput,
  context: ToolContext<Options>,
): ToolTransition<State> {
  if (event.type === 'longPress') return tool.handleLongPress?.(state, event.point, context) ?? { state };
  if (event.type !== 'length') return tool.handleEvent(state, event, context);
  return tool.handleLengthInput?.(state, event, context) ?? { state };
}
