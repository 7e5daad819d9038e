import {
  type CommandResult,
  findEntity,
  formatArea,
  formatLength,
  getDistance,
  getPolygonEdges,
  getRegionArea,
  hasCeiling,
  MAX_NAME_LENGTH,
  ROOM_TYPES,
  type RoomProperties as RoomFields,
  setRoomType,
  sumBy,
  updateRoom,
} from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow, DraftField, SwitchRow } from '@/components/ui';
import { useApplyCommand, useDisplayFormat, useProject } from '@/lib/hooks';

import { RoomRedoSwitch } from '../designs/RoomRedoSwitch';
import type { ElementPropertiesProps } from '../editorProps';
import { RoomCeilingPicker } from '../finishes/RoomCeilingPicker';
import { RoomFloorFields } from '../finishes/RoomFloorFields';
import { RoomWallFields } from '../finishes/RoomWallFields';
import { FurnishRoomRow } from '../objects/FurnishRoomRow';
import { ElementSheet } from '../properties/ElementSheet';
import { RotationRow } from '../properties/RotationRow';
import { useRoomName } from '../useElementNames';
import { RoomLengthFields } from './RoomLengthFields';
import { RoomLevelFields } from './RoomLevelFields';
import { RoomViewRow } from './RoomViewRow';
import { useHeadroomSummary } from './useHeadroomSummary';

export function RoomProperties({ elementId: roomId }: ElementPropertiesProps): ReactNode {
  const { t } = useTranslation('editor');
  const displayFormat = useDisplayFormat();
  const getRoomName = useRoomName();
  const applyCommand = useApplyCommand();

  const currentProject = useProject();
  const room = findEntity(currentProject, 'rooms', roomId);
  const headroomSummary = useHeadroomSummary(room ? [room] : []);
  if (!room) return null;

  const element = { kind: 'room', id: roomId } as const;
  const hasFlooring = !room.isVoid && !room.isOpenToBelow;
  const perimeter = sumBy(getPolygonEdges(room.polygon), (edge) => getDistance(...edge));
  const summary = t('room.summary', {
    area: formatArea(getRegionArea(room), displayFormat),
    perimeter: formatLength(perimeter, displayFormat),
  });

  function changeRoom(changes: Partial<RoomFields>): CommandResult {
    return applyCommand((project) => updateRoom(project, roomId, changes));
  }

  const moreFields = (
    <>
      <SwitchRow
        title={t('room.outdoor')}
        subtitle={t('room.outdoorDescription')}
        value={room.isOutdoor}
        onChange={(isOutdoor) => changeRoom({ isOutdoor })}
      />
      <SwitchRow
        title={t('room.void')}
        subtitle={t('room.voidDescription')}
        value={room.isVoid ?? false}
        onChange={(isVoid) => changeRoom({ isVoid })}
      />
      <RoomLevelFields room={room} onChange={changeRoom} />
      <RotationRow element={element} />
    </>
  );

  return (
    <ElementSheet
      element={element}
      title={getRoomName(room)}
      subtitle={headroomSummary ?? summary}
      moreFields={moreFields}
    >
      <RoomLengthFields room={room} />
      {!room.isVoid && <RoomViewRow roomId={roomId} />}
      <DraftField
        label={t('fields.name')}
        value={room.name}
        placeholder={getRoomName({ ...room, name: '' })}
        maxLength={MAX_NAME_LENGTH}
        onCommit={(name) => changeRoom({ name: name.trim() })}
      />
      <ChipRow
        accessibilityLabel={t('room.type')}
        options={[
          { value: 'none', label: t('room.noType') },
          ...ROOM_TYPES.map((value) => ({ value, label: t(`roomTypes.${value}`) })),
        ]}
        value={room.templateType ?? 'none'}
        onChange={(value) =>
          applyCommand((project) => setRoomType(project, roomId, value === 'none' ? null : value))
        }
      />
      {hasFlooring && <FurnishRoomRow room={room} />}
      {hasFlooring && (
        <>
          <RoomFloorFields room={room} />
          <RoomRedoSwitch room={room} surface="floor" />
        </>
      )}
      {!room.isVoid && (
        <>
          <RoomWallFields room={room} />
          <RoomRedoSwitch room={room} surface="walls" />
        </>
      )}
      {!room.isVoid && hasCeiling(currentProject, room) && (
        <>
          <RoomCeilingPicker room={room} />
          <RoomRedoSwitch room={room} surface="ceiling" />
        </>
      )}
    </ElementSheet>
  );
}
