import {
  type CommandResult,
  findFloorBelow,
  getOpenEdges,
  getRoomLevel,
  getRailingStyle,
  type Room,
  type RoomProperties,
} from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, LengthField, SwitchRow } from '@/components/ui';
import { useProject } from '@/lib/hooks';
import { LENGTH_RANGES } from '@/lib/lengthRanges';

import { RailingChoice } from '../structures/RailingChoice';

interface RoomLevelFieldsProps {
  room: Room;
  onChange: (changes: Partial<RoomProperties>) => CommandResult;
}

/** Raises or sinks the floor of a room, or removes it, and guards its free edges. */
export function RoomLevelFields({ room, onChange }: RoomLevelFieldsProps): ReactNode {
  const { t } = useTranslation('levels');
  const project = useProject();
  const canHaveRailing = getOpenEdges(project, room).some(
    ({ neighbor }) => room.isOpenToBelow || (room.isOutdoor && !neighbor),
  );
  return (
    <>
      {findFloorBelow(project, room.floorId) && (
        <SwitchRow
          title={t('openToBelow')}
          subtitle={t('openToBelowDescription')}
          value={room.isOpenToBelow ?? false}
          onChange={(value) => onChange({ isOpenToBelow: value })}
        />
      )}
      {!room.isOpenToBelow && (
        <>
          <LengthField
            label={t('level')}
            imperialUnit="inches"
            value={getRoomLevel(room)}
            range={LENGTH_RANGES.roomLevel}
            onCommit={(level) => onChange({ level })}
          />
          <AppText variant="caption" color="textSecondary">
            {t('levelHint')}
          </AppText>
        </>
      )}
      {canHaveRailing && (
        <RailingChoice railing={getRailingStyle(room)} onChange={(railing) => onChange({ railing })} />
      )}
    </>
  );
}
