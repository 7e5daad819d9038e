import { getDesignKeys } from '@/lib/designs/designComparison';
import { useProjectStore } from '@/lib/hooks';

/** False until the user plans a renovation or tries another design. */
export function useHasDesignChoice(): boolean {
  return useProjectStore(({ project }) => getDesignKeys(project).length > 1);
}
