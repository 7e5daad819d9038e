import {
  addObject,
  furnishRoom,
  type FurnishingOptions,
  type FurnishingStyle,
  type Project,
} from '@atrio/engine';

import { buildRectangleOutline } from './outlines';
import { buildGardenHouse, GROUND_FLOOR_ID, unwrapProject } from './projects';

const ZONES: [roomId: string, options: FurnishingOptions][] = [
  ['room-0', { type: 'kitchen', area: buildRectangleOutline(0, 4.6, 2.9, 8) }],
  ['room-0', { type: 'diningRoom', area: buildRectangleOutline(2, 4, 6, 8) }],
  ['room-0', { type: 'livingRoom', area: buildRectangleOutline(0, 0, 6, 4.3) }],
  ['room-1', { type: 'bedroom' }],
  ['room-2', { type: 'bathroom' }],
  ['room-3', { type: 'childBedroom' }],
];
const GARDEN_OBJECTS = [
  { catalogId: 'deck-rectangular', x: 3, y: -1.7 },
  { catalogId: 'pool-kidney', x: 6, y: -7 },
];

/** Returns the garden house with every room furnished, a deck and a pool. */
export function buildHouseWithFurnishedRooms(style: FurnishingStyle = 'scandinavian'): Project {
  const house = ZONES.reduce(
    (project, [roomId, options]) => unwrapProject(furnishRoom(project, roomId, { ...options, style })),
    buildGardenHouse(),
  );
  return GARDEN_OBJECTS.reduce(
    (project, object) => unwrapProject(addObject(project, { floorId: GROUND_FLOOR_ID, ...object })),
    house,
  );
}
