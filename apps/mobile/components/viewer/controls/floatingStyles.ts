import { StyleSheet } from 'react-native';

import { colors, radius, shadows } from '@/constants/theme';

/** The look of controls that float over the scene. */
export const floatingStyles = StyleSheet.create({
  surface: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  pressed: { backgroundColor: colors.border },
});
