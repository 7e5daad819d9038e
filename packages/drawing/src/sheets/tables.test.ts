import { runTask } from '@atrio/engine';

import { PAPER_SIZES } from './paper';
import { createTableSheets, type TableRow } from './tables';

const ROW_COUNTS = Array.from({ length: 40 }, (_, index) => index + 1);

/** Returns the row texts of each one-column sheet, for `rowCount` items, a group of one item and a total. */
function getSheetRows(rowCount: number): string[][] {
  const item: TableRow = { cells: ['Item'] };
  const rows = [
    ...Array(rowCount).fill(item),
    { cells: ['Group'], isStrong: true },
    item,
    { cells: ['Total'], isStrong: true },
  ];
  const columns = [{ heading: '', weight: 1, alignment: 'left' as const }];
  return runTask(createTableSheets([{ title: 'Title', columns, rows }], PAPER_SIZES.a4)).map((sheet) =>
    runTask(sheet.draw())
      .flatMap((primitive) => ('text' in primitive ? [primitive.text] : []))
      .slice(1),
  );
}

describe('createTableSheets', () => {
  const sheets = ROW_COUNTS.flatMap(getSheetRows);

  it('starts no column with the total', () => {
    expect(sheets.map((rows) => rows[0])).not.toContain('Total');
  });

  it("ends no column with a group's heading", () => {
    expect(sheets.map((rows) => rows.at(-1))).not.toContain('Group');
  });
});
