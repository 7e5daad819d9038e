import { GROUND_FLOOR_ID } from '@test/builders/projects';
import { buildRoomWithPier } from '@test/builders/wallShapes';

import { findOpeningPlacement } from './openingPlacement';

const WINDOW_OPTIONS = { width: 1, height: 1.2, sill: 0.9, tolerance: 0.3 };

test.each([
  { target: 'the wall behind a pier', y: -0.05 },
  { target: 'a pier', y: 0.3 },
])('a window placed on $target goes beside the pier', ({ y }) => {
  expect(findOpeningPlacement(buildRoomWithPier(), GROUND_FLOOR_ID, [3, y], WINDOW_OPTIONS)).toMatchObject({
    fits: true,
    position: { wallId: 'wall-0', offset: expect.closeTo(3.3) },
  });
});
