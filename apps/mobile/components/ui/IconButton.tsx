import type { ReactNode } from 'react';
import { type StyleProp, type ViewStyle } from 'react-native';

import { opacity, radius, sizes, type ColorName } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

import { AppPressable, type AppPressableProps } from './AppPressable';
import { Icon, type IconName } from './Icon';

interface IconButtonProps extends Pick<AppPressableProps, 'isRepeatable'> {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Adds a raised surface, for use over a canvas. */
  isFloating?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isFloating = false,
  isDisabled = false,
  isRepeatable,
  style,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <AppPressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isFloating && styles.floating,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} color={color} />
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
  },
  floating: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    ...shadows.floating,
  },
  pressed: { backgroundColor: colors.border },
  disabled: { opacity: opacity.disabled },
}));
