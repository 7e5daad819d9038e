import { fakeDisk, resetFakeDisk } from '@test/fakes/expoFileSystem';
import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { Asset as LibraryAsset, requestPermissionsAsync } from 'expo-media-library';
import { printToFileAsync } from 'expo-print';

import { TextDecodingError } from '../services/fileStorage';
import { StorageFullError } from '../services/storageFullError';
import { deviceAssetReader } from './deviceAssetReader';
import { deviceFilePicker } from './deviceFilePicker';
import { deviceFileStorage } from './deviceFileStorage';
import { devicePdfPrinter } from './devicePdfPrinter';
import { devicePhotoLibrary } from './devicePhotoLibrary';
import { deviceThumbnailCache } from './deviceThumbnailCache';
import { deleteTemporaryFiles } from './temporaryFiles';

jest.mock('expo-file-system', () => jest.requireActual('@test/fakes/expoFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() }, SaveFormat: {} }));
jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

beforeEach(resetFakeDisk);

/** Writes a file as a native module would, and returns its URI. */
function writeNativeFile(contents: string, directoryName = 'Module') {
  const uri = `${fakeDisk.cacheUri}/${directoryName}/output`;
  fakeDisk.files.set(uri, Buffer.from(contents));
  return uri;
}

/** Fails as a native module does when the disk fills up during its write. */
async function failDuringWrite(directoryName?: string) {
  writeNativeFile('partial', directoryName);
  fakeDisk.capacityBytes = 0;
  throw new Error('native failure');
}

describe('deviceFileStorage', () => {
  it('writes text and byte chunks in order', async () => {
    const uri = await deviceFileStorage.writeFile('plan.txt', ['Baño', Buffer.from(' m²')]);

    expect(await deviceFileStorage.readText(uri)).toBe('Baño m²');
  });

  it('does not overwrite an earlier file with the same name', async () => {
    const firstUri = await deviceFileStorage.writeFile('plan.txt', ['first']);
    await deviceFileStorage.writeFile('plan.txt', ['second']);

    expect(await deviceFileStorage.readText(firstUri)).toBe('first');
  });

  it('deletes the partial file when the disk fills up', async () => {
    function* generateChunks() {
      yield 'first';
      fakeDisk.capacityBytes = 0;
      yield 'second';
    }

    await expect(deviceFileStorage.writeFile('plan.txt', generateChunks())).rejects.toThrow(StorageFullError);
    expect(fakeDisk.files.size).toBe(0);
  });

  it('deletes the partial file when the iterator throws', async () => {
    function* generateChunks() {
      yield 'first';
      throw new Error('export failure');
    }

    await expect(deviceFileStorage.writeFile('plan.txt', generateChunks())).rejects.toThrow('export failure');
    expect(fakeDisk.files.size).toBe(0);
  });

  it('rejects with TextDecodingError when iOS cannot read a file as text', async () => {
    const uri = await deviceFileStorage.writeFile('photo.jpg', [Uint8Array.of(0xff, 0xd8)]);

    await expect(deviceFileStorage.readText(uri)).rejects.toThrow(TextDecodingError);
  });

  it('deletes only its own files at the next launch', async () => {
    const otherUri = writeNativeFile('asset');
    await deviceFileStorage.writeFile('plan.txt', ['text']);
    deleteTemporaryFiles();

    expect([...fakeDisk.files.keys()]).toEqual([otherUri]);
  });
});

describe('deleteTemporaryFiles', () => {
  it.each(['DocumentPicker', 'GLView', 'ImageManipulator', 'ImagePicker', 'Print'])(
    'deletes what an interrupted task left in %s',
    (directoryName) => {
      writeNativeFile('contents', directoryName);
      deleteTemporaryFiles();

      expect(fakeDisk.files.size).toBe(0);
    },
  );
});

describe('deviceFilePicker', () => {
  it('deletes the partial copy when the disk fills up', async () => {
    getDocumentAsync.mockImplementation(() => failDuringWrite('DocumentPicker'));

    await expect(deviceFilePicker.pickFile()).rejects.toThrow(StorageFullError);
    expect(fakeDisk.files.size).toBe(0);
  });

  it('measures a file whose provider reports no size', async () => {
    const uri = writeNativeFile('12345');
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'house.json' }] });

    expect(await deviceFilePicker.pickFile()).toEqual({ uri, name: 'house.json', byteCount: 5 });
  });

  it('returns null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceFilePicker.pickFile()).toBeNull();
  });
});

