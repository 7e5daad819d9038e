import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';
import { openDatabaseAsync } from 'expo-sqlite';

import type { Services } from '@/lib/services/services';
import { createSqliteProjectRepository, DATABASE_NAME } from '@/lib/storage/sqliteProjectRepository';

import { createBrowserArServices } from './ar/browserArServices';
import { createObjectUrl, downloadFile, pickBrowserFile } from './browserFiles';
import { browserImagePicker } from './browserImagePicker';
import { createCanvasCapture } from './canvasCapture';
import { assertFreeStorage, type DeviceState } from './deviceState';
import { createFakeLocationProvider } from './fakeLocationProvider';
import { createFakeSceneRecorder } from './fakeSceneRecorder';
import { copyReceivedFile, createMemoryFileStorage } from './memoryFileStorage';
import { createMemoryThumbnailCache } from './memoryThumbnailCache';
import { addRepositoryFaults } from './repositoryFaults';

async function getAssetUri(assetModule: number): Promise<string> {
  return Asset.fromModule(assetModule).uri;
}

async function fetchAsset(assetModule: number): Promise<ArrayBuffer> {
  const response = await fetch(await getAssetUri(assetModule));
  if (!response.ok) throw new Error(`Request for ${response.url} failed with status ${response.status}`);
  return response.arrayBuffer();
}

/** Returns the services of the browser preview: real SQLite, and stand-ins for what a browser lacks. */
export function createDevServices(deviceState: DeviceState): Services {
  const fileStorage = createMemoryFileStorage(deviceState);
  const sqliteRepository = createSqliteProjectRepository(() => openDatabaseAsync(DATABASE_NAME));

  return {
    ...createBrowserArServices(deviceState, fileStorage),
    assetReader: { getAssetUri, readAsset: fetchAsset },
    filePicker: {
      pickFile: () => pickBrowserFile(fileStorage),
      copyReceivedFile: (uri) => copyReceivedFile(fileStorage, uri),
    },
    fileStorage,
    haptics: { playTick: () => {} },
    imagePicker: browserImagePicker,
    locationProvider: createFakeLocationProvider(deviceState),
    // The file holds the HTML that a phone would print.
    pdfPrinter: { printToFile: ({ fileName, html }) => fileStorage.writeFile(`${fileName}.html`, [html]) },
    photoLibrary: {
      requestPermission: async () => deviceState.photoPermission === 'granted',
      async saveFile(uri) {
        assertFreeStorage(deviceState);
        await downloadFile(fileStorage, uri);
      },
    },
    projectRepository: addRepositoryFaults(sqliteRepository, deviceState),
    sceneRecorder: createFakeSceneRecorder(deviceState, fileStorage),
    settingsStorage: AsyncStorage,
    shareSheet: {
      shareFile: (uri) => downloadFile(fileStorage, uri),
      shareText: async (text) =>
        downloadFile(fileStorage, await fileStorage.writeFile('message.txt', [text])),
    },
    systemSettings: { openAppSettings: async () => console.info('A phone opens the system settings here.') },
    thumbnailCache: createMemoryThumbnailCache(deviceState, (uri) => createObjectUrl(fileStorage, uri)),
    viewCapture: createCanvasCapture(fileStorage),
  };
}
