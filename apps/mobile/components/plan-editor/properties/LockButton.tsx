import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppPressable, Icon } from '@/components/ui';
import { opacity, sizes, spacing } from '@/constants/theme';

interface LockButtonProps {
  fieldLabel: string;
  onRelease: () => void;
}

/** The lock at the start of the field of a locked length. */
export function LockButton({ fieldLabel, onRelease }: LockButtonProps): ReactNode {
  const { t } = useTranslation('locks');
  return (
    <AppPressable
      role="button"
      aria-label={t('release', { field: fieldLabel })}
      onPress={onRelease}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon name="lock-closed" size={sizes.smallIcon} color="accent" />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    // Covers the padding of the text input.
    marginRight: -spacing.md,
    zIndex: 1,
  },
  pressed: { opacity: opacity.pressed },
});
