import { formatDisplayQuantity, type QuoteSection, type Task } from '@atrio/engine';

import { PAPER_SIZES } from './paper';
import { joinTitles, type Sheet } from './sheet';
import { createTableSheets, type Table, type TableRow } from './tables';
import { addTitleBlocks, type TitleBlockInput } from './titleBlock';

type QuoteTexts = Record<
  'title' | 'trade' | 'group' | 'item' | 'size' | 'quantity' | 'unitPrice' | 'amount' | 'total' | 'note',
  string
>;

/** Lays out a request for quotes: the work of each room by trade, with empty price columns. */
export function* createQuoteSheets(
  input: TitleBlockInput,
  sections: QuoteSection[],
  texts: QuoteTexts,
): Task<Sheet[]> {
  const workRows = sections.flatMap(({ floorName, roomName, areaText, rows }): TableRow[] => [
    { cells: [joinTitles([floorName, roomName, areaText].filter(Boolean))], isStrong: true },
    ...rows.map(({ trade, group, item, size, quantity, unit }) => ({
      cells: [trade, group, item, size, formatDisplayQuantity(quantity, unit, input.displayFormat), '', ''],
    })),
  ]);
  const table: Table = {
    title: texts.title,
    columns: [
      { heading: texts.trade, weight: 3.2, alignment: 'left' },
      { heading: texts.group, weight: 4, alignment: 'left' },
      { heading: texts.item, weight: 5, alignment: 'left' },
      { heading: texts.size, weight: 2.8, alignment: 'left' },
      { heading: texts.quantity, weight: 2.4, alignment: 'right' },
      { heading: texts.unitPrice, weight: 2.8, alignment: 'right' },
      { heading: `${texts.amount} (${input.project.currency})`, weight: 3, alignment: 'right' },
    ],
    rows: [{ cells: [texts.note] }, ...workRows, { cells: [texts.total], isStrong: true }],
  };
  const page = PAPER_SIZES[input.paperName];
  return addTitleBlocks(input, yield* createTableSheets([table], page), page);
}
