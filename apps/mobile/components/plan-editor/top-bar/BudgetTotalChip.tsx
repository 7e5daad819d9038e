import type { ReactNode } from 'react';

export function BudgetTotalChip(): ReactNode {
  return null;
}
