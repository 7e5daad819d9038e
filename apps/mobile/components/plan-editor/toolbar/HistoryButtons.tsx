import type { Bounds } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui';
import { radius } from '@/constants/theme';
import { useProjectStore, useRunHistoryStep } from '@/lib/hooks';
import { createThemedStyles } from '@/lib/theme';

/** Undo and Redo. A toast names a change that lies outside `visibleBounds`. */
export function HistoryButtons({ visibleBounds }: { visibleBounds?: Bounds }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { canUndo, canRedo } = useProjectStore((state) => state);
  const runHistoryStep = useRunHistoryStep(visibleBounds);
  return (
    <View style={styles.history}>
      <IconButton
        icon="arrow-undo-outline"
        label={t('actions.undo')}
        isDisabled={!canUndo}
        isRepeatable
        onPress={() => runHistoryStep('undo')}
      />
      <IconButton
        icon="arrow-redo-outline"
        label={t('actions.redo')}
        isDisabled={!canRedo}
        isRepeatable
        onPress={() => runHistoryStep('redo')}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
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
