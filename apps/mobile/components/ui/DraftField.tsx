import type { CommandResult } from '@atrio/engine';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';

import { useCommandErrorMessage, type FormatLimit } from '@/lib/hooks/useCommandErrorMessage';
import { showToast } from '@/lib/stores/toastStore';

import { Chip } from './Chip';
import { usePendingDraft } from './pendingDraft';
import { TextField, type TextFieldProps } from './TextField';

interface Rejection {
  message: string;
  /** Texts that the user can commit with a tap. */
  suggestions?: string[];
  /** A button that removes the cause of the rejection and commits the value. */
  resolution?: { label: string; commitValue: () => CommitResult };
}

interface DisplayedRejection extends Rejection {
  retainedValue: string;
  /** True if leaving the field caused it. The same touch can close the sheet before the user has read it. */
  isUnread: boolean;
}

/** A failed command, an error message or a Rejection rejects the value. Anything else accepts it. */
export type CommitResult = CommandResult | Rejection | string | null | void;

/** Commits the draft. Returns false if it is rejected. */
export type SubmitDraft = () => boolean;

export interface DraftFieldProps extends Omit<
  TextFieldProps,
  'errorMessage' | 'errorActions' | 'onChangeText' | 'onSubmitEditing' | 'onBlur'
> {
  value: string;
  onCommit: (text: string) => CommitResult;
  formatLimit?: FormatLimit;
  /** Returns the `suffix` for the displayed text. */
  getSuffix?: (text: string) => string | undefined;
  /** Also commits typed text that equals `value`. */
  commitsEqualText?: boolean;
  /** For a field with its own button: only this function and the return key commit, and a rejected draft stays. */
  submitRef?: Ref<SubmitDraft>;
  /** Labels the return key Next, and keeps the keyboard open when it is pressed. */
  hasNextField?: boolean;
  /** Called after the return key or a button under an error, unless the value is rejected. */
  onAccept?: () => void;
}

/**
 * A field that commits edited text on submit, blur, unmount or a touch elsewhere. After a rejection it displays
 * the message and `value` again.
 */
export function DraftField({
  value,
  onCommit,
  formatLimit,
  getSuffix,
  commitsEqualText = false,
  submitRef,
  hasNextField = false,
  onAccept,
  ...fieldProps
}: DraftFieldProps): ReactNode {
  const { t } = useTranslation();
  const getCommandErrorMessage = useCommandErrorMessage();
  const [draft, setDraft] = useState<string | null>(null);
  const [lastRejection, setLastRejection] = useState<DisplayedRejection | null>(null);
  // Bound while typing, so that a draft reaches the element that it was typed for after the selection changes.
  const pendingCommitRef = useRef<(() => CommitResult) | null>(null);
  const commitsOnLeave = submitRef === undefined;
  const rejection = lastRejection?.retainedValue === value ? lastRejection : null;

  function commitDraft(): Rejection | null {
    const commit = pendingCommitRef.current;
    // A rejected draft that waits for its button is tried again at the next press.
    if (commitsOnLeave) pendingCommitRef.current = null;
    const result = commit?.();
    if (!result) return null;
    if (typeof result === 'string') return { message: result };
    if ('message' in result) return result;
    return result.ok ? null : { message: getCommandErrorMessage(result.error, formatLimit) };
  }

  function updateDraft(text: string): void {
    pendingCommitRef.current = text === value && !commitsEqualText ? null : () => onCommit(text);
    setDraft(text);
    setLastRejection(null);
  }

  /** Returns false if the draft is rejected. */
  function finishEditing(trigger: 'submit' | 'leave'): boolean {
    if (trigger === 'leave' && !commitsOnLeave) return true;
    const result = commitDraft();
    if (result) setLastRejection({ ...result, retainedValue: value, isUnread: trigger === 'leave' });
    if (commitsOnLeave || !result) {
      pendingCommitRef.current = null;
      setDraft(null);
    }
    return !result;
  }

  function submitDraft(): void {
    if (finishEditing('submit')) onAccept?.();
  }

  function acceptSuggestion(text: string): void {
    updateDraft(text);
    submitDraft();
  }

  function acceptResolution(commitValue: () => CommitResult): void {
    pendingCommitRef.current = commitValue;
    submitDraft();
  }

  function renderErrorActions({ suggestions, resolution }: Rejection): ReactNode {
    if (resolution)
      return (
        <Chip label={resolution.label} isSelected onPress={() => acceptResolution(resolution.commitValue)} />
      );
    return suggestions?.map((text, index) => (
      <Chip
        key={text}
        label={t('input.useSuggestion', { text })}
        isSelected={index === 0}
        onPress={() => acceptSuggestion(text)}
      />
    ));
  }

  const commitOnUnmount = useEffectEvent(() => {
    if (!commitsOnLeave) return;
    const unreadRejection = rejection?.isUnread ? rejection : commitDraft();
    if (unreadRejection) showToast({ message: unreadRejection.message, tone: 'danger' });
  });
  useEffect(() => () => commitOnUnmount(), []);
  usePendingDraft(draft !== null, () => finishEditing('leave'));
  useImperativeHandle(submitRef, () => () => finishEditing('submit'));

  return (
    <TextField
      value={draft ?? value}
      suffix={getSuffix?.(draft ?? value)}
      errorMessage={rejection?.message}
      errorActions={rejection && renderErrorActions(rejection)}
      onChangeText={updateDraft}
      onSubmitEditing={submitDraft}
      {...(hasNextField && {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        inputAccessoryViewButtonLabel: t('actions.next'),
      })}
      onBlur={() => finishEditing('leave')}
      // A touch that moves the cursor must not reach commitPendingDraft.
      onTouchStart={(event) => event.stopPropagation()}
      {...fieldProps}
    />
  );
}
