import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { Chip } from './Chip';
import type { ChoiceProps } from './choiceOption';
import { ChoiceScroller } from './ChoiceScroller';

/** A scrolling row of chips. It extends over its parent's screen padding. */
export function ChipRow<Value extends string | number>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: ChoiceProps<Value>): ReactNode {
  return (
    <ChoiceScroller
      aria-label={accessibilityLabel}
      options={options}
      value={value}
      style={styles.row}
      contentContainerStyle={styles.content}
      renderOption={(option) => (
        <Chip
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
