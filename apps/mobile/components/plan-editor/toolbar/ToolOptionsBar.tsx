import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { ContentWidthContext } from '@/lib/hooks/useContentWidth';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { createThemedStyles } from '@/lib/theme';

import type { OptionsBarProps } from '../editorProps';
import { useActiveTool } from '../useActiveTool';

const CARD_WIDTHS = { short: 356, tablet: 480 };
/** The width that the options cover at the right edge of the canvas on a phone in landscape. */
export const SIDE_OPTIONS_WIDTH = CARD_WIDTHS.short + spacing.md;

/** The options of the active tool: a bar above a bottom tool bar, and otherwise a card over the canvas. */
export function ToolOptionsBar({
  onLengthInput,
}: Pick<OptionsBarProps<unknown>, 'onLengthInput'>): ReactNode {
  const styles = useStyles();
  const { definition, ...props } = useActiveTool();
  const { windowClass, width: windowWidth } = useWindowLayout();
  if (!definition.OptionsBar) return null;
  const width = windowClass === 'narrow' ? windowWidth : CARD_WIDTHS[windowClass];
  return (
    <View style={[styles.bar, windowClass !== 'narrow' && styles.card, styles[windowClass], { width }]}>
      <ContentWidthContext value={width}>
        <definition.OptionsBar {...props} onLengthInput={onLengthInput} />
      </ContentWidthContext>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  bar: {
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  card: {
    overflow: 'hidden',
    marginBottom: spacing.sm,
    borderRadius: radius.sheet,
    ...shadows.sheet,
  },
  narrow: { borderTopWidth: 1 },
  short: { alignSelf: 'flex-end', marginRight: spacing.md },
  tablet: { alignSelf: 'center' },
}));
