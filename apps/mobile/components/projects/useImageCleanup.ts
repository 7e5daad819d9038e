import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useProjectLibrary } from '@/lib/hooks/useProjectLibrary';

/** Deletes the images of removed pictures whenever the home screen appears, where no undo can restore them. */
export function useImageCleanup(): void {
  const library = useProjectLibrary();
  useFocusEffect(useCallback(() => void library.deleteUnusedImages(), [library]));
}
