import { radius } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

/** The look of controls that float over the scene. */
export const useFloatingStyles = createThemedStyles(({ colors, shadows }) => ({
  surface: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  pressed: { backgroundColor: colors.border },
}));
