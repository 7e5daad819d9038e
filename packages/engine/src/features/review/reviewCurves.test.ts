import { buildRoundedHouse } from '@test/builders/wallShapes';

import { reviewProject } from './reviewProject';

test('a curved wall with openings under a one-tap roof has no issue', () => {
  expect(reviewProject(buildRoundedHouse())).toEqual([]);
});
