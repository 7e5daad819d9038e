import { computeBudget, formatMoney, type Project } from '@atrio/engine';
import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useBudgetFormat } from '@/components/budget/useBudgetFormat';
import { Chip } from '@/components/ui';
import { useProject } from '@/lib/hooks';
import { navigateToProject } from '@/lib/navigation';

/** The running total. It is computed in a deferred render, after the one that displays an edit. */
export function BudgetTotalChip(): ReactNode {
  const { t } = useTranslation('budget');
  const format = useBudgetFormat();
  const project = useDeferredValue<Project | null>(useProject(), null);
  const total = useMemo(() => (project ? computeBudget(project).total : 0), [project]);
  if (!project || total === 0) return null;

  const totalText = formatMoney(total, { ...format, currency: project.currency }, { fractionDigits: 0 });
  return (
    <Chip
      label={totalText}
      accessibilityLabel={t('totalChip', { total: totalText })}
      onPress={() => navigateToProject(project.id, 'budget')}
    />
  );
}
