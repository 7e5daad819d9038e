import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getFloorName, getRoomName, type NamedFloor, type NamedRoom } from '@/lib/i18n/elementNames';

export function useFloorName(): (floor: NamedFloor) => string {
  const { t } = useTranslation('editor');
  return useCallback((floor) => getFloorName(t, floor), [t]);
}

export function useRoomName(): (room: NamedRoom) => string {
  const { t } = useTranslation('editor');
  return useCallback((room) => getRoomName(t, room), [t]);
}
