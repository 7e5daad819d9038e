import type { CommandResult } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { LengthField } from '@/components/ui';
import { useApplyCommand } from '@/lib/hooks';

import { useToolFeedbackStore } from '../canvas/toolFeedbackStore';
import { SubmitButton } from '../properties/SubmitButton';

/** Asks for the real distance between the two marks, and scales the picture. */
export function CalibrationField(): ReactNode {
  const { t } = useTranslation('importer');
  const applyCommand = useApplyCommand();

  function commitDistance(distance: number): CommandResult | undefined {
    const { createLengthCommand } = useToolFeedbackStore.getState().feedback;
    return createLengthCommand && applyCommand(createLengthCommand(distance));
  }

  return (
    <>
      <LengthField
        label={t('trace.distance')}
        placeholder={t('trace.distance')}
        isLabelHidden
        value={null}
        onCommit={commitDistance}
        containerStyle={styles.field}
      />
      <SubmitButton label={t('trace.setScale')} onSubmit={Keyboard.dismiss} />
    </>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
