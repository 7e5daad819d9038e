import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { opacity, sizes, spacing, type ColorName } from '@/constants/theme';
import { useHasLargeText } from '@/lib/hooks/useFontScale';
import { createThemedStyles } from '@/lib/theme';

import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { MarqueeText } from './MarqueeText';

export interface ListRowProps extends Pick<
  AppPressableProps,
  'role' | 'aria-checked' | 'aria-expanded' | 'isRepeatable'
> {
  title: string;
  subtitle?: string;
  /** The current value of the setting that `title` names. */
  value?: string;
  icon?: IconName;
  color?: ColorName;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  hasDivider?: boolean;
  /** Makes a long `title` scroll instead of wrap. */
  isMenuItem?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  color = 'text',
  leading,
  trailing,
  hasDivider = true,
  isMenuItem = false,
  onPress,
  ...pressableProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const rowStyle = [styles.row, hasDivider && styles.divider];
  const hasChevron = onPress !== undefined && trailing === undefined;
  const hasLargeText = useHasLargeText();
  const TitleText = isMenuItem ? MarqueeText : AppText;
  const valueText = value ? (
    <AppText variant="bodyStrong" style={!hasLargeText && styles.trailingValue}>
      {value}
    </AppText>
  ) : null;
  const content = (
    <>
      {icon && <Icon name={icon} color={color} />}
      {leading}
      <View style={styles.labels}>
        <TitleText variant={subtitle ? 'rowTitle' : 'row'} color={color}>
          {title}
        </TitleText>
        {hasLargeText && valueText}
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {!hasLargeText && valueText}
      {hasChevron ? <Icon name="chevron-forward" size={sizes.smallIcon} color="textDisabled" /> : trailing}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <AppPressable
      role="button"
      aria-label={value ? `${title}, ${value}` : title}
      accessibilityHint={subtitle}
      onPress={onPress}
      style={({ pressed }) => [rowStyle, pressed && styles.pressed]}
      {...pressableProps}
    >
      {content}
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  divider: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.border },
  labels: { flex: 1, gap: 2 },
  trailingValue: { maxWidth: '50%', textAlign: 'right' },
  pressed: { opacity: opacity.pressed },
}));
