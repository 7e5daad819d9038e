import { findEntity, getFloorEntities, setScaleEstimated } from '@atrio/engine';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ScaleStep } from '@/components/picture-plan/ScaleStep';
import { UnitSystemButton } from '@/components/picture-plan/UnitSystemButton';
import { useFloorName } from '@/components/plan-editor/useElementNames';
import { Button } from '@/components/ui';
import { useApplyCommand, useAsyncValue, useProject, useServices } from '@/lib/hooks';
import { navigateBack } from '@/lib/navigation';

/** Sets or corrects the scale of the floor in the search parameter `floorId`. */
export function FloorScaleScreen(): ReactNode {
  const { t } = useTranslation(['picturePlan', 'common']);
  const { floorId = '' } = useLocalSearchParams<{ floorId?: string }>();
  const { projectRepository } = useServices();
  const project = useProject();
  const applyCommand = useApplyCommand();
  const getFloorName = useFloorName();
  const floor = findEntity(project, 'floors', floorId);
  const imageId = floor?.traceImage?.imageId;
  // Without its picture, the floor is scaled over a blank canvas.
  const image = useAsyncValue(
    useCallback(
      async () => (imageId ? projectRepository.loadImage(imageId) : null),
      [imageId, projectRepository],
    ),
  );
  if (!floor || getFloorEntities(project.walls, floorId).length === 0)
    return <Redirect href={`/project/${project.id}`} />;

  function confirmSizes(): void {
    applyCommand((current) => setScaleEstimated(current, floorId, false));
    navigateBack();
  }

  return (
    <ScaleStep
      header={{ subtitle: getFloorName(floor), headerActions: <UnitSystemButton /> }}
      floorId={floorId}
      base64={image.status === 'loaded' ? image.value?.base64 : undefined}
      button={
        floor.hasEstimatedScale ? (
          <Button variant="secondary" label={t('scale.confirm')} onPress={confirmSizes} />
        ) : (
          <Button label={t('common:actions.done')} onPress={navigateBack} />
        )
      }
    />
  );
}
