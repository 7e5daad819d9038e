import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppPressable, Icon } from '@/components/ui';
import { opacity, sizes, spacing } from '@/constants/theme';

export type CheckedState = boolean | 'mixed';

interface CheckboxProps {
  state: CheckedState;
  accessibilityLabel: string;
  onPress: () => void;
  iconSize?: number;
  style?: StyleProp<ViewStyle>;
  /** A label that belongs to the touch target. */
  children?: ReactNode;
}

const CHECKBOX_ICONS = {
  true: 'checkbox-marked',
  mixed: 'minus-box',
  false: 'checkbox-blank-outline',
} as const;

export function getCheckedState(parts: { isExcluded: boolean }[]): CheckedState {
  if (parts.every((part) => part.isExcluded)) return false;
  return parts.some((part) => part.isExcluded) ? 'mixed' : true;
}

export function Checkbox({
  state,
  accessibilityLabel,
  onPress,
  iconSize,
  style,
  children,
}: CheckboxProps): ReactNode {
  return (
    <AppPressable
      role="checkbox"
      aria-checked={state}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={({ pressed }) => [styles.checkbox, style, pressed && styles.pressed]}
    >
      <Icon
        name={{ material: CHECKBOX_ICONS[`${state}`] }}
        size={iconSize}
        color={state ? 'primary' : 'textSecondary'}
      />
      {children}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  pressed: { opacity: opacity.pressed },
});
