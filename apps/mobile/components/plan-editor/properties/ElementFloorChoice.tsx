import { type ElementRef, getElementFloorId, getFloor, moveElementToFloor } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProject } from '@/lib/hooks';
import { useEditorStore } from '@/lib/stores/editorStore';

import { useFloorName } from '../useElementNames';
import { useRunUndoableCommand } from '../useRunUndoableCommand';
import { FloorChoice } from './FloorChoice';

/** Moves `element` to another floor, and the editor with it. */
export function ElementFloorChoice({ element }: { element: ElementRef }): ReactNode {
  const { t } = useTranslation('editor');
  const project = useProject();
  const getFloorName = useFloorName();
  const runUndoableCommand = useRunUndoableCommand();
  const currentFloorId = getElementFloorId(project, element);
  if (!currentFloorId) return null;

  function moveToFloor(floorId: string): void {
    if (floorId === currentFloorId) return;
    const result = runUndoableCommand(
      (current) => moveElementToFloor(current, element, floorId),
      t('floors.moved', { name: getFloorName(getFloor(project, floorId)) }),
    );
    if (!result.ok) return;
    const { setFloorId, setSelection } = useEditorStore.getState();
    setFloorId(floorId);
    setSelection({ kind: element.kind, id: result.createdId ?? element.id });
  }

  return <FloorChoice label={t('floors.moveTo')} floorId={currentFloorId} onChange={moveToFloor} />;
}
