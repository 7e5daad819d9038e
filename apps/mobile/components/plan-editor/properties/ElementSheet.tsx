import { deleteElement, duplicateElement, type ElementRef } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Sheet } from '@/components/ui';
import { useUndoToast } from '@/lib/hooks';
import { useEditorStore } from '@/lib/stores/editorStore';

import { useRunCommand } from '../useRunCommand';

interface ElementSheetProps {
  element: ElementRef;
  title: string;
  subtitle?: string;
  children: ReactNode;
}

const MAX_HEIGHT_RATIO = 0.44;

/** The frame of every properties sheet, with Duplicate and Delete. The canvas keeps `element` visible above it. */
export function ElementSheet({ element, title, subtitle, children }: ElementSheetProps): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const runCommand = useRunCommand();
  const showUndoToast = useUndoToast();
  const setSelection = useEditorStore((state) => state.setSelection);
  const setSheetHeight = useEditorStore((state) => state.setSheetHeight);

  function duplicateSelection(): void {
    const result = runCommand((project) => duplicateElement(project, element));
    if (result.ok && result.createdId) setSelection({ kind: element.kind, id: result.createdId });
  }

  function deleteSelection(): void {
    if (!runCommand((project) => deleteElement(project, element)).ok) return;
    setSelection(null);
    showUndoToast(t(`deleted.${element.kind}`));
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      isModal={false}
      maxHeightRatio={MAX_HEIGHT_RATIO}
      onHeightChange={setSheetHeight}
      onClose={() => setSelection(null)}
      headerActions={
        <>
          <IconButton
            icon="copy-outline"
            label={t('common:actions.duplicate')}
            onPress={duplicateSelection}
          />
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t('common:actions.delete')}
            onPress={deleteSelection}
          />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
