import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { DesignChip } from '../designs/DesignChip';
import { useHasDesignChoice } from '../designs/useHasDesignChoice';
import { FloorSelector } from '../floors/FloorSelector';
import { BudgetTotalChip } from './BudgetTotalChip';
import { SplitViewChip } from './SplitViewChip';
import { TemplateNotice } from './TemplateNotice';

interface CanvasChipsProps {
  isTemplate: boolean;
  /** Gives a template's notice or the design's chip a row of its own, with the total. */
  hasSecondRow: boolean;
  /** The width of the tool's options at the right of the row. If positive, only the floors are displayed. */
  optionsWidth: number;
}

/** The design, the floors and the running total, and the notice of a template. */
export function CanvasChips({ isTemplate, hasSecondRow, optionsWidth }: CanvasChipsProps): ReactNode {
  const hasDesignChoice = useHasDesignChoice();
  if (optionsWidth > 0) {
    return (
      <View style={[styles.row, styles.optionsRow, { marginRight: optionsWidth + spacing.sm }]}>
        <FloorSelector />
      </View>
    );
  }
  return (
    <>
      {hasSecondRow && !isTemplate && (
        <View style={[styles.row, styles.noticeRow]}>
          <DesignChip />
          <View>
            <BudgetTotalChip />
          </View>
        </View>
      )}
      <View style={styles.row}>
        {hasDesignChoice && !hasSecondRow && (
          <View style={styles.design}>
            <DesignChip />
          </View>
        )}
        <FloorSelector />
        {isTemplate && !hasSecondRow && <TemplateNotice />}
        {!hasSecondRow && <BudgetTotalChip />}
        <SplitViewChip />
      </View>
      {hasSecondRow && isTemplate && (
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
  design: { maxWidth: '30%', marginLeft: spacing.md },
  optionsRow: { marginBottom: spacing.sm },
  noticeRow: { justifyContent: 'space-between', paddingLeft: spacing.md },
});
