import { runInSlices } from '@atrio/engine';
import { useCallback, useDeferredValue } from 'react';

import { useAsyncValue, useProject } from '@/lib/hooks';
import type { AsyncValue } from '@/lib/hooks/useAsyncValue';
import { createReviewReport, type ReviewReport } from '@/lib/review/reviewReport';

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
