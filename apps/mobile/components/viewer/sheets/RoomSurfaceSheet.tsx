import { findEntity } from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RoomFloorFields } from '@/components/plan-editor/finishes/RoomFloorFields';
import { RoomWallFields } from '@/components/plan-editor/finishes/RoomWallFields';
import { useRoomName } from '@/components/plan-editor/useElementNames';
import { NoticeBanner, SegmentedControl } from '@/components/ui';
import { useProject } from '@/lib/hooks';

import { SceneSheet } from './SceneSheet';

const TABS = ['floor', 'walls'] as const;
type RoomTab = (typeof TABS)[number];

const TAB_FIELDS = { floor: RoomFloorFields, walls: RoomWallFields };

interface RoomSurfaceSheetProps {
  roomId: string;
  headerActions: ReactNode;
}

export function RoomSurfaceSheet({ roomId, headerActions }: RoomSurfaceSheetProps): ReactNode {
  const { t } = useTranslation('finishes');
  const getRoomName = useRoomName();
  const [tab, setTab] = useState<RoomTab>('floor');
  const room = findEntity(useProject(), 'rooms', roomId);
  if (!room) return null;

  const Fields = TAB_FIELDS[tab];
  return (
    <SceneSheet title={getRoomName(room)} headerActions={headerActions}>
      {room.isVoid ? (
        <NoticeBanner message={t('voidNotice')} />
      ) : (
        <>
          <SegmentedControl
            options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
          <Fields room={room} />
        </>
      )}
    </SceneSheet>
  );
}
