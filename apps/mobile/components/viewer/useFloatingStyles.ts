import { radius, sizes } from '@/constants/theme';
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
  bar: { width: '100%', maxWidth: sizes.floatingBar, alignSelf: 'center', flexDirection: 'row' },
  pressed: { backgroundColor: colors.border },
}));
