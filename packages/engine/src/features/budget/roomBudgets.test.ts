import { BUDGET_FORMAT, getBomLine, LOCATION_NAMES } from '@test/builders/budgets';
import { buildPlacedObject } from '@test/builders/objects';
import { buildGardenHouse, unwrapProject, UPPER_FLOOR_ID } from '@test/builders/projects';
import { buildFlatWithTwoDesigns } from '@test/builders/renovations';
import { buildTownHouse } from '@test/builders/townHouse';

import type { Project } from '../../model/schemas/projectSchema';
import { createBudgetCsv } from './budgetCsv';
import { getBudgetOmissions } from './budgetOmissions';
import { computeBom } from './computeBom';
import { computeBudget } from './computeBudget';
import {
  clearBudgetExclusions,
  setBomLineExcluded,
  setBudgetScope,
  setBudgetTargetExcluded,
} from './exclusionCommands';
import { splitBudgetByRoom } from './roomBudgets';

const house = {
  ...buildTownHouse(),
  objects: [buildPlacedObject('plain-box', { x: 5, y: 5, name: '=Loom' })],
};

function getHall(project: Project) {
  return splitBudgetByRoom(project, computeBudget(project)).floors[0].rooms[0];
}

function getCountedKeys(project: Project) {
  return getHall(project).lines.flatMap((line) => (line.isExcluded ? [] : line.key));
}

function getOmissions(project: Project) {
  return getBudgetOmissions(project, computeBudget(project), 'en', LOCATION_NAMES);
}

function setHallExcluded(project: Project, isExcluded: boolean) {
  return unwrapProject(setBudgetTargetExcluded(project, getHall(project).location, isExcluded));
}

const withoutHall = setHallExcluded(house, true);
const withoutUpperFloor = unwrapProject(setBudgetTargetExcluded(house, { floorId: UPPER_FLOOR_ID }, true));
const upperWindows = computeBom(house, UPPER_FLOOR_ID).find(({ itemId }) => itemId === 'window-casement');
const withoutUpperWindows = unwrapProject(setBomLineExcluded(house, upperWindows, true));

describe('splitBudgetByRoom', () => {
  it('gives a room its finishes, openings, objects and their labor', () => {
    expect(getCountedKeys(house)).toEqual([
      'finishes:paint-white',
      'finishes:skirting-standard',
      'floors:oak-boards',
      'ceilings:paint-white',
      'openings:door-hinged',
      'openings:window-casement',
      'furniture:plain-box/=Loom',
      'labor:labor-painter',
      'labor:labor-carpenter',
    ]);
  });

  it('gives a door to the more private of its rooms', () => {
    const project = buildGardenHouse();
    const { rooms } = splitBudgetByRoom(project, computeBudget(project)).floors[0];
    const doorLines = rooms.flatMap(({ lines }) => lines.filter(({ itemId }) => itemId === 'door-hinged'));
    expect(doorLines.map((line) => line.quantity)).toEqual([1, 1, 1, 1]);
  });

  it.each([
    ['new house', house],
    ['renovation', buildFlatWithTwoDesigns()],
  ])('accounts for the whole total of a %s, except for rounding', (_, project) => {
    expect(Math.abs(splitBudgetByRoom(project, computeBudget(project)).roundingDifference)).toBeLessThan(2);
  });
});

describe('exclusions by location', () => {
  it('omits a line only on the floor that it was listed for', () => {
    expect(getBomLine(withoutUpperWindows, 'window-casement')).toMatchObject({
      quantity: 4,
      excludedPart: { quantity: 4 },
    });
  });

  it('includes the omitted part with the line of the whole project', () => {
    const result = setBomLineExcluded(
      withoutUpperWindows,
      getBomLine(withoutUpperWindows, 'window-casement'),
      false,
    );
    expect(unwrapProject(result)).toEqual(house);
  });

  it('totals only the other floor when one is excluded', () => {
    const { total, costPerArea } = computeBudget(house, 'floor-0');
    expect(computeBudget(withoutUpperFloor)).toMatchObject({ total, costPerArea });
  });

  it('includes one line of an excluded room, with its labor', () => {
    const flooring = getHall(withoutHall).lines.find(({ groupId }) => groupId === 'floors');
    expect(getCountedKeys(unwrapProject(setBomLineExcluded(withoutHall, flooring, false)))).toEqual([
      'floors:oak-boards',
      'labor:labor-carpenter',
    ]);
  });

  it('keeps the scope when a room is included again', () => {
    const project = unwrapProject(setBudgetScope(house, 'construction'));
    expect(setHallExcluded(setHallExcluded(project, true), false)).toEqual(project);
  });

  it('counts everything after the exclusions are cleared', () => {
    expect(computeBudget(unwrapProject(clearBudgetExclusions(withoutHall))).total).toBe(
      computeBudget(house).total,
    );
  });
});

describe('getBudgetOmissions', () => {
  it.each([
    ['Hall', withoutHall],
    ['floor-1', withoutUpperFloor],
    ['Casement window (in part)', withoutUpperWindows],
    ['Furniture', unwrapProject(setBudgetScope(house, 'construction'))],
  ])('names only %s as excluded', (name, project) => {
    expect(getOmissions(project)[0]).toMatchObject({ reason: 'excluded', names: [name] });
  });

  it('ends the CSV, with names that stay text', () => {
    const records = createBudgetCsv(
      computeBudget(house),
      house.name,
      BUDGET_FORMAT,
      getOmissions(house),
    ).split('\r\n');
    expect(records.slice(-3, -1)).toEqual([
      "No price,'=Loom,,,,,,",
      'Not included,"tax, land, utility connections, design fees, permits, scaffolding, insulation",,,,,,',
    ]);
  });
});
