import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { opacity, radius, sizes, spacing, type ColorName } from '@/constants/theme';
import { useTheme } from '@/lib/theme';

import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  primary: { text: 'textOnFill', fill: 'primary', pressedFill: 'primaryPressed', border: 'transparent' },
  secondary: { text: 'text', fill: 'surface', pressedFill: 'surfaceMuted', border: 'border' },
  danger: { text: 'textOnFill', fill: 'danger', pressedFill: 'dangerPressed', border: 'transparent' },
  link: { text: 'accent', fill: 'transparent', pressedFill: 'accentBorder', border: 'transparent' },
} satisfies Record<string, Record<string, ColorName>>;

interface ButtonProps extends Pick<AppPressableProps, 'isRepeatable'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  accessibilityLabel?: string;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  isRepeatable,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { text, fill, pressedFill, border } = VARIANTS[variant];
  return (
    <AppPressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: colors[pressed ? pressedFill : fill], borderColor: colors[border] },
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[text]} />
      ) : (
        icon && <Icon name={icon} size={sizes.smallIcon} color={text} />
      )}
      <AppText
        variant={isCompact ? 'bodyStrong' : 'rowTitle'}
        color={text}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  compact: { minHeight: sizes.touchTarget },
  disabled: { opacity: opacity.disabled },
});
