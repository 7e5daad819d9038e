import {
  FURNISHING_STYLES,
  type FurnishingStyle,
  furnishRoom,
  getRoomObjects,
  type Room,
} from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemThumbnail } from '@/components/catalog/ItemThumbnail';
import { Button, ListRow, PictureChoice, Sheet } from '@/components/ui';
import { useProject, useUndoToast } from '@/lib/hooks';
import { showToast } from '@/lib/stores/toastStore';

import { useRunCommand } from '../useRunCommand';

const STYLE_SAMPLE_IDS: Record<FurnishingStyle, string> = {
  scandinavian: 'armchair-wood-frame',
  modern: 'swivel-lounge-chair',
  classic: 'armchair-wingback',
  rustic: 'rocking-chair',
  industrial: 'butterfly-chair',
};
const STYLE_TILE_WIDTH = 98;

/** Offers to furnish a room that has a type and no objects. */
export function FurnishRoomRow({ room }: { room: Room }): ReactNode {
  const { t } = useTranslation('objects');
  const project = useProject();
  const runCommand = useRunCommand();
  const showUndoToast = useUndoToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [style, setStyle] = useState<FurnishingStyle>(FURNISHING_STYLES[0]);
  if (!room.templateType || getRoomObjects(project, room).length > 0) return null;

  function addFurniture(): void {
    setIsSheetOpen(false);
    const result = runCommand((current) => furnishRoom(current, room.id, { style }));
    if (!result.ok) return;
    if (result.createdId) showUndoToast(t('furnishing.done'));
    else showToast({ tone: 'info', message: t('furnishing.noSpace') });
  }

  return (
    <>
      <ListRow
        icon={{ material: 'sofa-outline' }}
        title={t('furnishing.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={t('furnishing.title')}
          onClose={() => setIsSheetOpen(false)}
          footer={<Button label={t('furnishing.confirm')} onPress={addFurniture} />}
        >
          <PictureChoice
            accessibilityLabel={t('furnishing.title')}
            options={FURNISHING_STYLES.map((value) => ({
              value,
              label: t(`furnishing.styles.${value}`),
              picture: <ItemThumbnail catalogId={STYLE_SAMPLE_IDS[value]} />,
            }))}
            value={style}
            tileWidth={STYLE_TILE_WIDTH}
            onChange={setStyle}
          />
        </Sheet>
      )}
    </>
  );
}
