import type { Command, CommandResult } from '@atrio/engine';

import { useProjectStoreApi, useUndoToast } from '@/lib/hooks';
import { showToast } from '@/lib/stores/toastStore';

import { useRunCommand } from './useRunCommand';

/**
 * Like `useRunCommand`, and confirms an accepted command with `message`. The toast offers Undo only if the
 * project changed, because it would otherwise revert the previous edit.
 */
export function useRunUndoableCommand(): (command: Command, message: string) => CommandResult {
  const projectStore = useProjectStoreApi();
  const runCommand = useRunCommand();
  const showUndoToast = useUndoToast();

  return (command, message) => {
    const { project } = projectStore.getState();
    const result = runCommand(command);
    if (!result.ok) return result;
    if (result.project === project) showToast({ message });
    else showUndoToast(message);
    return result;
  };
}
