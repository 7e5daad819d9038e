import { getSortedFloors } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFloorName } from '@/components/plan-editor/useElementNames';
import { ChipRow } from '@/components/ui';
import { useProject } from '@/lib/hooks';

import { useViewer, useViewerState } from '../viewerContext';

/** No floor has an empty id. */
const ALL_FLOORS_VALUE = '';

export function FloorChips(): ReactNode {
  const { t } = useTranslation('viewer');
  const getFloorName = useFloorName();
  const floors = getSortedFloors(useProject());
  const { store } = useViewer();
  const floorId = useViewerState((state) => state.floorId);
  return (
    <View>
      <ChipRow
        accessibilityLabel={t('floors.label')}
        options={[
          { value: ALL_FLOORS_VALUE, label: t('floors.all') },
          ...floors.map((floor) => ({ value: floor.id, label: getFloorName(floor) })),
        ]}
        value={floorId ?? ALL_FLOORS_VALUE}
        onChange={(value) => store.setState({ floorId: value === ALL_FLOORS_VALUE ? null : value })}
      />
    </View>
  );
}
