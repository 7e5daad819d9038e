import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/lib/theme';

import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactNode {
  const { tones } = useTheme();
  const { text, ...surfaceColors } = tones[tone];
  return (
    <View style={[styles.badge, surfaceColors]}>
      <AppText variant="captionStrong" color={text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: radius.full, borderWidth: 1 },
});
