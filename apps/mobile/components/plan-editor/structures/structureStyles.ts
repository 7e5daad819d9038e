import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

export const structureStyles = StyleSheet.create({
  /** Separates a control or notice that has no section header from its neighbors. */
  block: { marginVertical: spacing.sm },
  pictureRow: { marginBottom: spacing.sm },
});
