import type { Project } from '../project/projectSchema';

export function syncRoofs(project: Project): Project {
  return project;
}
