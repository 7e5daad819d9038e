import { assignProjectId, createId, createProject } from '@atrio/engine';
import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type FlowResult, PicturePlanFlow } from '@/components/picture-plan/PicturePlanFlow';
import { useSettings } from '@/lib/hooks';
import { useProjectLibrary } from '@/lib/hooks/useProjectLibrary';
import { replaceWithProject, replaceWithViewer } from '@/lib/navigation';
import { setInitialUndoStep } from '@/lib/stores/initialUndoStep';
import { usePickedImageStore } from '@/lib/stores/pickedImageStore';

/** Creates a project from the picked picture. */
export function PictureProjectScreen(): ReactNode {
  const { t } = useTranslation('picturePlan');
  const library = useProjectLibrary();
  const { unitSystem, palette } = useSettings().settings;
  const pickedImage = usePickedImageStore((state) => state.image);
  const [emptyProject] = useState(() =>
    createProject({ id: createId(), name: t('projectName'), unit: unitSystem, palette }),
  );
  if (!pickedImage) return <Redirect href="/" />;

  async function addProject({ project, image, destination }: FlowResult): Promise<void> {
    const [{ id, name }] = await library.addProjects(
      [{ ...project, updatedAt: new Date().toISOString() }],
      [image],
    );
    setInitialUndoStep(assignProjectId({ ...emptyProject, name }, id));
    if (destination === 'viewer') replaceWithViewer(id);
    else replaceWithProject(id);
  }

  return (
    <PicturePlanFlow
      project={emptyProject}
      floorId={emptyProject.floors[0].id}
      initialImage={pickedImage}
      onComplete={addProject}
    />
  );
}
