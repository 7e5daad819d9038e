import { type CommandResult, getDistance } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui';
import { EDITOR_NAMESPACES, type LengthEdit } from '@/lib/editor-tools/editorTool';
import { useApplyCommand } from '@/lib/hooks';
import { LENGTH_RANGES } from '@/lib/lengthRanges';
import { useEditorStore } from '@/lib/stores/editorStore';

import { LengthForm } from './LengthForm';

/** Asks for the new value of a dimension that the user tapped. */
export function LengthEditSheet({ lengthEdit }: { lengthEdit: LengthEdit }): ReactNode {
  const { t } = useTranslation(EDITOR_NAMESPACES);
  const applyCommand = useApplyCommand();
  const setLengthEdit = useEditorStore((state) => state.setLengthEdit);

  function commitLength(length: number): CommandResult {
    const result = applyCommand(lengthEdit.createCommand(length));
    if (result.ok) setLengthEdit(null);
    return result;
  }

  return (
    <Sheet title={t(lengthEdit.title)} isModal={false} onClose={() => setLengthEdit(null)}>
      <LengthForm
        key={lengthEdit.segment.join()}
        label={t(lengthEdit.title)}
        isLabelHidden
        autoFocus
        value={getDistance(...lengthEdit.segment)}
        range={LENGTH_RANGES.distance}
        onCommit={commitLength}
        submitLabel={t('lengthDialog.apply')}
        onSubmit={() => setLengthEdit(null)}
      />
    </Sheet>
  );
}
