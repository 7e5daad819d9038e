import { useEffect, useEffectEvent } from 'react';

const commitCallbacks = new Set<() => void>();

/**
 * Commits the text that is being typed in a DraftField. The root view calls it when a touch starts, because on a
 * phone a tap on a button does not blur the field, and the button would act on the previous value.
 */
export function commitPendingDraft(): void {
  for (const commitDraft of commitCallbacks) commitDraft();
}

export function usePendingDraft(hasDraft: boolean, onCommit: () => void): void {
  const handleCommit = useEffectEvent(onCommit);

  useEffect(() => {
    if (!hasDraft) return;
    const commitDraft = (): void => handleCommit();
    commitCallbacks.add(commitDraft);
    return () => {
      commitCallbacks.delete(commitDraft);
    };
  }, [hasDraft]);
}
