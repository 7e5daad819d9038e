import type { Budget } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';
import { getBreakdown } from '@/lib/budget/breakdown';
import { useLanguage } from '@/lib/hooks';
import { useTheme } from '@/lib/theme';

const BAR_HEIGHT = 10;
const SEGMENT_GAP = 2;
const MARKER_SIZE = 8;

/** The shares of the most expensive groups, as a stacked bar with a legend. */
export function BreakdownBar({ budget }: { budget: Budget }): ReactNode {
  const { chartColors } = useTheme();
  const { t } = useTranslation('budget');
  const language = useLanguage();
  const segments = getBreakdown(budget, chartColors.length);
  if (segments.length === 0) return null;

  return (
    <>
      <View aria-hidden style={styles.bar}>
        {segments.map(({ amount }, index) => (
          <View key={index} style={{ flex: amount / budget.total, backgroundColor: chartColors[index] }} />
        ))}
      </View>
      <View style={styles.legend}>
        {segments.map(({ group, percent }, index) => (
          <View key={index} style={styles.legendEntry}>
            <View style={[styles.marker, { backgroundColor: chartColors[index] }]} />
            <AppText variant="caption" color="textSecondary" style={styles.legendText}>
              {t('summary.share', { name: group?.name[language] ?? t('summary.otherGroups'), percent })}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: BAR_HEIGHT,
    flexDirection: 'row',
    gap: SEGMENT_GAP,
    marginVertical: spacing.md,
    overflow: 'hidden',
    borderRadius: radius.full,
  },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xs },
  legendEntry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  legendText: { flexShrink: 1 },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: radius.full },
});
