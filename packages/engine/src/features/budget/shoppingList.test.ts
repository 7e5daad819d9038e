import { getBomLine } from '@test/builders/budgets';
import { buildFittedKitchen } from '@test/builders/kitchens';
import { buildGardenHouse, unwrapProject } from '@test/builders/projects';

import type { Project } from '../../model/schemas/projectSchema';
import { computeBudget } from './computeBudget';
import { setBomGroupExcluded } from './exclusionCommands';
import { setBudgetRate, setPackSize, setPurchased } from './settingsCommands';
import { createShoppingList } from './shoppingList';

const house = buildGardenHouse();

function getEntries(project: Project, itemId: string) {
  return createShoppingList(project, computeBudget(project)).filter(({ line }) => line.itemId === itemId);
}

describe('createShoppingList', () => {
  const [paint] = getEntries(house, 'paint-white');
  const withPaintPurchased = unwrapProject(setPurchased(house, paint, true));

  it.each([
    ['paint-white', 'can', 14], // (47.29 + 14.92) × 1.1 ÷ 5 = 13.7
    ['porcelain-tile', 'box', 5], // 6.45 × 1.1 ÷ 1.44 = 4.9
    ['oak-boards', 'pack', 35], // 68.13 × 1.1 ÷ 2.2 = 34.1
    ['gutter', 'length', 15], // 40 × 1.1 ÷ 3 = 14.7
    ['downpipe', 'piece', 4],
  ])('buys %s by the %s', (itemId, kind, packCount) => {
    expect(getEntries(house, itemId)).toMatchObject([{ pack: { kind }, packCount }]);
  });

  it.each([
    ['kitchen-run-base', 11], // 6.28 ÷ 0.6 = 10.5
    ['kitchen-run-wall', 8], // 4.59 ÷ 0.6 = 7.7
    ['kitchen-run-drawers', 1],
  ])('lists the %s of a fitted kitchen without waste', (itemId, packCount) => {
    expect(getEntries(buildFittedKitchen(), itemId)).toMatchObject([{ packCount, wastePercent: 0 }]);
  });

  it('lists each size of a door', () => {
    expect(getEntries(house, 'door-hinged').map((entry) => entry.packCount)).toEqual([1, 2, 1]);
  });

  it('buys no further pack when the quantity fills its packs exactly', () => {
    const project = unwrapProject(setPackSize(house, getEntries(house, 'gutter')[0], 4.4));
    expect(getEntries(project, 'gutter')[0].packCount).toBe(10);
  });

  it('lists a wall material once, for all thicknesses together', () => {
    expect(getEntries(house, 'brick').map(({ line }) => line.quantity)).toEqual([
      getBomLine(house, 'brick').quantity,
    ]);
  });

  it('buys gallons in an imperial project', () => {
    // 62.21 L = 16.43 gal, and 18.07 with waste.
    expect(getEntries({ ...house, unit: 'imperial' }, 'paint-white')).toMatchObject([
      { displayPackSize: 1, packCount: 19 },
    ]);
  });

  it('omits excluded work', () => {
    expect(getEntries(unwrapProject(setBomGroupExcluded(house, 'roof', true)), 'gutter')).toEqual([]);
  });

  it.each([
    [12, true], // 69.68 of the 70 L in 14 cans
    [13, false],
  ])('after the waste rises to %d percent, has a checked entry as purchased: %p', (percent, isPurchased) => {
    const project = unwrapProject(setBudgetRate(withPaintPurchased, 'waste', percent));
    expect(getEntries(project, 'paint-white')).toMatchObject([{ isPurchased }]);
  });

  it('rejects an empty pack', () => {
    expect(setPackSize(house, paint, 0).ok).toBe(false);
  });
});
