/** A write failed because the device has no free space. Nothing partial remains. */
export class StorageFullError extends Error {
  constructor(options?: ErrorOptions) {
    super('The device has no free storage space', options);
    this.name = 'StorageFullError';
  }
}
