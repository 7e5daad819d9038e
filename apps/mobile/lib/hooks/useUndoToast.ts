import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../stores/toastStore';
import { useProjectStoreApi } from './useProject';
import { useRunHistoryStep } from './useRunHistoryStep';

/** Returns a function that reports the edit that was just applied in a toast with Undo. */
export function useUndoToast(): (message: string) => void {
  const { t } = useTranslation();
  const owner = useProjectStoreApi();
  const runHistoryStep = useRunHistoryStep();
  return useCallback(
    (message) =>
      showToast({
        message,
        owner,
        action: { label: t('actions.undo'), onPress: () => runHistoryStep('undo') },
      }),
    [t, owner, runHistoryStep],
  );
}
