import type { Floor, Room } from '@atrio/engine';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns a function that gives a floor's name, or the localized default for its index. */
export function useFloorName(): (floor: Pick<Floor, 'name' | 'index'>) => string {
  const { t } = useTranslation('editor');
  return useCallback(
    ({ name, index }) => {
      if (name) return name;
      if (index === 0) return t('floors.ground');
      if (index === -1) return t('floors.basement');
      return t(index > 0 ? 'floors.upper' : 'floors.lowerBasement', { number: Math.abs(index) });
    },
    [t],
  );
}

/** Returns a function that gives a room's name, or the localized default for its type. */
export function useRoomName(): (room: Pick<Room, 'name' | 'templateType'>) => string {
  const { t } = useTranslation('editor');
  return useCallback(
    ({ name, templateType }) => name || t(templateType ? `roomTypes.${templateType}` : 'room.defaultName'),
    [t],
  );
}
