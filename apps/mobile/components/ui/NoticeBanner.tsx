import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, sizes, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/lib/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

interface NoticeBannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function NoticeBanner({
  message,
  tone = 'info',
  icon = TONE_ICONS[tone],
  action,
  style,
}: NoticeBannerProps): ReactNode {
  const { tones } = useTheme();
  const { text, ...surfaceColors } = tones[tone];
  return (
    <View aria-live="polite" style={[styles.banner, surfaceColors, style]}>
      <Icon name={icon} size={sizes.smallIcon} color={text} />
      <AppText style={styles.message}>{message}</AppText>
      {action && <Button variant="link" isCompact style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { maxWidth: '45%', marginRight: -spacing.md },
});
