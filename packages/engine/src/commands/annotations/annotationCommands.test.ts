import { addTestDimension, addTestNote } from '@test/builders/annotations';
import { buildRectangleProject, GROUND_FLOOR_ID, unwrapProject } from '@test/builders/projects';

import { getProjectBounds } from '../../geometry/building/projectBounds';
import { getBuiltCollections } from '../../model/queries/elementRef';
import { MAX_NOTE_COUNT, MAX_NOTE_LENGTH } from '../../model/schemas/limits';
import { moveElement } from '../elements/elementCommands';
import { addDimension, addNote } from './annotationCommands';

const project = buildRectangleProject();
const NOTE = { floorId: GROUND_FLOOR_ID, position: [1, 1], text: 'Boiler' };

describe('addNote', () => {
  it.each([
    ['blank', ' \n '],
    ['too long', 'a'.repeat(MAX_NOTE_LENGTH + 1)],
  ])('rejects a text that is %s', (_, text) => {
    expect(addNote(project, { ...NOTE, text }).error).toMatchObject({ field: 'text' });
  });

  it('rejects a note beyond the count limit', () => {
    const notes = Array.from({ length: MAX_NOTE_COUNT }, (_, index) => ({ ...NOTE, id: `note-${index}` }));

    expect(addNote({ ...project, notes }, NOTE).error).toMatchObject({ code: 'countLimitExceeded' });
  });
});

it('rejects a dimension without length', () => {
  expect(addDimension(project, { floorId: GROUND_FLOOR_ID, start: [1, 1], end: [1, 1] }).ok).toBe(false);
});

it('moves a note with the room that it points into', () => {
  const annotated = addTestNote(project, 'Boiler', { position: [-2, 1], arrowTip: [1, 1] });
  const moved = unwrapProject(moveElement(annotated, { kind: 'room', id: project.rooms[0].id }, [5, 0]));

  expect(moved.notes[0]).toMatchObject({ position: [3, 1], arrowTip: [6, 1] });
});

describe('annotations far from the building', () => {
  const annotated = addTestDimension(addTestNote(project, 'Gate', { position: [50, 0] }), [0, 9], [0, 40]);

  it('change none of the arrays that the 3D model depends on', () => {
    const collections = getBuiltCollections(project);

    expect(getBuiltCollections(annotated).filter((entities) => !collections.includes(entities))).toEqual([]);
  });

  it("do not extend the project's bounds", () => {
    expect(getProjectBounds(annotated)).toEqual(getProjectBounds(project));
  });
});
