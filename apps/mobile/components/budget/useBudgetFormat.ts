import type { BudgetFormat } from '@atrio/engine';

import { useDisplayFormat, useProjectStore } from '@/lib/hooks';

export function useBudgetFormat(): BudgetFormat {
  const currency = useProjectStore((state) => state.project.currency);
  return { ...useDisplayFormat(), currency };
}
