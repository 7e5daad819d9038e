import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { useProjectStore } from '@/lib/hooks';
import { navigateToRoomView } from '@/lib/navigation';

export function RoomViewRow({ roomId }: { roomId: string }): ReactNode {
  const { t } = useTranslation('sceneEditing');
  const projectId = useProjectStore((state) => state.project.id);
  return (
    <ListRow
      icon="cube-outline"
      color="accent"
      title={t('seeRoom')}
      onPress={() => navigateToRoomView(projectId, roomId)}
    />
  );
}
