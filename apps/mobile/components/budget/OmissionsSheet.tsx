import { type BudgetOmission, clearBudgetExclusions } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRunUndoableCommand } from '@/components/plan-editor/useRunUndoableCommand';
import { AppText, Button, ListRow, Sheet } from '@/components/ui';
import { spacing } from '@/constants/theme';

interface OmissionsSheetProps {
  omissions: BudgetOmission[];
  onClose: () => void;
}

/** Names everything that the total does not contain. */
export function OmissionsSheet({ omissions, onClose }: OmissionsSheetProps): ReactNode {
  const { t } = useTranslation('budget');
  const runUndoableCommand = useRunUndoableCommand();
  const hasExclusions = omissions.some(({ reason }) => reason === 'excluded' || reason === 'ownLabor');

  function includeEverything(): void {
    runUndoableCommand(clearBudgetExclusions, t('omissions.cleared'));
    onClose();
  }

  return (
    <Sheet
      title={t('omissions.title')}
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
