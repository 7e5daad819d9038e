import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { FloorSelector } from '../floors/FloorSelector';
import { BudgetTotalChip } from './BudgetTotalChip';
import { SplitViewChip } from './SplitViewChip';
import { TemplateNotice } from './TemplateNotice';

interface CanvasChipsProps {
  isTemplate: boolean;
  /** Moves a template's notice and the total to a second row. */
  hasNoticeRow: boolean;
}

/** The floors and the running total, and the notice of a template. */
export function CanvasChips({ isTemplate, hasNoticeRow }: CanvasChipsProps): ReactNode {
  return (
    <>
      <View style={styles.row}>
        <FloorSelector />
        {isTemplate && !hasNoticeRow && <TemplateNotice />}
        {!hasNoticeRow && <BudgetTotalChip />}
        <SplitViewChip />
      </View>
      {hasNoticeRow && (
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
