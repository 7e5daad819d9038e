import { commandInput, createContext } from '@test/arbitraries/command-areas/commandDefinition';
import { OBJECT_DISPLACING_EDITS, REVERSIBLE_EDITS } from '@test/arbitraries/reversibleEdits';
import { buildIrregularHome, IRREGULAR_HOME_NAMES } from '@test/builders/irregularHomes';
import { applyCommands, getWorkQuantities } from '@test/builders/renovations';
import type { AppliedEdit } from '@test/invariants/appliedEdit';
import { generateEdits } from '@test/invariants/editSequences';
import fc from 'fast-check';

import * as engine from '../..';
import { getBuilding } from '../../model/queries/designQueries';
import { mapEntityIds } from '../../model/relations/idMap';
import { BUILDING_COLLECTION_NAMES } from '../../model/schemas/projectSchema';

const SEQUENCE_COUNT = Number(process.env.EDIT_SEQUENCE_COUNT ?? 2);
const SEEDS = Array.from(
  { length: SEQUENCE_COUNT },
  (_, index) => Number(process.env.EDIT_SEED ?? 0) + index,
);
const TIMEOUT = 120_000;

/** Reverts an edit as a user would without Undo: whatever it changed or deleted is drawn again, with a new id. */
function redrawChangedEntities(original: engine.Project, edited: engine.Project): engine.Project {
  const changedEntities = BUILDING_COLLECTION_NAMES.flatMap((name) =>
    original[name].filter((entity) => entity !== engine.findEntity(edited, name, entity.id)),
  );
  const idMap = new Map(changedEntities.map(({ id }) => [id, engine.createId()]));
  const collections = BUILDING_COLLECTION_NAMES.map((name) => [
    name,
    original[name].map((entity) => mapEntityIds(name, entity, idMap)),
  ]);
  return { ...original, ...Object.fromEntries(collections) };
}

describe('an edit costs something, and followed by its inverse nothing', () => {
  const homes = IRREGULAR_HOME_NAMES.map((name) =>
    applyCommands(buildIrregularHome(name), engine.captureExistingState),
  );
  const contexts = fc
    .sample(commandInput, { seed: SEEDS[0], numRuns: SEQUENCE_COUNT * homes.length })
    .map((input, index) => createContext(homes[index % homes.length], input));

  it.each(Object.entries({ ...REVERSIBLE_EDITS, ...OBJECT_DISPLACING_EDITS }))(
    '%s',
    (name, createCommands) => {
      const roundTrips = contexts.flatMap((context) => {
        const [edit, inverse] = createCommands(context);
        const edited = edit(context.project);
        const reverted = engine.chainCommands(edited, inverse);
        if (!edited.ok || !reverted.ok) return [];
        const { objects } = name in OBJECT_DISPLACING_EDITS ? context.project : reverted.project;
        return {
          editedTotal: engine.computeBudget(edited.project).total,
          remainingWork: getWorkQuantities({ ...reverted.project, objects }),
        };
      });

      expect(engine.sumBy(roundTrips, ({ editedTotal }) => editedTotal)).toBeGreaterThan(0);
      expect(roundTrips.map(({ remainingWork }) => remainingWork)).toEqual(roundTrips.map(() => ({})));
    },
    TIMEOUT,
  );
});

describe.each(SEEDS)('in the random edits of seed %i', (seed) => {
  let edits: AppliedEdit[];

  beforeAll(() => {
    edits = [...generateEdits(seed)];
  }, TIMEOUT);

  it(
    'an edit costs nothing once what it changed is drawn again',
    () => {
      for (const { project, editedProject, commandName } of edits) {
        const restored = {
          ...redrawChangedEntities(project, editedProject),
          existingState: getBuilding(project),
        };

        expect([commandName, getWorkQuantities(restored)]).toEqual([commandName, {}]);
      }
    },
    TIMEOUT,
  );

  it(
    'an edit of the home as it is today adds no work to an untouched design',
    () => {
      for (const { project, editedProject, commandName } of edits) {
        const home = engine.getDesignProject(applyCommands(project, engine.captureExistingState), 'existing');
        const design = engine.getDesignProject({ ...home, ...editedProject }, 1);

        expect([commandName, getWorkQuantities(design)]).toEqual([commandName, {}]);
      }
    },
    TIMEOUT,
  );

  it(
    'a correction leaves a project that opens again, whatever its design changed',
    () => {
      const building = getBuilding(edits[edits.length - 1].editedProject);
      for (const { project, editedProject } of edits) {
        const home = {
          ...editedProject,
          existingState: getBuilding(project),
          designs: [{ number: 1, name: '', building }],
        };
        const design = engine.getDesignProject(home, 1);

        expect(getWorkQuantities(engine.parseStoredProject(engine.serializeProject(design)))).toEqual(
          getWorkQuantities(design),
        );
      }
    },
    TIMEOUT,
  );
});
