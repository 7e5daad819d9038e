import { resetPrice } from '@atrio/engine';
import { useTranslation } from 'react-i18next';

import { useRunUndoableCommand } from '@/components/plan-editor/useRunUndoableCommand';

/** Returns a function that removes the price override of an item and offers Undo. */
export function useResetPrice(): (itemId: string) => void {
  const { t } = useTranslation('budget');
  const runUndoableCommand = useRunUndoableCommand();
  return (itemId) => runUndoableCommand((project) => resetPrice(project, itemId), t('price.resetDone'));
}
