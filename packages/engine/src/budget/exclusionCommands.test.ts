import { getBomLine } from '@test/builders/budgets';
import { buildGardenHouse, unwrapProject } from '@test/builders/projects';
import { buildTownHouse } from '@test/builders/townHouse';

import type { Project } from '../project/projectSchema';
import { computeBom } from './computeBom';
import { computeBudget } from './computeBudget';
import {
  findBudgetScope,
  setBomGroupExcluded,
  setBomLineExcluded,
  setBudgetScope,
} from './exclusionCommands';

const house = buildGardenHouse();
const gutterLine = getBomLine(house, 'gutter');
const houseWithoutGutter = unwrapProject(setBomLineExcluded(house, gutterLine, true));
const houseWithoutRoof = unwrapProject(setBomGroupExcluded(house, 'roof', true));

function getExcludedKeys(project: Project) {
  return computeBom(project).flatMap((line) => (line.isExcluded ? line.key : []));
}

describe('exclusions', () => {
  it('moves the cost of an excluded line from total to excludedTotal', () => {
    const { total, excludedTotal } = computeBudget(houseWithoutGutter);
    expect(excludedTotal).toBe(720);
    expect(total).toBeCloseTo(computeBudget(house).total - 720);
  });

  it('excludes every line of a group', () => {
    expect(getExcludedKeys(houseWithoutRoof)).toEqual(['roof:slate', 'roof:gutter', 'roof:downpipe']);
  });

  it('includes one line of an excluded group', () => {
    expect(getExcludedKeys(unwrapProject(setBomLineExcluded(houseWithoutRoof, gutterLine, false)))).toEqual([
      'roof:slate',
      'roof:downpipe',
    ]);
  });

  it('includes excluded lines with their group', () => {
    expect(getExcludedKeys(unwrapProject(setBomGroupExcluded(houseWithoutGutter, 'roof', false)))).toEqual(
      [],
    );
  });

  it('keeps the same item in another group', () => {
    const townHouse = buildTownHouse();
    const project = unwrapProject(setBomLineExcluded(townHouse, getBomLine(townHouse, 'oak-boards'), true));
    expect(getExcludedKeys(project)).toEqual(['floors:oak-boards']);
  });

  it('returns the same project if the line is already excluded', () => {
    expect(unwrapProject(setBomLineExcluded(houseWithoutRoof, gutterLine, true))).toBe(houseWithoutRoof);
  });
});

describe('budget scopes', () => {
  const finishesOnly = unwrapProject(setBudgetScope(house, 'finishes'));

  it('counts only paint and floors in the finishes scope', () => {
    const includedLines = computeBom(finishesOnly).filter((line) => !line.isExcluded);
    expect(includedLines.map((line) => line.itemId)).toEqual(['paint-white', 'oak-boards', 'porcelain-tile']);
  });

  it('finds the scope only while its groups are unchanged', () => {
    expect([house, finishesOnly, houseWithoutRoof].map(findBudgetScope)).toEqual([
      'everything',
      'finishes',
      undefined,
    ]);
  });
});
