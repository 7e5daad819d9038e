import { computeBudget, formatBomLine, formatMoney } from '@atrio/engine';

import type { SheetInput } from './sheet';
import type { Table, TableRow } from './tables';

/** Returns the bill of materials by group, with each group's subtotal and the total. */
export function createBudgetTable({ project, displayFormat, regionalFormat, labels }: SheetInput): Table {
  const texts = labels.budget;
  const format = { ...displayFormat, regionalFormat, currency: project.currency };
  const budget = computeBudget(project);
  const createTotalRow = (name: string, amount: number): TableRow => ({
    cells: [name, '', '', formatMoney(amount, format)],
    isStrong: true,
  });

  const groupRows = budget.groups.flatMap((group) => [
    createTotalRow(group.name[format.language], group.subtotal),
    ...group.lines.map((line) => {
      const { name, quantity, unitPrice, total } = formatBomLine(line, format);
      return { cells: [name, quantity, unitPrice, total] };
    }),
  ]);
  return {
    title: texts.title,
    columns: [
      { heading: texts.item, weight: 5, alignment: 'left' },
      { heading: texts.quantity, weight: 3, alignment: 'right' },
      { heading: texts.unitPrice, weight: 2.2, alignment: 'right' },
      { heading: texts.amount, weight: 2.6, alignment: 'right' },
    ],
    rows: [...groupRows, createTotalRow(texts.total, budget.total)],
  };
}
