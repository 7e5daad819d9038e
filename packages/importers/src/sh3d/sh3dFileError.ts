import { findExceededLimit, type Project } from '@atrio/engine';

type Sh3dFileErrorCode =
  | 'fileTooLarge'
  | 'notAnArchive'
  | 'damagedArchive'
  | 'missingHomeXml'
  | 'entryTooLarge'
  | 'invalidXml'
  | 'countLimitExceeded';

/** The cause of a rejected Sweet Home 3D file, in a form that the app can translate. */
export class Sh3dFileError extends Error {
  readonly code: Sh3dFileErrorCode;

  constructor(code: Sh3dFileErrorCode, message: string) {
    super(message);
    this.name = 'Sh3dFileError';
    this.code = code;
  }
}

export function assertCountLimit(collectionName: string, count: number, maxCount: number): void {
  if (count > maxCount) {
    throw new Sh3dFileError('countLimitExceeded', `${collectionName} count ${count} exceeds ${maxCount}`);
  }
}

export function assertProjectLimits(project: Project): void {
  const limitCode = findExceededLimit(project);
  if (limitCode) throw new Sh3dFileError('countLimitExceeded', `project exceeds a limit: ${limitCode}`);
}
