import type { BudgetFormat } from '@atrio/engine';

import { useDisplayFormat } from './useDisplayFormat';
import { useProjectStore } from './useProject';
import { useRegionalFormat } from './useRegionalFormat';

export function useBudgetFormat(): BudgetFormat {
  const currency = useProjectStore((state) => state.project.currency);
  return { ...useDisplayFormat(), regionalFormat: useRegionalFormat(), currency };
}
