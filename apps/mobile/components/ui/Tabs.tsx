import type { ReactNode } from 'react';

import { sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import type { ChoiceProps } from './choiceOption';
import { ChoiceScroller } from './ChoiceScroller';

export function Tabs<Value extends string | number>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <ChoiceScroller
      role="tablist"
      aria-label={accessibilityLabel}
      options={options}
      value={value}
      style={styles.tabs}
      contentContainerStyle={styles.content}
      renderOption={(option) => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.tab, isSelected && styles.selected, pressed && styles.pressed]}
          >
            <AppText variant="rowTitle" color={isSelected ? 'text' : 'textSecondary'}>
              {option.label}
            </AppText>
          </AppPressable>
        );
      }}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tabs: { maxWidth: '100%' },
  content: { gap: spacing.xs, paddingHorizontal: spacing.xs },
  tab: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  selected: { borderBottomColor: colors.primary },
  pressed: { backgroundColor: colors.surfaceMuted },
}));
