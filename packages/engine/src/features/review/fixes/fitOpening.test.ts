import { buildDoor, buildRectangleProject, buildWindow } from '@test/builders/projects';
import { fixFirstIssue } from '@test/builders/reviewCases';

import type { Opening } from '../../../model/schemas/openingSchema';

function fitOpenings(...openings: Opening[]) {
  return fixFirstIssue({ ...buildRectangleProject(), openings }, 'openingExceedsWallLength').openings;
}

it('slides an opening back to the corner without resizing it', () => {
  expect(fitOpenings(buildWindow({ offset: 3.5 }))).toMatchObject([{ offset: 2.7, width: 1.2 }]);
});

it('narrows an opening that is wider than its wall', () => {
  expect(fitOpenings(buildWindow({ offset: 0, width: 5 }))).toMatchObject([{ width: 3.6 }]);
});

it('lowers a window that rises above its wall', () => {
  expect(fitOpenings(buildWindow({ sill: 2 }))).toMatchObject([{ sill: 1.5, height: 1.2 }]);
});

it('leaves the other openings of the wall unchanged', () => {
  const door = buildDoor({ offset: 0.3 });
  expect(fitOpenings(door, buildWindow({ offset: 1.5, width: 5 }))).toContainEqual(door);
});
