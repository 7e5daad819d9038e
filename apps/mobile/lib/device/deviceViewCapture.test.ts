import { fakeDisk, resetFakeDisk } from '@test/fakes/expoFileSystem';
import { captureRef } from 'react-native-view-shot';

import { StorageFullError } from '../services/storageFullError';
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
])(
  'moves the result of %s to a temporary file that is named after the app',
  async (_platform, nativeResult) => {
    fakeDisk.files.set('file:///cache/photo.jpg', Buffer.from('image'));
    captureRef.mockResolvedValue(nativeResult);

    const uri = await deviceViewCapture.captureView(VIEW);

    expect(uri).toMatch(/\/temporary\/.+\/Atrio_\d+\.jpg$/);
    expect([...fakeDisk.files.keys()]).toEqual([uri]);
  },
);

it('captures nothing on a full disk', async () => {
  fakeDisk.capacityBytes = 0;

  await expect(deviceViewCapture.captureView(VIEW)).rejects.toThrow(StorageFullError);
  expect(captureRef).not.toHaveBeenCalled();
});
