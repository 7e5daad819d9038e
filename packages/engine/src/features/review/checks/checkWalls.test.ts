import { buildProjectWithWalls, buildWall } from '@test/builders/projects';
import { getIssues } from '@test/builders/reviewCases';

import type { Wall } from '../../../model/schemas/wallSchema';
import type { ReviewCode } from '../reviewIssue';

/** Reviews `wall` together with a wall from (0, 0) to (4, 0). */
function getPairIssues(wall: Wall, code: ReviewCode) {
  return getIssues(buildProjectWithWalls([buildWall([0, 0], [4, 0]), wall]), code);
}

describe('overlapping walls', () => {
  it.each([
    ['a duplicate', buildWall([0, 0], [4, 0]), 4],
    ['a reversed partial overlap', buildWall([6, 0], [3, 0]), 1],
    ['a parallel wall half inside the other', buildWall([1, 0.1], [3, 0.1]), 2],
    ['an overlap of 0.06 m', buildWall([3.94, 0], [6, 0]), 0.06],
  ])('reports %s once, with its length', (_, wall, length) => {
    expect(getPairIssues(wall, 'overlappingWalls')).toMatchObject([
      { severity: 'error', elementId: 'wall-1', measurement: expect.closeTo(length) },
    ]);
  });

  it.each([
    ['an overlap of 0.05 m', buildWall([3.95, 0], [6, 0])],
    ['a continuation', buildWall([4, 0], [6, 0])],
    ['walls that touch face to face', buildWall([0, 0.2], [4, 0.2])],
    ['a crossing', buildWall([2, -2], [2, 2])],
  ])('does not report %s', (_, wall) => {
    expect(getPairIssues(wall, 'overlappingWalls')).toEqual([]);
  });
});

describe('wall gaps', () => {
  it.each([
    ['a T-junction', buildWall([2, 0.18], [2, 3]), 0.08],
    ['a continuation', buildWall([4.2, 0], [8, 0]), 0.2],
    ['a corner', buildWall([4.13, 0.14], [4.13, 3]), 0.05],
  ])('reports %s that falls short once, with its width', (_, wall, width) => {
    expect(getPairIssues(wall, 'wallGap')).toMatchObject([{ measurement: expect.closeTo(width) }]);
  });

  it.each([
    ['an end on the face of the other wall', buildWall([2, 0.1], [2, 3])],
    ['a corner whose bodies touch', buildWall([4.05, 0], [4.05, 3])],
    ['a passage', buildWall([2, 0.9], [2, 3])],
    ['the free end of a short pier', buildWall([2, 0], [2, 0.25])],
    ['a parallel wall beside the other', buildWall([1, 0.3], [3, 0.3])],
  ])('does not report %s', (_, wall) => {
    expect(getPairIssues(wall, 'wallGap')).toEqual([]);
  });
});
