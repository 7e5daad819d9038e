import { fakeDisk, resetFakeDisk } from '@test/fakes/expoFileSystem';
import { captureRef } from 'react-native-view-shot';

import { StorageFullError } from '../storageFullError';
import { deviceViewCapture } from './deviceViewCapture';

jest.mock('expo-file-system', () => jest.requireActual('@test/fakes/expoFileSystem'));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const VIEW = {};

beforeEach(() => {
  resetFakeDisk();
  captureRef.mockReset();
});

it.each([
  ['iOS', '/cache/photo.jpg'],
  ['Android', 'file:///cache/photo.jpg'],
])('returns a file URI for the result of %s', async (_platform, nativeResult) => {
  captureRef.mockResolvedValue(nativeResult);

  expect(await deviceViewCapture.captureView(VIEW)).toBe('file:///cache/photo.jpg');
});

it('captures nothing on a full disk', async () => {
  fakeDisk.capacityBytes = 0;

  await expect(deviceViewCapture.captureView(VIEW)).rejects.toThrow(StorageFullError);
  expect(captureRef).not.toHaveBeenCalled();
});
