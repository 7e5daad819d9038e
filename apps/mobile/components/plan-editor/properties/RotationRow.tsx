import { type ElementRef, rotateElement } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';

import { useRunCommand } from '../useRunCommand';

export const CLOCKWISE_QUARTER_TURN = -90;

/** Rotates an element that is defined by its outline and has no angle field. */
export function RotationRow({ element }: { element: ElementRef }): ReactNode {
  const { t } = useTranslation('editor');
  const runCommand = useRunCommand();
  return (
    <ListRow
      icon="refresh-outline"
      color="accent"
      title={t('rotate')}
      isRepeatable
      trailing={null}
      hasDivider={false}
      onPress={() => runCommand((project) => rotateElement(project, element, CLOCKWISE_QUARTER_TURN))}
    />
  );
}
