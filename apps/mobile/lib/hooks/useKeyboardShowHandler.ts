import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';

/**
 * Calls `onShow` once the keyboard is visible. A view that avoids the keyboard shrinks before this on iOS and
 * after it on Android, so a view that reveals its focused field must also do that on layout.
 */
export function useKeyboardShowHandler(onShow: () => void): void {
  const handleShow = useEffectEvent(onShow);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleShow());
    return () => subscription.remove();
  }, []);
}
