import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import type { ReviewReport } from '@/lib/review/reviewReport';

import { FixAllButton } from './FixAllButton';

export function IssueSummary({ report: { issues, entries } }: { report: ReviewReport }): ReactNode {
  const { t } = useTranslation('review');
  const isRow = useWindowLayout().windowClass !== 'narrow';
  const errorCount = issues.filter(({ severity }) => severity === 'error').length;
  const warningCount = issues.length - errorCount;
  const fixCount = entries.filter(({ fixAction }) => fixAction !== null).length;

  return (
    <View style={[styles.summary, isRow && styles.row]}>
      <View style={styles.counts}>
        <AppText role="heading" aria-live="polite" variant="sheetTitle">
          {t('issueCount', { count: issues.length })}
        </AppText>
        <View style={styles.badges}>
          {errorCount > 0 && <Badge tone="danger" label={t('errorCount', { count: errorCount })} />}
          {warningCount > 0 && <Badge tone="warning" label={t('warningCount', { count: warningCount })} />}
        </View>
      </View>
      {fixCount > 1 && <FixAllButton />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingTop: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  counts: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  badges: { flexDirection: 'row', gap: spacing.sm },
});
