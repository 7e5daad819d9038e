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
  /** The width of the tool's options at the right of the row. If positive, only the floors are displayed. */
  optionsWidth: number;
}

/** The floors and the running total, and the notice of a template. */
export function CanvasChips({ isTemplate, hasNoticeRow, optionsWidth }: CanvasChipsProps): ReactNode {
  if (optionsWidth > 0) {
    return (
      <View style={[styles.row, styles.optionsRow, { marginRight: optionsWidth + spacing.sm }]}>
        <FloorSelector />
      </View>
    );
  }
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
  optionsRow: { marginBottom: spacing.sm },
  noticeRow: { justifyContent: 'space-between', paddingLeft: spacing.md },
});
