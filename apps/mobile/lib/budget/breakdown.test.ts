import { computeBudget } from '@atrio/engine';
import { buildWallWithDoor } from '@test/builders/budgets';
import { buildGardenHouse } from '@test/builders/projects';

import { getBreakdown } from './breakdown';

describe('getBreakdown', () => {
  it('sums the smaller groups into the last segment', () => {
    const segments = getBreakdown(computeBudget(buildGardenHouse()), 4);
    expect(segments.map(({ group, percent }) => [group?.id, percent])).toEqual([
      ['walls', 33],
      ['roof', 33],
      ['floors', 17],
      [undefined, 17],
    ]);
  });

  it('names every group if all of them fit', () => {
    const segments = getBreakdown(computeBudget(buildWallWithDoor()), 3);
    expect(segments.map(({ group }) => group?.id)).toEqual(['walls', 'openings', 'finishes']);
  });

  it('has no segments for a total of zero', () => {
    expect(getBreakdown(computeBudget({ ...buildGardenHouse(), currency: 'EUR' }), 4)).toEqual([]);
  });
});
