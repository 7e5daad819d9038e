import { buildDoor, buildProjectWithWalls, buildWall, unwrapProject } from '@test/builders/projects';

import { duplicateElements } from '../../commands/elements/elementCommands';
import type { CommandResult } from '../../commands/synchronization/defineCommand';
import { addParallelWall } from '../../commands/walls/wallCommands';
import { computeBom } from './computeBom';

const project = buildProjectWithWalls([buildWall([0, 0], [5, 0], { isExisting: true })]);

function getLineTotals(result: CommandResult): [string, number][] {
  return computeBom(unwrapProject(result)).map(({ key, total }) => [key, total]);
}

describe('the duplicate', () => {
  it('of an existing wall costs as much as a parallel wall', () => {
    expect(getLineTotals(duplicateElements(project, [{ kind: 'wall', id: 'wall-0' }]))).toEqual(
      getLineTotals(addParallelWall(project, 'wall-0', { distance: 1, side: 'right' })),
    );
  });

  it('of an installed door is new', () => {
    const openings = [buildDoor({ isExisting: true })];
    const result = duplicateElements({ ...project, openings }, [{ kind: 'opening', id: 'door' }]);
    expect(unwrapProject(result).openings).toMatchObject([{ isExisting: true }, { isExisting: false }]);
  });
});
