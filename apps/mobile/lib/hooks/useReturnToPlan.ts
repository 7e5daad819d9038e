import { router } from 'expo-router';
import { useCallback } from 'react';

import { useProjectStore } from './useProject';

/** Returns a function that closes the screens above the plan editor of the open project. */
export function useReturnToPlan(): () => void {
  // The parameter of a screen's route keeps the template's id after the template is copied.
  const id = useProjectStore((state) => state.project.id);
  return useCallback(() => router.dismissTo(`/project/${id}`), [id]);
}
