import { getBomLine } from '@test/builders/budgets';
import { buildGardenHouse, buildRectangleProject, unwrapProject } from '@test/builders/projects';
import { buildTownHouse } from '@test/builders/townHouse';

import type { Project } from '../../model/schemas/projectSchema';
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
    // With 10% waste, 40 m × 0.25 h × 50 of labor, and 10% contingency on both.
    expect(total).toBeCloseTo(computeBudget(house).total - (720 * 1.1 + 500) * 1.1);
  });

  it('excludes every line of a group', () => {
    expect(getExcludedKeys(houseWithoutRoof)).toEqual([
      'roof:slate',
      'roof:gutter',
      'roof:downpipe',
      'roof:roof-structure',
    ]);
  });

  it('includes one line of an excluded group', () => {
    expect(getExcludedKeys(unwrapProject(setBomLineExcluded(houseWithoutRoof, gutterLine, false)))).toEqual([
      'roof:slate',
      'roof:downpipe',
      'roof:roof-structure',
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
    expect([...new Set(includedLines.map((line) => line.groupId))]).toEqual([
      'finishes',
      'floors',
      'ceilings',
      'labor',
      'extras',
    ]);
  });

  it('omits the paint of the facades in the finishes scope', () => {
    const project = unwrapProject(setBudgetScope(buildRectangleProject({ width: 4, depth: 3 }), 'finishes'));
    // 14 m × 2.7 m ÷ 10 m²/L × 2 coats on each side.
    expect(computeBom(project).filter((line) => line.unit === 'l')).toMatchObject([
      { groupId: 'finishes', quantity: 7.56, isExcluded: false },
      { groupId: 'facades', quantity: 7.56, isExcluded: true },
      { groupId: 'ceilings', isExcluded: false },
    ]);
  });

  it('joins the paint of both sides when the facades are included again', () => {
    const project = unwrapProject(setBomGroupExcluded(finishesOnly, 'facades', false));
    expect(getBomLine(project, 'paint-white')).toMatchObject({ quantity: 47.29, isExcluded: false });
  });

  it('counts the facades when they are included after the indoor paint was omitted', () => {
    const floorsOnly = unwrapProject(setBomGroupExcluded(finishesOnly, 'finishes', true));
    const project = unwrapProject(setBomGroupExcluded(floorsOnly, 'facades', false));
    expect(computeBom(project).filter((line) => line.unit === 'l')).toMatchObject([
      { groupId: 'finishes', isExcluded: true },
      { groupId: 'facades', isExcluded: false },
      { groupId: 'ceilings', isExcluded: false },
    ]);
  });

  it.each([
    ['line', houseWithoutGutter],
    ['group', houseWithoutRoof],
  ])('keeps an excluded %s through a change of scope', (_, project) => {
    const narrowed = unwrapProject(setBudgetScope(project, 'finishes'));
    expect(getExcludedKeys(unwrapProject(setBudgetScope(narrowed, 'everything')))).toEqual(
      getExcludedKeys(project),
    );
  });

  it('finds the scope only while its groups are unchanged', () => {
    const withRoof = unwrapProject(setBomGroupExcluded(finishesOnly, 'roof', false));
    expect([house, finishesOnly, withRoof].map(findBudgetScope)).toEqual([
      'everything',
      'finishes',
      undefined,
    ]);
  });
});

describe('exclusions of format version 1', () => {
  const contentsKeys = ['kitchen', 'furniture', 'outdoor', 'vehicles'];
  const finishesKeys = [
    'walls',
    'facades',
    'roof',
    'openings',
    'circulation',
    'earthworks',
    'architecture',
    'bathroom',
    ...contentsKeys,
  ];

  it.each([
    ['construction', contentsKeys],
    ['finishes', finishesKeys],
  ])('keeps the %s scope', (scope, excludedBomKeys) => {
    expect(findBudgetScope({ ...house, excludedBomKeys })).toBe(scope);
  });

  it('omits foundations and services with the walls', () => {
    expect(getExcludedKeys({ ...house, excludedBomKeys: ['walls'] })).toEqual([
      'walls:brick',
      'structure:foundations',
      'structure:ground-slab',
      'services:allowance-electrical',
      'services:allowance-plumbing',
      'services:allowance-heating',
    ]);
  });

  it('omits the ceilings with the white paint', () => {
    expect(getExcludedKeys({ ...house, excludedBomKeys: ['finishes:paint-white'] })).toEqual([
      'finishes:paint-white',
      'ceilings:paint-white',
    ]);
  });

  it('omits only the walls when they are unchecked in this version', () => {
    expect(getExcludedKeys(unwrapProject(setBomGroupExcluded(house, 'walls', true)))).toEqual([
      'walls:brick',
    ]);
  });
});
