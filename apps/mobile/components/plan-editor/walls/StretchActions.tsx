import { type ElementRef, openUpStretch, type WallGeometry } from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FieldRow } from '@/components/ui';
import { useEditorStore } from '@/lib/stores/editorStore';

import { useRunUndoableCommand } from '../useRunUndoableCommand';
import { PierSheet } from './PierSheet';

interface StretchActionsProps {
  element: ElementRef;
  geometry: WallGeometry;
}

export function StretchActions({ element, geometry }: StretchActionsProps): ReactNode {
  const { t } = useTranslation('wallShapes');
  const runUndoableCommand = useRunUndoableCommand();
  const setSelection = useEditorStore((state) => state.setSelection);
  const [isPierSheetOpen, setIsPierSheetOpen] = useState(false);

  function openUpSelection(): void {
    const result = runUndoableCommand((project) => openUpStretch(project, element), t('openedUp'));
    if (result.ok) setSelection(null);
  }

  return (
    <>
      <FieldRow>
        <Button
          variant="secondary"
          isCompact
          icon="code-outline"
          label={t('openUp')}
          onPress={openUpSelection}
        />
        <Button
          variant="secondary"
          isCompact
          icon="add"
          label={t('pier.open')}
          onPress={() => setIsPierSheetOpen(true)}
        />
      </FieldRow>
      {isPierSheetOpen && (
        <PierSheet element={element} geometry={geometry} onClose={() => setIsPierSheetOpen(false)} />
      )}
    </>
  );
}
