import type { SheetInput } from '@atrio/drawing';
import { runInSlices, type Task } from '@atrio/engine';
import { useCallback } from 'react';

import { type ExportSource, loadSheetInput, type SheetOptions } from '@/lib/export/sheetInput';
import { type AsyncValue, useAsyncValue } from '@/lib/hooks/useAsyncValue';

/** Runs `runQuery`, which must keep its identity, on what the drawings are made from. */
export function useSheetQuery<Value>(
  source: ExportSource,
  { paperName, includesFurniture }: SheetOptions,
  runQuery: (input: SheetInput) => Task<Value>,
): AsyncValue<Value> {
  return useAsyncValue(
    useCallback(
      async (signal) =>
        runInSlices(runQuery(await loadSheetInput(source, { paperName, includesFurniture }, signal)), {
          signal,
        }),
      [source, paperName, includesFurniture, runQuery],
    ),
  );
}
