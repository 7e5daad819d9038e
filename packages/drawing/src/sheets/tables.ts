import { type Bounds, expandBounds, flatMapInSteps, splitIntoBatches, sumBy, type Task } from '@atrio/engine';

import type { LineWeight, Primitive, TextPrimitive } from '../primitives/primitive';
import { createLine, createParagraph, createText, LINE_HEIGHT, wrapLines } from '../primitives/annotations';
import { getContentBounds, type PageSize } from './paper';
import { joinTitles, type SheetContent } from './sheet';

interface TableColumn {
  heading: string;
  /** The column's share of the width, relative to the other columns. */
  weight: number;
  alignment: 'left' | 'right';
}

export interface TableRow {
  /** A single cell spans all columns. */
  cells: string[];
  /** Marks a group's heading or a total. */
  isStrong?: boolean;
}

export interface Table {
  title: string;
  columns: TableColumn[];
  rows: TableRow[];
}

interface WrappedRow {
  cellLines: string[][];
  height: number;
  emphasis: TextPrimitive['emphasis'];
}

/** The rows of a table that share a column of a sheet. `offset` is the distance from the column's top. */
interface TableBlock {
  table: Table;
  rows: WrappedRow[];
  offset: number;
}

const FONT_SIZE = 2.8;
const TITLE_SIZE = 4.2;
const TITLE_HEIGHT = 8;
const CELL_PADDING = 2;
const TABLE_GAP = 12;
const MIN_TABLE_WIDTH = 170;
const RULE_WEIGHTS: Record<WrappedRow['emphasis'], LineWeight> = {
  muted: 'medium',
  strong: 'thin',
  regular: 'hairline',
};

function getColumnWidths({ columns }: Table, width: number): number[] {
  const totalWeight = sumBy(columns, (column) => column.weight);
  return columns.map((column) => (width * column.weight) / totalWeight);
}

function wrapRow(cells: string[], emphasis: WrappedRow['emphasis'], columnWidths: number[]): WrappedRow {
  const cellWidths = cells.length === 1 ? [sumBy(columnWidths, (width) => width)] : columnWidths;
  const cellLines = cells.map((cell, index) =>
    wrapLines(cell, FONT_SIZE, cellWidths[index] - 2 * CELL_PADDING),
  );
  const lineCount = Math.max(...cellLines.map((lines) => lines.length));
  return { cellLines, emphasis, height: lineCount * FONT_SIZE * LINE_HEIGHT + 2 * CELL_PADDING };
}

/** Counts the rows from `index` that must share a column: no group heading ends one, and no last row starts one. */
function countInseparableRows(rows: TableRow[], index: number): number {
  const minCount = rows[index].isStrong ? 2 : 1;
  const remainingCount = rows.length - index;
  return remainingCount <= minCount + 1 ? remainingCount : minCount;
}

/** Distributes `tables` over columns of `width` and `height`. A table repeats its title and headings in each. */
function* flowTables(
  tables: Table[],
  width: number,
  height: number,
  columnsPerSheet: number,
): Task<TableBlock[][]> {
  const columns: TableBlock[][] = [];
  let offset = Infinity;
  for (const table of tables) {
    const columnWidths = getColumnWidths(table, width);
    const headings = wrapRow(
      table.columns.map((column) => column.heading),
      'muted',
      columnWidths,
    );
    let block: TableBlock | null = null;
    for (const [index, { cells, isStrong }] of table.rows.entries()) {
      const row = wrapRow(cells, isStrong ? 'strong' : 'regular', columnWidths);
      const headerHeight = TITLE_HEIGHT + headings.height;
      if (
        offset + (block ? 0 : headerHeight) + row.height * countInseparableRows(table.rows, index) >
        height
      ) {
        columns.push([]);
        offset = 0;
        block = null;
      }
      if (!block) {
        block = { table, rows: [headings], offset };
        columns[columns.length - 1].push(block);
        offset += headerHeight;
      }
      block.rows.push(row);
      offset += row.height;
      yield 1;
    }
    const hasFreeColumn = columns.length % columnsPerSheet !== 0;
    if (block) offset = hasFreeColumn ? Infinity : offset + TABLE_GAP;
  }
  return columns;
}

function drawBlock({ table, rows, offset }: TableBlock, { minX, maxX, maxY }: Bounds): Primitive[] {
  const columnWidths = getColumnWidths(table, maxX - minX);
  const titleStyle = { alignment: 'left', emphasis: 'strong' } as const;
  const primitives: Primitive[] = [
    createText(table.title, [minX + CELL_PADDING, maxY - offset - TITLE_SIZE / 2], TITLE_SIZE, titleStyle),
  ];
  let y = maxY - offset - TITLE_HEIGHT;
  for (const { cellLines, height, emphasis } of rows) {
    const firstLineY = y - CELL_PADDING - (FONT_SIZE * LINE_HEIGHT) / 2;
    let cellX = minX;
    cellLines.forEach((lines, index) => {
      const { alignment } = table.columns[index];
      const x = cellX + (alignment === 'left' ? CELL_PADDING : columnWidths[index] - CELL_PADDING);
      primitives.push(
        ...createParagraph(lines.filter(Boolean), [x, firstLineY], FONT_SIZE, { alignment, emphasis }),
      );
      cellX += columnWidths[index];
    });
    y -= height;
    const rule = createLine(
      [
        [minX, y],
        [maxX, y],
      ],
      RULE_WEIGHTS[emphasis],
    );
    primitives.push(emphasis === 'regular' ? { ...rule, layer: 'hatching' } : rule);
  }
  return primitives;
}

/** Returns the sheets that `tables` fill. A table without rows is omitted. */
export function* createTableSheets(tables: Table[], page: PageSize): Task<SheetContent[]> {
  const area = expandBounds(getContentBounds(page), -TABLE_GAP);
  const availableWidth = area.maxX - area.minX + TABLE_GAP;
  const columnCount = Math.max(Math.floor(availableWidth / (MIN_TABLE_WIDTH + TABLE_GAP)), 1);
  const width = availableWidth / columnCount - TABLE_GAP;
  const columns = yield* flowTables(tables, width, area.maxY - area.minY, columnCount);

  return splitIntoBatches(columns, columnCount).map((sheetColumns) => ({
    title: joinTitles([...new Set(sheetColumns.flat().map(({ table }) => table.title))]),
    scale: null,
    hasNorthArrow: false,
    draw: () =>
      flatMapInSteps([...sheetColumns.entries()], ([index, blocks]) => {
        const minX = area.minX + index * (width + TABLE_GAP);
        return blocks.flatMap((block) => drawBlock(block, { ...area, minX, maxX: minX + width }));
      }),
  }));
}
