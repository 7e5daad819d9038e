import { NO_SHEET_INSETS, PANEL_WIDTH, type SheetInsets } from './sheetPlacement';
import type { Size, WindowLayout } from './windowLayout';

interface EditorConditions {
  window: WindowLayout;
  safeArea: SheetInsets;
  sheetInsets: SheetInsets;
  keyboardHeight: number;
  toolbarHeight: number;
  /** Only a tablet has space for the 3D pane. */
  isSplitViewEnabled: boolean;
}

interface ScenePane {
  size: Partial<Size>;
  /** Sheets open over the pane at this width, and so leave the whole plan visible. */
  sheetWidth: number;
  /** The part of the pane that the open sheet covers. */
  sheetInsets: SheetInsets;
}

interface EditorLayout {
  /** The part of the plan's canvas that a sheet, the keyboard or the system covers. */
  canvasInsets: SheetInsets;
  /** The distance from the bottom of the window to the canvas's controls, without a sheet or keyboard. */
  controlsOffset: number;
  scenePane: ScenePane | null;
}

/** The 3D pane's fraction of the window's longer side. */
const SCENE_PANE_RATIO = 0.44;

function getScenePane({ window, sheetInsets, isSplitViewEnabled }: EditorConditions): ScenePane | null {
  if (!isSplitViewEnabled || window.windowClass !== 'tablet') return null;
  const length = Math.ceil(Math.max(window.width, window.height) * SCENE_PANE_RATIO);
  if (window.isLandscape) return { size: { width: length }, sheetWidth: length, sheetInsets };
  return {
    size: { height: length },
    sheetWidth: PANEL_WIDTH,
    sheetInsets: sheetInsets.bottom > 0 ? { right: PANEL_WIDTH, bottom: 0 } : NO_SHEET_INSETS,
  };
}

export function getEditorLayout(conditions: EditorConditions): EditorLayout {
  const { window, safeArea, keyboardHeight, toolbarHeight } = conditions;
  const scenePane = getScenePane(conditions);
  const isPaneBeside = scenePane !== null && window.isLandscape;
  const sheetInsets = isPaneBeside ? NO_SHEET_INSETS : conditions.sheetInsets;
  const heightBelowCanvas = window.windowClass === 'narrow' ? toolbarHeight : (scenePane?.size.height ?? 0);
  const controlsOffset = Math.max(heightBelowCanvas, safeArea.bottom);
  return {
    canvasInsets: {
      right: isPaneBeside ? 0 : Math.max(sheetInsets.right, safeArea.right),
      bottom: Math.max(sheetInsets.bottom, keyboardHeight, controlsOffset) - heightBelowCanvas,
    },
    controlsOffset,
    scenePane,
  };
}
