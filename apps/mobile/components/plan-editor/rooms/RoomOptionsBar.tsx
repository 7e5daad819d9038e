import { isRoomType, ROOM_SHAPES, ROOM_TYPES, type RoomPreset } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PictureChoice } from '@/components/ui';

import type { ToolOptionsProps } from '../editorProps';
import { RoomPresetPicture } from './RoomPresetPicture';

export function RoomOptionsBar({
  options: preset,
  onOptionsChange,
}: ToolOptionsProps<RoomPreset>): ReactNode {
  const { t } = useTranslation('editor');
  const options = [...ROOM_SHAPES, ...ROOM_TYPES].map((value) => ({
    value,
    label: t(isRoomType(value) ? `roomTypes.${value}` : `roomShapes.${value}`),
    picture: <RoomPresetPicture preset={value} />,
  }));
  return (
    <PictureChoice
      accessibilityLabel={t('tools.room')}
      options={options}
      value={preset}
      onChange={onOptionsChange}
    />
  );
}
