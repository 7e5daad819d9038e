import {
  type Floor,
  getFloorEntities,
  getRegionArea,
  getSortedFloors,
  type Project,
  type Room,
} from '@atrio/engine';

import { getDrawnFloors } from '../views/planContent';

/** Returns the floors that have rooms, from the lowest. A project without rooms presents whatever it has. */
export function getPresentedFloors(project: Project): Floor[] {
  const allFloors = getSortedFloors(project);
  const roomFloors = allFloors.filter(({ id }) => getFloorEntities(project.rooms, id).length > 0);
  return [roomFloors, getDrawnFloors(project)].find((floors) => floors.length > 0) ?? allFloors;
}

/** Returns the rooms of a floor that can be stood in, from the largest. */
export function getPresentedRooms(project: Project, floorId: string): Room[] {
  return getFloorEntities(project.rooms, floorId)
    .filter(({ isVoid, isOpenToBelow }) => !isVoid && !isOpenToBelow)
    .sort((a, b) => getRegionArea(b) - getRegionArea(a));
}
