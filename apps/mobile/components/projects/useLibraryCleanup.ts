import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useProjectLibrary } from '@/lib/hooks/useProjectLibrary';

/**
 * Deletes expired projects and the images of removed pictures whenever the home screen appears, where no undo can
 * restore them. After a failure, the next appearance deletes them.
 */
export function useLibraryCleanup(): void {
  const library = useProjectLibrary();
  useFocusEffect(
    useCallback(
      () => void Promise.allSettled([library.deleteExpiredProjects(), library.deleteUnusedImages()]),
      [library],
    ),
  );
}
