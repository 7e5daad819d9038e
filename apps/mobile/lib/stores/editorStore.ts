import type { ElementRef, Point } from '@atrio/engine';
import { create } from 'zustand';

import type { LengthEdit } from '@/lib/editor-tools/editorTool';
import type { ToolId } from '@/lib/editor-tools/toolId';

interface EditorState {
  /** `null`, or the id of a deleted floor, shows the ground floor. */
  floorId: string | null;
  toolId: ToolId;
  /** Options that the user changed. They outlast the tool's activation. */
  toolOptions: Partial<Record<ToolId, unknown>>;
  selection: ElementRef | null;
  /** The canvas centers the selection while it is this same object. */
  focusRequest: ElementRef | null;
  /** The plan point at the center of the canvas, updated when a pan or zoom ends. */
  canvasCenter: Point;
  /** The length that the user is typing. */
  lengthEdit: LengthEdit | null;
  /** Displays a 3D pane beside the plan, on a tablet. */
  isSplitViewEnabled: boolean;
  /** Marks what a renovation removes and adds, in the plan and in 3D. */
  showsChanges: boolean;
}

interface EditorActions {
  activateFloor: (floorId: string) => void;
  /** Replaces the id of a deleted floor, so that restoring that floor does not display it under the selection. */
  setFloorId: (floorId: string) => void;
  activateTool: (toolId: ToolId) => void;
  setToolOptions: (toolId: ToolId, options: unknown) => void;
  /** Replaces the selection and keeps the active tool. */
  setSelection: (selection: ElementRef | null) => void;
  /** Selects `element` with the Select tool, which opens its properties sheet. */
  selectElement: (element: ElementRef) => void;
  /** Activates the tool for several elements, whose options hold `elements`. */
  selectElements: (elements: ElementRef[]) => void;
  /** Selects `element` on `floorId` and centers the canvas on it. */
  focusElement: (element: ElementRef, floorId: string) => void;
  releaseFocus: () => void;
  setCanvasCenter: (canvasCenter: Point) => void;
  setLengthEdit: (lengthEdit: LengthEdit | null) => void;
  toggleSplitView: () => void;
  setShowsChanges: (showsChanges: boolean) => void;
  resetEditor: () => void;
}

const INITIAL_STATE: EditorState = {
  floorId: null,
  toolId: 'select',
  toolOptions: {},
  selection: null,
  focusRequest: null,
  canvasCenter: [0, 0],
  lengthEdit: null,
  isSplitViewEnabled: false,
  showsChanges: false,
};

/** View state of the plan editor, whose floor and selection 3D shares. The project and its history are in the project store. */
export const useEditorStore = create<EditorState & EditorActions>()((set) => ({
  ...INITIAL_STATE,
  activateFloor: (floorId) =>
    set(({ toolOptions }) => ({
      floorId,
      selection: null,
      toolOptions: { ...toolOptions, multiSelect: undefined },
    })),
  setFloorId: (floorId) => set({ floorId }),
  activateTool: (toolId) =>
    set(({ selection }) => ({
      toolId,
      // The Parallel wall tool starts from the selected wall.
      selection: toolId === 'parallelWall' && selection?.kind === 'wall' ? selection : null,
    })),
  setToolOptions: (toolId, options) =>
    set(({ toolOptions }) => ({ toolOptions: { ...toolOptions, [toolId]: options } })),
  setSelection: (selection) => set({ selection }),
  selectElement: (element) => set({ toolId: 'select', selection: element }),
  selectElements: (elements) =>
    set(({ toolOptions }) => ({
      toolId: 'multiSelect',
      selection: null,
      toolOptions: { ...toolOptions, multiSelect: { elements } },
    })),
  focusElement: (element, floorId) =>
    set({ floorId, toolId: 'select', selection: element, focusRequest: element }),
  releaseFocus: () => set({ focusRequest: null }),
  setCanvasCenter: (canvasCenter) => set({ canvasCenter }),
  setLengthEdit: (lengthEdit) => set({ lengthEdit }),
  toggleSplitView: () => set((state) => ({ isSplitViewEnabled: !state.isSplitViewEnabled })),
  setShowsChanges: (showsChanges) => set({ showsChanges }),
  resetEditor: () => set(INITIAL_STATE),
}));
