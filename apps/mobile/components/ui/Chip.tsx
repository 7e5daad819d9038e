import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

import { AppPressable } from './AppPressable';
import { Icon, type IconName } from './Icon';
import { MarqueeText } from './MarqueeText';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  accessibilityLabel?: string;
  isSelected?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  accessibilityLabel = label,
  isSelected = false,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'text';
  return (
    <AppPressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      {({ pressed }) => (
        <View style={[styles.chip, isSelected && styles.selected, pressed && styles.pressed]}>
          {icon && <Icon name={icon} size={spacing.lg} color={color} />}
          <MarqueeText
            variant="label"
            color={color}
            backgroundColor={isSelected ? 'accentBackground' : 'surface'}
          >
            {label}
          </MarqueeText>
        </View>
      )}
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchTarget: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexShrink: 1,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentBackground },
  pressed: { backgroundColor: colors.border },
}));
