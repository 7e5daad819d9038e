import { type ReactNode, useEffect, useState } from 'react';
import { type LayoutChangeEvent, type LayoutRectangle, View } from 'react-native';

import { EditorSheet } from '@/components/plan-editor/EditorSheet';
import { EditorWorkspace } from '@/components/plan-editor/EditorWorkspace';
import { EditorToolbar } from '@/components/plan-editor/toolbar/EditorToolbar';
import { EditorTopBar } from '@/components/plan-editor/top-bar/EditorTopBar';
import { useBackHandler } from '@/lib/hooks';
import { useEditorStore } from '@/lib/stores/editorStore';
import { createThemedStyles } from '@/lib/theme';

export function PlanEditorScreen(): ReactNode {
  const styles = useStyles();
  const [workspaceLayout, setWorkspaceLayout] = useState<LayoutRectangle | null>(null);
  const [toolbarHeight, setToolbarHeight] = useState(0);
  const hasActiveTool = useEditorStore((state) => state.toolId !== 'select' && state.sheetHeight === 0);
  const activateTool = useEditorStore((state) => state.activateTool);
  const resetEditor = useEditorStore((state) => state.resetEditor);

  useBackHandler(() => activateTool('select'), hasActiveTool);
  useEffect(() => resetEditor, [resetEditor]);

  function updateWorkspaceLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen beneath another one can report an empty layout.
    if (layout.height > 0) setWorkspaceLayout(layout);
  }

  return (
    <View style={styles.container}>
      <EditorTopBar />
      <View testID="plan-workspace" style={styles.container} onLayout={updateWorkspaceLayout}>
        {workspaceLayout && (
          <EditorWorkspace
            width={workspaceLayout.width}
            height={workspaceLayout.height}
            toolbarHeight={toolbarHeight}
          />
        )}
      </View>
      <EditorToolbar onHeightChange={setToolbarHeight} />
      <EditorSheet />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
}));
