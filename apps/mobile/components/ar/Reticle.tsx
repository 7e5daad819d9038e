import { formatLength, METERS_PER_FOOT, roundToStep } from '@atrio/engine';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SceneCaption } from '@/components/viewer/controls/SceneCaption';
import { radius, spacing } from '@/constants/theme';
import { useDisplayFormat } from '@/lib/hooks';
import { createThemedStyles } from '@/lib/theme';

import { useArState } from './arContext';
import { overlayStyles } from './overlayStyles';

const RING_SIZE = 132;
const MIN_FLATTENING = 0.35;
/** In meters. A finer reading would flicker in a hand. */
const DISTANCE_STEPS = { metric: 0.1, imperial: METERS_PER_FOOT / 2 };

/** Marks the ground point in the center of the view with a ring in perspective, and shows its distance. */
export function Reticle(): ReactNode {
  const styles = useStyles();
  const format = useDisplayFormat();
  const { camera, target } = useArState((state) => state.placement);
  if (!camera || !target) return null;

  const distance = Math.hypot(target[0] - camera.position[0], target[2] - camera.position[2]);
  const scaleY = Math.max(MIN_FLATTENING, -camera.forward[1]);
  return (
    <View aria-hidden style={overlayStyles.centered}>
      <View style={[styles.ring, { transform: [{ scaleY }] }]}>
        <View style={styles.center} />
      </View>
      <View style={[styles.label, { transform: [{ translateY: (RING_SIZE * scaleY) / 2 + spacing.xxl }] }]}>
        <SceneCaption>
          {formatLength(roundToStep(distance, DISTANCE_STEPS[format.unitSystem]), format)}
        </SceneCaption>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, previewColors, shadows }) => ({
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 6,
    borderColor: colors.surface,
    backgroundColor: previewColors.valid.fill,
    ...shadows.floating,
  },
  center: {
    width: spacing.xl,
    height: spacing.xl,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  label: { position: 'absolute' },
}));
