import {
  type CommandResult,
  type EntityChanges,
  findEntity,
  getSortedFloors,
  updateElevator,
} from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeBanner, SwitchRow } from '@/components/ui';
import { useApplyCommand, useProject } from '@/lib/hooks';
import { showToast } from '@/lib/stores/toastStore';

import type { ElementPropertiesProps } from '../editorProps';
import { MaterialPicker } from '../materials/MaterialPicker';
import { ElementSheet } from '../properties/ElementSheet';
import { PoseFields } from '../properties/PoseFields';
import { propertyStyles } from '../properties/propertyStyles';
import { PoseRotationRow } from '../properties/RotationRow';
import { useFloorName } from '../useElementNames';

export function ElevatorProperties({ elementId }: ElementPropertiesProps): ReactNode {
  const { t } = useTranslation('structures');
  const project = useProject();
  const applyCommand = useApplyCommand();
  const getFloorName = useFloorName();
  const elevator = findEntity(project, 'elevators', elementId);
  if (!elevator) return null;

  const applyChanges = (changes: EntityChanges<'elevators'>): CommandResult =>
    applyCommand((current) => updateElevator(current, elementId, changes));
  const setStop = (floorId: string, isServed: boolean): void => {
    const floorIds = isServed
      ? [...elevator.floorIds, floorId]
      : elevator.floorIds.filter((id) => id !== floorId);
    if (floorIds.length === 0) showToast({ tone: 'info', message: t('elevator.lastStop') });
    else applyChanges({ floorIds });
  };

  return (
    <ElementSheet
      element={{ kind: 'elevator', id: elementId }}
      title={t('elevator.title')}
      subtitle={t('elevator.summary', { count: elevator.floorIds.length })}
      moreFields={
        <PoseFields
          pose={elevator}
          onMove={applyChanges}
          onRotate={(rotation) => applyChanges({ rotation })}
        />
      }
    >
      {elevator.floorIds.length === 1 && (
        <NoticeBanner message={t('elevator.singleStop')} style={propertyStyles.block} />
      )}
      {[...getSortedFloors(project)].reverse().map((floor) => (
        <SwitchRow
          key={floor.id}
          title={t('elevator.stop', { floorName: getFloorName(floor) })}
          value={elevator.floorIds.includes(floor.id)}
          onChange={(isServed) => setStop(floor.id, isServed)}
        />
      ))}
      <PoseRotationRow rotation={elevator.rotation} onRotate={(rotation) => applyChanges({ rotation })} />
      <MaterialPicker
        label={t('elevator.material')}
        usage="wallFinish"
        materialId={elevator.materialId}
        onSelect={(materialId) => applyChanges({ materialId })}
      />
    </ElementSheet>
  );
}
