import { buildWallWithDoor, getBomLine } from '@test/builders/budgets';
import { unwrapProject } from '@test/builders/projects';

import type { Project } from '../../model/schemas/projectSchema';
import { parseProjectFile, serializeProject } from '../project-files/projectFile';
import { computeBom } from './computeBom';
import { computeBudget } from './computeBudget';
import { setCurrency } from './currencyCommands';
import { resetAllPrices, setPrice } from './priceCommands';
import { addCustomLine, deleteCustomLine, setBudgetRate } from './settingsCommands';

const wall = buildWallWithDoor();
const skipFields = { name: 'Skip', quantity: 2.5, unitPrice: 200 };
const withSkip = unwrapProject(addCustomLine(wall, skipFields));

function findCustomLine(project: Project) {
  return computeBom(project).find(({ groupId }) => groupId === 'custom');
}

describe('percentages', () => {
  it.each([
    ['waste', 20, 116.45], // of the brick and the paint: 582.26
    ['contingency', 5, 84.33], // of all lines and the waste: 1686.59
    ['tax', 21, 389.6], // of 1855.25
  ] as const)('prices %s at %d percent', (rateId, percent, expectedTotal) => {
    expect(getBomLine(unwrapProject(setBudgetRate(wall, rateId, percent)), rateId).total).toBe(expectedTotal);
  });

  it.each([-1, 101, NaN])('rejects %d', (percent) => {
    expect(setBudgetRate(wall, 'tax', percent)).toMatchObject({ error: { min: 0, max: 100 } });
  });
});

describe('a line of the user', () => {
  it('adds its amount and its contingency to the total', () => {
    expect(computeBudget(withSkip).total).toBe(1855.25 + 550);
  });

  it('takes a price that is typed in its row', () => {
    expect(findCustomLine(unwrapProject(setPrice(withSkip, findCustomLine(withSkip), 100))).total).toBe(250);
  });

  it('keeps its price when all prices are reset', () => {
    expect(findCustomLine(unwrapProject(resetAllPrices(withSkip))).total).toBe(500);
  });

  it('is converted to another currency', () => {
    expect(findCustomLine(unwrapProject(setCurrency(withSkip, 'EUR', { EUR: 0.5 }))).total).toBe(250);
  });

  it('survives a JSON round trip', () => {
    expect(findCustomLine(parseProjectFile(serializeProject(withSkip))[0])).toEqual(findCustomLine(withSkip));
  });

  it('can be deleted', () => {
    expect(
      findCustomLine(unwrapProject(deleteCustomLine(withSkip, findCustomLine(withSkip).itemId))),
    ).toBeUndefined();
  });

  it.each([{ name: '' }, { quantity: 0 }, { unitPrice: -1 }])('is rejected with %j', (fields) => {
    expect(addCustomLine(wall, { ...skipFields, ...fields })).toMatchObject({
      error: { field: Object.keys(fields)[0] },
    });
  });
});
