import { getImageIds, type Project, type ProjectBundle } from '@atrio/engine';

import type { ProjectRepository } from '../services/projectRepository';

export async function loadProjectBundle(
  repository: Pick<ProjectRepository, 'loadImage'>,
  project: Project,
): Promise<ProjectBundle> {
  const images = await Promise.all(getImageIds(project).map((imageId) => repository.loadImage(imageId)));
  return { project, images: images.filter((image) => image !== null) };
}
