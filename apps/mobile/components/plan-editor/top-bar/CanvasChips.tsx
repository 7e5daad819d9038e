import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { FloorSelector } from '../floors/FloorSelector';
import { BudgetTotalChip } from './BudgetTotalChip';
import { TemplateNotice } from './TemplateNotice';

/** The floors and the running total, which moves to a second row beside a template's notice or after many floors. */
export function CanvasChips({ isTemplate }: { isTemplate: boolean }): ReactNode {
  return (
    <View style={styles.rows}>
      <FloorSelector />
      {isTemplate ? (
        <View style={styles.noticeRow}>
          <TemplateNotice />
          <View>
            <BudgetTotalChip />
          </View>
        </View>
      ) : (
        <BudgetTotalChip />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingRight: spacing.md,
    pointerEvents: 'box-none',
  },
  noticeRow: {
    width: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    pointerEvents: 'box-none',
  },
});
