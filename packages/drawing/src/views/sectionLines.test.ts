import { runTask } from '@atrio/engine';
import { buildRectangleProject } from '@test/builders/projects';
import { buildSheetInput } from '@test/exports/drawings';

import { findSectionLines, moveSectionLine } from './sectionLines';

async function findLineA(sectionPoints = {}) {
  const project = { ...buildRectangleProject(), drawingSettings: { sectionPoints } };
  return runTask(findSectionLines(await buildSheetInput(project)))[0];
}

it("cuts through the project's section point", async () => {
  expect((await findLineA({ A: [1, 0.7] })).segment[0][1]).toBeCloseTo(0.7);
});

it('places a line automatically if its point is outside the building', async () => {
  expect(await findLineA({ A: [1, 40] })).toEqual(await findLineA());
});

it.each([
  [2, 2],
  [40, 3.05],
])('moves a line that is dragged to y = %d to y = %d', async (y, expectedY) => {
  const { segment } = moveSectionLine(await findLineA(), [9, y]);
  expect(segment.flat()).toEqual([-0.1, expectedY, 4.1, expectedY].map((value) => expect.closeTo(value)));
});
