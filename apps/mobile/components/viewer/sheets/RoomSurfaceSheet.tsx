import { findEntity, hasCeiling } from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RoomCeilingPicker } from '@/components/plan-editor/finishes/RoomCeilingPicker';
import { RoomFloorFields } from '@/components/plan-editor/finishes/RoomFloorFields';
import { RoomWallFields } from '@/components/plan-editor/finishes/RoomWallFields';
import { useRoomName } from '@/components/plan-editor/useElementNames';
import { NoticeBanner, SegmentedControl } from '@/components/ui';
import { useProject } from '@/lib/hooks';

import { SceneSheet } from './SceneSheet';

const TABS = ['floor', 'walls', 'ceiling'] as const;
type RoomTab = (typeof TABS)[number];

const TAB_FIELDS = { floor: RoomFloorFields, walls: RoomWallFields, ceiling: RoomCeilingPicker };

interface RoomSurfaceSheetProps {
  roomId: string;
  initialTab: RoomTab;
  headerActions: ReactNode;
}

export function RoomSurfaceSheet({ roomId, initialTab, headerActions }: RoomSurfaceSheetProps): ReactNode {
  const { t } = useTranslation('finishes');
  const getRoomName = useRoomName();
  const [chosenTab, setChosenTab] = useState(initialTab);
  const project = useProject();
  const room = findEntity(project, 'rooms', roomId);
  if (!room) return null;

  const isAvailable = { floor: !room.isOpenToBelow, walls: true, ceiling: hasCeiling(project, room) };
  const tabs = TABS.filter((value) => isAvailable[value]);
  const tab = isAvailable[chosenTab] ? chosenTab : 'walls';
  const Fields = TAB_FIELDS[tab];
  return (
    <SceneSheet title={getRoomName(room)} headerActions={headerActions}>
      {room.isVoid ? (
        <NoticeBanner message={t('voidNotice')} />
      ) : (
        <>
          <SegmentedControl
            options={tabs.map((value) => ({ value, label: t(`tabs.${value}`) }))}
            value={tab}
            onChange={setChosenTab}
          />
          <Fields room={room} />
        </>
      )}
    </SceneSheet>
  );
}
