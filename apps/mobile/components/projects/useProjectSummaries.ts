import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useAsyncValue, type AsyncValue } from '@/lib/hooks/useAsyncValue';
import { useAutosaveStoreApi } from '@/lib/hooks/useAutosave';
import { useProjectLibrary } from '@/lib/hooks/useProjectLibrary';
import type { ListedProject } from '@/lib/services/projectRepository';

/** Returns the project list, which is kept current while the screen is focused. */
export function useProjectSummaries(): AsyncValue<ListedProject[]> {
  const autosaveStore = useAutosaveStoreApi();
  const summaries = useAsyncValue(useProjectLibrary().listProjects);
  const { reload } = summaries;

  useFocusEffect(
    useCallback(() => {
      reload();
      // A field of the closing editor can commit its text after this screen is focused.
      return autosaveStore.subscribe(reload);
    }, [autosaveStore, reload]),
  );
  return summaries;
}
