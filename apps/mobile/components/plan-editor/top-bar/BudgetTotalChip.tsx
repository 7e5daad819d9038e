import { computeBudget, formatMoney, type Project } from '@atrio/engine';
import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui';
import { useProject } from '@/lib/hooks';
import { useBudgetFormat } from '@/lib/hooks/useBudgetFormat';
import { navigateToProject } from '@/lib/navigation';
import { useEditorStore } from '@/lib/stores/editorStore';

const SIGNIFICANT_DIGIT_COUNT = 3;

/** The rounded running total. It is computed in a deferred render, after the one that displays an edit. */
export function BudgetTotalChip(): ReactNode {
  const { t } = useTranslation('budget');
  const format = useBudgetFormat();
  const project = useDeferredValue<Project | null>(useProject(), null);
  const total = useMemo(() => (project ? computeBudget(project).total : 0), [project]);
  const isTracing = useEditorStore((state) => state.toolId === 'trace');
  if (!project || total === 0 || isTracing) return null;

  const roundedTotal = Number(total.toPrecision(SIGNIFICANT_DIGIT_COUNT));
  const totalText = formatMoney(
    roundedTotal,
    { ...format, currency: project.currency },
    { fractionDigits: 0 },
  );
  return (
    <Chip
      label={`≈ ${totalText}`}
      accessibilityLabel={t('totalChip', { total: totalText })}
      onPress={() => navigateToProject(project.id, 'budget')}
    />
  );
}
