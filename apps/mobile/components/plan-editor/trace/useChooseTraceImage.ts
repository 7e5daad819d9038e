import { createId } from '@atrio/engine';
import { useNavigation } from 'expo-router';

import { useServices } from '@/lib/hooks';
import { type ImageChoice, useImageChoice } from '@/lib/hooks/useImageChoice';
import { addPicture } from '@/lib/picture-plan/addRecognizedPlan';

import { useRunCommand } from '../useRunCommand';
import { startCalibration } from './startCalibration';

/** Picks and stores a picture for the floor, and starts its calibration. */
export function useChooseTraceImage(floorId: string): ImageChoice {
  const { projectRepository } = useServices();
  const navigation = useNavigation();
  const runCommand = useRunCommand();

  return useImageChoice(async ({ base64, ...size }) => {
    const id = createId();
    await projectRepository.saveProjects([], [{ id, base64 }]);
    if (!navigation.isFocused()) return;
    if (runCommand((project) => addPicture(project, floorId, { id, ...size })).ok) startCalibration();
  });
}
