import type { Task } from '@atrio/engine';

import { createViewGroups } from './createViewGroups';
import { type DrawingInput, SHEET_KINDS, type SheetKind } from './view';

export class NoSheetsError extends Error {
  constructor(sheetKinds: readonly SheetKind[]) {
    super(`The project has no content for sheetKinds [${sheetKinds.join(', ')}]`);
    this.name = 'NoSheetsError';
  }
}

/** Returns the kinds of sheet that the project has content for, whatever `input.sheetKinds` selects. */
export function* findSheetKinds(input: DrawingInput): Task<SheetKind[]> {
  const { rooms, openings } = input.project;
  const groups = yield* createViewGroups({ ...input, sheetKinds: SHEET_KINDS });
  const kinds = new Set(groups.flatMap(({ views }) => views.map(({ kind }) => kind))).add('budget');
  if (rooms.length + openings.length > 0) kinds.add('schedules');
  return SHEET_KINDS.filter((kind) => kinds.has(kind));
}
