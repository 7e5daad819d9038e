import { rejectCommand } from '@atrio/engine';

import type { CommitResult } from './DraftField';

export interface NumericValueProps {
  /** Null displays an empty field. */
  value: number | null;
  onCommit: (value: number) => CommitResult;
  min?: number;
  max?: number;
  /** Selects a keyboard with a minus sign. Default: whether `min` is negative. */
  isSigned?: boolean;
}

export function commitInRange(
  value: number,
  { min, max, onCommit }: Pick<NumericValueProps, 'min' | 'max' | 'onCommit'>,
): CommitResult {
  const isInRange = value >= (min ?? -Infinity) && value <= (max ?? Infinity);
  return isInRange ? onCommit(value) : rejectCommand('valueOutOfRange', { min, max });
}
