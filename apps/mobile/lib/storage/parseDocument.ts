import {
  completeTask,
  createTaskScheduler,
  parseStoredProjectInSteps,
  type Project,
  ProjectFileError,
} from '@atrio/engine';

import { NewerDataError } from '../services/newerDataError';

/** Parses a stored document in slices. Only a newer release can have stored one with an unknown version. */
export async function parseDocument(text: string): Promise<Project> {
  try {
    return await completeTask(parseStoredProjectInSteps(text), createTaskScheduler({}));
  } catch (error) {
    const isNewer = error instanceof ProjectFileError && error.code === 'unknownVersion';
    throw isNewer ? new NewerDataError('document', error.value) : error;
  }
}
