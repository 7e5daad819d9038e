import { memoizeByReference } from '../../foundation/caches/referenceCache';
import type { Floor } from '../schemas/floorSchema';
import type { Project } from '../schemas/projectSchema';
import { findEntity } from './entities';

const sortFloors = memoizeByReference((floors: Floor[]) => [...floors].sort((a, b) => a.index - b.index));

/** Returns the floors from the lowest to the highest. */
export function getSortedFloors(project: Project): Floor[] {
  return sortFloors(project.floors);
}

/** Returns the floor with `floorId`. Throws a RangeError if there is none. */
export function getFloor(project: Project, floorId: string): Floor {
  const floor = findEntity(project, 'floors', floorId);
  if (!floor) throw new RangeError(`floorId must identify a floor of the project, received ${floorId}`);
  return floor;
}

/** Returns the lowest floor that is not a basement, or the highest basement if all are. */
export function getGroundFloor(project: Project): Floor {
  const floors = getSortedFloors(project);
  return floors.find((floor) => floor.index >= 0) ?? floors[floors.length - 1];
}

/** Returns true for the ground floor and the basements, whose plans show the terrain and the plot. */
export function showsSite(project: Project, floorId: string): boolean {
  return getFloor(project, floorId).index <= getGroundFloor(project).index;
}

/** A part of a building has no ground unless the user draws terrain, as for an apartment with a garden. */
export function hasGround({ isPartOfBuilding, terrainFeatures }: Project): boolean {
  return !isPartOfBuilding || terrainFeatures.length > 0;
}

export function findFloorAbove(project: Project, floorId: string): Floor | undefined {
  return getSortedFloors(project).find((_, index, floors) => floors[index - 1]?.id === floorId);
}

export function findFloorBelow(project: Project, floorId: string): Floor | undefined {
  return getSortedFloors(project).find((_, index, floors) => floors[index + 1]?.id === floorId);
}

export function isAttic({ kneeWallHeight }: Pick<Floor, 'kneeWallHeight'>): boolean {
  return kneeWallHeight !== undefined;
}
