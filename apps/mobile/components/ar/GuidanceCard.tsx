import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, type IconName } from '@/components/ui';
import { useFloatingStyles } from '@/components/viewer/useFloatingStyles';
import { radius, sizes, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/lib/theme';

interface GuidanceCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  children?: ReactNode;
}

/** Tells the user what to do next, over the camera image. */
export function GuidanceCard({
  icon,
  tone = 'info',
  title,
  message,
  children,
}: GuidanceCardProps): ReactNode {
  const { tones } = useTheme();
  const floatingStyles = useFloatingStyles();
  const { text, backgroundColor } = tones[tone];
  return (
    <View style={[floatingStyles.surface, styles.card]}>
      <View role="status" aria-live="polite" style={styles.header}>
        <View style={[styles.iconBackground, { backgroundColor }]}>
          <Icon name={icon} color={text} />
        </View>
        <View style={styles.texts}>
          <AppText variant="rowTitle">{title}</AppText>
          <AppText color="textSecondary">{message}</AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.sheet },
  header: { flexDirection: 'row', gap: spacing.md },
  iconBackground: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  texts: { flex: 1, gap: spacing.xs / 2 },
});
