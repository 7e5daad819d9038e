import { resetPrice } from '@atrio/engine';
import { useTranslation } from 'react-i18next';

import { useApplyCommand, useUndoToast } from '@/lib/hooks';

/** Returns a function that removes the price override of an item and offers Undo. */
export function useResetPrice(): (itemId: string) => void {
  const { t } = useTranslation('budget');
  const applyCommand = useApplyCommand();
  const showUndoToast = useUndoToast();
  return (itemId) => {
    applyCommand((project) => resetPrice(project, itemId));
    showUndoToast(t('price.resetDone'));
  };
}
