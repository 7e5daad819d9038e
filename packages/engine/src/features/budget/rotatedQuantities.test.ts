import { findQuantityChanges } from '@test/invariants/quantityInvariants';
import { getBomLine } from '@test/builders/budgets';
import { buildRectangleOutline } from '@test/builders/outlines';
import {
  buildProjectWithWalls,
  buildRectangleProject,
  buildWall,
  buildWallLoop,
  GROUND_FLOOR_ID,
  unwrapProject,
} from '@test/builders/projects';
import { updateRoomAt } from '@test/builders/reviewCases';
import { addOneTapRoof } from '@test/builders/sites';
import { buildHall, buildRamp, buildStair } from '@test/builders/structures';
import { buildCurvedRoom } from '@test/builders/wallShapes';

import { addKitchenRun } from '../../commands/kitchen-runs/kitchenCommands';
import type { Point } from '../../foundation/math/point';
import { createRotation } from '../../foundation/math/transform';
import { getWallLength } from '../../geometry/walls/wallAxis';
import type { Project } from '../../model/schemas/projectSchema';

const ROTATIONS = [7, 23, 41, 77, 113, 161, 199, 251, 307, 341].map((degrees) =>
  createRotation(degrees, [3, 11]),
);

function buildFloors(...outlines: Point[][]): Project {
  return buildProjectWithWalls(
    outlines.flatMap((outline, index) => buildWallLoop(outline, { floorId: `floor-${index}` })),
    outlines.length,
  );
}

/** Each plan has a length or a position that is exactly at a limit of the engine. */
const PLANS: Record<string, () => Project> = {
  'a railing at the greatest distance from a wall that replaces it': () =>
    buildHall({
      ramps: [
        buildRamp({
          path: [
            [2, 0.865],
            [12, 0.865],
          ],
        }),
      ],
    }),
  'two equal walls face to face': () =>
    buildProjectWithWalls([buildWall([0, 0], [7.3, 0]), buildWall([0, 0.2], [7.3, 0.2])]),
  'a wall that passes its room by 0.25 m': () =>
    updateRoomAt(
      buildProjectWithWalls([buildWall([0, 0], [4.15, 0]), ...buildRectangleProject().walls.slice(1)]),
      [1, 1],
      { wallPaintId: 'paint-sage' },
    ),
  'a room of 0.25 m²': () => buildFloors(buildRectangleOutline(0, 0, 0.7, 0.7)),
  'a roof on equal lengths of high and low walls': () =>
    addOneTapRoof(
      buildProjectWithWalls(
        buildRectangleProject().walls.map((wall, index) => ({ ...wall, height: index < 2 ? 2.7 : 1.1 })),
      ),
    ),
  'a roof 0.9 m from an upper floor': () =>
    addOneTapRoof(
      buildFloors(buildRectangleOutline(0, 0, 6, 7), buildRectangleOutline(-3.5, -1.75, -0.9, 5.25)),
      { type: 'hip', floorId: GROUND_FLOOR_ID },
    ),
  'an L-shaped roof beside an upper floor': () =>
    addOneTapRoof(
      buildFloors(
        [
          [0, 0],
          [14.2, 0],
          [14.2, 4],
          [9.8, 4],
          [9.8, 7],
          [7.2, 7],
          [7.2, 4],
          [0, 4],
        ],
        buildRectangleOutline(0, 0, 7.2, 4),
      ),
      { type: 'hip', floorId: GROUND_FLOOR_ID },
    ),
  'a kitchen run 1 cm from its wall': () =>
    unwrapProject(
      addKitchenRun(buildRectangleProject(), GROUND_FLOOR_ID, [
        [1, 0.11],
        [3, 0.11],
      ]),
    ),
  'a stair that starts on the edge of a sunken room': () =>
    updateRoomAt(buildHall({ stairs: [buildStair({ y: 0.5 })] }), [5, 5], { level: -0.6 }),
};

it.each(Object.keys(PLANS))('measures %s the same at any rotation', (name) => {
  const project = PLANS[name]();
  expect(ROTATIONS.flatMap((rotation) => findQuantityChanges(project, rotation))).toEqual([]);
});

it('measures each chord of a curve with its own height', () => {
  const room = buildCurvedRoom();
  const chord = room.walls.find(({ arcId }) => arcId);
  const walls = room.walls.map((wall) => (wall === chord ? { ...wall, height: wall.height - 1 } : wall));
  expect(getBomLine({ ...room, walls }, 'brick').quantity).toBeCloseTo(
    getBomLine(room, 'brick').quantity - getWallLength(chord),
    1,
  );
});
