import type { Services } from '@/lib/services/services';

import { createFakeArSession } from '../../dev/services/ar/fakeArSession';
import { createFakeCamera } from '../../dev/services/ar/fakeCamera';
import { assertFreeStorage, DEFAULT_DEVICE_STATE } from '../../dev/services/deviceState';
import { createFakeLocationProvider } from '../../dev/services/fakeLocationProvider';
import { createFakeSceneRecorder } from '../../dev/services/fakeSceneRecorder';
import { copyReceivedFile, createMemoryFileStorage, getFileName } from '../../dev/services/memoryFileStorage';
import { createMemoryThumbnailCache } from '../../dev/services/memoryThumbnailCache';
import { addRepositoryFaults } from '../../dev/services/repositoryFaults';
import { createMemoryProjectRepository, type ProjectRows } from './memoryProjectRepository';

/** Returns in-memory services. A test changes `deviceState` to simulate a full disk or a denied permission. */
export function createFakeServices() {
  const deviceState = { ...DEFAULT_DEVICE_STATE };
  const fileStorage = createMemoryFileStorage(deviceState);
  const projectRows: ProjectRows = new Map();
  const settings = new Map<string, string>();
  const sharedFiles: { name: string; uri: string; mimeType: string }[] = [];

  const services = {
    arSession: createFakeArSession(deviceState),
    assetReader: {
      getAssetUri: async (assetModule) => `asset:${assetModule}`,
      readAsset: jest.fn(async () => new ArrayBuffer(0)),
    },
    camera: createFakeCamera(deviceState),
    filePicker: {
      pickFile: jest.fn().mockResolvedValue(null),
      copyReceivedFile: (uri) => copyReceivedFile(fileStorage, uri),
    },
    fileStorage,
    haptics: { playTick: jest.fn() },
    imagePicker: { pickImage: jest.fn().mockResolvedValue(null) },
    locationProvider: createFakeLocationProvider(deviceState),
    pdfPrinter: { printToFile: jest.fn(({ fileName, html }) => fileStorage.writeFile(fileName, [html])) },
    photoLibrary: {
      requestPermission: async () => deviceState.photoPermission === 'granted',
      saveFile: jest.fn(async () => assertFreeStorage(deviceState)),
    },
    projectRepository: addRepositoryFaults(createMemoryProjectRepository(projectRows), deviceState),
    sceneRecorder: createFakeSceneRecorder(deviceState, fileStorage),
    settingsStorage: {
      getItem: async (key) => settings.get(key) ?? null,
      async setItem(key, value) {
        assertFreeStorage(deviceState);
        settings.set(key, value);
      },
    },
    shareSheet: {
      async shareFile(uri, mimeType) {
        sharedFiles.push({ name: getFileName(uri), uri, mimeType });
      },
      shareText: jest.fn(async (_text: string) => {}),
    },
    systemSettings: { openAppSettings: jest.fn(async () => {}) },
    thumbnailCache: createMemoryThumbnailCache(deviceState, async (photoUri) => photoUri),
    viewCapture: { captureView: () => fileStorage.writeFile('photo.jpg', ['image']) },
  } satisfies Services;

  /** Returns a file as the picker would, and makes it the picker's next result. */
  async function preparePickedFile(content: string | Uint8Array, name = 'project.json') {
    const file = { uri: await fileStorage.writeFile(name, [content]), name, byteCount: content.length };
    services.filePicker.pickFile.mockResolvedValueOnce(file);
    return file;
  }

  return { ...services, deviceState, projectRows, sharedFiles, preparePickedFile };
}
