import { buildEmptyProject, buildWall, GROUND_FLOOR_ID } from '@test/builders/projects';
import { appendWalls, getIssues } from '@test/builders/reviewCases';
import { buildHall, buildRamp } from '@test/builders/structures';

import { checkRamps } from './checkRamps';

/** Rises from (5, 5) to the first floor at (15, 5). */
const ramp = buildRamp({ slope: 27 });

it('accepts a ramp that connects two floors of a hall', () => {
  expect(checkRamps(buildHall({ ramps: [ramp] }), GROUND_FLOOR_ID)).toEqual([]);
});

it.each([
  ['across the ramp', buildWall([8, 0], [8, 20])],
  ['along the ramp', buildWall([6, 5.1], [9, 5.1])],
  ['in front of the ramp', buildWall([4.6, 0], [4.6, 20])],
])('reports a wall %s', (_, wall) => {
  expect(getIssues(appendWalls(buildHall({ ramps: [ramp] }), wall), 'blockedRamp')).toMatchObject([
    { elementId: 'ramp' },
  ]);
});

it('accepts a wall beside the ramp', () => {
  const project = appendWalls(buildHall({ ramps: [ramp] }), buildWall([5, 5.6], [15, 5.6]));
  expect(checkRamps(project, GROUND_FLOOR_ID)).toEqual([]);
});

it('reports a ramp that rises under a closed slab', () => {
  expect(
    getIssues(buildHall({ ramps: [buildRamp({ slope: 15 })] }), 'insufficientRampHeadroom'),
  ).toMatchObject([{ measurement: expect.closeTo(1) }]);
});

it('reports a ramp that ends in mid-air', () => {
  expect(getIssues({ ...buildEmptyProject(), ramps: [buildRamp()] }, 'rampWithoutLanding')).toHaveLength(1);
});
