import { useSyncExternalStore } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

function subscribeToKeyboard(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

function getKeyboardHeight(): number {
  return Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
}

export function useIsKeyboardVisible(): boolean {
  return useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
}

/** Returns the distance from the top of the keyboard to the bottom of the screen, or 0 without a keyboard. */
export function useKeyboardHeight(): number {
  const insets = useSafeAreaInsets();
  const reportedHeight = useSyncExternalStore(subscribeToKeyboard, getKeyboardHeight);
  // Android subtracts its navigation bar, although the app is drawn edge to edge behind that bar.
  return Platform.OS === 'android' && reportedHeight > 0 ? reportedHeight + insets.bottom : reportedHeight;
}
