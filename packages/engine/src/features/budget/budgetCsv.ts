import type { Language, LocalizedText } from '@atrio/catalog';

import { BOM_TEXTS, type BudgetFormat, getOmissionText, getUnitSymbol } from './bomFormat';
import { BOM_GROUP_NAMES } from './bomGroups';
import type { BomLine } from './bomLine';
import type { BudgetOmission } from './budgetOmissions';
import type { Budget } from './computeBudget';
import { type CsvCell, formatCsv } from './csv';
import { formatLineDetails } from './lineParts';
import type { QuoteSection } from './quoteRequest';

const ESTIMATE_TEXT: LocalizedText = { en: 'Estimate', es: 'Estimación' };
const ITEM_HEADINGS: Record<Language, string[]> = { en: ['Group', 'Item'], es: ['Capítulo', 'Partida'] };
const NOTE_HEADINGS: Record<Language, string[]> = { en: ['Note', 'Details'], es: ['Nota', 'Detalle'] };
const LOCATION_HEADINGS: Record<Language, string[]> = {
  en: ['Floor', 'Room', 'Trade'],
  es: ['Planta', 'Estancia', 'Oficio'],
};
const SIZE_HEADING: LocalizedText = { en: 'Size', es: 'Medidas' };

function getAmountHeadings({ language, currency }: BudgetFormat): string[] {
  return {
    en: ['Quantity', 'Unit', `Unit price (${currency})`, `Total (${currency})`],
    es: ['Cantidad', 'Unidad', `Precio unitario (${currency})`, `Importe (${currency})`],
  }[language];
}

/** A line that is not counted has no total, so the column sums to the budget's total. */
function createLineRow(line: BomLine, format: BudgetFormat): CsvCell[] {
  const { language } = format;
  const omissionText = getOmissionText(line);
  const isUserPrice = line.isOverridden || line.itemKind === 'custom';
  return [
    BOM_GROUP_NAMES[line.groupId][language],
    line.name[language],
    line.displayQuantity,
    getUnitSymbol(line.unit, format),
    line.displayPrice,
    omissionText ? null : line.total,
    (omissionText ?? (isUserPrice ? BOM_TEXTS.overridden : ESTIMATE_TEXT))[language],
    formatLineDetails(line, format),
  ];
}

/** Returns `budget` as CSV text: a header, the lines, the total, which is labeled `title`, and `omissions`. */
export function createBudgetCsv(
  budget: Budget,
  title: string,
  format: BudgetFormat,
  omissions: BudgetOmission[] = [],
): string {
  const { language } = format;
  const createSummaryRow = (label: string, text: string, total: number | null): CsvCell[] => [
    label,
    text,
    null,
    null,
    null,
    total,
    null,
    null,
  ];
  const lines = budget.groups
    .flatMap((group) => group.lines)
    .flatMap((line) => [line, line.excludedPart ?? []].flat());
  return formatCsv(
    [
      [...ITEM_HEADINGS[language], ...getAmountHeadings(format), ...NOTE_HEADINGS[language]],
      ...lines.map((line) => createLineRow(line, format)),
      createSummaryRow('Total', title, budget.total),
      ...omissions.map(({ label, names }) => createSummaryRow(label, names.join(', '), null)),
    ],
    format,
  );
}

/** Returns one row for each piece of work in `sections`, with empty prices. */
export function createQuoteRequestCsv(sections: QuoteSection[], format: BudgetFormat): string {
  const { language } = format;
  const headings = [
    ...LOCATION_HEADINGS[language],
    ...ITEM_HEADINGS[language],
    SIZE_HEADING[language],
    ...getAmountHeadings(format),
  ];
  const workRows = sections.flatMap(({ floorName, roomName, rows }) =>
    rows.map(({ trade, group, item, size, quantity, unit }) => [
      floorName,
      roomName,
      trade,
      group,
      item,
      size,
      quantity,
      getUnitSymbol(unit, format),
      null,
      null,
    ]),
  );
  return formatCsv([headings, ...workRows], format);
}
