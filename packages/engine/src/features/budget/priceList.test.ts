import { buildWallWithDoor, overridePrice } from '@test/builders/budgets';
import { buildTownHouse } from '@test/builders/townHouse';

import { budgetItems } from './budgetItems';
import { getPriceList } from './priceList';

describe('getPriceList', () => {
  it('has one entry for each bundled item, so no two share an id', () => {
    expect(getPriceList(buildTownHouse())).toHaveLength(budgetItems.length);
  });

  it('starts with the items that the project uses', () => {
    const entries = getPriceList(buildWallWithDoor());
    expect(entries.slice(0, 7)).toMatchObject([
      { itemId: 'brick', isUsed: true },
      { itemId: 'paint-white', isUsed: true },
      { itemId: 'door-hinged', isUsed: true },
      { itemId: 'labor-builder', isUsed: true },
      { itemId: 'labor-painter', isUsed: true },
      { itemId: 'labor-carpenter', isUsed: true },
      { isUsed: false },
    ]);
  });

  it('lists the override of an unknown id that is no longer used', () => {
    const { priceOverrides } = overridePrice(
      buildWallWithDoor({ materialId: 'hempcrete' }),
      'hempcrete',
      100,
    );
    const entries = getPriceList({ ...buildWallWithDoor(), priceOverrides });
    expect(entries.at(-1)).toMatchObject({ itemId: 'hempcrete', isOverridden: true, isUsed: false });
  });
});
