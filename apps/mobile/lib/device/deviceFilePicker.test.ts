import { MAX_FILE_BYTES } from '@atrio/engine';
import { fakeDisk, resetFakeDisk } from '@test/fakes/expoFileSystem';
import { getLinkingURL } from 'expo-linking';

import { UnreadableFileError } from '../services/filePicker';
import { StorageFullError } from '../services/storageFullError';
import { deviceFilePicker } from './deviceFilePicker';
import { deviceFileStorage } from './deviceFileStorage';
import { deleteTemporaryFiles } from './temporaryFiles';

jest.mock('expo-file-system', () => jest.requireActual('@test/fakes/expoFileSystem'));
jest.mock('expo-linking', () => ({ getLinkingURL: jest.fn() }));

const CONTENT_URI = 'content://chat.provider/item/1042';
const INBOX_URI = 'file:///container/Documents/Inbox/Loft.json';

beforeEach(resetFakeDisk);

function receiveFile(uri: string, contents = Buffer.from('PK archive')) {
  fakeDisk.files.set(uri, contents);
  return deviceFilePicker.copyReceivedFile(uri);
}

describe('copyReceivedFile', () => {
  it('returns a copy whose header can be read', async () => {
    const { uri } = await receiveFile(CONTENT_URI);

    expect(String.fromCharCode(...(await deviceFileStorage.readHeader(uri, 2)))).toBe('PK');
  });

  it.each([
    [INBOX_URI, 'Loft.json'],
    ['content://storage/document/primary%3ACaba%C3%B1a.sh3d', 'Cabaña.sh3d'],
    ['content://downloads/document/msf%3A1042', undefined],
  ])('names the file at %s %s', async (uri, expectedName) => {
    expect((await receiveFile(uri)).name).toBe(expectedName);
  });

  it.each([CONTENT_URI, INBOX_URI])('keeps the original at %s', async (uri) => {
    await deviceFileStorage.deleteFile((await receiveFile(uri)).uri);

    expect(fakeDisk.files.has(uri)).toBe(true);
  });

  it('rejects an oversized file without copying it', async () => {
    await expect(receiveFile(CONTENT_URI, Buffer.alloc(MAX_FILE_BYTES + 1))).rejects.toMatchObject({
      code: 'fileTooLarge',
    });
    expect([...fakeDisk.files.keys()]).toEqual([CONTENT_URI]);
  });

  it('reports a full disk', async () => {
    fakeDisk.capacityBytes = 0;

    await expect(receiveFile(CONTENT_URI)).rejects.toThrow(StorageFullError);
  });

  it('reports a missing file', async () => {
    await expect(deviceFilePicker.copyReceivedFile(CONTENT_URI)).rejects.toThrow(UnreadableFileError);
  });
});

it.each([
  ['deletes', null, false],
  ['keeps', INBOX_URI, true],
])('%s the inbox of iOS at a launch with the URL %s', (_, launchUrl, isKept) => {
  fakeDisk.files.set(INBOX_URI, Buffer.from('{}'));
  getLinkingURL.mockReturnValue(launchUrl);
  deleteTemporaryFiles();

  expect(fakeDisk.files.has(INBOX_URI)).toBe(isKept);
});
