import { createRectangle, getDistance, setScaleEstimated } from '@atrio/engine';
import {
  buildEmptyProject,
  buildProjectWithWalls,
  buildWallLoop,
  GROUND_FLOOR_ID,
  unwrapProject,
} from '@test/builders/projects';
import { buildApartment } from '@test/plan-pictures/homes';

import { getFloorArea, getRoomSizeLines, isScaleEstimated } from './scaleReferences';

it.each([0, 30, 90])('measures the inside length and width of a room at %d°', (angle) => {
  const [room] = buildProjectWithWalls(
    buildWallLoop(createRectangle([0, 0], 5, 3, angle), { thickness: 0.2 }),
  ).rooms;

  expect(getRoomSizeLines(room).map((line) => getDistance(...line))).toEqual([
    expect.closeTo(4.8),
    expect.closeTo(2.8),
  ]);
});

it.each([
  [true, 9.7 * 6.7],
  [false, 9.7 * 6.7 - 0.12 * (6.7 + 9.7 - 0.12)],
])('with includesPartitions %s, the floor area is %d m²', (includesPartitions, expectedArea) => {
  expect(getFloorArea(buildApartment(), GROUND_FLOOR_ID, includesPartitions)).toBeCloseTo(expectedArea);
});

it('reports no estimate for a floor whose walls were deleted', () => {
  const project = unwrapProject(setScaleEstimated(buildEmptyProject(), GROUND_FLOOR_ID, true));

  expect(isScaleEstimated(project, GROUND_FLOOR_ID)).toBe(false);
});
