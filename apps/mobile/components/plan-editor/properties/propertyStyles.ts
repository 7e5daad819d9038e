import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

export const propertyStyles = StyleSheet.create({
  /** Separates a control or notice that has no section heading from its neighbors. */
  block: { marginVertical: spacing.sm },
  /** A control or notice at the top of a sheet. */
  leadingBlock: { marginBottom: spacing.sm },
  /** A link in a section heading. Its touch target includes the heading's padding. */
  headingLink: {
    marginTop: -spacing.lg,
    marginBottom: -spacing.xs,
    marginRight: -spacing.md,
    paddingTop: spacing.md,
    paddingBottom: 0,
  },
});
