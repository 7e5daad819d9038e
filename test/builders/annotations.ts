import { addDimension, addNote, type Note, type Point, type Project } from '@atrio/engine';

import { GROUND_FLOOR_ID, unwrapProject } from './projects';

export function addTestNote(project: Project, text: string, fields: Partial<Note> = {}): Project {
  return unwrapProject(addNote(project, { floorId: GROUND_FLOOR_ID, position: [2, 1.5], text, ...fields }));
}

export function addTestDimension(project: Project, start: Point, end: Point, offset = 0): Project {
  return unwrapProject(addDimension(project, { floorId: GROUND_FLOOR_ID, start, end, offset }));
}
