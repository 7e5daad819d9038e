import { getSortedFloors } from '@atrio/engine';
import type { ReactNode } from 'react';

import { ChipRow, SectionHeading } from '@/components/ui';
import { useProject } from '@/lib/hooks';

import { useFloorName } from '../useElementNames';

interface FloorChoiceProps {
  label: string;
  floorId: string | null;
  /** The floor at the other end of a stair or ramp, which is not offered. */
  excludedFloorId?: string;
  onChange: (floorId: string) => void;
}

export function FloorChoice({ label, floorId, excludedFloorId, onChange }: FloorChoiceProps): ReactNode {
  const getFloorName = useFloorName();
  const options = getSortedFloors(useProject())
    .filter(({ id }) => id !== excludedFloorId)
    .map((floor) => ({ value: floor.id, label: getFloorName(floor) }));
  if (options.length === 0) return null;
  return (
    <>
      <SectionHeading title={label} />
      <ChipRow options={options} value={floorId} onChange={onChange} accessibilityLabel={label} />
    </>
  );
}
