import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { MarqueeText } from './MarqueeText';

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  /** Buttons at the end of the title row. */
  children: ReactNode;
}

export function SheetHeader({ title, subtitle, children }: SheetHeaderProps): ReactNode {
  return (
    <View style={styles.titleRow}>
      <View style={styles.labels}>
        <MarqueeText role="heading" variant="sheetTitle">
          {title}
        </MarqueeText>
        {subtitle ? (
          <MarqueeText variant="caption" color="textSecondary">
            {subtitle}
          </MarqueeText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg, paddingRight: spacing.xs },
  labels: { flex: 1, marginRight: spacing.sm },
});
