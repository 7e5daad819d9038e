import type { CommandContext } from '@test/arbitraries/command-areas/commandDefinition';
import { applyCommands, getWorkQuantities } from '@test/builders/renovations';
import type { AppliedEdit } from '@test/invariants/appliedEdit';
import { generateEdits } from '@test/invariants/editSequences';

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

const getAllElements = (project: engine.Project) =>
  project.floors.flatMap(({ id }) => engine.getFloorElements(project, id));

/** Each runs a command and then its opposite command. */
const ROUND_TRIPS: ((context: CommandContext) => engine.CommandResult)[] = [
  ({ project, degrees, start }) =>
    engine.chainCommands(
      engine.transformElements(project, getAllElements(project), engine.createRotation(degrees, start)),
      (next) => engine.transformElements(next, getAllElements(next), engine.createRotation(-degrees, start)),
    ),
  ({ project, delta: [x, y] }) =>
    engine.chainCommands(
      engine.transformElements(project, getAllElements(project), engine.createTranslation([x, y])),
      (next) => engine.transformElements(next, getAllElements(next), engine.createTranslation([-x, -y])),
    ),
  ({ project, roomId }) =>
    engine.chainCommands(engine.updateRoom(project, roomId, { floorMaterialId: 'slate' }), (next) =>
      engine.updateRoom(next, roomId, {
        floorMaterialId: engine.findEntity(project, 'rooms', roomId)?.floorMaterialId,
      }),
    ),
  ({ project, floorId, start: [x, y] }) =>
    engine.chainCommands(engine.addObject(project, { floorId, catalogId: 'toilet', x, y }), (next) =>
      engine.deleteElement(next, { kind: 'object', id: next.objects[next.objects.length - 1].id }),
    ),
];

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
    'a command followed by its opposite costs nothing',
    () => {
      edits.forEach((edit, index) => {
        const project = applyCommands(edit.project, engine.captureExistingState);
        const result = ROUND_TRIPS[index % ROUND_TRIPS.length]({ ...edit, project });

        expect([index, getWorkQuantities(result.ok ? result.project : project)]).toEqual([index, {}]);
      });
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
