import { getDistance } from '../../foundation/math/vector';
import { findEntity, type EntityChanges, type EntityInput } from '../../model/queries/entities';
import type { Dimension } from '../../model/schemas/annotationSchemas';
import type { Project } from '../../model/schemas/projectSchema';
import { rejectCommand, type Rejection } from '../entities/editResult';
import { addEntity, updateEntity } from '../entities/entityWriters';
import { defineCommand } from '../synchronization/defineCommand';

export const MIN_DIMENSION_LENGTH = 0.01;

function rejectShortDimension({ start, end }: Pick<Dimension, 'start' | 'end'>): Rejection | null {
  return getDistance(start, end) < MIN_DIMENSION_LENGTH
    ? rejectCommand('valueOutOfRange', { field: 'end', min: MIN_DIMENSION_LENGTH })
    : null;
}

export const addNote = defineCommand((project: Project, input: EntityInput<'notes'>) =>
  addEntity(project, 'notes', input),
);

export const updateNote = defineCommand((project: Project, noteId: string, changes: EntityChanges<'notes'>) =>
  updateEntity(project, 'notes', noteId, changes),
);

export const addDimension = defineCommand(
  (project: Project, input: EntityInput<'dimensions'>) =>
    rejectShortDimension(input) ?? addEntity(project, 'dimensions', input),
);

export const updateDimension = defineCommand(
  (project: Project, dimensionId: string, changes: EntityChanges<'dimensions'>) => {
    const dimension = findEntity(project, 'dimensions', dimensionId);
    if (!dimension) return rejectCommand('elementNotFound');
    const rejection =
      changes.start || changes.end ? rejectShortDimension({ ...dimension, ...changes }) : null;
    return rejection ?? updateEntity(project, 'dimensions', dimensionId, changes);
  },
);
