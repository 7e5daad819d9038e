import { runInSlices } from '@atrio/engine';
import { useCallback, useDeferredValue } from 'react';

import { createReviewReport, type ReviewReport } from '@/lib/review/reviewReport';

import { useAsyncValue, type AsyncValue } from './useAsyncValue';
import { useProject } from './useProject';

/** Reviews the open project after the frame that displays each edit. */
export function useReviewReport({ maxEntryCount }: { maxEntryCount: number }): AsyncValue<ReviewReport> {
  const project = useDeferredValue(useProject());
  return useAsyncValue(
    useCallback(
      (signal) => runInSlices(createReviewReport(project, maxEntryCount), { signal }),
      [project, maxEntryCount],
    ),
  );
}
