import {
  buildProjectWithWalls,
  buildWall,
  buildWallLoop,
  GROUND_FLOOR_ID,
  UPPER_FLOOR_ID,
} from '@test/builders/projects';

import { createRectangle } from '../../foundation/math/polygon';
import type { Point } from '../../foundation/math/point';
import { rotatePoint } from '../../foundation/math/vector';
import type { Project } from '../../model/schemas/projectSchema';
import { mapWallAxis } from '../walls/wallAxis';
import { areFloorsStacked, findStackedScaling, findStackingFactor } from './floorStacking';

/** A house of 6.5 × 8 m, with a bay at the front and an extension at the back. */
const GROUND_OUTLINE: Point[] = [
  [0, 0],
  [0.7, 0],
  [1.4, -0.8],
  [2.8, -0.8],
  [3.5, 0],
  [6.5, 0],
  [6.5, 8],
  [4.2, 8],
  [4.2, 11],
  [0, 11],
];

function buildHouse(upperCenter: Point, upperWidth: number, upperDepth: number, degrees = 0): Project {
  const walls = [
    ...buildWallLoop(GROUND_OUTLINE),
    buildWall([0, 8], [4.2, 8]),
    ...buildWallLoop(createRectangle(upperCenter, upperWidth, upperDepth, 0), { floorId: UPPER_FLOOR_ID }),
  ];
  return buildProjectWithWalls(
    walls.map((wall) => mapWallAxis(wall, (point) => rotatePoint(point, degrees))),
    2,
  );
}

it.each([0, 30])('stacks an upper floor between the bay and the extension of a house at %d°', (degrees) => {
  const scaling = findStackedScaling(buildHouse([0, 0], 6.5, 8, degrees), UPPER_FLOOR_ID, GROUND_FLOOR_ID, 1);

  expect(scaling?.offset).toEqual(rotatePoint([3.25, 4], degrees).map((value) => expect.closeTo(value)));
});

it.each([0.7, 1.08, 1.5])('finds the factor of an upper floor at %d times its size', (error) => {
  const project = buildHouse([20, 20], 6.5 * error, 8 * error);

  expect(findStackingFactor(project, UPPER_FLOOR_ID, GROUND_FLOOR_ID)).toBeCloseTo(1 / error);
});

it('finds the factor of a larger floor from a smaller one', () => {
  expect(findStackingFactor(buildHouse([0, 0], 7.8, 9.6), GROUND_FLOOR_ID, UPPER_FLOOR_ID)).toBeCloseTo(1.2);
});

it('finds no factor for a floor with other proportions', () => {
  expect(findStackingFactor(buildHouse([0, 0], 6.5, 6), UPPER_FLOOR_ID, GROUND_FLOOR_ID)).toBeUndefined();
});

it.each([
  [4, true],
  [5, false],
])('with the upper floor centered at y = %d, areFloorsStacked is %s', (y, expected) => {
  expect(areFloorsStacked(buildHouse([3.25, y], 6.5, 8), GROUND_FLOOR_ID, UPPER_FLOOR_ID)).toBe(expected);
});
