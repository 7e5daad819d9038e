import { acceptCommand, findEntity } from '@atrio/engine';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { type FlowResult, PicturePlanFlow } from '@/components/picture-plan/PicturePlanFlow';
import { useProject, useProjectStoreApi, useServices } from '@/lib/hooks';
import { navigateBack, replaceWithViewer } from '@/lib/navigation';
import { usePickedImageStore } from '@/lib/stores/pickedImageStore';

/** Fills the floor in the search parameter `floorId` from the picked picture, as one undo step. */
export function PictureFloorScreen(): ReactNode {
  const { floorId = '' } = useLocalSearchParams<{ floorId?: string }>();
  const { projectRepository } = useServices();
  const store = useProjectStoreApi();
  const currentProject = useProject();
  const pickedImage = usePickedImageStore((state) => state.image);
  if (!pickedImage || !findEntity(currentProject, 'floors', floorId))
    return <Redirect href={`/project/${currentProject.id}`} />;

  async function applyResult({ project, image, destination }: FlowResult): Promise<void> {
    await projectRepository.saveProjects([], [image]);
    store.getState().applyCommand(() => acceptCommand(project));
    // The edit gives a template's copy its own id.
    if (destination === 'viewer') replaceWithViewer(store.getState().project.id);
    else navigateBack();
  }

  return (
    <PicturePlanFlow
      project={currentProject}
      floorId={floorId}
      initialImage={pickedImage}
      onComplete={applyResult}
    />
  );
}
