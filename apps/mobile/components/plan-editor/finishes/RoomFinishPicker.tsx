import {
  copyRoomFinish,
  findFinishTargets,
  isWallPaintVisible,
  type Room,
  type RoomFinishKey,
  updateRoom,
} from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProject } from '@/lib/hooks';

import { ApplyToAllRow } from '../materials/ApplyToAllRow';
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
  const currentProject = useProject();
  const targetRooms = findFinishTargets(currentProject, room, finishKey);
  const isVisible = finishKey !== 'wallPaintId' || isWallPaintVisible(currentProject, room);
  const { usage, textKey } = FINISHES[finishKey];

  return (
    <>
      <MaterialPicker
        label={t(`room.${textKey}`)}
        usage={usage}
        materialId={isVisible ? room[finishKey] : null}
        onSelect={(materialId) =>
          runCommand((project) => updateRoom(project, room.id, { [finishKey]: materialId }))
        }
      />
      {isVisible && targetRooms.length > 0 && (
        <ApplyToAllRow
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
