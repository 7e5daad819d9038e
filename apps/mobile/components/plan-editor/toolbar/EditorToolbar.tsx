import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChoiceScroller, IconButton, Sheet, ToolButton } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { textStyles } from '@/constants/typography';
import { PARENT_TOOL_IDS, TOOLBAR_TOOL_IDS } from '@/lib/editor-tools/toolId';
import { useFontScale } from '@/lib/hooks/useFontScale';
import { useEditorStore } from '@/lib/stores/editorStore';
import { createThemedStyles } from '@/lib/theme';

import { TOOL_ICONS } from './toolIcons';

const TOOL_LABEL_WIDTH = 54;
const MIN_TOOL_HEIGHT = 48;
const VERTICAL_TOOL_WIDTH = 64;
const PINNED_BUTTON_SIZE = sizes.touchTarget + spacing.sm;

interface EditorToolbarProps {
  /** The bar is at the left edge of the screen, and not at its bottom. */
  isVertical: boolean;
  onHeightChange: (height: number) => void;
}

/** Returns the length of a tool along the bar. Half of a tool at the edge shows that the bar scrolls. */
function getToolLength(barLength: number, minToolLength: number): number {
  const scrollerLength = barLength - PINNED_BUTTON_SIZE - spacing.xs;
  const visibleCount = Math.floor(scrollerLength / minToolLength - 0.5) + 0.5;
  return visibleCount > TOOLBAR_TOOL_IDS.length ? minToolLength : scrollerLength / visibleCount;
}

export function EditorToolbar({ isVertical, onHeightChange }: EditorToolbarProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('editor');
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const fontScale = useFontScale();
  const activeToolId = useEditorStore(({ toolId }) => PARENT_TOOL_IDS[toolId] ?? toolId);
  const activateTool = useEditorStore((state) => state.activateTool);
  const [isGridOpen, setIsGridOpen] = useState(false);

  const reportHeight = (event: LayoutChangeEvent): void => onHeightChange(event.nativeEvent.layout.height);

  // The picture's controls replace the tools.
  if (activeToolId === 'trace') {
    const safeAreaSize = isVertical ? { width: insets.left } : { height: insets.bottom };
    return <View style={[styles.bar, safeAreaSize]} onLayout={reportHeight} />;
  }

  const verticalBarHeight = height - insets.top - sizes.header - insets.bottom;
  const labelGrowth = textStyles.toolLabel.lineHeight * (fontScale - 1);
  const toolSize = isVertical
    ? {
        width: VERTICAL_TOOL_WIDTH * fontScale,
        minHeight: getToolLength(verticalBarHeight, MIN_TOOL_HEIGHT + labelGrowth),
      }
    : { width: getToolLength(width, TOOL_LABEL_WIDTH * fontScale + spacing.xs) };
  const barStyle = isVertical
    ? [styles.verticalBar, { paddingLeft: insets.left + spacing.xs, paddingBottom: insets.bottom }]
    : [styles.horizontalBar, { paddingBottom: insets.bottom + spacing.xs }];
  const options = TOOLBAR_TOOL_IDS.map((toolId) => ({ value: toolId, label: t(`tools.${toolId}`) }));

  return (
    <View role="toolbar" style={[styles.bar, barStyle]} onLayout={reportHeight}>
      <ChoiceScroller
        options={options}
        value={activeToolId}
        style={styles.scroller}
        horizontal={!isVertical}
        contentContainerStyle={isVertical ? styles.verticalTools : styles.horizontalTools}
        renderOption={({ value, label }) => (
          <ToolButton
            icon={TOOL_ICONS[value]}
            label={value === 'parallelWall' || value === 'room' ? t(`shortToolNames.${value}`) : label}
            accessibilityLabel={label}
            isSelected={value === activeToolId}
            onPress={() => activateTool(value)}
            style={[styles.tool, toolSize]}
          />
        )}
      />
      <View style={[styles.pinnedButton, isVertical ? styles.pinnedBelow : styles.pinnedBeside]}>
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
                style={[styles.gridCell, fontScale > 1 && styles.wideGridCell]}
              />
            ))}
          </View>
        </Sheet>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { alignItems: 'center', borderColor: colors.border, backgroundColor: colors.surface },
  horizontalBar: { flexDirection: 'row', paddingTop: spacing.xs, borderTopWidth: 1 },
  verticalBar: { paddingRight: spacing.xs, borderRightWidth: 1 },
  scroller: { flexGrow: 1, flexShrink: 1 },
  horizontalTools: { paddingHorizontal: spacing.xs },
  verticalTools: { paddingVertical: spacing.xs },
  tool: { paddingHorizontal: 0 },
  pinnedButton: { width: PINNED_BUTTON_SIZE, alignItems: 'center', borderColor: colors.border },
  pinnedBeside: { borderLeftWidth: 1 },
  pinnedBelow: { paddingVertical: spacing.xs, borderTopWidth: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  gridCell: { width: '25%', paddingVertical: spacing.lg, paddingHorizontal: 0 },
  wideGridCell: { width: '33%', paddingVertical: spacing.md },
}));
