import type { Bounds } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/lib/theme';

import { useToolFeedbackStore } from '../canvas/toolFeedbackStore';
import { HistoryButtons } from './HistoryButtons';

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
  const { t } = useTranslation(['editor', 'common']);
  const canFinish = useToolFeedbackStore((state) => state.feedback.canFinish ?? false);

  return (
    <View style={styles.row}>
      <HistoryButtons visibleBounds={visibleBounds} />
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

const styles = StyleSheet.create({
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
});
