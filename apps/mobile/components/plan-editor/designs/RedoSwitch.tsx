import { getActiveDesignKey, type RoomSurface } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui';
import { useProjectStore } from '@/lib/hooks';

interface RedoSwitchProps {
  surface: RoomSurface | 'facade';
  value: boolean;
  onChange: (isRedone: boolean) => void;
}

/** Prices a surface that keeps its material. Only the design of a renovation has it. */
export function RedoSwitch({ surface, ...switchProps }: RedoSwitchProps): ReactNode {
  const { t } = useTranslation('designs');
  const isRenovation = useProjectStore(
    ({ project }) => project.existingState !== undefined && getActiveDesignKey(project) !== 'existing',
  );
  return (
    isRenovation && (
      <SwitchRow title={t(`redo.${surface}`)} subtitle={t('redo.description')} {...switchProps} />
    )
  );
}
