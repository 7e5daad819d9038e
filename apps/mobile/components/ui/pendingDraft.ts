import { useEffect, useEffectEvent } from 'react';

import { subscribeToKeyboardDismissal } from './keyboardDismissal';

const commitCallbacks = new Set<() => boolean>();

/**
 * Commits the text that is being typed in a DraftField. The root view calls it when a touch starts, because on a
 * phone a tap on a button does not blur the field, and the button would act on the previous value.
 * Returns false if the draft is rejected.
 */
export function commitPendingDraft(): boolean {
  return [...commitCallbacks].every((commitDraft) => commitDraft());
}

export function usePendingDraft(hasDraft: boolean, onCommit: () => boolean): void {
  const handleCommit = useEffectEvent(onCommit);

  useEffect(() => {
    if (!hasDraft) return;
    const commitDraft = (): boolean => handleCommit();
    commitCallbacks.add(commitDraft);
    // Android's Back hides the keyboard without blurring the field.
    const unsubscribe = subscribeToKeyboardDismissal(commitDraft);
    return () => {
      unsubscribe();
      commitCallbacks.delete(commitDraft);
    };
  }, [hasDraft]);
}
