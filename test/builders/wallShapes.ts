import { type Project, syncRooms } from '@atrio/engine';

import { buildDoor, buildEmptyProject, buildWall } from './projects';
import { updateRoomAt } from './reviewCases';

/** Four rooms of 4 × 3 m. The `spine` runs from west to east, with a door in each of its two stretches. */
export function buildFourRoomHouse(): Project {
  const walls = [
    buildWall([0, 0], [8, 0], { id: 'south' }),
    buildWall([8, 0], [8, 6], { id: 'east' }),
    buildWall([8, 6], [0, 6], { id: 'north' }),
    buildWall([0, 6], [0, 0], { id: 'west' }),
    buildWall([0, 3], [8, 3], { id: 'spine' }),
    buildWall([4, 0], [4, 6], { id: 'partition' }),
  ];
  const openings = [
    buildDoor({ id: 'west-door', wallId: 'spine', offset: 1.5 }),
    buildDoor({ id: 'east-door', wallId: 'spine', offset: 5.5 }),
  ];
  return updateRoomAt(syncRooms({ ...buildEmptyProject(), walls, openings }), [1, 1], {
    name: 'Kitchen',
    floorMaterialId: 'checker-tile',
  });
}
