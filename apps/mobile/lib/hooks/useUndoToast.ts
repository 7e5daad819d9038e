import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../stores/toastStore';
import { useProjectStore } from './useProject';

/** Returns a function that reports the edit that was just applied in a toast with Undo. */
export function useUndoToast(): (message: string) => void {
  const { t } = useTranslation();
  const undo = useProjectStore((state) => state.undo);
  return useCallback(
    (message) => showToast({ message, action: { label: t('actions.undo'), onPress: undo } }),
    [t, undo],
  );
}
