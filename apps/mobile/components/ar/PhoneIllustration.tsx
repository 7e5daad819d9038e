import type { ReactNode } from 'react';
import { Image, useWindowDimensions, View } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

const SCREEN_HEIGHT_RATIO = 0.32;
const PHONE_ASPECT_RATIO = 0.56;
const BEZEL_WIDTH = 6;
/** Diameters relative to the phone's height. */
const RING_RATIOS = [1.15, 0.85];
const RING_FLATTENING = 0.26;

/** A phone that shows a house, on rings that stand for the detected ground. */
export function PhoneIllustration(): ReactNode {
  const styles = useStyles();
  const { height: screenHeight, fontScale } = useWindowDimensions();
  // The area of the text below grows with the square of fontScale.
  const height = (screenHeight * SCREEN_HEIGHT_RATIO) / Math.max(1, fontScale) ** 2;
  return (
    <View aria-hidden style={[styles.container, { marginBottom: (height * RING_FLATTENING) / 2 }]}>
      {RING_RATIOS.map((ratio) => (
        <View
          key={ratio}
          style={[styles.ring, { width: height * ratio, bottom: spacing.md - (height * ratio) / 2 }]}
        />
      ))}
      <View style={[styles.phone, { height }]}>
        <Image
          source={require('@/assets/templates/garden-house.jpg')}
          resizeMode="cover"
          style={styles.picture}
        />
        <View style={styles.notch} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: { alignSelf: 'stretch', alignItems: 'center' },
  ring: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentBackground,
    transform: [{ scaleY: RING_FLATTENING }],
  },
  phone: {
    aspectRatio: PHONE_ASPECT_RATIO,
    alignItems: 'center',
    padding: BEZEL_WIDTH,
    borderRadius: radius.sheet + BEZEL_WIDTH,
    backgroundColor: colors.inverseSurface,
    ...shadows.floating,
  },
  picture: { width: '100%', height: '100%', borderRadius: radius.sheet },
  notch: {
    position: 'absolute',
    top: spacing.md,
    width: '26%',
    height: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.inverseSurface,
  },
}));
