import { BOM_TEXTS, getSortedFloors } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFloorName } from '@/components/plan-editor/useElementNames';
import { RadioRow, Sheet } from '@/components/ui';
import { useLanguage, useProject } from '@/lib/hooks';

interface FloorFilterProps {
  /** Undefined selects the whole project. */
  floorId: string | undefined;
  onChange: (floorId: string | undefined) => void;
  onClose: () => void;
}

export function FloorFilter({ floorId, onChange, onClose }: FloorFilterProps): ReactNode {
  const { t } = useTranslation('budget');
  const language = useLanguage();
  const floors = getSortedFloors(useProject());
  const getFloorName = useFloorName();

  return (
    <Sheet title={t('floorFilter')} onClose={onClose}>
      {[undefined, ...floors].map((floor) => (
        <RadioRow
          key={floor?.id ?? ''}
          title={floor ? getFloorName(floor) : BOM_TEXTS.wholeProject[language]}
          isSelected={floor?.id === floorId}
          onPress={() => {
            onChange(floor?.id);
            onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
