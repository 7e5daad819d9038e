import type { Bounds } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';
import { useProjectStore } from '@/lib/hooks';
import { createThemedStyles, useTheme } from '@/lib/theme';

import { useToolFeedbackStore } from '../canvas/toolFeedbackStore';
import { useRunHistoryStep } from './useRunHistoryStep';

interface CanvasControlsProps {
  /** The part of the plan that no control covers. */
  visibleBounds: Bounds;
  onFinish: () => void;
  onFitToView: () => void;
  /** Displayed between the buttons. */
  children: ReactNode;
}

/** Undo and redo, and Done or Fit to view. */
export function CanvasControls({
  visibleBounds,
  onFinish,
  onFitToView,
  children,
}: CanvasControlsProps): ReactNode {
  const { shadows } = useTheme();
  const styles = useStyles();
  const { t } = useTranslation(['editor', 'common']);
  const { undo, redo, canUndo, canRedo } = useProjectStore((state) => state);
  const runHistoryStep = useRunHistoryStep(visibleBounds);
  const canFinish = useToolFeedbackStore((state) => state.feedback.canFinish ?? false);

  return (
    <View style={styles.row}>
      <View style={styles.history}>
        <IconButton
          icon="arrow-undo-outline"
          label={t('common:actions.undo')}
          isDisabled={!canUndo}
          isRepeatable
          onPress={() => runHistoryStep(undo, 'undone')}
        />
        <IconButton
          icon="arrow-redo-outline"
          label={t('common:actions.redo')}
          isDisabled={!canRedo}
          isRepeatable
          onPress={() => runHistoryStep(redo, 'redone')}
        />
      </View>
      {children}
      {canFinish ? (
        <Button
          variant="secondary"
          isCompact
          label={t('common:actions.done')}
          onPress={onFinish}
          style={shadows.floating}
        />
      ) : (
        <IconButton icon="scan-outline" label={t('canvas.fitToView')} isFloating onPress={onFitToView} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  history: {
    flexDirection: 'row',
    borderRadius: radius.card,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineOffset: -1,
    outlineColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
}));
