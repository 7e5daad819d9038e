import { addPorch, buildOpenPlan, PORCH_POINT } from '@test/builders/openPlans';
import { GROUND_FLOOR_ID } from '@test/builders/projects';

import { isInsideBuilding } from './footprint';

it('counts a porch that dividers close as part of the building', () => {
  expect(isInsideBuilding(addPorch(buildOpenPlan()), GROUND_FLOOR_ID, PORCH_POINT)).toBe(true);
});
