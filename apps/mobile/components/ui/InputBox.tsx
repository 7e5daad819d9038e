import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { radius, sizes, spacing } from '@/constants/theme';
import { fontFamilies, MAX_FONT_SCALE, textStyles } from '@/constants/typography';
import { createThemedStyles, useTheme } from '@/lib/theme';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasError?: boolean;
  boxStyle?: StyleProp<ViewStyle>;
}

/** The bordered text input of every field. */
export function InputBox({
  leading,
  trailing,
  hasError = false,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.box, boxStyle, isFocused && styles.focused, hasError && styles.invalid]}>
      {leading}
      <TextInput
        // In landscape, Android would otherwise replace the screen with its own editor.
        disableFullscreenUI
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        returnKeyType="done"
        // The button that React Native adds above an iOS number pad is otherwise always in English.
        inputAccessoryViewButtonLabel={t('actions.done')}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, style]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingVertical: 0,
    paddingHorizontal: spacing.md,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: textStyles.row.fontSize,
  },
}));
