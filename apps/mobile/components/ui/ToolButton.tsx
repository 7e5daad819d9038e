import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { opacity, radius, sizes, spacing, type ColorName } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/lib/theme';

import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { MarqueeText } from './MarqueeText';

const MAX_BADGE_COUNT = 99;

interface ToolButtonProps extends Pick<AppPressableProps, 'isRepeatable'> {
  icon: IconName;
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  badgeCount?: number;
  badgeColor?: ColorName;
  isSelected?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An icon above a short label, for tool bars. */
export function ToolButton({
  icon,
  label,
  onPress,
  accessibilityLabel = label,
  badgeCount = 0,
  badgeColor = 'danger',
  isSelected = false,
  isDisabled = false,
  isRepeatable,
  style,
}: ToolButtonProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'primary';
  return (
    <AppPressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isSelected && styles.selected,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <View>
        <Icon name={icon} color={color} />
        {badgeCount > 0 && (
          <View style={[styles.badge, { backgroundColor: colors[badgeColor] }]}>
            <AppText variant="toolLabel" color="textOnFill" align="center" maxFontSizeMultiplier={1}>
              {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
            </AppText>
          </View>
        )}
      </View>
      <MarqueeText
        variant="toolLabel"
        color={color}
        backgroundColor={isSelected ? 'accentBackground' : undefined}
        align="center"
      >
        {label}
      </MarqueeText>
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.xs,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.accentBackground },
  pressed: { backgroundColor: colors.border },
  disabled: { opacity: opacity.disabled },
  badge: {
    position: 'absolute',
    top: -6,
    right: -spacing.xs,
    minWidth: spacing.lg,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radius.full,
  },
}));
