import {
  deleteElement,
  duplicateElements,
  type ElementRef,
  getActiveDesignKey,
  isElementExisting,
  type Project,
} from '@atrio/engine';
import { useTranslation } from 'react-i18next';

import { useProjectStoreApi } from '@/lib/hooks';
import { useEditorStore } from '@/lib/stores/editorStore';

import { useRunCommand } from '../useRunCommand';
import { useRunUndoableCommand } from '../useRunUndoableCommand';

interface ElementActions {
  /** Selects the copy. */
  duplicateSelection: () => void;
  /** Offers Undo in a toast. */
  deleteSelection: () => void;
}

/** True for a wall that stands today. Deleting it from the existing home itself only corrects the drawing. */
function isDemolishable(project: Project, wallId: string): boolean {
  return (
    getActiveDesignKey(project) !== 'existing' && isElementExisting(project, { kind: 'wall', id: wallId })
  );
}

/** Returns the actions on the selected `element`. `deletedMessage` replaces the message of its kind. */
export function useElementActions(element: ElementRef, deletedMessage?: string): ElementActions {
  const { t } = useTranslation(['editor', 'designs']);
  const projectStore = useProjectStoreApi();
  const runCommand = useRunCommand();
  const runUndoableCommand = useRunUndoableCommand();
  const setSelection = useEditorStore((state) => state.setSelection);

  return {
    duplicateSelection() {
      const result = runCommand((project) => duplicateElements(project, [element]));
      if (result.ok && result.createdId) setSelection({ kind: element.kind, id: result.createdId });
    },
    deleteSelection() {
      const isDemolition =
        element.kind === 'wall' && isDemolishable(projectStore.getState().project, element.id);
      const result = runUndoableCommand(
        (project) => deleteElement(project, element),
        isDemolition ? t('designs:wallRemoved') : (deletedMessage ?? t(`deleted.${element.kind}`)),
      );
      if (result.ok) setSelection(null);
    },
  };
}
