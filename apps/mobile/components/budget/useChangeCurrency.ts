import type { Command } from '@atrio/engine';
import { useTranslation } from 'react-i18next';

import { useRunCommand } from '@/components/plan-editor/useRunCommand';
import { useProject, useUndoToast } from '@/lib/hooks';

/** Returns a function that applies a currency command and offers Undo if it changed the project. */
export function useChangeCurrency(): (command: Command) => void {
  const { t } = useTranslation('budget');
  const project = useProject();
  const runCommand = useRunCommand();
  const showUndoToast = useUndoToast();
  return (command) => {
    const result = runCommand(command);
    if (result.ok && result.project !== project)
      showUndoToast(t('currency.changed', { currency: result.project.currency }));
  };
}
