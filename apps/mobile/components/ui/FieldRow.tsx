import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useFontScale } from '@/lib/hooks/useFontScale';

import { FieldErrorGroup } from './FieldError';

/** Fits a length and its unit at the default text size. */
const MIN_COLUMN_WIDTH = 84;

/** Lays out fields or buttons in columns of equal width. Columns that would clip their text move to another line. */
export function FieldRow({ children }: PropsWithChildren): ReactNode {
  const columnStyle = { flexGrow: 1, flexBasis: MIN_COLUMN_WIDTH * useFontScale() };
  return (
    <View style={styles.row}>
      <FieldErrorGroup>
        <View style={styles.columns}>
          {Children.map(children, (child) => child && <View style={columnStyle}>{child}</View>)}
        </View>
      </FieldErrorGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.xs },
  columns: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: spacing.sm },
});
