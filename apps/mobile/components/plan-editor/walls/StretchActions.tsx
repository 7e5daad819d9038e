import {
  bendWall,
  DEFAULT_SWEEP,
  type ElementRef,
  findWallCurve,
  openUpStretch,
  type WallGeometry,
} from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FieldRow } from '@/components/ui';
import { useProject } from '@/lib/hooks';
import { useEditorStore } from '@/lib/stores/editorStore';
import { useRunCommand } from '../useRunCommand';

import { useRunUndoableCommand } from '../useRunUndoableCommand';
import { PierSheet } from './PierSheet';

interface StretchActionsProps {
  element: ElementRef;
  geometry: WallGeometry;
}

export function StretchActions({ element, geometry }: StretchActionsProps): ReactNode {
  const { t } = useTranslation('wallShapes');
  const runCommand = useRunCommand();
  const runUndoableCommand = useRunUndoableCommand();
  const setSelection = useEditorStore((state) => state.setSelection);
  const [isPierSheetOpen, setIsPierSheetOpen] = useState(false);
  const isCurved = findWallCurve(useProject(), element.id) !== undefined;

  function toggleCurve(): void {
    const outwardSweep = geometry.exteriorSide === 'left' ? -DEFAULT_SWEEP : DEFAULT_SWEEP;
    runCommand((project) => bendWall(project, element, isCurved ? 0 : outwardSweep));
  }

  function openUpSelection(): void {
    const result = runUndoableCommand(
      (project) => openUpStretch(project, element),
      t(isCurved ? 'curve.openedUp' : 'openedUp'),
    );
    if (result.ok) setSelection(null);
  }

  return (
    <>
      <FieldRow>
        <Button
          variant="secondary"
          isCompact

          label={t('openUp')}
          onPress={openUpSelection}
        />
        <Button
          variant="secondary"
          isCompact
          label={t(isCurved ? 'curve.straighten' : 'curve.bend')}
          onPress={toggleCurve}
        />
        {!isCurved && (
          <Button
            variant="secondary"
            isCompact

            label={t('pier.open')}
            onPress={() => setIsPierSheetOpen(true)}
          />
        )}
      </FieldRow>
      {isPierSheetOpen && (
        <PierSheet element={element} geometry={geometry} onClose={() => setIsPierSheetOpen(false)} />
      )}
    </>
  );
}
