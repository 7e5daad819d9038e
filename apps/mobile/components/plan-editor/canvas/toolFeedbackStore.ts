import type { Point } from '@atrio/engine';
import { create } from 'zustand';

import type { ToolFeedback } from '@/lib/editor-tools/editorTool';

export interface ToolFeedbackState {
  feedback: ToolFeedback;
  /** The plan position of the finger that uses the tool. */
  pointerPoint: Point | null;
}

/** Changes on every pointer move. Components select primitive values from it, so that a move renders nothing. */
export const useToolFeedbackStore = create<ToolFeedbackState>()(() => ({
  feedback: { hint: null },
  pointerPoint: null,
}));
