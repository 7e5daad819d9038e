import { getSortedFloors } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFloorName } from '@/components/plan-editor/useElementNames';
import { Tabs } from '@/components/ui';
import { useProject } from '@/lib/hooks';

/** No floor has an empty id. */
const ALL_FLOORS = '';

interface FloorFilterProps {
  /** Undefined selects the whole project. */
  floorId: string | undefined;
  onChange: (floorId: string | undefined) => void;
}

export function FloorFilter({ floorId = ALL_FLOORS, onChange }: FloorFilterProps): ReactNode {
  const { t } = useTranslation('budget');
  const floors = getSortedFloors(useProject());
  const getFloorName = useFloorName();
  if (floors.length === 1) return null;

  const floorOptions = floors.map((floor) => ({ value: floor.id, label: getFloorName(floor) }));
  return (
    <Tabs
      accessibilityLabel={t('floorFilter')}
      options={[{ value: ALL_FLOORS, label: t('allFloors') }, ...floorOptions]}
      value={floorId}
      onChange={(value) => onChange(value === ALL_FLOORS ? undefined : value)}
    />
  );
}
