import { internArray, memoizeByReference } from '../../foundation/caches/referenceCache';
import { findEntity } from '../../model/queries/entities';
import { getRoomLevel } from '../../model/queries/roomUsage';
import type { Opening } from '../../model/schemas/openingSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import { hasLeveledRooms } from '../rooms/roomLevels';
import { WALL_SIDES } from '../walls/wallAxis';
import { findWallGeometry } from '../walls/wallGeometry';
import { getSpanAt } from '../walls/wallSpans';
import { getOpeningCenter, getWallOpenings } from './openingQueries';

const withSill = memoizeByReference((opening: Opening, sill: number): Opening =>
  sill === opening.sill ? opening : { ...opening, sill },
);

/** Returns the rooms on the left and on the right of `opening`. */
function getOpeningRooms(project: Project, opening: Opening): (Room | undefined)[] {
  const geometry = findWallGeometry(project, opening.wallId);
  return WALL_SIDES.map(
    (side) =>
      geometry &&
      findEntity(project, 'rooms', getSpanAt(geometry[side], getOpeningCenter(opening)).roomId ?? ''),
  );
}

/** Returns `opening` as built: a door stands on the higher of the two floors beside it, so its sill can be negative. */
export function getBuiltOpening(project: Project, opening: Opening): Opening {
  if (opening.kind !== 'door' || !hasLeveledRooms(project)) return opening;
  const level = Math.max(...getOpeningRooms(project, opening).map(getRoomLevel));
  return withSill(opening, opening.sill > 0 ? Math.max(opening.sill, level) : level);
}

/** Like `getWallOpenings`, with the doors as built. */
export function getBuiltOpenings(project: Project, wallId: string): Opening[] {
  const openings = getWallOpenings(project, wallId);
  return hasLeveledRooms(project)
    ? internArray(openings.map((opening) => getBuiltOpening(project, opening)))
    : openings;
}
