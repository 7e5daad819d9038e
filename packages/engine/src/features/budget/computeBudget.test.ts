import { buildWallWithDoor, getBomLine, overridePrice } from '@test/builders/budgets';
import { buildPlacedObject } from '@test/builders/objects';
import { buildDoor, buildGardenHouse, buildRectangleProject, UPPER_FLOOR_ID } from '@test/builders/projects';
import { buildCourtyardHouse } from '@test/builders/sites';
import { buildTownHouse } from '@test/builders/townHouse';

import { sumBy } from '../../foundation/math/scalar';
import { computeBom } from './computeBom';
import { computeBudget } from './computeBudget';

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

  it('sums the lines of each group', () => {
    const { groups } = computeBudget(buildWallWithDoor());
    expect(groups.map(({ id, subtotal }) => [id, subtotal])).toEqual([
      ['walls', 551.48],
      ['finishes', 30.78],
      ['openings', 280],
      ['labor', 766.1], // 9.73 h × 50 + 3.24 h × 40 + 3 h × 50
      ['extras', 226.89], // 10% of 582.26 + 10% of 1686.59
    ]);
  });

  it('sums the groups into the total', () => {
    expect(computeBudget(buildWallWithDoor()).total).toBe(1855.25);
  });

  it('divides the total by the floor area', () => {
    const { total, costPerArea } = computeBudget(buildRectangleProject());
    expect(costPerArea).toBeCloseTo(total / (3.8 * 2.8));
  });

  it('has no cost per area without rooms', () => {
    expect(computeBudget(buildWallWithDoor()).costPerArea).toBeNull();
  });

  it('omits outdoor rooms from the floor area', () => {
    expect(computeBudget(buildCourtyardHouse()).floorArea).toBeCloseTo(13.8 ** 2 - 6.2 ** 2);
  });

  it('lists only the items of floorId', () => {
    const lines = computeBom(buildTownHouse(), UPPER_FLOOR_ID).filter(
      ({ groupId }) => groupId === 'structure' || groupId === 'circulation',
    );
    expect(lines.map((line) => line.itemId)).toEqual(['elevator-stop', 'floor-slab']);
  });

  it('assigns every cost to exactly one floor', () => {
    const project = buildTownHouse();
    const floorSum = sumBy(project.floors, (floor) => computeBudget(project, floor.id).total);
    // Each floor rounds its own quantities.
    expect(floorSum / computeBudget(project).total).toBeCloseTo(1, 5);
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
  ])('gives $itemId a labeled line without a price', ({ itemId, unit, project }) => {
    expect(getBomLine(project, itemId)).toMatchObject({
      name: { en: `Unknown: ${itemId}` },
      unit,
      displayPrice: null,
      total: 0,
    });
  });

  it('counts the lines without a price', () => {
    expect(computeBudget(buildWallWithDoor({ materialId: 'hempcrete' })).unpricedLineCount).toBe(1);
  });

  it('prices an unknown id with its override', () => {
    const project = overridePrice(buildWallWithDoor({ materialId: 'hempcrete' }), 'hempcrete', 100);
    expect(getBomLine(project, 'hempcrete').total).toBe(811);
  });
});
