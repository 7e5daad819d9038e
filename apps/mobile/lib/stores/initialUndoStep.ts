import type { Project } from '@atrio/engine';

const previousProjects = new Map<string, Project>();

/** Lets Undo return to `previousProject` when the project with its id is opened next. */
export function setInitialUndoStep(previousProject: Project): void {
  previousProjects.set(previousProject.id, previousProject);
}

export function takeInitialUndoStep(projectId: string): Project | undefined {
  const previousProject = previousProjects.get(projectId);
  previousProjects.delete(projectId);
  return previousProject;
}
