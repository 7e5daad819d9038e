import { useIsFocused } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { createStore } from 'zustand';

import { ProjectStoreContext, useProjectStoreApi } from '@/lib/hooks/useProject';

/** Beneath another screen, `children` keep the project that they last displayed, so edits there do not render them. */
export function FocusedProjectProvider({ children }: PropsWithChildren): ReactNode {
  const store = useProjectStoreApi();
  const isFocused = useIsFocused();
  const providedStore = useMemo(
    () => (isFocused ? store : createStore(() => store.getState())),
    [isFocused, store],
  );
  return <ProjectStoreContext value={providedStore}>{children}</ProjectStoreContext>;
}
