import { getImageIds, type Project, type ProjectBundle, storedImageSchema } from '@atrio/engine';

import type { ProjectRepository } from '../services/projectRepository';

/** A project, or its pictures, that a backup or an import left out. */
export interface Omission {
  part: 'project' | 'picture';
  /** Null if the name cannot be read either. */
  projectName: string | null;
  error?: unknown;
}

/** Returns `project` with its readable images. `omissions` has an entry if an image is missing or damaged. */
export async function loadProjectBundle(
  repository: Pick<ProjectRepository, 'loadImage'>,
  project: Project,
): Promise<ProjectBundle & { omissions: Omission[] }> {
  const rows = await Promise.all(
    getImageIds(project).map((id) => repository.loadImage(id).catch(() => null)),
  );
  const images = rows.flatMap((row) => storedImageSchema.safeParse(row).data ?? []);
  const omissions: Omission[] =
    images.length < rows.length ? [{ part: 'picture', projectName: project.name }] : [];
  return { project, images, omissions };
}
