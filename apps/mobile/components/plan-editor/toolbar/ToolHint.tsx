import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui';
import { radius, sizes, spacing } from '@/constants/theme';
import { EDITOR_NAMESPACES } from '@/lib/editor-tools/editorTool';
import { useEditorStore } from '@/lib/stores/editorStore';
import { createThemedStyles } from '@/lib/theme';

import { useToolFeedbackStore } from '../canvas/toolFeedbackStore';

interface ToolHintProps {
  /** Adds a background, for use over the canvas. */
  isFloating?: boolean;
}

/** Tells the user what the active tool expects. It takes the free width of a row. */
export function ToolHint({ isFloating = false }: ToolHintProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(EDITOR_NAMESPACES);
  const hint = useToolFeedbackStore((state) => state.feedback.hint);
  const isTypingLength = useEditorStore((state) => state.lengthEdit !== null);
  if (!hint || isTypingLength) return null;

  return (
    <View style={[styles.hint, isFloating && styles.floating]}>
      <AppText
        aria-live="polite"
        variant="caption"
        color={isFloating ? 'inverseText' : 'textSecondary'}
        align="center"
      >
        {t(hint)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hint: {
    flex: 1.5,
    maxWidth: sizes.floatingBar,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    pointerEvents: 'none',
  },
  floating: { borderRadius: radius.card, backgroundColor: colors.inverseSurface },
}));
