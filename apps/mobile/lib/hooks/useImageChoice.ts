import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickedImage } from '../services/imagePicker';
import { StorageFullError } from '../services/storageFullError';
import { showToast } from '../stores/toastStore';
import { useServices } from './useServices';

export interface ImageChoice {
  chooseImage: () => Promise<void>;
  isBusy: boolean;
}

/** Opens the photo library and passes the picture to `onPick`. A failure of either is shown in a toast. */
export function useImageChoice(onPick: (image: PickedImage) => Promise<void> | void): ImageChoice {
  const { t } = useTranslation(['importer', 'common']);
  const { imagePicker } = useServices();
  const navigation = useNavigation();
  const [isBusy, setIsBusy] = useState(false);

  async function chooseImage(): Promise<void> {
    setIsBusy(true);
    try {
      const image = await imagePicker.pickImage();
      // The user can leave the screen while a large photo is scaled down.
      if (image && navigation.isFocused()) await onPick(image);
    } catch (error) {
      const message = t(error instanceof StorageFullError ? 'common:storageFull.title' : 'trace.pickFailed');
      showToast({ message, tone: 'danger' });
    } finally {
      setIsBusy(false);
    }
  }

  return { chooseImage, isBusy };
}
