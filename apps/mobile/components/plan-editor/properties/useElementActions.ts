import { deleteElement, duplicateElements, type ElementRef } from '@atrio/engine';
import { useTranslation } from 'react-i18next';

import { useEditorStore } from '@/lib/stores/editorStore';

import { useRunCommand } from '../useRunCommand';
import { useRunUndoableCommand } from '../useRunUndoableCommand';

interface ElementActions {
  /** Selects the copy. */
  duplicateSelection: () => void;
  /** Offers Undo in a toast. */
  deleteSelection: () => void;
}

/** Returns the actions on the selected `element`. `deletedMessage` replaces the message of its kind. */
export function useElementActions(element: ElementRef, deletedMessage?: string): ElementActions {
  const { t } = useTranslation('editor');
  const runCommand = useRunCommand();
  const runUndoableCommand = useRunUndoableCommand();
  const setSelection = useEditorStore((state) => state.setSelection);

  return {
    duplicateSelection() {
      const result = runCommand((project) => duplicateElements(project, [element]));
      if (result.ok && result.createdId) setSelection({ kind: element.kind, id: result.createdId });
    },
    deleteSelection() {
      const result = runUndoableCommand(
        (project) => deleteElement(project, element),
        deletedMessage ?? t(`deleted.${element.kind}`),
      );
      if (result.ok) setSelection(null);
    },
  };
}
