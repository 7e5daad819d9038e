import { getBomLine } from '@test/builders/budgets';
import { FLOOR_HEIGHT } from '@test/builders/projects';
import { buildCurvedRoom } from '@test/builders/wallShapes';

test('a curved wall is one measurement', () => {
  expect(getBomLine(buildCurvedRoom(), 'brick').measurements).toHaveLength(4);
});

test('a curved wall is priced by its length along the curve', () => {
  const arcLength = 2 * 5 * Math.asin(3 / 5);
  expect(getBomLine(buildCurvedRoom(), 'brick').quantity).toBeCloseTo(
    (4 + 6 + 4 + arcLength) * FLOOR_HEIGHT,
    1,
  );
});
