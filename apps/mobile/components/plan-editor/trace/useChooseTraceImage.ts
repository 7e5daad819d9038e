import { createId, setTraceImage } from '@atrio/engine';
import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getBuildingBounds } from '@/lib/editor-tools/planFraming';
import { useServices } from '@/lib/hooks';
import { StorageFullError } from '@/lib/services/storageFullError';
import { showToast } from '@/lib/stores/toastStore';

import { useRunCommand } from '../useRunCommand';
import { startCalibration } from './startCalibration';

interface TraceImageChoice {
  /** Picks and stores a picture for the floor, and starts its calibration. */
  chooseImage: () => Promise<void>;
  isBusy: boolean;
}

export function useChooseTraceImage(floorId: string): TraceImageChoice {
  const { t } = useTranslation(['importer', 'common']);
  const { imagePicker, projectRepository } = useServices();
  const navigation = useNavigation();
  const runCommand = useRunCommand();
  const [isBusy, setIsBusy] = useState(false);

  async function addPickedImage(): Promise<void> {
    const image = await imagePicker.pickImage();
    if (!image) return;
    const imageId = createId();
    await projectRepository.saveProjects([], [{ id: imageId, base64: image.base64 }]);
    // The user can close the project while a large photo is scaled down.
    if (!navigation.isFocused()) return;
    const aspectRatio = image.width / image.height;
    const result = runCommand((project) =>
      setTraceImage(project, floorId, { imageId, aspectRatio, bounds: getBuildingBounds(project, floorId) }),
    );
    if (result.ok) startCalibration();
  }

  async function chooseImage(): Promise<void> {
    setIsBusy(true);
    try {
      await addPickedImage();
    } catch (error) {
      const message = t(error instanceof StorageFullError ? 'common:storageFull.title' : 'trace.pickFailed');
      showToast({ message, tone: 'danger' });
    } finally {
      setIsBusy(false);
    }
  }

  return { chooseImage, isBusy };
}
