import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppPressable, Icon } from '@/components/ui';
import { radius, sizes } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

import { useViewerState } from '../viewerContext';

export function AddButton(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('sceneEditing');
  const openSheet = useViewerState((state) => state.openSheet);
  return (
    <AppPressable
      role="button"
      aria-label={t('add')}
      onPress={() => openSheet({ type: 'catalog' })}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon name="add" color="textOnFill" />
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.primary,
    ...shadows.floating,
  },
  pressed: { backgroundColor: colors.primaryPressed },
}));
