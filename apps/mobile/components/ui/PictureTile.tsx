import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { opacity, radius } from '@/constants/theme';
import { useMeasureText } from '@/lib/hooks/useMeasureText';
import { createThemedStyles } from '@/lib/theme';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { MarqueeText } from './MarqueeText';

const RING_WIDTH = 2;
const LABEL_PADDING = 2;

interface PictureTileProps {
  label: string;
  /** Undefined for a button. */
  isSelected: boolean | undefined;
  onPress: () => void;
  /** Width over height of the picture. */
  aspectRatio: number;
  width: number;
  /** The picture, centered and clipped. */
  children: ReactNode;
}

export function PictureTile({
  label,
  isSelected,
  onPress,
  aspectRatio,
  width,
  children,
}: PictureTileProps): ReactNode {
  const styles = useStyles();
  const measureText = useMeasureText('captionStrong');
  // Wrapping would split a word that is wider than the tile.
  const canWrap = measureText(label.split(' ')) <= width - 2 * LABEL_PADDING;
  const Label = canWrap ? AppText : MarqueeText;
  return (
    <AppPressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.tile, { width }, pressed && styles.pressed]}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={[styles.picture, { aspectRatio }]}>{children}</View>
      </View>
      <View style={styles.label}>
        <Label
          variant={isSelected ? 'captionStrong' : 'caption'}
          color={isSelected ? 'accent' : 'textSecondary'}
          align="center"
        >
          {label}
        </Label>
      </View>
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { gap: 2 },
  label: { paddingHorizontal: LABEL_PADDING },
  pressed: { opacity: opacity.pressed },
  ring: {
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderRadius: radius.control + 2 * RING_WIDTH,
    borderColor: colors.transparent,
  },
  selectedRing: { borderColor: colors.accent },
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
    pointerEvents: 'none',
  },
}));
