import {
  formatArea,
  formatLength,
  getHeadroomArea,
  getRegionArea,
  hasLowHeadroom,
  isUsableIndoorRoom,
  MIN_USABLE_HEADROOM,
  type Room,
  sumBy,
} from '@atrio/engine';
import { useTranslation } from 'react-i18next';

import { useDisplayFormat, useProject } from '@/lib/hooks';

/** Returns the area of `rooms` beside the part of it that has usable headroom, or undefined if all of it has. */
export function useHeadroomSummary(rooms: Room[]): string | undefined {
  const { t } = useTranslation('levels');
  const project = useProject();
  const displayFormat = useDisplayFormat();
  if (!rooms.some((room) => isUsableIndoorRoom(room) && hasLowHeadroom(project, room))) return undefined;
  return t('headroomArea', {
    area: formatArea(sumBy(rooms, getRegionArea), displayFormat),
    headroomArea: formatArea(
      sumBy(rooms, (room) => getHeadroomArea(project, room)),
      displayFormat,
    ),
    headroom: formatLength(MIN_USABLE_HEADROOM, displayFormat),
  });
}
