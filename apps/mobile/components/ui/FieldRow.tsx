import { Children, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { FieldError, SetRowErrorsContext, type RowErrors } from './FieldError';

/** Lays out fields or buttons in columns of equal width. */
export function FieldRow({ children }: PropsWithChildren): ReactNode {
  const [errors, setErrors] = useState<RowErrors>(new Map());
  return (
    <View style={styles.row}>
      <SetRowErrorsContext value={setErrors}>
        <View style={styles.columns}>
          {Children.map(children, (child) => child && <View style={styles.column}>{child}</View>)}
        </View>
      </SetRowErrorsContext>
      {[...errors].map(([fieldLabel, message]) => (
        <FieldError key={fieldLabel} fieldLabel={fieldLabel} message={message} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.xs },
  columns: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
});
