import type { BudgetFormat } from '@atrio/engine';

import { useDisplayFormat, useProjectStore } from '@/lib/hooks';
import { useRegionalFormat } from '@/lib/hooks/useRegionalFormat';

export function useBudgetFormat(): BudgetFormat {
  const currency = useProjectStore((state) => state.project.currency);
  return { ...useDisplayFormat(), regionalFormat: useRegionalFormat(), currency };
}
