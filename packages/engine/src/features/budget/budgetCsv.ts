import type { Language, LocalizedText } from '@atrio/catalog';

import { formatRegionalNumber, getSeparators } from '../../foundation/units/numberFormat';
import { BOM_TEXTS, type BudgetFormat, getOmissionText, getUnitSymbol } from './bomFormat';
import { BOM_GROUP_NAMES } from './bomGroups';
import type { BomLine } from './computeBom';
import type { Budget } from './computeBudget';
import { getCurrencyDigits } from './currencies';
import { MAX_UNIT_PRICE_DIGITS } from './money';

const COLUMNS = ['group', 'item', 'quantity', 'unit', 'unitPrice', 'total', 'note'] as const;

type Cell = string | number | null;
type Row = Partial<Record<(typeof COLUMNS)[number], Cell>>;

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_PATTERN = /^\s*[=+\-@]/;
const ESTIMATE_TEXT: LocalizedText = { en: 'Estimate', es: 'Estimación' };

function createHeaderRow({ language, currency }: BudgetFormat): Row {
  const rows: Record<Language, Row> = {
    en: {
      group: 'Group',
      item: 'Item',
      quantity: 'Quantity',
      unit: 'Unit',
      unitPrice: `Unit price (${currency})`,
      total: `Total (${currency})`,
      note: 'Note',
    },
    es: {
      group: 'Capítulo',
      item: 'Partida',
      quantity: 'Cantidad',
      unit: 'Unidad',
      unitPrice: `Precio unitario (${currency})`,
      total: `Importe (${currency})`,
      note: 'Nota',
    },
  };
  return rows[language];
}

/** A line that is not counted has no total, so the column sums to the budget's total. */
function createLineRow(line: BomLine, format: BudgetFormat): Row {
  const { language } = format;
  const omissionText = getOmissionText(line);
  return {
    group: BOM_GROUP_NAMES[line.groupId][language],
    item: line.name[language],
    quantity: line.displayQuantity,
    unit: getUnitSymbol(line.unit, format),
    unitPrice: line.displayPrice,
    total: omissionText ? null : line.total,
    note: (omissionText ?? (line.isOverridden ? BOM_TEXTS.overridden : ESTIMATE_TEXT))[language],
  };
}

function formatCell(cell: Cell, format: BudgetFormat): string {
  if (cell === null) return '';
  if (typeof cell === 'number') {
    return formatRegionalNumber(cell, format, {
      fractionDigits: MAX_UNIT_PRICE_DIGITS,
      minFractionDigits: getCurrencyDigits(format.currency),
      hasGrouping: false,
    });
  }
  const text = FORMULA_PATTERN.test(cell) ? `'${cell}` : cell;
  return /[",;\t\r\n]/.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
}

/** Returns `budget` as CSV text: a header, one row for each line, and the total, which is labeled `title`. */
export function createBudgetCsv(budget: Budget, title: string, format: BudgetFormat): string {
  // A spreadsheet that uses decimal commas expects semicolons.
  const delimiter = getSeparators(format).decimal === ',' ? ';' : ',';
  const rows: Row[] = [
    createHeaderRow(format),
    ...budget.groups.flatMap((group) => group.lines).map((line) => createLineRow(line, format)),
    { group: 'Total', item: title, total: budget.total },
  ];
  const records = rows.map((row) =>
    COLUMNS.map((column) => formatCell(row[column] ?? null, format)).join(delimiter),
  );
  return `${BYTE_ORDER_MARK}${records.join('\r\n')}\r\n`;
}
