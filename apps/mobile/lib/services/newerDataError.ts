/** A newer release of the app wrote the database or a stored document. The data was not changed. */
export class NewerDataError extends Error {
  readonly scope: 'database' | 'document';

  constructor(scope: NewerDataError['scope'], version: number | string) {
    super(`The ${scope} has version ${version}, which is newer than this release supports`);
    this.name = 'NewerDataError';
    this.scope = scope;
  }
}
