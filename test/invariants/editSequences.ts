import fc from 'fast-check';

import { createRandom, createRotation, type PlanTransform, type Project } from '@atrio/engine';

import { createContext } from '../arbitraries/command-areas/commandDefinition';
import { COMMANDS, commandStep, type CommandStep } from '../arbitraries/commands';
import { buildIrregularHome, IRREGULAR_HOME_NAMES } from '../builders/irregularHomes';
import type { AppliedEdit } from './appliedEdit';

const STEP_COUNT = 30;
const MAX_PIVOT_COORDINATE = 30;
const HOMES = IRREGULAR_HOME_NAMES.map(buildIrregularHome);

/** Returns null if the command is rejected or changes nothing. */
function applyStep(
  project: Project,
  [commandName, input]: CommandStep,
  siteTransform: PlanTransform,
): AppliedEdit | null {
  const context = createContext(project, input);
  const command = COMMANDS[commandName];
  const result = command.run(context);
  if (!result.ok || result.project === project) return null;
  return {
    ...context,
    commandName,
    command,
    siteTransform,
    editedProject: result.project,
    movedElements: command.getMovedElements?.(context) ?? [],
    deletedElements: command.getDeletedElements?.(context) ?? [],
  };
}

function createSiteTransform(seed: number): PlanTransform {
  const getRandom = createRandom(`${seed} site`);
  return createRotation(360 * getRandom(), [
    MAX_PIVOT_COORDINATE * getRandom(),
    MAX_PIVOT_COORDINATE * getRandom(),
  ]);
}

/** Applies the random commands of `seed` to a furnished home, and yields those that change it. */
export function* generateEdits(seed: number): Generator<AppliedEdit> {
  const siteTransform = createSiteTransform(seed);
  let project = HOMES[seed % HOMES.length];
  for (const step of fc.sample(fc.noBias(commandStep), { seed, numRuns: STEP_COUNT })) {
    const edit = applyStep(project, step, siteTransform);
    if (!edit) continue;
    yield edit;
    project = edit.editedProject;
  }
}
