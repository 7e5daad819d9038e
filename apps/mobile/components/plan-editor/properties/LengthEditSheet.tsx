import { type Command, getDistance } from '@atrio/engine';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui';
import { EDITOR_NAMESPACES, type LengthEdit } from '@/lib/editor-tools/editorTool';
import { useProjectStoreApi } from '@/lib/hooks';
import { LENGTH_RANGES } from '@/lib/lengthRanges';
import { useEditorStore } from '@/lib/stores/editorStore';

import { useApplyLengthCommand } from '../useApplyLengthCommand';
import { LengthForm } from './LengthForm';
import { LockButton } from './LockButton';

/** Asks for the new value of a dimension that the user tapped. */
export function LengthEditSheet({ lengthEdit }: { lengthEdit: LengthEdit }): ReactNode {
  const { t } = useTranslation([...EDITOR_NAMESPACES, 'locks']);
  const projectStore = useProjectStoreApi();
  const applyLengthCommand = useApplyLengthCommand();
  const setLengthEdit = useEditorStore((state) => state.setLengthEdit);
  const { segment, sequence, releaseLock } = lengthEdit;
  const title = t(lengthEdit.title);
  const hasNextEdit = sequence !== undefined && sequence.position < sequence.totalCount;

  // Any edit, such as an undo, may remove what `lengthEdit` refers to.
  useEffect(
    () =>
      projectStore.subscribe((state, previousState) => {
        if (state.project !== previousState.project) setLengthEdit(null);
      }),
    [projectStore, setLengthEdit],
  );

  function showNextEdit(): void {
    const nextEdit = hasNextEdit ? sequence.findNextEdit(projectStore.getState().project) : undefined;
    setLengthEdit(nextEdit ?? null);
  }

  function applyRelease(command: Command): void {
    applyLengthCommand(command);
    setLengthEdit({ ...lengthEdit, releaseLock: undefined });
  }

  return (
    <Sheet
      title={title}
      subtitle={
        sequence && t('locks:position', { position: sequence.position, totalCount: sequence.totalCount })
      }
      isModal={false}
      onClose={() => setLengthEdit(null)}
    >
      <LengthForm
        key={segment.join()}
        label={title}
        isLabelHidden
        autoFocus
        value={getDistance(...segment)}
        range={LENGTH_RANGES.distance}
        leading={releaseLock && <LockButton fieldLabel={title} onRelease={() => applyRelease(releaseLock)} />}
        commitsEqualText={sequence !== undefined}
        hasNextField={hasNextEdit}
        onCommit={(length) => applyLengthCommand(lengthEdit.createCommand(length))}
        onAccept={showNextEdit}
        submitLabel={t('lengthDialog.apply')}
        onSubmit={() => setLengthEdit(null)}
      />
    </Sheet>
  );
}
