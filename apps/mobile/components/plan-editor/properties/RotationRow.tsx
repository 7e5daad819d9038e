import { type ElementRef, normalizeDegrees, rotateElement } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';

import { useRunCommand } from '../useRunCommand';

export const CLOCKWISE_QUARTER_TURN = -90;

function QuarterTurnRow({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation('editor');
  return (
    <ListRow
      icon="refresh-outline"
      color="accent"
      title={t('rotate')}
      isRepeatable
      trailing={null}
      onPress={onPress}
    />
  );
}

/** Rotates an element that is defined by its outline and has no angle field. */
export function RotationRow({ element }: { element: ElementRef }): ReactNode {
  const runCommand = useRunCommand();
  return (
    <QuarterTurnRow
      onPress={() => runCommand((project) => rotateElement(project, element, CLOCKWISE_QUARTER_TURN))}
    />
  );
}

interface PoseRotationRowProps {
  rotation: number;
  onRotate: (rotation: number) => void;
}

/** Rotates an element that stores its `rotation`. */
export function PoseRotationRow({ rotation, onRotate }: PoseRotationRowProps): ReactNode {
  return <QuarterTurnRow onPress={() => onRotate(normalizeDegrees(rotation + CLOCKWISE_QUARTER_TURN))} />;
}
