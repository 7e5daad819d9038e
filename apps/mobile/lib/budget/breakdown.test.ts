import { computeBudget } from '@atrio/engine';
import { buildWallWithDoor } from '@test/builders/budgets';
import { buildGardenHouse } from '@test/builders/projects';

import { getBreakdown } from './breakdown';

describe('getBreakdown', () => {
  it('sums the smaller groups into the last segment', () => {
    const segments = getBreakdown(computeBudget(buildGardenHouse()), 4);
    expect(segments.map(({ group, percent }) => [group?.id, percent])).toEqual([
      ['labor', 30],
      ['services', 19],
      ['roof', 14],
      [undefined, 37],
    ]);
  });

  it('names every group if all of them fit', () => {
    const segments = getBreakdown(computeBudget(buildWallWithDoor()), 5);
    expect(segments.map(({ group }) => group?.id)).toEqual([
      'labor',
      'walls',
      'openings',
      'extras',
      'finishes',
    ]);
  });

  it('has no segments for a total of zero', () => {
    expect(getBreakdown(computeBudget({ ...buildGardenHouse(), currency: 'EUR' }), 4)).toEqual([]);
  });
});
