import { getDefaultOpeningStyle, type OpeningKind } from '@atrio/catalog';
import {
  addOpening,
  addPier,
  chainCommands,
  findOpeningPlacement,
  type Point,
  type Project,
  setWallMaterial,
  setWallRadius,
  syncRooms,
} from '@atrio/engine';

import {
  buildDoor,
  buildEmptyProject,
  buildRectangleProject,
  buildWall,
  GROUND_FLOOR_ID,
  unwrapProject,
} from './projects';
import { updateRoomAt } from './reviewCases';
import { addOneTapRoof } from './sites';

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

/** A room of 6 × 4 m with a pier of 1.2 × 0.4 m on its south wall, `wall-0`. */
export function buildRoomWithPier(cornerDistance = 2): Project {
  const project = buildRectangleProject({ width: 6, depth: 4 });
  return unwrapProject(
    addPier(
      project,
      { kind: 'wall', id: 'wall-0' },
      { side: 'left', width: 1.2, depth: 0.4, cornerDistance },
    ),
  );
}

/** The first chord of the curve of `buildCurvedRoom`. */
export const CURVED_WALL = { kind: 'wall', id: 'wall-0' } as const;

/** A room of 6 × 4 m whose south wall, from (0, 0) to (6, 0), bulges to (3, -1) with a radius of 5 m. */
export function buildCurvedRoom(): Project {
  return unwrapProject(setWallRadius(buildRectangleProject({ width: 6, depth: 4 }), CURVED_WALL, 5));
}

/** `buildCurvedRoom` with a semicircle of exposed brick that has a door and a window, under a hip roof. */
export function buildRoundedHouse(): Project {
  const addOpeningAt = (project: Project, kind: OpeningKind, point: Point) => {
    const options = { ...getDefaultOpeningStyle(kind).defaultSize, tolerance: 0.3 };
    return addOpening(project, {
      kind,
      ...findOpeningPlacement(project, GROUND_FLOOR_ID, point, options)!.position,
    });
  };
  const result = chainCommands(
    setWallRadius(buildCurvedRoom(), CURVED_WALL, 3),
    (project) => setWallMaterial(project, { wallId: CURVED_WALL.id }, 'brick'),
    (project) => addOpeningAt(project, 'door', [0.9, -2.1]),
    (project) => addOpeningAt(project, 'window', [5.1, -2.1]),
  );
  return addOneTapRoof(unwrapProject(result), { type: 'hip' });
}
