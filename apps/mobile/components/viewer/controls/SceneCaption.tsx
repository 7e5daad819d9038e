import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

const BACKGROUND_OPACITY = 0.78;

/** A short status text that is readable over any part of the scene and takes no touches. */
export function SceneCaption({ children }: { children: string }): ReactNode {
  const styles = useStyles();
  return (
    <View role="status" style={styles.caption}>
      <View style={styles.background} />
      <AppText variant="captionStrong" color="inverseText" align="center">
        {children}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  caption: {
    alignSelf: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    pointerEvents: 'none',
  },
  background: {
    position: 'absolute',
    inset: 0,
    opacity: BACKGROUND_OPACITY,
    borderRadius: radius.sheet,
    backgroundColor: colors.inverseSurface,
  },
}));
