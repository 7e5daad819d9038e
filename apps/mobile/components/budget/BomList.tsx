import { type BomLine, formatBomLine } from '@atrio/engine';
import { type ReactElement, type ReactNode, useState } from 'react';

import { useContentWidth } from '@/lib/hooks/useContentWidth';
import { useFontScale } from '@/lib/hooks/useFontScale';
import { useMeasureText } from '@/lib/hooks/useMeasureText';
import { useBudgetFormat } from '@/lib/hooks/useBudgetFormat';

import { BomLineRow } from './BomLineRow';
import { BomLineSheet } from './BomLineSheet';
import { usePriceFieldWidth } from './PriceField';
import { PriceRowList } from './PriceRowList';

export type BomRow = { type: string; key: string } & ({ line: BomLine } | { element: ReactElement });

/** The width of a row's picture, gaps and screen padding. */
const FIXED_ROW_WIDTH = 96;
const MIN_NAME_WIDTH = 98;

export interface BomListFrame {
  header: ReactElement | null;
  onScroll: (offset: number) => void;
}

interface BomListProps extends BomListFrame {
  rows: BomRow[];
  filterKey?: string;
}

/** `sectionKey` distinguishes the rows of one line in several rooms. */
export function createLineRow(line: BomLine, sectionKey: string = ''): BomRow {
  return { type: 'line', key: `${sectionKey}:${line.key}`, line };
}

/** Returns null if a column of totals would leave too little space for the names. */
function useTotalColumnWidth(lines: BomLine[]): number | null {
  const format = useBudgetFormat();
  const contentWidth = useContentWidth();
  const fontScale = useFontScale();
  const measureText = useMeasureText('bodyStrong');
  const lineTexts = lines.map((line) => formatBomLine(line, format));
  const totalWidth = measureText(lineTexts.map((texts) => texts.total));
  const priceWidth = usePriceFieldWidth(lineTexts.map((texts) => texts.unitPrice));
  const nameWidth = contentWidth - FIXED_ROW_WIDTH - priceWidth - totalWidth;
  return nameWidth < MIN_NAME_WIDTH * fontScale ? null : totalWidth;
}

/** Budget lines among other rows. A tap on a line opens its arithmetic. */
export function BomList({ rows, ...listProps }: BomListProps): ReactNode {
  const [openLineKey, setOpenLineKey] = useState<string | null>(null);
  const lineRows = rows.filter((row) => 'line' in row);
  const openLine = lineRows.find((row) => row.key === openLineKey)?.line;
  const totalWidth = useTotalColumnWidth(lineRows.map((row) => row.line));

  function renderRow(row: BomRow, onFocus: () => void): ReactElement {
    if ('element' in row) return row.element;
    return (
      <BomLineRow
        line={row.line}
        totalWidth={totalWidth}
        onPress={() => setOpenLineKey(row.key)}
        onFocus={onFocus}
      />
    );
  }

  return (
    <>
      <PriceRowList rows={rows} renderRow={renderRow} {...listProps} />
      {openLine && <BomLineSheet line={openLine} onClose={() => setOpenLineKey(null)} />}
    </>
  );
}
