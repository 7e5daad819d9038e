import { buildGardenHouse } from '@test/builders/projects';
import { buildSheetInput } from '@test/exports/drawings';

import { createBudgetTable } from './budgetTable';

async function createRows(excludedBomKeys: string[] = []) {
  const input = await buildSheetInput({ ...buildGardenHouse(), excludedBomKeys });
  return createBudgetTable(input).rows.map((row) => row.cells);
}

describe('createBudgetTable', () => {
  it('breaks a wall material down by thickness', async () => {
    expect((await createRows()).slice(1, 4).map(([name, quantity]) => [name, quantity])).toEqual([
      ['Brick', '118.23 m² per side'],
      ['– 0.12 m thick', '38.49 m²'],
      ['– 0.20 m thick', '79.74 m²'],
    ]);
  });

  it('names what the total omits after it', async () => {
    expect((await createRows(['roof'])).slice(-2)).toEqual([
      ['Left out: Roof'],
      ['Not included: tax, land, utility connections, design fees, permits, scaffolding, insulation'],
    ]);
  });
});
