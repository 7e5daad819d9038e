import AsyncStorage from '@react-native-async-storage/async-storage';
import { openSettings } from 'expo-linking';
import { openDatabaseAsync } from 'expo-sqlite';

import type { Services } from '../services/services';
import { createSqliteProjectRepository, DATABASE_NAME } from '../storage/sqliteProjectRepository';
import { deviceArSession } from './deviceArSession';
import { deviceAssetReader } from './deviceAssetReader';
import { deviceCamera } from './deviceCamera';
import { deviceFilePicker } from './deviceFilePicker';
import { deviceFileStorage } from './deviceFileStorage';
import { deviceHaptics } from './deviceHaptics';
import { deviceImagePicker } from './deviceImagePicker';
import { deviceLocationProvider } from './deviceLocationProvider';
import { devicePdfPrinter } from './devicePdfPrinter';
import { devicePhotoLibrary } from './devicePhotoLibrary';
import { deviceSceneRecorder } from './deviceSceneRecorder';
import { deviceShareSheet } from './deviceShareSheet';
import { deviceThumbnailCache } from './deviceThumbnailCache';
import { deviceViewCapture } from './deviceViewCapture';
import { getAvailableBytes } from './diskSpace';
import { deleteTemporaryFiles } from './temporaryFiles';

export function createDeviceServices(): Services {
  deleteTemporaryFiles();
  return {
    arSession: deviceArSession,
    assetReader: deviceAssetReader,
    camera: deviceCamera,
    filePicker: deviceFilePicker,
    fileStorage: deviceFileStorage,
    haptics: deviceHaptics,
    imagePicker: deviceImagePicker,
    locationProvider: deviceLocationProvider,
    pdfPrinter: devicePdfPrinter,
    photoLibrary: devicePhotoLibrary,
    projectRepository: createSqliteProjectRepository(
      () => openDatabaseAsync(DATABASE_NAME),
      () => getAvailableBytes() === 0,
    ),
    sceneRecorder: deviceSceneRecorder,
    settingsStorage: AsyncStorage,
    shareSheet: deviceShareSheet,
    systemSettings: { openAppSettings: openSettings },
    thumbnailCache: deviceThumbnailCache,
    viewCapture: deviceViewCapture,
  };
}
