import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChoiceScroller, IconButton, Sheet, ToolButton } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { TOOLBAR_TOOL_IDS } from '@/lib/editor-tools/toolId';
import { useEditorStore } from '@/lib/stores/editorStore';
import { createThemedStyles, useTheme } from '@/lib/theme';

import { TOOL_ICONS } from './toolIcons';

const MIN_TOOL_WIDTH = 58;
const PINNED_BUTTON_WIDTH = sizes.touchTarget + spacing.sm;

export function EditorToolbar({ onHeightChange }: { onHeightChange: (height: number) => void }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { t } = useTranslation('editor');
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const activeToolId = useEditorStore((state) => state.toolId);
  const activateTool = useEditorStore((state) => state.activateTool);
  const [isGridOpen, setIsGridOpen] = useState(false);

  const reportHeight = (event: LayoutChangeEvent): void => onHeightChange(event.nativeEvent.layout.height);

  // The picture's controls replace the tools.
  if (activeToolId === 'trace') {
    return (
      <View style={{ height: insets.bottom, backgroundColor: colors.surface }} onLayout={reportHeight} />
    );
  }

  // Half of a tool at the edge shows that the bar scrolls.
  const scrollerWidth = width - PINNED_BUTTON_WIDTH - spacing.xs;
  const toolWidth = scrollerWidth / (Math.floor(scrollerWidth / (MIN_TOOL_WIDTH * fontScale) - 0.5) + 0.5);
  const options = TOOLBAR_TOOL_IDS.map((toolId) => ({ value: toolId, label: t(`tools.${toolId}`) }));

  return (
    <View
      role="toolbar"
      style={[styles.bar, { paddingBottom: insets.bottom + spacing.xs }]}
      onLayout={reportHeight}
    >
      <ChoiceScroller
        options={options}
        value={activeToolId}
        style={styles.scroller}
        contentContainerStyle={styles.scrollerContent}
        renderOption={({ value, label }) => (
          <ToolButton
            icon={TOOL_ICONS[value]}
            label={value === 'parallelWall' || value === 'room' ? t(`shortToolNames.${value}`) : label}
            accessibilityLabel={label}
            isSelected={value === activeToolId}
            onPress={() => activateTool(value)}
            style={{ width: toolWidth, paddingHorizontal: 0 }}
          />
        )}
      />
      <View style={styles.pinnedButton}>
        <IconButton
          icon="grid-outline"
          label={t('allTools')}
          color="primary"
          onPress={() => setIsGridOpen(true)}
        />
      </View>
      {isGridOpen && (
        <Sheet title={t('allTools')} onClose={() => setIsGridOpen(false)}>
          <View style={styles.grid}>
            {options.map(({ value, label }) => (
              <ToolButton
                key={value}
                icon={TOOL_ICONS[value]}
                label={label}
                isSelected={value === activeToolId}
                onPress={() => {
                  setIsGridOpen(false);
                  activateTool(value);
                }}
                style={styles.gridCell}
              />
            ))}
          </View>
        </Sheet>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  scroller: { flexGrow: 1, flexShrink: 1 },
  scrollerContent: { paddingHorizontal: spacing.xs },
  pinnedButton: {
    width: PINNED_BUTTON_WIDTH,
    alignItems: 'center',
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  gridCell: { width: '25%', paddingVertical: spacing.lg, paddingHorizontal: 0 },
}));
