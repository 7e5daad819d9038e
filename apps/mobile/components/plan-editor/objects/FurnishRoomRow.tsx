import {
  FURNISHING_STYLES,
  type FurnishingStyle,
  getReplaceableFurniture,
  getRoomFurniture,
  refurnishRoom,
  removeRoomFurniture,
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
const STYLE_COLUMN_COUNT = 3;

/** Offers to furnish a room that has a type, or to replace or remove its furniture. */
export function FurnishRoomRow({ room }: { room: Room }): ReactNode {
  const { t } = useTranslation('objects');
  const project = useProject();
  const runCommand = useRunCommand();
  const showUndoToast = useUndoToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [style, setStyle] = useState<FurnishingStyle>(FURNISHING_STYLES[0]);
  if (!room.templateType) return null;
  const furnitureCount = getRoomFurniture(project, room).length;
  const replacedCount = getReplaceableFurniture(project, room).length;
  const keptCount = furnitureCount - replacedCount;
  const summary = [
    replacedCount > 0 && t('furnishing.replaces', { count: replacedCount }),
    keptCount > 0 && t('furnishing.keeps', { count: keptCount }),
  ]
    .filter(Boolean)
    .join(' · ');

  function addFurniture(): void {
    setIsSheetOpen(false);
    const result = runCommand((current) => refurnishRoom(current, room.id, style));
    if (!result.ok) return;
    if (getRoomFurniture(result.project, room).length > 0) showUndoToast(t('furnishing.done'));
    else showToast({ tone: 'info', message: t('furnishing.noSpace') });
  }

  function removeFurniture(): void {
    setIsSheetOpen(false);
    if (runCommand((current) => removeRoomFurniture(current, room.id)).ok)
      showUndoToast(t('furnishing.removed'));
  }

  return (
    <>
      <ListRow
        icon={{ material: 'sofa-outline' }}
        title={t(furnitureCount > 0 ? 'furnishing.replaceAction' : 'furnishing.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={t('furnishing.title')}
          subtitle={summary || undefined}
          onClose={() => setIsSheetOpen(false)}
          footer={
            <>
              <Button label={t('furnishing.confirm')} onPress={addFurniture} />
              {furnitureCount > 0 && (
                <Button variant="secondary" label={t('furnishing.remove')} onPress={removeFurniture} />
              )}
            </>
          }
        >
          <PictureChoice
            accessibilityLabel={t('furnishing.title')}
            options={FURNISHING_STYLES.map((value) => ({
              value,
              label: t(`furnishing.styles.${value}`),
              picture: <ItemThumbnail catalogId={STYLE_SAMPLE_IDS[value]} />,
            }))}
            value={style}
            columnCount={STYLE_COLUMN_COUNT}
            onChange={setStyle}
          />
        </Sheet>
      )}
    </>
  );
}
