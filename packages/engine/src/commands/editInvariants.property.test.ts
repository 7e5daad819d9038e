import fc from 'fast-check';

import { createContext } from '@test/arbitraries/command-areas/commandDefinition';
import { commandSequence, createCommand, type CommandStep } from '@test/arbitraries/commands';
import { buildIrregularHome, IRREGULAR_HOME_NAMES } from '@test/builders/irregularHomes';
import { EDIT_INVARIANTS } from '@test/invariants/editInvariants';

import type { Project } from '../model/schemas/projectSchema';

const SEQUENCE_COUNT = Number(process.env.EDIT_SEQUENCE_COUNT ?? 3);
const SEED = Number(process.env.EDIT_SEED ?? 7);
const MIN_STEP_COUNT = 20;
const INVARIANT_PATTERN = new RegExp(process.env.EDIT_INVARIANT_PATTERN ?? '');

/** Returns the violations of the first of `steps` that has any. */
function findViolations(home: Project, steps: CommandStep[]): string[] {
  const invariants = Object.entries(EDIT_INVARIANTS).filter(([name]) => INVARIANT_PATTERN.test(name));
  let project = home;
  for (const step of steps) {
    const result = createCommand(step)(project);
    if (!result.ok || result.project === project) continue;
    const [commandName, input] = step;
    const edit = { ...createContext(project, input), commandName, editedProject: result.project };
    const violations = invariants.flatMap(([name, checkEdit]) =>
      checkEdit(edit).map((violation) => `${commandName} breaks "${name}": ${violation}`),
    );
    if (violations.length > 0) return violations;
    project = result.project;
  }
  return [];
}

describe('the edit invariants', () => {
  const homes = IRREGULAR_HOME_NAMES.map(buildIrregularHome);
  const sequences = fc
    .sample(commandSequence, { seed: SEED, numRuns: SEQUENCE_COUNT })
    .filter((steps) => steps.length >= MIN_STEP_COUNT)
    .map((steps, index) => ({ steps, home: homes[index % homes.length] }));

  it.each(sequences)('hold after every edit of random sequence %#', ({ home, steps }) => {
    expect(findViolations(home, steps)).toEqual([]);
  });
});
