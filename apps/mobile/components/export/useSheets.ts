import { createSheets, type PaperName, type Sheet } from '@atrio/drawing';
import { runInSlices } from '@atrio/engine';
import { useCallback } from 'react';

import { type ExportSource, loadSheetInput, type SheetOptions } from '@/lib/export/sheetInput';
import { type AsyncValue, useAsyncValue } from '@/lib/hooks/useAsyncValue';

export interface SheetSet {
  sheets: Sheet[];
  paperName: PaperName;
}

/** Lays out the sheets that a PDF export with `options` would print. */
export function useSheets(source: ExportSource, options: SheetOptions): AsyncValue<SheetSet> {
  const { paperName, includesFurniture, includesElevations, includesBudget } = options;
  const loadSheetSet = useCallback(
    async (signal: AbortSignal) => {
      const input = await loadSheetInput(
        source,
        { paperName, includesFurniture, includesElevations, includesBudget },
        signal,
      );
      return { sheets: await runInSlices(createSheets(input), { signal }), paperName };
    },
    [source, paperName, includesFurniture, includesElevations, includesBudget],
  );
  return useAsyncValue(loadSheetSet);
}
