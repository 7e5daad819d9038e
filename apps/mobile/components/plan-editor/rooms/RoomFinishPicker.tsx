import { copyRoomFinish, findFinishTargets, type Room, type RoomFinishKey, updateRoom } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProject } from '@/lib/hooks';

import { ApplyToFloorRow } from '../materials/ApplyToFloorRow';
import { MaterialPicker } from '../materials/MaterialPicker';
import { useRoomName } from '../useElementNames';
import { useRunCommand } from '../useRunCommand';

const FINISHES = {
  floorMaterialId: { usage: 'floor', textKey: 'floorMaterial' },
  wallPaintId: { usage: 'wallFinish', textKey: 'wallPaint' },
} as const;

export function RoomFinishPicker({ room, finishKey }: { room: Room; finishKey: RoomFinishKey }): ReactNode {
  const { t } = useTranslation('editor');
  const runCommand = useRunCommand();
  const getRoomName = useRoomName();
  const targetRooms = findFinishTargets(useProject(), room, finishKey);
  const { usage, textKey } = FINISHES[finishKey];

  return (
    <>
      <MaterialPicker
        label={t(`room.${textKey}`)}
        usage={usage}
        materialId={room[finishKey]}
        onSelect={(materialId) =>
          runCommand((project) => updateRoom(project, room.id, { [finishKey]: materialId }))
        }
      />
      {targetRooms.length > 0 && (
        <ApplyToFloorRow
          title={t(`applyToFloor.${textKey}`)}
          subtitle={t('applyToFloor.changedRooms', {
            count: targetRooms.length,
            names: [...new Set(targetRooms.map(getRoomName))].join(', '),
          })}
          command={(project) => copyRoomFinish(project, room.id, finishKey)}
        />
      )}
    </>
  );
}
