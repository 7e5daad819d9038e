import { buildEmptyProject, GROUND_FLOOR_ID } from '@test/builders/projects';

import { findExceededLimit } from './projectLimits';

it('reports a grid of dividers with too many rooms before they are detected', () => {
  const dividers = Array.from({ length: 120 }).flatMap((_, index) => [
    { id: `row-${index}`, floorId: GROUND_FLOOR_ID, x1: 0, y1: index, x2: 120, y2: index },
    { id: `column-${index}`, floorId: GROUND_FLOOR_ID, x1: index, y1: 0, x2: index, y2: 120 },
  ]);
  expect(findExceededLimit({ ...buildEmptyProject(), dividers })).toBe('tooManyRooms');
});
