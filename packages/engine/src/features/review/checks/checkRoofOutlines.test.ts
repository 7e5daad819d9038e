import { OUTLINES, SELF_CROSSING_OUTLINE } from '@test/builders/outlines';
import { buildGardenHouse } from '@test/builders/projects';
import { getIssues } from '@test/builders/reviewCases';

import type { Point } from '../../../foundation/math/point';

function getOutlineIssues(outline: Point[]) {
  const project = buildGardenHouse();
  return getIssues({ ...project, roofs: [{ ...project.roofs[0], outline }] }, 'selfIntersectingRoof');
}

it('reports a roof outline that crosses itself', () => {
  expect(getOutlineIssues(SELF_CROSSING_OUTLINE)).toMatchObject([{ elementId: 'roof-0' }]);
});

it('does not report an outline that repeats its first point', () => {
  expect(getOutlineIssues([...OUTLINES.L, OUTLINES.L[0]])).toEqual([]);
});
