import { type BudgetOmission, clearBudgetExclusions, formatMoney } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRunUndoableCommand } from '@/components/plan-editor/useRunUndoableCommand';
import { AppText, Button, ListRow, Sheet } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useBudgetFormat } from '@/lib/hooks/useBudgetFormat';

interface OmissionsSheetProps {
  omissions: BudgetOmission[];
  excludedTotal: number;
  onClose: () => void;
}

/** Names everything that the total does not contain. */
export function OmissionsSheet({ omissions, excludedTotal, onClose }: OmissionsSheetProps): ReactNode {
  const { t } = useTranslation('budget');
  const format = useBudgetFormat();
  const runUndoableCommand = useRunUndoableCommand();
  const hasExclusions = omissions.some(({ reason }) => reason === 'excluded' || reason === 'ownLabor');

  function includeEverything(): void {
    runUndoableCommand(clearBudgetExclusions, t('omissions.cleared'));
    onClose();
  }

  return (
    <Sheet
      title={t('omissions.title')}
      subtitle={
        excludedTotal > 0 ? t('omissions.amount', { amount: formatMoney(excludedTotal, format) }) : undefined
      }
      footer={
        hasExclusions && (
          <Button variant="secondary" label={t('omissions.clear')} onPress={includeEverything} />
        )
      }
      onClose={onClose}
    >
      {omissions.map(({ reason, label, names }) => (
        <ListRow key={reason} title={label} subtitle={names.join(', ')} />
      ))}
      <AppText variant="caption" color="textSecondary" style={styles.hint}>
        {t('omissions.hint')}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({ hint: { paddingTop: spacing.md } });
