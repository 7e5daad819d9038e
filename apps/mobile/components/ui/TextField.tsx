import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { InputBox, type InputBoxProps } from './InputBox';

export interface TextFieldProps extends Omit<InputBoxProps, 'hasError' | 'trailing'> {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  /** A unit symbol after the text. */
  suffix?: string;
  errorMessage?: string | null;
  /** Buttons that resolve the error. */
  errorActions?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
}

/** A controlled text input with its label and error message. */
export function TextField({
  label,
  isLabelHidden = false,
  suffix,
  errorMessage,
  errorActions,
  containerStyle,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const suffixText = suffix ? (
    <AppText variant="caption" color="textSecondary" style={styles.suffix}>
      {suffix}
    </AppText>
  ) : null;

  return (
    <View style={[styles.field, containerStyle]}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="caption" color="textSecondary">
          {label}
        </AppText>
      )}
      <InputBox
        aria-label={label}
        hasError={Boolean(errorMessage)}
        trailing={suffixText}
        style={[suffixText && styles.inputWithSuffix, style]}
        {...inputProps}
      />
      {errorMessage ? <FieldError fieldLabel={label} message={errorMessage} actions={errorActions} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  suffix: { paddingRight: spacing.md },
  inputWithSuffix: { paddingRight: spacing.xs },
});
