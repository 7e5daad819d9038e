import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { FieldErrorGroup } from './FieldError';

/** Lays out fields or buttons in columns of equal width. */
export function FieldRow({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={styles.row}>
      <FieldErrorGroup>
        <View style={styles.columns}>
          {Children.map(children, (child) => child && <View style={styles.column}>{child}</View>)}
        </View>
      </FieldErrorGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.xs },
  columns: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
});
