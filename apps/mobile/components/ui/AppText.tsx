import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { MAX_FONT_SCALE, textStyles, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/lib/theme';

/** Inter's tabular figures also widen the hyphen, which splits a compound word or a date visually. */
const HYPHENATED_WORD_PATTERN = /\S-\S/;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const hasHyphenatedWord =
    typeof props.children === 'string' && HYPHENATED_WORD_PATTERN.test(props.children);
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        !hasHyphenatedWord && styles.tabularFigures,
        textStyles[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tabularFigures: { fontVariant: ['tabular-nums'] },
});
