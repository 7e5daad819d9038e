import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

import type {
  EditorTool,
  LengthInput,
  ToolContext,
  ToolEvent,
  ToolInput,
} from '@/lib/editor-tools/editorTool';
import { getToolTransition } from '@/lib/editor-tools/toolTransition';
import { useProjectStoreApi, useServices } from '@/lib/hooks';
import { useEditorStore } from '@/lib/stores/editorStore';

import { useRunCommand } from '../useRunCommand';
import { useToolFeedbackStore } from './toolFeedbackStore';

const LONG_PRESS_DURATION_MS = 500;

/** Runs the state machine of `tool` outside React state. Returns the function that sends it an event. */
export function useToolSession(
  tool: EditorTool<unknown, unknown>,
  context: ToolContext<unknown>,
): (event: ToolEvent | LengthInput) => void {
  const runCommand = useRunCommand();
  const { haptics } = useServices();
  const projectStore = useProjectStoreApi();
  const sessionRef = useRef({ tool, context, state: tool.initialState });

  useLayoutEffect(() => {
    const previous = sessionRef.current;
    const isSameTool = previous.tool === tool && previous.context.floorId === context.floorId;
    // An edit from elsewhere, such as an undo, may have removed what the state refers to.
    const isContinued = isSameTool && previous.context.project === context.project;
    const state = isContinued ? previous.state : tool.initialState;
    sessionRef.current = { tool, context, state };
    if (!isSameTool) useEditorStore.getState().setLengthEdit(null);
    useToolFeedbackStore.setState({ feedback: tool.getFeedback(state, context) });
  }, [tool, context]);

  const sendInput = useCallback(
    (event: ToolInput) => {
      const session = sessionRef.current;
      const editor = useEditorStore.getState();
      if (event.type === 'pointerDown') {
        Keyboard.dismiss();
        editor.releaseFocus();
        editor.setFloorId(session.context.floorId);
      }
      const {
        state,
        command,
        createdKind,
        floorId,
        selection,
        selectedElements,
        activatesSelect,
        lengthEdit,
      } = getToolTransition(session.tool, session.state, event, session.context);
      if (event.type === 'longPress' && state !== session.state) haptics.playTick();
      const result = command && runCommand(command);
      session.state = result?.ok === false ? session.tool.initialState : state;
      if (floorId) editor.setFloorId(floorId);
      if (activatesSelect) editor.activateTool('select');
      if (selectedElements) editor.selectElements(selectedElements);
      if (selection !== undefined) editor.setSelection(selection);
      if (event.type === 'pointerUp') editor.setLengthEdit(lengthEdit ?? null);
      if (result?.ok) {
        session.context = { ...session.context, project: projectStore.getState().project };
        if (createdKind && result.createdId)
          editor.selectElement({ kind: createdKind, id: result.createdId });
      }

      const feedback = session.tool.getFeedback(session.state, session.context);
      const snapKey = feedback.preview?.snap?.key;
      if (snapKey && snapKey !== useToolFeedbackStore.getState().feedback.preview?.snap?.key)
        haptics.playTick();
      const isPointerDown =
        event.type === 'pointerDown' || event.type === 'pointerMove' || event.type === 'longPress';
      useToolFeedbackStore.setState({ feedback, pointerPoint: isPointerDown ? event.point : null });
    },
    [haptics, projectStore, runCommand],
  );

  const longPressTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(longPressTimerRef.current), []);
  return useCallback(
    (event) => {
      clearTimeout(longPressTimerRef.current);
      sendInput(event);
      if (event.type === 'pointerDown')
        longPressTimerRef.current = setTimeout(
          () => sendInput({ ...event, type: 'longPress' }),
          LONG_PRESS_DURATION_MS,
        );
    },
    [sendInput],
  );
}
