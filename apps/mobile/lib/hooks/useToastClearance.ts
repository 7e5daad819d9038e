import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { setToastOffset } from '../stores/toastStore';

/** Keeps toasts above the bottom `height` points of the window while the screen is focused. */
export function useToastClearance(height: number): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) setToastOffset(height);
  }, [height, isFocused]);
}
