import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { deviceShareSheet } from './deviceShareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE_URI = 'file:///House.pdf';

function shareTestFile() {
  return deviceShareSheet.shareFile(FILE_URI, 'application/pdf');
}

beforeEach(() => {
  let isSheetOpen = false;
  // Android's module rejects a request until the previous one has resolved.
  shareAsync.mockReset().mockImplementation(async () => {
    if (isSheetOpen) throw new Error('Another share request is being processed');
    isSheetOpen = true;
    await new Promise(setImmediate);
    isSheetOpen = false;
  });
});

it('passes the MIME type, by which Android selects the receiving apps', async () => {
  await shareTestFile();

  expect(shareAsync).toHaveBeenCalledWith(FILE_URI, { mimeType: 'application/pdf' });
});

it('opens a second sheet after the first one has closed', async () => {
  await Promise.all([shareTestFile(), shareTestFile()]);

  expect(shareAsync).toHaveBeenCalledTimes(2);
});

it('shares again after a failure', async () => {
  shareAsync.mockRejectedValueOnce(new Error('native failure'));

  await expect(shareTestFile()).rejects.toThrow('native failure');
  await expect(shareTestFile()).resolves.toBeUndefined();
});

it('shares a file after a text share that never settles', async () => {
  jest.spyOn(Share, 'share').mockReturnValueOnce(new Promise(() => undefined));
  void deviceShareSheet.shareText('2 cans of paint');

  await expect(shareTestFile()).resolves.toBeUndefined();
});
