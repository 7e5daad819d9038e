import type { CommandResult } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useApplyCommand } from '@/lib/hooks';
import { LENGTH_RANGES } from '@/lib/lengthRanges';

import { useToolFeedbackStore } from '../canvas/toolFeedbackStore';
import { LengthForm } from '../properties/LengthForm';

/** Asks for the real distance between the two marks, which can still be corrected, and scales the picture. */
export function CalibrationField(): ReactNode {
  const { t } = useTranslation('importer');
  const applyCommand = useApplyCommand();

  function commitDistance(distance: number): CommandResult | undefined {
    const { createLengthCommand } = useToolFeedbackStore.getState().feedback;
    return createLengthCommand && applyCommand(createLengthCommand(distance));
  }

  return (
    <LengthForm
      label={t('trace.distance')}
      value={null}
      range={LENGTH_RANGES.calibrationDistance}
      onCommit={commitDistance}
      submitLabel={t('trace.setScale')}
      onSubmit={Keyboard.dismiss}
    />
  );
}
