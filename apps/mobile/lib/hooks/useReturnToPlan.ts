import { router, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

/** Returns a function that closes the screens above the plan editor of the open project. */
export function useReturnToPlan(): () => void {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useCallback(() => router.dismissTo(`/project/${id}`), [id]);
}
