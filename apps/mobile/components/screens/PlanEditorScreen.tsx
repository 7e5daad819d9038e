import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusedProjectProvider } from '@/components/layouts/FocusedProjectProvider';
import { EditorSheet } from '@/components/plan-editor/EditorSheet';
import { EditorWorkspace, type WorkspaceLayout } from '@/components/plan-editor/EditorWorkspace';
import { EditorToolbar } from '@/components/plan-editor/toolbar/EditorToolbar';
import { ToolHint } from '@/components/plan-editor/toolbar/ToolHint';
import { EditorTopBar } from '@/components/plan-editor/top-bar/EditorTopBar';
import { useActiveFloor } from '@/components/plan-editor/useActiveFloor';
import { SheetHostContext } from '@/components/ui';
import { ScenePane } from '@/components/viewer/ScenePane';
import { useBackHandler } from '@/lib/hooks';
import { useBottomInset } from '@/lib/hooks/useBottomInset';
import { useKeyboardHeight } from '@/lib/hooks/useKeyboardHeight';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { getEditorLayout } from '@/lib/layout/editorLayout';
import { NO_SHEET_INSETS, type SheetInsets } from '@/lib/layout/sheetPlacement';
import { useEditorStore } from '@/lib/stores/editorStore';
import { createThemedStyles } from '@/lib/theme';

function ActiveFloorScene({ sheetInsets }: { sheetInsets: SheetInsets }): ReactNode {
  return <ScenePane floorId={useActiveFloor().id} sheetInsets={sheetInsets} />;
}

function PlanEditor(): ReactNode {
  const styles = useStyles();
  const [workspaceLayout, setWorkspaceLayout] = useState<WorkspaceLayout | null>(null);
  const [toolbarHeight, setToolbarHeight] = useState(0);
  const [sheetInsets, setSheetInsets] = useState(NO_SHEET_INSETS);
  const hasSheet = sheetInsets !== NO_SHEET_INSETS;
  const hasActiveTool = useEditorStore((state) => state.toolId !== 'select');
  const activateTool = useEditorStore((state) => state.activateTool);
  const isSplitViewEnabled = useEditorStore((state) => state.isSplitViewEnabled);
  const isFocused = useIsFocused();

  const window = useWindowLayout();
  const isToolbarVertical = window.windowClass !== 'narrow';
  const { canvasInsets, controlsOffset, scenePane } = getEditorLayout({
    window,
    safeArea: { right: useSafeAreaInsets().right, bottom: useBottomInset() },
    sheetInsets,
    keyboardHeight: useKeyboardHeight(),
    toolbarHeight,
    isSplitViewEnabled,
  });

  useBackHandler(() => activateTool('select'), hasActiveTool && !hasSheet);

  function updateWorkspaceLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen beneath another one can report an empty layout.
    if (layout.height > 0)
      setWorkspaceLayout({ ...layout, layoutKey: `${layout.width} ${scenePane !== null}` });
  }

  return (
    <View style={styles.container}>
      <EditorTopBar>{window.windowClass === 'short' && !hasSheet && <ToolHint />}</EditorTopBar>
      <View style={[styles.container, isToolbarVertical && styles.toolbarLeft]}>
        <View style={[styles.container, window.isLandscape && styles.paneRight]}>
          <View testID="plan-workspace" style={styles.container} onLayout={updateWorkspaceLayout}>
            {workspaceLayout && (
              <EditorWorkspace
                layout={workspaceLayout}
                coveredInsets={canvasInsets}
                hasSheet={hasSheet}
                bottomOffset={controlsOffset}
              />
            )}
          </View>
          {scenePane && (
            <View
              style={[styles.pane, window.isLandscape ? styles.paneBeside : styles.paneBelow, scenePane.size]}
            >
              {/* Beneath another screen, the pane would hold a second scene in memory. */}
              {isFocused && <ActiveFloorScene sheetInsets={scenePane.sheetInsets} />}
            </View>
          )}
        </View>
        <EditorToolbar isVertical={isToolbarVertical} onHeightChange={setToolbarHeight} />
      </View>
      <SheetHostContext value={{ onInsetsChange: setSheetInsets, dockWidth: scenePane?.sheetWidth }}>
        <EditorSheet />
      </SheetHostContext>
    </View>
  );
}

export function PlanEditorScreen(): ReactNode {
  return (
    <FocusedProjectProvider>
      <PlanEditor />
    </FocusedProjectProvider>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  toolbarLeft: { flexDirection: 'row-reverse' },
  paneRight: { flexDirection: 'row' },
  pane: { overflow: 'hidden', borderColor: colors.borderStrong },
  paneBeside: { borderLeftWidth: 1 },
  // A keyboard or a notice that shortens the screen must leave space for the plan.
  paneBelow: { maxHeight: '50%', borderTopWidth: 1 },
}));
