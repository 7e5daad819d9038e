import { buildDoor } from '@test/builders/projects';
import { buildHall, buildStair } from '@test/builders/structures';

import { findBlockedStairEnd } from './blockedStairEnd';

it.each([
  { y: 0.1, expectedEnd: 'bottom' },
  { y: 1, expectedEnd: null },
  { y: 15.5, expectedEnd: 'top' },
])('returns $expectedEnd for a 4.05 m flight that starts at y = $y in a 20 m room', ({ y, expectedEnd }) => {
  expect(findBlockedStairEnd(buildHall(), buildStair({ y }))).toBe(expectedEnd);
});

it('accepts a stair that starts at a door', () => {
  const project = buildHall({ openings: [buildDoor({ offset: 9.55 })] });
  expect(findBlockedStairEnd(project, buildStair({ y: 0.1 }))).toBeNull();
});
