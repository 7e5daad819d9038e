import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { PictureColumnCountContext } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';
import { ContentWidthContext } from '@/lib/hooks/useContentWidth';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { getOptionsWidth } from '@/lib/layout/toolOptionsLayout';
import { createThemedStyles } from '@/lib/theme';

import type { OptionsBarProps } from '../editorProps';
import { useActiveTool } from '../useActiveTool';

const PALETTE_COLUMN_COUNT = 2;

interface ToolOptionsBarProps extends Pick<OptionsBarProps<unknown>, 'onLengthInput'> {
  /** On a phone in landscape, pictures form a palette that scrolls within this height. */
  maxPaletteHeight: number;
}

/** The options of the active tool: a bar above a bottom tool bar, and otherwise a card over the canvas. */
export function ToolOptionsBar({ maxPaletteHeight, onLengthInput }: ToolOptionsBarProps): ReactNode {
  const styles = useStyles();
  const { definition, ...props } = useActiveTool();
  const window = useWindowLayout();
  const { OptionsBar, optionsKind = 'form' } = definition;
  if (!OptionsBar) return null;

  const { windowClass } = window;
  const width = getOptionsWidth(window, optionsKind);
  const content = (
    <View style={[styles.content, windowClass === 'short' && optionsKind === 'row' && styles.compactContent]}>
      <ContentWidthContext value={width}>
        <OptionsBar {...props} onLengthInput={onLengthInput} />
      </ContentWidthContext>
    </View>
  );
  return (
    <View style={[styles.bar, windowClass !== 'narrow' && styles.card, styles[windowClass], { width }]}>
      {windowClass === 'short' && optionsKind === 'pictures' ? (
        <ScrollView persistentScrollbar alwaysBounceVertical={false} style={{ maxHeight: maxPaletteHeight }}>
          <PictureColumnCountContext value={PALETTE_COLUMN_COUNT}>{content}</PictureColumnCountContext>
        </ScrollView>
      ) : (
        content
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  bar: { borderColor: colors.border, backgroundColor: colors.surface },
  content: { gap: spacing.sm, paddingVertical: spacing.sm, paddingHorizontal: spacing.lg },
  compactContent: { paddingVertical: spacing.xs, paddingHorizontal: spacing.xs },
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
