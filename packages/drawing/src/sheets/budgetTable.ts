import {
  computeBudget,
  formatBomLine,
  formatMoney,
  formatSizeParts,
  getBudgetOmissions,
  splitIntoBatches,
} from '@atrio/engine';

import type { SheetInput } from './sheet';
import type { Table, TableRow } from './tables';

/** A row cannot continue in another column, so a long list takes several rows. */
const MAX_NAMES_PER_ROW = 20;

/** Returns the bill of materials by group, with each group's subtotal, the total and what it omits. */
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
    ...group.lines.flatMap((line) => {
      const { name, quantity, unitPrice, total } = formatBomLine(line, format);
      const sizeRows = formatSizeParts(line, format).map((part) => ({
        cells: [`– ${part.size}`, part.quantity, '', ''],
      }));
      return [{ cells: [name, quantity, unitPrice, total] }, ...sizeRows];
    }),
  ]);
  const omissionRows = getBudgetOmissions(project, budget, format.language, labels).flatMap(
    ({ label, names }) =>
      splitIntoBatches(names, MAX_NAMES_PER_ROW).map((batch) => ({
        cells: [`${label}: ${batch.join(', ')}`],
      })),
  );
  return {
    title: texts.title,
    columns: [
      { heading: texts.item, weight: 5, alignment: 'left' },
      { heading: texts.quantity, weight: 3, alignment: 'right' },
      { heading: texts.unitPrice, weight: 2.2, alignment: 'right' },
      { heading: texts.amount, weight: 2.6, alignment: 'right' },
    ],
    rows: [...groupRows, createTotalRow(texts.total, budget.total), ...omissionRows],
  };
}
