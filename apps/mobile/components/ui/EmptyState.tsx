import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone } from '@/constants/theme';
import { useBottomInset } from '@/lib/hooks/useBottomInset';
import { useIsKeyboardVisible } from '@/lib/hooks/useKeyboardHeight';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { useTheme } from '@/lib/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const ICON_SIZE = 32;
const ICON_BACKGROUND_SIZE = 72;

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  illustration?: ReactNode;
  /** Buttons that offer the next step. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  tone = 'neutral',
  illustration,
  children,
}: EmptyStateProps): ReactNode {
  const { tones } = useTheme();
  const { text, ...surfaceColors } = tones[tone];
  const bottomInset = useBottomInset();
  const isShort = useWindowLayout().windowClass === 'short';
  // Above a keyboard or on a phone in landscape, the icon would push the buttons out of view.
  const hasSpaceForIcon = !useIsKeyboardVisible() && !isShort;
  const isRow = isShort && illustration !== undefined;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        isShort && styles.shortContent,
        isRow && styles.row,
        { paddingBottom: bottomInset + spacing.xxl },
      ]}
    >
      {illustration ? <View style={[styles.group, isRow && styles.column]}>{illustration}</View> : null}
      <View style={[styles.group, isRow && styles.column]}>
        {icon && hasSpaceForIcon && (
          <View style={[styles.iconBackground, surfaceColors]}>
            <Icon name={icon} size={ICON_SIZE} color={text} />
          </View>
        )}
        <AppText role="heading" variant="sheetTitle" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="textSecondary" align="center" style={styles.message}>
            {message}
          </AppText>
        ) : null}
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxxl,
    paddingTop: spacing.xxl,
  },
  shortContent: { paddingTop: spacing.md },
  row: { flexDirection: 'row', gap: spacing.xxl },
  group: { width: '100%', alignItems: 'center', gap: spacing.sm },
  column: { flex: 1 },
  iconBackground: {
    width: ICON_BACKGROUND_SIZE,
    height: ICON_BACKGROUND_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radius.full,
    borderWidth: 1,
  },
  message: { maxWidth: 300 },
  actions: { width: '100%', maxWidth: 360, gap: spacing.sm, marginTop: spacing.md },
});
