import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { useHasLargeText } from '@/lib/hooks/useFontScale';
import { createThemedStyles } from '@/lib/theme';

import { AppText } from './AppText';
import { MarqueeText } from './MarqueeText';

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  hasHandle: boolean;
  onHeightChange: (height: number) => void;
  /** Buttons at the end of the title row. */
  children: ReactNode;
}

export function SheetHeader({
  title,
  subtitle,
  hasHandle,
  onHeightChange,
  children,
}: SheetHeaderProps): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const subtitleText = subtitle ? (
    <AppText variant="caption" color="textSecondary" style={hasLargeText && styles.fullWidthSubtitle}>
      {subtitle}
    </AppText>
  ) : null;
  return (
    <View style={styles.header} onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}>
      {hasHandle && <View style={styles.handle} />}
      <View style={styles.titleRow}>
        <View style={styles.labels}>
          <MarqueeText role="heading" variant="sheetTitle">
            {title}
          </MarqueeText>
          {!hasLargeText && subtitleText}
        </View>
        {children}
      </View>
      {hasLargeText && subtitleText}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.borderStrong,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg, paddingRight: spacing.xs },
  fullWidthSubtitle: { marginTop: -spacing.sm, paddingHorizontal: spacing.lg },
  labels: { flex: 1, marginRight: spacing.sm },
}));
