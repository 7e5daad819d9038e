import { buildWallWithDoor, getBomLine, overridePrice } from '@test/builders/budgets';
import { buildPlacedObject } from '@test/builders/objects';
import { buildDoor, buildGardenHouse, buildRectangleProject, UPPER_FLOOR_ID } from '@test/builders/projects';
import { buildCourtyardHouse } from '@test/builders/sites';
import { buildTownHouse } from '@test/builders/townHouse';

import { sumBy } from '../math/scalar';
import { budgetItems } from './budgetItems';
import { computeBom } from './computeBom';
import { computeBudget } from './computeBudget';
import { getPriceList } from './priceList';

describe('computeBudget', () => {
  it('prices the rounded quantity', () => {
    // 3.244 L rounds to 3.24 L; 3.24 × 9.50
    expect(getBomLine(buildWallWithDoor(), 'paint-white')).toMatchObject({
      quantity: 3.24,
      unit: 'l',
      unitPrice: 9.5,
      total: 30.78,
    });
  });

  it('rounds half a cent up', () => {
    // 47.29 × 9.50 = 449.255
    expect(getBomLine(buildGardenHouse(), 'paint-white').total).toBe(449.26);
  });

  it('multiplies the displayed quantity and price of an imperial project', () => {
    expect(getBomLine({ ...buildWallWithDoor(), unit: 'imperial' }, 'brick')).toMatchObject({
      quantity: 8.11,
      displayQuantity: 87.3,
      displayPrice: 6.32,
      total: 551.74,
    });
  });

  it('sums the lines into subtotals and a total', () => {
    const { groups, total } = computeBudget(buildWallWithDoor());
    expect(groups.map(({ id, subtotal }) => [id, subtotal])).toEqual([
      ['walls', 551.48],
      ['finishes', 30.78],
      ['openings', 280],
    ]);
    expect(total).toBe(862.26);
  });

  it('divides the total by the floor area', () => {
    // (37.8 × 68 + 15.12 × 9.5 + 10.64 × 58) ÷ 10.64
    expect(computeBudget(buildRectangleProject()).costPerArea).toBe(313.08);
  });

  it('has no cost per area without rooms', () => {
    expect(computeBudget(buildWallWithDoor()).costPerArea).toBeNull();
  });

  it('omits outdoor rooms from the floor area', () => {
    expect(computeBudget(buildCourtyardHouse()).floorArea).toBeCloseTo(13.8 ** 2 - 6.2 ** 2);
  });

  it('lists only the items of floorId', () => {
    const itemIds = computeBom(buildTownHouse(), UPPER_FLOOR_ID).map((line) => line.itemId);
    expect(itemIds).toEqual(['brick', 'paint-white', 'oak-boards', 'window-casement', 'elevator-stop']);
  });

  it('assigns every cost to exactly one floor', () => {
    const project = buildTownHouse();
    const floorSum = sumBy(project.floors, (floor) => computeBudget(project, floor.id).total);
    expect(floorSum).toBeCloseTo(computeBudget(project).total, 0);
  });
});

describe('unknown ids', () => {
  it.each([
    { itemId: 'hempcrete', unit: 'm2', project: buildWallWithDoor({ materialId: 'hempcrete' }) },
    { itemId: 'elevator', unit: 'm2', project: buildWallWithDoor({ materialId: 'elevator' }) },
    {
      itemId: 'constructor',
      unit: 'unit',
      project: { ...buildWallWithDoor(), openings: [buildDoor({ styleId: 'constructor' })] },
    },
    {
      itemId: '__proto__',
      unit: 'unit',
      project: { ...buildWallWithDoor(), objects: [buildPlacedObject('__proto__')] },
    },
  ])('gives $itemId a labelled line without a price', ({ itemId, unit, project }) => {
    expect(getBomLine(project, itemId)).toMatchObject({
      name: { en: `Unknown: ${itemId}` },
      unit,
      displayPrice: null,
      total: 0,
    });
    expect(computeBudget(project).unpricedLineCount).toBe(1);
  });

  it('prices an unknown id with its override', () => {
    const project = overridePrice(buildWallWithDoor({ materialId: 'hempcrete' }), 'hempcrete', 100);
    expect(getBomLine(project, 'hempcrete').total).toBe(811);
  });
});

describe('getPriceList', () => {
  it('has one entry for each bundled item, so no two share an id', () => {
    expect(getPriceList(buildTownHouse())).toHaveLength(budgetItems.length);
  });

  it('starts with the items that the project uses', () => {
    const entries = getPriceList(buildWallWithDoor());
    expect(entries.slice(0, 4)).toMatchObject([
      { itemId: 'brick', isUsed: true },
      { itemId: 'paint-white', isUsed: true },
      { itemId: 'door-hinged', isUsed: true },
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
