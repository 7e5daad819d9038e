import type { CommandResult } from '@atrio/engine';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';

import { useCommandErrorMessage } from '@/lib/hooks/useCommandErrorMessage';
import { showToast } from '@/lib/stores/toastStore';

import { usePendingDraft } from './pendingDraft';
import { TextField, type TextFieldProps } from './TextField';

/** A failed command or an error message rejects the value. Anything else accepts it. */
export type CommitResult = CommandResult | string | null | void;

export interface DraftFieldProps extends Omit<
  TextFieldProps,
  'errorMessage' | 'onChangeText' | 'onSubmitEditing' | 'onBlur'
> {
  value: string;
  onCommit: (text: string) => CommitResult;
  /** Formats the limits in the message of an out-of-range value. */
  formatLimit?: (limit: number) => string;
}

/**
 * A field that commits edited text on submit, blur, unmount or a touch elsewhere. After a rejection it displays
 * the message and `value` again.
 */
export function DraftField({ value, onCommit, formatLimit, ...fieldProps }: DraftFieldProps): ReactNode {
  const getCommandErrorMessage = useCommandErrorMessage();
  const [draft, setDraft] = useState<string | null>(null);
  const [rejection, setRejection] = useState<{ message: string; retainedValue: string } | null>(null);
  // Bound while typing, so that a draft reaches the element that it was typed for after the selection changes.
  const pendingCommitRef = useRef<(() => CommitResult) | null>(null);

  /** Returns the error message if the draft is rejected. */
  function commitDraft(): string | null {
    const commit = pendingCommitRef.current;
    pendingCommitRef.current = null;
    const result = commit?.();
    if (typeof result === 'string') return result;
    return result && !result.ok ? getCommandErrorMessage(result.error, formatLimit) : null;
  }

  function updateDraft(text: string): void {
    pendingCommitRef.current = text === value ? null : () => onCommit(text);
    setDraft(text);
    setRejection(null);
  }

  /** Returns false if the draft is rejected. */
  function finishEditing(): boolean {
    const message = commitDraft();
    setDraft(null);
    if (message) setRejection({ message, retainedValue: value });
    return !message;
  }

  const commitOnUnmount = useEffectEvent(() => {
    const message = commitDraft();
    if (message) showToast({ message, tone: 'danger' });
  });
  useEffect(() => () => commitOnUnmount(), []);
  usePendingDraft(draft !== null, finishEditing);

  return (
    <TextField
      value={draft ?? value}
      errorMessage={rejection?.retainedValue === value ? rejection.message : null}
      onChangeText={updateDraft}
      onSubmitEditing={finishEditing}
      onBlur={finishEditing}
      // A touch that moves the cursor must not reach commitPendingDraft.
      onTouchStart={(event) => event.stopPropagation()}
      {...fieldProps}
    />
  );
}
