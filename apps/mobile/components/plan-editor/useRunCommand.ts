import type { Command, CommandResult } from '@atrio/engine';
import { useCallback } from 'react';

import { useApplyCommand, useCommandErrorMessage } from '@/lib/hooks';
import { showToast } from '@/lib/stores/toastStore';

/** Returns a function that applies a command and shows a rejection in a toast, for controls without a field. */
export function useRunCommand(): (command: Command) => CommandResult {
  const applyCommand = useApplyCommand();
  const getErrorMessage = useCommandErrorMessage();
  return useCallback(
    (command) => {
      const result = applyCommand(command);
      if (!result.ok) showToast({ message: getErrorMessage(result.error), tone: 'danger' });
      return result;
    },
    [applyCommand, getErrorMessage],
  );
}
