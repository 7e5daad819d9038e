import { addAttic, DEFAULT_KNEE_WALL_HEIGHT } from '@atrio/engine';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LengthField, Sheet } from '@/components/ui';
import { LENGTH_RANGES } from '@/lib/lengthRanges';
import { useEditorStore } from '@/lib/stores/editorStore';

import { SubmitButton } from '../properties/SubmitButton';
import { useRunCommand } from '../useRunCommand';
import { AtticPicture } from './AtticPicture';

/** Asks for the height of an attic's knee walls. */
export function AddAtticSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('levels');
  const runCommand = useRunCommand();
  const activateFloor = useEditorStore((state) => state.activateFloor);
  const [kneeWallHeight, setHeight] = useState(DEFAULT_KNEE_WALL_HEIGHT);
  // The button commits the field and reads its value before the next render.
  const heightRef = useRef(kneeWallHeight);

  function changeHeight(height: number): void {
    heightRef.current = height;
    setHeight(height);
  }

  function submitAttic(): void {
    const result = runCommand((project) => addAttic(project, heightRef.current));
    if (result.ok && result.createdId) activateFloor(result.createdId);
    onClose();
  }

  return (
    <Sheet
      title={t('attic.title')}
      subtitle={t('attic.kneeWallHint')}
      onClose={onClose}
      footer={<SubmitButton label={t('attic.add')} onSubmit={submitAttic} />}
    >
      <AtticPicture kneeWallHeight={kneeWallHeight} />
      <LengthField
        label={t('attic.kneeWallHeight')}
        value={kneeWallHeight}
        range={LENGTH_RANGES.kneeWallHeight}
        onCommit={changeHeight}
      />
    </Sheet>
  );
}
