import {
  type CommandResult,
  deleteFloor,
  type Floor,
  type FloorChanges,
  formatArea,
  getFloorGeometry,
  isUsableIndoorRoom,
  MAX_NAME_LENGTH,
  sumBy,
  updateFloor,
} from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog, DraftField, FieldRow, LengthField, ListRow, Sheet } from '@/components/ui';
import { useApplyCommand, useDisplayFormat, useProject } from '@/lib/hooks';
import { LENGTH_RANGES } from '@/lib/lengthRanges';

import { useHeadroomSummary } from '../rooms/useHeadroomSummary';
import { SelectionRows } from '../selection/SelectionRows';
import { TraceFloorRows } from '../trace/TraceFloorRows';
import { useFloorName } from '../useElementNames';
import { useRunCommand } from '../useRunCommand';
import { FloorHeightFields } from './FloorHeightFields';

interface FloorSheetProps {
  floor: Floor;
  onClose: () => void;
}

export function FloorSheet({ floor, onClose }: FloorSheetProps): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const currentProject = useProject();
  const displayFormat = useDisplayFormat();
  const getFloorName = useFloorName();
  const applyCommand = useApplyCommand();
  const runCommand = useRunCommand();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const indoorRooms = getFloorGeometry(currentProject, floor.id).rooms.filter(({ room }) =>
    isUsableIndoorRoom(room),
  );
  const area = sumBy(indoorRooms, (room) => room.area);
  const headroomSummary = useHeadroomSummary(indoorRooms.map(({ room }) => room));

  function changeFloor(changes: FloorChanges): CommandResult {
    return applyCommand((project) => updateFloor(project, floor.id, changes));
  }

  function confirmDeletion(): void {
    onClose();
    runCommand((project) => deleteFloor(project, floor.id));
  }

  return (
    <>
      <Sheet
        title={getFloorName(floor)}
        subtitle={headroomSummary ?? formatArea(area, displayFormat)}
        onClose={onClose}
      >
        <FieldRow>
          <DraftField
            label={t('fields.name')}
            value={floor.name}
            placeholder={getFloorName({ ...floor, name: '' })}
            maxLength={MAX_NAME_LENGTH}
            onCommit={(name) => changeFloor({ name: name.trim() })}
          />
          <LengthField
            label={t('floors.elevation')}
            value={floor.elevation}
            range={LENGTH_RANGES.floorElevation}
            onCommit={(elevation) => changeFloor({ elevation })}
          />
        </FieldRow>
        <FloorHeightFields floor={floor} />
        <TraceFloorRows floorId={floor.id} onClose={onClose} />
        <SelectionRows floorId={floor.id} onClose={onClose} />
        {currentProject.floors.length > 1 && (
          <ListRow
            icon="trash-outline"
            color="danger"
            title={t('floors.delete')}
            trailing={null}
            hasDivider={false}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )}
      </Sheet>
      {isConfirmingDeletion && (
        <Dialog
          title={t('floors.deleteTitle', { name: getFloorName(floor) })}
          message={t('floors.deleteMessage')}
          confirm={{ label: t('common:actions.delete'), isDestructive: true, onPress: confirmDeletion }}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}
