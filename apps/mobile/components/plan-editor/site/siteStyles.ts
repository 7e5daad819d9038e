import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

export const siteStyles = StyleSheet.create({
  block: { marginTop: spacing.sm },
  choice: { marginBottom: spacing.sm },
  buttonRow: { flexDirection: 'row', alignItems: 'center' },
});
