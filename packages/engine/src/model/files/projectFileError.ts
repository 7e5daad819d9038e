import type { ProjectLimitCode } from '../schemas/limits';

type ProjectFileErrorCode =
  | 'fileTooLarge'
  | 'invalidJson'
  | 'notAProject'
  | 'unknownVersion'
  | 'missingValue'
  | 'wrongType'
  | 'invalidValue'
  | 'valueOutOfRange'
  | ProjectLimitCode
  | 'duplicateId'
  | 'danglingReference';

const MAX_VALUE_TEXT_LENGTH = 60;

interface ProjectFileErrorDetails {
  path?: readonly PropertyKey[];
  value?: unknown;
}

function formatPath(path: readonly PropertyKey[]): string {
  const segments = path.map((key) => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`));
  return segments.join('').replace(/^\./, '');
}

function formatValue(value: unknown): string {
  if (value === undefined) return '';
  if (typeof value === 'string') return JSON.stringify(value.slice(0, MAX_VALUE_TEXT_LENGTH));
  if (Array.isArray(value)) return '[]';
  return value !== null && typeof value === 'object' ? '{}' : String(value);
}

/** The first fault of a project file, in a form that the app can translate. */
export class ProjectFileError extends Error {
  readonly code: ProjectFileErrorCode;
  /** The location of the fault, such as `walls[3].thickness`. Empty if it concerns the whole file. */
  readonly path: string;
  /** The rejected value as text or, for `valueOutOfRange`, the violated limit. */
  readonly value: string;

  constructor(code: ProjectFileErrorCode, details: ProjectFileErrorDetails = {}) {
    const path = formatPath(details.path ?? []);
    const value = formatValue(details.value);
    const cause = [code, path && `at ${path}`, value && `(${value})`].filter(Boolean).join(' ');
    super(`This file is not a valid project\n${cause}`);
    this.name = 'ProjectFileError';
    this.code = code;
    this.path = path;
    this.value = value;
  }
}
