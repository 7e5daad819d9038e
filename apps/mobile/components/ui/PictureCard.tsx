import type { ReactNode } from 'react';
import { View } from 'react-native';

import { opacity, radius, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { MarqueeText } from './MarqueeText';

interface PictureCardProps {
  title: string;
  subtitle: string;
  /** Figures beside the title, or below a long one. */
  value?: string;
  onPress: () => void;
  /** Width over height of the picture. */
  aspectRatio?: number;
  /** An icon button beside the labels. */
  action?: ReactNode;
  /** The picture, centered and clipped. */
  children: ReactNode;
}

export function PictureCard({
  title,
  subtitle,
  value,
  onPress,
  aspectRatio = 16 / 9,
  action,
  children,
}: PictureCardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <AppPressable
        role="button"
        aria-label={title}
        accessibilityHint={value ? `${subtitle} · ${value}` : subtitle}
        onPress={onPress}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <View style={[styles.picture, { aspectRatio }]}>{children}</View>
        <View style={[styles.labels, action !== undefined && styles.labelsBesideAction]}>
          <View style={styles.titleRow}>
            <MarqueeText variant="rowTitle" backgroundColor="surface">
              {title}
            </MarqueeText>
            {value ? <AppText variant="captionStrong">{value}</AppText> : null}
          </View>
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
      </AppPressable>
      {/* Screen readers cannot reach a button inside another one. */}
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  pressed: { opacity: opacity.pressed },
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  labels: { gap: 2, padding: spacing.md },
  labelsBesideAction: { marginRight: sizes.touchTarget },
  action: { position: 'absolute', right: spacing.xs, bottom: spacing.sm },
}));
