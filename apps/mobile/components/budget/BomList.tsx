import { type BomGroup, type BomLine, formatBomLine } from '@atrio/engine';
import { type ReactElement, type ReactNode, useState } from 'react';

import { useContentWidth } from '@/lib/hooks/useContentWidth';
import { useFontScale } from '@/lib/hooks/useFontScale';
import { useMeasureText } from '@/lib/hooks/useMeasureText';
import { useBudgetFormat } from '@/lib/hooks/useBudgetFormat';

import { BomGroupHeader } from './BomGroupHeader';
import { BomLineRow } from './BomLineRow';
import { BomLineSheet } from './BomLineSheet';
import { usePriceFieldWidth } from './PriceField';
import { PriceRowList } from './PriceRowList';

type BomRow = { type: 'group'; key: string; group: BomGroup } | { type: 'line'; key: string; line: BomLine };

/** The width of a row's picture, gaps and screen padding. */
const FIXED_ROW_WIDTH = 96;
const MIN_NAME_WIDTH = 98;

interface BomListProps {
  groups: BomGroup[];
  floorId: string | undefined;
  header: ReactElement | null;
  onScroll: (offset: number) => void;
}

function createGroupRows(group: BomGroup): BomRow[] {
  return [
    { type: 'group', key: group.id, group },
    ...group.lines.map((line): BomRow => ({ type: 'line', key: line.key, line })),
  ];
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

/** The grouped lines of a budget. A tap on a line opens its arithmetic. */
export function BomList({ groups, floorId, header, onScroll }: BomListProps): ReactNode {
  const [openLineKey, setOpenLineKey] = useState<string | null>(null);
  const lines = groups.flatMap((group) => group.lines);
  const openLine = lines.find((line) => line.key === openLineKey);
  const totalWidth = useTotalColumnWidth(lines);

  function renderRow(row: BomRow, onFocus: () => void): ReactElement {
    if (row.type === 'group') return <BomGroupHeader group={row.group} />;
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
      <PriceRowList
        rows={groups.flatMap(createGroupRows)}
        renderRow={renderRow}
        filterKey={floorId}
        header={header}
        onScroll={onScroll}
      />
      {openLine && <BomLineSheet line={openLine} onClose={() => setOpenLineKey(null)} />}
    </>
  );
}
