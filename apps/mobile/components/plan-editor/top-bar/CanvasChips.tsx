import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { FloorSelector } from '../floors/FloorSelector';
import { BudgetTotalChip } from './BudgetTotalChip';
import { TemplateNotice } from './TemplateNotice';

/** The floors and the running total in one row. A template has a second row, for its notice and the total. */
export function CanvasChips({ isTemplate }: { isTemplate: boolean }): ReactNode {
  return (
    <>
      <View style={styles.row}>
        <FloorSelector />
        {!isTemplate && <BudgetTotalChip />}
      </View>
      {isTemplate && (
        <View style={[styles.row, styles.noticeRow]}>
          <TemplateNotice />
          <View>
            <BudgetTotalChip />
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.md,
    pointerEvents: 'box-none',
  },
  noticeRow: { justifyContent: 'space-between', paddingLeft: spacing.md },
});
