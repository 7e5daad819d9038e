import { BUDGET_SCOPES, findBudgetScope, setBudgetScope } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRunUndoableCommand } from '@/components/plan-editor/useRunUndoableCommand';
import { SegmentedControl } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useProject } from '@/lib/hooks';

/** Checks a usual set of groups with one tap. */
export function ScopeChoice(): ReactNode {
  const { t } = useTranslation('budget');
  const currentScope = findBudgetScope(useProject());
  const runUndoableCommand = useRunUndoableCommand();

  return (
    <SegmentedControl
      accessibilityLabel={t('scope.label')}
      options={BUDGET_SCOPES.map((value) => ({ value, label: t(`scope.names.${value}`) }))}
      value={currentScope ?? null}
      onChange={(scope) =>
        runUndoableCommand((project) => setBudgetScope(project, scope), t(`scope.results.${scope}`))
      }
      style={styles.control}
    />
  );
}

const styles = StyleSheet.create({ control: { marginTop: spacing.md } });
