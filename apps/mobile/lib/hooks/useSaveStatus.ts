import { useAutosave } from './useAutosave';
import { useProjectStore } from './useProject';

type SaveStatus = 'template' | 'saved' | 'saving' | 'failed';

export function useSaveStatus(): SaveStatus {
  const projectId = useProjectStore((state) => state.project.id);
  const isTemplate = useProjectStore((state) => state.isTemplate);
  return useAutosave(({ unsavedProjects, failure }) => {
    if (isTemplate) return 'template';
    if (!unsavedProjects.has(projectId)) return 'saved';
    return failure ? 'failed' : 'saving';
  });
}
