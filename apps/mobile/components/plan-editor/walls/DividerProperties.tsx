import {
  findEntity,
  formatArea,
  formatLength,
  getDividerRooms,
  getRegionArea,
  getWallLength,
} from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, ListRow } from '@/components/ui';
import { useDisplayFormat, useProject } from '@/lib/hooks';
import { useEditorStore } from '@/lib/stores/editorStore';

import type { ElementPropertiesProps } from '../editorProps';
import { ElementSheet } from '../properties/ElementSheet';
import { useRoomName } from '../useElementNames';

/** Lists the rooms that a divider bounds, each of which opens its own sheet. */
export function DividerProperties({ elementId }: ElementPropertiesProps): ReactNode {
  const { t } = useTranslation('walls');
  const project = useProject();
  const displayFormat = useDisplayFormat();
  const getRoomName = useRoomName();
  const setSelection = useEditorStore((state) => state.setSelection);

  const divider = findEntity(project, 'dividers', elementId);
  if (!divider) return null;
  const rooms = getDividerRooms(project, divider);

  return (
    <ElementSheet
      element={{ kind: 'divider', id: elementId }}
      title={t('divider.title')}
      subtitle={formatLength(getWallLength(divider), displayFormat)}
      moreFields={null}
    >
      <AppText color="textSecondary">
        {t(rooms.length > 0 ? 'divider.description' : 'divider.noRooms')}
      </AppText>
      {rooms.map((room) => (
        <ListRow
          key={room.id}
          title={getRoomName(room)}
          value={formatArea(getRegionArea(room), displayFormat)}
          onPress={() => setSelection({ kind: 'room', id: room.id })}
        />
      ))}
    </ElementSheet>
  );
}
