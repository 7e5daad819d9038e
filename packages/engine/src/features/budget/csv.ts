import { formatRegionalNumber, getSeparators } from '../../foundation/units/numberFormat';
import { getCurrencyDigits } from './currencies';
import { MAX_UNIT_PRICE_DIGITS, type MoneyFormat } from './money';

export type CsvCell = string | number | null;

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_PATTERN = /^\s*[=+\-@]/;

function formatCell(cell: CsvCell, format: MoneyFormat): string {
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

/** Returns `rows` as CSV text in which a spreadsheet reads no cell as a formula. */
export function formatCsv(rows: CsvCell[][], format: MoneyFormat): string {
  // A spreadsheet that uses decimal commas expects semicolons.
  const delimiter = getSeparators(format).decimal === ',' ? ';' : ',';
  const records = rows.map((row) => row.map((cell) => formatCell(cell, format)).join(delimiter));
  return `${BYTE_ORDER_MARK}${records.join('\r\n')}\r\n`;
}
