import { runTask } from '@atrio/engine';
import { buildRectangleProject } from '@test/builders/projects';
import { buildSheetInput } from '@test/exports/drawings';

import { findSheetKinds } from './sheetKinds';

it('finds the kinds that have content, chosen or not', async () => {
  const input = { ...(await buildSheetInput(buildRectangleProject())), sheetKinds: [] };
  expect(runTask(findSheetKinds(input))).toEqual([
    'floorPlan',
    'sitePlan',
    'elevations',
    'sections',
    'schedules',
    'budget',
  ]);
});
