import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, sizes, spacing } from '@/constants/theme';
import { useHasLargeText } from '@/lib/hooks/useFontScale';
import { createThemedStyles, useTheme } from '@/lib/theme';

import { AppPressable } from './AppPressable';
import type { ChoiceProps } from './choiceOption';
import { MarqueeText } from './MarqueeText';

const SEGMENT_INSET = 3;
const MAX_WIDE_SEGMENT_COUNT = 3;

interface SegmentedControlProps<Value extends string | number> extends ChoiceProps<Value> {
  /** Adds a shadow, for use over a canvas. */
  isFloating?: boolean;
  /** Reduces the padding of the segments, for a control that shares its row. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  accessibilityLabel,
  isFloating = false,
  isCompact = false,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const { shadows } = useTheme();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const hasManySegments = options.length > MAX_WIDE_SEGMENT_COUNT;
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[
        styles.control,
        hasLargeText && hasManySegments && styles.multiline,
        isFloating && shadows.floating,
        style,
      ]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            {({ pressed }) => (
              <View
                style={[
                  styles.segment,
                  (isCompact || hasLargeText || hasManySegments) && styles.narrowSegment,
                  isSelected && styles.selected,
                  pressed && styles.pressed,
                ]}
              >
                <MarqueeText
                  variant="bodyStrong"
                  color={isSelected ? 'accent' : 'text'}
                  backgroundColor={isSelected ? 'accentBackground' : 'surface'}
                  align="center"
                >
                  {option.label}
                </MarqueeText>
              </View>
            )}
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  control: {
    flexDirection: 'row',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  multiline: { flexWrap: 'wrap' },
  touchTarget: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    padding: SEGMENT_INSET,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.card - SEGMENT_INSET,
  },
  narrowSegment: { paddingHorizontal: SEGMENT_INSET },
  selected: { backgroundColor: colors.accentBackground },
  pressed: { backgroundColor: colors.border },
}));
