import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, opacity, radius } from '@/constants/theme';

import { AppText } from './AppText';
import { MarqueeText } from './MarqueeText';

const RING_WIDTH = 2;

interface PictureTileProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Width over height of the picture. */
  aspectRatio?: number;
  /** When false, a label that does not fit scrolls in one line. */
  canLabelWrap?: boolean;
  style?: StyleProp<ViewStyle>;
  /** The picture, centered and clipped. */
  children: ReactNode;
}

export function PictureTile({
  label,
  isSelected,
  onPress,
  aspectRatio = 1.2,
  canLabelWrap = false,
  style,
  children,
}: PictureTileProps): ReactNode {
  const Label = canLabelWrap ? AppText : MarqueeText;
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.tile, pressed && styles.pressed, style]}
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
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 2 },
  label: { paddingHorizontal: 2 * RING_WIDTH },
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
});
