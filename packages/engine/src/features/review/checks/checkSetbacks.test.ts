import { buildRectangleOutline } from '@test/builders/outlines';
import { buildGardenHouse } from '@test/builders/projects';
import { addPlotWithSetbacks } from '@test/builders/sites';

import { reviewProject } from '../reviewProject';

/** The west face of the garden house is 3 m from the west side. */
const OUTLINE = buildRectangleOutline(-3.1, -6, 16, 19);

function getPlotIssues(polygon, setbacks) {
  const project = addPlotWithSetbacks(buildGardenHouse(), polygon, setbacks);
  return reviewProject(project).filter(({ elementKind }) => elementKind === 'plot');
}

it('accepts a house that is exactly on its setback line', () => {
  expect(getPlotIssues(OUTLINE, [3, 3, 3, 3])).toEqual([]);
});

it('reports how far a house passes a setback line', () => {
  expect(getPlotIssues(OUTLINE, [3, 3, 3, 3.5])).toMatchObject([
    { messageKey: 'beyondSetback', measurement: expect.closeTo(0.5) },
  ]);
});

it('reports a corner of the plot that points at the middle of a wall', () => {
  const polygon = [OUTLINE[0], [5, -2.1], ...OUTLINE.slice(1)];

  expect(getPlotIssues(polygon, [3, 3])).toMatchObject([
    { measurement: expect.closeTo(1), position: [expect.closeTo(5), expect.closeTo(-0.1)] },
  ]);
});

it('reports the area of a house that lies outside the plot', () => {
  expect(getPlotIssues(buildRectangleOutline(0.9, -6, 16, 19), [])).toMatchObject([
    { messageKey: 'beyondBoundary', measurement: expect.closeTo(8.2) },
  ]);
});
