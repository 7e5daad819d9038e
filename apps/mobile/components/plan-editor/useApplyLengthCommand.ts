import { chainCommands, type Command, type LockConflict, releaseLengthLocks } from '@atrio/engine';
import { useTranslation } from 'react-i18next';

import type { CommitResult } from '@/components/ui';
import { useDisplayFormat, useProjectStoreApi } from '@/lib/hooks';
import { getLockConflictText } from '@/lib/i18n/lockConflictText';

import { useRoomName } from './useElementNames';

/**
 * Returns a function that applies the command of a field. If locked lengths are in its way, the field offers to
 * release them and apply the command, as one undo step.
 */
export function useApplyLengthCommand(): (command: Command) => CommitResult {
  const { t } = useTranslation('locks');
  const format = useDisplayFormat();
  const getRoomName = useRoomName();
  const projectStore = useProjectStoreApi();

  function applyLengthCommand(command: Command, releasedLocks: LockConflict[] = []): CommitResult {
    const { project, applyCommand } = projectStore.getState();
    const result = applyCommand((current) =>
      chainCommands(releaseLengthLocks(current, releasedLocks), command),
    );
    if (result.ok || !result.error.conflicts) return result;

    const conflicts = [...releasedLocks, ...result.error.conflicts];
    const { message, releaseLabel } = getLockConflictText(t, conflicts, { project, format, getRoomName });
    return {
      message,
      resolution: { label: releaseLabel, commitValue: () => applyLengthCommand(command, conflicts) },
    };
  }

  return applyLengthCommand;
}