describe('devicePdfPrinter', () => {
  const PRINT_JOB = { html: '<p>', fileName: 'House.pdf', pageWidth: 841.89, pageHeight: 595.28 };

  beforeEach(() => printToFileAsync.mockImplementation(async () => ({ uri: writeNativeFile('%PDF') })));

  it('passes the page size as integers', async () => {
    await devicePdfPrinter.printToFile(PRINT_JOB);

    expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width: 842, height: 595 }));
  });

  it('deletes the partial file when the disk fills up', async () => {
    printToFileAsync.mockImplementation(() => failDuringWrite('Print'));

    await expect(devicePdfPrinter.printToFile(PRINT_JOB)).rejects.toThrow(StorageFullError);
    expect(fakeDisk.files.size).toBe(0);
  });

  it('leaves only a file named fileName', async () => {
    await devicePdfPrinter.printToFile(PRINT_JOB);

    expect([...fakeDisk.files.keys()]).toEqual([expect.stringMatching(/\/House\.pdf$/)]);
  });
});

describe('devicePhotoLibrary', () => {
  it('requests write-only access', async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: true });
    await devicePhotoLibrary.requestPermission();

    expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
  });

  it('reports a native failure that leaves no free space as a full disk', async () => {
    LibraryAsset.create.mockImplementation(() => failDuringWrite());

    await expect(devicePhotoLibrary.saveFile(writeNativeFile('image'))).rejects.toThrow(StorageFullError);
  });
});

describe('deviceAssetReader', () => {
  // An image in an Android release, whose localUri is a resource name.
  beforeEach(() => {
    const resourceName = 'assets_textures_brick';
    const asset = new Asset({ name: 'brick', type: 'jpg', hash: 'hash', uri: resourceName });
    jest
      .spyOn(Asset, 'fromModule')
      .mockReturnValue(Object.assign(asset, { localUri: resourceName, downloaded: true }));
    jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementation(async function () {
      return this.downloaded ? this : Object.assign(this, { localUri: writeNativeFile('JFIF') });
    });
  });

  it('reads an Android resource', async () => {
    expect(Buffer.from(await deviceAssetReader.readAsset(1)).toString()).toBe('JFIF');
  });

  it('returns a file URI for an Android resource', async () => {
    expect(await deviceAssetReader.getAssetUri(1)).toMatch(/^file:/);
  });

  it('passes the hash by which expo-asset detects a stale or truncated copy', async () => {
    await deviceAssetReader.getAssetUri(1);

    expect(Asset.prototype.downloadAsync.mock.contexts.at(-1).hash).toBe('hash');
  });

  it('rejects with StorageFullError when the copy fills the disk', async () => {
    Asset.prototype.downloadAsync.mockImplementation(() => failDuringWrite());

    await expect(deviceAssetReader.readAsset(1)).rejects.toThrow(StorageFullError);
  });
});

describe('deviceThumbnailCache', () => {
  beforeEach(() => {
    const image = { saveAsync: async () => ({ uri: writeNativeFile('image') }), release: () => {} };
    const context = { resize: () => context, renderAsync: async () => image, release: () => {} };
    ImageManipulator.manipulate.mockReturnValue(context);
  });

  it('keeps only the latest version of a caption', () => {
    deviceThumbnailCache.saveCaption('project', '1', '70 m²');
    deviceThumbnailCache.saveCaption('project', '2', '75 m²');

    expect(['1', '2'].map((version) => deviceThumbnailCache.findCaption('project', version))).toEqual([
      null,
      '75 m²',
    ]);
  });

  it('keeps the cover when the thumbnail is replaced', async () => {
    await deviceThumbnailCache.saveCover('project', 'file:///photo.jpg');
    await deviceThumbnailCache.saveThumbnail('project', '1', 'data:');

    expect(deviceThumbnailCache.findCover('project')).toContain('/covers/project/');
  });

  it('deletes the cover with the thumbnail', async () => {
    await deviceThumbnailCache.saveCover('project', 'file:///photo.jpg');
    deviceThumbnailCache.deleteThumbnail('project');

    expect(deviceThumbnailCache.findCover('project')).toBeNull();
  });

  it('keeps only the latest version of a project', async () => {
    await deviceThumbnailCache.saveThumbnail('project', '1', 'data:');
    const latestUri = await deviceThumbnailCache.saveThumbnail('project', '2', 'data:');

    expect([...fakeDisk.files.keys()]).toEqual([latestUri]);
  });

  it('writes no image to a full disk', async () => {
    fakeDisk.capacityBytes = 0;

    await expect(deviceThumbnailCache.saveThumbnail('project', '1', 'data:')).rejects.toThrow(
      StorageFullError,
    );
    expect(fakeDisk.files.size).toBe(0);
  });

  it('finds a thumbnail after the app container has moved', async () => {
    const uri = await deviceThumbnailCache.saveThumbnail('project', '1', 'data:');
    const movedUri = uri.replace('container', 'moved');
    fakeDisk.files = new Map([[movedUri, fakeDisk.files.get(uri)]]);
    fakeDisk.cacheUri = fakeDisk.cacheUri.replace('container', 'moved');

    expect(deviceThumbnailCache.findThumbnail('project', '1')).toBe(movedUri);
  });
});
