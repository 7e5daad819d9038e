import { MAX_IMAGE_BASE64_LENGTH } from '@atrio/engine';
import { fakeDisk, resetFakeDisk } from '@test/fakes/expoFileSystem';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { StorageFullError } from '../services/storageFullError';
import { deviceImagePicker } from './deviceImagePicker';

jest.mock('expo-file-system', () => jest.requireActual('@test/fakes/expoFileSystem'));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() }, SaveFormat: {} }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

beforeEach(resetFakeDisk);

function writeCacheFile(name: string, byteCount: number) {
  const uri = `${fakeDisk.cacheUri}/${name}`;
  const bytes = Buffer.alloc(byteCount);
  fakeDisk.files.set(uri, bytes);
  return { uri, base64: bytes.toString('base64') };
}

/** Simulates a portrait photo of 48 megapixels, which the picker reports in the sensor's landscape size. */
function preparePhoto(bytesPerPixel = 0.1) {
  const { uri } = writeCacheFile('photo.heic', 1);
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ assets: [{ uri, width: 8000, height: 6000 }] });
  let size = { width: 6000, height: 8000 };
  const saveAsync = async () =>
    writeCacheFile(`${size.width}.webp`, size.width * size.height * bytesPerPixel);
  const context = {
    resize(newSize) {
      size = newSize;
      return context;
    },
    renderAsync: jest.fn(async () => ({ ...size, saveAsync, release: jest.fn() })),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return context;
}

describe('deviceImagePicker', () => {
  it('scales a photo down in its upright orientation', async () => {
    preparePhoto();

    expect(await deviceImagePicker.pickImage()).toMatchObject({ width: 1920, height: 2560 });
  });

  it('scales a noisy photo down until it is within MAX_IMAGE_BASE64_LENGTH', async () => {
    preparePhoto(1);

    expect((await deviceImagePicker.pickImage()).base64.length).toBeLessThanOrEqual(MAX_IMAGE_BASE64_LENGTH);
  });

  it('leaves no copy of the photo in the cache', async () => {
    preparePhoto(1);
    await deviceImagePicker.pickImage();

    expect(fakeDisk.files.size).toBe(0);
  });

  it('deletes the copy of a photo that cannot be decoded', async () => {
    preparePhoto().renderAsync.mockRejectedValue(new Error('decoding failure'));

    await expect(deviceImagePicker.pickImage()).rejects.toThrow('decoding failure');
    expect(fakeDisk.files.size).toBe(0);
  });

  it('returns null when the user cancels', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true });

    expect(await deviceImagePicker.pickImage()).toBeNull();
  });

  it('rejects with StorageFullError on a full disk', async () => {
    fakeDisk.capacityBytes = 0;

    await expect(deviceImagePicker.pickImage()).rejects.toThrow(StorageFullError);
  });
});
