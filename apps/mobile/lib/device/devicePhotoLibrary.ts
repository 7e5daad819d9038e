import { File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';

import type { PhotoLibrary } from '../services/photoLibrary';
import { guardDiskSpace } from './diskSpace';

const IS_WRITE_ONLY = true;

export const devicePhotoLibrary: PhotoLibrary = {
  requestPermission: async () => (await requestPermissionsAsync(IS_WRITE_ONLY)).granted,
  async saveFile(uri) {
    await guardDiskSpace(new File(uri).size, () => Asset.create(uri));
  },
};
