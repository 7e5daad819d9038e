import { type ReactNode, useEffect, useState } from 'react';
import { type LayoutChangeEvent, type LayoutRectangle, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EditorSheet } from '@/components/plan-editor/EditorSheet';
import { EditorWorkspace } from '@/components/plan-editor/EditorWorkspace';
import { EditorToolbar } from '@/components/plan-editor/toolbar/EditorToolbar';
import { ToolHint } from '@/components/plan-editor/toolbar/ToolHint';
import { EditorTopBar } from '@/components/plan-editor/top-bar/EditorTopBar';
import { SheetHostContext } from '@/components/ui';
import { useBackHandler } from '@/lib/hooks';
import { useBottomInset } from '@/lib/hooks/useBottomInset';
import { useKeyboardHeight } from '@/lib/hooks/useKeyboardHeight';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { NO_SHEET_INSETS } from '@/lib/layout/sheetPlacement';
import { useEditorStore } from '@/lib/stores/editorStore';
import { createThemedStyles } from '@/lib/theme';

export function PlanEditorScreen(): ReactNode {
  const styles = useStyles();
  const [workspaceLayout, setWorkspaceLayout] = useState<LayoutRectangle | null>(null);
  const [toolbarHeight, setToolbarHeight] = useState(0);
  const [sheetInsets, setSheetInsets] = useState(NO_SHEET_INSETS);
  const hasSheet = sheetInsets !== NO_SHEET_INSETS;
  const hasActiveTool = useEditorStore((state) => state.toolId !== 'select');
  const activateTool = useEditorStore((state) => state.activateTool);
  const resetEditor = useEditorStore((state) => state.resetEditor);

  const { windowClass } = useWindowLayout();
  const isToolbarVertical = windowClass !== 'narrow';
  const bottomBarHeight = isToolbarVertical ? 0 : toolbarHeight;
  const bottomOffset = Math.max(bottomBarHeight, useBottomInset());
  const coveredInsets = {
    right: Math.max(sheetInsets.right, useSafeAreaInsets().right),
    // A sheet or the keyboard covers a bottom tool bar first.
    bottom: Math.max(sheetInsets.bottom, useKeyboardHeight(), bottomOffset) - bottomBarHeight,
  };

  useBackHandler(() => activateTool('select'), hasActiveTool && !hasSheet);
  useEffect(() => resetEditor, [resetEditor]);

  function updateWorkspaceLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen beneath another one can report an empty layout.
    if (layout.height > 0) setWorkspaceLayout(layout);
  }

  return (
    <View style={styles.container}>
      <EditorTopBar>{windowClass === 'short' && !hasSheet && <ToolHint />}</EditorTopBar>
      <View style={[styles.container, isToolbarVertical && styles.toolbarLeft]}>
        <View testID="plan-workspace" style={styles.container} onLayout={updateWorkspaceLayout}>
          {workspaceLayout && (
            <EditorWorkspace
              layout={workspaceLayout}
              coveredInsets={coveredInsets}
              hasSheet={hasSheet}
              bottomOffset={bottomOffset}
            />
          )}
        </View>
        <EditorToolbar isVertical={isToolbarVertical} onHeightChange={setToolbarHeight} />
      </View>
      <SheetHostContext value={{ onInsetsChange: setSheetInsets }}>
        <EditorSheet />
      </SheetHostContext>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  toolbarLeft: { flexDirection: 'row-reverse' },
}));
