import {
  getHeadroomArea,
  getRegionArea,
  getRoomUsages,
  hasLowHeadroom,
  isUsableIndoorRoom,
  type Project,
  type Room,
  sumBy,
} from '@atrio/engine';

/** The areas that a listing states apart from the living area. */
export const EXCLUDED_AREA_NAMES = ['garageArea', 'lowHeadroomArea', 'outdoorArea'] as const;
export type AreaName = 'livingArea' | (typeof EXCLUDED_AREA_NAMES)[number];

function isGarage(room: Room): boolean {
  return getRoomUsages(room)[0] === 'garage';
}

/** Partitions the floor area of `rooms`. The three indoor parts add up to the total of the room schedule. */
export function measureHomeAreas(project: Project, rooms: Room[]): Record<AreaName, number> {
  const indoorRooms = rooms.filter(isUsableIndoorRoom);
  const dwellingRooms = indoorRooms.filter((room) => !isGarage(room));
  const outdoorRooms = rooms.filter(
    ({ isOutdoor, isVoid, isOpenToBelow }) => isOutdoor && !isVoid && !isOpenToBelow,
  );
  const lowHeadroomArea = sumBy(
    dwellingRooms.filter((room) => hasLowHeadroom(project, room)),
    (room) => getRegionArea(room) - getHeadroomArea(project, room),
  );
  return {
    livingArea: sumBy(dwellingRooms, getRegionArea) - lowHeadroomArea,
    garageArea: sumBy(indoorRooms.filter(isGarage), getRegionArea),
    lowHeadroomArea,
    outdoorArea: sumBy(outdoorRooms, getRegionArea),
  };
}
